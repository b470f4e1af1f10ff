import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { findProgram, skipUnless } from './programs.js';

// Debian, the Windows installer and Postgres.app keep one folder per version, off PATH.
const VERSIONED_INSTALLS = [
  '/usr/lib/postgresql',
  'C:\\Program Files\\PostgreSQL',
  '/Applications/Postgres.app/Contents/Versions',
];

const usualFolders = VERSIONED_INSTALLS.filter((root) => fs.existsSync(root)).flatMap((root) =>
  fs
    .readdirSync(root)
    .sort((a, b) => parseFloat(b) - parseFloat(a))
    .map((version) => path.join(root, version, 'bin')),
);

const serverProgram = findProgram(['postgres'], usualFolders);

export const postgresSkip = skipUnless(
  process.env.TEST_DATABASE_URL || serverProgram,
  'PostgreSQL was not found; install it, or set TEST_DATABASE_URL to a superuser’s URL',
);

/** A keeper process owns the cluster, and removes it when this process ends, even by kill -9. */
function startCluster() {
  const binaries = path.dirname(fs.realpathSync(serverProgram));
  const keeper = fork(new URL('./postgres-keeper.js', import.meta.url), [binaries], {
    execArgv: [],
    detached: true,
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  return new Promise((resolve, reject) => {
    keeper.once('exit', () => reject(new Error('The test cluster ended before it was ready.')));
    keeper.once('message', ({ url, error }) => {
      keeper.unref();
      keeper.channel?.unref();
      if (error) reject(new Error(`The test cluster did not start: ${error}`));
      else resolve(url);
    });
  });
}

let ownCluster;

/** A superuser's URL: TEST_DATABASE_URL, or else that of a cluster started for this process. */
export async function postgresClusterUrl() {
  return process.env.TEST_DATABASE_URL || (ownCluster ??= startCluster());
}

async function administer(statements) {
  const client = new pg.Client(await postgresClusterUrl());
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database and its owner, who has no special rights unless `superuser` is set. */
export async function createPostgresDatabase({ superuser = false } = {}) {
  const name = `test_${randomBytes(8).toString('hex')}`;
  const password = randomBytes(16).toString('hex');
  await administer([
    `CREATE ROLE ${name} LOGIN PASSWORD '${password}' ${superuser ? 'SUPERUSER' : 'NOSUPERUSER'}`,
    `CREATE DATABASE ${name} OWNER ${name}`,
  ]);

  const url = new URL(await postgresClusterUrl());
  Object.assign(url, { username: name, password, pathname: name });
  return {
    url: url.href,
    drop: () =>
      administer([`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`, `DROP ROLE IF EXISTS ${name}`]),
  };
}
