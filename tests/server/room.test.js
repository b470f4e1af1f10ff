import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { purge } from '@lead-capture/server';
import { createTeam, startTestServer } from '../support/server.js';
import {
  call,
  imageForm,
  item,
  jpeg,
  newEvent,
  newLead,
  people,
  push,
  refusal,
  save,
  sql,
  upload,
} from './calls.js';

const NO_ROOM = [507, 'no_room'];

let server;
before(async () => (server = await startTestServer({ env: { ORGANISATION_MB: '2' } })));
after(() => server.close());

test('near its limit an organisation’s cards wait, and at the limit its records too', async () => {
  const { organiser } = await createTeam(server);
  const [lead, other] = await save(organiser, newLead(), newLead());
  const first = jpeg(450_000);
  // A repeat is stored once, and counted once.
  for (const card of [first, first, first, jpeg(450_000), jpeg(450_000), jpeg(450_000)]) {
    await upload(organiser, lead.id, card);
  }
  const waiting = jpeg(450_000);
  const { status, headers, body } = await call(
    organiser,
    'POST /images',
    imageForm(other.id, waiting),
  );
  assert.deepEqual([status, body.error.code, headers.get('Retry-After')], [...NO_ROOM, '600']);
  assert.match(body.error.message, /organisation’s storage .* nearly full\. Cards wait/);

  const longLeads = () => Array.from({ length: 50 }, () => newLead({ notes: 'x'.repeat(4000) }));
  await save(organiser, ...longLeads());
  assert.deepEqual(await refusal(organiser, 'POST /sync/push', { items: longLeads() }), NO_ROOM);
  assert.equal((await people(organiser)).length, 52);

  const neighbour = (await createTeam(server)).organiser;
  await upload(neighbour, (await save(neighbour, newLead()))[0].id, waiting);

  await save(organiser, item('people', 'delete', { id: lead.id }));
  await sql(server, "UPDATE people SET deleted_at = '2020-01-01' WHERE id = $1", [lead.id]);
  await purge(server.db);
  await upload(organiser, other.id, waiting);
});

test('an organisation has at most 2,000 events', async () => {
  const { organiser } = await createTeam(server);
  for (const length of [500, 500, 500, 499]) {
    await save(organiser, ...Array.from({ length }, () => newEvent()));
  }
  const results = await push(organiser, [newEvent(), newEvent(), newLead()]);
  assert.deepEqual(
    results.map(({ status, error }) => error?.code ?? status),
    [200, 'too_many_events', 200],
  );
});
