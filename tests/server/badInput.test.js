import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { createTeam, PASSWORD, signUp, startTestServer } from '../support/server.js';
import {
  call,
  edit,
  idsOf,
  item,
  newEvent,
  newFollowUp,
  newLead,
  ok,
  people,
  save,
} from './calls.js';

const SEED = Number(process.env.FUZZ_SEED ?? 7);
const RUNS = Number(process.env.FUZZ_RUNS ?? 150);

// prettier-ignore
const AWKWARD = [
  null, true, '', ' ', 0, -1, 1.5, 1e21, 2 ** 31, 2 ** 53, [], {}, [[]], [null], ['\0'], 'a\0b', '\ud83d',
  'x'.repeat(5000), '2027-02-30', '0000-01-01', '2999-12-31', '2027-03-01T10:00:00+99:99',
  '1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59-23:59', "'; DROP TABLE people; --", '\\u0000',
  '__proto__', 'constructor', { toString: 1 }, [{ toString: 1 }], { length: 1e9 }, JSON.parse('{"__proto__":1}'),
  'DEEP', 'won', 'contact', 'EUR', '+99:99', 'a\ud83d@visitor.example',
];

// Too deep for JSON.stringify, so it is put into the text.
const DEEP = '['.repeat(10_000) + ']'.repeat(10_000);

const push = async (caller, items) =>
  (await ok(caller, 'POST /sync/push', JSON.stringify({ items }).replaceAll('"DEEP"', DEEP)))
    .results;

let server, team, known;
after(() => server.close());
before(async () => {
  server = await startTestServer();
  team = await createTeam(server, { sam: {} });
  known = await save(
    team.organiser,
    newEvent(),
    newLead(),
    newLead(),
    newLead({ kind: 'contact' }),
  );
});

const anyValue = (...likely) =>
  fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
    { weight: 2, arbitrary: fc.constantFrom(...likely, ...idsOf(known), team.sam.member.id) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
  );

const someFields = (names, value) =>
  fc.dictionary(fc.constantFrom(...names), value, { maxKeys: 2, noNullPrototype: true });

const fuzz = (arbitrary, check, numRuns = RUNS) =>
  fc.assert(fc.asyncProperty(arbitrary, check), { seed: SEED, numRuns });

test('a bad item never spoils its batch', async () => {
  const { organiser } = await createTeam(server);
  const [lead] = await save(organiser, newLead());
  const refused = [
    null,
    7,
    { id: 'no-table' },
    { ...newLead(), id: 'a\0b' },
    item('accounts', 'insert', {}),
    { ...edit({ id: lead.id, version: 9 }, {}), table: 'leads' },
    item('people', 'truncate', {}),
    item('people', 'insert', []),
    newLead({ id: 'not-a-uuid' }),
    newLead({ next_follow_up: '2027-02-30' }),
    newLead({ status: 'won', deal_value_cents: 1e30 }),
    newLead({ notes: 'x'.repeat(4001) }),
    newLead({ tags: Array.from({ length: 51 }, (_, n) => `tag ${n}`) }),
    newLead({ kind: 'contact', status: 'new' }),
    newLead({ notes: 'DEEP' }),
    newEvent({ end_date: '2026-01-01' }),
  ];
  const cleaned = [newLead({ first_name: 'No\0or' }), newLead({ first_name: 'Noor\ud83d' })];
  const items = [...refused.flatMap((bad) => [bad, newLead()]), ...cleaned];

  const results = await push(organiser, items);
  assert.deepEqual(
    results.map(({ status }) => status),
    [...refused.flatMap(() => [422, 200]), 200, 200],
  );
  assert.deepEqual(
    (await people(organiser)).map(({ first_name }) => first_name),
    Array(refused.length + 3).fill('Noor'),
  );
});

/** One right item of each kind, on records of its own. */
async function validItems() {
  const [event, lead, other] = await save(team.organiser, newEvent(), newLead(), newLead());
  return [
    newLead({ event_id: event.id }),
    newLead({ merge_into_id: lead.id }),
    edit(lead, { notes: 'Keen', tags: ['a'] }),
    newFollowUp(lead.id),
    item('people', 'merge', { id: lead.id, other_id: other.id }),
    item('people', 'convert', { id: lead.id, contact_id: newLead().id, deal_value_cents: 0 }),
    ...['delete', 'restore', 'dismiss_duplicate'].map((op) => item('people', op, { id: other.id })),
    newEvent(),
    item('events', 'update', { id: event.id, version: 1, changes: { member_ids: [] } }),
    item('events', 'delete', { id: event.id }),
  ];
}

const PAYLOAD_FIELDS =
  `id kind first_name last_name company job_title email phone website notes tags
  event_id interest status deal_value_cents deal_currency assignee_id owner_id org_id next_follow_up
  source created_at deleted_at contact_id distinct_from merge_into_id merge_into_status version changes
  base other_id link_to person_id type outcome done_at done_on next_date name venue start_date end_date
  cost_cents currency member_ids converted_from __proto__`.split(/\s+/);

