import fs from 'node:fs';
import path from 'node:path';
import { localDay } from '@lead-capture/core';
import { removeAbandonedFiles, saveBackupFile } from '../backup/backupFile.js';
import { writeBackup } from '../backup/writeBackup.js';
import { backupsIn, listDailyBackups } from '../db/engines/data-folder.js';
import { holdsData } from '../db/queries/backup.js';
import { measureCards } from '../db/queries/storage.js';
import { spareBytes } from '../services/room.js';

// Written as hex and compressed again, a card takes this much of its own size.
const CARD_GROWTH = 1.02;

const sizeOf = (files) => files.reduce((sum, file) => sum + fs.statSync(file).size, 0);

const noRoom = () => new Error('The disk is too full for a backup beside its reserve.');

/** Older backups give way to a new one, but the latest stays until that is whole. */
function makeRoom(bytes, earlier, spare) {
  const expendable = earlier.slice(0, -1);
  if (spare() + sizeOf(expendable) < bytes) throw noRoom();
  while (spare() < bytes && expendable.length > 0) fs.rmSync(expendable.shift());
}

/** Writes today's backup of the embedded database, unless it is there. Gives its path if it did. */
export async function backUpDaily(db, { dailyBackups, reserveBytes, signal }) {
  const folder = backupsIn(db.folder.path);
  const file = path.join(folder, `${localDay(new Date())}.backup`);
  if (fs.existsSync(file) || !(await db.asSystem(holdsData))) return null;

  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  await removeAbandonedFiles(folder);
  const spare = () => spareBytes(folder, reserveBytes);
  makeRoom(
    (await db.asSystem(measureCards)) * CARD_GROWTH,
    listDailyBackups(db.folder.path),
    spare,
  );

  const withinReserve = (write) => (bytes) => {
    makeRoom(bytes.length, listDailyBackups(db.folder.path), spare);
    return write(bytes);
  };
  await saveBackupFile(file, (write) => writeBackup(db, withinReserve(write)), signal);

  const others = listDailyBackups(db.folder.path).filter((other) => other !== file);
  for (const old of others.toReversed().slice(dailyBackups - 1)) fs.rmSync(old);
  return file;
}
