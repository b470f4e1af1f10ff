import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import pg from 'pg';
import {
  anonymous,
  call,
  idsOf,
  newLead,
  nextEvent,
  ok,
  openSocket,
  people,
  save,
} from '../server/calls.js';
import { until } from '../server/engines/helpers.js';
import { postgresClusterUrl, postgresSkip } from '../support/postgres.js';
import { createTeam } from '../support/server.js';
import { ENGINES, fails, newFolder, newStorage, serve, succeeds, through } from './command.js';

async function query(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

const administer = async (text) => query(await postgresClusterUrl(), text);
const nameOf = ({ DATABASE_URL }) => new URL(DATABASE_URL).username;

/** Several callers push without pause until `server` is killed. Gives the batches by outcome. */
async function killUnderLoad(server, account) {
  const batches = { acknowledged: [], unanswered: [] };
  async function keepPushing() {
    for (;;) {
      const items = Array.from({ length: 20 }, () => newLead());
      const answer = await call(account, 'POST /sync/push', { items }).catch(() => null);
      if (!answer) return batches.unanswered.push(items);
      assert.ok(answer.body.results.every(({ status }) => status === 200));
      batches.acknowledged.push(items);
    }
  }
  const load = Promise.all([keepPushing(), keepPushing(), keepPushing(), keepPushing()]);
  await until('the server is busy', () => batches.acknowledged.length >= 15);
  await server.stop('SIGKILL');
  await load;
  return batches;
}

const leadIdsIn = (batches) => idsOf(batches.flat().map(({ payload }) => payload));

async function assertNothingLostOrDoubled(account, { acknowledged, unanswered }) {
  const stored = new Set(idsOf(await people(account)));
  assert.deepEqual(
    leadIdsIn(acknowledged).filter((id) => !stored.has(id)),
    [],
  );
  for (const items of unanswered) await save(account, ...items);
  assert.deepEqual(idsOf(await people(account)), leadIdsIn([...acknowledged, ...unanswered]));
}

for (const [engine, options] of ENGINES) {
  test(`kill -9 under load loses nothing that was acknowledged (${engine})`, options, async (t) => {
    const env = await newStorage(t, engine);
    const server = await serve(t, env);
    const { organiser } = await createTeam(server);
    const batches = await killUnderLoad(server, organiser);
    await assertNothingLostOrDoubled(through(await serve(t, env), organiser), batches);
  });
}

describe('on one PostgreSQL', { skip: postgresSkip }, () => {
  async function servePair(t, options) {
    const env = await newStorage(t, 'postgres', options);
    const [first, second] = await Promise.all([serve(t, env), serve(t, env)]);
    const { organiser, sam } = await createTeam(first, { sam: {} });
    return { env, first, second, organiser, sam };
  }

  for (const superuser of [false, true]) {
    const user = superuser ? 'a superuser' : 'an ordinary owner';

    test(`two processes started at once share updates and sign-outs, as ${user}`, async (t) => {
      const { env, first, second, organiser, sam } = await servePair(t, { superuser });
      const socket = await openSocket(t, through(second, sam));
      const changed = nextEvent(socket, 'changed');
      const [assigned] = await save(organiser, newLead({ assignee_id: sam.member.id }), newLead());
      await changed;
      assert.deepEqual(await people(through(second, sam)), [assigned]);

      // So many sessions make the sign-out too long for one notification.
      await query(
        env.DATABASE_URL,
        `SET crm.reach = 'system';
         INSERT INTO sessions SELECT md5(n::text), '${sam.member.id}', now(), now() + interval '1 day'
         FROM generate_series(1, 300) n`,
      );
      const disconnected = nextEvent(socket, 'disconnect');
      await ok(organiser, `DELETE /members/${sam.member.id}`);
      await disconnected;
      assert.equal((await call(through(second, sam), 'GET /sync')).status, 401);
      for (const server of [first, second]) {
        const { code, stderr } = await server.stop();
        assert.deepEqual([code, /"(warn|error)"/.test(stderr)], [0, false]);
      }
    });
  }

  test('one process is killed mid-sync, and the other carries on', async (t) => {
    const { first, second, organiser, sam } = await servePair(t);
    const batches = await killUnderLoad(first, sam);
    await assertNothingLostOrDoubled(through(second, sam), batches);
    const changed = nextEvent(await openSocket(t, through(second, organiser)), 'changed');
    await save(through(second, sam), newLead());
    await changed;
  });

  test('wrong passwords are counted across processes', async (t) => {
    const { first, second, sam } = await servePair(t);
    const guess = { email: sam.email, password: 'not the password' };
    const answers = await Promise.all(
      Array.from({ length: 24 }, (_, n) =>
        call(anonymous(n % 2 ? first : second), 'POST /auth/signin', guess),
      ),
    );
    assert.equal(answers.filter(({ status }) => status === 401).length, 10);
  });

  test('/health fails while the database is away, and live updates then resume', async (t) => {
    const { env, first, second, organiser, sam } = await servePair(t);
    const socket = await openSocket(t, through(second, organiser));
    await administer(`ALTER ROLE ${nameOf(env)} NOLOGIN`);
    await administer(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE usename = '${nameOf(env)}'`,
    );
    assert.equal((await call(anonymous(first), 'GET /health')).status, 503);

    const toldToCatchUp = nextEvent(socket, 'changed');
    await administer(`ALTER ROLE ${nameOf(env)} LOGIN`);
    await toldToCatchUp;
    await ok(anonymous(first), 'GET /health');
    const changed = nextEvent(socket, 'changed');
    await save(sam, newLead());
    await changed;
    for (const server of [first, second]) assert.equal((await server.stop()).code, 0);
  });

  test('it refuses to start where row rules would not bind, or on a newer database', async (t) => {
    const env = await newStorage(t, 'postgres');
    await administer(`ALTER ROLE ${nameOf(env)} BYPASSRLS`);
    await fails(['--no-app'], env, 1, /Row rules would not bind.*BYPASSRLS/);

    await administer(`ALTER ROLE ${nameOf(env)} NOBYPASSRLS`);
    await succeeds(['backup', `${newFolder(t)}/backup`], env);
    await query(env.DATABASE_URL, 'ALTER TABLE images NO FORCE ROW LEVEL SECURITY');
    await fails(['--no-app'], env, 1, /Row rules would not bind on: images\./);

    await query(env.DATABASE_URL, 'INSERT INTO schemaversion (version) VALUES (999)');
    await fails(['--no-app'], env, 1, /newer release/);
  });
});
