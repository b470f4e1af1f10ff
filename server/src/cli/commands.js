import fs from 'node:fs';
import path from 'node:path';
import { normaliseEmail } from '@lead-capture/core';
import { restoreBackup } from '../backup/restoreBackup.js';
import { writeBackup } from '../backup/writeBackup.js';
import { createLog } from '../config/log.js';
import { openDatabase } from '../db/database.js';
import { findAccount } from '../db/queries/accounts.js';
import { startServer } from '../server.js';
import { issueResetCode } from '../services/auth.js';

const SERVER_IS_RUNNING =
  'The server is running, and only one process can open the embedded database. ' +
  'Stop the server, run this again, then start it. Phones keep capturing meanwhile.';

async function withDatabase(settings, work) {
  const db = await openDatabase({ ...settings, log: createLog(settings.logLevel) }).catch(
    (error) => {
      throw error.code === 'DATA_DIR_IN_USE' ? new Error(SERVER_IS_RUNNING) : error;
    },
  );
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

// A mistyped DATA_DIR must not give a backup of a new, empty database.
function requireData({ databaseUrl, dataDir }) {
  if (databaseUrl || fs.existsSync(path.join(dataDir, 'database'))) return;
  throw new Error(
    `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
  );
}

const summary = ({ accounts, people, images }) =>
  `accounts: ${accounts}, records: ${people}, images: ${images}`;

async function start(settings, { options }) {
  const webFolder = options['no-app'] ? undefined : settings.webFolder;
  const server = await startServer({ ...settings, webFolder });
  // A second signal changes nothing: Ctrl-C under npm sends two.
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Lead Capture CRM is running at ${server.url}`);
  console.log(
    `Its data is in ${settings.databaseUrl ? 'PostgreSQL' : path.resolve(settings.dataDir)}`,
  );
  await stopped;
  await server.close();
}

async function backup(settings, { argument: file, options }) {
  requireData(settings);
  if (!fs.existsSync(path.dirname(file)))
    throw new Error(`There is no folder ${path.dirname(file)}.`);
  if (fs.existsSync(file) && !options.force) {
    throw new Error(`${file} exists. Choose another name, or add --force to replace it.`);
  }
  const counts = await withDatabase(settings, (db) => writeBackup(db, file));
  console.log(`Backed up to ${file} (${summary(counts)}).`);
}

async function restore(settings, { argument: file, options }) {
  if (!fs.existsSync(file)) throw new Error(`There is no file ${file}.`);
  const { createdAt, counts } = await withDatabase(settings, (db) =>
    restoreBackup(db, file, options),
  );
  console.log(`Restored the backup of ${createdAt} (${summary(counts)}).`);
  console.log('Phones send again what they captured since, at their next sync.');
}

async function resetPassword(settings, { argument }) {
  requireData(settings);
  const email = normaliseEmail(argument);
  const { code, expires_at } = await withDatabase(settings, (db) =>
    db.asSystem(async (session) => {
      const account = await findAccount(session, email);
      if (!account) throw new Error(`No account has the e-mail address ${email}.`);
      return issueResetCode(session, account.id);
    }),
  );
  console.log(`One-time code for ${email}: ${code}`);
  console.log(`Enter it under "Forgotten your password?" before ${expires_at}.`);
}

export const COMMANDS = new Map([
  ['start', { run: start, flags: ['no-app'] }],
  ['backup', { run: backup, needs: 'a file', flags: ['force'] }],
  ['restore', { run: restore, needs: 'a file', flags: ['force'] }],
  ['reset-password', { run: resetPassword, needs: 'an e-mail address', flags: [] }],
]);
