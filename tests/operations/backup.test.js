import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { createServerApi } from '@lead-capture/device';
import {
  edit,
  idsOf,
  jpeg,
  newEvent,
  newFollowUp,
  newLead,
  ok,
  people,
  save,
  upload,
} from '../server/calls.js';
import { openPhone, openSqlite } from '../support/phone.js';
import { postgresSkip } from '../support/postgres.js';
import { createTeam, PASSWORD, startTestServer } from '../support/server.js';
import {
  atEnd,
  ENGINES,
  fails,
  newFolder,
  newStorage,
  serve,
  succeeds,
  through,
} from './command.js';

const NOTES = 'Zoë said "ja" \\ 😀\nSecond line\u2028third';

async function startWithTeam(t, engine) {
  const server = await startTestServer({ engine });
  atEnd(t, () => server.close());
  const file = path.join(newFolder(t), 'crm.backup');
  return { server, file, ...(await createTeam(server, { sam: {} })) };
}

const signIn = ({ serverUrl, email }) =>
  ok({ serverUrl }, 'POST /auth/signin', { email, password: PASSWORD });

const rowsIn = (file) => gunzipSync(fs.readFileSync(file)).toString().split('\n').slice(1).sort();

test(
  'a team moves from the embedded engine to PostgreSQL and back',
  { skip: postgresSkip },
  async (t) => {
    const { server, file, organiser, sam } = await startWithTeam(t, 'embedded');
    const [, lead] = await save(
      organiser,
      newEvent(),
      newLead({ notes: NOTES, tags: ['a,b', '{c}'] }),
    );
    await save(organiser, edit(lead, { assignee_id: sam.member.id }), newFollowUp(lead.id));
    const card = jpeg(500_000);
    const cardPath = await upload(sam, lead.id, card);
    const { cursor, changes } = await ok(sam, 'GET /sync');
    await succeeds(['backup', file], server.env);
    assert.equal(fs.statSync(file).mode & 0o077, 0);
    await fails(['backup', file], server.env, 1, /exists.*--force/);
    const original = rowsIn(file);

    for (const [engine, options] of [
      ['postgres'],
      ['postgres', { superuser: true }],
      ['embedded'],
    ]) {
      const env = await newStorage(t, engine, options);
      assert.match(
        await succeeds(['restore', file, '--move'], env),
        /accounts: 2, records: 1, images: 1/,
      );
      await succeeds(['backup', file, '--force'], env);
      assert.deepEqual(rowsIn(file), original);

      const moved = through(await serve(t, env), sam);
      assert.deepEqual((await ok(moved, 'GET /sync')).changes, changes);
      assert.deepEqual(await ok(moved, `GET ${cardPath}`), card);
      const added = await save(moved, newLead());
      const page = await ok(moved, `GET /sync?since=${cursor}`);
      assert.deepEqual([page.reset, page.changes.people], [undefined, added]);
    }
  },
);

