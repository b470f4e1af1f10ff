// What undoing a merge needs is kept in a `merge_record`: an entry on the kept record's timeline that
// is never shown. Its `about_id` is the other record, so only those who see both are sent it.
import { stepBetween } from '../duplicates/mergeSteps.js';
import { LIMITS } from '../limits.js';
import { timelineEntry } from './timeline.js';

const DAY_MS = 24 * 60 * 60 * 1000;

export const withDetail = (entry, detail) => ({ ...entry, detail: { ...entry.detail, ...detail } });

export const isUndoable = (mergeRecord, now) =>
  Date.parse(now) - Date.parse(mergeRecord.created_at) < LIMITS.purgeDays * DAY_MS;

export const mergeRecordOf = (rows, otherId) =>
  [...rows.timeline_entries.values()].find(({ about_id }) => about_id === otherId);

/** The merges into `keptId` that stand, in the order in which they were made. */
export const mergesInto = (rows, keptId) =>
  rows
    .entriesOf(keptId)
    .filter(({ about_id, detail }) => about_id && detail.kept_id === keptId)
    .sort((a, b) => a.detail.turn - b.detail.turn);

/** `entry` is the merge as the timeline shows it, and `leads` were linked to `other`. */
export function newMergeRecord(rows, { kept, merged, other, take, entry, leads }, context) {
  const detail = {
    kept_id: kept.id,
    entry_id: entry.id,
    turn: (mergesInto(rows, kept.id).pop()?.detail.turn ?? 0) + 1,
    other,
    take,
    steps: [stepBetween(kept, merged)],
    was_flagged: kept.possible_duplicate,
    history_ids: [...rows.followUpsOf(other.id), ...rows.entriesOf(other.id)].map(({ id }) => id),
    lead_ids: leads.map(({ id }) => id),
  };
  return { ...timelineEntry(kept, 'merge_record', detail, context), about_id: other.id };
}
