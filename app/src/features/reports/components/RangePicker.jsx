import { DayField, Segmented, Stack } from '../../../design-system';
import { PRESETS } from '../ranges';

/** `range` is what the present choice comes to. Custom starts from it. */
export function RangePicker({ preset, range, onChange }) {
  const { from, to } = range;
  // Moving one end past the other takes that one along.
  const setFrom = (day) => onChange({ preset, from: day, to: day && to && to < day ? day : to });
  const setTo = (day) =>
    onChange({ preset, to: day, from: day && from && from > day ? day : from });

  return (
    <Stack gap="sm">
      <Segmented
        label="Capture date"
        options={PRESETS}
        value={preset}
        onChange={(chosen) => onChange({ preset: chosen, from, to })}
      />
      {preset === 'custom' ? (
        <>
          <DayField
            clearable
            label="From"
            placeholder="The beginning"
            value={from}
            onChange={setFrom}
          />
          <DayField clearable label="To" placeholder="Today" value={to} onChange={setTo} />
        </>
      ) : null}
    </Stack>
  );
}
