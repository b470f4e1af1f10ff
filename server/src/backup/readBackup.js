import fs from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import splitLines from 'split2';
import { END_LINE, FORMAT, tableLine } from './format.js';

const BATCH_CHARACTERS = 2_000_000;
// The largest row is an image of 500 KB, written as hex.
const LONGEST_LINE = 4_000_000;
// The first release's.
const OLDEST_SCHEMA = 2;

export const damaged = (cause) =>
  new Error('This file is damaged, or is not a backup. Nothing was changed.', { cause });

export async function* readLines(file) {
  const lines = splitLines({ maxLength: LONGEST_LINE, readableHighWaterMark: 1 });
  // The pipeline's errors reach the loop over its last stream.
  pipeline(fs.createReadStream(file), createGunzip({ chunkSize: 256 * 1024 }), lines, () => {});
  try {
    yield* lines;
  } catch (error) {
    throw error.syscall ? error : damaged(error);
  }
}

/** Takes the first of `lines`: `{schema, created_at, change_seq}`. */
export async function readHeader(lines) {
  const { value: line } = await lines.next();
  let header;
  try {
    header = JSON.parse(line);
  } catch (error) {
    throw damaged(error);
  }
  const { format, schema, change_seq } = header ?? {};
  const isSound = [schema, change_seq].every(Number.isInteger) && schema >= OLDEST_SCHEMA;
  if (format !== FORMAT || !isSound) throw damaged();
  return header;
}

/** Yields the rest of `lines` as `{table, rows}`, with each row as JSON text. */
export async function* readBatches(lines, tables) {
  const tableByLine = new Map(tables.map((table) => [tableLine(table), table]));
  let table, lastLine;
  let [rows, characters] = [[], 0];

  for await (const line of lines) {
    lastLine = line;
    const isRow = line.startsWith('{');
    if (isRow && !table) throw damaged();
    if (isRow) {
      rows.push(line);
      characters += line.length;
    }
    if (rows.length > 0 && (!isRow || characters >= BATCH_CHARACTERS)) {
      yield { table, rows };
      [rows, characters] = [[], 0];
    }
    if (!isRow) table = tableByLine.get(line);
  }
  if (lastLine !== END_LINE) throw damaged();
}
