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
  timesOf,
} from '@lead-capture/core';
import { findReceipts, saveReceipts } from '../db/queries/receipts.js';
import { actionContext } from './actionContext.js';
import { loadRows } from './loadRows.js';
import { limitEvents } from './room.js';
import { storeRows } from './storeRows.js';

const ITEM_ID = /^[!-~]{1,100}$/;

export const isItemId = (id) => typeof id === 'string' && ITEM_ID.test(id);

const hasId = (item) => isObject(item) && isItemId(item.id);

/** The person or event that an item works on, if the actor may see it. */
function subjectOf(rows, item) {
  const [id] = subjectsOf(item);
  if (item.table === 'events') return rows.events.get(id);
  const person = rows.keptRecord(id);
  return rows.canSee(id) && rows.canSee(person.id) ? person : undefined;
}

/**
 * An update must name the version that it was made on. One that follows the sender's own items in
 * the batch may name the version that the batch began with, or any if some of those are repeats:
 * their answer was lost, so the sender cannot know what they made of it.
 */
function checkVersion(rows, item, repeatedSubjects) {
  if (item.op !== 'update' || !['people', 'events'].includes(item.table)) return;
  const record = subjectOf(rows, item);
  if (!record || record.id !== subjectsOf(item)[0] || record.deleted_at) return;
  const { version } = item.payload;
  if (!Number.isInteger(version)) throw invalidFields({ version: 'An update needs its version.' });
  if (version === record.version) return;
  const stored = rows.stored(record.id, item.table);
  const isOwnDoing = !stored || stored.version === version || repeatedSubjects.has(record.id);
  if (!(item.after?.length > 0 && isOwnDoing)) throw staleVersion();
}

function applyItem(rows, item, { applied, repeatedSubjects, countIn }, context) {
  if (!hasId(item)) throw brokenRule('invalid', 'Each item needs an id of up to 100 characters.');
  if (applied.has(item.id)) return;
  if (Array.isArray(item.after) && !item.after.every((id) => applied.has(id))) {
    throw new Refusal(424, 'waiting', 'An earlier item that this one follows was not applied.');
  }
  checkVersion(rows, item, repeatedSubjects);
  const changes = runItem(rows, item, context);
  countIn(item);
  rows.apply(changes);
  applied.set(item.id, timesOf(item, context).firstAppliedAt ?? context.now);
}

/** A follow-up may change its lead, whose new version the sender needs for its next edit. */
function storedBy(rows, item) {
  const subject = subjectOf(rows, item);
  if (!subject || item.table !== 'follow_ups') return { record: subject };
  const followUp = isId(item.payload.id) && rows.follow_ups.get(item.payload.id.toLowerCase());
  return {
    record: followUp?.person_id === subject.id ? followUp : undefined,
    person: { id: subject.id, version: subject.version },
  };
}

function resultOf(rows, item, refusal, applied) {
  const id = typeof item?.id === 'string' ? item.id : null;
  if (!refusal) return { id, status: 200, applied_at: applied.get(id), ...storedBy(rows, item) };
  const record = refusal.status === 409 ? subjectOf(rows, item) : undefined;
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

  const applied = new Map(receipts);
  const repeatedSubjects = new Set(
    identified.filter(({ id }) => receipts.has(id)).flatMap(subjectsOf),
  );
  const batch = { applied, repeatedSubjects, countIn: await limitEvents(session, identified) };
  const context = actionContext(session);
  const refusals = items.map((item, index) => {
    const inBatch = { ...context, itemsAfter: items.length - 1 - index };
    return attempt(() => applyItem(rows, item, batch, inBatch)).refusal;
  });

  const newlyApplied = [...applied].filter(([id]) => !receipts.has(id));
  if (newlyApplied.length > 0) {
    await saveReceipts(session, newlyApplied);
    await storeRows(session, rows);
  }
  return items.map((item, index) => resultOf(rows, item, refusals[index], applied));
}

export async function mergePeople(session, id, otherId) {
  const payload = { id, other_id: otherId };
  const [{ record, error }] = await pushItems(session, [
    { id: randomUUID(), table: 'people', op: 'merge', payload },
  ]);
  if (error) throw error;
  return record;
}
