import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { listLastingTables } from '../../server/src/db/queries/backup.js';
import { createTeam, PASSWORD, signUp, startTestServer } from '../support/server.js';
import {
  anonymous,
  call,
  idsOf,
  newFollowUp,
  newLead,
  nextEvent,
  ok,
  openSocket,
  people,
  refusal,
  save,
  sql,
  upload,
} from './calls.js';

const NEW_PASSWORD = 'another long phrase';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const signIn = ({ email }, password = PASSWORD) =>
  call(anonymous(server), 'POST /auth/signin', { email, password });
const secondSession = async (account) => ({ ...account, ...(await signIn(account)).body });
const giveCode = async (organiser, { member }) =>
  (await ok(organiser, `POST /members/${member.id}/reset-code`)).code;
const redeem = ({ email }, code) =>
  call(anonymous(server), 'POST /auth/reset', { email, code, password: NEW_PASSWORD });

async function tablesHolding(text) {
  const found = [];
  for (const table of await server.db.asSystem(listLastingTables)) {
    const rows = await sql(
      server,
      `SELECT FROM ${table} stored WHERE strpos(stored::text, $1) > 0`,
      [text],
    );
    if (rows.length > 0) found.push(table);
  }
  return found;
}

test('the commonest passwords are refused wherever one is chosen', async () => {
  const sam = await signUp(server, 'Sam');
  for (const [route, form] of [
    [
      'POST /auth/signup',
      { email: 'new@team.example', display_name: 'Sam', password: 'Password1' },
    ],
    ['POST /account/password', { current_password: PASSWORD, password: '12345678' }],
    ['POST /auth/reset', { email: sam.email, code: 'AAAAAAAA', password: 'qwertyuiop' }],
  ]) {
    const { status, body } = await call(sam, route, form);
    assert.equal(status, 422);
    assert.match(body.error.fields.password, /commonest/);
  }
});

test('an e-mail address is one account, whatever its case and spaces', async () => {
  const { email } = await signUp(server, 'Sam');
  const typed = `  ${email.toUpperCase()} `;
  assert.equal((await signIn({ email: typed })).status, 200);
  const again = { email: typed, password: PASSWORD, display_name: 'Sam' };
  assert.deepEqual(await refusal(anonymous(server), 'POST /auth/signup', again), [422, 'invalid']);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const wrong = await signIn(await signUp(server, 'Sam'), 'not the password');
  const unknown = await signIn({ email: 'nobody@team.example' });
  assert.deepEqual([wrong.status, wrong.body], [401, unknown.body]);
});

test('the database holds no password, token or reset code', async () => {
  const { organiser, sam } = await createTeam(server, { sam: {} });
  for (const secret of [PASSWORD, sam.token, await giveCode(organiser, sam)]) {
    assert.deepEqual(await tablesHolding(secret), []);
  }
});

test('signing out ends that session and its socket only', async (t) => {
  const { organiser } = await createTeam(server);
  const other = await secondSession(organiser);
  const disconnected = nextEvent(await openSocket(t, organiser), 'disconnect');
  await ok(organiser, 'POST /auth/signout');
  await disconnected;
  assert.equal((await call(organiser, 'GET /sync')).status, 401);
  assert.equal((await call(other, 'GET /sync')).status, 200);
});

test('a session expires unless a sync extends it', async () => {
  const { organiser } = await createTeam(server);
  const age = (days) =>
    sql(
      server,
      `UPDATE sessions SET used_at = used_at - $2::interval, expires_at = expires_at - $2::interval
       WHERE account_id = $1`,
      [organiser.member.id, `${days} days`],
    );
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    await age(days);
    assert.equal((await call(organiser, 'GET /sync')).status, status);
  }
});

test('a new password needs the current one, and ends the other sessions', async () => {
  const sam = await signUp(server, 'Sam');
  const other = await secondSession(sam);
  const form = { current_password: 'not the password', password: NEW_PASSWORD };
  assert.deepEqual(await refusal(sam, 'POST /account/password', form), [422, 'wrong_password']);
  await ok(sam, 'POST /account/password', { ...form, current_password: PASSWORD });

  const answers = [
    call(sam, 'GET /account'),
    call(other, 'GET /account'),
    signIn(sam),
    signIn(sam, NEW_PASSWORD),
  ];
  assert.deepEqual(
    (await Promise.all(answers)).map(({ status }) => status),
    [200, 401, 401, 200],
  );
});

