// The installed command, run as an operator runs it.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { removeFolder, scratchFolder } from '../server/engines/helpers.js';
import { newDataFolder } from '../support/dataFolder.js';
import { createPostgresDatabase, postgresSkip } from '../support/postgres.js';

const COMMAND = fileURLToPath(new URL('../../bin/lead-capture-crm.js', import.meta.url));

/** Each engine with its options for `test`. */
export const ENGINES = [
  ['embedded', {}],
  ['postgres', { skip: postgresSkip }],
];

const cleanUps = new WeakMap();

/** Like `t.after`, but last in, first out: a server must end before its storage goes. */
export function atEnd(t, task) {
  if (!cleanUps.has(t)) {
    cleanUps.set(t, []);
    t.after(async () => {
      for (const cleanUp of cleanUps.get(t)) await cleanUp();
    });
  }
  cleanUps.get(t).unshift(task);
}

export function newFolder(t) {
  const folder = scratchFolder();
  atEnd(t, () => removeFolder(folder));
  return folder;
}

/** The settings for an empty database that lasts as long as the test. */
export async function newStorage(t, engine, options) {
  if (engine === 'embedded') {
    const DATA_DIR = await newDataFolder();
    atEnd(t, () => removeFolder(DATA_DIR));
    return { DATA_DIR };
  }
  const { url, drop } = await createPostgresDatabase(options);
  atEnd(t, drop);
  return { DATABASE_URL: url };
}

/** Gives `{child, output, ended}`. */
export function launch(args, env) {
  // None of the developer's own settings, which could name real data.
  const child = spawn(process.execPath, [...process.execArgv, COMMAND, ...args], {
    env: { PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) child[name].on('data', (text) => (output[name] += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

/** Gives `{code, stdout, stderr}`. */
export const run = (args, env) => launch(args, env).ended;

export async function succeeds(args, env) {
  const { code, stdout, stderr } = await run(args, env);
  assert.equal(code, 0, stderr);
  return stdout;
}

/** The command must end with `code` and one line that matches `message`. */
export async function fails(args, env, code, message) {
  const result = await run(args, env);
  assert.match(result.stderr, /^.+\n$/);
  assert.match(result.stderr, message);
  assert.deepEqual([result.code, result.stdout], [code, '']);
}

/** A server process. Gives `{url, port, pid, output, stop(signal)}`. */
export async function serve(t, env) {
  const { child, output, ended } = launch(['start', '--no-app'], env);
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  atEnd(t, () => stop('SIGKILL'));

  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)\n/.exec(output.stdout);
      if (address) resolve(address[1]);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return { url, port: new URL(url).port, pid: child.pid, output, stop };
}

/** The same account, calling another server. */
export const through = (server, account) => ({ ...account, serverUrl: server.url });
