import { LIMITS } from '@lead-capture/core';
import { NetworkError } from '../api/errors.js';
import { getRevisions, noteRevision } from '../store/meta.js';
import { nextItems, setState } from '../store/outbox.js';
import { rebase } from '../store/overlay.js';
import { removeRecords } from '../store/records.js';
import { idsOf } from '../store/sql.js';
import { knownVersions, noteVersions } from '../store/versions.js';
import { chargeFailure } from './attempts.js';
import { createBatchSize } from './batchSize.js';

// Characters of payload: 500 usual items, and what 256 kbit/s carries in time even uncompressed.
const BATCH_SIZE = { most: 300_000, least: 100 };
const MOST_ROUNDS_WITHOUT_PROGRESS = 5;
const STATUS = { applied: 200, noAccess: 403, stale: 409, waiting: 424 };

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
  return items.map(({ id, table, op, payload, subjects }) => {
    // The server skips an item whose forerunner it did not apply, so a record's order always holds.
    const after = [...new Set(subjects.map((subject) => latestOn.get(subject)).filter(Boolean))];
    subjects.forEach((subject) => latestOn.set(subject, id));
    return {
      id,
      table,
      op,
      payload: op === 'update' ? { ...payload, version: versionOf(payload.id) } : payload,
      after: after.length > 0 ? after : undefined,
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
  return { items, characters, wire, revisions: await getRevisions(tx) };
}

const isConflict = ({ item, status }) => status === STATUS.stale && item.op === 'update';
const staysQueued = (answer) => answer.status === STATUS.waiting || isConflict(answer);
const isDenied = ({ status }) => status === STATUS.noAccess;

async function recordAnswers(tx, answers, newId) {
  const records = answers.map(({ person, record }) => person ?? record);
  await noteVersions(tx, records.filter(Boolean));

  const accepted = answers.filter(({ status }) => status === STATUS.applied);
  await setState(tx, 'outbox', idsOf(accepted), 'accepted');
  for (const answer of answers.filter((other) => other.error && !staysQueued(other))) {
    const state = isDenied(answer) ? 'denied' : 'refused';
    await setState(tx, 'outbox', [answer.id], state, answer.error.message);
  }

  const denied = answers.filter(isDenied);
  if (denied.length === 0) return;
  await removeRecords(
    tx,
    denied.map(({ error }) => error.record_id),
  );
  await rebase(tx, { released: denied.flatMap(({ item }) => item.subjects) }, newId);
}

/** Gives `drain()`, which sends until nothing can be sent. A failure carries its `attempts`. */
export function createPush(parts) {
  const { store, api, clock, newId, emit } = parts;
  const size = createBatchSize(clock, BATCH_SIZE);
  const conflictedIds = new Set();

  async function send({ items, characters, wire, revisions }, isFree) {
    try {
      const { results, revision } = await size.measure(characters, () => api.push(wire, revisions));
      if (!items.every(({ id }, index) => results?.[index]?.id === id)) {
        throw new NetworkError('The answer did not match what was sent.');
      }
      return { answers: items.map((item, index) => ({ ...results[index], item })), revision };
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
      else if (answer.status === STATUS.applied && conflictedIds.delete(answer.id)) {
        emit({ type: 'conflict', label: answer.item.label });
      }
    }
  }

  return async function drain({ isFree, onProgress }) {
    let roundsWithoutProgress = 0;
    while (roundsWithoutProgress < MOST_ROUNDS_WITHOUT_PROGRESS) {
      const batch = await store.read((tx) => nextBatch(tx, size.value));
      if (!batch) return;
      const { answers, revision } = await send(batch, isFree);
      await store.write(async (tx) => {
        await noteRevision(tx, 'records', revision);
        await recordAnswers(tx, answers, newId);
      });
      onProgress();
      announce(answers);
      roundsWithoutProgress = answers.every(staysQueued) ? roundsWithoutProgress + 1 : 0;
    }
    throw new NetworkError('Colleagues keep changing the same record.');
  };
}
