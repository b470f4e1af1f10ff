import fs from 'node:fs';
import path from 'node:path';
import { saveBackupFile } from '../backup/backupFile.js';
import { replaceFolder } from '../backup/replaceFolder.js';
import { restoreBackup } from '../backup/restoreBackup.js';
import { isDiskFull } from '../db/engines/disk.js';
import { open, requireData, runTask, thenClose } from './database.js';

const SERVER_IS_RUNNING =
  'The server is running, and only one process can open the embedded database. ' +
  'Stop the server, run this again, then start it. Phones keep capturing meanwhile.';

// PostgreSQL's codes for a damaged table or index.
const CORRUPTED = ['XX001', 'XX002'];

const summary = ({ accounts, people, images }) =>
  `accounts: ${accounts}, records: ${people}, images: ${images}`;

function untilInterrupted() {
  const interruption = new AbortController();
  const abort = () => interruption.abort(new Error('Interrupted. No backup was written.'));
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, abort);
  return interruption.signal;
}

export async function backup(settings, { argument: file, options }) {
  requireData(settings);
  if (!fs.existsSync(path.dirname(file)))
    throw new Error(`There is no folder ${path.dirname(file)}.`);
  if (fs.existsSync(file) && !options.force) {
    throw new Error(`${file} exists. Choose another name, or add --force to replace it.`);
  }
  const signal = untilInterrupted();
  const produce = (write) => runTask(settings, 'backup', null, { write, signal });
  console.log(`Backed up to ${file} (${summary(await saveBackupFile(file, produce, signal))}).`);
}

function restoreInto(settings, file, options) {
  const load = (db) => thenClose(db, () => restoreBackup(db, file, options));

  function replace(error) {
    if (error.code === 'DATA_DIR_IN_USE') throw new Error(SERVER_IS_RUNNING);
    if (settings.databaseUrl || !options.force || isDiskFull(error)) throw error;
    return replaceFolder(settings.dataDir, (dataDir) => open({ ...settings, dataDir }).then(load));
  }

  const replaceIfCorrupted = (error) =>
    CORRUPTED.includes(error.code) ? replace(error) : Promise.reject(error);
  return open(settings).then((db) => load(db).catch(replaceIfCorrupted), replace);
}

export async function restore(settings, { argument: file, options }) {
  if (!fs.existsSync(file)) throw new Error(`There is no file ${file}.`);
  const { createdAt, counts, kept, setAside } = await restoreInto(settings, file, options);
  const report = [
    `Restored the backup of ${createdAt} (${summary(counts)}).`,
    setAside && `The database that could not be used is now in ${setAside}.`,
    kept
      ? `Kept from the replaced data: later removals: ${kept.removals}, passwords: ${kept.passwords}.`
      : 'Repeat any removal of a member and any password change that came after the backup.',
    options.move ? 'Phones stay signed in.' : 'Everyone has to sign in again.',
    'At their next sync, phones send again what they captured since.',
  ];
  console.log(report.filter(Boolean).join('\n'));
}
