import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { STATUSES } from '../../src/index.js';
import { openOffice, staff } from './office.js';

const BOOKKEEPING = ['version', 'updated_at', 'field_times', 'distinct_from', 'newly_assigned'];

const valuesOf = (record) =>
  Object.fromEntries(Object.entries(record).filter(([name]) => !BOOKKEEPING.includes(name)));

function openMergingOffice() {
  const office = openOffice();
  const act = (op, kept, other, more) =>
    office.run('people', op, { id: kept.id, other_id: other.id, ...more });
  return {
    ...office,
    merge: (kept, other, take) => act('merge', kept, other, { take }),
    unmerge: (kept, other) => act('unmerge', kept, other),
    outcomes: ({ id }) =>
      office.rows
        .followUpsOf(id)
        .map(({ outcome }) => outcome)
        .sort(),
  };
}

const some = (...choices) => fc.constantFrom(null, ...choices);
const captures = fc.record({
  values: fc.record({
    first_name: fc.constantFrom('Suvi', 'Sofia'),
    last_name: some('Aho', 'Berg'),
    company: some('Tarn', 'Holm'),
    email: fc.constantFrom('a@tarn.example', 'b@tarn.example', 'c@tarn.example'),
    phone: some('020 7946 0111', '+44 20 7946 0111', '020 7946 0222'),
    other_phones: fc.subarray(['020 7946 0222', '020 7946 0333']),
    notes: some('Wants a demo', 'Budget signed'),
    tags: fc.subarray(['vip', 'pumps', 'north']),
  }),
  pipeline: fc.option(
    fc.record({
      status: fc.constantFrom(...STATUSES.filter((status) => status !== 'new')),
      deal_value_cents: fc.constantFrom(111, 222),
      interest: some('hot', 'cold'),
      assignee_id: some(staff.id),
      next_follow_up: some('2027-06-01', '2027-07-01'),
    }),
    { freq: 4 },
  ),
  take: fc.subarray(['first_name', 'company', 'email', 'phone', 'interest']),
  undoTurn: fc.nat(9),
});

