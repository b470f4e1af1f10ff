import { NEXT_SEQ } from './columns.js';

/** The organisation's live records that share a key with any of `keySets`. Never sent to a device. */
export async function findSharingKeys(session, keySets) {
  if (keySets.length === 0) return [];
  const valuesOf = (reason) => keySets.map((keys) => keys[reason]).filter(Boolean);
  const rows = await session.wide(
    `SELECT id, email_norm, phone_norm, name_key, status, contact_id, converted_from, distinct_from,
            possible_duplicate
     FROM people
     WHERE org_id = $1 AND deleted_at IS NULL
       AND (email_norm = ANY ($2::text[]) OR phone_norm = ANY ($3::text[]) OR name_key = ANY ($4::text[]))`,
    [session.organisation.id, valuesOf('email'), valuesOf('phone'), valuesOf('name')],
  );
  return rows.map((row) => ({
    ...row,
    keys: { email: row.email_norm, phone: row.phone_norm, name: row.name_key },
  }));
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
