import assert from 'node:assert/strict';
import { test } from 'node:test';
import { forward, isPush } from '../../support/wire.js';
import { failing, FAIR, lead, losingReply, sync, useServer, withoutPulls } from './rig.js';

const CALL = { type: 'call', outcome: 'Wants a demo' };

const setUp = useServer();

/** A lead of Sam's that the organiser has too. */
async function shareLead(t, values) {
  const scene = await setUp(t, { sam: {} });
  const { id } = await scene.sam.people.create(lead('Noor', values));
  await sync(scene.sam, scene.organiser);
  return { ...scene, id };
}

test('a record and its outbox item are stored together or not at all', async (t) => {
  const { organiser: phone } = await setUp(t);
  await phone.disk.exec(
    "CREATE TRIGGER disk_full BEFORE INSERT ON outbox BEGIN SELECT raise(ABORT, 'disk is full'); END",
  );
  await assert.rejects(phone.people.create(lead('Noor')), /phone is full/);
  assert.deepEqual(await phone.names(), []);
});

test('a pull never overwrites an edit that is still queued', async (t) => {
  const { organiser, sam, id } = await shareLead(t);
  await sam.edit(id, { company: 'Brightkeel' });
  await organiser.edit(id, { company: 'Keldan', job_title: 'Buyer' });
  await sync(organiser);
  sam.link = failing(isPush);
  await sam.trySync();

  const { company, job_title, unsent } = await sam.people.get(id);
  assert.deepEqual([company, job_title, unsent], ['Brightkeel', 'Buyer', 'pending']);
});

test('a stale edit is reapplied: the last writer wins each field, and tags merge', async (t) => {
  const { organiser, sam, id } = await shareLead(t, { tags: ['press', 'demo'] });
  await sam.edit(id, { company: 'Brightkeel', tags: ['press', 'price'] });
  await organiser.edit(id, { company: 'Keldan', job_title: 'Buyer', tags: ['demo', 'vip'] });
  await sync(organiser, sam, organiser);

  assert.ok(sam.heard.includes('conflict'));
  for (const phone of [sam, organiser]) {
    const { company, job_title, tags } = await phone.people.get(id);
    assert.deepEqual([company, job_title, tags], ['Brightkeel', 'Buyer', ['vip', 'price']]);
  }
});

test('notes that an edit overwrote unseen are kept on the timeline', async (t) => {
  const { organiser, sam, id } = await shareLead(t);
  await sam.edit(id, { notes: 'Wants a demo' });
  await organiser.edit(id, { notes: 'Budget signed' });
  await sync(organiser, sam);
  assert.equal((await sam.people.get(id)).notes, 'Wants a demo');
  assert.deepEqual(
    (await sam.people.timeline(id)).map(({ detail }) => detail),
    [{ notes: 'Budget signed' }],
  );
});

test('a user’s own changes never conflict, though no pull comes between them', async (t) => {
  const { organiser: phone, stored } = await setUp(t);
  phone.link = withoutPulls;
  const { id } = await phone.people.create(lead('Noor'));
  const changes = [
    () => phone.edit(id, { company: 'Brightkeel' }),
    () => phone.people.logFollowUp(id, CALL),
    () => phone.edit(id, { company: 'Keldan' }),
    () => phone.people.convert(id, { deal_value_cents: 0 }),
    async () => phone.edit((await phone.people.get(id)).contact_id, { job_title: 'Buyer' }),
    () => phone.edit(id, { job_title: 'Buyer' }),
  ];
  for (const change of changes) {
    await change();
    await phone.trySync();
  }
  assert.ok(!phone.heard.includes('conflict'));
  assert.deepEqual(
    (await stored('people')).map(({ job_title }) => job_title),
    ['Buyer', 'Buyer'],
  );
});

test('an edit does not conflict with the one before it, whose reply was lost', async (t) => {
  const { sam, id, stored } = await shareLead(t);
  await sam.edit(id, { company: 'Brightkeel' });
  sam.link = losingReply;
  await sam.trySync();
  await sam.edit(id, { company: 'Keldan' });
  sam.link = forward;
  await sync(sam);
  assert.ok(!sam.heard.includes('conflict'));
  assert.equal((await stored('people'))[0].company, 'Keldan');
});

test('an edit sent twice does not undo what a colleague wrote in between', async (t) => {
  const { organiser, sam, id } = await shareLead(t);
  await sam.edit(id, { company: 'Brightkeel' });
  sam.link = losingReply;
  await sam.trySync();
  await sync(organiser);
  await organiser.edit(id, { company: 'Keldan' });
  sam.link = forward;
  await sync(organiser, sam);
  assert.equal((await sam.people.get(id)).company, 'Keldan');
});

test('an edit to a record deleted meanwhile does not bring it back, and stays in More', async (t) => {
  const { organiser, sam, id } = await shareLead(t);
  await sam.edit(id, { notes: 'Typed offline' });
  await organiser.people.remove(id);
  await sync(organiser, sam, organiser);

  assert.deepEqual([await sam.names(), await organiser.names()], [[], []]);
  const [{ payload, last_error }] = await sam.problems();
  assert.deepEqual(
    [payload.changes.notes, last_error],
    ['Typed offline', 'This record was deleted meanwhile.'],
  );
});

test('a capture is accepted without an event or an assignee that has gone', async (t) => {
  const { organiser, mona, sam, stored } = await setUp(t, {
    mona: { role: 'manager' },
    sam: { manager: 'mona' },
  });
  const event = await organiser.events.create(FAIR);
  await sync(organiser, mona);
  await mona.people.create(lead('Noor', { event_id: event.id, assignee_id: sam.id }));
  await organiser.events.remove(event.id);
  await organiser.api.dismissMember(sam.id);
  await sync(organiser, mona);

  const [{ event_id, assignee_id }] = await stored('people');
  assert.deepEqual([event_id, assignee_id], [null, null]);
});

test('Undo brings back a record and its timeline after the delete has synced', async (t) => {
  const { organiser, sam, id } = await shareLead(t);
  await sam.people.logFollowUp(id, CALL);
  const undo = await sam.people.remove(id);
  await sync(sam, organiser);
  await undo();
  assert.deepEqual(await sam.names(), ['Noor']);
  await sync(sam, organiser);
  for (const phone of [sam, organiser])
    assert.equal((await phone.people.timeline(id))[0].outcome, CALL.outcome);
});

test('an Undo that is still queued outlives the pull that reports the delete', async (t) => {
  const { sam, id } = await shareLead(t);
  const undo = await sam.people.remove(id);
  sam.link = withoutPulls;
  await sam.trySync();
  await undo();
  sam.link = failing(isPush);
  await sam.trySync();
  assert.deepEqual(await sam.names(), ['Noor']);
});
