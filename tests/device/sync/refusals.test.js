import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lead, sync, useServer } from './rig.js';

const CALL = { type: 'call', outcome: 'Wants a demo' };
const WON = { status: 'won', deal_value_cents: 500_000 };

const setUp = useServer();

/** `editor` makes `changes` offline to a lead of Sam's, which a manager marks lost meanwhile. */
async function meetLostLead(t, editor, changes) {
  const scene = await setUp(t, { mona: { role: 'manager' }, sam: { manager: 'mona' } });
  const { organiser, mona, sam } = scene;
  const { id } = await sam.people.create(lead('Noor'));
  await sync(sam, mona, organiser);
  await scene[editor].edit(id, changes);
  await scene[editor].people.logFollowUp(id, CALL);
  await mona.edit(id, { status: 'lost', notes: 'No budget', tags: ['press'] });
  await sync(mona, scene[editor]);
  const [problem, ...others] = await scene[editor].problems();
  assert.deepEqual(others, []);
  return { ...scene, id, problem };
}

const earlierNotes = async (stored) =>
  (await stored('timeline_entries')).flatMap(({ detail }) => detail.notes ?? []);

test('a refused status waits alone: the note, the tag and later work arrive', async (t) => {
  const changes = { status: 'qualified', notes: 'Wants a demo', tags: ['demo'] };
  const { sam, id, problem, stored } = await meetLostLead(t, 'sam', changes);
  assert.match(problem.last_error, /already lost/);
  assert.deepEqual(problem.payload.changes, { status: 'qualified' });
  assert.equal((await stored('follow_ups')).length, 1);

  await assert.rejects(sam.outbox.revise(problem.id, problem.form.values), /already lost/);
  await sam.outbox.revise(problem.id, { ...problem.form.values, status: 'lost', company: 'Tarn' });
  await sync(sam);
  const { status, notes, tags, company } = await sam.people.get(id);
  assert.deepEqual(
    [status, notes, tags, company],
    ['lost', 'Wants a demo', ['press', 'demo'], 'Tarn'],
  );
  assert.deepEqual(await earlierNotes(stored), ['No budget']);
  assert.deepEqual(await sam.counts(), { pending: 0, failed: 0 });
});

test('Edit of an item that was refused whole keeps what a colleague wrote meanwhile', async (t) => {
  const { organiser, sam, stored } = await setUp(t, { sam: {} });
  const { id } = await sam.people.create(lead('Noor'));
  await sync(sam, organiser);
  await sam.edit(id, { notes: 'Wants a demo', tags: ['demo'] });
  await organiser.edit(id, { notes: 'No budget', tags: ['press'] });
  const undo = await organiser.people.remove(id);
  await sync(organiser, sam);
  await undo();
  await sync(organiser, sam);

  const [{ id: itemId, form }] = await sam.problems();
  await sam.outbox.revise(itemId, { ...form.values, tags: ['demo', 'vip'] });
  await sync(sam);
  assert.deepEqual((await sam.people.get(id)).tags, ['press', 'demo', 'vip']);
  assert.deepEqual(await earlierNotes(stored), ['No budget']);
});

test('Save in the form of a refused item leaves what arrived while it was open', async (t) => {
  const { mona, sam, id, problem } = await meetLostLead(t, 'sam', { status: 'qualified' });
  await mona.edit(id, { notes: 'Budget found' });
  await sync(mona, sam);
  await sam.outbox.revise(problem.id, { ...problem.form.values, status: 'lost' }, problem.form);
  await sync(sam);
  assert.equal((await sam.people.get(id)).notes, 'Budget found');
});

for (const [name, resend] of Object.entries({
  Retry: (phone, { id }) => phone.outbox.retry(id),
  Edit: (phone, { id, form }) => phone.outbox.revise(id, form.values),
})) {
  test(`a refused win applies by ${name} once its author has reopened the lead`, async (t) => {
    const { organiser, id, stored } = await meetLostLead(t, 'organiser', WON);
    await organiser.edit(id, { status: 'contacted' });
    await resend(organiser, (await organiser.problems())[0]);
    await sync(organiser);
    const [{ status, deal_value_cents }] = await stored('people');
    assert.deepEqual({ status, deal_value_cents }, WON);
    assert.deepEqual(await organiser.counts(), { pending: 0, failed: 0 });
  });
}

test('Retry succeeds once a colleague has removed the reason', async (t) => {
  const { mona, sam, id, problem } = await meetLostLead(t, 'sam', { status: 'qualified' });
  await mona.edit(id, { status: 'contacted' });
  await sam.outbox.retry(problem.id);
  await sync(mona, sam);
  assert.equal((await sam.people.get(id)).status, 'qualified');
});

test('Discard drops only what was refused', async (t) => {
  const { sam, id, problem } = await meetLostLead(t, 'sam', { ...WON, company: 'Tarn' });
  await sam.outbox.discard(problem.id);
  const { status, company, deal_value_cents, unsent } = await sam.people.get(id);
  assert.deepEqual([status, company, deal_value_cents], ['lost', 'Tarn', null]);
  assert.ok(!unsent);
});

test('a capture whose assignee is refused arrives, and the assignment waits', async (t) => {
  const { organiser, mona, sam, stored } = await setUp(t, {
    mona: { role: 'manager' },
    sam: { manager: 'mona' },
  });
  await mona.people.create(lead('Noor', { assignee_id: sam.id, notes: 'Wants a demo' }));
  await organiser.api.changeMember(sam.id, { manager_id: null });
  await sync(mona);
  const [{ notes, assignee_id }] = await stored('people');
  assert.deepEqual([notes, assignee_id], ['Wants a demo', null]);
  assert.deepEqual((await mona.problems())[0].payload.changes, { assignee_id: sam.id });
});

test('work on the contact of a refused conversion waits for it, and follows its Retry', async (t) => {
  const { organiser, sam, stored } = await setUp(t, { sam: {} });
  const { id } = await sam.people.create(lead('Noor'));
  await sync(sam, organiser);
  const { contact_id } = await sam.people.convert(id, { deal_value_cents: 0 });
  await sam.edit(contact_id, { company: 'Tarn' });
  const undo = await organiser.people.remove(id);
  await sync(organiser, sam);
  assert.deepEqual(
    (await sam.outbox.list()).waiting.map(({ isHeld }) => isHeld),
    [true],
  );

  await undo();
  await sam.outbox.retry((await sam.problems())[0].id);
  await sync(organiser, sam);
  assert.equal((await stored('people')).find((one) => one.id === contact_id).company, 'Tarn');
});
