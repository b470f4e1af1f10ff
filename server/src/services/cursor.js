import { PAGED_FEEDS } from '../db/queries/feed.js';
import { headOf, isKnownRevision, REVISION_PATTERN } from '../db/queries/revisions.js';

// whose scope _ revision when issued _ position up to which the device was whole _ one position a feed
const NUMBERS = `(?:_\\d{1,15}){${1 + PAGED_FEEDS.length}}`;
const CURSOR = new RegExp(`^([0-9a-f.]+)_(${REVISION_PATTERN})(${NUMBERS})$`);

// Each version is sent other rows, so an app that has been updated pulls afresh.
const scopeOf = ({ actor }, protocol) =>
  [actor.id.slice(0, 8), actor.scope_version, ...(protocol > 1 ? [protocol] : [])].join('.');

export const writeCursor = (session, { base, positions }, protocol) =>
  [scopeOf(session, protocol), session.organisation.revision, base, ...positions].join('_');

/** Removals from before a first pull began concern nothing that the device holds. */
export const startingPoint = ({ organisation }) => ({
  base: headOf(organisation.revision),
  head: 0,
  positions: PAGED_FEEDS.map(() => 0),
});

/** Null for a cursor from another scope, from before a purge, or from a history that was lost. */
export async function readCursor(session, text, protocol) {
  const [, scope, revision, numbers] = CURSOR.exec(text) ?? [];
  if (scope !== scopeOf(session, protocol)) return null;
  const [base, ...positions] = numbers.slice(1).split('_').map(Number);
  if (base < session.organisation.purged_seq) return null;
  if (!(await isKnownRevision(session, revision))) return null;
  return { base, head: headOf(revision), positions };
}
