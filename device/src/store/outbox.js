// An item's states:
//   queued    waits to be sent
//   failed    got no answer 8 times; goes back in the queue when the server answers again
//   refused   broke a rule; waits for the user, and holds back only work on a record that it creates
//   denied    its record is out of the user's reach; stays only so that its text can be read
//   early     as denied, but made before a restore; goes again when its record comes back
//   accepted  applied by the server; still laid over the store until a pull brings its effect
//   settled   kept to be sent again if the server is restored from an older backup
import { idsOf, insertRows, list, LIST } from './sql.js';

export const MAX_ATTEMPTS = 8;
export const UNSENT = "('queued', 'failed', 'refused')";
export const OVERLAID = "('queued', 'failed', 'refused', 'accepted')";
export const PROBLEMS = "('failed', 'refused', 'denied', 'early')";

const SUBJECTS =
  '(SELECT group_concat(record_id) FROM outbox_subjects WHERE position = outbox.position)';

const withSubjects = (row) => ({ ...row, subjects: row.subjects.split(',') });

// The record that an item creates: its own, or the contact that a lead becomes.
const CREATED_ID = `CASE WHEN table_name = 'follow_ups' THEN NULL
  ELSE json_extract(payload, iif(op = 'insert', '$.id', '$.contact_id')) END`;

export async function addItem(tx, item, subjects) {
  const { id, table, op, payload, label, created_at, applied_at = null } = item;
  const [{ position }] = await tx.all(
    `INSERT INTO outbox (id, table_name, op, payload, label, state, created_at, applied_at)
     VALUES (?, ?, ?, ?, ?, 'queued', ?, ?) RETURNING position`,
    [id, table, op, JSON.stringify(payload), label, created_at, applied_at],
  );
  const rows = subjects.map((record_id) => ({ position, record_id }));
  await insertRows(tx, 'INSERT INTO outbox_subjects', rows);
}

/** `{position, id, table, op, state, subjects}` of the items in `states`, in order. */
export async function listItemHeads(tx, states) {
  const rows = await tx.all(
    `SELECT position, id, table_name AS "table", op, state, ${SUBJECTS} AS subjects
     FROM outbox WHERE state IN ${states} ORDER BY position`,
  );
  return rows.map(withSubjects);
}

async function readItems(tx, condition, params, limit = -1) {
  const rows = await tx.all(
    `SELECT position, id, table_name AS "table", op, payload, length(payload) AS characters, label,
       state, attempts, last_error, created_at, applied_at, ${SUBJECTS} AS subjects
     FROM outbox WHERE ${condition} ORDER BY position LIMIT ?`,
    [...params, limit],
  );
  return rows.map((row) => ({ ...withSubjects(row), payload: JSON.parse(row.payload) }));
}

export const getItems = (tx, ids) => readItems(tx, `id IN ${LIST}`, [list(ids)]);

export const removeItems = (tx, ids) =>
  tx.run(`DELETE FROM outbox WHERE id IN ${LIST}`, [list(ids)]);

export const setPayload = (tx, id, payload) =>
  tx.run('UPDATE outbox SET payload = ? WHERE id = ?', [JSON.stringify(payload), id]);

/** By the id of each item in `states`, the record that it creates, if any. */
export async function createdIds(tx, states) {
  const rows = await tx.all(
    `SELECT id, ${CREATED_ID} AS created FROM outbox WHERE state IN ${states}`,
  );
  return new Map(rows.map(({ id, created }) => [id, created]));
}

/** Splits the unsent items into those that may go now and those behind a problem of their record. */
export async function sendable(tx) {
  const unsent = await listItemHeads(tx, UNSENT);
  const createdByRefused = await createdIds(tx, "('refused')");
  const blocked = new Set();
  const ready = [];
  const held = [];
  for (const item of unsent) {
    const isBehind = item.subjects.some((id) => blocked.has(id));
    if (item.state === 'queued' && !isBehind) {
      ready.push(item);
      continue;
    }
    const heldUp = item.state === 'refused' ? [createdByRefused.get(item.id)] : item.subjects;
    heldUp.forEach((id) => blocked.add(id));
    if (item.state === 'queued') held.push(item);
  }
  return { ready, held };
}

/** The first `count` items that may go now. */
export async function nextItems(tx, count) {
  const holdsBack = await tx.all(
    "SELECT 1 FROM outbox WHERE state IN ('failed', 'refused') LIMIT 1",
  );
  // Usually nothing is held back, and a long queue need not be read whole for each batch.
  if (holdsBack.length === 0) return readItems(tx, "state = 'queued'", [], count);
  return getItems(tx, idsOf((await sendable(tx)).ready.slice(0, count)));
}

// The next three serve both queues: `queue` is the table outbox or images.

export const setState = (tx, queue, ids, state, lastError = null) =>
  tx.run(`UPDATE ${queue} SET state = ?, last_error = ? WHERE id IN ${LIST}`, [
    state,
    lastError,
    list(ids),
  ]);

/** `cost` is 1, or 0 for a free try. Gives the most attempts that any of them has now used. */
export async function countAttempt(tx, queue, ids, lastError, cost) {
  const rows = await tx.all(
    `UPDATE ${queue} SET attempts = attempts + ${cost}, last_error = ?,
       state = CASE WHEN attempts + ${cost} >= ${MAX_ATTEMPTS} THEN 'failed' ELSE state END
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

/** `results` are the server's. An item that was sent again keeps the time of its first arrival. */
export async function markAccepted(tx, results) {
  for (const time of new Set(results.map(({ applied_at }) => applied_at))) {
    await tx.run(
      `UPDATE outbox SET state = 'accepted', last_error = NULL, applied_at = coalesce(applied_at, ?)
       WHERE id IN ${LIST}`,
      [time ?? null, list(idsOf(results.filter(({ applied_at }) => applied_at === time)))],
    );
  }
}

/** Ends the overlay of the accepted items that `hasArrived`. Gives the records that they worked on. */
export async function settleAccepted(tx, hasArrived) {
  const items = (await listItemHeads(tx, "('accepted')")).filter(hasArrived);
  if (items.length > 0) await setState(tx, 'outbox', idsOf(items), 'settled');
  return items.flatMap(({ subjects }) => subjects);
}
