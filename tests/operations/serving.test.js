import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import forge from 'node-forge';
import pg from 'pg';
import { anonymous, call, newLead, ok, openSocket, people, save, upload } from '../server/calls.js';
import { until } from '../server/engines/helpers.js';
import { postgresSkip } from '../support/postgres.js';
import { createTeam, PASSWORD, startTestServer } from '../support/server.js';
import { atEnd, ENGINES, newFolder, newStorage, serve, through } from './command.js';

function writeCertificate(folder) {
  const pem = { type: 'pkcs1', format: 'pem' };
  const keys = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: pem,
    privateKeyEncoding: pem,
  });
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: 'Test server' }];
  certificate.publicKey = forge.pki.publicKeyFromPem(keys.publicKey);
  certificate.validity.notAfter = new Date(Date.now() + 24 * 60 * 60 * 1000);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  certificate.sign(forge.pki.privateKeyFromPem(keys.privateKey), forge.md.sha256.create());

  const files = { TLS_CERT: path.join(folder, 'cert.pem'), TLS_KEY: path.join(folder, 'key.pem') };
  fs.writeFileSync(files.TLS_CERT, forge.pki.certificateToPem(certificate));
  fs.writeFileSync(files.TLS_KEY, keys.privateKey);
  return files;
}

const logOf = ({ stderr }) =>
  stderr
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));

test('with a certificate, the API and the socket work over HTTPS only', async (t) => {
  const env = await newStorage(t, 'embedded');
  const plain = await serve(t, env);
  const { organiser } = await createTeam(plain);
  assert.equal((await plain.stop()).stderr, '', 'by default, what goes well is not logged');

  const tls = writeCertificate(newFolder(t));
  const ca = fs.readFileSync(tls.TLS_CERT);
  const server = await serve(t, { ...env, ...tls });
  const headers = { Authorization: `Bearer ${organiser.token}` };
  const [response] = await once(https.get(`${server.url}/account`, { ca, headers }), 'response');
  assert.equal((await json(response)).member.id, organiser.member.id);
  assert.match(response.headers['strict-transport-security'], /max-age/);
  await openSocket(t, through(server, organiser), { ca });
  await assert.rejects(fetch(`http://127.0.0.1:${server.port}/health`));
  assert.equal((await server.stop()).code, 0);
});

test(
  'logs are JSON, with no token, password or contact detail',
  { skip: postgresSkip },
  async (t) => {
    const env = await newStorage(t, 'postgres');
    const server = await serve(t, { ...env, LOG_LEVEL: 'debug' });
    const { organiser } = await createTeam(server);
    const visitor = {
      first_name: 'Zdenka',
      email: 'zdenka@visitor.example',
      phone: '+44 20 7946 0123',
    };
    const [lead] = await save(organiser, newLead(visitor));
    await upload(organiser, lead.id);
    await openSocket(t, organiser);
    await call(organiser, `GET /${visitor.email}?token=${organiser.token}`);
    await call(organiser, `GET /images/${visitor.email}`);
    await call(anonymous(server), 'POST /auth/signin', `{"password": ${PASSWORD}}`);

    // A failure whose message and detail quote the record.
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client
      .query('ALTER TABLE people ADD CHECK (email::int > 0) NOT VALID')
      .finally(() => client.end());
    const failed = await call(organiser, 'POST /sync/push', { items: [newLead(visitor)] });
    assert.equal(failed.status, 500);

    const output = await server.stop();
    const { request_id } = failed.body.error;
    const entries = logOf(output).filter(({ id }) => id === request_id);
    assert.deepEqual(
      entries.map(({ msg, code }) => [msg, code]),
      [
        ['request failed', '22P02'],
        ['request', 'server_error'],
      ],
    );
    const written = output.stdout + output.stderr + JSON.stringify(failed.body);
    const { token, email, organisation } = organiser;
    const secrets = [
      token,
      email,
      organisation.invite_code,
      'correct',
      new URL(env.DATABASE_URL).password,
    ];
    for (const secret of [...secrets, ...Object.values(visitor)])
      assert.ok(!written.includes(secret), secret);
  },
);

for (const [engine, options] of ENGINES) {
  test(`a shutdown finishes the requests in flight (${engine})`, options, async (t) => {
    const env = await newStorage(t, engine);
    const server = await serve(t, env);
    const { organiser } = await createTeam(server);
    await openSocket(t, organiser);
    const silent = net.connect(server.port, '127.0.0.1').on('error', () => {});
    atEnd(t, () => silent.destroy());

    const request = http.request(`${server.url}/sync/push`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${organiser.token}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(request, 'continue');
    server.stop('SIGINT');
    await until('the port closes', () =>
      fetch(`${server.url}/health`).then(
        () => false,
        () => true,
      ),
    );
    const stopped = server.stop('SIGINT');

    const [response] = await once(request.end(JSON.stringify({ items: [newLead()] })), 'response');
    const [{ record }] = (await json(response)).results;
    const { code, stderr } = await stopped;
    assert.deepEqual([code, stderr], [0, '']);
    assert.deepEqual(await people(through(await serve(t, env), organiser)), [record]);
  });
}

test('a body that is dripped is cut off at the deadline', async (t) => {
  const server = await startTestServer({ env: { REQUEST_SECONDS: '1' } });
  atEnd(t, () => server.close());
  const headers = { 'Content-Type': 'application/json', 'Content-Length': 1000 };
  const request = http.request(`${server.url}/auth/signin`, { method: 'POST', headers });
  const drip = setInterval(() => request.write(' '), 100);
  atEnd(t, () => clearInterval(drip));
  const [response] = await once(
    request.on('error', () => {}),
    'response',
  );
  assert.deepEqual([response.statusCode, response.headers['x-lead-capture']], [408, undefined]);
});

test('the browser app is compressed and cached, and a missing build is explained', async (t) => {
  const webFolder = newFolder(t);
  const server = await startTestServer({ webFolder });
  atEnd(t, () => server.close());
  const missing = await call(anonymous(server), 'GET /');
  assert.equal(missing.status, 503);
  assert.match(String(missing.body), /has not been built.*npm start/);
  await ok(anonymous(server), 'GET /health');

  const bundle = `index-${'a'.repeat(32)}.js`;
  for (const name of ['index.html', bundle, 'reader.wasm'])
    fs.writeFileSync(path.join(webFolder, name), 'x'.repeat(5000));
  for (const [name, caching] of [
    ['', /no-cache/],
    [bundle, /immutable/],
    ['reader.wasm', /no-cache/],
  ]) {
    const { headers } = await call(anonymous(server), `GET /${name}`, undefined, {
      'Accept-Encoding': 'gzip',
    });
    assert.equal(headers.get('Content-Encoding'), 'gzip');
    assert.match(headers.get('Cache-Control'), caching);
  }
});
