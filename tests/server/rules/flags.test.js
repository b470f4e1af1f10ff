import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { startTestServer } from '../../support/server.js';
import { createPrograms, item, newPerson } from './program.js';

let server, organiser, sam, tess;
before(async () => {
  server = await startTestServer();
  ({ organiser, sam, tess } = await createPrograms(server, { sam: {}, tess: {} }));
});
after(() => server.close());

const someone = () => ({ email: `${randomUUID()}@tarn.example` });
const flagsIn = (results) => results.map(({ record }) => record.possible_duplicate);
const isFlagged = async (record) => (await organiser.find(record)).possible_duplicate;

async function flaggedPair() {
  const person = someone();
  const pair = [await sam.create(person), await sam.create(person)];
  assert.equal(pair[1].possible_duplicate, true);
  return pair;
}

test('within one batch either tier flags the later record', async () => {
  const pairs = [
    [{ email: 'ann@holm.example' }, { email: ' ANN@holm.example', kind: 'contact' }, true],
    [{ phone: '020 7946 0123' }, { phone: '+44 (0)20 7946 0123 x4', first_name: 'Bo' }, true],
    [{ last_name: 'Özil', company: 'Holm' }, { last_name: 'ÖZIL', company: 'holm' }, true],
    [{ last_name: 'Müller', company: 'Holm' }, { last_name: 'Mueller', company: 'Holm Ltd' }, true],
    [{ email: '', phone: '020 7946 0111' }, { email: ' ', phone: '020 7946 0222' }, false],
    [{ last_name: 'Marrow' }, { last_name: 'Marrow', possible_duplicate: true }, false],
  ];
  const results = await sam.push(...pairs.flatMap(([a, b]) => [newPerson(a), newPerson(b)]));
  assert.deepEqual(
    flagsIn(results),
    pairs.flatMap(([, , expected]) => [false, expected]),
  );
});

test('of two simultaneous pushes of one person, exactly one is flagged', async () => {
  for (let round = 0; round < 10; round++) {
    const person = someone();
    const results = await Promise.all(
      [sam, tess].map((program) => program.send(newPerson(person))),
    );
    assert.deepEqual(flagsIn(results).sort(), [false, true]);
  }
});

test("a match with a colleague's record is flagged and reveals nothing of it", async () => {
  const person = someone();
  const hidden = await tess.create({ ...person, last_name: 'Undisclosed', notes: 'Undisclosed' });
  const result = await sam.send(newPerson(person));
  assert.equal(result.record.possible_duplicate, true);
  assert.equal(await isFlagged(hidden), false);

  const { changes, removed } = await sam.get('/sync');
  const heard = JSON.stringify([result, removed, { ...changes, members: [] }]);
  assert.doesNotMatch(heard, new RegExp(`Undisclosed|${hidden.id}|${tess.id}`));
  const dismissed = await sam.store(item('people', 'dismiss_duplicate', { id: result.record.id }));
  assert.equal(dismissed.possible_duplicate, true);
});

test("a near miss with a colleague's record is flagged, as is a further number", async () => {
  const stored = { first_name: 'Jürgen', last_name: 'Weiß', company: 'Kranbau GmbH' };
  await tess.create({ ...stored, email: 'jw@kranbau.example', other_phones: ['07400 123456'] });
  const attempts = [
    [{ ...stored, company: 'Kranbau', email: null, phone: '+49 30 23125456' }, true],
    [{ first_name: 'Jürgen', email: 'jw@kranbou.example' }, true],
    [{ first_name: 'Jürgen', phone: '+44 7400 123456' }, true],
    [{ first_name: 'Jana', phone: '+44 7400 123456' }, false],
    [{ ...stored, first_name: 'Jana', email: 'jaw@kranbau.example' }, false],
  ];
  for (const [values, expected] of attempts) {
    const record = await sam.create(values);
    assert.equal(record.possible_duplicate, expected, JSON.stringify(values));
    await sam.remove(record);
  }
});

test('a deleted record, and one of another organisation, match nothing', async () => {
  const person = someone();
  await (await createPrograms(server)).organiser.create(person);
  await tess.remove(await tess.create(person));
  assert.equal((await sam.create(person)).possible_duplicate, false);
});

test('a pair that the user has seen is not flagged, but a third record is', async () => {
  const person = someone();
  const first = await sam.create(person);
  const second = await sam.create({ ...person, distinct_from: [first.id] });
  assert.equal(second.possible_duplicate, false);
  assert.deepEqual(flagsIn([await sam.update(first, { phone: '020 7946 0333' })]), [false]);
  assert.equal(
    (await sam.create({ ...person, distinct_from: [first.id] })).possible_duplicate,
    true,
  );
});

test('a flag clears when its cause goes, and the change reaches a cursor', async () => {
  const remedies = {
    dismissed: (older, { id }) =>
      sam.store(item('people', 'dismiss_duplicate', { id, distinct_from: [older.id] })),
    deleted: (older) => sam.remove(older),
    'other edited': (older) => sam.update(older, someone()),
    'itself edited': (_, newer) => sam.update(newer, someone()),
    'merged elsewhere': async (older) =>
      sam.merge(older, await sam.create({ first_name: 'Bo', created_at: '2020-01-01T00:00:00Z' })),
  };
  for (const [name, remedy] of Object.entries(remedies)) {
    const [older, newer] = await flaggedPair();
    const { cursor } = await sam.get('/sync');
    await remedy(older, newer);
    const { people } = (await sam.get(`/sync?since=${encodeURIComponent(cursor)}`)).changes;
    assert.equal(people.find(({ id }) => id === newer.id).possible_duplicate, false, name);
  }
});

test('a flag stays until the last match is merged', async () => {
  const [first, second] = await flaggedPair();
  const third = await sam.create({ email: first.email });
  await sam.merge(first, second);
  assert.equal(await isFlagged(third), true);
  assert.equal((await sam.merge(first, third)).body.record.possible_duplicate, false);
});

test('an edit is checked when it changes who the person is, and so is an undone delete', async () => {
  const [older] = await flaggedPair();
  assert.deepEqual(flagsIn([await sam.update(older, { notes: 'Called' })]), [false]);
  const other = await tess.create();
  assert.deepEqual(flagsIn([await tess.update(other, { email: older.email })]), [true]);

  const gone = await sam.remove(await sam.create());
  await tess.create({ email: gone.email });
  assert.equal(
    (await sam.store(item('people', 'restore', { id: gone.id }))).possible_duplicate,
    true,
  );
});

test('a contact does not match the lead that it came from', async () => {
  const [lead, other] = [await sam.create(), await sam.create()];
  const contact_id = randomUUID();
  await sam.store(item('people', 'convert', { id: lead.id, contact_id, deal_value_cents: 0 }));
  assert.deepEqual([await isFlagged(lead), await isFlagged({ id: contact_id })], [false, false]);

  const inserted = await sam.create({
    kind: 'contact',
    email: other.email,
    converted_from: other.id,
  });
  assert.deepEqual([inserted.possible_duplicate, inserted.converted_from], [false, other.id]);
});
