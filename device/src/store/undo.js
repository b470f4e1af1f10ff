// The server sends no deleted records, so Undo works on a deleted row that only this phone holds.
import { confirmedRecord } from './overlay.js';
import { listItemHeads, OVERLAID } from './outbox.js';
import { removeRecords, saveConfirmed } from './syncedRows.js';
import { idsOf } from './sql.js';

/** Of the people that the server has removed, keeps as deleted those with an Undo still to send. */
export async function removeUnlessUndone(tx, ids, now) {
  if (ids.length === 0) return;
  const undone = new Set(
    (await listItemHeads(tx, OVERLAID))
      .filter(({ op, state }) => op === 'restore' && state !== 'accepted')
      .flatMap(({ subjects }) => subjects),
  );
  await removeRecords(
    tx,
    ids.filter((id) => !undone.has(id)),
  );
  for (const id of ids.filter((removedId) => undone.has(removedId))) {
    const person = await confirmedRecord(tx, 'people', id);
    if (person) await saveConfirmed(tx, 'people', [{ ...person, deleted_at: now }]);
  }
}

/** Drops the deleted rows that no Undo is laid over any more. */
export async function removeDeleted(tx) {
  const rows = await tx.all('SELECT id FROM people WHERE kind IS NULL AND confirmed IS NULL');
  await removeRecords(tx, idsOf(rows));
}
