import { StyleSheet, View } from 'react-native';
import { useDesign } from '../theme';
import { radius, space } from '../tokens/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small tinted label. With `onPress` it shows an arrow, as it opens a picker. */
export function Pill({ label, tone = 'neutral', icon, onPress, ...props }) {
  const { tint, edge } = useDesign().tones[tone];
  const pill = (
    <View
      style={[styles.pill, onPress && styles.roomy, { backgroundColor: tint, borderColor: edge }]}
    >
      {icon ? <Icon name={icon} size={14} color={tone} /> : null}
      <Text variant="tag" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {onPress ? <Icon name="chevron-down" size={16} color={tone} /> : null}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable label={label} onPress={onPress} style={styles.target} {...props}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  roomy: { paddingHorizontal: space.md, paddingVertical: space.xs },
  label: { flexShrink: 1 },
  target: { justifyContent: 'center' },
});
