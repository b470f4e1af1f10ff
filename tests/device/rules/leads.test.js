import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allowedMoves } from '@lead-capture/core';
import { statusMoves } from '../../support/statusMoves.js';
import { CONTACTS, LEADS, sync, withServer } from './phones.js';

const DAVIT = { first_name: 'Davit', email: 'davit@orla.example' };

const openPhones = withServer();
const ids = (records) => records.map(({ id }) => id);

async function saveAnyway(phone, values) {
  const shown = await phone.people.duplicates(values);
  assert.notDeepEqual(shown, []);
  return phone.people.create(values, { distinctFrom: shown.map(({ record }) => record.id) });
}

test('a phone offers and allows each role exactly its status moves, and the server agrees', async (t) => {
  const { team, ...phones } = await openPhones(t, { manager: { role: 'manager' }, staff: {} });
  for (const [role, phone] of Object.entries(phones)) {
    await phone.sync.setOnline(false);
    const expected = new Map();
    for (const { name, from, to, isAllowed } of statusMoves(role)) {
      const lead = await phone.people.create({ ...LEADS, ...DAVIT, ...from });
      assert.equal(allowedMoves(lead, team[role].member).includes(to.status), isAllowed, name);
      if (isAllowed) await phone.people.update(lead, to);
      else await assert.rejects(phone.people.update(lead, to), { status: 422 }, name);
      expected.set(lead.id, (isAllowed ? to : from).status);
    }
    await sync(phone);
    for (const [id, status] of expected) assert.equal((await phone.people.get(id)).status, status);
  }
});

test('a lead converts once from two offline phones, and both keep their work', async (t) => {
  const { organiser, sam } = await openPhones(t, { sam: {} });
  const lead = await sam.people.create({ ...LEADS, ...DAVIT });
  await sync(sam, organiser);
  for (const [phone, outcome] of [
    [sam, 'From Sam'],
    [organiser, 'From Olga'],
  ]) {
    await phone.sync.setOnline(false);
    const { contact_id } = await phone.people.convert(lead.id, { deal_value_cents: 100 });
    await phone.people.logFollowUp(contact_id, { type: 'note', outcome });
  }
  await sync(sam, organiser, sam);

  for (const phone of [sam, organiser]) {
    const contacts = await phone.people.list(CONTACTS);
    assert.deepEqual(
      contacts.map(({ converted_from }) => converted_from),
      [lead.id],
    );
    const outcomes = (await phone.people.timeline(contacts[0].id)).map(({ outcome }) => outcome);
    assert.deepEqual(outcomes.sort(), ['From Olga', 'From Sam']);
  }
});

test("deleting a lead's contact frees the lead to convert, and Undo brings the link back", async (t) => {
  const { organiser, sam } = await openPhones(t, { sam: {} });
  const lead = await sam.people.create({ ...LEADS, ...DAVIT });
  const { contact_id } = await sam.people.convert(lead.id, { deal_value_cents: 0 });
  await sync(sam, organiser);
  const undo = await organiser.people.remove(contact_id);
  await sync(organiser, sam);
  assert.equal((await sam.people.get(lead.id)).converted_at, null);

  await undo();
  await sync(organiser, sam);
  const [contact] = await sam.people.list(CONTACTS);
  assert.deepEqual(ids(await sam.people.linkedLeads(contact)), [lead.id]);
  assert.equal(contact.possible_duplicate, false);
});

test('converting a person who is already a contact links the two', async (t) => {
  const { organiser } = await openPhones(t, {});
  const contact = await organiser.people.create({ ...CONTACTS, ...DAVIT });
  const lead = await organiser.people.create({ ...LEADS, ...DAVIT, email: 'Davit@Orla.example' });
  await sync(organiser);
  const [{ record }] = await organiser.people.duplicates({}, lead);
  await organiser.people.convert(lead.id, { deal_value_cents: 0, link_to: record.id });
  await sync(organiser);

  assert.deepEqual(ids(await organiser.people.list(CONTACTS)), [contact.id]);
  const [linked] = await organiser.people.linkedLeads(contact);
  assert.deepEqual([linked.id, linked.status, linked.possible_duplicate], [lead.id, 'won', false]);
});