for (const [engine, options] of ENGINES) {
  test(`a restore that is refused or fails changes nothing (${engine})`, options, async (t) => {
    const { server, file, sam } = await startWithTeam(t, engine);
    await save(sam, newLead());
    await succeeds(['backup', file], server.env);
    await save(sam, newLead());
    const before = await people(sam);

    const bytes = fs.readFileSync(file);
    const rewritten = (from, to) => gzipSync(gunzipSync(bytes).toString().replace(from, to));
    const flipped = Buffer.from(bytes);
    flipped[bytes.length - 6] ^= 1;
    const badFiles = [
      [Buffer.alloc(0), /damaged/],
      [Buffer.from('name,email\n'), /not a backup/],
      [bytes.subarray(0, -40), /damaged/],
      [flipped, /damaged/],
      [rewritten('["end"]\n', ''), /damaged/],
      [rewritten('"status":"new"', '"status":null'), /damaged/],
      [rewritten(/"schema":\d+/, '"schema":999'), /newer release/],
    ];
    await server.restart(async () => {
      await fails(['restore', file], server.env, 1, /already holds data.*--force/);
      await fails(['restore', `${file}.missing`], server.env, 1, /no file/);
      for (const [content, message] of badFiles) {
        fs.writeFileSync(file, content);
        await fails(['restore', file, '--force'], server.env, 1, message);
      }
    });
    assert.deepEqual(await people(sam), before);
  });

  test(
    `after a restore, phones send again what they captured since (${engine})`,
    options,
    async (t) => {
      const { server, file, organiser, sam } = await startWithTeam(t, engine);
      const disks = newFolder(t);
      const phoneOf = (account) =>
        openPhone(account, { sql: openSqlite(path.join(disks, account.member.id)) });
      let [booth, office] = [await phoneOf(sam), await phoneOf(organiser)];
      const closeAll = () => Promise.all([booth.close(), office.close()]);
      atEnd(t, closeAll);
      async function setAll(isOnline) {
        const phones = [booth, office];
        for (const phone of phones) await phone.sync.setOnline(isOnline);
        for (const phone of isOnline ? [...phones, ...phones] : phones) {
          if (isOnline) await phone.sync.now();
          await phone.sync.idle();
        }
      }
      const capture = (first_name, extras) =>
        booth.people.create(
          { kind: 'lead', first_name, email: `${first_name}@visitor.example` },
          extras,
        );

      const earlier = await capture('Ada');
      await setAll(true);
      await setAll(false);
      await succeeds(['backup', file], server.env);

      const image = jpeg().toString('base64');
      const later = await capture('Ben', { image });
      await booth.people.logFollowUp(later.id, { type: 'call', outcome: 'Wants a demo' });
      await booth.people.update(await booth.people.get(earlier.id), { company: 'Brightkeel' });
      await setAll(true);
      await setAll(false);
      assert.equal((await people(organiser)).length, 2);

      await server.restart(() => succeeds(['restore', file, '--force'], server.env));
      const meanwhile = await capture('Cleo');
      await setAll(true);
      assert.equal((await booth.sync.status()).pending, 1, 'signed out, it keeps its outbox');

      for (const account of [sam, organiser]) Object.assign(account, await signIn(account));
      assert.deepEqual(idsOf(await people(organiser)), [earlier.id]);
      await closeAll();
      [booth, office] = [await phoneOf(sam), await phoneOf(organiser)];
      await setAll(true);

      const seen = await office.people.list({ kind: 'lead' });
      assert.deepEqual(idsOf(seen), idsOf([earlier, later, meanwhile]));
      assert.equal((await office.people.get(earlier.id)).company, 'Brightkeel');
      assert.equal(await office.cards.of(await office.people.get(later.id)), image);
      assert.equal((await ok(organiser, 'GET /sync')).changes.follow_ups.length, 1);
      assert.equal((await booth.sync.status()).pending, 0);
    },
  );
}

test('someone who joined after the backup signs up again, and their captures return', async (t) => {
  const { server, file, organiser } = await startWithTeam(t, 'embedded');
  await succeeds(['backup', file], server.env);
  const disk = path.join(newFolder(t), 'phone.db');

  async function joinAndSync(work) {
    const serverUrl = server.url;
    const { token } = await createServerApi({ serverUrl }).signUp({
      email: 'late@team.example',
      password: PASSWORD,
      display_name: 'Late Joiner',
    });
    const joined = await createServerApi({ serverUrl, token }).joinOrganisation({
      invite_code: organiser.organisation.invite_code,
    });
    const phone = await openPhone({ serverUrl, token, ...joined }, { sql: openSqlite(disk) });
    await work?.(phone);
    await phone.sync.setOnline(true);
    await phone.sync.idle();
    await phone.close();
    return joined.member;
  }

  await joinAndSync((phone) =>
    phone.people.create({ kind: 'lead', first_name: 'Ada', email: 'ada@visitor.example' }),
  );
  await server.restart(() => succeeds(['restore', file, '--force'], server.env));
  Object.assign(organiser, await signIn(organiser));
  assert.deepEqual(await people(organiser), []);

  const member = await joinAndSync();
  const returned = (await people(organiser)).map((lead) => [lead.first_name, lead.owner_id]);
  assert.deepEqual(returned, [['Ada', member.id]]);
});

test(
  'a running PostgreSQL server is backed up and restored in little memory',
  { skip: postgresSkip },
  async (t) => {
    const { server, file, sam } = await startWithTeam(t, 'postgres');
    const leads = await save(sam, ...Array.from({ length: 120 }, () => newLead()));
    for (const { id } of leads) await upload(sam, id, jpeg(500_000));

    // As text, the images take 120 MB.
    const capped = { NODE_OPTIONS: '--max-old-space-size=80' };
    await succeeds(['backup', file], { ...server.env, ...capped });
    const restored = await succeeds(['restore', file], {
      ...(await newStorage(t, 'postgres')),
      ...capped,
    });
    assert.match(restored, /images: 120/);
  },
);
