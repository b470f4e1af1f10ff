import { FURTHER, withLine } from '@lead-capture/device';
import { useController, useWatch } from 'react-hook-form';
import { TagInput } from '../../../components/TagInput';
import { Chip, ChipGroup, FormCellField, Text } from '../../../design-system';
import { PERSON_LABELS } from '../../../utils/labels';
import { codeLine } from '../formValues';

const ADDITIONS = { phone: 'Another phone', email: 'Another e-mail' };

/** A code is kept beside the notes until Save, as it may be read in the middle of a typed word. */
function BadgeCodes({ form, review }) {
  if (review.codes.length === 0) return null;
  const drop = (code) =>
    form.setValue('review', { ...review, codes: review.codes.filter((other) => other !== code) });
  return (
    <>
      <Text variant="caption" color="muted">
        The code holds only an ID or a link, no contact details. It is saved with the notes.
      </Text>
      <ChipGroup label="Codes">
        {review.codes.map((code) => (
          <Chip key={code} icon="qrcode" label={codeLine(code)} onRemove={() => drop(code)} />
        ))}
      </ChipGroup>
    </>
  );
}

export function NotesFields({ form, eventTags }) {
  const { control } = form;
  const tags = useController({ control, name: 'tags' });
  const [review, notes] = useWatch({ control, name: ['review', 'notes'] });
  const { address } = review;
  const addField = (list) => form.setValue(list, [...form.getValues(list), '']);

  return (
    <>
      <FormCellField
        multiline
        control={control}
        name="notes"
        label={PERSON_LABELS.notes}
        placeholder="What did you talk about?"
      />
      <TagInput
        compact
        label={PERSON_LABELS.tags}
        ready={eventTags}
        value={tags.field.value}
        error={tags.fieldState.error?.message}
        onChange={tags.field.onChange}
      />
      <BadgeCodes form={form} review={review} />
      <ChipGroup label="Add">
        {address && !notes.includes(address) ? (
          <Chip
            icon="map-marker-plus-outline"
            label={`Add to notes: ${address}`}
            onPress={() => form.setValue('notes', withLine(notes, address))}
          />
        ) : null}
        {Object.entries(ADDITIONS).map(([name, label]) => (
          <Chip key={name} icon="plus" label={label} onPress={() => addField(FURTHER[name])} />
        ))}
      </ChipGroup>
    </>
  );
}
