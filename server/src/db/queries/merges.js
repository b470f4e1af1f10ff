import { columnList } from './columns.js';

/** The timeline entries whose `column` is one of `ids`, across the organisation. */
export async function findEntries(session, column, ids) {
  if (ids.length === 0) return [];
  return session.wide(
    `SELECT ${columnList('timeline_entries')} FROM timeline_entries
     WHERE org_id = $1 AND ${column} = ANY ($2::uuid[])`,
    [session.organisation.id, ids],
  );
}

/** For an undone merge: gives the cards at `paths` back, and notes that the rows `ids` have left. */
export function handBack(session, { from, to, paths, ids }) {
  return session.wide(
    `WITH cards AS (
       UPDATE images SET person_id = $3 WHERE org_id = $1 AND id = ANY ($4::uuid[]))
     INSERT INTO departures (org_id, person_id, history_id) SELECT $1, $2, unnest($5::uuid[])`,
    [session.organisation.id, from, to, paths.map((path) => path.split('/').pop()), ids],
  );
}

/** Those of `ids` that were merged, each with the `kept_id` if the member may see that record. */
export async function findMerged(session, ids) {
  if (ids.length === 0) return [];
  return session.own(
    `SELECT id, (SELECT id FROM people WHERE org_id = $1 AND id = merged.merged_into) AS kept_id
     FROM people merged WHERE org_id = $1 AND id = ANY ($2::uuid[]) AND merged_into IS NOT NULL`,
    [session.organisation.id, ids],
  );
}
