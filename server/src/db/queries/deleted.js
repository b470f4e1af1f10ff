import { columnList } from './columns.js';
import { CUTOFF } from './purge.js';

/** The deleted people that the member could see and can still restore, the latest first. */
export const findDeleted = (session, { offset, limit }) =>
  session.own(
    `SELECT ${columnList('people')} FROM people
     WHERE org_id = $1 AND deleted_at >= ${CUTOFF} AND merged_into IS NULL
     ORDER BY deleted_at DESC, id LIMIT $2 OFFSET $3`,
    [session.organisation.id, limit, offset],
  );
