import { StyleSheet, View } from 'react-native';
import { tapFeedback } from '../../native/haptics';
import { useDesign } from '../theme';
import { radius, shadow, space } from '../tokens/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Segment({ option, checked, onPress }) {
  const { colors, tones } = useDesign();
  const tone = option.tone ?? 'brand';
  const ink = checked ? tone : 'muted';
  const raised = {
    backgroundColor: option.tone ? tones[tone].tint : colors.card,
    borderColor: tones[tone].text,
    boxShadow: shadow.card,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      label={option.label}
      onPress={onPress}
      style={[styles.segment, checked && raised]}
    >
      {option.icon ? <Icon name={option.icon} size={18} color={ink} /> : null}
      <Text variant="label" color={ink} center style={styles.label}>
        {option.label}
      </Text>
    </Touchable>
  );
}

/** One tap picks one of a few options. When `clearable`, a second tap takes the choice back. */
export function Segmented({ label, options, value, onChange, clearable }) {
  const { colors } = useDesign();

  function choose(option) {
    tapFeedback();
    onChange(clearable && option.value === value ? null : option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.sunken }]}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          checked={option.value === value}
          onPress={() => choose(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xxs, borderRadius: radius.md },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.md - space.xxs,
  },
  label: { flexShrink: 1 },
});
