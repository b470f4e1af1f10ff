import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { settle } from '../../support/fakeClock.js';
import {
  foreignPage,
  forward,
  isPush,
  isUpload,
  pushedItems,
  serverFailure,
  timedOut,
} from '../../support/wire.js';
import { deadLink, failing, FAIR, lead, losingReply, newCard, sync, useServer } from './rig.js';

const MINUTE = 60_000;
const UNTIL_EIGHTH_ATTEMPT = 5_000 + 30_000 + 2 * MINUTE + 4 * 10 * MINUTE;

const setUp = useServer();

async function useUpAttempts(phone, link = deadLink) {
  phone.link = link;
  await phone.sync.setOnline(true);
  await phone.wait(UNTIL_EIGHTH_ATTEMPT);
}

test('retries wait 5 s, 30 s, 2 min, then 10 min, and the eighth failure marks the item', async (t) => {
  const { organiser: phone } = await setUp(t);
  const { id } = await phone.people.create(lead('Noor'));
  await useUpAttempts(phone);
  await phone.wait(60 * MINUTE);

  const times = phone.pushes().map(({ at }) => at);
  const seconds = times.slice(1).map((time, index) => (time - times[index]) / 1000);
  assert.deepEqual(seconds, [5, 30, 120, 600, 600, 600, 600]);
  assert.deepEqual(await phone.counts(), { pending: 0, failed: 1 });
  const [{ label, state, attempts }] = await phone.problems();
  assert.deepEqual([label, state, attempts], ['Noor', 'failed', 8]);
  assert.equal((await phone.people.get(id)).unsent, 'failed');
});

test('the lists hear of each failed attempt, which may change a row’s mark', async (t) => {
  const { organiser: phone } = await setUp(t);
  await phone.people.create(lead('Noor'));
  phone.link = deadLink;
  phone.heard.length = 0;
  await phone.trySync();
  assert.ok(phone.heard.includes('records'));
});

test('a failed item and its card go by themselves once the server answers', async (t) => {
  const { organiser: phone, stored } = await setUp(t);
  await phone.people.create(lead('Noor'), { image: newCard() });
  await useUpAttempts(phone);
  phone.link = forward;
  await phone.wait(MINUTE);

  assert.deepEqual(await phone.counts(), { pending: 0, failed: 0 });
  assert.equal((await stored('images')).length, 1);
});

test('a card that failed eight times goes by itself too, and never delays a record', async (t) => {
  const { organiser: phone, stored } = await setUp(t);
  await phone.people.create(lead('Noor'), { image: newCard() });
  phone.link = failing(isUpload);
  await phone.sync.setOnline(true);
  await phone.sync.idle();
  await phone.people.create(lead('Ilka'));
  await phone.sync.idle();
  assert.equal((await stored('people')).length, 2);

  await phone.wait(UNTIL_EIGHTH_ATTEMPT);
  assert.deepEqual(await phone.counts(), { pending: 0, failed: 1 });
  phone.link = forward;
  await phone.wait(10 * MINUTE);
  assert.equal((await stored('images')).length, 1);
});

test('time with no network, and saving during a wait, use up no attempts', async (t) => {
  const { organiser: phone } = await setUp(t);
  await phone.people.create(lead('Noor'));
  await phone.wait(24 * 60 * MINUTE);
  assert.deepEqual(phone.pushes(), []);

  phone.link = () => {
    phone.sync.setOnline(false);
    return deadLink();
  };
  await phone.sync.setOnline(true);
  assert.equal((await phone.outbox.list()).waiting[0].attempts, 0);

  phone.link = deadLink;
  await phone.sync.setOnline(true);
  for (const name of ['Ilka', 'Tomo']) await phone.people.create(lead(name));
  await phone.sync.idle();
  assert.deepEqual(
    (await phone.outbox.list()).waiting.map(({ attempts }) => attempts),
    [1, 0, 0],
  );
});

test('app focus and Sync now skip the wait', async (t) => {
  const { organiser: phone } = await setUp(t);
  await phone.people.create(lead('Noor'));
  phone.link = deadLink;
  await phone.sync.setOnline(true);
  await phone.sync.setForeground(true);
  await phone.sync.now();
  assert.equal(phone.pushes().length, 3);
});

test('a request is given up after 15 s, even when its transport never times out', async (t) => {
  const { organiser: phone } = await setUp(t);
  await phone.people.create(lead('Noor'));
  const stall = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  phone.link = failing(isPush, stall);
  phone.sync.setOnline(true);
  await settle();
  const lastError = async () => (await phone.outbox.list()).waiting[0].last_error;

  await phone.clock.advance(14_999);
  assert.equal(await lastError(), null);
  await phone.wait(1);
  assert.equal(await lastError(), 'The server took too long to answer.');
});

