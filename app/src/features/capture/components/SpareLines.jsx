import { IDENTITY_FIELDS, pick } from '@lead-capture/core';
import { placeLine } from '@lead-capture/device';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, ChipGroup, OptionSheet, Section, Text } from '../../../design-system';
import { PERSON_LABELS } from '../../../utils/labels';
import { TEXT_FIELDS } from '../formValues';
import { changeForm } from '../useScan';

const TITLE = 'Also on the card';
const PLACES = {
  ...pick(PERSON_LABELS, TEXT_FIELDS),
  other_phones: 'Another phone',
  other_emails: 'Another e-mail',
};

/** The lines that no field took. A value that one of them replaces becomes a chip in its turn. */
export function SpareLines({ form }) {
  const review = useWatch({ control: form.control, name: 'review' });
  const [line, setLine] = useState(null);
  const valueLostFrom = (name) =>
    IDENTITY_FIELDS.includes(name) ? form.getValues(name).trim() : '';

  const options = Object.entries(PLACES).map(([name, label]) => ({
    value: name,
    label,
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
        searchable={false}
        onSelect={(name) => changeForm(form, (draft) => placeLine(draft, line, name))}
        onClose={() => setLine(null)}
      />
    </>
  );
}
