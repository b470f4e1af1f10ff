import { randomUUID } from 'node:crypto';
import {
  attempt,
  brokenRule,
  invalidFields,
  isId,
  isObject,
  LIMITS,
  Refusal,
  runItem,
  staleVersion,
  subjectsOf,
} from '@lead-capture/core';
import { findReceipts, saveReceipts } from '../db/queries/receipts.js';
import { loadRows } from './loadRows.js';
import { storeRows } from './storeRows.js';

const ITEM_ID = /^[!-~]{1,100}$/;

const hasId = (item) => isObject(item) && typeof item.id === 'string' && ITEM_ID.test(item.id);

export const actionContext = ({ actor, organisation }) => ({
  actor,
  organisation,
  now: new Date().toISOString(),
  newId: randomUUID,
});

/** The record that an item is about, if the actor may see it. */
function recordOf(rows, item) {
  const [subjectId] = subjectsOf(item);
  if (item.table === 'events') return rows.events.get(subjectId);
  const person = rows.keptRecord(subjectId);
  if (!rows.canSee(subjectId) || !rows.canSee(person.id)) return undefined;
  if (item.table !== 'follow_ups') return person;
  const followUp = isId(item.payload.id) && rows.follow_ups.get(item.payload.id.toLowerCase());
  return followUp?.person_id === person.id ? followUp : undefined;
}

/**
 * An update must name the version that it was made on. One that follows the sender's own items in
 * the batch may name the version that the batch began with.
 */
function checkVersion(rows, item) {
  const record = recordOf(rows, item);
  const [subjectId] = subjectsOf(item);
  if (item.op !== 'update' || record?.id !== subjectId || !record || record.deleted_at) return;
  const { version } = item.payload;
  if (!Number.isInteger(version)) throw invalidFields({ version: 'An update needs its version.' });
  if (version === record.version) return;
  const stored = rows.stored(subjectId, item.table);
  if (item.after?.length > 0 && (!stored || stored.version === version)) return;
  throw staleVersion();
}

function applyItem(rows, item, applied, context) {
  if (!hasId(item)) throw brokenRule('invalid', 'Each item needs an id of up to 100 characters.');
  if (applied.has(item.id)) return;
  if (Array.isArray(item.after) && !item.after.every((id) => applied.has(id))) {
    throw new Refusal(424, 'waiting', 'An earlier item that this one follows was not applied.');
  }
  checkVersion(rows, item);
  rows.apply(runItem(rows, item, context));
  applied.add(item.id);
}

function resultOf(rows, item, refusal) {
  const id = typeof item?.id === 'string' ? item.id : null;
  if (!refusal) return { id, status: 200, record: recordOf(rows, item) };
  const record = refusal.status === 409 ? recordOf(rows, item) : undefined;
  return { id, status: refusal.status, record, error: refusal };
}

/** Applies outbox items in order. Each succeeds or is refused by itself, and a repeat is harmless. */
export async function pushItems(session, items) {
  if (!Array.isArray(items)) throw brokenRule('invalid', 'Send the outbox as {"items": [...]}.');
  if (items.length > LIMITS.pushItems) {
    throw new Refusal(413, 'too_many_items', `Send at most ${LIMITS.pushItems} items at a time.`);
  }
  const identified = items.filter(hasId);
  const receipts = await findReceipts(
    session,
    identified.map(({ id }) => id),
  );
  const rows = await loadRows(session, identified);

  const applied = new Set(receipts);
  const context = actionContext(session);
  const refusals = items.map(
    (item) => attempt(() => applyItem(rows, item, applied, context)).refusal,
  );

  const newlyApplied = [...applied].filter((id) => !receipts.has(id));
  if (newlyApplied.length > 0) {
    await saveReceipts(session, newlyApplied);
    await storeRows(session, rows);
  }
  return items.map((item, index) => resultOf(rows, item, refusals[index]));
}

export async function mergePeople(session, id, otherId) {
  const payload = { id, other_id: otherId };
  const [{ record, error }] = await pushItems(session, [
    { id: randomUUID(), table: 'people', op: 'merge', payload },
  ]);
  if (error) throw error;
  return record;
}
