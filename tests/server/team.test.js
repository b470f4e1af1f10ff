import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createTeam, PASSWORD, signUp, startTestServer } from '../support/server.js';
import {
  anonymous,
  call,
  idsOf,
  newLead,
  nextEvent,
  ok,
  openSocket,
  people,
  refusal,
  save,
} from './calls.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const change = (account) => `PATCH /members/${account.member.id}`;
const remove = (account) => `DELETE /members/${account.member.id}`;
const join = (account, invite_code) => call(account, 'POST /orgs/join', { invite_code });
const currentCode = async (organiser) => (await ok(organiser, 'GET /members')).invite_code;

async function memberOf(viewer, account) {
  return (await ok(viewer, 'GET /members')).members.find(({ id }) => id === account.member.id);
}

test('the invite code is read as people type it, and is shown to organisers only', async () => {
  const { organiser, mona } = await createTeam(server, { mona: { role: 'manager' } });
  const code = await currentCode(organiser);
  assert.match(code, /^[^0O1IL2Z5S8BUV]{8}$/);
  for (const route of ['GET /members', 'GET /account', 'GET /sync']) {
    assert.ok(!JSON.stringify(await ok(mona, route)).includes(code), route);
  }
  const typed = ` ${code.slice(0, 4).toLowerCase()} ${code.slice(4)} `;
  const { body } = await join(await signUp(server, 'Sam'), typed);
  assert.deepEqual([body.member.role, body.organisation.invite_code], ['staff', undefined]);
});

test('a renewed invite code replaces the old one', async () => {
  const { organiser } = await createTeam(server);
  const { invite_code } = await ok(organiser, 'POST /orgs/current/invite-code');
  const sam = await signUp(server, 'Sam');
  assert.equal((await join(sam, organiser.organisation.invite_code)).body.error.code, 'wrong_code');
  assert.equal((await join(sam, invite_code)).status, 200);
});

test('a double tap on Create makes one organisation', async () => {
  const account = await signUp(server, 'Olga');
  const create = () =>
    call(account, 'POST /orgs', { name: 'Twice', country: 'GB', currency: 'GBP' });
  const answers = await Promise.all([create(), create()]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 422]);
});

test('Team shows when each member last synced', async () => {
  const { organiser, sam } = await createTeam(server, { sam: {} });
  assert.equal((await memberOf(organiser, sam)).last_synced_at, null);
  await ok(sam, 'GET /sync');
  assert.match((await memberOf(organiser, sam)).last_synced_at, /^\d{4}-.*Z$/);
});

test('a reporting line leads to an active manager of the team, and never in a cycle', async () => {
  const { organiser, dirk, mona, sam, gone } = await createTeam(server, {
    dirk: { role: 'manager', manager: 'organiser' },
    mona: { role: 'manager', manager: 'dirk' },
    sam: {},
    gone: { role: 'manager' },
  });
  await ok(organiser, remove(gone));
  const outsider = (await createTeam(server)).organiser;
  const lines = [
    [dirk, mona],
    [dirk, dirk],
    [organiser, mona],
    [mona, sam],
    [sam, gone],
    [sam, outsider],
  ];
  for (const [report, manager] of lines) {
    const changes = { manager_id: manager.member.id };
    assert.deepEqual(await refusal(organiser, change(report), changes), [422, 'invalid']);
  }
});

test('two changes at once close no cycle', async () => {
  const { organiser, dirk, mona } = await createTeam(server, {
    dirk: { role: 'manager' },
    mona: { role: 'manager' },
  });
  const answers = await Promise.all([
    call(organiser, change(dirk), { manager_id: mona.member.id }),
    call(organiser, change(mona), { manager_id: dirk.member.id }),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 422]);
});

test('an organiser who reports to a manager shows that manager only their own records', async () => {
  const { organiser, mona, sam } = await createTeam(server, { mona: { role: 'manager' }, sam: {} });
  const own = await save(organiser, newLead());
  await save(sam, newLead());
  await ok(organiser, change(organiser), { manager_id: mona.member.id });
  assert.deepEqual(idsOf(await people(mona)), idsOf(own));
  assert.equal((await people(organiser)).length, 2);

  await ok(organiser, remove(mona));
  assert.equal((await memberOf(organiser, organiser)).manager_id, null);
});

