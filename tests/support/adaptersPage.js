// The browser build with a bare page of the platform adapters in place of the screens.
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { startTestServer } from './server.js';

const inApp = (file) => fileURLToPath(new URL(`../../app/${file}`, import.meta.url));

export async function serveAdaptersPage() {
  const dir = await mkdtemp(path.join(tmpdir(), 'lead-capture-adapters-'));
  await promisify(execFile)(process.execPath, [inApp('scripts/build-web.js'), dir], {
    env: { ...process.env, EXPO_OVERRIDE_METRO_CONFIG: inApp('test/native/page/metro.config.js') },
  });

  const server = await startTestServer({ webFolder: dir });
  return {
    dir,
    url: server.url,
    whileDown: server.restart,
    async close() {
      await server.close();
      await rm(dir, { recursive: true, force: true });
    },
  };
}
