// What the phone says while sync fails, and how soon it notices that the server is well again.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HEADERS } from '@lead-capture/core';
import { foreignPage, forward, isPush, isUpload, serverFailure } from '../../support/wire.js';
import { deadLink, failing, lead, losingReply, newCard, openRig, sync, useServer } from './rig.js';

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

/** Offline, Sam merges a new capture into his lead and logs a follow-up there. */
async function mergeAndFollowUp(t, meanwhile) {
  const { organiser, sam, stored } = await setUp(t, { sam: {} });
  const known = await sam.people.create(lead('Noor'));
  await sync(sam, organiser);
  const merged = await sam.people.create(lead('Noor', { notes: 'Again' }), { mergeInto: known });
  assert.equal(merged.id, known.id);
  await sam.people.logFollowUp(known.id, { type: 'meeting', outcome: 'New project' });
  assert.equal((await sam.people.timeline(known.id))[0].outcome, 'New project');
  await organiser.edit(known.id, meanwhile);
  await sync(organiser, sam);
  const [{ person_id }] = await stored('follow_ups');
  return { sam, known, followedUp: await sam.people.get(person_id) };
}

test('a merge that a closed lead declines is announced, and the follow-up stays with the capture', async (t) => {
  const { sam, known, followedUp } = await mergeAndFollowUp(t, { status: 'lost' });
  assert.notEqual(followedUp.id, known.id);
  assert.deepEqual([followedUp.notes, followedUp.status], ['Again', 'contacted']);
  assert.equal(sam.heard.filter((type) => type === 'mergeDeclined').length, 1);
});

test('a merge that holds takes the follow-up along, and is no news', async (t) => {
  const { sam, known, followedUp } = await mergeAndFollowUp(t, { company: 'Noor & Co' });
  assert.deepEqual([followedUp.id, followedUp.notes], [known.id, 'Again']);
  assert.ok(!sam.heard.includes('mergeDeclined'));
});

test('a discarded item that the server had applied is announced, and no other', async (t) => {
  const { organiser: phone } = await setUp(t);
  const announced = [];
  phone.subscribe(({ type, labels }) => type === 'discardedTooLate' && announced.push(...labels));
  for (const [name, link] of [
    ['Noor', losingReply],
    ['Ilka', deadLink],
  ]) {
    await phone.people.create(lead(name));
    phone.link = link;
    for (let attempt = 0; attempt < 8; attempt++) await phone.trySync();
    await phone.outbox.discard((await phone.problems())[0].id);
  }
  assert.deepEqual(await phone.names(), []);

  phone.link = forward;
  await sync(phone, phone);
  assert.deepEqual([await phone.names(), announced], [['Noor'], ['Noor']]);
});