test('a batch that timed out gets smaller until the link carries it, in order', async (t) => {
  const { organiser: phone, stored } = await setUp(t);
  const names = Array.from({ length: 40 }, (_, index) => `Visitor${index}`);
  for (const name of names) await phone.people.create(lead(name));
  const carried = [];
  phone.link = failing(isPush, async (config) => {
    const items = pushedItems(config);
    if (items.length > 12) throw timedOut();
    carried.push(...items.map(({ payload }) => payload.first_name));
    await phone.clock.advance(items.length * 1000);
    return forward(config);
  });
  await phone.sync.setOnline(true);
  await phone.wait(5_000);

  assert.deepEqual(carried, names);
  assert.equal((await stored('people')).length, 40);
});

test('long notes make shorter batches, which travel compressed', async (t) => {
  const { organiser: phone, stored } = await setUp(t);
  for (let index = 0; index < 100; index++) {
    await phone.people.create(
      lead(`Visitor${index}`, { notes: randomBytes(2000).toString('hex') }),
    );
  }
  await sync(phone);
  assert.equal(phone.pushes().length, 2);
  assert.ok(phone.pushes().every(({ data }) => data.byteLength < 200_000));
  assert.equal((await stored('people')).length, 100);
});

test('an item that the server always fails on holds up no other', async (t) => {
  const { organiser: phone, stored } = await setUp(t);
  for (const name of ['Poison', 'Noor']) await phone.people.create(lead(name));
  const hasPoison = (config) =>
    isPush(config) && JSON.stringify(pushedItems(config)).includes('Poison');
  await useUpAttempts(
    phone,
    failing(hasPoison, async (config) => serverFailure(config)),
  );
  await phone.people.create(lead('Ilka'));
  await phone.sync.idle();

  assert.deepEqual((await stored('people')).map(({ first_name }) => first_name).sort(), [
    'Ilka',
    'Noor',
  ]);
  assert.deepEqual(await phone.counts(), { pending: 0, failed: 1 });
});

test('a lead that overtakes its failed event keeps it', async (t) => {
  const { organiser: phone, stored } = await setUp(t);
  const event = await phone.events.create(FAIR);
  await useUpAttempts(phone);
  await phone.sync.setOnline(false);
  await phone.people.create(lead('Noor', { event_id: event.id }));
  phone.link = forward;
  await sync(phone);
  assert.equal((await stored('people'))[0].event_id, event.id);
});

test('a Wi-Fi sign-in page acknowledges nothing, removes nothing and signs nobody out', async (t) => {
  const { organiser: phone } = await setUp(t);
  await phone.people.create(lead('Noor'));
  await sync(phone);
  await phone.people.create(lead('Ilka'));
  for (const status of [200, 302, 401, 403]) {
    phone.link = async (config) => foreignPage(config, status);
    assert.match(await phone.trySync(), /Wi-Fi sign-in page/);
  }
  assert.deepEqual(await phone.names(), ['Ilka', 'Noor']);
  assert.deepEqual(await phone.counts(), { pending: 1, failed: 0 });
  assert.ok(!phone.heard.includes('signedOut') && !phone.heard.includes('noAccess'));
});

test('a third quick capture that meets an HTML 403 stays, and arrives with the retry', async (t) => {
  const { organiser: phone, stored } = await setUp(t);
  const isThirdPush = (config) => isPush(config) && phone.pushes().length === 3;
  phone.link = failing(isThirdPush, async (config) => foreignPage(config, 403));
  await phone.sync.setOnline(true);
  for (const name of ['Ilka', 'Noor', 'Tomo']) {
    await phone.people.create(lead(name));
    await phone.sync.idle();
  }
  assert.equal((await phone.names()).length, 3);
  assert.equal((await stored('people')).length, 2);

  await phone.wait(5_000);
  assert.equal((await stored('people')).length, 3);
  assert.ok(!phone.heard.includes('noAccess'));
});

test('records with photos arrive once when the first two replies to each request are lost', async (t) => {
  const { organiser: phone, stored } = await setUp(t);
  for (const name of ['Ilka', 'Noor', 'Tomo']) {
    const { id } = await phone.people.create(lead(name), { image: newCard() });
    if (name !== 'Tomo') await phone.people.logFollowUp(id, { type: 'call', outcome: 'Called' });
  }
  const tries = new Map();
  function isFirstOrSecondTry({ url, params }) {
    const key = `${url} ${params?.person_id}`;
    tries.set(key, (tries.get(key) ?? 0) + 1);
    return tries.get(key) <= 2;
  }
  phone.link = failing(isFirstOrSecondTry, losingReply);
  await phone.sync.setOnline(true);
  await phone.wait(10 * MINUTE);

  const people = await stored('people');
  assert.deepEqual(
    [people.length, (await stored('follow_ups')).length, (await stored('images')).length],
    [3, 2, 3],
  );
  assert.ok(people.every(({ possible_duplicate }) => !possible_duplicate));
  assert.deepEqual(await phone.counts(), { pending: 0, failed: 0 });
});
