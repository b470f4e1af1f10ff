import { randomBytes } from 'node:crypto';
import { prepared } from './prepared.js';

/** A revision is the feed's position at a commit, and a random mark that no other history shares. */
export const headOf = (revision) => Number.parseInt(revision, 10);

export const REVISION_PATTERN = '\\d{1,15}-[0-9a-f]{12}';

/** Ends a write: records its revision and size, and tells `memberIds` to pull after the commit. */
export async function publish(session, memberIds) {
  const [{ revision }] = await session.wide(
    prepared(`WITH added AS (
       INSERT INTO revisions (org_id, revision) VALUES ($1, nextval('change_seq') || '-' || $2)
       RETURNING revision
     )
     UPDATE organisations SET revision = added.revision, stored_bytes = $3 FROM added WHERE id = $1
     RETURNING added.revision`),
    [session.organisation.id, randomBytes(6).toString('hex'), session.organisation.stored_bytes],
  );
  session.organisation.revision = revision;
  session.afterCommit('changed', { memberIds, senderSocket: session.senderSocket });
}

export async function isKnownRevision(session, revision) {
  if (revision === session.organisation.revision) return true;
  const rows = await session.own(
    prepared('SELECT FROM revisions WHERE org_id = $1 AND revision = $2'),
    [session.organisation.id, revision],
  );
  return rows.length > 0;
}
