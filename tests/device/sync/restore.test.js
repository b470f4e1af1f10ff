// After a restored backup, phones send their work again in whatever order they reconnect.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backUpOrganisation } from '../../support/serverRows.js';
import { FAIR, lead, openRig, sync, useServer } from './rig.js';

const NUMBERS = ['+442079460001', '+442079460002', '+442079460003'];

const setUp = useServer();

/** A lead of Sam's that a backup holds. */
async function backUpOneLead(t) {
  const scene = await setUp(t, { sam: {} });
  const { organiser, sam, server, orgId } = scene;
  const { id } = await sam.people.create(lead('Noor', { phone: NUMBERS[0] }));
  await sync(sam, organiser);
  return { ...scene, id, restore: await backUpOrganisation(server, orgId) };
}

test('an older edit that is sent again leaves a number that was corrected since', async (t) => {
  const { organiser, sam, id, restore, stored } = await backUpOneLead(t);
  await sam.edit(id, { phone: NUMBERS[1], company: 'Tarn' });
  await sync(sam);
  await restore();
  await sync(organiser);
  await organiser.edit(id, { phone: NUMBERS[2] });
  await sync(organiser, sam);

  const [{ phone, phone_norm, company }] = await stored('people');
  assert.deepEqual([phone, phone_norm, company], [NUMBERS[2], NUMBERS[2], 'Tarn']);
  const [{ type, detail }] = await stored('timeline_entries');
  assert.deepEqual([type, detail], ['declined', { values: { phone: NUMBERS[1] } }]);
});

test('edits that are sent again in reverse end as they first did', async (t) => {
  const { organiser, sam, id, restore, stored } = await backUpOneLead(t);
  await sam.edit(id, { phone: NUMBERS[1], status: 'won', deal_value_cents: 100 });
  await sync(sam, organiser);
  await organiser.edit(id, { phone: NUMBERS[0], status: 'contacted' });
  await sync(organiser);
  await restore();
  await sync(organiser, sam, organiser);

  const [{ phone, status }] = await stored('people');
  assert.deepEqual([phone, status], [NUMBERS[0], 'contacted']);
  assert.deepEqual(await organiser.problems(), []);
});

test('deletions hold against an older Undo, and against a capture that comes after them', async (t) => {
  const { organiser, sam, id, restore } = await backUpOneLead(t);
  const undo = await sam.people.remove(id);
  await undo();
  const later = await sam.people.create(lead('Ilka'));
  await sync(sam, organiser);
  await organiser.people.remove(later.id);
  await sync(organiser);
  await restore();
  await sync(organiser);
  await organiser.people.remove(id);
  await sync(organiser, sam, organiser, sam);

  assert.deepEqual([await sam.names(), await organiser.names()], [[], []]);
  assert.deepEqual([await sam.problems(), await organiser.problems()], [[], []]);
  assert.ok(!organiser.heard.includes('noAccess'));
});

test('work that is sent again before its record or its event follows them', async (t) => {
  const { organiser, sam, restore } = await backUpOneLead(t);
  const event = await organiser.events.create(FAIR);
  const theirs = await organiser.people.create(lead('Ilka', { assignee_id: sam.id }));
  await sync(organiser, sam);
  await sam.people.logFollowUp(theirs.id, { type: 'call', outcome: 'Wants a demo' });
  const own = await sam.people.create(lead('Tomo', { event_id: event.id }));
  await sync(sam);
  await restore();
  await sync(sam, organiser, sam, organiser);

  assert.equal((await organiser.people.timeline(theirs.id))[0].outcome, 'Wants a demo');
  assert.equal((await organiser.people.get(own.id)).event_id, event.id);
  assert.deepEqual(await sam.problems(), []);
});

/** The organiser's unsent edit has reached the restored server before Sam's lead is back. */
async function editThatComesEarly(t) {
  const { organiser, sam, restore, stored } = await backUpOneLead(t);
  const { id } = await sam.people.create(lead('Ilka'));
  await sync(sam, organiser);
  await organiser.sync.setOnline(false);
  await organiser.edit(id, { company: 'Tarn' });
  await restore();

  await sync(organiser);
  const company = async () => (await stored('people')).find((person) => person.id === id).company;
  return { organiser, sam, company };
}

test('unsent work that arrives before its record is back follows it', async (t) => {
  const { organiser, sam, company } = await editThatComesEarly(t);
  const [{ last_error }] = await organiser.problems();
  assert.match(last_error, /restored from a backup/);
  await organiser.disk.run("UPDATE outbox SET last_error = 'In other words'");
  await sync(sam, organiser, organiser);
  assert.deepEqual([await company(), await organiser.problems()], ['Tarn', []]);
});

