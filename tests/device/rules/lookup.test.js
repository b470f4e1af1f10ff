import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDuplicates } from '@lead-capture/core';
import fc from 'fast-check';
import { CONTACTS, LEADS, openLonePhone } from './phones.js';

const some = (...choices) => fc.constantFrom(null, ...choices);

const people = fc
  .record({
    kind: fc.constantFrom('lead', 'contact'),
    first_name: fc.constantFrom('Jörg', 'JOERG', 'J.', 'Müller', 'Dr. Jörg', 'Maria', '李', '?'),
    last_name: some('Müller', 'Mueller', 'Jörg', 'Holm', 'Ho1m'),
    company: some('Tarn', 'TARN', 'Tarn GmbH', 'Tarn & Co.', 'Holm Ltd', '-'),
    email: some(
      'jm@tarn.example',
      'JM@tarn.example',
      'jrn@tarn.example',
      'jm@tam.example',
      'jm+@tarn.example',
      'jö@tarn.example',
    ),
    phone: some(
      '+49 30 23125456',
      '030 23125456',
      '020 7946 0123',
      '+442079460123 x2',
      '7946 0123',
      '+1 202 312 5456',
    ),
  })
  .filter(({ email, phone }) => email || phone);

const verdicts = (candidates) =>
  candidates.map(({ record, tier, reason }) => `${record.id} ${tier} ${reason}`).sort();

test('the indexed look-up finds exactly what comparing with every record finds', async () => {
  const reasons = new Set();
  const stores = fc.array(people, { minLength: 2, maxLength: 12 });
  const property = fc.asyncProperty(stores, people, async (stored, typed) => {
    const phone = await openLonePhone();
    const saved = [];
    for (const values of stored) saved.push(await phone.people.create(values));
    await phone.people.remove(saved[0].id);
    const all = [...(await phone.people.list(LEADS)), ...(await phone.people.list(CONTACTS))];

    const expected = findDuplicates(typed, all, { country: 'GB' });
    assert.deepEqual(verdicts(await phone.people.duplicates(typed)), verdicts(expected));
    assert.deepEqual(
      verdicts(await phone.people.duplicates({}, all[0])),
      verdicts(findDuplicates(all[0], all, { country: 'GB' })),
    );
    expected.forEach(({ reason }) => reasons.add(reason));
    await phone.close();
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
  assert.equal(reasons.size, 6, 'every kind of match and similarity was met');
});

test('on a crowded switchboard the person is still found, and comes first', async (t) => {
  const phone = await openLonePhone(t);
  const caller = (first_name) => ({
    ...LEADS,
    first_name,
    company: 'Tarn',
    phone: '020 7946 0000',
  });
  for (let desk = 0; desk < 60; desk++) await phone.people.create(caller(`Colleague${desk}`));
  const noor = await phone.people.create(caller('Noor'));
  const [first] = await phone.people.duplicates(caller('Noor'));
  assert.deepEqual([first.record.id, first.recommended], [noor.id, true]);
});
