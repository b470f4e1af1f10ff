import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { openEngine } from '../../../server/src/db/engines/index.js';
import { createPostgresDatabase, postgresSkip } from '../../support/postgres.js';
import { query, quietLog, until } from './helpers.js';

describe('the PostgreSQL engine', { skip: postgresSkip }, () => {
  let database, engine, other;
  const open = () => openEngine({ databaseUrl: database.url, log: quietLog });
  const terminate = (pid) => query(other, 'SELECT pg_terminate_backend($1, 30000)', [pid]);
  const PID = 'SELECT pg_backend_pid() AS pid';

  before(async () => {
    database = await createPostgresDatabase();
    other = await open();
    await other.transaction((tx) =>
      tx.exec(`
        ALTER ROLE CURRENT_USER SET timezone = 'Asia/Tokyo';
        ALTER ROLE CURRENT_USER SET datestyle = 'German';
        CREATE TABLE numbers (n int)`),
    );
    engine = await open();
  });

  after(async () => {
    await Promise.all([engine.close(), other.close()]);
    await database.drop();
  });

  test('overrides the time zone and date style of the server', async () => {
    const rows = await query(engine, `SELECT '2027-03-04 23:30Z'::timestamptz::date AS day`);
    assert.deepEqual(rows, [{ day: '2027-03-04' }]);
  });

  test('a snapshot does not see what others commit meanwhile', async () => {
    async function rowsGained(tx) {
      const earlier = await tx.query('SELECT n FROM numbers');
      await query(other, 'INSERT INTO numbers VALUES (1)');
      return (await tx.query('SELECT n FROM numbers')).length - earlier.length;
    }
    assert.equal(await engine.transaction(rowsGained, { snapshot: true }), 0);
    assert.equal(await engine.transaction(rowsGained), 1);
  });

  test('replaces a connection that was lost while idle', async () => {
    const [{ pid }] = await query(engine, PID);
    const connections = engine.pool.totalCount;
    await terminate(pid);
    await until('the pool notices', () => engine.pool.totalCount < connections);
    assert.notEqual((await query(engine, PID))[0].pid, pid);
  });

  for (const [moment, lose] of Object.entries({
    'between statements': async (tx) => terminate((await tx.query(PID))[0].pid),
    'during a statement': (tx) => tx.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  })) {
    test(`a connection lost ${moment} fails that transaction alone`, async () => {
      await assert.rejects(
        engine.transaction(async (tx) => {
          await tx.query('INSERT INTO numbers VALUES (2)');
          await lose(tx);
        }),
      );
      assert.deepEqual(await query(engine, 'SELECT n FROM numbers WHERE n = 2'), []);
    });
  }

  test('limits how long a statement, or a frozen process, can hold a lock', async () => {
    const limits = await query(
      engine,
      `SELECT current_setting('statement_timeout') AS statement,
              current_setting('idle_in_transaction_session_timeout') AS frozen`,
    );
    assert.deepEqual(limits, [{ statement: '30s', frozen: '15s' }]);
  });

  test('a wrong address fails at once, not at the first request', async () => {
    const databaseUrl = Object.assign(new URL(database.url), { pathname: 'missing' }).href;
    await assert.rejects(openEngine({ databaseUrl, log: quietLog }), { code: '3D000' });
  });
});
