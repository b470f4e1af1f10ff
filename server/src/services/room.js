// Cards are nearly all of the bytes, so they stop first, and what is left is kept for the records.
import { brokenRule, Refusal } from '@lead-capture/core';
import { diskSpace, MB } from '../db/engines/disk.js';
import { countEvents, measureVacatedSpace } from '../db/queries/storage.js';

const CARDS_SHARE_OF_LIMIT = 0.9;
// Records stop only when the database's log is about to run out of room, which would stop reads too.
const RECORDS_FLOOR = 32 * MB;
const RETRY_SECONDS = 600;
// Events are not paged, so this is what bounds their part of a pull.
const MOST_EVENTS = 2000;

const WAITS = {
  card: 'Cards wait on this phone until there is room; records still arrive.',
  records: 'Your work stays on this phone until there is room.',
};

const noRoom = (problem, kind) =>
  new Refusal(507, 'no_room', `${problem} ${WAITS[kind]} Tell whoever runs the server.`, {
    retry_after: RETRY_SECONDS,
  });

export const diskIsFull = () => noRoom('The server’s disk is full.', 'records');

/**
 * The bytes of the disk under `folder` that cards and backups may still take. Unless set, the
 * reserve is a tenth of the disk, from 100 MB to 1 GB.
 */
export function spareBytes(folder, reserveBytes) {
  const { free, total } = diskSpace(folder);
  return free - (reserveBytes ?? Math.min(Math.max(total / 10, 100 * MB), 1024 * MB));
}

/** Gives `makeRoom(session, kind, bytes)`, which counts a `card` or `records` in, or refuses them. */
export function createRoom(db, { organisationBytes, reserveBytes, log }) {
  async function hasDisk(session, kind, bytes) {
    if (bytes > spareBytes(db.folder.path, RECORDS_FLOOR)) return false;
    if (kind === 'records' || bytes <= spareBytes(db.folder.path, reserveBytes)) return true;
    return bytes <= (await measureVacatedSpace(session));
  }

  const limitOf = { card: organisationBytes * CARDS_SHARE_OF_LIMIT, records: organisationBytes };

  return async function makeRoom(session, kind, bytes) {
    const { organisation } = session;
    const full = kind === 'card' ? 'nearly full' : 'full';
    if (db.folder && !(await hasDisk(session, kind, bytes))) {
      log.warn({ refused: kind }, `the disk is ${full}`);
      throw noRoom(`The server’s disk is ${full}.`, kind);
    }
    if (organisation.stored_bytes + bytes > limitOf[kind]) {
      log.warn({ refused: kind, org_id: organisation.id }, `an organisation's storage is ${full}`);
      throw noRoom(`Your organisation’s storage on the server is ${full}.`, kind);
    }
    // Stored with the write's revision, so a repeat that changes nothing is not counted.
    organisation.stored_bytes += bytes;
  };
}

const addsEvent = ({ table, op }) => table === 'events' && op === 'insert';

/** Gives `countIn(item)` for the `items` of one push, which refuses an event that is one too many. */
export async function limitEvents(session, items) {
  let count = items.some(addsEvent) ? await countEvents(session) : 0;
  return function countIn(item) {
    if (!addsEvent(item) || ++count <= MOST_EVENTS) return;
    const message = `An organisation can have ${MOST_EVENTS} events. A deleted one counts for 30 days.`;
    throw brokenRule('too_many_events', message);
  };
}