test('so does such work in a version 2 store', async (t) => {
  const { organiser, sam, company } = await editThatComesEarly(t);
  const { account, disk } = organiser;
  await organiser.close();
  await disk.exec(`PRAGMA user_version = 2; UPDATE outbox SET state = 'denied', last_error =
    'The server was restored from a backup. This goes again by itself if its record comes back to you.'`);

  const updated = await openRig(t, account, { disk });
  assert.deepEqual([await updated.names(), (await updated.problems()).length], [['Noor'], 1]);
  await sync(sam, updated, updated);
  assert.deepEqual([await company(), await updated.problems()], ['Tarn', []]);
});

test('work that was denied before a restore waits for its author, though its record is back', async (t) => {
  const { organiser, sam, id, restore, stored } = await backUpOneLead(t);
  await sam.edit(id, { company: 'Tarn' });
  await organiser.people.remove(id);
  await sync(organiser, sam);
  await restore();
  await sync(sam, sam);

  const [{ company }] = await stored('people');
  assert.deepEqual(
    [company, await sam.names(), (await sam.problems()).length],
    [null, ['Noor'], 1],
  );
});

test('an unsent capture keeps an event that is yet to come back', async (t) => {
  const { organiser, sam, restore } = await backUpOneLead(t);
  const event = await organiser.events.create({ ...FAIR, currency: 'SEK' });
  await sync(organiser, sam);
  const won = { event_id: event.id, status: 'won', deal_value_cents: 900 };
  const { id } = await sam.people.create(lead('Tomo', won));
  await restore();
  await sync(sam, organiser);

  const { event_id, deal_currency } = await organiser.people.get(id);
  assert.deepEqual([event_id, deal_currency], [event.id, 'SEK']);
});

test('additions to a list and removals from it end as they first did', async (t) => {
  const { organiser, sam, id, server, orgId, stored } = await backUpOneLead(t);
  await sam.edit(id, { tags: ['Buyer'] });
  await sync(sam);
  const restore = await backUpOrganisation(server, orgId);
  await sam.edit(id, { tags: ['Press', 'Hall 4'], other_phones: [NUMBERS[1]] });
  await sync(sam, organiser);
  await organiser.edit(id, { tags: ['Hall 4', 'Buyer'], other_phones: [] });
  await sync(organiser);
  await restore();
  await sync(organiser, sam);

  const [{ tags, other_phones, field_times }] = await stored('people');
  assert.deepEqual([tags.sort(), other_phones], [['Buyer', 'Hall 4'], []]);
  assert.doesNotMatch(JSON.stringify(field_times), /Press|2079460002/);
});

/** Since the backup, Sam has worked on the organiser's lead, which has then left his phone. */
async function workOnLeadThatLeaves(t) {
  const { organiser, sam, server, orgId, stored } = await setUp(t, { sam: {} });
  const values = { assignee_id: sam.id, tags: ['Buyer', 'Press'] };
  const { id } = await organiser.people.create(lead('Ilka', values));
  await sync(organiser, sam);
  const restore = await backUpOrganisation(server, orgId);
  await sam.edit(id, { job_title: 'Head of Sales', tags: ['Buyer', 'Hall 4'] });
  await sam.people.logFollowUp(id, { type: 'call', outcome: 'Wants a demo' });
  await sync(sam, organiser);
  await organiser.edit(id, { assignee_id: null });
  await sync(organiser, sam);
  await restore();
  return { organiser, sam, stored };
}

test('what was typed for a colleague’s record comes back after it has left the phone', async (t) => {
  const { organiser, sam, stored } = await workOnLeadThatLeaves(t);
  await sync(sam, organiser, sam);

  const [{ job_title, tags }] = await stored('people');
  assert.deepEqual([job_title, tags], ['Head of Sales', ['Buyer', 'Hall 4']]);
  assert.equal((await stored('follow_ups'))[0].outcome, 'Wants a demo');
  assert.deepEqual([await sam.names(), await sam.problems()], [[], []]);
});

test('it stands in More if the record has been taken away again by then', async (t) => {
  const { organiser, sam } = await workOnLeadThatLeaves(t);
  await sync(organiser, sam);

  assert.deepEqual(
    (await sam.problems()).map(({ payload }) => payload.changes ?? payload.outcome),
    [{ job_title: 'Head of Sales', tags: ['Hall 4'] }, 'Wants a demo'],
  );
});