test('a reset code works once, for its member, and ends their sessions', async () => {
  const { organiser, sam } = await createTeam(server, { sam: {} });
  const code = await giveCode(organiser, sam);
  assert.equal((await redeem(organiser, code)).status, 422);
  assert.equal((await redeem(sam, ` ${code.toLowerCase()}`)).body.member.id, sam.member.id);
  assert.equal((await redeem(sam, code)).status, 422);
  assert.equal((await call(sam, 'GET /sync')).status, 401);
  assert.equal((await signIn(sam, NEW_PASSWORD)).status, 200);
});

test('a reset code lapses with time, with its member, and with the organiser who gave it', async () => {
  const { organiser, otto, sam } = await createTeam(server, {
    otto: { role: 'organiser' },
    sam: {},
  });
  const old = await giveCode(organiser, sam);
  await sql(
    server,
    "UPDATE accounts SET reset_expires_at = reset_expires_at - interval '25 hours'",
  );
  assert.equal((await redeem(sam, old)).status, 422);

  for (const [giver, holder, removed] of [
    [organiser, sam, sam],
    [otto, organiser, otto],
  ]) {
    const code = await giveCode(giver, holder);
    await ok(organiser, `DELETE /members/${removed.member.id}`);
    assert.equal((await redeem(holder, code)).status, 422);
  }
});

test('deleting an account gives its records to the organiser and erases the address', async () => {
  const { organiser, mona, sam } = await createTeam(server, {
    mona: { role: 'manager' },
    sam: { manager: 'mona' },
  });
  const [owned] = await save(sam, newLead());
  const assigned = await save(organiser, newLead({ assignee_id: sam.member.id }));
  await save(sam, newFollowUp(owned.id));
  const [forOrganiser, forMona] = [await ok(organiser, 'GET /sync'), await ok(mona, 'GET /sync')];
  await ok(sam, 'DELETE /account');

  const { changes } = await ok(organiser, `GET /sync?since=${forOrganiser.cursor}`);
  assert.deepEqual(
    changes.people.map(({ owner_id, assignee_id }) => [owner_id, assignee_id]),
    Array(2).fill([organiser.member.id, null]),
  );
  assert.equal((await ok(organiser, 'GET /sync')).changes.follow_ups.length, 1);
  const page = await ok(mona, `GET /sync?since=${forMona.cursor}`);
  assert.deepEqual(idsOf(page.changes.people), idsOf([owned, ...assigned]));
  assert.deepEqual(await tablesHolding(sam.email), []);
  assert.equal((await call(sam, 'GET /account')).status, 401);
  await ok(anonymous(server), 'POST /auth/signup', {
    email: sam.email,
    password: PASSWORD,
    display_name: 'Sam',
  });
});

test('a sole organiser hands the role on before deleting the account', async () => {
  const { organiser, otto } = await createTeam(server, { otto: {} });
  await save(organiser, newLead());
  assert.deepEqual(await refusal(organiser, 'DELETE /account'), [422, 'sole_organiser']);
  await ok(organiser, `PATCH /members/${otto.member.id}`, { role: 'organiser' });
  await ok(organiser, 'DELETE /account');
  assert.equal((await people(otto))[0].owner_id, otto.member.id);
});

test('the only member deletes the organisation with the account', async () => {
  const { organiser, gone } = await createTeam(server, { gone: {} });
  const [lead] = await save(gone, newLead());
  await save(gone, newFollowUp(lead.id));
  await upload(gone, lead.id);
  await ok(organiser, `DELETE /members/${gone.member.id}`);
  await ok(organiser, 'DELETE /account');
  assert.deepEqual(await tablesHolding(organiser.organisation.id), []);
  assert.equal((await signIn(gone)).status, 200);
});

test('an account deleted after removal leaves each organisation its own records', async () => {
  const first = await createTeam(server, { sam: {} });
  const second = await createTeam(server);
  const earlier = await save(first.sam, newLead());
  await ok(first.organiser, `DELETE /members/${first.sam.member.id}`);
  const sam = await secondSession(first.sam);
  await ok(sam, 'POST /orgs/join', { invite_code: second.organiser.organisation.invite_code });
  assert.deepEqual(await people(sam), []);
  const later = await save(sam, newLead());
  await ok(sam, 'DELETE /account');

  for (const [{ organiser }, [lead]] of [
    [first, earlier],
    [second, later],
  ]) {
    const held = (await people(organiser)).map(({ id, owner_id }) => [id, owner_id]);
    assert.deepEqual(held, [[lead.id, organiser.member.id]]);
  }
  assert.deepEqual(await tablesHolding(sam.email), []);
});
