import { LIMITS } from '@lead-capture/core';
import { isHistoryLost, isServerFailure, isSignedOut, NetworkError } from '../api/errors.js';
import { forgetImagesOfAbsent } from '../store/images.js';
import { getMeta, noteRevision } from '../store/meta.js';
import { countAttempt, getItems, sendable, setState } from '../store/outbox.js';
import { rebase } from '../store/overlay.js';
import {
  noteServerVersions,
  removeRecords,
  serverVersions,
  VERSIONED_TABLES,
} from '../store/records.js';
import { createBatchSize } from './batchSize.js';

const MOST_ROUNDS_WITHOUT_PROGRESS = 5;

/** The next items to send, as stored and as they travel. */
async function nextBatch(tx, size) {
  const { ready } = await sendable(tx);
  if (ready.length === 0) return { items: [] };
  const items = await getItems(
    tx,
    ready.slice(0, size).map(({ id }) => id),
  );
  const updates = items.filter(({ op }) => op === 'update');
  const versions = await serverVersions(
    tx,
    updates.map(({ payload }) => payload.id),
  );

  const latestOn = new Map();
  const wire = items.map(({ id, table, op, payload, subjects }) => {
    // The server skips an item whose forerunner it did not apply, so a record's order always holds.
    const after = [...new Set(subjects.map((subject) => latestOn.get(subject)).filter(Boolean))];
    subjects.forEach((subject) => latestOn.set(subject, id));
    return {
      id,
      table,
      op,
      payload: op === 'update' ? { ...payload, version: versions.get(payload.id) ?? 0 } : payload,
      after: after.length > 0 ? after : undefined,
    };
  });
  return { items, wire, revision: await getMeta(tx, 'revision') };
}

const isConflict = ({ item, status }) => status === 409 && item.op === 'update';

async function recordAnswers(tx, answers, newId) {
  for (const table of VERSIONED_TABLES) {
    const heard = answers.filter(({ item, record }) => item.table === table && record);
    await noteServerVersions(
      tx,
      table,
      heard.map(({ record }) => record),
    );
  }
  const accepted = answers.filter(({ status }) => status === 200);
  await setState(
    tx,
    'outbox',
    accepted.map(({ id }) => id),
    'accepted',
  );

  const rejected = answers.filter(
    (answer) => ![200, 424].includes(answer.status) && !isConflict(answer),
  );
  for (const { id, status, error } of rejected) {
    await setState(tx, 'outbox', [id], status === 403 ? 'denied' : 'refused', error.message);
  }
  const denied = rejected.filter(({ status }) => status === 403);
  if (denied.length > 0) {
    await removeRecords(
      tx,
      denied.map(({ error }) => error.record_id),
    );
    await rebase(tx, { released: denied.flatMap(({ item }) => item.subjects) }, newId);
    await forgetImagesOfAbsent(tx);
  }
  return { denied, progressed: accepted.length + rejected.length > 0 };
}

/** Gives `drain()`, which sends until nothing can be sent. A failure carries its `attempts`. */
export function createPush({ store, api, newId, emit, isOnline }) {
  const size = createBatchSize(LIMITS.pushItems, 1);
  const versionsHeard = new Map();

  async function send({ items, wire, revision }) {
    try {
      const answer = await api.push(wire, revision);
      if (!items.every(({ id }, index) => answer.results?.[index]?.id === id)) {
        throw new NetworkError('The answer did not match what was sent.');
      }
      size.grow();
      return answer;
    } catch (error) {
      if (!isServerFailure(error) || isSignedOut(error) || isHistoryLost(error)) throw error;
      if (error.timedOut || error.answered || error.status) size.shrinkBelow(items.length);
      if (isOnline()) {
        const ids = items.map(({ id }) => id);
        error.attempts = await store.write((tx) => countAttempt(tx, 'outbox', ids, error.message));
      }
      throw error;
    }
  }

  return async function drain() {
    versionsHeard.clear();
    for (let idleRounds = 0; idleRounds < MOST_ROUNDS_WITHOUT_PROGRESS;) {
      const batch = await store.read((tx) => nextBatch(tx, size.value));
      if (batch.items.length === 0) return;
      // An edit may be queued for a record that has left the phone, and so has no stored version.
      for (const { op, payload } of batch.wire) {
        if (op === 'update') payload.version = versionsHeard.get(payload.id) ?? payload.version;
      }

      const { results, revision } = await send(batch);
      const answers = results.map((result, index) => ({ ...result, item: batch.items[index] }));
      for (const { record } of answers) if (record) versionsHeard.set(record.id, record.version);
      const { denied, progressed } = await store.write(async (tx) => {
        await noteRevision(tx, revision);
        return recordAnswers(tx, answers, newId);
      });

      emit({ type: 'records' });
      if (denied.length > 0) emit({ type: 'noAccess' });
      if (answers.some(isConflict))
        emit({ type: 'conflict', label: answers.find(isConflict).item.label });
      idleRounds = progressed ? 0 : idleRounds + 1;
    }
    throw new NetworkError('Colleagues keep changing the same record.', { answered: true });
  };
}
