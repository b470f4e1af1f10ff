import { StyleSheet, View } from 'react-native';
import { useDesign } from '../theme';
import { space } from '../tokens/metrics';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';

/** `action` is an icon button for the card's corner. */
export function TimelineItem({ icon, tone, title, text, meta, last, action, children }) {
  const { colors } = useDesign();
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        <IconTile round icon={icon} tone={tone} size={32} />
        {last ? null : <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <Card style={[styles.card, !last && styles.spaced]}>
        <Text variant="strong" style={action && styles.beside}>
          {title}
        </Text>
        {text ? <Text selectable>{text}</Text> : null}
        {children}
        <Text variant="caption" color="muted">
          {meta}
        </Text>
        {action ? <View style={styles.action}>{action}</View> : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  card: { flex: 1, padding: space.md, gap: space.xs },
  beside: { paddingRight: space.xxxl },
  action: { position: 'absolute', top: 0, right: 0 },
  spaced: { marginBottom: space.md },
});
