// One server with a small heap takes everything here. Past its memory it would end, and fail them all.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import {
  call,
  edit,
  imageForm,
  jpeg,
  newLead,
  ok,
  people,
  push,
  refusal,
  save,
  upload,
} from '../server/calls.js';
import { until } from '../server/engines/helpers.js';
import { createTeam } from '../support/server.js';
import { newStorage, serve } from './command.js';

const MB = 1024 * 1024;
const TOO_LARGE = [413, 'too_large'];
const UNREADABLE = [400, 'bad_request'];
const GZIP = { 'Content-Encoding': 'gzip' };

const filled = (unit) => `{"items":[${unit.repeat((8 * MB - 20) / unit.length)}0]}`;
const atOnce = (count, request) => Promise.all(Array.from({ length: count }, request));

test('limits, under a memory cap', async (t) => {
  const env = { ...(await newStorage(t, 'embedded')), NODE_OPTIONS: '--max-old-space-size=160' };
  const server = await serve(t, env);
  const { organiser } = await createTeam(server);
  const stranger = { ...organiser, token: 'made-up' };
  const [lead] = await save(organiser, newLead());
  const pushed = (body, headers) => refusal(organiser, 'POST /sync/push', body, headers);

  await t.test('8 MB of brackets or tiny values is refused before it is parsed', async () => {
    for (const body of ['[', '{},', '{"a":', '0,', '"\\\\",'].map(filled)) {
      assert.deepEqual(await pushed(body), TOO_LARGE);
      assert.deepEqual(await refusal(stranger, 'POST /sync/push', body), [401, 'signed_out']);
      assert.deepEqual(await refusal(stranger, 'POST /auth/signin', body), TOO_LARGE);
    }
    const disguised = Buffer.from(`["\u0122",${'['.repeat(3 * MB)}`, 'utf16le');
    const charset = { 'Content-Type': 'application/json; charset=utf-16le' };
    assert.deepEqual(await pushed(disguised, charset), [415, 'bad_request']);
  });

  await t.test('a compressed body counts at its full size, however many come at once', async () => {
    const spaces = Buffer.alloc(200 * MB, ' ');
    const brotli = brotliCompressSync(spaces, { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } });
    assert.deepEqual(await pushed(brotli, { 'Content-Encoding': 'br' }), TOO_LARGE);
    assert.deepEqual(
      await refusal(stranger, 'POST /auth/signin', brotli, { 'Content-Encoding': 'br' }),
      TOO_LARGE,
    );
    assert.deepEqual(await pushed(gzipSync(spaces), GZIP), TOO_LARGE);

    const justUnder = gzipSync(JSON.stringify({ items: [], padding: 'x'.repeat(8 * MB - 100) }));
    await atOnce(40, () => ok(organiser, 'POST /sync/push', justUnder, GZIP));
  });

  await t.test('a length that is too large is refused before the body is sent', async () => {
    const headers = { Authorization: `Bearer ${organiser.token}`, 'Content-Length': 1000 * MB };
    const request = http.request(`${server.url}/sync/push`, { method: 'POST', headers });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();
    assert.equal(response.statusCode, 413);
  });

  await t.test(
    'a full batch of the largest records passes, and one more item does not',
    async () => {
      const tags = Array.from({ length: 50 }, (_, n) => String(n).padEnd(60, ','));
      const items = Array.from({ length: 500 }, () =>
        newLead({ tags, notes: '["語",{'.repeat(666) }),
      );
      assert.deepEqual(await pushed({ items: [...items, newLead()] }), [413, 'too_many_items']);
      assert.equal((await save(organiser, ...items)).length, 500);
    },
  );

  await t.test(
    'pages are bounded in bytes, and pulls that nobody reads wait their turn',
    async () => {
      // A page of these is larger than what the system buffers for a connection.
      const long = () => Array.from({ length: 500 }, () => newLead({ notes: '語'.repeat(4000) }));
      const { cursor } = await ok(organiser, 'GET /sync?limit=5000');
      for (let batch = 0; batch < 3; batch += 1) await save(organiser, ...long());
      const route = `/sync?limit=5000&since=${cursor}`;
      const { more, changes } = await ok(organiser, `GET ${route}`);
      assert.deepEqual([more, changes.people.length], [true, 750]);

      const unread = Array.from({ length: 60 }, () =>
        http
          .get(server.url + route, {
            headers: { Authorization: `Bearer ${organiser.token}` },
          })
          .on('error', () => {}),
      );
      let answered = 0;
      for (const request of unread) request.on('response', () => (answered += 1));
      await until('some are answered', () => answered >= 4);
      for (let turn = 0; turn < 10; turn += 1) await save(organiser, newLead());
      assert.equal(answered, 4);
      unread.forEach((request) => request.destroy());
      assert.equal((await people(organiser)).length, 2011);
    },
  );

  await t.test('one huge text in place of any part of an item costs only that item', async () => {
    const huge = 'x'.repeat(7 * MB);
    const [current] = await save(organiser, newLead());
    for (const name of ['id', 'version', 'changes', 'base', 'distinct_from', 'link_to']) {
      const update = edit(current, {});
      update.payload[name] = huge;
      assert.equal((await push(organiser, [update, newLead()]))[1].status, 200, name);
    }
    for (const name of ['first_name', 'email', 'phone', 'website', 'notes', 'tags', 'created_at']) {
      assert.equal((await push(organiser, [newLead({ [name]: huge })]))[0].status, 422, name);
    }
  });

  await t.test('a body that cannot be read gets 400', async () => {
    assert.deepEqual(await pushed('{"items": ['), UNREADABLE);
    assert.deepEqual(await pushed('not gzip', GZIP), UNREADABLE);
    assert.deepEqual(await pushed(gzipSync('{"items": []}').subarray(0, 15), GZIP), UNREADABLE);

    const part = (disposition) =>
      `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\nvalue\r\n`;
    const forms = [
      ['', 'anything'],
      ['; boundary=x', part('name="image"; filename="cut-short.jpg"')],
      ['; boundary=x', '--x\r\n no header\r\n\r\n--x--'],
      ['; boundary=x', `${part('name="other"; filename="a.jpg"')}--x--`],
      ['; boundary=x', `${part('name="a[999999999]"')}--x--`],
      ['; boundary=x', `${part('name=""')}--x--`],
      ['; boundary=x', `${part('name="a"').repeat(50)}--x--`],
    ];
    for (const [boundary, body] of forms) {
      const type = { 'Content-Type': `multipart/form-data${boundary}` };
      assert.deepEqual(await refusal(organiser, 'POST /images', body, type), UNREADABLE, body);
    }
  });

  await t.test('an image has at most 500 KB, and a record at most 20', async () => {
    const sendRaw = (bytes) =>
      call(organiser, `POST /images?person_id=${lead.id}`, bytes, { 'Content-Type': 'image/jpeg' });
    for (const size of [500 * 1024 + 1, 5 * MB]) {
      assert.deepEqual(
        await refusal(organiser, 'POST /images', imageForm(lead.id, jpeg(size))),
        TOO_LARGE,
      );
      assert.equal((await sendRaw(jpeg(size))).status, 413);
    }
    assert.equal((await sendRaw(jpeg(500 * 1024))).status, 200);
    await atOnce(19, () => upload(organiser, lead.id, jpeg(500 * 1024)));
    assert.deepEqual(await refusal(organiser, 'POST /images', imageForm(lead.id)), [
      422,
      'too_many_images',
    ]);
  });

  await t.test('uploads that were abandoned do not hold up the next', async () => {
    const headers = { Authorization: `Bearer ${organiser.token}`, 'Content-Length': 5000 };
    const kinds = [
      ['/sync/push', { 'Content-Type': 'application/json' }, '{'],
      [
        '/sync/push',
        { 'Content-Type': 'application/json', ...GZIP },
        gzipSync('{"items":[]}').subarray(0, 12),
      ],
      ['/images', { 'Content-Type': 'multipart/form-data; boundary=x' }, '--x\r\n'],
    ];
    for (const [route, ownHeaders, start] of kinds) {
      const requests = Array.from({ length: 6 }, () =>
        http
          .request(server.url + route, { method: 'POST', headers: { ...headers, ...ownHeaders } })
          .on('error', () => {}),
      );
      await Promise.all(
        requests.map((request) => new Promise((sent) => request.write(start, sent))),
      );
      for (let turn = 0; turn < 5; turn += 1) await ok(organiser, 'GET /health');
      requests.forEach((request) => request.destroy());
      await save(organiser, newLead());
    }
  });

  assert.equal((await server.stop()).code, 0);
});
