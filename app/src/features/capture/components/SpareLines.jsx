import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, ChipGroup, OptionSheet, Section, Text } from '../../../design-system';
import { FIELD_LABELS } from '../../../utils/labels';
import { TEXT_FIELDS } from '../formValues';
import { withLine } from '../scanDraft';

const TITLE = 'Also on the card';

/** The lines that no field took. A value that one of them replaces becomes a chip in its turn. */
export function SpareLines({ form }) {
  const review = useWatch({ control: form.control, name: 'review' });
  const [line, setLine] = useState(null);
  const valueLostFrom = (name) => (name === 'notes' ? '' : form.getValues(name).trim());

  function putIn(name) {
    const others = review.spareLines.filter((other) => other !== line);
    form.setValue('review', {
      ...review,
      unreviewed: review.unreviewed.filter((other) => other !== name),
      spareLines: [...new Set([...others, valueLostFrom(name)])].filter(Boolean),
    });
    form.setValue(name, name === 'notes' ? withLine(form.getValues('notes'), line) : line);
    if (form.formState.isSubmitted) form.trigger();
  }

  const options = TEXT_FIELDS.map((name) => ({
    value: name,
    label: FIELD_LABELS[name],
    description: valueLostFrom(name) && `Replaces ${valueLostFrom(name)}`,
  }));

  return (
    <>
      {review.spareLines.length > 0 ? (
        <Section title={TITLE}>
          <Text variant="caption" color="muted">
            Tap a line to put it in a field.
          </Text>
          <ChipGroup label={TITLE}>
            {review.spareLines.map((spare) => (
              <Chip key={spare} icon="plus" label={spare} onPress={() => setLine(spare)} />
            ))}
          </ChipGroup>
        </Section>
      ) : null}
      <OptionSheet
        visible={line !== null}
        title="Put it in a field"
        subtitle={line}
        options={options}
        onSelect={putIn}
        onClose={() => setLine(null)}
      />
    </>
  );
}
