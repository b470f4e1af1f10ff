import { looseNameKey, misreadings, phoneTail } from '@lead-capture/core';
import { docsOf, list, LIST } from './sql.js';

// A switchboard number can be on hundreds of records, and nobody reads that many.
const MOST_PER_KEY = 50;

/** The few stored people worth comparing with `person`, found through indexes alone. */
export async function findLookalikes(tx, person) {
  const emails = person.email_norm ? [person.email_norm, ...misreadings(person.email_norm)] : [];
  const sharing = (condition, order = 'created_at') =>
    `SELECT * FROM (SELECT rowid FROM people WHERE ${condition} AND +kind IS NOT NULL ORDER BY ${order} LIMIT ${MOST_PER_KEY})`;
  const rows = await tx.all(
    `SELECT doc FROM people WHERE rowid IN (
       ${sharing(`email_norm IN ${LIST}`, 'email_norm <> ?, created_at')}
       UNION ${sharing('phone_tail = ?', 'phone_norm <> ?, created_at')}
       UNION ${sharing('loose_name = ?')})
     ORDER BY created_at`,
    [list(emails), person.email_norm, phoneTail(person), person.phone_norm, looseNameKey(person)],
  );
  return docsOf(rows);
}
