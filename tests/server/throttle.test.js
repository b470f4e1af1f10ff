import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import bcrypt from 'bcrypt';
import { sha256 } from '../../server/src/lib/hashes.js';
import { createPasswords } from '../../server/src/services/passwords.js';
import { createTeam, PASSWORD, signUp, startTestServer } from '../support/server.js';
import { anonymous, call, newLead, ok, people, save, sql } from './calls.js';

const WRONG = 'not the password';

let server;
before(async () => (server = await startTestServer({ env: { TRUST_PROXY: 'loopback' } })));
after(() => server.close());

const from = (address) => ({ 'X-Forwarded-For': address });
const signIn = (address, { email }, password, target = server) =>
  call(anonymous(target), 'POST /auth/signin', { email, password }, from(address));
const atOnce = (count, request) => Promise.all(Array.from({ length: count }, (_, n) => request(n)));
const countOf = (answers, wanted) => answers.filter(({ status }) => status === wanted).length;

async function assertTenGuesses(wrongStatus, guess) {
  const answers = await atOnce(25, guess);
  assert.deepEqual([countOf(answers, wrongStatus), countOf(answers, 429)], [10, 15]);
  const { headers, body } = answers.find(({ status }) => status === 429);
  assert.ok(Number(headers.get('Retry-After')) > 0 && Number(headers.get('Retry-After')) <= 900);
  assert.match(body.error.message, /Try again in \d+ minutes/);
}

test('guessing a password stops the guesser, but no colleague and not the owner elsewhere', async () => {
  const { organiser, sam } = await createTeam(server, { sam: {} });
  const spelled = (n) => ({ email: n % 2 ? sam.email.toUpperCase() : ` ${sam.email}` });
  await assertTenGuesses(401, (n) => signIn('203.0.113.1', spelled(n), WRONG));

  assert.equal((await signIn('203.0.113.1', sam, PASSWORD)).status, 429);
  assert.equal((await signIn('203.0.113.1', organiser, PASSWORD)).status, 200);
  assert.equal((await signIn('203.0.113.2', sam, PASSWORD)).status, 200);
  await ok(sam, 'GET /sync', undefined, from('203.0.113.1'));

  await sql(server, "UPDATE attempts SET ends_at = ends_at - interval '15 minutes'");
  assert.equal((await signIn('203.0.113.1', sam, PASSWORD)).status, 200);
});

test('guessing at one e-mail address after another is stopped, and colleagues there sign in', async (t) => {
  const { organiser } = await createTeam(server);
  const hashing = ['hash', 'compare'].map((name) => t.mock.method(bcrypt, name).mock);
  const answers = await atOnce(130, (n) =>
    signIn('203.0.113.9', { email: `${n}@team.example` }, WRONG),
  );
  assert.deepEqual([countOf(answers, 401), countOf(answers, 429)], [100, 30]);
  assert.deepEqual(
    hashing.map((mock) => mock.callCount()),
    [0, 0],
  );

  assert.equal((await signIn('203.0.113.9', organiser, WRONG)).status, 401);
  assert.equal((await signIn('203.0.113.9', organiser, PASSWORD)).status, 200);
});

test('one network’s passwords wait in a line of their own, which has an end', async (t) => {
  const passwordsFor = createPasswords(4);
  const stored = await passwordsFor('home').hash(PASSWORD);
  const comparing = t.mock.method(bcrypt, 'compare').mock;
  const flood = Array.from({ length: 101 }, () => passwordsFor('far').matches(WRONG, stored));
  const colleague = passwordsFor('home').matches(PASSWORD, stored);
  await assert.rejects(flood.pop(), { status: 429 });
  assert.equal(await colleague, true);
  await Promise.all(flood);
  const digests = comparing.calls.map((call) => call.arguments[0]);
  assert.ok(digests.indexOf(sha256(PASSWORD)) <= 2);
});

test('right passwords never count, however many come at once', async () => {
  const sam = await signUp(server, 'Sam');
  assert.equal(countOf(await atOnce(12, () => signIn('203.0.113.3', sam, PASSWORD)), 200), 12);
});

test('changing address within an IPv6 network, or inventing one, gives no more guesses', async () => {
  const sam = await signUp(server, 'Sam');
  await assertTenGuesses(401, (n) => signIn(`198.51.100.${n}, 2001:db8::${n + 1}`, sam, WRONG));
});

test('reset codes and the current password are limited too', async () => {
  const sam = await signUp(server, 'Sam');
  const reset = { email: sam.email, code: 'AAAAAAAA', password: PASSWORD };
  await assertTenGuesses(422, () => call(anonymous(server), 'POST /auth/reset', reset));
  const change = { current_password: WRONG, password: PASSWORD };
  await assertTenGuesses(422, () => call(sam, 'POST /account/password', change));
});

test('guessing invite codes from many accounts lowers the allowance, and colleagues still join', async () => {
  const { invite_code } = (await createTeam(server)).organiser.organisation;
  const join = (account, code) =>
    call(account, 'POST /orgs/join', { invite_code: code }, from('203.0.113.4'));
  for (const guesser of await atOnce(10, () => signUp(server, 'Guesser'))) {
    await assertTenGuesses(422, () => join(guesser, 'AAAAAAAA'));
  }
  const [eleventh, colleague] = await atOnce(2, () => signUp(server, 'Sam'));
  assert.equal(countOf(await atOnce(10, () => join(eleventh, 'AAAAAAAA')), 422), 3);
  assert.equal((await join(colleague, 'AAAAAAAA')).status, 422);
  assert.equal((await join(colleague, invite_code)).status, 200);
});

test('50 people behind one address sign up, join and sync at once', async () => {
  const { organiser } = await createTeam(server);
  await atOnce(50, async () => {
    const account = await signUp(server, 'Sam');
    await ok(account, 'POST /orgs/join', { invite_code: organiser.organisation.invite_code });
    await save(account, newLead(), newLead());
    assert.equal((await people(account)).length, 2);
  });
  assert.equal((await people(organiser)).length, 100);
});

test('sign-ups have a limit, and a forwarded address counts only behind a trusted proxy', async (t) => {
  const direct = await startTestServer({ env: { SIGN_UPS_PER_HOUR: '3' } });
  t.after(() => direct.close());
  const answers = await atOnce(5, (n) => {
    const form = { email: `${randomUUID()}@team.example`, password: PASSWORD, display_name: 'Sam' };
    return call(anonymous(direct), 'POST /auth/signup', form, from(`203.0.113.${n}`));
  });
  assert.deepEqual([countOf(answers, 200), countOf(answers, 429)], [3, 2]);
});
