// Release 1.0.0 wrote the fixtures: Sam's phone, cut off in the middle of a fresh pull with work
// still unsent, and a backup of his team's server at that moment.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { fieldNames } from '@lead-capture/core';
import { createServerApi } from '@lead-capture/device';
import { restoreBackup } from '../../server/src/backup/restoreBackup.js';
import { openSqlite } from '../support/phone.js';
import { PASSWORD, startTestServer } from '../support/server.js';
import { readTables } from '../support/serverRows.js';
import { isPull } from '../support/wire.js';
import { lead, LEADS, openRig, sync } from './sync/rig.js';

const fixture = (name) => fileURLToPath(new URL(`./fixtures/1.0.0/${name}`, import.meta.url));
const textOf = (card) => Buffer.from(card, 'base64').subarray(4).toString();
const byName = (people) => Object.fromEntries(people.map((one) => [one.first_name, one]));

async function openReleased(t) {
  const server = await startTestServer();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-phone-'));
  t.after(() => server.close().then(() => fs.rmSync(folder, { recursive: true })));
  await restoreBackup(server.db, fixture('server.backup'), { move: true });
  const serverUrl = server.url;
  const login = { email: 'sam@team.example', password: PASSWORD };
  const account = { serverUrl, ...(await createServerApi({ serverUrl }).signIn(login)) };

  const file = path.join(folder, 'phone.db');
  fs.writeFileSync(file, gunzipSync(fs.readFileSync(fixture('phone.db.gz'))));
  const stored = (...tables) => readTables(server, account.organisation.id, tables);
  return { phone: await openRig(t, account, { disk: openSqlite(file) }), stored };
}

test('the phone store of release 1.0.0 opens whole and goes on syncing', async (t) => {
  const { phone, stored } = await openReleased(t);

  await t.test('its records have every field, and can be searched and matched', async () => {
    assert.deepEqual(await phone.names(), ['Ada', 'Ben', 'Cleo', 'Noor', 'Sent']);
    const [noor] = await phone.people.list({ ...LEADS, search: '7946 0123' });
    assert.deepEqual([noor.notes, noor.tags, noor.status], ['Hall 4', ['Pumps'], 'contacted']);
    const [event] = await phone.events.list();
    assert.ok(fieldNames('people').every((name) => name in noor));
    assert.ok(fieldNames('events').every((name) => name in event));
    const [twin] = await phone.people.duplicates(lead('Other', { phone: '+44 20 7946 0123' }));
    assert.equal(twin.record.id, noor.id);
    assert.equal(textOf(await phone.cards.of(noor)), 'card of Noor');
    assert.deepEqual(await phone.disk.all('PRAGMA auto_vacuum'), [{ auto_vacuum: 1 }]);
  });

  await t.test('its refused items and drafts hold what was typed', async () => {
    assert.deepEqual(
      (await phone.problems()).map(({ label, state, payload }) => [label, state, payload.changes]),
      [
        ['Ben', 'refused', { notes: 'Has a budget', status: 'qualified' }],
        ['Dev', 'denied', { notes: 'Ring after six' }],
      ],
    );
    const drafts = await phone.drafts.list();
    const scan = drafts.find(({ isScan }) => isScan);
    assert.deepEqual([scan.values.first_name, scan.values.company], ['Ilka', 'Half Typed Ltd']);
    assert.equal(textOf((await phone.drafts.images(scan.id)).image), 'card of Ilka');
    assert.equal(drafts.find(({ editOf }) => editOf).values.notes, 'Send the brochure');
  });

  await t.test(
    'its outbox and card arrive once, and its pull goes on where it stopped',
    async () => {
      await sync(phone);
      assert.ok(phone.requests.filter(isPull).every(({ params }) => params.since));
      assert.deepEqual(await phone.names(), [
        'Ada',
        'Ben',
        'Cleo',
        'Eva',
        'Finn',
        'Gus',
        'Noor',
        'Sent',
      ]);
      assert.deepEqual(await phone.counts(), { pending: 0, failed: 2 });

      const { people, follow_ups, images } = await stored('people', 'follow_ups', 'images');
      const { Noor, Cleo } = byName(people);
      assert.deepEqual([people.length, images.length], [9, 2]);
      assert.deepEqual([Noor.notes, Cleo.company, Cleo.tags], ['Hall 4', 'Cleo & Co', ['Valves']]);
      assert.deepEqual(follow_ups.map(({ outcome }) => outcome).sort(), [
        'Demo at the booth',
        'Wants a quote',
      ]);
    },
  );
});
