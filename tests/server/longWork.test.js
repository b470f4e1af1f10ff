// Long work is done in steps, between which others are served. `npm run bench -- waits` times it.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { purge } from '@lead-capture/server';
import { createTeam, startTestServer } from '../support/server.js';
import { newLead, ok, people, save, sql, upload } from './calls.js';

const LEADS = 400;

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const manyLeads = (count, values) => Array.from({ length: count }, () => newLead(values));

async function count(rows, { organisation }) {
  const text = `SELECT count(*) FROM ${rows} org_id = $1`;
  return (await sql(server, text, [organisation.id]))[0].count;
}

/** What `look()` gives between the steps of `work()`. */
async function seenBetweenSteps(t, work, look) {
  const seen = [];
  const { inSteps } = server.db;
  const watching = t.mock.method(server.db, 'inSteps', async (orgId, step) => {
    for (let more = true; more; seen.push(await look())) {
      await inSteps(orgId, async (session) => void (more = await step(session)));
    }
  });
  await work();
  watching.mock.restore();
  return [...new Set(seen)];
}

test('a removed member’s leads are unassigned in steps, each with its timeline entry', async (t) => {
  const { organiser, sam } = await createTeam(server, { sam: {} });
  await save(organiser, ...manyLeads(LEADS, { assignee_id: sam.member.id }));
  const seen = await seenBetweenSteps(
    t,
    () => ok(organiser, `DELETE /members/${sam.member.id}`),
    () => count('people WHERE assignee_id IS NOT NULL AND', organiser),
  );
  assert.deepEqual(seen, [150, 0]);
  const entries =
    "timeline_entries WHERE detail->>'to' IS NULL AND detail->>'from' IS NOT NULL AND";
  assert.equal(await count(entries, organiser), LEADS);
});

test('the purge finishes what a crash cut off after someone left', async (t) => {
  const { organiser, sam } = await createTeam(server, { sam: {} });
  await save(organiser, newLead({ assignee_id: sam.member.id }));
  await save(sam, newLead());
  const loner = (await createTeam(server)).organiser;
  await save(loner, newLead());

  const crashed = t.mock.method(server.db, 'inSteps', async () => {});
  for (const account of [sam, loner]) await ok(account, 'DELETE /account');
  crashed.mock.restore();
  await purge(server.db);

  const holders = (await people(organiser)).map((lead) => [lead.owner_id, lead.assignee_id]);
  assert.deepEqual(holders, Array(2).fill([organiser.member.id, null]));
  for (const table of ['people', 'members']) assert.equal(await count(`${table} WHERE`, loner), 0);
});

test('the purge erases cards a few at a time', async (t) => {
  const { organiser } = await createTeam(server);
  for (const { id } of await save(organiser, ...manyLeads(30))) await upload(organiser, id);
  await sql(server, "UPDATE people SET deleted_at = '2020-01-01' WHERE org_id = $1", [
    organiser.organisation.id,
  ]);
  const cards = () => count('images WHERE', organiser);
  const seen = await seenBetweenSteps(t, () => purge(server.db), cards);
  assert.deepEqual(
    seen.filter((left) => left < 30),
    [10, 0],
  );
  assert.equal(await count('people WHERE', organiser), 0);
});

// The embedded engine has one session, which a held lock would keep to itself.
if (process.env.TEST_ENGINE === 'postgres') {
  test('one organisation’s waiting writers do not hold up another', async () => {
    const [busy, other] = [await createTeam(server), await createTeam(server)];
    let waiting;
    await server.db.asSystem(async (session) => {
      await session.enterOrganisation(busy.organiser.organisation.id);
      waiting = Promise.all(manyLeads(30).map((lead) => save(busy.organiser, lead)));
      for (const lead of manyLeads(10)) await save(other.organiser, lead);
    });
    assert.equal((await waiting).length, 30);
  });
}
