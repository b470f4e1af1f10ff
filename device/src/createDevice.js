import { createServerApi } from './api/serverApi.js';
import { openLiveSocket } from './api/socket.js';
import { captureOnly, unlockDrafts } from './captureOnly.js';
import { systemClock } from './clock.js';
import { captures } from './services/captures.js';
import { cards } from './services/cards.js';
import { drafts } from './services/drafts.js';
import { events } from './services/events.js';
import { outboxReview } from './services/outboxReview.js';
import { peopleActions } from './services/peopleActions.js';
import { peopleQueries } from './services/peopleQueries.js';
import { countingIds } from './services/perform.js';
import { reports } from './services/reports.js';
import { unfinished } from './services/unfinished.js';
import { unsavedFollowUp } from './services/unsavedFollowUp.js';
import { claimStore } from './store/claimStore.js';
import { tidyUp } from './store/expiry.js';
import { keepOnlyUnsent } from './store/formerMember.js';
import { getMeta, getTeam, setMeta } from './store/meta.js';
import { openStore } from './store/openStore.js';
import { createScheduler } from './sync/scheduler.js';

/**
 * One account's phone, without its screens. It holds no module state, so a test can run many.
 * It starts offline: tell `sync.setOnline` what the network says. With no `token` it only captures.
 */
export async function createDevice({
  sql,
  serverUrl,
  token,
  member,
  organisation,
  newId,
  clock = systemClock,
  adapter,
  openSocket = openLiveSocket,
}) {
  const listeners = new Set();
  const emit = (event) => listeners.forEach((listener) => listener(event));
  const store = await openStore(sql, { onDamage: (error) => emit({ type: 'damaged', error }) });
  await store.write((tx) => claimStore(tx, member, organisation));
  await tidyUp(store, clock.now());

  const api = createServerApi({
    serverUrl,
    token,
    adapter,
    clock,
    pause: store.pause,
    onSignedOut: (reason) => sync.noteSignedOut(reason),
  });
  const base = { store, api, clock, newId, emit, memberId: member.id };
  const sync = createScheduler(base, {
    openSocket: (handlers) => openSocket({ serverUrl, token, ...handlers }),
    isSignedIn: Boolean(token),
  });

  async function commit(work) {
    const result = await store.write(work);
    emit({ type: 'records' });
    sync.soon();
    return result;
  }
  const parts = { ...base, commit, sync, newItemId: countingIds(newId()) };

  const device = {
    people: { ...peopleQueries(parts), ...peopleActions(parts) },
    events: events(parts),
    drafts: drafts(parts),
    unsavedFollowUp: unsavedFollowUp(parts),
    cards: cards(parts),
    captures: captures(parts),
    outbox: outboxReview(parts),
    reports: reports(parts),
    unfinished: unfinished(parts),
    sync,
    /** The calls that need a connection: team and account. */
    api,

    /** `{me, organisation, members}` */
    team: () => store.read(getTeam),

    /** For a member who has left the team. Their outbox and drafts stay: it gives how many. */
    keepOnlyUnsent: () => store.write(keepOnlyUnsent),

    /** Small choices of this account, such as the last event used. */
    preference: (name) => store.read((tx) => getMeta(tx, `preference ${name}`)),
    setPreference: (name, value) => store.write((tx) => setMeta(tx, `preference ${name}`, value)),

    /**
     * Events by `type`: records (with `fromServer` after a pull), synced, drafts, status, noAccess,
     * conflict (with `label`), mergeDeclined and discardedTooLate (with `labels`), damaged (with
     * `error`) and signedOut (with `removed` and `deleted`). Gives the function that unsubscribes.
     */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** A request still under way then finds the store closed, and is repeated at the next start. */
    async close() {
      sync.stop();
      listeners.clear();
      await store.close();
    },
  };

  if (!token) return captureOnly(device, store);
  await store.write(unlockDrafts);
  return device;
}
