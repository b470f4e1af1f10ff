// What the phone says while sync fails, and how soon it notices that the server is well again.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HEADERS } from '@lead-capture/core';
import { foreignPage, forward, isPush, isUpload, serverFailure } from '../../support/wire.js';
import { deadLink, failing, lead, newCard, openRig, sync, useServer } from './rig.js';

const MINUTE = 60_000;

const setUp = useServer();

const answering500 = (matches) => failing(matches, async (config) => serverFailure(config));

async function troubleOf(phone) {
  const { failedStep, lastError, nextTryAt } = await phone.sync.status();
  const seconds = nextTryAt && (Date.parse(nextTryAt) - phone.clock.now()) / 1000;
  return [failedStep, lastError, seconds];
}

const attemptsOf = async (phone) => (await phone.outbox.list()).waiting[0].attempts;

/** An online phone whose `socket` handlers the test calls. */
async function withSocket(t, { account, disk }) {
  const socket = {};
  const openSocket = (handlers) => Object.assign(socket, handlers, { reconnect() {}, close() {} });
  const phone = await openRig(t, account, { disk, openSocket });
  await phone.sync.setOnline(true);
  socket.onConnect();
  await phone.sync.idle();
  return Object.assign(phone, { socket });
}

test('while pushes fail and pulls work, the status names the failure and the next try', async (t) => {
  const { organiser, stored } = await setUp(t);
  const phone = await withSocket(t, organiser);
  phone.link = answering500(isPush);
  await phone.people.create(lead('Noor'));
  await phone.sync.idle();
  await phone.wait(5_000 + 30_000 + 2 * MINUTE);

  phone.socket.onChanged();
  await phone.sync.idle();
  assert.deepEqual(await troubleOf(phone), ['push', 'The server has a problem.', 600]);
  await phone.wait(5 * MINUTE);
  assert.equal(await attemptsOf(phone), 4);

  phone.link = forward;
  await phone.wait(MINUTE);
  assert.equal((await stored('people')).length, 1);
  assert.deepEqual(await troubleOf(phone), [null, null, null]);
});

test('a socket that comes back sends what waits, and uses up no attempt', async (t) => {
  const { organiser, stored } = await setUp(t);
  const phone = await withSocket(t, organiser);
  phone.link = deadLink;
  await phone.people.create(lead('Noor'));
  await phone.sync.idle();
  for (const link of [answering500(isPush), forward]) {
    assert.equal(await attemptsOf(phone), 1);
    phone.link = link;
    phone.socket.onConnect();
    await phone.sync.idle();
  }
  assert.equal((await stored('people')).length, 1);
});

test('a card that fails says so, and goes as soon as the server answers', async (t) => {
  const { organiser, stored } = await setUp(t);
  const phone = await withSocket(t, organiser);
  phone.link = answering500(isUpload);
  await phone.people.create(lead('Noor'), { image: newCard() });
  await phone.sync.idle();
  assert.deepEqual(await troubleOf(phone), ['upload', 'The server has a problem.', 5]);

  phone.link = forward;
  phone.socket.onChanged();
  await phone.sync.idle();
  assert.equal((await stored('images')).length, 1);
  assert.deepEqual(await troubleOf(phone), [null, null, null]);
});

test('with no room on the server, cards wait as long as it asks and records still go', async (t) => {
  const { organiser, stored } = await setUp(t);
  const phone = await withSocket(t, organiser);
  const error = { code: 'no_room', message: 'The server is nearly full.', retry_after: 600 };
  phone.link = failing(isUpload, async (config) => ({
    config,
    status: 507,
    headers: { [HEADERS.server.toLowerCase()]: '1' },
    data: JSON.stringify({ error }),
  }));
  for (const name of ['Noor', 'Ilka']) {
    await phone.people.create(lead(name), { image: newCard() });
    await phone.sync.idle();
  }
  assert.equal((await stored('people')).length, 2);
  assert.deepEqual(await troubleOf(phone), ['upload', error.message, 600]);

  await phone.wait(100 * MINUTE);
  assert.equal(phone.requests.filter(isUpload).length, 11);
  assert.deepEqual(await phone.counts(), { pending: 2, failed: 0 });
  phone.link = forward;
  await phone.wait(10 * MINUTE);
  assert.equal((await stored('images')).length, 2);
});

test('a proxy’s 502 is not blamed on the Wi-Fi, and a sign-in page’s 511 is', async (t) => {
  const { organiser: phone } = await setUp(t);
  phone.link = async (config) => foreignPage(config, 502);
  assert.equal(await phone.trySync(), 'The server is down or restarting (error 502 from a proxy).');
  phone.link = async (config) => foreignPage(config, 511);
  assert.match(await phone.trySync(), /Wi-Fi sign-in page/);
});

test('a conflict is announced only when the change went in', async (t) => {
  const { organiser, sam } = await setUp(t, { sam: {} });
  const { id } = await sam.people.create(lead('Noor'));
  await sync(sam, organiser);
  await sam.edit(id, { status: 'qualified' });
  await organiser.edit(id, { status: 'lost' });
  await sync(organiser, sam);
  assert.equal((await sam.problems()).length, 1);
  assert.ok(!sam.heard.includes('conflict'));
});
