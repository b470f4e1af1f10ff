// The browser build with a bare page of the platform adapters in place of the screens.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import express from 'express';

const inApp = (file) => fileURLToPath(new URL(`../../app/${file}`, import.meta.url));

export async function serveAdaptersPage() {
  const dir = await mkdtemp(path.join(tmpdir(), 'lead-capture-adapters-'));
  await promisify(execFile)(process.execPath, [inApp('scripts/build-web.js'), dir], {
    env: { ...process.env, EXPO_OVERRIDE_METRO_CONFIG: inApp('test/native/page/metro.config.js') },
  });

  let down = false;
  const server = express()
    .use((request, _response, next) => (down ? request.socket.destroy() : next()))
    .get('/health', (_request, response) => response.json({}))
    .use(express.static(dir))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    dir,
    url: `http://127.0.0.1:${server.address().port}`,
    async whileDown(work) {
      down = true;
      await work().finally(() => (down = false));
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await rm(dir, { recursive: true, force: true });
    },
  };
}
