import { fullName, HISTORY_TABLES, subjectsOf } from '@lead-capture/core';
import { takeActionTime } from '../store/actionTime.js';
import { addItem } from '../store/outbox.js';
import { overlayItem } from '../store/overlay.js';

/** Gives `newItemId()`. Ids that count up from one random start compress well, and index together. */
export function countingIds(start) {
  let count = 0;
  return () => `${start}.${count++}`;
}

/**
 * Runs one action on the store and queues it, inside the caller's transaction. Gives the record
 * that it worked on, as it now stands.
 */
export async function perform(tx, { clock, newId, newItemId }, action) {
  const created_at = (await takeActionTime(tx, clock)).toISOString();
  const item = { ...action, id: newItemId(), created_at };
  const named = subjectsOf(item);
  const rows = await overlayItem(tx, item, named, newId);

  const record = item.table === 'events' ? rows.events.get(named[0]) : rows.keptRecord(named[0]);
  const label = record?.name ?? fullName(rows.people.get(named[0]) ?? {});
  const subjects = new Set([
    ...named,
    record?.id ?? named[0],
    ...rows.changedIds.people,
    ...HISTORY_TABLES.flatMap((table) => rows.changes(table)).map(({ person_id }) => person_id),
  ]);
  await addItem(tx, { ...item, label }, [...subjects]);
  return record;
}
