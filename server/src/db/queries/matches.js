import { PAIRING_FIELDS } from '@lead-capture/core';
import { NEXT_SEQ } from './columns.js';
import { prepared } from './prepared.js';

export const COMPARED_COLUMNS = `id, first_name, last_name, company, email, email_norm, phone, phone_norm,
  other_emails, other_phones, possible_duplicate, ${PAIRING_FIELDS.join(', ')}`;

/** The organisation's live records that have any of `keys`. Never sent to a device. */
export async function findSharingKeys(session, keys, { onlyFlagged = false } = {}) {
  if (keys.length === 0) return [];
  // OFFSET 0 keeps each record one index look-up, however small the planner thinks the table is.
  return session.wide(
    `SELECT person.* FROM (
       SELECT DISTINCT person_id FROM person_keys WHERE key = ANY ($2::int[]) AND org_id = $1
     ) holders, LATERAL (
       SELECT ${COMPARED_COLUMNS} FROM people WHERE id = person_id AND org_id = $1 OFFSET 0
     ) person
     WHERE possible_duplicate OR NOT $3`,
    [session.organisation.id, [...new Set(keys)], onlyFlagged],
  );
}

/** `added` and `removed` are lists of `[key, person id]`. */
export async function saveKeys(session, { added, removed }) {
  const PAIRS = 'unnest($2::int[], $3::uuid[])';
  const run = (text, pairs) =>
    pairs.length > 0 &&
    session.wide(prepared(text), [
      session.organisation.id,
      pairs.map(([key]) => key),
      pairs.map(([, id]) => id),
    ]);
  await run(
    `DELETE FROM person_keys
     WHERE key = ANY ($2::int[]) AND org_id = $1 AND (key, person_id) IN (SELECT * FROM ${PAIRS})`,
    removed,
  );
  await run(`INSERT INTO person_keys (org_id, key, person_id) SELECT $1, * FROM ${PAIRS}`, added);
}

/** Gives the members who hold the records that changed. */
export async function clearFlags(session, ids) {
  if (ids.length === 0) return [];
  return session.wide(
    `UPDATE people SET possible_duplicate = false, ${NEXT_SEQ}
     WHERE org_id = $1 AND id = ANY ($2::uuid[])
     RETURNING owner_id, assignee_id, former_assignee_id, former_owner_id`,
    [session.organisation.id, ids],
  );
}
