import { endAllSessions } from '../db/queries/accounts.js';
import * as queries from '../db/queries/backup.js';
import { clearUpAfterAllLeavers } from '../services/leavers.js';
import { keepLaterChanges, readAccess } from './laterChanges.js';
import { damaged, readBatches, readHeader, readLines } from './readBackup.js';

// PostgreSQL's classes for malformed values and broken constraints.
const BAD_DATA = /^2[23]/;

async function loadTables(session, lines) {
  const tables = await queries.listLastingTables(session);
  const counts = Object.fromEntries(tables.map((table) => [table, 0]));
  for await (const { table, rows } of readBatches(lines, tables)) {
    await queries.insertRows(session, table, rows).catch((error) => {
      throw BAD_DATA.test(error.code) ? damaged(error) : error;
    });
    counts[table] += rows.length;
  }
  return counts;
}

// The backup is loaded into the tables of its own day, and migrated as a database of then would be.
async function replaceData(session, schema, lines, { force, move }) {
  const header = await readHeader(lines);
  if (header.schema > (await queries.readSchemaVersion(session))) {
    throw new Error('This backup was made by a newer release. Upgrade the server to restore it.');
  }
  const holdsData = await queries.holdsData(session);
  if (holdsData && !force) {
    throw new Error('This database already holds data. Add --force to replace all of it.');
  }
  const access = holdsData && (await readAccess(session, header.change_seq));
  const position = Math.max(header.change_seq, await queries.readChangeSequence(session));

  await schema.resetTo(header.schema);
  const counts = await loadTables(session, lines);
  await queries.setChangeSequence(session, position);
  await schema.migrateForward();

  const kept = access && (await keepLaterChanges(session, access));
  if (!move) await endAllSessions(session);
  return { createdAt: header.created_at, counts, kept };
}

/**
 * Replaces all data in one transaction. Gives the backup's time, its rows by table, and how many
 * later `removals` and `passwords` were `kept`, if there was data to keep them from.
 */
export async function restoreBackup(db, file, options) {
  const lines = readLines(file);
  try {
    const outcome = await db.rebuild((session, schema) =>
      replaceData(session, schema, lines, options),
    );
    await clearUpAfterAllLeavers(db);
    await db.folder?.tidy();
    return outcome;
  } finally {
    await lines.return();
  }
}
