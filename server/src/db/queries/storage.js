// An organisation's rows as a whole: how much they take, and erasing them.
import { listLastingTables } from './backup.js';

/** Long work takes this many rows in one transaction, so that nobody waits long for it. */
export const ROWS_PER_STEP = { records: 250, images: 20 };

/** The tables whose rows an organisation owns, parents first. An account only points at one. */
export async function listOwnedTables(session) {
  const rows = await session.system(
    `SELECT name FROM unnest($1::text[]) WITH ORDINALITY AS listed(name, place)
     JOIN pg_attribute ON attrelid = name::regclass AND attname = 'org_id'
     WHERE name <> 'accounts' ORDER BY place`,
    [await listLastingTables(session)],
  );
  return rows.map(({ name }) => name);
}

export async function measureTable(session, table, orgId) {
  const size = table === 'images' ? 'octet_length(bytes)' : 'pg_column_size(stored)';
  const [{ bytes }] = await session.system(
    `SELECT coalesce(sum(${size}), 0) AS bytes FROM ${table} stored WHERE org_id = $1`,
    [orgId],
  );
  return bytes;
}

export async function measureCards(session) {
  const [{ bytes }] = await session.system(
    'SELECT coalesce(sum(octet_length(bytes)), 0) AS bytes FROM images',
  );
  return bytes;
}

/** At least this much, left by erased cards, is free inside the database's files for new ones. */
export async function measureVacatedSpace(session) {
  // A page holds 3% more than its share of a card.
  const [{ bytes }] = await session.system(`
    SELECT (pg_relation_size(reltoastrelid) - 1.05 * (SELECT sum(stored_bytes) FROM organisations))::int8
      AS bytes
    FROM pg_class WHERE oid = 'images'::regclass`);
  return bytes;
}

export async function countEvents(session) {
  const [{ count }] = await session.own('SELECT count(*) FROM events WHERE org_id = $1', [
    session.organisation.id,
  ]);
  return count;
}

export function listStoredBytes(session) {
  return session.system('SELECT id, stored_bytes FROM organisations');
}

export function saveStoredBytes(session, bytes) {
  return session.wide('UPDATE organisations SET stored_bytes = $2 WHERE id = $1', [
    session.organisation.id,
    bytes,
  ]);
}

/** Gives how many rows went. */
export async function deleteSomeRows(session, table) {
  const limit = ROWS_PER_STEP[table] ?? ROWS_PER_STEP.records;
  const rows = await session.wide(
    `DELETE FROM ${table}
     WHERE ctid = ANY (ARRAY(SELECT ctid FROM ${table} WHERE org_id = $1 LIMIT $2)) RETURNING 1`,
    [session.organisation.id, limit],
  );
  return rows.length;
}

/** For the operator, largest first. */
export function listOrganisations(session) {
  return session.system(`
    SELECT id, name, stored_bytes, created_at::date AS created, members, organiser, last_sync
    FROM organisations JOIN (
      SELECT org_id AS id, count(*) AS members, max(last_synced_at)::date AS last_sync,
        (array_agg(email ORDER BY created_at) FILTER (WHERE role = 'organiser'))[1] AS organiser
      FROM members WHERE active GROUP BY org_id
    ) teams USING (id)
    ORDER BY stored_bytes DESC, created_at`);
}
