import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LEADS, settableClock, sync, withServer } from './phones.js';

const NOOR = { ...LEADS, first_name: 'Noor', phone: '020 7946 0555' };
const HOUR = 60 * 60 * 1000;

// A day, the instant that it starts, and its length in hours.
const DAYS = [
  ['America/Los_Angeles', '2026-03-08', '2026-03-08T08:00Z', 23],
  ['America/Los_Angeles', '2025-11-02', '2025-11-02T07:00Z', 25],
  ['Pacific/Auckland', '2025-09-28', '2025-09-27T12:00Z', 23],
  ['Pacific/Auckland', '2026-04-05', '2026-04-04T11:00Z', 25],
  ['Asia/Kolkata', '2025-12-31', '2025-12-30T18:30Z', 24],
];

const openPhones = withServer();

for (const [zone, day, start, hours] of DAYS) {
  const midnight = Date.parse(start);
  const nextMidnight = midnight + hours * HOUR;

  async function openThere(t) {
    process.env.TZ = zone;
    const clock = settableClock(midnight - HOUR);
    const { organiser: phone } = await openPhones(t, {}, { clock });
    return { clock, phone, lead: await phone.people.create({ ...NOOR, next_follow_up: day }) };
  }

  test(`in ${zone}, a lead is due for all of ${day} and overdue from midnight`, async (t) => {
    const { clock, phone, lead } = await openThere(t);
    await sync(phone);
    assert.equal((await phone.people.get(lead.id)).next_follow_up, day);

    const seen = [];
    for (const time of [midnight - 1, midnight, nextMidnight - 1, nextMidnight]) {
      clock.time = time;
      for (const due of ['today', 'overdue'])
        seen.push(await phone.people.count({ ...LEADS, due }));
    }
    assert.deepEqual(seen, [0, 0, 1, 0, 1, 0, 0, 1]);
  });

  test(`in ${zone}, follow-ups around ${day} count on the author's day, in order`, async (t) => {
    const { clock, phone, lead } = await openThere(t);
    async function log(time, values) {
      clock.time = time;
      await phone.people.logFollowUp(lead.id, { type: 'call', outcome: String(time), ...values });
      await sync(phone);
      return (await phone.people.get(lead.id)).next_follow_up;
    }
    assert.equal(await log(midnight - 1), day);
    assert.equal(await log(midnight), null);
    // Forty minutes apart, so that some fall in the hour that repeats or is skipped.
    const times = [1, 2, 3, 4, 5].map((step) => midnight + (step * 2 * HOUR) / 3);
    for (const time of times) await log(time);
    await log(nextMidnight + 23 * HOUR, { done_on: day });

    const calls = (await phone.people.timeline(lead.id)).filter(({ done_on }) => done_on === day);
    assert.deepEqual(calls.map(({ outcome }) => Number(outcome)).reverse(), [
      midnight,
      ...times,
      nextMidnight + 23 * HOUR,
    ]);
    assert.ok(Date.parse(calls[0].done_at) < nextMidnight);
  });
}
