import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { space } from '../tokens/metrics';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';

export function TimelineItem({ icon, tone, title, text, meta, last, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        <IconTile round icon={icon} tone={tone} size={32} />
        {last ? null : <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <Card style={[styles.card, !last && styles.spaced]}>
        <Text variant="strong">{title}</Text>
        {text ? <Text selectable>{text}</Text> : null}
        {children}
        <Text variant="caption" color="muted">
          {meta}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  card: { flex: 1, padding: space.md, gap: space.xs },
  spaced: { marginBottom: space.md },
});
