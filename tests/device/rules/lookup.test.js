import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CROWD, findDuplicates } from '@lead-capture/core';
import fc from 'fast-check';
import { CONTACTS, LEADS, openLonePhone, sync, withServer } from './phones.js';

const openPhones = withServer();

const some = (...choices) => fc.constantFrom(null, ...choices);

const people = fc
  .record({
    kind: fc.constantFrom('lead', 'contact'),
    first_name: fc.constantFrom('Jörg', 'JOERG', 'J.', 'Müller', 'Dr. Jörg', 'Maria', '李', '?'),
    last_name: some('Müller', 'Mueller', 'Jörg', 'Holm', 'Ho1m'),
    company: some('Tarn', 'TARN', 'Tarn GmbH', 'Tarn & Co.', 'Tarn Nord', 'Holm Ltd', '-'),
    email: some(
      'jm@tarn.example',
      'JM@tarn.example',
      'jrn@tarn.example',
      'jm@tam.example',
      'jm+@tarn.example',
      'jö@tarn.example',
      'info@tarn.example',
      'inf0@tarn.example',
      'info@barn.example',
    ),
    phone: some(
      '+49 30 23125456',
      '030 23125456',
      '020 7946 0123',
      '+442079460123 x2',
      '7946 0123',
      '+1 202 312 5456',
    ),
    other_phones: fc.subarray(['020 7946 0123', '+49 30 23125456'], { maxLength: 1 }),
    other_emails: fc.subarray(['jm@tarn.example', 'info@barn.example'], { maxLength: 1 }),
  })
  .filter(({ email, phone }) => email || phone);

const verdicts = (candidates) =>
  candidates.map(({ record, tier, reason }) => `${record.id} ${tier} ${reason}`).sort();

test('the indexed look-up finds exactly what comparing with every record finds', async () => {
  const reasons = new Set();
  const stores = fc.array(people, { minLength: 2, maxLength: CROWD + 1 });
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
  await fc.assert(property, { seed: 1, numRuns: 250 });
  assert.equal(reasons.size, 6, 'every kind of match and similarity was met');
});

test('on a crowded switchboard the person comes first, and a few colleagues stand for all', async (t) => {
  const { organiser: phone } = await openPhones(t, {});
  const caller = (first_name) => ({ ...LEADS, first_name, phone: '020 7946 0000' });
  await phone.sync.setOnline(false);
  for (let desk = 0; desk < 60; desk++) await phone.people.create(caller(`Desk${desk}x`));
  const noor = await phone.people.create(caller('Noor'));
  const [first] = await phone.people.duplicates(caller('Noor'));
  assert.deepEqual([first.record.id, first.recommended], [noor.id, true]);

  await sync(phone);
  const flagged = await phone.people.get(noor.id);
  assert.equal(flagged.possible_duplicate, true);
  const shown = await phone.people.duplicates({}, flagged);
  assert.equal(shown.length, CROWD);
  await phone.people.dismissDuplicate(
    noor.id,
    shown.map(({ record }) => record.id),
  );
  await sync(phone);
  const dismissed = await phone.people.get(noor.id);
  assert.equal(dismissed.possible_duplicate, false);
  assert.deepEqual(await phone.people.duplicates({}, dismissed), []);

  const again = await phone.people.create(caller('Noor'), {
    distinctFrom: dismissed.distinct_from,
  });
  await sync(phone);
  assert.equal((await phone.people.get(again.id)).possible_duplicate, true);
});
