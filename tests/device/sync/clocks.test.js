import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localDay } from '@lead-capture/core';
import { openPhone } from '../../support/phone.js';
import { lead, sync, useServer } from './rig.js';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const YEAR_2010 = Date.parse('2010-01-01') - Date.now();

const setUp = useServer();
const inDays = (days) => localDay(new Date(Date.now() + days * DAY));
const call = (days) => ({ type: 'call', outcome: 'Spoke', next_date: days && inDays(days) });

/** A phone whose clock runs `skew` ms ahead. `meet()` syncs it and takes it offline again. */
async function openSkewed(t, { account }, skew) {
  const clock = { skew, now: () => new Date(Date.now() + clock.skew), setTimeout, clearTimeout };
  const phone = await openPhone(account, { clock });
  t.after(phone.close);
  async function meet() {
    await phone.sync.setOnline(true);
    await phone.sync.setOnline(false);
  }
  return { ...phone, clock, meet };
}

/** A lead on two phones. The clock of `fast` is wrong from the start, or `onceOffline`. */
async function shareLead(t, skew, { onceOffline, values } = {}) {
  const { organiser, stored } = await setUp(t);
  const [fast, right] = [
    await openSkewed(t, organiser, onceOffline ? 0 : skew),
    await openSkewed(t, organiser, 0),
  ];
  const { id } = await right.people.create(lead('Noor', values));
  for (const phone of [right, fast]) await phone.meet();
  fast.clock.skew = skew;
  const nextDate = async () => (await stored('people'))[0].next_follow_up;
  return { id, fast, right, stored, nextDate };
}

const WAYS_TO_SET = {
  'a follow-up': (phone, id, days) => phone.people.logFollowUp(id, call(days)),
  'an edit': async (phone, id, days) =>
    phone.people.update(await phone.people.get(id), { next_follow_up: inDays(days) }),
};

for (const [first, setFirst] of Object.entries(WAYS_TO_SET)) {
  for (const [second, setSecond] of Object.entries(WAYS_TO_SET)) {
    test(`${second} sets the next date after ${first} on a fast phone, though that arrives last`, async (t) => {
      const { id, fast, right, nextDate } = await shareLead(t, 10 * MINUTE);
      await setFirst(fast, id, 35);
      await right.meet();
      await setSecond(right, id, 2);
      for (const phone of [right, fast]) await phone.meet();
      assert.equal(await nextDate(), inDays(2));
    });
  }
}

test('a clock that jumped a month ahead offline stores nothing in the future', async (t) => {
  const options = { onceOffline: true, values: { next_follow_up: inDays(7) } };
  const { id, fast, right, stored, nextDate } = await shareLead(t, 30 * DAY, options);
  await fast.people.logFollowUp(id, call());
  await fast.meet();
  assert.equal(await nextDate(), inDays(7));

  await fast.people.logFollowUp(id, { ...call(35), done_on: localDay(fast.clock.now()) });
  await fast.meet();
  await right.people.logFollowUp(id, call(2));
  await right.meet();
  assert.equal(await nextDate(), inDays(2));
  for (const { done_at, done_on } of await stored('follow_ups')) {
    assert.ok(Date.parse(done_at) <= Date.now() && done_on <= inDays(1));
  }
});

test('a phone whose clock is put right still counts its next action as the later', async (t) => {
  const { id, fast, nextDate } = await shareLead(t, DAY);
  await fast.people.logFollowUp(id, call(35));
  await fast.meet();
  fast.clock.skew = 0;
  await fast.people.logFollowUp(id, call(2));
  await fast.meet();
  assert.equal(await nextDate(), inDays(2));
});

for (const onceOffline of [false, true]) {
  test(`a capture on a clock that fell back to 2010 ${onceOffline ? 'offline' : 'online'} is today's`, async (t) => {
    const { id, fast } = await shareLead(t, YEAR_2010, { onceOffline });
    const later = await fast.people.create(lead('Ilka'));
    await fast.meet();
    assert.ok((await fast.sync.status()).clockOffset > 365 * DAY);
    const range = { today: inDays(0), from: inDays(-1), to: inDays(1) };
    assert.equal((await fast.api.reportOnPipeline(range)).by_status.new, 2);
    assert.equal((await fast.people.merge(later.id, id)).id, id);
  });
}

test('a phone that has never synced dates nothing before its user joined', async (t) => {
  const { organiser } = await setUp(t);
  const phone = await openSkewed(t, organiser, YEAR_2010);
  const { created_at } = await phone.people.create(lead('Noor'));
  assert.ok(created_at > organiser.account.member.created_at);
});

test('a next date that a follow-up replaced unseen goes to the timeline', async (t) => {
  const { organiser, sam, stored } = await setUp(t, { sam: {} });
  const { id } = await sam.people.create(lead('Noor'));
  await sync(sam, organiser);
  await organiser.edit(id, { next_follow_up: inDays(9) });
  await sync(organiser);
  await sam.wait(MINUTE);
  await sam.people.logFollowUp(id, call(2));
  await sync(sam);
  const [{ type, detail }] = await stored('timeline_entries');
  assert.deepEqual([type, detail], ['replaced', { values: { next_follow_up: inDays(9) } }]);
});
