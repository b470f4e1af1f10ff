import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { purge, readSettings, startServer } from '@lead-capture/server';
import { listDailyBackups } from '../../server/src/db/engines/data-folder.js';
import { MB } from '../../server/src/db/engines/disk.js';
import { backUpDaily } from '../../server/src/jobs/dailyBackup.js';
import { call, imageForm, jpeg, newLead, ok, people, save, sql, upload } from '../server/calls.js';
import { until } from '../server/engines/helpers.js';
import { prepareTemplate } from '../support/dataFolder.js';
import { createTeam } from '../support/server.js';
import { createSmallDisk, smallDiskSkip as skip } from '../support/smallDisk.js';
import { atEnd, fails, newFolder, succeeds } from './command.js';

const CARDS = 120;

async function newDisk(t, megabytes) {
  const disk = await createSmallDisk(megabytes);
  atEnd(t, disk.remove);
  return disk;
}

const sizeOf = (folder) =>
  fs.readdirSync(folder).reduce((sum, name) => sum + fs.statSync(path.join(folder, name)).size, 0);

test('a first start on a full disk says so, and leaves nothing', { skip }, async (t) => {
  const { folder } = await newDisk(t, 20);
  await fails(['--no-app'], { DATA_DIR: folder }, 1, /disk that holds .* is full, with 20 MB free/);
  assert.deepEqual(fs.readdirSync(folder), []);
});

test('a server whose disk fills up', { skip }, async (t) => {
  const disk = await newDisk(t, 400);
  const env = { DATA_DIR: path.join(disk.folder, 'data'), DAILY_BACKUPS: '0' };
  fs.cpSync(await prepareTemplate(), env.DATA_DIR, { recursive: true });
  const settings = readSettings({ ...env, PORT: '0', LOG_LEVEL: 'silent' });
  const server = await startServer({ ...settings, passwordCost: 4 });
  atEnd(t, server.close);
  const { organiser } = await createTeam(server);
  const leads = await save(organiser, ...Array.from({ length: CARDS }, () => newLead()));
  for (const { id } of leads) await upload(organiser, id, jpeg(500_000));
  const file = path.join(newFolder(t), 'crm.backup');

  await t.test('a backup to another disk does not grow the data', async () => {
    await server.db.folder.tidy();
    const before = disk.free();
    let least = before;
    const watch = setInterval(() => (least = Math.min(least, disk.free())), 5);
    const report = await succeeds(['backup', file], env).finally(() => clearInterval(watch));
    assert.match(report, /images: 120/);
    assert.ok(before - least <= 17 * MB, `grew by ${(before - least) / MB} MB`);
  });

  await t.test('a restore leaves little log', async (t) => {
    const DATA_DIR = newFolder(t);
    fs.cpSync(await prepareTemplate(), DATA_DIR, { recursive: true });
    await succeeds(['restore', file], { DATA_DIR });
    assert.ok(sizeOf(path.join(DATA_DIR, 'database', 'pg_wal')) <= 65 * MB);
  });

  await t.test('a backup to a full disk says so, and leaves nothing', async (t) => {
    const { folder } = await newDisk(t, 1);
    await fails(['backup', `${folder}/crm.backup`], env, 1, /disk that holds .* is full/);
    assert.deepEqual(fs.readdirSync(folder), []);
  });

  await t.test('a daily backup keeps out of the reserve, and spares the latest one', async () => {
    const folder = path.join(env.DATA_DIR, 'backups');
    const [oldest, latest] = ['2020-01-01', '2020-01-02'].map((day) => `${folder}/${day}.backup`);
    fs.mkdirSync(folder);
    fs.writeFileSync(oldest, Buffer.alloc(30 * MB));
    fs.writeFileSync(latest, 'the latest');
    const backUp = () =>
      backUpDaily(server.db, { dailyBackups: 3, signal: new AbortController().signal });

    disk.leaveFree(110);
    await assert.rejects(backUp(), /disk is too full/);
    assert.equal(fs.readdirSync(folder).length, 2);

    disk.leaveFree(150);
    const today = await backUp();
    assert.deepEqual(listDailyBackups(env.DATA_DIR), [latest, today]);
    assert.ok(disk.free() >= 100 * MB);
  });

  await t.test(
    'at the reserve cards wait and records arrive, until nearly nothing is left',
    async () => {
      disk.leaveFree(99);
      const [lead] = await save(organiser, newLead());
      const card = await call(organiser, 'POST /images', imageForm(lead.id));
      assert.deepEqual([card.status, card.body.error.code], [507, 'no_room']);
      assert.match(card.body.error.message, /disk is nearly full.*Cards wait/);

      disk.leaveFree(20);
      const push = await call(organiser, 'POST /sync/push', { items: [newLead()] });
      assert.deepEqual([push.status, push.body.error.code], [507, 'no_room']);
      assert.equal((await people(organiser)).length, CARDS + 1);
    },
  );

  await t.test(
    'the room of erased cards is used again, though the disk does not show it',
    async () => {
      const ids = leads.slice(0, 40).map(({ id }) => id);
      disk.leaveFree(99);
      await sql(server, "UPDATE people SET deleted_at = '2020-01-01' WHERE id = ANY ($1)", [ids]);
      await purge(server.db);
      disk.leaveFree(99);
      await upload(organiser, leads.at(-1).id, jpeg(500_000));
    },
  );

  await t.test('a full disk gives 503 at steady memory, and room brings it back', async () => {
    const stored = await people(organiser);
    disk.leaveFree(0);
    // Pushes are refused before it comes to this, so the log is filled directly.
    const fillLog = (session) =>
      session.system(
        "SELECT pg_logical_emit_message(true, 'x', repeat('x', 1000000)) FROM generate_series(1, 200)",
      );
    await assert.rejects(server.db.asSystem(fillLog));

    const before = process.memoryUsage.rss();
    for (let request = 0; request < 90; request += 1) {
      const { status, body } = await call(organiser, 'GET /health');
      assert.deepEqual([status, body.error.message], [503, 'The disk is full.']);
      assert.ok(process.memoryUsage.rss() - before < 100 * MB);
    }
    assert.equal((await call(organiser, 'GET /sync')).body.error.code, 'no_room');

    disk.leaveFree(400);
    await until('it is back', async () => (await call(organiser, 'GET /health')).status === 200);
    assert.deepEqual(await people(organiser), stored);
    await ok(organiser, 'POST /sync/push', { items: [newLead()] });
  });
});
