import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { openDatabase } from '../../server/src/db/database.js';
import { idsOf, newLead, people, save, sql } from '../server/calls.js';
import { quietLog } from '../server/engines/helpers.js';
import { createTeam, startTestServer } from '../support/server.js';
import { atEnd, fails, newFolder, succeeds } from './command.js';

const PAGE = 8192;

const timesOf = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .map((name) => [name, fs.statSync(path.join(folder, name)).mtimeMs]);

test('a damaged data folder', async (t) => {
  const server = await startTestServer({ engine: 'embedded' });
  atEnd(t, () => server.close());
  const { env } = server;
  const database = path.join(env.DATA_DIR, 'database');
  const { organiser } = await createTeam(server);
  const leads = await save(organiser, ...Array.from({ length: 200 }, () => newLead()));
  await server.db.folder.tidy();
  const [{ name }] = await sql(server, "SELECT pg_relation_filepath('people') AS name");
  const table = path.join(database, name);
  const file = path.join(newFolder(t), 'crm.backup');
  await succeeds(['backup', file], env);

  const open = () => openDatabase({ dataDir: env.DATA_DIR, log: quietLog });
  const assertWhole = async () => assert.deepEqual(idsOf(await people(organiser)), idsOf(leads));

  await t.test(
    'without PG_VERSION it is refused untouched, and opens once that is back',
    async () => {
      await server.restart(async () => {
        const [version, away] = [database, env.DATA_DIR].map((at) => path.join(at, 'PG_VERSION'));
        fs.renameSync(version, away);
        const before = timesOf(database);
        await fails(['--no-app'], env, 1, /PG_VERSION is missing/);
        await fails(['backup', `${file}2`], env, 1, /PG_VERSION is missing/);
        assert.deepEqual(timesOf(database), before);
        assert.deepEqual(fs.readdirSync(path.dirname(file)), ['crm.backup']);
        fs.renameSync(away, version);
      });
      await assertWhole();
    },
  );

  await t.test(
    'a page that is zeroed, changed or cut off is an error; an unused one is not',
    async () => {
      await server.restart(async () => {
        const sound = fs.readFileSync(table);
        for (const [bytes, message] of [
          [Buffer.from(sound).fill(0, PAGE, 2 * PAGE), /people has lost a page/],
          [sound.subarray(0, -PAGE), /people has lost a page/],
          [Buffer.from(sound).fill('x', 2 * PAGE - 9, 2 * PAGE), /invalid page/],
        ]) {
          fs.writeFileSync(table, bytes);
          await assert.rejects(open(), message);
        }
        fs.writeFileSync(table, Buffer.concat([sound, Buffer.alloc(PAGE)]));
      });
      await assertWhole();
    },
  );

  await t.test('restore --force sets it aside, and only for a sound backup', async () => {
    await server.restart(async () => {
      fs.rmSync(path.join(database, 'PG_VERSION'));
      const before = timesOf(database);
      await fails(['restore', file], env, 1, /PG_VERSION is missing.*--force/);
      await fails(['restore', process.execPath, '--force'], env, 1, /not a backup/);
      assert.deepEqual(fs.readdirSync(env.DATA_DIR), ['database']);

      const report = await succeeds(['restore', file, '--force', '--move'], env);
      assert.match(report, /Repeat any removal/);
      assert.deepEqual(timesOf(/is now in (.+)\.\n/.exec(report)[1]), before);
    });
    await assertWhole();
  });

  await t.test(
    'a database that is gone is not replaced by an empty one beside its backups',
    async (t) => {
      const dataDir = newFolder(t);
      fs.cpSync(file, path.join(dataDir, 'backups', '2027-03-01.backup'));
      await assert.rejects(openDatabase({ dataDir, log: quietLog }), /missing, though its backups/);
    },
  );
});
