import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NetworkError } from '@lead-capture/device';
import { openPhone } from '../../support/phone.js';
import { createTeam, startTestServer } from '../../support/server.js';
import { LEADS, sync } from './phones.js';

test('a call planned for yesterday is overdue, and the figures outlast the connection', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const phone = await openPhone((await createTeam(server)).organiser);
  t.after(() => phone.close());
  const lead = await phone.people.create({ ...LEADS, first_name: 'Noor', phone: '020 7946 0555' });
  const call = { type: 'call', outcome: 'Spoke', done_on: '2026-03-01', next_date: '2026-03-09' };
  await phone.people.logFollowUp(lead.id, call);
  await sync(phone);

  const range = { today: '2026-03-10' };
  const fetched = await phone.reports.pipeline('all', range);
  assert.deepEqual(
    [fetched.isCurrent, fetched.figures.overdue, fetched.figures.by_status.contacted],
    [true, 1, 1],
  );

  await server.restart(async () => {
    assert.deepEqual(await phone.reports.pipeline('all', range), { ...fetched, isCurrent: false });
    await assert.rejects(phone.reports.pipeline('never fetched', range), NetworkError);
  });
});
