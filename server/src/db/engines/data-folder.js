// What a data folder holds, and how its parts are moved.
import fs from 'node:fs';
import path from 'node:path';

export const databaseIn = (dataDir) => path.join(dataDir, 'database');

export const backupsIn = (dataDir) => path.join(dataDir, 'backups');

/** The paths of the daily backups, oldest first. */
export function listDailyBackups(dataDir) {
  const folder = backupsIn(dataDir);
  const names = fs.existsSync(folder) ? fs.readdirSync(folder) : [];
  return names
    .filter((name) => /^\d{4}-\d\d-\d\d\.backup$/.test(name))
    .sort()
    .map((name) => path.join(folder, name));
}

export function flushPath(target) {
  const isFolder = fs.statSync(target).isDirectory();
  // Windows cannot flush a folder, and flushes a file only if it is open for writing.
  if (isFolder && process.platform === 'win32') return;
  const descriptor = fs.openSync(target, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Moves a file or a folder so that the move outlasts a power cut. */
export function moveDurably(from, to) {
  fs.renameSync(from, to);
  flushPath(path.dirname(to));
}

export function unusable(dataDir, reason, cause) {
  const message =
    `The database in ${databaseIn(dataDir)} cannot be used: ${reason.replace(/\.?$/, '.')} ` +
    'Mend that, or replace it from a backup with "lead-capture-crm restore <file> --force".';
  return new Error(message, { cause });
}