test('a demoted manager loses sight of their reports, who move up', async () => {
  const { organiser, dirk, mona, sam } = await createTeam(server, {
    dirk: { role: 'manager' },
    mona: { role: 'manager', manager: 'dirk' },
    sam: { manager: 'mona' },
  });
  await save(sam, newLead());
  const { cursor } = await ok(mona, 'GET /sync');
  await ok(organiser, change(mona), { role: 'staff' });
  const page = await ok(mona, `GET /sync?since=${cursor}`);
  assert.deepEqual([page.reset, page.changes.people], [true, []]);
  assert.equal((await memberOf(organiser, sam)).manager_id, dirk.member.id);
});

test('an organisation always has an active organiser', async () => {
  const { organiser, otto } = await createTeam(server, { otto: {} });
  const sole = [422, 'sole_organiser'];
  assert.deepEqual(await refusal(organiser, change(organiser), { role: 'manager' }), sole);
  assert.deepEqual(await refusal(organiser, remove(organiser)), sole);

  await ok(organiser, change(otto), { role: 'organiser' });
  const answers = await Promise.all(
    [organiser, otto].map((each) => call(each, change(each), { role: 'staff' })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 422]);
});

test('a 401 tells a removal or a deleted account from any other end of a session', async () => {
  const { organiser, sam, tess, dirk } = await createTeam(server, { sam: {}, tess: {}, dirk: {} });
  await ok(organiser, remove(sam));
  await ok(tess, 'DELETE /account');
  await ok(dirk, 'POST /auth/signout');

  const answers = await Promise.all([sam, tess, dirk].map((one) => call(one, 'GET /sync')));
  assert.deepEqual(
    answers.map(({ status, body }) => [status, body.error.removed]),
    [
      [401, true],
      [401, true],
      [401, false],
    ],
  );
});

test('removing a member ends their sessions and leaves their leads with their manager', async (t) => {
  const { organiser, dirk, mona, sam } = await createTeam(server, {
    dirk: { role: 'manager' },
    mona: { role: 'manager', manager: 'dirk' },
    sam: { manager: 'mona' },
  });
  const leads = [
    ...(await save(mona, newLead())),
    ...(await save(organiser, newLead({ assignee_id: mona.member.id }))),
  ];
  const disconnected = nextEvent(await openSocket(t, mona), 'disconnect');
  await ok(organiser, remove(mona));

  await disconnected;
  assert.deepEqual(await refusal(mona, 'GET /sync'), [401, 'signed_out']);
  assert.notEqual(await currentCode(organiser), organiser.organisation.invite_code);
  assert.equal((await memberOf(organiser, sam)).manager_id, dirk.member.id);
  const seen = await people(dirk);
  assert.deepEqual(idsOf(seen), idsOf(leads));
  assert.deepEqual(
    seen.map(({ assignee_id }) => assignee_id),
    [null, null],
  );
});

test('a removed member rejoins as staff, with what they captured and no old assignment', async () => {
  const { organiser, mona, sam } = await createTeam(server, {
    mona: { role: 'manager' },
    sam: { manager: 'mona' },
  });
  const own = await save(mona, newLead());
  await save(sam, newLead());
  await save(organiser, newLead({ assignee_id: mona.member.id }));
  const { cursor } = await ok(mona, 'GET /sync');
  await ok(organiser, remove(mona));

  const credentials = { email: mona.email, password: PASSWORD };
  const again = { ...mona, ...(await ok(anonymous(server), 'POST /auth/signin', credentials)) };
  assert.equal(again.organisation, null);
  assert.equal((await join(again, organiser.organisation.invite_code)).status, 422);
  assert.equal((await join(again, await currentCode(organiser))).body.member.role, 'staff');

  const page = await ok(again, `GET /sync?since=${cursor}`);
  assert.deepEqual([page.reset, idsOf(page.changes.people)], [true, idsOf(own)]);
  assert.equal(page.changes.members.length, 3);
});

test('a change of country reads national phone numbers again', async () => {
  const { organiser } = await createTeam(server);
  await save(organiser, newLead({ phone: '030 901820' }));
  await ok(organiser, 'PATCH /orgs/current', { country: 'DE' });
  assert.equal((await people(organiser))[0].phone_norm, '+4930901820');
});
