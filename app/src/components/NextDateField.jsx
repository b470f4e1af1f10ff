import { localDay } from '@lead-capture/core';
import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import { Chip, ChipGroup, DayField, Stack } from '../design-system';
import { useToday } from '../hooks/useToday';
import { PERSON_LABELS } from '../utils/labels';

const SHORTCUTS = {
  Tomorrow: { days: 1 },
  'In 3 days': { days: 3 },
  'Next week': { weeks: 1 },
  'Next month': { months: 1 },
};

/** One tap picks a usual next date, and another takes it back. */
function NextDateChips({ value, onChange }) {
  const today = useToday();
  return (
    <ChipGroup label="Shortcuts">
      {Object.entries(SHORTCUTS).map(([label, span]) => {
        const day = localDay(add(parseISO(today), span));
        const isChosen = value === day;
        return (
          <Chip
            key={label}
            label={label}
            selected={isChosen}
            onPress={() => onChange(isChosen ? null : day)}
          />
        );
      })}
    </ChipGroup>
  );
}

export function NextDateField({ value, onChange, ...field }) {
  return (
    <Stack gap="xs">
      <DayField
        clearable
        label={PERSON_LABELS.next_follow_up}
        placeholder="None"
        {...{ value, onChange, ...field }}
      />
      <NextDateChips value={value} onChange={onChange} />
    </Stack>
  );
}
