import fs from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import splitLines from 'split2';
import * as queries from '../db/queries/backup.js';
import { END_LINE, FORMAT, tableLine } from './format.js';

const BATCH_CHARACTERS = 2_000_000;
// The largest row is an image of 500 KB, written as hex.
const LONGEST_LINE = 4_000_000;
// PostgreSQL's classes for malformed values and broken constraints.
const BAD_DATA = /^2[23]/;

const TABLE_BY_LINE = new Map(queries.BACKED_UP_TABLES.map((table) => [tableLine(table), table]));

const damaged = (cause) =>
  new Error('This file is damaged, or is not a backup. Nothing was changed.', { cause });

async function* readLines(file) {
  const lines = splitLines({ maxLength: LONGEST_LINE, readableHighWaterMark: 1 });
  // The pipeline's errors reach the loop over its last stream.
  pipeline(fs.createReadStream(file), createGunzip({ chunkSize: 256 * 1024 }), lines, () => {});
  try {
    yield* lines;
  } catch (error) {
    throw error.syscall ? error : damaged(error);
  }
}

function readHeader(line, schema) {
  let header;
  try {
    header = JSON.parse(line);
  } catch (error) {
    throw damaged(error);
  }
  if (header?.format !== FORMAT) throw damaged();
  if (header.schema > schema) {
    throw new Error('This backup was made by a newer release. Upgrade the server to restore it.');
  }
  if (header.schema !== schema) {
    throw new Error('This backup was made by an older release. Restore it there, then upgrade.');
  }
  return header;
}

async function loadTables(session, lines) {
  const counts = Object.fromEntries(queries.BACKED_UP_TABLES.map((table) => [table, 0]));
  let table, lastLine;
  let batch = { rows: [], characters: 0 };

  async function flush() {
    if (batch.rows.length === 0) return;
    if (!table) throw damaged();
    await queries.insertRows(session, table, batch.rows);
    counts[table] += batch.rows.length;
    batch = { rows: [], characters: 0 };
  }

  for await (const line of lines) {
    lastLine = line;
    if (line.startsWith('{')) {
      batch.rows.push(line);
      batch.characters += line.length;
      if (batch.characters >= BATCH_CHARACTERS) await flush();
    } else {
      await flush();
      table = TABLE_BY_LINE.get(line);
    }
  }
  if (lastLine !== END_LINE) throw damaged();
  return counts;
}

/** Replaces all data in one transaction. Gives the backup's time and its rows by table. */
export async function restoreBackup(db, file, { force }) {
  const lines = readLines(file);
  try {
    return await db.asSystem(async (session) => {
      await queries.liftTimeouts(session);
      const schema = await queries.readSchemaVersion(session);
      const header = readHeader((await lines.next()).value, schema);

      await queries.lockTables(session);
      if (!force && (await queries.holdsData(session))) {
        throw new Error('This database already holds data. Add --force to replace all of it.');
      }
      await queries.deleteEverything(session);
      const counts = await loadTables(session, lines);
      await queries.advanceChangeSequence(session, header.change_seq);
      return { createdAt: header.created_at, counts };
    });
  } catch (error) {
    throw BAD_DATA.test(error.code) ? damaged(error) : error;
  } finally {
    await lines.return();
  }
}