function mutate(valid, { where, values }) {
  if (where === 'item') return { ...valid, ...values };
  const { payload } = valid;
  const changed = where === 'payload' ? values : { [where]: { ...payload[where], ...values } };
  return { ...valid, payload: { ...payload, ...changed } };
}

test('no push gives a 5xx, or costs the good item beside it', async () => {
  const value = anyValue();
  const mutation = fc.oneof(
    fc.record({
      where: fc.constant('item'),
      values: someFields(['id', 'table', 'op', 'payload', 'after'], value),
    }),
    ...['payload', 'payload', 'changes', 'base'].map((where) =>
      fc.record({ where: fc.constant(where), values: someFields(PAYLOAD_FIELDS, value) }),
    ),
  );
  await fuzz(
    fc.array(fc.tuple(fc.nat(), mutation), { minLength: 1, maxLength: 40, size: 'max' }),
    async (plan) => {
      const valid = await validItems();
      const items = plan.map(([n, change]) =>
        mutate({ ...valid[n % valid.length], id: newLead().id }, change),
      );
      const results = await push(team.organiser, [...items, newLead()]);
      for (const { status } of results) assert.ok([200, 403, 409, 422, 424].includes(status));
      assert.equal(results.at(-1).status, 200);
    },
  );
  await people(team.organiser);
  await ok(team.organiser, 'GET /reports/pipeline');
});

test('no other body gives a 5xx', async () => {
  const newcomer = await signUp(server, 'Nina');
  const credentials = { email: newcomer.email, password: 'short' };
  const forms = [
    [newcomer, 'POST /auth/signup', { ...credentials, display_name: 'Nina' }],
    [newcomer, 'POST /auth/signin', credentials],
    [newcomer, 'POST /auth/reset', { ...credentials, code: 'AAAAAAAA' }],
    [
      newcomer,
      'POST /account/password',
      { current_password: `not ${PASSWORD}`, password: 'short' },
    ],
    [newcomer, 'POST /orgs/join', { invite_code: 'AAAAAAAA' }],
    [newcomer, 'POST /orgs', { name: 'Sample', country: 'GB', currency: '' }],
    [team.sam, 'PATCH /account', { display_name: 'Sam' }],
    [team.organiser, 'PATCH /orgs/current', { name: 'Sample', country: 'GB', currency: 'EUR' }],
    [team.organiser, `PATCH /members/${team.sam.member.id}`, { role: 'staff', manager_id: null }],
    [team.organiser, `POST /people/${known[1].id}/merge`, { other_id: known[2].id }],
    [team.organiser, 'POST /sync/push', { items: [], brief: true }],
    [team.organiser, 'POST /images', { person_id: known[1].id }],
  ];
  for (const [caller, route, form] of forms) {
    const changed = someFields(Object.keys(form), anyValue()).map((values) => ({
      ...form,
      ...values,
    }));
    const bodies = fc.oneof(
      { weight: 4, arbitrary: changed },
      { weight: 1, arbitrary: anyValue() },
    );
    await fuzz(
      bodies,
      async (body) => assert.ok((await call(caller, route, body)).status < 500, route),
      RUNS / 3,
    );
  }
});

test('no address or query gives a 5xx', async () => {
  const { cursor } = await ok(team.organiser, 'GET /sync');
  const farAhead = cursor.replace(/_\d+/g, (found, at) =>
    at > cursor.indexOf('-') ? '_999999999999999' : found,
  );
  const text = anyValue(cursor, farAhead, 'Asia/Kolkata', '1900-01-01').map((value) =>
    typeof value === 'string' ? value.slice(0, 500) : JSON.stringify(value),
  );
  const names = fc.constantFrom(
    'since',
    'limit',
    'today',
    'from',
    'to',
    'tz',
    'person_id',
    'tz[a]',
  );
  const query = fc
    .array(fc.tuple(names, text), { maxLength: 4 })
    .map((pairs) => new URLSearchParams(pairs));
  const id = fc.oneof(
    text.map((value) => encodeURIComponent(value.toWellFormed())),
    fc.constant('%E0%A4%A'),
  );
  const route = fc.constantFrom(
    'GET /sync',
    'GET /reports/pipeline',
    'GET /reports/events/:id',
    'GET /images/:id',
    'POST /images',
    'POST /people/:id/merge',
    'PATCH /members/:id',
    'POST /members/:id/reset-code',
    'GET /:id',
  );
  await fuzz(
    fc.tuple(route, id, query),
    async ([pattern, value, search]) => {
      const { status } = await call(team.organiser, `${pattern.replace(':id', value)}?${search}`);
      assert.ok(status < 500);
    },
    RUNS * 6,
  );
});
