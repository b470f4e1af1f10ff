// Backups of an embedded database whose server keeps running.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { writeBackup } from '../../server/src/backup/writeBackup.js';
import { listDailyBackups } from '../../server/src/db/engines/data-folder.js';
import { item, jpeg, newLead, save, upload } from '../server/calls.js';
import { until } from '../server/engines/helpers.js';
import { createTeam, startTestServer } from '../support/server.js';
import { atEnd, launch, newFolder, succeeds } from './command.js';

const rowsIn = (bytes) => gunzipSync(bytes).toString().trim().split('\n').map(JSON.parse);

test('while the embedded server runs', async (t) => {
  const server = await startTestServer({ engine: 'embedded', env: { DAILY_BACKUPS: '2' } });
  atEnd(t, () => server.close());
  const { organiser } = await createTeam(server);
  const [lead] = await save(organiser, newLead());
  await upload(organiser, lead.id, jpeg());

  await t.test('it writes a backup a day by itself, and keeps the last few', async () => {
    const { DATA_DIR } = server.env;
    const earlier = ['2020-01-01', '2020-01-02'].map((day) => `${DATA_DIR}/backups/${day}.backup`);
    await server.restart(() => {
      fs.rmSync(`${DATA_DIR}/backups`, { recursive: true, force: true });
      fs.mkdirSync(`${DATA_DIR}/backups`);
      for (const file of earlier) fs.writeFileSync(file, '');
    });
    await until('the oldest has gone', () => !fs.existsSync(earlier[0]));
    const [kept, today, ...others] = listDailyBackups(DATA_DIR);
    assert.deepEqual([kept, others], [earlier[1], []]);
    assert.ok(rowsIn(fs.readFileSync(today)).some(({ email }) => email === lead.email));
  });

  await t.test('writes go on during a backup, which stays one snapshot', async () => {
    const [newer] = await save(organiser, newLead());
    await upload(organiser, newer.id, jpeg());
    // After its snapshot and before its cards, a merge moves one of those.
    let transactions = 0;
    async function asSystem(...args) {
      if (++transactions === 2) {
        await save(organiser, item('people', 'merge', { id: lead.id, other_id: newer.id }));
      }
      return server.db.asSystem(...args);
    }
    const chunks = [];
    await writeBackup({ ...server.db, asSystem }, (bytes) => chunks.push(bytes));

    const rows = rowsIn(Buffer.concat(chunks));
    const holders = rows.filter(({ sha256 }) => sha256).map(({ person_id }) => person_id);
    assert.deepEqual(holders.sort(), [lead.id, newer.id].sort());
    assert.equal(rows.find(({ id }) => id === newer.id).merged_into, null);
  });

  await t.test('an interrupted backup leaves nothing behind', async (t) => {
    const folder = newFolder(t);
    const file = path.join(folder, 'crm.backup');
    async function interrupt(signal) {
      // The server's one session is held, so the backup cannot finish first.
      const { child, ended } = launch(['backup', file], server.env);
      await server.db.asSystem(async () => {
        await until('it has begun', () => fs.readdirSync(folder).length > 0);
        child.kill(signal);
        await ended;
      });
      return ended;
    }

    const { code, stderr } = await interrupt('SIGINT');
    assert.deepEqual([code, stderr], [1, 'Interrupted. No backup was written.\n']);
    assert.deepEqual(fs.readdirSync(folder), []);

    await interrupt('SIGKILL');
    await succeeds(['backup', file], server.env);
    assert.deepEqual(fs.readdirSync(folder), ['crm.backup']);
  });
});
