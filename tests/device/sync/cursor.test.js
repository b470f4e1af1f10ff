import assert from 'node:assert/strict';
import { test } from 'node:test';
import { purge } from '@lead-capture/server';
import { backUpOrganisation, runSql } from '../../support/serverRows.js';
import { forward, isPull, isPush, isUpload, timedOut } from '../../support/wire.js';
import { deadLink, failing, lead, newCard, openRig, sync, useServer, withoutPulls } from './rig.js';

const setUp = useServer();

/** A link that carries pages of two rows, and dies after `pages` of them. */
function shortPages(pages = Infinity) {
  return failing(isPull, (config) =>
    pages-- > 0 ? forward({ ...config, params: { ...config.params, limit: 2 } }) : deadLink(),
  );
}

async function captureAll(phone, names) {
  const ids = [];
  for (const name of names) ids.push((await phone.people.create(lead(name))).id);
  await sync(phone);
  return ids;
}

test('a first pull shows progress, and resumes after a restart where it was cut off', async (t) => {
  const { organiser } = await setUp(t);
  const [first] = await captureAll(organiser, ['Ada', 'Ben', 'Cleo', 'Dev', 'Eli']);
  const fresh = await openRig(t, organiser.account);
  const statuses = [];
  fresh.subscribe(({ type }) => type === 'status' && statuses.push(fresh.sync.status()));
  fresh.link = shortPages(2);
  await fresh.trySync();
  assert.ok((await Promise.all(statuses)).some(({ received }) => received === 2));
  assert.deepEqual(await fresh.names(), ['Ada', 'Ben', 'Cleo', 'Dev']);
  assert.equal((await fresh.sync.status()).lastSyncedAt, null);
  await fresh.close();

  await organiser.people.remove(first);
  await sync(organiser);
  const restarted = await openRig(t, organiser.account, { disk: fresh.disk });
  restarted.link = shortPages(2);
  await sync(restarted);
  assert.deepEqual(await restarted.names(), ['Ben', 'Cleo', 'Dev', 'Eli']);
});

test('a page that timed out is asked for smaller', async (t) => {
  const { organiser: phone } = await setUp(t);
  phone.requests.length = 0;
  phone.link = failing(
    ({ params }) => params.limit > 200,
    () => Promise.reject(timedOut()),
  );
  await phone.sync.setOnline(true);
  await phone.wait(35_000);
  assert.deepEqual(
    phone.requests.map(({ params }) => params.limit),
    [2000, 500, 125],
  );
});

test('midway through a pull, an accepted edit does not hide a colleague’s later one', async (t) => {
  const { organiser, sam } = await setUp(t, { sam: {} });
  const [id] = await captureAll(sam, ['Noor']);
  await sam.edit(id, { company: 'Brightkeel' });
  sam.link = withoutPulls;
  await sam.trySync();
  await sync(organiser);
  await organiser.edit(id, { company: 'Keldan' });
  await organiser.people.create(lead('Ilka', { assignee_id: sam.id }));
  await sync(organiser);

  sam.link = shortPages(1);
  await sam.trySync();
  assert.equal((await sam.people.get(id)).company, 'Keldan');
});

test('a fresh pull that is under way drops no card whose record is yet to come', async (t) => {
  const { organiser, sam } = await setUp(t, { sam: {} });
  await captureAll(sam, ['Ada', 'Ben']);
  const card = newCard();
  const { id } = await sam.people.create(lead('Noor'), { image: card });
  await sync(sam);
  await organiser.api.changeMember(sam.id, { role: 'organiser' });
  sam.link = shortPages(1);
  await sam.trySync();
  assert.deepEqual(await sam.names(), ['Ada', 'Ben']);

  sam.link = shortPages();
  await sync(sam);
  sam.link = deadLink;
  assert.equal(await sam.cards.of(await sam.people.get(id)), card);
});

test('a cursor from before a purge leads to a fresh pull that keeps the outbox', async (t) => {
  const { server, organiser, sam } = await setUp(t, { sam: {} });
  const [purgedId, keptId] = await captureAll(sam, ['Ada', 'Ben']);
  await sync(organiser);
  await organiser.people.remove(purgedId);
  await sync(organiser);
  await runSql(server, "UPDATE people SET deleted_at = now() - interval '31 days' WHERE id = $1", [
    purgedId,
  ]);
  await purge(server.db);

  await sam.people.create(lead('Cleo'));
  await sam.edit(keptId, { first_name: 'Benedict' });
  sam.link = failing(isPush);
  await sam.trySync();
  assert.deepEqual(await sam.names(), ['Benedict', 'Cleo']);
  assert.deepEqual(await sam.counts(), { pending: 2, failed: 0 });
});

test('after a restore the phone sends again what the backup lacks, even if killed on hearing of it', async (t) => {
  const { server, orgId, sam, organiser, stored } = await setUp(t, { sam: {} });
  await captureAll(sam, ['Ada']);
  const restore = await backUpOrganisation(server, orgId);
  const card = newCard();
  const { id } = await sam.people.create(lead('Ben'), { image: card });
  await sam.people.logFollowUp(id, { type: 'call', outcome: 'Wants a demo' });
  await sync(sam, organiser);
  await restore();
  await captureAll(organiser, ['Cleo']);

  sam.link = (config) => forward(config).finally(sam.close);
  await sam.trySync();
  await sync(await openRig(t, sam.account, { disk: sam.disk }), organiser);

  assert.deepEqual(await organiser.names(), ['Ada', 'Ben', 'Cleo']);
  assert.equal((await stored('follow_ups')).length, 1);
  assert.equal(await organiser.cards.of(await organiser.people.get(id)), card);
});

test('a card is sent again when a restore lost it while its reply was on the way', async (t) => {
  const { server, orgId, organiser: phone, stored } = await setUp(t);
  await phone.people.create(lead('Ada'), { image: newCard() });
  phone.link = failing(isUpload, async (config) => {
    phone.link = forward;
    const restore = await backUpOrganisation(server, orgId);
    const reply = await forward(config);
    await restore();
    // The records move on in the restored history, past the revision that this reply names.
    await phone.people.create(lead('Ben'));
    await phone.sync.now();
    return reply;
  });
  await sync(phone, phone);
  assert.equal((await stored('images')).length, 1);
});
