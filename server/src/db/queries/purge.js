import { LIMITS } from '@lead-capture/core';
import { NEXT_SEQ } from './columns.js';

export const CUTOFF = `now() - interval '${LIMITS.purgeDays} days'`;

export async function findOrganisationsToPurge(session) {
  const rows = await session.system(`
    SELECT org_id FROM people WHERE deleted_at < ${CUTOFF}
    UNION SELECT org_id FROM events WHERE deleted_at < ${CUTOFF}
    UNION SELECT org_id FROM departures WHERE created_at < ${CUTOFF}`);
  return rows.map(({ org_id }) => org_id);
}

/** A cursor older than `purged_seq` can no longer learn of these removals, and is reset. */
export async function purgeOldRows(session) {
  const params = [session.organisation.id];
  const unlinked = await session.wide(
    `UPDATE people SET contact_id = NULL, ${NEXT_SEQ}
     WHERE org_id = $1 AND deleted_at IS NULL
       AND contact_id IN (SELECT id FROM people WHERE org_id = $1 AND deleted_at < ${CUTOFF})
     RETURNING owner_id, assignee_id, former_assignee_id, former_owner_id`,
    params,
  );
  await session.wide(
    `WITH old_people AS (DELETE FROM people WHERE org_id = $1 AND deleted_at < ${CUTOFF} RETURNING seq),
       old_events AS (DELETE FROM events WHERE org_id = $1 AND deleted_at < ${CUTOFF} RETURNING seq),
       old_departures AS (DELETE FROM departures WHERE org_id = $1 AND created_at < ${CUTOFF} RETURNING seq)
     UPDATE organisations SET purged_seq = greatest(purged_seq, (SELECT max(seq) FROM old_people),
       (SELECT max(seq) FROM old_events), (SELECT max(seq) FROM old_departures))
     WHERE id = $1`,
    params,
  );
  return unlinked;
}
