import { useController } from 'react-hook-form';
import { TagInput } from '../../../components/TagInput';
import { Card, FormTextField, Section } from '../../../design-system';
import { FIELD_LABELS } from '../../../utils/labels';

export function NotesFields({ control }) {
  const { field, fieldState } = useController({ control, name: 'tags' });
  return (
    <Section title="Conversation">
      <Card>
        <FormTextField
          multiline
          control={control}
          name="notes"
          label={FIELD_LABELS.notes}
          placeholder="What did you talk about?"
        />
        <TagInput
          label={FIELD_LABELS.tags}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      </Card>
    </Section>
  );
}
