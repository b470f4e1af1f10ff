// Release 1.0.0 wrote the fixtures: a team's data folder, its backup, and what its server answered.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync, constants } from 'node:zlib';
import { anonymous, call, newLead, ok, save } from '../server/calls.js';
import { ENGINES, newFolder, newStorage, serve, succeeds, through } from './command.js';

const fixture = (name) => fileURLToPath(new URL(`./fixtures/1.0.0/${name}`, import.meta.url));
const then = JSON.parse(fs.readFileSync(fixture('answers.json')));
const PASSWORD = 'correct horse battery';

/** Later releases add fields. Each that was there must be as it was, on the same rows. */
function assertWhole(now, before) {
  for (const [table, rows] of Object.entries(before)) {
    assert.equal(now[table].length, rows.length, table);
    for (const row of rows) {
      const found = now[table].find(({ id }) => id === row.id);
      const expected = { ...found, ...row };
      if (table === 'people') expected.version = found.version;
      assert.deepEqual(found, expected);
    }
  }
}

async function assertTeamWorks(server) {
  for (const member of [then.organiser, then.sam]) {
    const account = through(server, member);
    assertWhole((await ok(account, 'GET /sync')).changes, member.changes);
    assert.equal((await ok(account, `GET /sync?since=${member.cursor}`)).reset, undefined);
    await ok(anonymous(server), 'POST /auth/signin', { email: member.email, password: PASSWORD });
  }
  const [organiser, sam] = [then.organiser, then.sam].map((member) => through(server, member));
  assert.equal((await ok(sam, `GET ${then.card.path}`)).toString('base64'), then.card.base64);
  assert.equal((await call(through(server, then.removed), 'GET /sync')).body.error.removed, true);

  // An item whose reply was lost is sent again, and a new capture meets an old record's number.
  const [, twin] = await save(sam, then.capture, newLead({ phone: '+44 20 7946 0123' }));
  assert.equal(twin.possible_duplicate, true);
  const { changes } = await ok(organiser, `GET /sync?since=${then.organiser.cursor}`);
  assert.ok(changes.people.some(({ id }) => id === twin.id));
  assert.deepEqual(changes.follow_ups, []);
}

test('the data folder of release 1.0.0 opens whole', async (t) => {
  const DATA_DIR = newFolder(t);
  const input = brotliDecompressSync(fs.readFileSync(fixture('data.tar.br')), {
    params: { [constants.BROTLI_DECODER_PARAM_LARGE_WINDOW]: 1 },
  });
  execFileSync('tar', ['-xf', '-'], { input, cwd: DATA_DIR });
  await assertTeamWorks(await serve(t, { DATA_DIR }));
});

for (const [engine, options] of ENGINES) {
  test(`the backup of release 1.0.0 restores whole (${engine})`, options, async (t) => {
    const env = await newStorage(t, engine);
    const report = await succeeds(['restore', fixture('crm.backup'), '--move'], env);
    assert.match(report, /accounts: 4, records: 8, images: 1/);
    await assertTeamWorks(await serve(t, env));
  });
}
