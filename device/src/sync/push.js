import { LIMITS } from '@lead-capture/core';
import { NetworkError } from '../api/errors.js';
import { noteServerTime } from '../store/actionTime.js';
import { getMeta, getRevisions, noteRevision } from '../store/meta.js';
import { nextItems } from '../store/outbox.js';
import { idsOf } from '../store/sql.js';
import { knownVersions } from '../store/versions.js';
import { isApplied, isConflict, isDenied, recordAnswers, staysQueued } from './answers.js';
import { chargeFailure } from './attempts.js';
import { createBatchSize } from './batchSize.js';

// Characters of payload: 500 usual items, and what 256 kbit/s carries in time even uncompressed.
const BATCH_SIZE = { most: 300_000, least: 100 };
// A few saves bring their pull back with the answer. After more, the answer comes first.
const MOST_ITEMS_WITH_A_PULL = 20;
const MOST_ROUNDS_WITHOUT_PROGRESS = 5;

/** The first of `items` that fit in `room`, and always one. */
function fit(items, room) {
  let characters = 0;
  const fitting = [];
  for (const item of items) {
    if (fitting.length > 0 && characters + item.characters > room) break;
    characters += item.characters;
    fitting.push(item);
  }
  return { items: fitting, characters };
}

function toWire(items, versionOf) {
  const latestOn = new Map();
  return items.map(({ id, table, op, payload, subjects, created_at, applied_at }) => {
    // The server skips an item whose forerunner it did not apply, so a record's order always holds.
    const after = [...new Set(subjects.map((subject) => latestOn.get(subject)).filter(Boolean))];
    subjects.forEach((subject) => latestOn.set(subject, id));
    return {
      id,
      table,
      op,
      payload: op === 'update' ? { ...payload, version: versionOf(payload.id) } : payload,
      after: after.length > 0 ? after : undefined,
      // A capture has its own time.
      made_at: payload.created_at ? undefined : created_at,
      applied_at: applied_at ?? undefined,
    };
  });
}

/** The next items to send, as stored and as they travel. Null when nothing can be sent. */
async function nextBatch(tx, room) {
  const candidates = await nextItems(tx, LIMITS.pushItems);
  if (candidates.length === 0) return null;
  const { items, characters } = fit(candidates, room);
  const updatedIds = items.filter(({ op }) => op === 'update').map(({ payload }) => payload.id);
  const wire = toWire(items, await knownVersions(tx, updatedIds));
  const since = candidates.length <= MOST_ITEMS_WITH_A_PULL ? await getMeta(tx, 'cursor') : null;
  return { items, characters, wire, since, revisions: await getRevisions(tx) };
}

/**
 * Gives `drain()`, which sends until nothing can be sent, and gives the page of changes that came
 * with the last answer, if any. A failure carries its `attempts`.
 */
export function createPush(parts) {
  const { store, api, clock, newId, emit, socketId } = parts;
  const size = createBatchSize(clock, BATCH_SIZE);
  const conflictedIds = new Set();

  async function send({ items, characters, wire, since, revisions }, isFree) {
    const request = () => api.push(wire, revisions, { since, socket: socketId() });
    try {
      const { results, ...heard } = await size.measure(characters, request);
      if (results?.length !== items.length) {
        throw new NetworkError('The answer did not match what was sent.');
      }
      return {
        answers: items.map((item, index) => ({ ...results[index], id: item.id, item })),
        ...heard,
      };
    } catch (error) {
      await chargeFailure(parts, 'outbox', idsOf(items), error, { isFree });
      throw error;
    }
  }

  function announce(answers) {
    emit({ type: 'records' });
    if (answers.some(isDenied)) emit({ type: 'noAccess' });
    // A conflict is news only once the change has gone in after all.
    for (const answer of answers) {
      if (isConflict(answer)) conflictedIds.add(answer.id);
      else if (isApplied(answer) && conflictedIds.delete(answer.id)) {
        emit({ type: 'conflict', label: answer.item.label });
      }
    }
  }

  return async function drain({ isFree, onProgress }) {
    let roundsWithoutProgress = 0;
    let lastPage;
    while (roundsWithoutProgress < MOST_ROUNDS_WITHOUT_PROGRESS) {
      const batch = await store.read((tx) => nextBatch(tx, size.value));
      if (!batch) return lastPage;
      const { answers, page, revision, timing } = await send(batch, isFree);
      lastPage = page && { ...page, revision, timing };
      await store.write(async (tx) => {
        await noteRevision(tx, 'records', revision);
        await noteServerTime(tx, timing);
        await recordAnswers(tx, answers, newId);
      });
      onProgress();
      // What goes again after a restore is nothing that the user has just done.
      announce(answers.filter(({ item }) => !item.applied_at));
      roundsWithoutProgress = answers.every(staysQueued) ? roundsWithoutProgress + 1 : 0;
    }
    throw new NetworkError('Colleagues keep changing the same record.');
  };
}
