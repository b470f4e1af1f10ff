import path from 'node:path';
import { normaliseEmail } from '@lead-capture/core';
import { MB } from '../db/engines/disk.js';
import { startServer } from '../server.js';
import { backup, restore } from './backups.js';
import { runTask } from './database.js';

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

async function printResetCode(settings, { argument }) {
  const email = normaliseEmail(argument);
  const { code, expires_at } = await runTask(settings, 'resetPassword', email);
  console.log(`One-time code for ${email}: ${code}`);
  console.log(`Enter it under "Forgotten your password?" before ${expires_at}.`);
}

async function listOrganisations(settings) {
  const organisations = await runTask(settings, 'listOrganisations');
  if (organisations.length === 0) return console.log('There are no organisations.');
  const rows = organisations.map(({ id, name, stored_bytes, ...rest }) => [
    id,
    { name, MB: Math.ceil(stored_bytes / MB), ...rest },
  ]);
  console.table(Object.fromEntries(rows));
}

async function removeOrganisation(settings, { argument: id, options: { force } }) {
  const name = await runTask(settings, 'removeOrganisation', { id, force });
  console.log(`Removed "${name}". Its members keep their accounts.`);
}

export const COMMANDS = new Map([
  ['start', { run: start, flags: ['no-app'] }],
  ['backup', { run: backup, needs: 'a file', flags: ['force'] }],
  ['restore', { run: restore, needs: 'a file', flags: ['force', 'move'] }],
  ['reset-password', { run: printResetCode, needs: 'an e-mail address', flags: [] }],
  ['organisations', { run: listOrganisations, flags: [] }],
  ['remove-organisation', { run: removeOrganisation, needs: 'an id', flags: ['force'] }],
]);
