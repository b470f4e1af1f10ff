import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../../support/server.js';
import { runSql } from '../../support/serverRows.js';

import { deadLink, lead, newCard, openRig, sync, useServer, withoutPulls } from './rig.js';

const CALL = { type: 'call', outcome: 'Met at the stand' };

const setUp = useServer();

const cardsOn = async ({ disk }) => (await disk.all('SELECT id FROM images')).length;

async function signInAgain(t, { account, api, disk }) {
  const { token } = await api.signIn({ email: account.email, password: PASSWORD });
  return openRig(t, { ...account, token }, { disk });
}

const expireSessions = (server, { id }) =>
  runSql(server, 'UPDATE sessions SET expires_at = now() WHERE account_id = $1', [id]);

/** The organiser's lead, with a follow-up and a card, on the phone of Sam, its assignee. */
async function assignToSam(t) {
  const scene = await setUp(t, { mona: { role: 'manager' }, sam: {}, tess: {} });
  const { organiser, sam } = scene;
  const card = newCard();
  const { id } = await organiser.people.create(lead('Noor', { assignee_id: sam.id }), {
    image: card,
  });
  await organiser.people.logFollowUp(id, CALL);
  await sync(organiser, sam);
  assert.equal(await sam.cards.of(await sam.people.get(id)), card);
  return { ...scene, id, card };
}

test('a card that was viewed once shows with no network', async (t) => {
  const { sam, id, card } = await assignToSam(t);
  sam.link = deadLink;
  assert.equal(await sam.cards.of(await sam.people.get(id)), card);
});

test('a reassigned lead brings its old follow-ups, and leaves behind only what was typed', async (t) => {
  const { organiser, sam, tess, id } = await assignToSam(t);
  await sam.people.logFollowUp(id, { type: 'note', outcome: 'Asked for prices' });
  await organiser.edit(id, { company: 'Tarn', tags: ['Buyer'] });
  await sync(organiser, sam);
  await sam.edit(id, { company: 'Fell', tags: ['Buyer', 'Press'] });
  await sync(sam, tess);
  await organiser.edit(id, { assignee_id: tess.id });
  await sync(organiser, sam, tess);

  assert.equal((await tess.people.timeline(id)).filter(({ isFollowUp }) => isFollowUp).length, 2);
  assert.deepEqual(
    [await sam.names(), await sam.people.timeline(id), await cardsOn(sam)],
    [[], [], 0],
  );
  const sent = JSON.stringify(await sam.disk.all('SELECT * FROM outbox'));
  assert.match(sent, /Asked for prices.*Fell.*Press/);
  assert.doesNotMatch(sent, /Noor|Tarn|Buyer/);
});

test('records come and go with a reporting line and with a role', async (t) => {
  const { organiser, mona, sam, id } = await assignToSam(t);
  await organiser.api.changeMember(sam.id, { manager_id: mona.id });
  await sync(mona);
  assert.equal((await mona.people.timeline(id))[0].outcome, CALL.outcome);
  await mona.cards.of(await mona.people.get(id));
  assert.equal(await cardsOn(mona), 1);

  await organiser.api.changeMember(mona.id, { role: 'staff' });
  await sync(mona);
  assert.deepEqual([await mona.names(), await cardsOn(mona)], [[], 0]);
});

test('a 403 removes the record and its card at once, and what was typed stays readable', async (t) => {
  const { organiser, sam, tess, id, stored } = await assignToSam(t);
  await sam.edit(id, { notes: 'Typed offline' });
  await sam.people.logFollowUp(id, { type: 'note', outcome: 'Also typed offline' });
  await sam.people.create(lead('Ilka'));
  await organiser.edit(id, { assignee_id: tess.id });
  await sync(organiser);
  sam.link = withoutPulls;
  await sam.trySync();

  assert.ok(sam.heard.includes('noAccess'));
  assert.deepEqual([await sam.names(), await cardsOn(sam)], [['Ilka'], 0]);
  assert.equal((await stored('people')).length, 2);
  const problems = await sam.problems();
  assert.deepEqual(
    problems.map(({ payload }) => payload.outcome ?? payload.changes.notes),
    ['Typed offline', 'Also typed offline'],
  );
  assert.equal(problems[0].last_error, 'You no longer have access to this record');

  for (const problem of problems) await sam.outbox.discard(problem.id);
  assert.deepEqual(await sam.counts(), { pending: 0, failed: 0 });
});

test('an expired session keeps the queue, and capturing goes on until the next sign-in', async (t) => {
  const { server, sam, stored } = await setUp(t, { sam: {} });
  await sam.people.create(lead('Noor'));
  await expireSessions(server, sam);
  await sam.trySync();
  assert.ok(sam.heard.includes('signedOut'));
  assert.equal((await sam.outbox.list()).waiting[0].attempts, 0);

  const signedOut = await openRig(t, { ...sam.account, token: null }, { disk: sam.disk });
  await signedOut.people.create(lead('Ilka'));
  await signedOut.trySync();
  assert.deepEqual(signedOut.requests, []);

  await sync(await signInAgain(t, sam));
  assert.equal((await stored('people')).length, 2);
});

test('a removed member keeps only unsent work, which goes if they join again', async (t) => {
  const { organiser, sam, id } = await assignToSam(t);
  await sam.people.create(lead('Ilka'), { image: newCard() });
  await organiser.api.dismissMember(sam.id);
  const ending = new Promise((resolve) =>
    sam.subscribe((event) => event.type === 'signedOut' && resolve(event)),
  );
  await sam.trySync();
  assert.equal((await ending).removed, true);

  await sam.keepOnlyUnsent();
  assert.deepEqual([await sam.names(), await sam.people.timeline(id)], [[], []]);
  assert.deepEqual([await sam.counts(), await cardsOn(sam)], [{ pending: 1, failed: 0 }, 1]);

  const returned = await signInAgain(t, sam);
  await returned.api.joinOrganisation({ invite_code: (await organiser.api.team()).invite_code });
  await sync(returned, organiser);
  assert.deepEqual(await returned.names(), ['Ilka']);
  const [ilka] = await organiser.people.list({ kind: 'lead', search: 'Ilka' });
  assert.ok(ilka.card_image_path);
});

test('the next person on the phone neither sees nor sends a colleague’s unsent lead', async (t) => {
  const { server, sam, tess, stored } = await setUp(t, { sam: {}, tess: {} });
  await sam.people.create(lead('Noor'));
  await expireSessions(server, sam);
  await sam.close();

  await assert.rejects(openRig(t, tess.account, { disk: sam.disk }), /another account/);
  await sync(tess);
  assert.deepEqual([await tess.names(), await stored('people')], [[], []]);

  await sync(await signInAgain(t, sam));
  assert.deepEqual(
    (await stored('people')).map(({ owner_id }) => owner_id),
    [sam.id],
  );
});

test('the app opens and captures with no network, however long ago it last synced', async (t) => {
  const { organiser } = await setUp(t);
  await organiser.people.create(lead('Noor'));
  await sync(organiser);
  await organiser.people.create(lead('Tomo'));
  await organiser.close();
  await organiser.clock.advance(400 * 24 * 3_600_000);

  const later = await openRig(t, organiser.account, {
    disk: organiser.disk,
    clock: organiser.clock,
  });
  await later.people.create(lead('Ilka'));
  assert.deepEqual(await later.names(), ['Ilka', 'Noor', 'Tomo']);
  assert.deepEqual([later.requests, await later.counts()], [[], { pending: 2, failed: 0 }]);
});
