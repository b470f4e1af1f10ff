import { createServerApi } from './api/serverApi.js';
import { openLiveSocket } from './api/socket.js';
import { systemClock } from './clock.js';
import { cards } from './records/cards.js';
import { drafts } from './records/drafts.js';
import { events } from './records/events.js';
import { outboxReview } from './records/outboxReview.js';
import { peopleActions } from './records/peopleActions.js';
import { peopleQueries } from './records/peopleQueries.js';
import { reports } from './records/reports.js';
import { keepOnlyUnsent } from './store/formerMember.js';
import { getMeta, getTeam, setMeta, updateTeam } from './store/meta.js';
import { openStore } from './store/openStore.js';
import { pruneSettled } from './store/outbox.js';
import { createScheduler } from './sync/scheduler.js';

// How old a backup may be for this phone to make up for all that it lacks.
const RESEND_WINDOW_MS = 60 * 24 * 60 * 60 * 1000;

/**
 * An outbox sent with someone else's token would credit them, or another team, with its leads. The
 * same address under a new id is the same person, whose account a restored backup did not have.
 */
async function claimStore(tx, member, organisation) {
  const team = await getMeta(tx, 'team');
  if (team) {
    const owner = team.members.find(({ id }) => id === team.memberId);
    if (owner.email !== member.email || team.organisation.id !== organisation.id) {
      throw new Error('The data on this phone belongs to another account.');
    }
    if (owner.id === member.id) return;
  }
  await updateTeam(tx, { memberId: member.id, organisation, members: [member] });
}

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
  const store = await openStore(sql);
  await store.write(async (tx) => {
    await claimStore(tx, member, organisation);
    await pruneSettled(tx, new Date(clock.now() - RESEND_WINDOW_MS).toISOString());
  });

  const listeners = new Set();
  const emit = (event) => listeners.forEach((listener) => listener(event));
  const api = createServerApi({
    serverUrl,
    token,
    adapter,
    clock,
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
  const parts = { ...base, commit, sync };

  return {
    people: { ...peopleQueries(parts), ...peopleActions(parts) },
    events: events(parts),
    drafts: drafts(parts),
    cards: cards(parts),
    outbox: outboxReview(parts),
    reports: reports(parts),
    sync,
    /** The calls that need a connection: team and account. */
    api,

    /** `{me, organisation, members}` */
    team: () => store.read(getTeam),

    /** For a member who has left the team. Their outbox and drafts are all that stays. */
    keepOnlyUnsent: () => store.write(keepOnlyUnsent),

    /** Small choices of this account, such as the last event used. */
    preference: (name) => store.read((tx) => getMeta(tx, `preference ${name}`)),
    setPreference: (name, value) => store.write((tx) => setMeta(tx, `preference ${name}`, value)),

    /**
     * Events by `type`: records (with `fromServer` after a pull), drafts, status, conflict (with
     * `label`), noAccess, and signedOut (with `removed` when the member has left the team). Gives
     * the function that unsubscribes.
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
}
