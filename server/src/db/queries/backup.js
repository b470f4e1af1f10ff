// A table with row rules that outlasts a crash holds lasting data, so a new one needs no listing.
const LASTING_TABLES = `
  WITH RECURSIVE placed(id, depth) AS (
    SELECT oid, 0 FROM pg_class
      WHERE relforcerowsecurity AND relpersistence = 'p'
        AND relnamespace = current_schema()::regnamespace
    UNION
    SELECT conrelid, depth + 1 FROM pg_constraint JOIN placed ON confrelid = id
      WHERE conrelid <> confrelid
  )
  SELECT relname FROM placed JOIN pg_class ON oid = id WHERE relforcerowsecurity
  GROUP BY relname ORDER BY max(depth), relname`;

// Few enough that the longest rows stay in memory, and never spill to the database's disk.
const ROWS_PER_FETCH = 250;

/** Every table that holds lasting data, each after those that it refers to. */
export async function listLastingTables(session) {
  return (await session.system(LASTING_TABLES)).map(({ relname }) => relname);
}

export function liftTimeouts(session) {
  return session.system(
    `SELECT set_config('statement_timeout', '0', true),
            set_config('idle_in_transaction_session_timeout', '0', true)`,
  );
}

export async function readSchemaVersion(session) {
  const [{ version }] = await session.system('SELECT max(version) AS version FROM schemaversion');
  return version;
}

/** Yields a table's rows a few at a time, each as JSON text. */
export async function* readRows(session, table) {
  await session.system(
    `DECLARE page NO SCROLL CURSOR FOR SELECT to_json(stored)::text AS json FROM ${table} stored`,
  );
  for (;;) {
    const rows = await session.system(`FETCH ${ROWS_PER_FETCH} FROM page`);
    if (rows.length === 0) break;
    yield rows.map(({ json }) => json);
  }
  await session.system('CLOSE page');
}

export function listImageKeys(session) {
  return session.system('SELECT id, org_id, person_id FROM images');
}

/** The images as JSON text, each on the record that its key names: a merge may since have moved it. */
export async function readImages(session, keys) {
  const rows = await session.system(
    `SELECT to_json(json_populate_record(images, key))::text AS json
     FROM json_array_elements($1::json) key
     JOIN images ON id = (key->>'id')::uuid AND org_id = (key->>'org_id')::uuid`,
    [JSON.stringify(keys)],
  );
  return rows.map(({ json }) => json);
}

export function insertRows(session, table, jsonRows) {
  return session.system(
    `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1::json)`,
    [`[${jsonRows.join(',')}]`],
  );
}

export async function holdsData(session) {
  const [{ found }] = await session.system(
    'SELECT EXISTS (SELECT FROM accounts) OR EXISTS (SELECT FROM organisations) AS found',
  );
  return found;
}

/** No committed change has a later number. */
export async function readChangeSequence(session) {
  const [{ position }] = await session.system("SELECT nextval('change_seq') AS position");
  return position;
}

export function setChangeSequence(session, position) {
  return session.system("SELECT setval('change_seq', $1)", [position]);
}
