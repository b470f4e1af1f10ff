import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDuplicateIndex } from '../../src/index.js';

const CROWD = 2000;
const surname = (number) =>
  `Ka${[...String(number)].map((digit) => 'bdfghjkmpt'[digit]).join('o')}`;

const anna = (number, values) => ({
  id: `record ${number}`,
  first_name: 'Anna',
  last_name: surname(number),
  company: 'Nordwerk',
  email: `anna.${surname(number)}@nordwerk.example`,
  distinct_from: [],
  ...values,
});

function crowdedIndex(onRead = () => {}) {
  const index = createDuplicateIndex('DE');
  for (let number = 0; number < CROWD; number++) {
    const get = (person, name) => (onRead(number), person[name]);
    index.add(new Proxy(anna(number), { get }));
  }
  return index;
}

test('one more of a crowd is compared with few of it', () => {
  const compared = new Set();
  const index = crowdedIndex((number) => compared.add(number));
  compared.clear();
  assert.equal(index.hasDuplicate(anna(CROWD)), false);
  assert.ok(compared.size > 0 && compared.size <= 100, `${compared.size} were compared`);
});

test('the last of a crowd is found by name, or by a misread address', () => {
  const index = crowdedIndex();
  const again = (values) => anna(CROWD - 1, { id: 'new', ...values });
  assert.ok(index.hasDuplicate(again({ email: null, phone: '030 2345678' })));
  assert.ok(index.hasDuplicate(again({ email: again().email.replace('nord', 'n0rd') })));
});
