import { brokenRule, Refusal, TABLES } from '@lead-capture/core';
import { PAGED_FEEDS, readPage } from '../db/queries/feed.js';
import { findMerged } from '../db/queries/merges.js';
import { headOf, isKnownRevision } from '../db/queries/revisions.js';
import { readCursor, startingPoint, writeCursor } from './cursor.js';
import { showOrganisation } from './identity.js';

const PAGE_SIZE = { usual: 2000, most: 5000 };
const MOST_REVISIONS = 2;

/** Stops a device that has seen writes which a restored backup lacks, so it can send them again. */
export async function checkHistory(session, revisionsSeen) {
  for (const revision of revisionsSeen ? revisionsSeen.split(',', MOST_REVISIONS) : []) {
    if (await isKnownRevision(session, revision.trim())) continue;
    throw new Refusal(409, 'history_lost', 'The server was restored from a backup.');
  }
}

function readLimit(limit = PAGE_SIZE.usual) {
  if (/^[1-9]\d*$/.test(limit)) return Math.min(Number(limit), PAGE_SIZE.most);
  throw brokenRule('invalid', 'limit must be a whole number above 0.');
}

const unlessEmpty = (list) => (list.length > 0 ? list : undefined);

/** One page, with each table's changes as columns. */
export async function pullChanges(session, query, protocol) {
  const limit = readLimit(query.limit);
  const cursor = query.since ? await readCursor(session, String(query.since), protocol) : null;
  const from = cursor ?? startingPoint(session);
  const head = headOf(session.organisation.revision);

  const isCurrent = [from.head, ...from.positions].every((position) => position === head);
  const page = isCurrent ? {} : await readPage(session, from, { limit, protocol });

  const isCut = (feed) => page[feed]?.isCut;
  const more = PAGED_FEEDS.some(isCut);
  const positions = PAGED_FEEDS.map((feed) => (isCut(feed) ? page[feed].last_seq : head));
  const removedFrom = (...feeds) => [
    ...new Set(feeds.flatMap((feed) => page[feed]?.removed ?? [])),
  ];
  const history = page.departures?.columns.id ?? [];

  return {
    cursor: writeCursor(session, { base: more ? from.base : head, positions }, protocol),
    more,
    reset: query.since && !cursor ? true : undefined,
    organisation: showOrganisation(session.organisation),
    removed: {
      people: removedFrom('people', 'departures'),
      events: removedFrom('events'),
      history: unlessEmpty(history),
    },
    merged: unlessEmpty(await findMerged(session, removedFrom('people'))),
    changes: Object.fromEntries(
      Object.keys(TABLES).map((table) => [table, page[table]?.columns ?? {}]),
    ),
  };
}
