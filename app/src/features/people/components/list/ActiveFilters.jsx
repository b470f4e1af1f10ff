import { ScrollView, StyleSheet } from 'react-native';
import { Chip, space } from '../../../../design-system';
import { activeChoices, toggled } from '../../filters';

/** One line of removable chips, which scrolls sideways so that the list keeps its room. */
export function ActiveFilters({ filters, known, onChange }) {
  const choices = activeChoices(filters, known);
  if (choices.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {choices.map((choice) => (
        <Chip
          key={choice.key}
          label={choice.label}
          onRemove={() => onChange(toggled(filters, choice))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
