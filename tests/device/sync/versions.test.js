import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HEADERS, PROTOCOL } from '@lead-capture/core';
import { forward, isPush } from '../../support/wire.js';
import { FAIR, lead, sync, useServer } from './rig.js';

const setUp = useServer();

const speaking = (protocol) => (config) =>
  forward({ ...config, headers: { ...config.headers, [HEADERS.protocol]: protocol } });

/** A server of version 1 names no version, and finds no items in a body of a type that it lacks. */
async function firstVersion(config) {
  const isReadable = ['application/json', 'application/gzip'].includes(
    config.headers['Content-Type'],
  );
  const reply = await forward(isPush(config) && !isReadable ? { ...config, data: '{}' } : config);
  delete reply.headers[HEADERS.protocol.toLowerCase()];
  return reply;
}

for (const [name, link, remedy] of [
  ['a server of the first version', firstVersion, /server is older than this app/],
  ['a server that is a version behind', speaking(PROTOCOL + 1), /server is older than this app/],
  ['a server that no longer serves this app', speaking(0), /Update the app/],
]) {
  test(`against ${name} the outbox is kept, and says which side to update`, async (t) => {
    const { organiser: phone, stored } = await setUp(t);
    await phone.people.create(lead('Noor'));
    phone.link = link;
    assert.match(await phone.trySync(), remedy);
    const [{ attempts }] = (await phone.outbox.list()).waiting;
    assert.deepEqual([attempts, await stored('people')], [0, []]);

    phone.link = forward;
    await sync(phone);
    assert.equal((await stored('people')).length, 1);
  });
}

test('a field that the server does not know is refused, not dropped', async (t) => {
  const { organiser: phone } = await setUp(t);
  const { id } = await phone.people.create(lead('Noor'));
  await sync(phone);
  const insert = (table, values) => ({
    table,
    op: 'insert',
    payload: { ...values, id: randomUUID(), mood: 'keen' },
  });
  const items = [
    insert('people', lead('Ilka')),
    insert('events', FAIR),
    insert('follow_ups', { person_id: id, type: 'call', outcome: 'Spoke' }),
    { table: 'people', op: 'update', payload: { id, version: 1, changes: { mood: 'keen' } } },
  ];
  const { results } = await phone.api.push(items.map((item) => ({ ...item, id: randomUUID() })));
  assert.deepEqual(
    results.map(({ status, error }) => [status, Object.keys(error.fields)]),
    items.map(() => [422, ['mood']]),
  );
});

test('a caller that names no version gets only what the first knew, and the rest once it does', async (t) => {
  const { organiser: phone } = await setUp(t);
  const { id } = await phone.people.create(lead('Noor'));
  await phone.edit(id, { status: 'won', deal_value_cents: 100 });
  await phone.edit(id, { deal_value_cents: 200 });
  await phone.people.logFollowUp(id, { type: 'call', outcome: 'A mistake' });
  await phone.people.deleteFollowUp((await phone.people.timeline(id))[0]);
  await sync(phone);
  const typesIn = ({ changes }) => changes.timeline_entries.map(({ type }) => type);

  const { serverUrl, token } = phone.account;
  const pull = async (query) =>
    (
      await fetch(`${serverUrl}/sync${query}`, { headers: { Authorization: `Bearer ${token}` } })
    ).json();
  const page = await pull('');
  assert.deepEqual([typesIn(page), page.changes.follow_ups], [['status'], []]);
  assert.equal((await pull(`?since=${page.cursor}`)).reset, undefined);

  const updated = await phone.api.pull({ since: page.cursor });
  assert.deepEqual([updated.reset, typesIn(updated)], [true, ['status', 'deal_value']]);
});
