import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { purge } from '@lead-capture/server';
import { createTeam, startTestServer } from '../support/server.js';
import { idsOf, item, newFollowUp, newLead, ok, people, save, sql, upload } from './calls.js';
import { until } from './engines/helpers.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function deleteLongAgo(account, { id }, days) {
  await save(account, item('people', 'delete', { id }));
  await sql(server, 'UPDATE people SET deleted_at = now() - $2::interval WHERE id = $1', [
    id,
    `${days} days`,
  ]);
}

async function rowsAbout({ id }) {
  const [counts] = await sql(
    server,
    `SELECT (SELECT count(*) FROM people WHERE id = $1) AS people,
            (SELECT count(*) FROM follow_ups WHERE person_id = $1) AS follow_ups,
            (SELECT count(*) FROM images WHERE person_id = $1) AS images`,
    [id],
  );
  return Object.values(counts);
}

test('the purge takes records deleted over 30 days ago, with their follow-ups and images', async () => {
  const { organiser } = await createTeam(server);
  const capture = newLead();
  const leads = await save(organiser, capture, newLead(), newLead());
  for (const { id } of leads) {
    await save(organiser, newFollowUp(id));
    await upload(organiser, id);
  }
  const [old, recent, live] = leads;
  const away = await ok(organiser, 'GET /sync');
  await deleteLongAgo(organiser, recent, 29);
  await deleteLongAgo(organiser, old, 31);
  const informed = await ok(organiser, `GET /sync?since=${away.cursor}`);

  await Promise.all([purge(server.db), purge(server.db), purge(server.db)]);
  assert.deepEqual(await Promise.all(leads.map(rowsAbout)), [
    [0, 0, 0],
    [1, 1, 1],
    [1, 1, 1],
  ]);

  const page = await ok(organiser, `GET /sync?since=${away.cursor}`);
  assert.deepEqual([page.reset, idsOf(page.changes.people)], [true, [live.id]]);
  assert.equal((await ok(organiser, `GET /sync?since=${informed.cursor}`)).reset, undefined);

  await save(organiser, capture);
  assert.deepEqual(await rowsAbout(old), [0, 0, 0], 'a repeated capture does not bring it back');
});

test('a lead outlives the contact that it was linked to', async () => {
  const { organiser } = await createTeam(server);
  const [contact] = await save(organiser, newLead({ kind: 'contact' }));
  const [lead] = await save(organiser, newLead({ contact_id: contact.id }));
  assert.equal(lead.contact_id, contact.id);
  await deleteLongAgo(organiser, contact, 31);
  await purge(server.db);
  assert.deepEqual(await people(organiser), [{ ...lead, contact_id: null }]);
});

test('the server purges by itself', async () => {
  const { organiser } = await createTeam(server);
  const [lead] = await save(organiser, newLead());
  await deleteLongAgo(organiser, lead, 31);
  await server.restart();
  await until('the record is gone', async () => (await rowsAbout(lead))[0] === 0);
  assert.deepEqual(await rowsAbout(lead), [0, 0, 0]);
});

test('a deleted record is offered for 30 days, whether or not the purge has run', async () => {
  const { organiser } = await createTeam(server);
  const [old, recent] = await save(organiser, newLead(), newLead());
  await deleteLongAgo(organiser, old, 31);
  await deleteLongAgo(organiser, recent, 29);
  const listed = (await ok(organiser, 'GET /people/deleted')).people;
  assert.deepEqual(
    listed.map(({ id }) => id),
    [recent.id],
  );
});

test('a long list of deleted records comes in pages', async () => {
  const { organiser } = await createTeam(server);
  const leads = await save(organiser, ...Array.from({ length: 251 }, () => newLead()));
  await save(organiser, ...leads.map(({ id }) => item('people', 'delete', { id })));
  const first = await ok(organiser, 'GET /people/deleted');
  const last = await ok(organiser, `GET /people/deleted?offset=${first.people.length}`);
  assert.deepEqual([first.more, last.more], [true, false]);
  assert.deepEqual(idsOf([...first.people, ...last.people]).sort(), idsOf(leads).sort());
});
