import { StyleSheet, View } from 'react-native';
import { useDesign } from '../theme';
import { radius, space } from '../tokens/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function roleProps({ label, selected, onPress, onRemove }) {
  if (onRemove) return { label: `Remove ${label}`, onPress: onRemove };
  if (selected === undefined) return { label, onPress };
  return { label, onPress, role: 'checkbox', 'aria-checked': selected };
}

/** A toggle when `selected` is given, removable with `onRemove`, and otherwise a plain button. */
export function Chip({ label, icon, selected, onPress, onRemove, ...props }) {
  const { colors, tones } = useDesign();
  const active = selected || Boolean(onRemove);
  const ink = active ? 'brand' : 'text';
  const leadingIcon = selected ? 'check' : icon;
  const surface = active
    ? { backgroundColor: tones.brand.tint, borderColor: tones.brand.text }
    : { backgroundColor: colors.card, borderColor: tones.neutral.edge };

  return (
    <Touchable
      style={styles.target}
      {...roleProps({ label, selected, onPress, onRemove })}
      {...props}
    >
      <View style={[styles.chip, surface]}>
        {leadingIcon ? <Icon name={leadingIcon} size={16} color={ink} /> : null}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
        {onRemove ? <Icon name="close" size={16} color={ink} /> : null}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ label, children }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.xl,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
