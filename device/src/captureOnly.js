// Once a session has ended, whoever holds the phone may add captures and do nothing else.
import { mapValues, pick, Refusal } from '@lead-capture/core';
import { draftIds } from './store/drafts.js';
import { getMeta, setMeta } from './store/meta.js';

const EARLIER_DRAFTS = 'draftsBeforeSignOut';
const EVENT_FIELDS = ['id', 'name', 'start_date', 'end_date', 'currency', 'member_ids', 'tags'];

async function refuse() {
  throw new Refusal(401, 'signed_out', 'Sign in to see or change records.');
}

/** Every call refuses, so one that is added later is closed until it is opened below. */
const locked = (part) => (typeof part === 'function' ? refuse : mapValues(part, locked));

async function earlierDraftIds(tx) {
  const ids = (await getMeta(tx, EARLIER_DRAFTS)) ?? (await draftIds(tx));
  await setMeta(tx, EARLIER_DRAFTS, ids);
  return new Set(ids);
}

export async function unlockDrafts(tx) {
  if (await getMeta(tx, EARLIER_DRAFTS)) await setMeta(tx, EARLIER_DRAFTS, null);
}

export async function captureOnly(device, store) {
  const earlier = await store.write(earlierDraftIds);
  const closed = locked(device);

  // Each call about a draft names it first, by its id or whole.
  const unlessEarlier =
    (call) =>
    (draft, ...rest) =>
      earlier.has(draft.id ?? draft) ? refuse() : call(draft, ...rest);

  /** It names no other record, and gives back only what it was given. */
  async function create(values, { id, image, backImage } = {}) {
    if (earlier.has(id)) await refuse();
    const alone = { ...values, contact_id: undefined };
    const record = await device.people.create(alone, { id, image, backImage });
    return { ...alone, id: id ?? record.id };
  }

  const { sync, preference, setPreference, keepOnlyUnsent, subscribe, close } = device;
  return {
    ...closed,
    ...{ sync, preference, setPreference, keepOnlyUnsent, subscribe, close },
    people: {
      ...closed.people,
      create,
      get: async () => null,
      duplicates: async () => [],
      tags: async () => [],
    },
    captures: {
      savedToday: device.captures.savedToday,
      unconfirmed: async () => [],
      flagged: async () => [],
    },
    drafts: {
      ...mapValues(device.drafts, unlessEarlier),
      list: async () => (await device.drafts.list()).filter(({ id }) => !earlier.has(id)),
    },
    events: {
      ...closed.events,
      list: async () => (await device.events.list()).map((event) => pick(event, EVENT_FIELDS)),
    },
    async team() {
      const team = await device.team();
      return { ...team, members: [team.me] };
    },
  };
}
