// What both engines must do alike. TEST_ENGINE chooses one, and adds the tests particular to it.
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { openEngine } from '../../server/src/db/engines/index.js';
import { query, quietLog, removeFolder, scratchFolder } from './engines/helpers.js';

const onPostgres = process.env.TEST_ENGINE === 'postgres';
const postgres = onPostgres ? await import('../support/postgres.js') : null;
await import(onPostgres ? './engines/postgres.js' : './engines/embedded.js');

describe('either engine', { skip: postgres?.postgresSkip }, () => {
  let dataDir, database, engine;
  const notes = async (text) => query(engine, 'SELECT text FROM notes WHERE text = $1', [text]);
  const addNote = (tx, text) => tx.query('INSERT INTO notes VALUES ($1)', [text]);

  before(async () => {
    dataDir = scratchFolder();
    database = await postgres?.createPostgresDatabase();
    engine = await openEngine({ databaseUrl: database?.url, dataDir, log: quietLog });
    await query(engine, 'CREATE TABLE notes (text text PRIMARY KEY)');
  });

  after(async () => {
    await engine.close();
    await database?.drop();
    removeFolder(dataDir);
  });

  const image = randomBytes(1_500_000);
  const awkwardTexts = ['a,b', 'say "hi"', 'back\\slash', '{}', '', 'NULL', null, ' 名刺 '];
  const ids = [randomUUID(), randomUUID()];
  const VALUES = [
    ['date', '2028-02-29'],
    ['date[]', ['2027-01-01', null]],
    ['timestamptz', '2027-03-04T05:06:07.000Z'],
    ['timestamptz', '2027-03-04T05:06:07.5+02:00', '2027-03-04T03:06:07.500Z'],
    ['timestamptz', '2027-03-04T05:06:07.123999Z', '2027-03-04T05:06:07.123Z'],
    ['timestamptz', '12027-03-04 05:06:07Z', '+012027-03-04T05:06:07.000Z'],
    ['timestamptz', new Date(86_400_001), '1970-01-02T00:00:00.001Z'],
    ['timestamptz[]', ['2027-03-04T05:06:07.080Z']],
    ['int8', Number.MAX_SAFE_INTEGER],
    ['int8[]', [1, null, -2]],
    ['bool', false],
    ['bytea', image],
    ['json', '[{"a": [1, null]}]', [{ a: [1, null] }]],
    ['jsonb', { nested: { é: '😀' } }],
    ['text', '\uFEFFstarts with a byte order mark 😀'],
    ['text', 'half \uD83D an emoji', 'half \uFFFD an emoji'],
    ['text', undefined, null],
    ['text[]', awkwardTexts],
    ['text[]', []],
    ['uuid[]', ids],
  ];

  test('values make the round trip', async () => {
    for (const [type, sent, expected = sent] of VALUES) {
      const rows = await query(engine, `SELECT $1::${type} AS value`, [sent]);
      assert.deepEqual(rows, [{ value: expected }], type);
    }
  });

  test('a JSON string is passed through untouched', async () => {
    const text = '{ "b" : 1.0, "a":2 }';
    assert.deepEqual(await query(engine, 'SELECT $1::json::text AS text', [text]), [{ text }]);
  });

  test('the session is in UTC, with fsync and without JIT', async () => {
    const rows = await query(
      engine,
      `SELECT current_setting('timezone') AS zone, current_setting('jit') AS jit,
              current_setting('fsync') AS fsync`,
    );
    assert.deepEqual(rows, [{ zone: 'UTC', jit: 'off', fsync: 'on' }]);
  });

  test('exec gives the rows of its last statement', async () => {
    await engine.transaction(async (tx) => {
      assert.deepEqual(await tx.exec('SELECT 1 AS a; SELECT 2 AS b;'), [{ b: 2 }]);
      assert.deepEqual(await tx.exec('SELECT 3 AS c'), [{ c: 3 }]);
      assert.deepEqual(await tx.exec('SELECT 4; SET LOCAL jit = off'), []);
    });
  });

  test('only a snapshot is repeatable', async () => {
    const level = async (tx) =>
      (await tx.exec('SHOW transaction_isolation'))[0].transaction_isolation;
    assert.equal(await engine.transaction(level, { snapshot: true }), 'repeatable read');
    assert.equal(await engine.transaction(level), 'read committed');
  });

  test('a throw undoes the work and reaches the caller', async () => {
    const refusal = new Error('refused');
    const work = async (tx) => {
      await addNote(tx, 'undone');
      throw refusal;
    };
    await assert.rejects(engine.transaction(work), refusal);
    assert.deepEqual(await notes('undone'), []);
  });

  test('errors carry their code, and a savepoint recovers from each', async () => {
    const failures = [
      ['INSERT INTO notes VALUES ($1)', ['kept'], { code: '23505', constraint: 'notes_pkey' }],
      ['SELEC $1', [1], { code: '42601' }],
      ['SELECT $1::date', ['2027-02-30'], { code: '22008' }],
      ['SELECT $1::text', ['a\0b'], { code: '22021' }],
      ['SELECT 1 / 0', [], { code: '22012' }],
    ];
    await engine.transaction(async (tx) => {
      await addNote(tx, 'kept');
      await tx.exec('SAVEPOINT attempt');
      for (const [text, params, expected] of failures) {
        await assert.rejects(tx.query(text, params), expected);
        await tx.exec('ROLLBACK TO attempt');
      }
    });
    assert.deepEqual(await notes('kept'), [{ text: 'kept' }]);
  });

  test('thousands of errors wear nothing out', async () => {
    for (let attempt = 0; attempt < 3000; attempt += 1) {
      await assert.rejects(query(engine, 'SELECT 1 / $1', [0]), { code: '22012' });
    }
  });

  test('a swallowed error is not mistaken for a commit', async () => {
    const work = async (tx) => {
      await addNote(tx, 'lost');
      await tx.query('SELECT 1 / 0').catch(() => {});
    };
    await assert.rejects(engine.transaction(work), { code: '25P02' });
    assert.deepEqual(await notes('lost'), []);
  });

  test('an error at commit reaches the caller', async () => {
    await query(engine, 'CREATE TABLE late (n int UNIQUE DEFERRABLE INITIALLY DEFERRED)');
    await assert.rejects(query(engine, 'INSERT INTO late VALUES (1), (1)'), { code: '23505' });
    assert.deepEqual(await query(engine, 'SELECT n FROM late'), []);
  });

  test('a transaction cannot be used once it has ended', async () => {
    const leaked = await engine.transaction((tx) => tx);
    await assert.rejects(addNote(leaked, 'late'), /already ended/);
    assert.deepEqual(await notes('late'), []);
  });

  test('concurrent transactions never see each other’s settings', async () => {
    const names = Array.from({ length: 40 }, (_, index) => `member ${index}`);
    const seen = await Promise.all(
      names.map((name) =>
        engine.transaction(async (tx) => {
          const [[earlier], , [later]] = await Promise.all([
            tx.query(`SELECT current_setting('test.member', true) AS name`),
            tx.query(`SELECT set_config('test.member', $1, true)`, [name]),
            tx.query(`SELECT current_setting('test.member') AS name`),
          ]);
          return earlier.name || later.name;
        }),
      ),
    );
    assert.deepEqual(seen, names);
  });
});
