// An item's states:
//   queued    waits to be sent
//   failed    got no answer 8 times; goes back in the queue when the server answers again
//   refused   broke a rule; holds back later items of its record until the user decides
//   denied    its record is out of the user's reach; stays only so that its text can be read
//   accepted  applied by the server; still laid over the store until a pull brings its effect
//   settled   kept to be sent again if the server is restored from an older backup
import { insertRows, list, LIST } from './sql.js';

export const MAX_ATTEMPTS = 8;
export const UNSENT = "('queued', 'failed', 'refused')";
export const OVERLAID = "('queued', 'failed', 'refused', 'accepted')";
export const PROBLEMS = "('failed', 'refused', 'denied')";

const SETTLED_ITEMS_KEPT = 20_000;
const SUBJECTS =
  '(SELECT group_concat(record_id) FROM outbox_subjects WHERE position = outbox.position)';

const withSubjects = (row) => ({ ...row, subjects: row.subjects.split(',') });

export async function addItem(tx, { id, table, op, payload, label, created_at }, subjects) {
  const [{ position }] = await tx.all(
    `INSERT INTO outbox (id, table_name, op, payload, label, state, created_at)
     VALUES (?, ?, ?, ?, ?, 'queued', ?) RETURNING position`,
    [id, table, op, JSON.stringify(payload), label, created_at],
  );
  const rows = subjects.map((record_id) => ({ position, record_id }));
  await insertRows(tx, 'INSERT INTO outbox_subjects', rows);
}

/** `{position, id, state, subjects}` of the items in `states`, in order, without their payloads. */
export async function outline(tx, states) {
  const rows = await tx.all(
    `SELECT position, id, state, ${SUBJECTS} AS subjects FROM outbox WHERE state IN ${states} ORDER BY position`,
  );
  return rows.map(withSubjects);
}

export async function getItems(tx, ids) {
  const rows = await tx.all(
    `SELECT *, ${SUBJECTS} AS subjects FROM outbox WHERE id IN ${LIST} ORDER BY position`,
    [list(ids)],
  );
  return rows.map(({ table_name, payload, ...row }) =>
    withSubjects({ ...row, table: table_name, payload: JSON.parse(payload) }),
  );
}

/** Splits the unsent items into those that may go now and those behind a problem of their record. */
export async function sendable(tx) {
  const blocked = new Set();
  const ready = [];
  const held = [];
  for (const item of await outline(tx, UNSENT)) {
    if (item.state === 'queued' && !item.subjects.some((id) => blocked.has(id))) {
      ready.push(item);
      continue;
    }
    item.subjects.forEach((id) => blocked.add(id));
    if (item.state === 'queued') held.push(item);
  }
  return { ready, held };
}

// The next three serve both queues: `queue` is the table outbox or images.

export const setState = (tx, queue, ids, state, lastError = null) =>
  tx.run(`UPDATE ${queue} SET state = ?, last_error = ? WHERE id IN ${LIST}`, [
    state,
    lastError,
    list(ids),
  ]);

/** Gives the most attempts that any of them has now used. */
export async function countAttempt(tx, queue, ids, lastError) {
  const rows = await tx.all(
    `UPDATE ${queue} SET attempts = attempts + 1, last_error = ?,
       state = CASE WHEN attempts + 1 >= ${MAX_ATTEMPTS} THEN 'failed' ELSE state END
     WHERE state = 'queued' AND id IN ${LIST} RETURNING attempts`,
    [lastError, list(ids)],
  );
  return Math.max(1, ...rows.map(({ attempts }) => attempts));
}

export async function requeueFailed(tx, queue) {
  const rows = await tx.all(
    `UPDATE ${queue} SET state = 'queued' WHERE state = 'failed' RETURNING id`,
  );
  return rows.length;
}

/** Ends the overlay of accepted items. Gives the records that they worked on. */
export async function settleAccepted(tx) {
  const subjects = (await outline(tx, "('accepted')")).flatMap((item) => item.subjects);
  if (subjects.length > 0)
    await tx.run("UPDATE outbox SET state = 'settled' WHERE state = 'accepted'");
  return subjects;
}

export const pruneSettled = (tx, olderThan) =>
  tx.run(
    `DELETE FROM outbox WHERE state = 'settled'
       AND (created_at < ? OR position <= (SELECT max(position) FROM outbox) - ${SETTLED_ITEMS_KEPT})`,
    [olderThan],
  );

/** What was sent about a record leaves with it, unless the record was captured on this phone. */
export const forgetSettledOfAbsent = (tx) =>
  tx.run(
    `DELETE FROM outbox WHERE state = 'settled' AND table_name <> 'events' AND NOT EXISTS (
       SELECT 1 FROM outbox_subjects mine WHERE mine.position = outbox.position AND (
         EXISTS (SELECT 1 FROM people WHERE id = mine.record_id)
         OR EXISTS (
           SELECT 1 FROM outbox_subjects other JOIN outbox capture USING (position)
           WHERE other.record_id = mine.record_id AND capture.table_name = 'people' AND capture.op = 'insert')))`,
  );