test('merges that are undone, in any order, give back every record with its follow-ups', () => {
  const property = fc.property(fc.array(captures, { minLength: 2, maxLength: 4 }), (all) => {
    const office = openMergingOffice();
    const people = all.map(({ values, pipeline }, at) => {
      const person = pipeline ? office.lead({ ...values, ...pipeline }) : office.contact(values);
      return office.followUp(person, { outcome: `Call ${at}` });
    });
    const [kept, ...others] = people;
    // A won lead is linked to a contact, not merged into it.
    fc.pre(kept.kind === 'lead' || others.every(({ status }) => status !== 'won'));
    others.forEach((other, at) => office.merge(kept, other, all[at + 1].take));

    const turnOf = (other) => all[people.indexOf(other)].undoTurn;
    for (const other of others.sort((a, b) => turnOf(a) - turnOf(b))) office.unmerge(kept, other);
    people.forEach((person, at) => {
      assert.deepEqual(valuesOf(office.get(person)), valuesOf(person));
      assert.deepEqual(office.outcomes(person), [`Call ${at}`]);
    });
    assert.deepEqual(office.entries('notes'), []);
    assert.ok(office.entries('replaced').every(({ values }) => !values.tags));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('what was done to the kept record since stays on it', () => {
  const office = openMergingOffice();
  const kept = office.lead({ notes: 'Demo', tags: ['a'] });
  const other = office.lead({
    company: 'Holm',
    job_title: 'Buyer',
    notes: 'Budget',
    tags: ['b'],
    status: 'qualified',
  });
  office.merge(kept, other);
  office.edit(kept, { job_title: 'Owner', notes: 'Demo\n\nBudget\n\nMay', tags: ['a', 'b', 'c'] });
  office.followUp(kept, { outcome: 'Since' });
  const { company, job_title, notes, tags, status } = office.unmerge(kept, other);
  assert.deepEqual(
    [company, job_title, notes, tags, status, office.outcomes(kept)],
    [null, 'Owner', 'Demo\n\nMay', ['a', 'c'], 'contacted', ['Since']],
  );
  assert.deepEqual(valuesOf(office.get(other)), valuesOf(other));
  assert.deepEqual(office.get(other).distinct_from, [kept.id]);
  assert.deepEqual(office.entries('notes'), []);
});

test('late work that was meant for the merged record goes back with it', () => {
  const office = openMergingOffice();
  const [kept, other] = [office.lead({ job_title: 'Buyer' }), office.lead()];
  office.merge(kept, other);
  office.followUp(other, { outcome: 'Late' });
  office.edit(other, { job_title: 'Owner', status: 'won', deal_value_cents: 500 });
  assert.equal(office.get(kept).status, 'won');
  assert.deepEqual(valuesOf(office.unmerge(kept, other)), valuesOf(kept));
  const { job_title, status, deal_value_cents } = office.get(other);
  assert.deepEqual(
    [job_title, status, deal_value_cents, office.outcomes(other)],
    ['Owner', 'won', 500, ['Late']],
  );
});

test('notes that an undo takes off one record and cannot give to the other go to the timeline', () => {
  const office = openMergingOffice();
  const [kept, other] = [office.lead({ notes: 'Demo' }), office.lead({ notes: 'Budget' })];
  office.merge(kept, other);
  office.rows.hiddenIds.add(kept.id);
  office.run('people', 'update', { id: other.id, changes: { notes: 'May' }, base: { notes: '' } });
  office.rows.hiddenIds.clear();
  office.unmerge(kept, other);
  assert.deepEqual(
    [office.get(kept).notes, office.get(other).notes, office.entries('notes')],
    ['Demo', 'May', [{ notes: 'Budget' }]],
  );
});

test('so does a late tag from further down a chain, when another merge is undone', () => {
  const office = openMergingOffice();
  const [kept, undone, middle, last] = Array.from({ length: 4 }, () => office.lead());
  office.merge(kept, undone);
  office.merge(middle, last);
  office.merge(kept, middle);
  office.edit(last, { tags: ['late'] });
  office.unmerge(kept, undone);
  assert.deepEqual(office.entries('replaced'), [{ values: { tags: ['late'] } }]);
});

test('an undo leaves the kept record reachable, and a win with its value', () => {
  const office = openMergingOffice();
  const kept = office.lead();
  const other = office.lead({ phone: '020 7946 0111', deal_value_cents: 700 });
  office.merge(kept, other);
  office.edit(kept, { email: null, status: 'won' });
  const { phone_norm, deal_value_cents, deal_currency } = office.unmerge(kept, other);
  assert.deepEqual([phone_norm, deal_value_cents, deal_currency], ['+442079460111', 700, 'EUR']);
});

test('a contact gets its leads back', () => {
  const office = openMergingOffice();
  const [older, newer] = [office.contact(), office.contact()];
  const leads = [older, newer].map(({ id }) => office.lead({ contact_id: id }));
  office.merge(older, newer);
  office.unmerge(older, newer);
  assert.deepEqual(
    leads.map((lead) => office.get(lead).contact_id),
    [older.id, newer.id],
  );
});

test('a chain is undone from its end, once, and within 30 days', () => {
  const office = openMergingOffice();
  const [first, second, third] = [office.lead(), office.lead(), office.lead()];
  office.followUp(third, { outcome: 'Third' });
  office.merge(second, third);
  office.merge(first, second);
  assert.throws(() => office.unmerge(second, third), /Undo that merge first/);
  office.unmerge(first, second);
  office.unmerge(second, third);
  office.unmerge(second, third);
  assert.deepEqual([first, second, third].map(office.outcomes), [[], [], ['Third']]);
  assert.equal(office.entries('unmerge').length, 2);

  office.merge(first, third);
  const entry = [...office.rows.timeline_entries.values()].find(({ about_id }) => about_id);
  office.rows.apply({ timeline_entries: [{ ...entry, created_at: '2027-03-30T09:00:00.000Z' }] });
  assert.throws(() => office.unmerge(first, third), /only for 30 days/);
});
