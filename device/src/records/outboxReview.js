// What More shows of the two queues, and what the user can do about an item that did not go.
import { brokenRule, subjectsOf } from '@lead-capture/core';
import { AWAITS_RECORD } from '../store/images.js';
import { getTeam } from '../store/meta.js';
import { getItems, outline, PROBLEMS, sendable, UNSENT } from '../store/outbox.js';
import { confirmedRecord, rebase } from '../store/overlay.js';
import { idsOf, list, LIST } from '../store/sql.js';
import { editableValues, updatePayload } from './payloads.js';
import { timeOn } from './followUpActions.js';

const MOST_WAITING_SHOWN = 100;
const QUEUES = ['outbox', 'images'];

/** A card that waits for its own record is part of that one pending capture. */
export async function countUnsent(tx) {
  const [counts] = await tx.all(`SELECT
    (SELECT count(*) FROM outbox WHERE state = 'queued')
      + (SELECT count(*) FROM images WHERE state = 'queued' AND NOT ${AWAITS_RECORD}) AS pending,
    (SELECT count(*) FROM outbox WHERE state IN ${PROBLEMS})
      + (SELECT count(*) FROM images WHERE state IN ${PROBLEMS}) AS failed`);
  return counts;
}

/** The later items that have no meaning without `item`, which creates their record. */
async function dependentsOf(tx, item) {
  if (item.op !== 'insert' || item.table === 'follow_ups') return [];
  const later = (await outline(tx, UNSENT)).filter(
    ({ position, subjects }) => position > item.position && subjects.includes(item.payload.id),
  );
  const items = await getItems(tx, idsOf(later));
  return items.filter((other) => subjectsOf(other)[0] === item.payload.id);
}

/** The values for a form that corrects `item`, with the server's record as `before`; or null. */
async function formOf(tx, item) {
  if (item.state !== 'refused' || !['insert', 'update'].includes(item.op)) return null;
  if (item.op === 'insert' && item.table !== 'follow_ups')
    return { before: null, values: item.payload };
  const table = item.table === 'events' ? 'events' : 'people';
  const before = await confirmedRecord(tx, table, subjectsOf(item)[0]);
  if (!before) return null;
  return {
    before,
    values: item.op === 'insert' ? item.payload : { ...before, ...item.payload.changes },
  };
}

async function listUnsent(tx, mostWaiting) {
  const { ready, held } = await sendable(tx);
  const problems = [];
  for (const item of await getItems(tx, idsOf(await outline(tx, PROBLEMS)))) {
    const dependents = (await dependentsOf(tx, item)).length;
    problems.push({ ...item, dependents, form: await formOf(tx, item) });
  }
  const waiting = await getItems(tx, idsOf([...held, ...ready]).slice(0, mostWaiting));
  const images = await tx.all(
    `SELECT id, 'images' AS "table", 'insert' AS op, person_id, label, state, attempts, last_error, created_at
     FROM images WHERE state IN ${UNSENT} AND NOT ${AWAITS_RECORD} ORDER BY position`,
  );
  const heldIds = new Set(idsOf(held));
  return {
    problems: [...problems, ...images.filter(({ state }) => state !== 'queued')],
    waiting: [
      ...waiting.map((item) => ({ ...item, isHeld: heldIds.has(item.id) })),
      ...images.filter(({ state }) => state === 'queued').slice(0, mostWaiting),
    ],
  };
}

export function outboxReview({ store, commit, clock, newId, sync }) {
  async function revisedPayload(tx, item, { before }, values) {
    if (item.table === 'follow_ups') {
      const { type, outcome, done_on, next_date } = values;
      const done_at =
        done_on === item.payload.done_on ? item.payload.done_at : timeOn(done_on, clock.now());
      return { ...item.payload, type, outcome, done_on, done_at, next_date };
    }
    if (item.op === 'insert') return { ...item.payload, ...editableValues(item.table, values) };
    const { organisation } = await getTeam(tx);
    return (
      updatePayload(item.table, before, values, organisation) ?? { id: before.id, changes: {} }
    );
  }

  async function reviseIn(tx, id, values) {
    const [item] = await getItems(tx, [id]);
    const form = item && (await formOf(tx, item));
    if (!form) throw brokenRule('not_editable', 'This change can no longer be edited.');
    // A new id, because what was sent under the old one must stay what it was.
    const revisedId = newId();
    await tx.run(
      "UPDATE outbox SET id = ?, payload = ?, state = 'queued', attempts = 0, last_error = NULL WHERE id = ?",
      [revisedId, JSON.stringify(await revisedPayload(tx, item, form, values)), id],
    );
    const refusal = (await rebase(tx, { released: item.subjects }, newId)).get(revisedId);
    if (refusal) throw refusal;
  }

  async function retryIn(tx, id) {
    for (const queue of QUEUES) {
      await tx.run(
        `UPDATE ${queue} SET state = 'queued', attempts = 0 WHERE id = ? AND state IN ${PROBLEMS}`,
        [id],
      );
    }
    const [item] = await getItems(tx, [id]);
    if (item) await rebase(tx, { released: item.subjects }, newId);
  }

  async function discardIn(tx, id) {
    await tx.run(`DELETE FROM images WHERE id = ? AND state IN ${PROBLEMS}`, [id]);
    const [item] = await getItems(tx, [id]);
    if (!item || !PROBLEMS.includes(item.state)) return;
    const items = [item, ...(await dependentsOf(tx, item))];
    await tx.run(`DELETE FROM outbox WHERE id IN ${LIST}`, [list(idsOf(items))]);
    if (item.op === 'insert')
      await tx.run('DELETE FROM images WHERE person_id = ?', [item.payload.id]);
    await rebase(tx, { released: items.flatMap(({ subjects }) => subjects) }, newId);
  }

  return {
    /**
     * `{problems, waiting}`. Each item has `id, table, op, payload, label, state, attempts,
     * last_error, created_at`; an image's table is 'images'. A problem also has `dependents`, the
     * number of later changes that Discard takes along, and `form` when it can be edited.
     */
    list: (mostWaiting = MOST_WAITING_SHOWN) => store.read((tx) => listUnsent(tx, mostWaiting)),

    async retry(id) {
      await commit((tx) => retryIn(tx, id));
      await sync.now();
    },

    /** Replaces a refused item with corrected form `values`, in its place in the queue. */
    revise: (id, values) => commit((tx) => reviseIn(tx, id, values)),

    discard: (id) => commit((tx) => discardIn(tx, id)),
  };
}
