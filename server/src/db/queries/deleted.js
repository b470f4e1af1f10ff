import { columnList } from './columns.js';
import { CUTOFF } from './purge.js';

/** The deleted people that the member could see and can still restore, the latest first. */
export const listDeleted = (session) =>
  session.own(
    `SELECT ${columnList('people')} FROM people
     WHERE org_id = $1 AND deleted_at >= ${CUTOFF} AND merged_into IS NULL
     ORDER BY deleted_at DESC, id`,
    [session.organisation.id],
  );
