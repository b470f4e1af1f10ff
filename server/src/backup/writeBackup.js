import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import * as queries from '../db/queries/backup.js';
import { END_LINE, FORMAT, tableLine } from './format.js';

async function* backupText(session, counts) {
  await queries.liftTimeouts(session);
  const header = {
    format: FORMAT,
    schema: await queries.readSchemaVersion(session),
    created_at: new Date().toISOString(),
    change_seq: await queries.readChangeSequence(session),
  };
  yield `${JSON.stringify(header)}\n`;
  for (const table of queries.BACKED_UP_TABLES) {
    counts[table] = 0;
    yield `${tableLine(table)}\n`;
    for await (const rows of queries.readRows(session, table)) {
      counts[table] += rows.length;
      yield `${rows.join('\n')}\n`;
    }
  }
  yield `${END_LINE}\n`;
}

/** Writes one snapshot to `file`, which appears only once it is whole. Gives the rows by table. */
export async function writeBackup(db, file) {
  const unfinished = `${file}.${process.pid}.unfinished`;
  const handle = await fs.open(unfinished, 'w', 0o600);
  const counts = {};
  try {
    await db.asSystem(
      (session) =>
        pipeline(backupText(session, counts), createGzip({ level: 1 }), (bytes) =>
          handle.writeFile(bytes),
        ),
      { snapshot: true },
    );
    await handle.sync();
    await handle.close();
    await fs.rename(unfinished, file);
    return counts;
  } finally {
    await handle.close();
    await fs.rm(unfinished, { force: true });
  }
}
