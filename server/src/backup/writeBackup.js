import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { constants, createGzip } from 'node:zlib';
import * as queries from '../db/queries/backup.js';
import { END_LINE, FORMAT, tableLine } from './format.js';

const IMAGES_PER_STEP = 4;
// Up to 16 MB wait for a slow reader, so that the snapshot does not.
const BUFFER = { chunkSize: 64 * 1024, chunks: 256 };

async function writeSnapshot(session, addLines, counts) {
  await queries.liftTimeouts(session);
  const header = {
    format: FORMAT,
    schema: await queries.readSchemaVersion(session),
    created_at: new Date().toISOString(),
    change_seq: await queries.readChangeSequence(session),
  };
  await addLines([JSON.stringify(header)]);
  for (const table of await queries.listLastingTables(session)) {
    if (table === 'images') continue;
    counts[table] = 0;
    await addLines([tableLine(table)]);
    for await (const rows of queries.readRows(session, table)) {
      counts[table] += rows.length;
      await addLines(rows);
    }
  }
  return queries.listImageKeys(session);
}

// Images are most of the bytes and never change, so they follow the snapshot in short transactions.
async function writeLines(db, addLines, expectHex) {
  const counts = { images: 0 };
  const snapshot = (session) => writeSnapshot(session, addLines, counts);
  const keys = await db.asSystem(snapshot, { snapshot: true });
  await addLines([tableLine('images')]);
  await expectHex();
  while (keys.length > 0) {
    const step = keys.splice(0, IMAGES_PER_STEP);
    const rows = await db.asSystem((session) => queries.readImages(session, step));
    counts.images += rows.length;
    await addLines(rows);
    // The first reading of a page writes it to the log.
    await db.folder?.tidy();
  }
  await addLines([END_LINE]);
  return counts;
}

/** Hands a backup to `write(bytes)`, piece by piece. Gives the rows by table. */
export async function writeBackup(db, write) {
  await db.folder?.verify();
  const gzip = createGzip({ level: 1, chunkSize: BUFFER.chunkSize });
  const buffer = new PassThrough({ objectMode: true, highWaterMark: BUFFER.chunks });
  const delivered = pipeline(gzip, buffer, async (chunks) => {
    for await (const bytes of chunks) await write(bytes);
  });
  delivered.catch(() => {});

  // A write that waits is never answered once the stream has failed.
  const call = (method, ...args) =>
    Promise.race([delivered, promisify(gzip[method]).apply(gzip, args)]);
  const addLines = (lines) => call('write', lines.map((line) => `${line}\n`).join(''));
  // The hex of a JPEG has no repeats to look for. Without that search it packs smaller and sooner.
  const expectHex = () => call('params', 1, constants.Z_HUFFMAN_ONLY);

  try {
    const counts = await writeLines(db, addLines, expectHex);
    gzip.end();
    await delivered;
    return counts;
  } finally {
    gzip.destroy();
  }
}
