import { localDay } from '@lead-capture/core';
import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup, DateField, Stack } from '../../../design-system';
import { useToday } from '../../../hooks/useToday';
import { formatDay } from '../../../utils/format';
import { FIELD_LABELS } from '../../../utils/labels';

const SHORTCUTS = {
  Tomorrow: { days: 1 },
  'In 3 days': { days: 3 },
  'Next week': { weeks: 1 },
  'Next month': { months: 1 },
};

/** `planned` is the lead's present next date, which stands while it is still to come. */
export function NextDateField({ control, planned }) {
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'next_date' });

  return (
    <Stack gap="xs">
      <DateField
        clearable
        label={FIELD_LABELS.next_follow_up}
        placeholder={planned > today ? `Stays ${formatDay(planned)}` : 'None'}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <ChipGroup label="Shortcuts">
        {Object.entries(SHORTCUTS).map(([label, span]) => {
          const day = localDay(add(parseISO(today), span));
          const isChosen = field.value === day;
          return (
            <Chip
              key={label}
              label={label}
              selected={isChosen}
              onPress={() => field.onChange(isChosen ? null : day)}
            />
          );
        })}
      </ChipGroup>
    </Stack>
  );
}
