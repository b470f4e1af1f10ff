import { useController } from 'react-hook-form';
import { Chip, ChipGroup, Field } from '../../../design-system';
import { useTeam } from '../../../hooks/device';

export function MembersField({ control }) {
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
        {members.map(({ id, label }) => (
          <Chip key={id} label={label} selected={isChosen(id)} onPress={() => toggle(id)} />
        ))}
      </ChipGroup>
    </Field>
  );
}
