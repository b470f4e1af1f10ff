import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openOffice, staff } from './office.js';

const euros = (deal_value_cents) => ({ deal_value_cents, deal_currency: 'EUR' });
const editFrom = (office, { id }, base, changes) =>
  office.run('people', 'update', { id, base, changes });

test('a value that was overwritten unseen goes to the timeline, and one that was seen does not', () => {
  const office = openOffice();
  const lead = office.lead({ company: 'Tarn', job_title: 'Buyer', interest: 'cold' });
  office.edit(lead, { company: 'Tarn Oy', interest: 'hot', website: 'tarn.example' });
  const changes = { company: 'Keldan', job_title: 'Owner', interest: 'hot', website: null };
  editFrom(office, lead, lead, changes);
  assert.deepEqual(office.entries('replaced'), [
    { values: { company: 'Tarn Oy', website: 'tarn.example' } },
  ]);
});

test('every change of a deal value leaves the old one on the timeline', () => {
  const office = openOffice();
  const lead = office.lead({ status: 'won', deal_value_cents: 1000 });
  office.edit(lead, { deal_value_cents: 2000 });
  editFrom(office, lead, { status: 'new' }, { status: 'won', deal_value_cents: 3000 });
  office.edit(lead, { status: 'contacted' });
  assert.deepEqual(office.entries('deal_value'), [
    { from: euros(1000), to: euros(2000) },
    { from: euros(2000), to: euros(3000) },
    { from: euros(3000), to: { deal_value_cents: null, deal_currency: null } },
  ]);
});

test('a second conversion at another value is kept on the timeline', () => {
  const office = openOffice();
  const lead = office.lead();
  for (const value of [5000, 5000, 7000]) office.convert(lead, euros(value));
  assert.equal(office.get(lead).deal_value_cents, 5000);
  assert.deepEqual(office.entries('declined'), [{ values: { status: 'won', ...euros(7000) } }]);
});

test('a deal value for a lead that was reopened meanwhile is refused', () => {
  const office = openOffice();
  const lead = office.lead({ status: 'won', deal_value_cents: 1000 });
  office.edit(lead, { status: 'contacted' });
  assert.throws(() => editFrom(office, lead, lead, euros(2000)), { code: 'not_won' });
});

test('tags that are too many together are refused, and not stored over the limit', () => {
  const office = openOffice();
  const thirty = (word) => Array.from({ length: 30 }, (_, index) => `${word} ${index}`);
  const lead = office.lead({ tags: thirty('red') });
  assert.throws(() => editFrom(office, lead, { tags: [] }, { tags: thirty('blue') }), /at most 50/);
});

test('work for a hidden kept record only adds to it, and copies nothing out', () => {
  const office = openOffice();
  const hidden = office.lead({ job_title: 'Secret', tags: ['vip'], next_follow_up: '2027-04-01' });
  const own = office.lead({ first_name: 'Suvi-Anne' }, staff);
  const kept = office.merge(hidden, own);
  office.rows.hiddenIds.add(kept.id);

  const contactId = randomUUID();
  office.edit(own, { status: 'lost', job_title: 'Buyer', tags: ['demo'] }, staff);
  office.convert(own, { contact_id: contactId, ...euros(0) });
  office.edit({ id: contactId }, { notes: 'Typed on the contact' }, staff);
  office.followUp(own, { next_date: '2027-05-01' });
  office.run('people', 'dismiss_duplicate', { id: own.id, distinct_from: [randomUUID()] }, staff);

  assert.equal(office.get(kept), kept);
  assert.deepEqual(office.live('contact'), []);
  assert.doesNotMatch(JSON.stringify(office.get({ id: contactId })), /Secret|vip/);
  assert.equal(office.rows.followUpsOf(kept.id).length, 1);
  assert.deepEqual(
    office.entries('declined').map(({ values }) => values),
    [
      { status: 'lost', job_title: 'Buyer', tags: ['demo'] },
      { status: 'won', ...euros(0) },
      { notes: 'Typed on the contact' },
    ],
  );
});

test('of a list, a hidden kept record is told only what the edit added', () => {
  const office = openOffice();
  const [hidden, own] = [office.lead(), office.lead({}, staff)];
  office.rows.hiddenIds.add(office.merge(hidden, own).id);

  // The editor's phone showed a tag of another record, from a merge that the server then refused.
  editFrom(office, own, { tags: ['private'] }, { tags: ['private', 'demo'] });
  assert.deepEqual(office.entries('declined'), [{ values: { tags: ['demo'] } }]);
});
