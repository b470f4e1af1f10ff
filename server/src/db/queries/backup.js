/** Every table that holds lasting data, each after those that it refers to. */
export const BACKED_UP_TABLES = [
  'organisations',
  'revisions',
  'invite_codes',
  'accounts',
  'sessions',
  'removed_sessions',
  'members',
  'events',
  'people',
  'follow_ups',
  'timeline_entries',
  'images',
  'departures',
  'receipts',
];

const rowsPerFetch = (table) => (table === 'images' ? 8 : 1000);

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
    const rows = await session.system(`FETCH ${rowsPerFetch(table)} FROM page`);
    if (rows.length === 0) break;
    yield rows.map(({ json }) => json);
  }
  await session.system('CLOSE page');
}

export function insertRows(session, table, jsonRows) {
  return session.system(
    `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1::json)`,
    [`[${jsonRows.join(',')}]`],
  );
}

/** Makes other processes' writes wait until this transaction ends. */
export function lockTables(session) {
  return session.system(`LOCK TABLE ${BACKED_UP_TABLES.join(', ')} IN EXCLUSIVE MODE`);
}

export async function holdsData(session) {
  const [{ found }] = await session.system(
    'SELECT EXISTS (SELECT FROM accounts) OR EXISTS (SELECT FROM organisations) AS found',
  );
  return found;
}

export async function deleteEverything(session) {
  for (const table of BACKED_UP_TABLES.toReversed()) await session.system(`DELETE FROM ${table}`);
}

/** No committed change has a later number. */
export async function readChangeSequence(session) {
  const [{ position }] = await session.system("SELECT nextval('change_seq') AS position");
  return position;
}

/** Only ever forwards, because a rollback does not undo it. */
export function advanceChangeSequence(session, position) {
  return session.system("SELECT setval('change_seq', greatest($1, nextval('change_seq')))", [
    position,
  ]);
}
