import { useController } from 'react-hook-form';
import { Chip, ChipGroup, Field } from '../../../design-system';
import { useTeam } from '../../../hooks/device';

/** `fixedId` is a member who cannot be left out: the creator of a new event. */
export function MembersField({ control, fixedId }) {
  const members = useTeam().members.filter(({ active }) => active);
  const { field, fieldState } = useController({ control, name: 'member_ids' });
  const isChosen = (id) => field.value.includes(id);
  const toggle = (id) =>
    field.onChange(
      isChosen(id) ? field.value.filter((other) => other !== id) : [...field.value, id],
    );

  return (
    <Field
      label="Members"
      hint="While the event is on, it is preselected when they capture"
      error={fieldState.error?.message}
    >
      <ChipGroup label="Members">
        {members.map(({ id, display_name }) => (
          <Chip
            key={id}
            label={display_name}
            selected={isChosen(id)}
            disabled={id === fixedId}
            onPress={() => toggle(id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
