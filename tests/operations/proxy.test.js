// The Caddyfile of docs/server.md, in the real Caddy, with a certificate of its own on loopback.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import https from 'node:https';
import net from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { newLead, nextEvent, openSocket } from '../server/calls.js';
import { until } from '../server/engines/helpers.js';
import { findProgram, skipUnless } from '../support/programs.js';
import { createTeam, PASSWORD, startTestServer } from '../support/server.js';
import { atEnd, newFolder } from './command.js';

const caddy = findProgram(['caddy']);
const skip = skipUnless(caddy && process.platform === 'linux', 'It needs Linux and Debian’s caddy');

const manual = fs.readFileSync(new URL('../../docs/server.md', import.meta.url), 'utf8');
const [, CADDYFILE] = /```caddyfile\n([^`]+)```/.exec(manual);
const [, TRUST_PROXY] = /TRUST_PROXY=(\S+)/.exec(manual);
const OFFLINE = `{
  admin off
  local_certs
  skip_install_trust
  auto_https disable_redirects
  default_bind 127.0.0.1
}
`;

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Gives `{serverUrl, ca}`. */
async function startProxy(t, server) {
  const folder = newFolder(t);
  const address = `127.0.0.1:${await freePort()}`;
  const site = CADDYFILE.replace('crm.example.com', address).replace(
    '127.0.0.1:4000',
    new URL(server.url).host,
  );
  fs.writeFileSync(path.join(folder, 'Caddyfile'), OFFLINE + site);
  const proxy = spawn(caddy, ['run'], { cwd: folder, env: { HOME: folder } });
  const ended = once(proxy, 'close');
  atEnd(t, () => proxy.kill('SIGKILL') && ended);
  let log = '';
  proxy.stderr.on('data', (text) => (log += text));
  await until('Caddy has a certificate', () => {
    assert.equal(proxy.exitCode, null, log);
    return log.includes('certificate obtained successfully');
  });
  const root = path.join(folder, '.local/share/caddy/pki/authorities/local/root.crt');
  return { serverUrl: `https://${address}`, ca: fs.readFileSync(root) };
}

test(
  'the documented proxy carries sync, the socket and each caller’s address',
  { skip },
  async (t) => {
    const server = await startTestServer({ engine: 'embedded', env: { TRUST_PROXY } });
    atEnd(t, () => server.close());
    const { organiser } = await createTeam(server);
    const { serverUrl, ca } = await startProxy(t, server);

    async function post(route, body, { localAddress, headers: extra } = {}) {
      const headers = {
        Authorization: `Bearer ${organiser.token}`,
        'Content-Type': 'application/json',
        ...extra,
      };
      const request = https.request(serverUrl + route, {
        method: 'POST',
        ca,
        headers,
        localAddress,
      });
      const [response] = await once(request.end(JSON.stringify(body)), 'response');
      return { status: response.statusCode, headers: response.headers, body: await json(response) };
    }
    await until('it answers', () => post('/auth/signin', {}).catch(() => {}));

    const changed = nextEvent(await openSocket(t, { ...organiser, serverUrl }, { ca }), 'changed');
    const { body, headers } = await post('/sync/push', {
      items: [newLead()],
      padding: 'x'.repeat(8e6),
    });
    assert.equal(body.results[0].status, 200);
    assert.ok(headers['x-lead-capture'] && headers['x-revision']);
    await changed;

    // A guesser cannot invent an address, and does not lock out the owner, who has another.
    const signIn = (password, options) =>
      post('/auth/signin', { email: organiser.email, password }, options);
    const codes = [];
    for (let n = 0; n < 11; n += 1) {
      const guesser = {
        localAddress: '127.0.0.2',
        headers: { 'X-Forwarded-For': `203.0.113.${n}` },
      };
      codes.push((await signIn('not the password', guesser)).body.error.code);
    }
    assert.deepEqual(codes, [...Array(10).fill('wrong_password'), 'too_many_attempts']);
    assert.equal((await signIn(PASSWORD, { localAddress: '127.0.0.3' })).status, 200);
  },
);
