// An organisation's rows straight from the database, past the row rules and the change feed.

// Parents first.
const TABLES = [
  'revisions',
  'receipts',
  'departures',
  'members',
  'events',
  'people',
  'person_keys',
  'follow_ups',
  'timeline_entries',
  'images',
];

export const runSql = (server, text, params) =>
  server.db.asSystem((session) => session.system(text, params));

/** Gives the rows by table. */
export function readTables(server, orgId, tables) {
  return server.db.asSystem(async (session) => {
    const rows = {};
    for (const table of tables) {
      rows[table] = await session.system(`SELECT * FROM ${table} WHERE org_id = $1`, [orgId]);
    }
    return rows;
  });
}

/** Gives the function that puts the organisation back as it is now, as `restore --move` would. */
export async function backUpOrganisation(server, orgId) {
  const copies = TABLES.map(
    (table) => `(SELECT json_agg(${table})::text FROM ${table} WHERE org_id = $1) AS ${table}`,
  );
  const [backup] = await runSql(
    server,
    `SELECT revision, ${copies.join()} FROM organisations WHERE id = $1`,
    [orgId],
  );

  return () =>
    server.db.asSystem(async (session) => {
      await session.system('UPDATE organisations SET revision = $2 WHERE id = $1', [
        orgId,
        backup.revision,
      ]);
      for (const table of TABLES) {
        await session.system(`DELETE FROM ${table} WHERE org_id = $1`, [orgId]);
        await session.system(
          `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1::json)`,
          [backup[table] ?? '[]'],
        );
      }
    });
}
