import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { lockFolder } from '../../../server/src/db/engines/folder-lock.js';
import { openEngine } from '../../../server/src/db/engines/index.js';
import { prepareTemplate } from '../../support/dataFolder.js';
import { query, quietLog, removeFolder, scratchFolder, until } from './helpers.js';

const posixOnly = { skip: process.platform === 'win32' && 'Windows has no such thing' };

/** Collects the inode of everything that is flushed from now on. */
function watchFlushes(t) {
  const flushed = new Set();
  const { fsyncSync } = fs;
  t.mock.method(fs, 'fsyncSync', (descriptor) => {
    fsyncSync(descriptor);
    flushed.add(fs.fstatSync(descriptor).ino);
  });
  return (file) => flushed.has(fs.statSync(file).ino);
}

function startWriter(t, ...args) {
  const child = fork(new URL('./writer.js', import.meta.url), args, { execArgv: [] });
  const exited = once(child, 'exit');
  const commits = [];
  child.on('message', (n) => commits.push(n));
  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }
  t.after(kill);
  return { commits, exited, kill };
}

describe('the embedded engine', () => {
  let root;
  before(async () => {
    root = scratchFolder();
    fs.cpSync(await prepareTemplate(), folder('shared'), { recursive: true });
  });
  after(() => removeFolder(root));

  const folder = (...names) => path.join(root, ...names);

  async function open(t, name = 'shared') {
    const engine = await openEngine({ dataDir: folder(name), log: quietLog });
    t.after(() => engine.close());
    return engine;
  }

  test('flushes all of a new folder, and keeps it private', posixOnly, async (t) => {
    const wasFlushed = watchFlushes(t);
    await open(t, 'new');

    const tables = folder('new', 'database', 'base');
    const files = fs
      .readdirSync(tables, { recursive: true })
      .map((name) => path.join(tables, name));
    assert.ok(files.length > 500);
    // The catalogue cache is rebuilt at every start.
    const unflushed = files.filter((file) => !wasFlushed(file) && !file.endsWith('.init'));
    assert.deepEqual(unflushed, []);
    assert.ok(wasFlushed(folder('new')));
    assert.equal(fs.statSync(folder('new')).mode & 0o777, 0o700);
    assert.equal(fs.statSync(folder('new', 'database')).mode & 0o777, 0o700);
  });

  test('starts afresh after being killed while creating its folder', async (t) => {
    const writer = startWriter(t, folder('interrupted'), 'die-while-creating');
    await writer.exited;
    assert.ok(fs.existsSync(folder('interrupted', 'database.unfinished')));

    const engine = await open(t, 'interrupted');
    assert.deepEqual(await query(engine, 'SELECT 1 AS one'), [{ one: 1 }]);
  });

  test('flushes the write-ahead log before it acknowledges a commit', async (t) => {
    const engine = await open(t);
    await query(engine, 'CREATE TABLE flushed (n int)');
    const wasFlushed = watchFlushes(t);
    const [{ file }] = await query(
      engine,
      'INSERT INTO flushed VALUES (1) RETURNING pg_walfile_name(pg_current_wal_insert_lsn()) AS file',
    );
    assert.ok(wasFlushed(folder('shared', 'database', 'pg_wal', file)));
  });

  test('does not acknowledge a commit that the disk refused, and recovers', async (t) => {
    const engine = await open(t);
    await query(engine, 'CREATE TABLE refused AS SELECT 1 AS n');
    const broken = t.mock.method(fs, 'fsyncSync', () => {
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });
    await assert.rejects(query(engine, 'INSERT INTO refused VALUES (2)'), { code: '53100' });
    await assert.rejects(query(engine, 'SELECT 1'), /disk that holds .* is full/);
    broken.mock.restore();

    await until('it is back', () =>
      query(engine, 'INSERT INTO refused VALUES (3)').catch(() => {}),
    );
    // The refused commit may or may not have been kept.
    const rows = await query(engine, 'SELECT n FROM refused WHERE n <> 2 ORDER BY n');
    assert.deepEqual(rows, [{ n: 1 }, { n: 3 }]);
  });

  test('keeps every acknowledged commit, whole, through kill -9', async (t) => {
    let acknowledged;
    for (let round = 0; round < 3; round += 1) {
      const writer = startWriter(t, folder('shared'));
      await until('it has written', () => writer.commits.length >= 50);
      await writer.kill();
      if (round > 0) assert.ok(writer.commits[0] > acknowledged);
      acknowledged = writer.commits.at(-1);
    }

    const engine = await open(t);
    const [stored] = await query(engine, 'SELECT max(n) AS last, count(*) AS halves FROM pairs');
    assert.ok(stored.last >= acknowledged);
    assert.equal(stored.halves, stored.last * 2);
  });

  test('refuses a folder that another process has open, and leaves that one working', async (t) => {
    const writer = startWriter(t, folder('shared'));
    await until('it has written', () => writer.commits.length > 0);

    await assert.rejects(open(t), { code: 'DATA_DIR_IN_USE', message: /shared is in use/ });
    const count = writer.commits.length;
    await until('it has written more', () => writer.commits.length > count + 10);
  });

  test('locks a folder of any path length, and never for two at once', async () => {
    for (const name of ['short', 'long'.repeat(50)]) {
      fs.mkdirSync(folder(name));
      const race = await Promise.allSettled([1, 2, 3].map(() => lockFolder(folder(name))));
      const winners = race.filter(({ status }) => status === 'fulfilled');
      assert.ok(winners.length <= 1);
      await winners[0]?.value();

      const unlock = await lockFolder(folder(name));
      await assert.rejects(lockFolder(folder(name)), { code: 'DATA_DIR_IN_USE' });
      await unlock();
      assert.deepEqual(fs.readdirSync(folder(name)), []);
    }
  });

  test('analyses a table soon after heavy writes, and reuses the space of old rows', async (t) => {
    const engine = await open(t);
    const stats = async () => {
      const [row] = await query(
        engine,
        `SELECT analyze_count, vacuum_count, pg_relation_size(relid) AS bytes
         FROM pg_stat_user_tables WHERE relname = 'Busy table'`,
      );
      return row;
    };
    await query(engine, 'CREATE TABLE "Busy table" AS SELECT generate_series(1, 20000) AS n');
    await until('it is analysed', async () => (await stats()).analyze_count > 0);
    const { bytes } = await stats();

    for (let round = 1; round <= 4; round += 1) {
      await query(engine, 'UPDATE "Busy table" SET n = n + 1');
      await until('it is vacuumed', async () => (await stats()).vacuum_count >= round);
    }
    assert.ok((await stats()).bytes < bytes * 3);
  });

  test('checkpoints once the log has grown, flushing the tables', async (t) => {
    const engine = await open(t);
    const wasFlushed = watchFlushes(t);
    await query(
      engine,
      `CREATE TABLE bulky AS SELECT repeat('x', 1000) AS filler FROM generate_series(1, 40000)`,
    );
    const [{ file, written }] = await query(
      engine,
      `SELECT pg_relation_filepath('bulky') AS file, pg_current_wal_lsn() AS written`,
    );

    const checkpoints = 'SELECT 1 FROM pg_control_checkpoint() WHERE redo_lsn >= $1';
    await until('it checkpoints', async () => (await query(engine, checkpoints, [written])).length);
    assert.ok(wasFlushed(folder('shared', 'database', file)));
  });

  test('finishes the transactions in its queue before it closes', async (t) => {
    const engine = await open(t);
    const queued = query(engine, 'CREATE TABLE queued AS SELECT 1 AS n');
    await engine.close();
    await queued;
    await assert.rejects(query(engine, 'SELECT 1'), /closed/);
    assert.deepEqual(await query(await open(t), 'SELECT n FROM queued'), [{ n: 1 }]);
  });
});
