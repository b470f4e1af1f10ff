// When to push, pull and upload. Records take turns in one loop; images have their own.
import { isHistoryLost, isSignedOut } from '../api/errors.js';
import { countUnsent } from '../records/outboxReview.js';
import { getMeta } from '../store/meta.js';
import { requeueFailed } from '../store/outbox.js';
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
  let isHistoryInDoubt = false;
  let pullFailures = 0;

  const canSync = () => state.online && !state.signedOut && !isStopped;
  const stepParts = {
    ...parts,
    isOnline: () => state.online,
    onProgress: (received) => update({ received }),
  };
  const steps = {
    push: createPush(stepParts),
    pull: createPull(stepParts),
    upload: createUploads(stepParts),
  };
  const records = createLoop(syncRecords);
  const images = createLoop(syncImages);
  const backoffs = {
    push: createBackoff(clock, records.run),
    pull: createBackoff(clock, records.run),
    upload: createBackoff(clock, images.run),
  };
  const setPresence = createPresence({ clock, openSocket, onConnect: now, onChanged: records.run });

  function update(changes) {
    Object.assign(state, changes);
    setPresence(canSync() && isForeground);
    emit({ type: 'status' });
  }

  /** Gives the step's failure, having arranged what follows from it. */
  async function runStep(name) {
    try {
      await steps[name]();
      return null;
    } catch (error) {
      if (isHistoryLost(error)) {
        isHistoryInDoubt = true;
        records.run();
      } else if (canSync() && !isSignedOut(error)) {
        backoffs[name].wait(name === 'pull' ? ++pullFailures : (error.attempts ?? 1));
      }
      return error;
    }
  }

  /** The server answers, so what failed for want of an answer goes again. */
  async function resumeFailed() {
    const { failed } = await store.read(countUnsent);
    if (failed > 0 && (await store.write((tx) => requeueFailed(tx, 'outbox')))) {
      backoffs.push.cancel();
      records.run();
    }
    if (failed > 0 && !backoffs.upload.isWaiting)
      await store.write((tx) => requeueFailed(tx, 'images'));
  }

  async function syncRecords() {
    if (!canSync()) return;
    update({ syncing: true });
    let failure = null;
    try {
      if (isHistoryInDoubt) await store.write(resendEverything);
      isHistoryInDoubt = false;
      const pushFailure = backoffs.push.isWaiting ? null : await runStep('push');
      if (!canSync() || isHistoryInDoubt) return;
      backoffs.pull.cancel();
      const pullFailure = await runStep('pull');
      if (!pullFailure) pullFailures = 0;
      failure = pushFailure ?? pullFailure;
      if (!failure && canSync()) await resumeFailed();
      images.run();
    } catch (error) {
      failure = error;
    } finally {
      update({ syncing: false, received: null, lastError: failure?.message ?? null });
    }
  }

  async function syncImages() {
    if (!canSync() || backoffs.upload.isWaiting || isHistoryInDoubt) return;
    if (await runStep('upload')) emit({ type: 'status' });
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
      if (!backoffs.push.isWaiting) records.run();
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

    noteSignedOut() {
      if (state.signedOut) return;
      update({ signedOut: true });
      emit({ type: 'signedOut' });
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
