// When to push, pull and upload. Pushes and pulls take turns in one loop; images have their own.
import { isHistoryLost } from '../api/errors.js';
import { clockOffset } from '../store/actionTime.js';
import { getMeta } from '../store/meta.js';
import { MAX_ATTEMPTS, requeueFailed } from '../store/outbox.js';
import { resendEverything } from '../store/resend.js';
import { countUnsent } from '../store/unsent.js';
import { createChangeListener } from './changeListener.js';
import { createLoop } from './loop.js';
import { createPull } from './pull.js';
import { createPush } from './push.js';
import { createRetriedStep } from './retriedStep.js';
import { createUploads } from './uploads.js';

export function createScheduler(parts, { openSocket, isSignedIn }) {
  const { store, clock, emit } = parts;
  const state = { online: false, signedOut: !isSignedIn, syncing: false, received: null };
  let isForeground = true;
  let isStopped = false;

  const canSync = () => state.online && !state.signedOut && !isStopped;
  const changes = createLoop(syncChanges);
  const images = createLoop(syncImages);
  const stepParts = {
    ...parts,
    isOnline: () => state.online,
    socketId: () => listener.socketId(),
    onReceived: (received) => update({ received }),
  };
  // Each wait ends in a sync of changes, whose pull finds out whether the server answers again.
  const retried = (create) =>
    createRetriedStep(create(stepParts), { clock, canSync, onDue: changes.run });
  const [push, pull, upload] = [createPush, createPull, createUploads].map(retried);
  const steps = { push, pull, upload };
  const listener = createChangeListener({
    clock,
    openSocket,
    isWorkStuck: () => Boolean(push.failure || upload.failure),
    onChanged: changes.run,
  });

  // An item that has used up its attempts is out of the way, and holds up no newer one.
  const isPushWaiting = () => Boolean(push.nextTryAt) && !(push.failure.attempts >= MAX_ATTEMPTS);
  const skipWaits = () => Object.values(steps).forEach((step) => step.skipWait());

  function update(changed) {
    Object.assign(state, changed);
    listener.setOn(canSync() && isForeground);
    emit({ type: 'status' });
  }

  /** The server has just answered, so what waits or has failed need not wait any longer. */
  async function pushAgain() {
    const hadFailed = await store.write((tx) => requeueFailed(tx, 'outbox'));
    if ((hadFailed || push.failure) && (await push.run({ isFree: true }))) changes.run();
  }

  async function pushThenPull() {
    const isPushDue = !isPushWaiting();
    const pushed = isPushDue ? await push.run() : null;
    if (!canSync() || isHistoryLost(push.failure)) return;
    if (!(await pull.run({ firstPage: pushed?.result }))) return;
    emit({ type: 'synced' });
    if (pushed || !isPushDue) await pushAgain();
  }

  // Until this is stored the server goes on refusing, so a kill before it loses nothing.
  async function recoverLostHistory() {
    await store.write(resendEverything);
    push.failure = pull.failure = null;
    now();
  }

  async function syncChanges() {
    if (!canSync()) return;
    update({ syncing: true });
    try {
      await pushThenPull();
      if ([push.failure, pull.failure].some(isHistoryLost)) await recoverLostHistory();
      else images.run();
    } catch (error) {
      pull.failure = error;
    }
    update({ syncing: false, received: null });
  }

  async function syncImages() {
    const isWaiting = Boolean(upload.nextTryAt);
    const wasToldToWait = upload.failure?.details?.retry_after;
    if (!canSync() || (isWaiting && (pull.failure || wasToldToWait))) return;
    await upload.run({ isFree: isWaiting, withFailed: !pull.failure });
    update({});
  }

  async function now() {
    skipWaits();
    await changes.run();
  }

  function trouble() {
    const [name, step] = Object.entries(steps).find(([, { failure }]) => failure) ?? [];
    return {
      failedStep: name ?? null,
      lastError: step?.failure.message ?? null,
      nextTryAt: step?.nextTryAt ?? null,
    };
  }

  return {
    /** "Sync now": skips any wait. Resolves when changes are done; a failure shows in `status`. */
    now,

    /** Resolves when no request is under way. */
    async idle() {
      while (changes.idle() || images.idle()) await (changes.idle() ?? images.idle());
    },

    /** After a save. A wait that failures have earned still holds, or saving would use up attempts. */
    soon() {
      if (!isPushWaiting()) changes.run();
    },

    setOnline(online) {
      update({ online });
      return now();
    },

    setForeground(foreground) {
      isForeground = foreground;
      update({});
      return foreground ? now() : store.emptyLog();
    },

    noteSignedOut({ removed, deleted }) {
      if (state.signedOut) return;
      update({ signedOut: true });
      emit({ type: 'signedOut', removed, deleted });
    },

    /**
     * `{pending, failed, unsent, online, signedOut, syncing, received, lastSyncedAt, clockOffset}`,
     * and while a step fails `{failedStep, lastError, nextTryAt}`. `received` counts records during
     * a pull of several pages.
     */
    status: () =>
      store.read(async (tx) => ({
        ...(await countUnsent(tx)),
        lastSyncedAt: await getMeta(tx, 'lastSyncedAt'),
        clockOffset: await clockOffset(tx),
        ...state,
        ...trouble(),
      })),

    stop() {
      isStopped = true;
      listener.setOn(false);
      skipWaits();
    },
  };
}
