// Reading single people, and a member's own captures.
import { mergedRecord } from './merges.js';
import { SHOWN, shownPeople } from './peopleList.js';
import { docsOf, list, LIST } from './sql.js';

/** The live record, following its merges. Null when it is not here. */
export async function getPerson(tx, id) {
  const [person] = shownPeople(await tx.all(`SELECT ${SHOWN} FROM people WHERE id = ?`, [id]));
  const keptId = person ? person.merged_into : (await mergedRecord(tx, id))?.kept_id;
  if (keptId) return getPerson(tx, keptId);
  return person && !person.deleted_at ? person : null;
}

export async function countCaptures(tx, memberId, since) {
  const [{ count }] = await tx.all(
    `SELECT count(*) AS count FROM people
     WHERE kind IN ('lead', 'contact') AND created_at >= ? AND owner_id = ?
       AND json_extract(doc, '$.converted_from') IS NULL`,
    [since, memberId],
  );
  return count;
}

export const flaggedAmong = async (tx, ids) =>
  docsOf(
    await tx.all(`SELECT doc FROM people WHERE id IN ${LIST} AND flagged AND +kind IS NOT NULL`, [
      list(ids),
    ]),
  );
