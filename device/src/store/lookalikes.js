import { keysOf, MOST_PER_KEY, profileOf, termsOf } from '@lead-capture/core';
import { docsOf, list, LIST } from './sql.js';

const MOST_TERMS = 8;

const spaced = (term) => ` ${term} `;

/** The columns of `people` from which triggers keep `person_keys`. */
export function lookalikeColumns(person) {
  const profile = profileOf(person);
  return { match_keys: list(keysOf(profile)), match_terms: spaced(termsOf(profile).join(' ')) };
}

/** The few stored people worth comparing with `person`, and those that it was told apart from. */
export async function findLookalikes(tx, person) {
  const profile = profileOf(person);
  const terms = termsOf(profile).slice(0, MOST_TERMS).map(spaced);
  const sharedTerms = ['0.0', ...terms.map(() => '(instr(match_terms, ?) > 0)')].join(' + ');
  const rows = await tx.all(
    `SELECT doc FROM people WHERE rowid IN (
       SELECT people.rowid FROM json_each(?) wanted JOIN people ON people.rowid IN (
         SELECT person FROM person_keys JOIN people holder ON holder.rowid = person
         WHERE person_keys.key = wanted.value
         ORDER BY ${sharedTerms} DESC, created_at LIMIT ${MOST_PER_KEY})
       UNION SELECT rowid FROM people WHERE id IN ${LIST})
     ORDER BY created_at`,
    [list(keysOf(profile)), ...terms, list(person.distinct_from)],
  );
  return docsOf(rows);
}

/** For after a VACUUM, which may renumber the rows that the keys point at. */
export const rebuildKeys = (sql) =>
  sql.exec(`BEGIN; DELETE FROM person_keys;
    INSERT INTO person_keys SELECT value, people.rowid FROM people, json_each(match_keys) ORDER BY value;
    COMMIT`);
