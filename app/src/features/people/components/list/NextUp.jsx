import { StyleSheet, View } from 'react-native';
import { radius, space, Text, Touchable, useDesign } from '../../../../design-system';
import { formatFigure } from '../../../../utils/format';
import { isChosen, toggled } from '../../filters';
import { useNextUp } from '../../hooks';

const COUNTS = {
  overdue: { label: 'Overdue', tone: 'danger', choice: { name: 'due', value: 'overdue' } },
  today: { label: 'Due today', tone: 'warning', choice: { name: 'due', value: 'today' } },
  newlyAssigned: {
    label: 'Newly assigned',
    tone: 'brand',
    choice: { name: 'newlyAssigned', value: true },
  },
};

function Count({ count, label, tone, selected, onPress }) {
  const { colors, tones } = useDesign();
  const isLit = count > 0 || selected;
  const { tint, edge, text } = tones[isLit ? tone : 'neutral'];
  const ink = isLit ? tone : 'muted';
  const surface = {
    backgroundColor: isLit ? tint : colors.card,
    borderColor: selected ? text : edge,
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      label={`${label}: ${count ?? 0}`}
      style={[styles.count, surface, selected && styles.selected]}
      onPress={onPress}
    >
      <Text variant="subheading" color={ink} maxFontSizeMultiplier={1.5}>
        {count === undefined ? ' ' : formatFigure(count)}
      </Text>
      <Text variant="caption" color={ink} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Who is waiting among the leads that the other filters leave. Each count is also a filter. */
export function NextUp({ filters, onChange }) {
  const counts = useNextUp(filters);
  return (
    <View role="group" aria-label="Who is next" style={styles.row}>
      {Object.entries(COUNTS).map(([name, { choice, ...look }]) => (
        <Count
          key={name}
          {...look}
          count={counts?.[name]}
          selected={isChosen(filters, choice)}
          onPress={() => onChange(toggled(filters, choice))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
  },
  count: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm + 1,
    paddingVertical: space.xxs + 1,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  // The thicker edge takes its room from the padding, so nothing moves.
  selected: { borderWidth: 2, paddingHorizontal: space.sm, paddingVertical: space.xxs },
});
