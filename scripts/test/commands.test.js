import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { ROOT, runNpm } from '../processes.js';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-commands-'));
after(() => fs.rmSync(folder, { recursive: true }));

const throughNpm = { skip: !process.env.npm_execpath && 'run this through npm test' };

async function startServer(t, args, cwd) {
  const env = { ...process.env, PORT: '0', DATA_DIR: path.join(folder, 'data') };
  delete env.DATABASE_URL;
  const child = spawn(process.execPath, args, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  function stop() {
    child.kill('SIGTERM');
    return exited;
  }
  t.after(stop);

  const url = await new Promise((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /(http:\/\/127\.0\.0\.1:\d+)\D/.exec(output);
      if (address) resolve(address[1]);
    });
    exited.then(() => reject(new Error(`It ended without printing an address:\n${output}`)));
  });
  return { url, stop };
}

test('a signal to `npm run server` stops the server cleanly', throughNpm, async (t) => {
  const { url, stop } = await startServer(t, [process.env.npm_execpath, 'run', 'server'], ROOT);
  assert.equal((await fetch(`${url}/health`)).status, 200);
  assert.deepEqual(await stop(), [0, null]);
  await assert.rejects(fetch(`${url}/health`));
});

test('the packed command serves the app outside the checkout', throughNpm, async (t) => {
  const quietly = { stdio: ['ignore', 'ignore', 'inherit'] };
  const npm = async (...args) =>
    assert.equal(await runNpm([...args, '--loglevel=error'], quietly), 0);
  await npm('pack', `--pack-destination=${folder}`);
  const tarball = fs.readdirSync(folder).find((name) => name.endsWith('.tgz'));
  await npm('install', '--offline', `--prefix=${folder}`, path.join(folder, tarball));

  const command = path.join(folder, 'node_modules', '.bin', 'lead-capture-crm');
  const { url } = await startServer(t, [command], folder);
  const page = await (await fetch(url)).text();
  const [, bundle] = /src="(\/_expo\/[^"]+)"/.exec(page);
  assert.match((await fetch(url + bundle)).headers.get('content-type'), /javascript/);
});
