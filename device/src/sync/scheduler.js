// When to push, pull and upload. Records take turns in one loop; images have their own.
import { isHistoryLost } from '../api/errors.js';
import { countUnsent } from '../records/outboxReview.js';
import { getMeta } from '../store/meta.js';
import { MAX_ATTEMPTS, requeueFailed } from '../store/outbox.js';
import { createBackoff, createLoop } from './loop.js';
import { createPresence } from './presence.js';
import { createPull } from './pull.js';
import { createPush } from './push.js';
import { resendEverything } from './recovery.js';
import { createUploads } from './uploads.js';

export function createScheduler(parts, { openSocket, isSignedIn }) {
  const { store, clock, emit } = parts;
  const state = {
    online: false,
    signedOut: !isSignedIn,
    syncing: false,
    received: null,
    lastError: null,
  };
  let isForeground = true;
  let isStopped = false;
  let pushAttempts = 0;
  let pullFailures = 0;

  const canSync = () => state.online && !state.signedOut && !isStopped;
  const stepParts = {
    ...parts,
    isOnline: () => state.online,
    onProgress(received) {
      pullFailures = 0;
      update({ received });
    },
  };
  const steps = {
    push: createPush(stepParts),
    pull: createPull(stepParts),
    upload: createUploads(stepParts),
  };
  const records = createLoop(syncRecords);
  const images = createLoop(syncImages);
  // Each wait ends in a sync of records, which finds out whether the server answers again.
  const backoffs = {
    push: createBackoff(clock, records.run),
    pull: createBackoff(clock, records.run),
    upload: createBackoff(clock, records.run),
  };
  // An item that has used up its attempts is out of the way, and holds up no newer one.
  const isPushWaiting = () => backoffs.push.isWaiting && pushAttempts < MAX_ATTEMPTS;
  const setPresence = createPresence({ clock, openSocket, onConnect: now, onChanged: records.run });

  function update(changes) {
    Object.assign(state, changes);
    setPresence(canSync() && isForeground);
    emit({ type: 'status' });
  }

  /** Gives the step's failure, having arranged the next try. */
  async function runStep(name) {
    backoffs[name].cancel();
    try {
      await steps[name]();
      return null;
    } catch (error) {
      if (name !== 'upload' && isHistoryLost(error)) throw error;
      const attempts = name === 'pull' ? ++pullFailures : (error.attempts ?? 1);
      if (name === 'push') pushAttempts = attempts;
      if (canSync()) backoffs[name].wait(attempts);
      return error;
    }
  }

  /** The server answers, so what failed for want of an answer goes again. */
  async function resumeFailed() {
    if ((await store.read(countUnsent)).failed === 0) return;
    if (await store.write((tx) => requeueFailed(tx, 'outbox'))) records.run();
    if (!backoffs.upload.isWaiting) await store.write((tx) => requeueFailed(tx, 'images'));
  }

  async function pushThenPull() {
    const pushFailure = isPushWaiting() ? null : await runStep('push');
    if (!canSync()) return pushFailure;
    const pullFailure = await runStep('pull');
    if (!pushFailure && !pullFailure) await resumeFailed();
    images.run();
    return pushFailure ?? pullFailure;
  }

  // Until this is stored the server goes on refusing, so a kill before it loses nothing.
  async function recoverFrom(error) {
    if (!isHistoryLost(error)) throw error;
    await store.write(resendEverything);
    now();
    return null;
  }

  async function syncRecords() {
    if (!canSync()) return;
    update({ syncing: true });
    const failure = await pushThenPull()
      .catch(recoverFrom)
      .catch((error) => error);
    update({ syncing: false, received: null, lastError: failure?.message ?? null });
  }

  async function syncImages() {
    if (canSync() && !backoffs.upload.isWaiting) await runStep('upload');
  }

  async function now() {
    Object.values(backoffs).forEach((backoff) => backoff.cancel());
    await records.run();
  }

  async function idle() {
    while (records.idle() || images.idle()) await (records.idle() ?? images.idle());
  }

  return {
    /** "Sync now": skips any wait. Resolves when records are done; a failure shows in `status`. */
    now,
    /** Resolves when no request is under way. */
    idle,

    /** After a save. A wait that failures have earned still holds, or saving would use up attempts. */
    soon() {
      if (!isPushWaiting()) records.run();
    },

    setOnline(online) {
      update({ online });
      return now();
    },

    setForeground(foreground) {
      isForeground = foreground;
      update({});
      return foreground ? now() : undefined;
    },

    noteSignedOut({ removed }) {
      if (state.signedOut) return;
      update({ signedOut: true });
      emit({ type: 'signedOut', removed });
    },

    /**
     * `{pending, failed, online, signedOut, syncing, received, lastSyncedAt, lastError}`.
     * `received` counts records during a pull of several pages.
     */
    status: () =>
      store.read(async (tx) => ({
        ...(await countUnsent(tx)),
        lastSyncedAt: await getMeta(tx, 'lastSyncedAt'),
        ...state,
      })),

    stop() {
      isStopped = true;
      setPresence(false);
      Object.values(backoffs).forEach((backoff) => backoff.cancel());
    },
  };
}
