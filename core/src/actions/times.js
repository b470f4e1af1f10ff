// The times that put work in order when it arrives late, or again after a restored backup.
import { hash } from '../hash.js';
import * as field from '../schemas/fields.js';

const itemTimes = {
  made_at: field.instant('made_at'),
  applied_at: field.instant('applied_at'),
};

// These stand or fall together.
const GROUPS = { deal_value_cents: 'status', deal_currency: 'status', end_date: 'start_date' };
export const groupOf = (name) => GROUPS[name] ?? name;

// A list's values are timed one by one, under a key that does not give a removed one away.
export const valueKey = (name, value) => `${name}:${hash(JSON.stringify(value))}`;
const MOST_VALUE_TIMES = 100;

function withoutOldestValues(times) {
  const latestFirst = Object.keys(times)
    .filter((key) => key.includes(':'))
    .sort((a, b) => Date.parse(times[b]) - Date.parse(times[a]));
  for (const key of latestFirst.slice(MOST_VALUE_TIMES)) delete times[key];
  return times;
}

/**
 * A device's clock may run ahead, and nothing can have happened later than now. Items that must
 * take the server's time keep the order of their batch.
 */
export const notAfterNow = (claimed, { now, itemsAfter = 0 }) =>
  claimed && claimed <= now ? claimed : new Date(Date.parse(now) - itemsAfter).toISOString();

/** `madeAt` is when the user acted. Only an item that is sent again has `firstAppliedAt`. */
export function timesOf(item, context) {
  const { made_at, applied_at } = field.readFields(itemTimes, item);
  return {
    madeAt: notAfterNow(made_at, context),
    firstAppliedAt: applied_at && notAfterNow(applied_at, context),
  };
}

const wasSetAfter = (record, key, time) => Boolean(time) && record.field_times?.[key] > time;

/**
 * Whether a later change to the field must stand. The last to arrive wins, so an item that is sent
 * again takes the place of its first arrival. The next date goes to whoever acted last.
 */
export function isSuperseded(record, name, { madeAt, firstAppliedAt }) {
  if (name !== 'next_follow_up') return wasSetAfter(record, groupOf(name), firstAppliedAt);
  return wasSetAfter(record, name, madeAt) || wasSetAfter(record, 'next_date', madeAt);
}

/** Follow-ups are in order among themselves by `done_at`, so only an edit can supersede one. */
export const wasNextDateEditedSince = (lead, { madeAt }) =>
  wasSetAfter(lead, 'next_follow_up', madeAt);

/** The values that note on `record` that `names` were set. `next_date` is a follow-up's date. */
export function timed(record, names, { now, madeAt, firstAppliedAt }) {
  if (names.length === 0) return {};
  const field_times = { ...record.field_times };
  for (const key of names.map(groupOf)) {
    const time = ['next_follow_up', 'next_date'].includes(key) ? madeAt : (firstAppliedAt ?? now);
    if (!wasSetAfter(record, key, time)) field_times[key] = time;
  }
  return { field_times: withoutOldestValues(field_times) };
}
