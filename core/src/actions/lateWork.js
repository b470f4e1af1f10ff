// Work on a record that reaches the server after that record was merged.
import { stepBetween } from '../duplicates/mergeSteps.js';
import { attempt } from '../refusal.js';
import { mergeRecordOf, withDetail } from './mergeRecords.js';
import { readId } from './payload.js';
import { revise } from './revise.js';
import { Rows } from './rows.js';

// Who holds a merged record decides who has its `merge_record`, so that stays as it was.
const heldAsBefore = (before, after) => ({
  ...after,
  assignee_id: before.assignee_id,
  former_assignee_id: before.former_assignee_id,
  newly_assigned: before.newly_assigned,
});

/**
 * Work that was meant for the merged record `id` lands on the kept one, and goes back with an undo.
 * Adds that to its `changes`. `asMeant(record)` gives what the work would have made of that record.
 */
export function withLateWork(rows, id, changes, asMeant, context) {
  const tombstone = rows.people.get(id);
  if (!tombstone?.merged_into) return changes;
  const { people = [], follow_ups = [], timeline_entries = [] } = changes;
  const cards = timeline_entries.filter(({ type }) => type === 'image');
  const addedIds = [...follow_ups, ...cards].map((added) => added.id);
  const kept = rows.keptRecord(id);
  const noted = { ...changes, people: [...people], timeline_entries: [...timeline_entries] };

  for (let merged = tombstone; merged?.merged_into; merged = rows.people.get(merged.merged_into)) {
    const mergeRecord = mergeRecordOf(rows, merged.id);
    if (!mergeRecord) continue;
    const { history_ids, steps } = mergeRecord.detail;
    const detail = { history_ids: [...history_ids, ...addedIds] };
    if (merged.merged_into === kept.id) {
      const after = people.find((person) => person.id === kept.id) ?? kept;
      detail.steps = [...steps, stepBetween(kept, heldAsBefore(kept, after))];
    }
    if (merged === tombstone) {
      const { merged_into, deleted_at } = tombstone;
      const alive = { ...tombstone, merged_into: null, deleted_at: null };
      detail.other = heldAsBefore(alive, asMeant(alive) ?? alive);
      noted.people.push(revise(tombstone, { ...detail.other, merged_into, deleted_at }, context));
    }
    noted.timeline_entries.push(withDetail(mergeRecord, detail));
  }
  return noted;
}

/** `action`, whose record is named in `idField`, with its late work noted. */
export const alsoForMerged = (action, idField) => (rows, payload, context) => {
  function asMeant(record) {
    const alone = new Rows({
      people: [record],
      events: [...rows.events.values()],
      members: rows.members,
    });
    return attempt(() => action(alone, payload, context)).value?.people?.[0];
  }
  const changes = action(rows, payload, context);
  return withLateWork(rows, readId(payload, idField), changes, asMeant, context);
};
