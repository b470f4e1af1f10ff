import { LIMITS } from '@lead-capture/core';
import { NEXT_SEQ } from './columns.js';
import { ROWS_PER_STEP } from './storage.js';

export const CUTOFF = `now() - interval '${LIMITS.purgeDays} days'`;

export async function findOrganisationsToPurge(session) {
  const rows = await session.system(`
    SELECT org_id FROM people WHERE deleted_at < ${CUTOFF}
    UNION SELECT org_id FROM events WHERE deleted_at < ${CUTOFF}
    UNION SELECT org_id FROM departures WHERE created_at < ${CUTOFF}`);
  return rows.map(({ org_id }) => org_id);
}

/** The ids of one step's worth. */
export async function findOldPeople(session) {
  const rows = await session.wide(
    `SELECT id FROM people WHERE org_id = $1 AND deleted_at < ${CUTOFF}
     ORDER BY deleted_at LIMIT ${ROWS_PER_STEP.records}`,
    [session.organisation.id],
  );
  return rows.map(({ id }) => id);
}

/** False once these people have none left. */
export async function purgeSomeImages(session, personIds) {
  const rows = await session.wide(
    `DELETE FROM images WHERE org_id = $1 AND id = ANY (ARRAY(
       SELECT id FROM images WHERE org_id = $1 AND person_id = ANY ($2::uuid[])
       LIMIT ${ROWS_PER_STEP.images})) RETURNING 1`,
    [session.organisation.id, personIds],
  );
  return rows.length > 0;
}

/** A cursor older than `purged_seq` can no longer learn of these removals, and is reset. */
export async function purgeRows(session, personIds) {
  const params = [session.organisation.id, personIds];
  const unlinked = await session.wide(
    `UPDATE people SET contact_id = NULL, ${NEXT_SEQ}
     WHERE org_id = $1 AND deleted_at IS NULL AND contact_id = ANY ($2::uuid[])
     RETURNING owner_id, assignee_id, former_assignee_id, former_owner_id`,
    params,
  );
  await session.wide(
    `WITH old_people AS (DELETE FROM people WHERE org_id = $1 AND id = ANY ($2::uuid[]) RETURNING seq),
       old_events AS (DELETE FROM events WHERE org_id = $1 AND deleted_at < ${CUTOFF} RETURNING seq),
       old_departures AS (DELETE FROM departures WHERE org_id = $1 AND created_at < ${CUTOFF} RETURNING seq)
     UPDATE organisations SET purged_seq = greatest(purged_seq, (SELECT max(seq) FROM old_people),
       (SELECT max(seq) FROM old_events), (SELECT max(seq) FROM old_departures))
     WHERE id = $1`,
    params,
  );
  return unlinked;
}
