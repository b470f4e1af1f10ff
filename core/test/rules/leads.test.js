import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { activeEvent, isPastDue } from '../../src/index.js';
import { manager, openOffice } from './office.js';

const WON = { status: 'won', deal_value_cents: 5000 };
const april = (date) => `2027-04-${String(date).padStart(2, '0')}`;
const doneOn = (date, next) => ({
  done_at: `${april(date)}T10:00:00Z`,
  next_date: next && april(next),
});

test('the first follow-up makes a new lead contacted, and moves no other status', () => {
  const office = openOffice();
  const leads = [{}, { status: 'qualified' }, WON, { status: 'lost' }].map((values) =>
    office.lead(values),
  );
  assert.deepEqual(
    leads.map((lead) => office.followUp(lead).status),
    ['contacted', 'qualified', 'won', 'lost'],
  );
  const contact = office.followUp(office.contact(), doneOn(1, 5));
  assert.deepEqual([contact.status, contact.next_follow_up], [null, null]);
});

test('a follow-up without a next date clears only one that was due by then', () => {
  const office = openOffice();
  const lead = office.lead({ next_follow_up: april(10) });
  assert.equal(office.followUp(lead, doneOn(9)).next_follow_up, april(10));
  assert.equal(office.followUp(lead, doneOn(10)).next_follow_up, null);
});

test('the next date is the same whatever order the follow-ups arrive in', () => {
  const day = fc.integer({ min: 1, max: 20 });
  const histories = fc.uniqueArray(fc.tuple(day, fc.option(day)), {
    selector: ([done]) => done,
    maxLength: 6,
  });
  const property = fc.property(histories, fc.option(day), (arrivals, first) => {
    const office = openOffice();
    const lead = office.lead({ next_follow_up: first && april(first) });
    for (const [done, next] of arrivals) office.followUp(lead, doneOn(done, next));

    let expected = first;
    for (const [done, next] of [...arrivals].sort(([a], [b]) => a - b)) {
      expected = next ?? (expected > done ? expected : null);
    }
    assert.equal(office.get(lead).next_follow_up, expected && april(expected));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('an old follow-up that syncs late leaves a date that was moved since', () => {
  const office = openOffice();
  const lead = office.followUp(office.lead(), doneOn(5, 20));
  office.edit(lead, { next_follow_up: april(12) });
  assert.equal(office.followUp(lead, doneOn(2, 3)).next_follow_up, april(12));
});

test('only an open lead whose date has passed is overdue', () => {
  const overdue = (status, next_follow_up) => isPastDue({ status, next_follow_up }, april(10));
  assert.equal(overdue('contacted', april(9)), true);
  assert.deepEqual(
    [
      overdue('new', april(10)),
      overdue('new', null),
      overdue('won', april(9)),
      overdue('lost', april(9)),
    ],
    [false, false, false, false],
  );
});

test('converting asks for the value of an open lead, and leaves a closed one as it is', () => {
  const office = openOffice();
  const open = office.lead({ company: 'Tarn', interest: 'hot' });
  assert.throws(() => office.convert(open), {
    fields: { deal_value_cents: 'Enter the deal value. It can be 0.' },
  });
  assert.equal(office.convert(open, { deal_value_cents: 0 }).status, 'won');
  const [contact] = office.live('contact');
  assert.deepEqual(
    [contact.converted_from, contact.company, contact.interest],
    [open.id, 'Tarn', null],
  );

  assert.equal(office.convert(office.lead({ status: 'lost' })).status, 'lost');
  assert.equal(office.convert(office.lead(WON), { deal_value_cents: 1 }).deal_value_cents, 5000);
  assert.throws(() => office.convert(contact), { status: 422 });
});

test('a second convert that arrives after the lead was reopened changes nothing', () => {
  for (const isLinked of [false, true]) {
    const office = openOffice();
    const options = { deal_value_cents: 5000, link_to: isLinked ? office.contact().id : null };
    const lead = office.convert(office.lead(), options);
    office.edit(lead, { status: 'contacted' }, manager);
    assert.equal(office.convert(lead, options).status, 'contacted');
    assert.equal(office.live('contact').length, 1);
    assert.equal(office.entries('conversion').length, 1);
  }
});

test('a lead started from a contact converts into that contact', () => {
  const office = openOffice();
  const lead = office.lead({ contact_id: office.contact().id });
  assert.equal(office.convert(lead, { deal_value_cents: 0 }).status, 'won');
  assert.equal(office.live('contact').length, 1);
});

test('a lead whose contact was deleted can be converted again', () => {
  const office = openOffice();
  const lead = office.convert(office.lead(WON));
  office.run('people', 'delete', { id: lead.contact_id });
  assert.equal(office.get(lead).converted_at, null);
  const again = office.convert(lead);
  assert.deepEqual(
    office.live('contact').map(({ id }) => id),
    [again.contact_id],
  );
});

test('a deal stays in the currency that it was entered in', () => {
  const office = openOffice();
  const fair = { id: randomUUID(), name: 'Fair', start_date: april(1), end_date: april(2) };
  office.run('events', 'insert', { ...fair, currency: 'SEK' });
  const atFair = office.lead({ ...WON, event_id: fair.id });
  assert.equal(atFair.deal_currency, 'SEK');
  assert.equal(office.edit(atFair, { event_id: null }).deal_currency, 'SEK');
  assert.equal(office.edit(atFair, { deal_value_cents: 6000 }).deal_currency, 'SEK');

  const elsewhere = office.lead(WON);
  assert.equal(elsewhere.deal_currency, 'EUR');
  assert.equal(
    office.edit(elsewhere, { event_id: fair.id, deal_value_cents: 9 }).deal_currency,
    'SEK',
  );
});

test("the active event is one of the member's that runs today, the last used first", () => {
  const event = (id, from, to, member_ids = ['me']) => ({
    id,
    start_date: april(from),
    end_date: april(to),
    member_ids,
  });
  const events = [event('theirs', 1, 9, ['you']), event('first', 1, 3), event('second', 3, 4)];
  const on = (date, lastUsedId) =>
    activeEvent(events, { memberId: 'me', today: april(date), lastUsedId })?.id;
  assert.deepEqual(
    [on(1), on(3), on(3, 'second'), on(4, 'first'), on(5, 'second')],
    ['first', 'first', 'second', 'second', undefined],
  );
});