test('Save anyway links a lead and a contact of one person, whichever came first', async (t) => {
  for (const [first, second] of [
    [CONTACTS, LEADS],
    [LEADS, CONTACTS],
  ]) {
    const { organiser } = await openPhones(t, {});
    await organiser.people.create({ ...first, ...DAVIT });
    await saveAnyway(organiser, { ...second, ...DAVIT });
    await sync(organiser);

    const [contact] = await organiser.people.list(CONTACTS);
    const linked = await organiser.people.linkedLeads(contact);
    assert.deepEqual(ids(linked), ids(await organiser.people.list(LEADS)));
    assert.deepEqual([contact.possible_duplicate, linked[0].possible_duplicate], [false, false]);
  }
});

test('Save anyway links an edited lead too, but never a colleague on one switchboard', async (t) => {
  const { organiser } = await openPhones(t, {});
  const phone = '020 7946 0123';
  const contact = await organiser.people.create({ ...CONTACTS, ...DAVIT, phone });
  await saveAnyway(organiser, { ...LEADS, first_name: 'Renske', phone });
  const lead = await organiser.people.create({ ...LEADS, ...DAVIT, email: 'd@home.example' });
  await organiser.people.update(lead, DAVIT, { distinctFrom: [contact.id] });
  await sync(organiser);
  assert.deepEqual(ids(await organiser.people.linkedLeads(contact)), [lead.id]);
  assert.equal(await organiser.people.count({ ...LEADS, flagged: true }), 0);
});

test('a value typed offline keeps the currency shown, although its event is then deleted', async (t) => {
  const { organiser, sam } = await openPhones(t, { sam: {} });
  const fair = { name: 'Tokyo', start_date: '2027-03-01', end_date: '2027-03-02', currency: 'JPY' };
  const event = await organiser.events.create(fair);
  await sync(organiser, sam);
  await sam.sync.setOnline(false);
  const values = { ...LEADS, ...DAVIT, event_id: event.id };
  const won = { status: 'won', deal_value_cents: 1000 };
  await sam.people.create({ ...values, ...won });
  await sam.people.update(await sam.people.create(values), won);
  await sam.people.convert((await sam.people.create(values)).id, won);
  await organiser.events.remove(event.id);
  await sync(organiser, sam);

  const { figures } = await organiser.reports.pipeline('all', {});
  assert.deepEqual(figures.won, [{ currency: 'JPY', cents: 3000 }]);
});

test('two offline edits both stand: per field, tags as a set, notes on the timeline', async (t) => {
  const { organiser, sam } = await openPhones(t, { sam: {} });
  const lead = await sam.people.create({ ...LEADS, ...DAVIT, tags: ['old', 'kept'] });
  await sync(sam, organiser);
  for (const phone of [sam, organiser]) await phone.sync.setOnline(false);
  await sam.people.update(lead, { ...lead, company: 'Orla', tags: ['kept', 'a'], notes: 'First' });
  await organiser.people.update(lead, {
    ...lead,
    interest: 'hot',
    tags: [...lead.tags, 'b'],
    notes: 'Last',
  });
  await sync(sam, organiser, sam);

  const { company, interest, tags, notes } = await sam.people.get(lead.id);
  assert.deepEqual([company, interest, tags, notes], ['Orla', 'hot', ['kept', 'a', 'b'], 'Last']);
  assert.deepEqual(
    (await sam.people.timeline(lead.id)).map(({ detail }) => detail),
    [{ notes: 'First' }],
  );
});

test('a change to many leads is made to all of them or to none', async (t) => {
  const { organiser } = await openPhones(t, {});
  const leads = [];
  for (const status of ['new', 'lost'])
    leads.push(await organiser.people.create({ ...LEADS, ...DAVIT, status }));
  await assert.rejects(organiser.people.updateMany(ids(leads), () => ({ status: 'qualified' })));
  await organiser.people.updateMany(ids(leads), ({ tags }) => ({ tags: [...tags, 'Mailed'] }));
  await sync(organiser);
  const tagged = await organiser.people.list({ ...LEADS, tag: 'Mailed' });
  assert.deepEqual(tagged.map(({ status }) => status).sort(), ['lost', 'new']);
});
