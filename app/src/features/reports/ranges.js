import { localDay } from '@lead-capture/core';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { formatDay } from '../../utils/format';

export const PRESETS = [
  { value: 'all', label: 'All' },
  { value: 'today', label: 'Today', days: 1 },
  { value: 'week', label: 'Week', days: 7 },
  { value: 'month', label: 'Month', days: 30 },
  { value: 'custom', label: 'Custom' },
];

/** `{name, from, to}` for a choice of `{preset, from, to}`. Both ends count; a missing one is open. */
export function rangeOf({ preset, from, to }, today) {
  if (preset === 'custom') return { name: `${from} ${to}`, from, to };
  const { days } = PRESETS.find(({ value }) => value === preset);
  if (!days) return { name: preset, from: null, to: null };
  return { name: preset, from: localDay(subDays(parseISO(today), days - 1)), to: today };
}

export function describeRange({ from, to }) {
  if (!from) return to ? `up to ${formatDay(to)}` : 'at any time';
  if (!to) return `since ${formatDay(from)}`;
  return from === to ? `on ${formatDay(from)}` : `from ${formatDay(from)} to ${formatDay(to)}`;
}
