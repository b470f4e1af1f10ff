// What stays true for the team when someone leaves it or changes role.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createTeam, PASSWORD, startTestServer } from '../support/server.js';
import {
  anonymous,
  call,
  newEvent,
  newFollowUp,
  newLead,
  nextEvent,
  ok,
  openSocket,
  people,
  refusal,
  save,
  sql,
} from './calls.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const memberOf = async (viewer, { member }) =>
  (await ok(viewer, 'GET /members')).members.find(({ id }) => id === member.id);

test("a deleted account's records stay in their manager's sight and count", async () => {
  const { organiser, otto, mona, dirk, sam } = await createTeam(server, {
    otto: { role: 'organiser' },
    mona: { role: 'manager' },
    dirk: { role: 'manager' },
    sam: { manager: 'mona' },
  });
  const [event] = await save(organiser, newEvent());
  const won = { status: 'won', deal_value_cents: 700_000, event_id: event.id };
  const [lead] = await save(sam, newLead(won));
  await save(sam, newFollowUp(lead.id));

  // The second time, the records pass on from the first heir.
  for (const [leaver, heir] of [
    [sam, organiser],
    [organiser, otto],
  ]) {
    await ok(leaver, 'DELETE /account');
    const { changes } = await ok(mona, 'GET /sync');
    const [{ owner_id, former_owner_id }] = changes.people;
    assert.deepEqual([owner_id, former_owner_id], [heir.member.id, sam.member.id]);
    assert.equal(changes.follow_ups.length, 1);
    const { won_cents, by_captor } = await ok(mona, `GET /reports/events/${event.id}`);
    assert.deepEqual([won_cents, by_captor], [700_000, [{ captor_id: sam.member.id, count: 1 }]]);
    assert.deepEqual(await people(dirk), []);
  }
});

test("a manager hears of changes to a deleted account's records", async (t) => {
  const { organiser, mona, sam } = await createTeam(server, {
    mona: { role: 'manager' },
    sam: { manager: 'mona' },
  });
  const [lead] = await save(sam, newLead());
  await ok(sam, 'DELETE /account');
  const heard = nextEvent(await openSocket(t, mona), 'changed');
  await save(organiser, newFollowUp(lead.id));
  await heard;
  assert.equal((await people(mona))[0].status, 'contacted');
});

test('a 401 tells a deleted account from a removal', async () => {
  const { organiser, sam, tess } = await createTeam(server, { sam: {}, tess: {} });
  await ok(organiser, `DELETE /members/${sam.member.id}`);
  await ok(tess, 'DELETE /account');
  const deleted = async (account) => (await call(account, 'GET /sync')).body.error.deleted;
  assert.deepEqual([await deleted(sam), await deleted(tess)], [false, true]);
});

test('a password code lapses only when its own giver stops being an organiser', async () => {
  const { organiser, otto, sam, tess } = await createTeam(server, {
    otto: { role: 'organiser' },
    sam: {},
    tess: {},
  });
  async function redeemerOf(giver, { member, email }) {
    const { code } = await ok(giver, `POST /members/${member.id}/reset-code`);
    return () => call(anonymous(server), 'POST /auth/reset', { email, code, password: PASSWORD });
  }
  const redeemers = [await redeemerOf(organiser, sam), await redeemerOf(otto, tess)];
  await ok(organiser, `PATCH /members/${otto.member.id}`, { role: 'manager' });
  const answers = await Promise.all(redeemers.map((redeem) => redeem()));
  assert.deepEqual(
    answers.map(({ status }) => status),
    [200, 422],
  );
});

test('other organisers hear of a renewed invite code', async (t) => {
  const { organiser, otto } = await createTeam(server, { otto: { role: 'organiser' } });
  const heard = nextEvent(await openSocket(t, otto), 'changed');
  const { invite_code } = await ok(organiser, 'POST /orgs/current/invite-code');
  await heard;
  assert.equal((await ok(otto, 'GET /members')).invite_code, invite_code);
});

test('the first sync of a new session shows in Team', async () => {
  const { organiser, sam } = await createTeam(server, { sam: {} });
  await sql(server, "UPDATE members SET last_synced_at = now() - interval '38 min' WHERE id = $1", [
    sam.member.id,
  ]);
  const started = Date.now();
  await ok(sam, 'GET /sync');
  assert.ok(Date.parse((await memberOf(organiser, sam)).last_synced_at) >= started - 1);
});

test("Team adds up what is unfinished on each of a member's phones", async () => {
  const { organiser, sam } = await createTeam(server, { sam: {} });
  const [phone, tablet] = [randomUUID(), randomUUID()];
  const tell = (id, counts) => ok(sam, `PUT /account/phones/${id}`, counts);
  const shown = async () => (await memberOf(organiser, sam)).unfinished;
  assert.deepEqual(await shown(), { drafts: 0, unsent: 0 });

  await tell(phone, { drafts: 2, unsent: 1 });
  await tell(tablet, { drafts: 1, unsent: 0 });
  assert.deepEqual(await shown(), { drafts: 3, unsent: 1 });
  await tell(tablet, { drafts: 0, unsent: 0 });
  assert.deepEqual(await shown(), { drafts: 2, unsent: 1 });

  for (const [id, counts] of [
    [phone, { drafts: -1, unsent: 0 }],
    [phone, { drafts: 2 ** 40, unsent: 0 }],
    [phone, {}],
    ['mine', { drafts: 1, unsent: 0 }],
  ]) {
    assert.deepEqual(await refusal(sam, `PUT /account/phones/${id}`, counts), [422, 'invalid']);
  }
});
