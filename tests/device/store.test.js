// The phone's file: damage, a full phone, and the space that sent cards take.
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { rebuildStore } from '@lead-capture/device';
import { expireImages } from '../../device/src/store/expiry.js';
import { openSqlite } from '../support/phone.js';
import { lead, newCard, openRig, sync, useServer } from './sync/rig.js';

const PAGE_BYTES = 16384;
const DAY = 24 * 60 * 60_000;

const setUp = useServer();

const largeCard = () =>
  Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), randomBytes(150_000)]).toString('base64');

async function openOnFile(t, account) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-phone-'));
  t.after(() => fs.rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'phone.db');
  return Object.assign(await openRig(t, account, { disk: openSqlite(file) }), { file });
}

/** Closes the phone and overwrites one page of `table`, which `choose` picks. Gives its database. */
async function damage(phone, table, choose = (pages) => pages[0]) {
  const pages = await phone.disk.all(
    "SELECT pageno FROM dbstat WHERE name = ? AND pagetype = 'leaf' ORDER BY path",
    [table],
  );
  await phone.close();
  await phone.disk.close();
  const bytes = fs.readFileSync(phone.file);
  const start = (choose(pages).pageno - 1) * PAGE_BYTES;
  fs.writeFileSync(phone.file, bytes.fill(0xa5, start, start + PAGE_BYTES));
  return openSqlite(phone.file);
}

async function rebuilt(t, account, damaged) {
  const fresh = openSqlite();
  const isWhole = await rebuildStore({ ...account, damaged, fresh, newId: randomUUID });
  return Object.assign(await openRig(t, account, { disk: fresh }), { isWhole });
}

for (const table of ['people', 'meta', 'outbox_by_subject']) {
  test(`a rebuild after damage to ${table} keeps the outbox, cards and drafts`, async (t) => {
    const { organiser, stored } = await setUp(t);
    const before = await openOnFile(t, organiser.account);
    const { id } = await before.people.create(lead('Ada'));
    await sync(before);
    await before.edit(id, { notes: 'Hall 4' });
    const card = newCard();
    const noor = await before.people.create(lead('Noor'), { image: card });
    await before.drafts.save({ id: 'draft', values: { company: 'Half Typed Ltd' } });

    const damaged = await damage(before, table);
    await assert.rejects(
      async () => (await openRig(t, before.account, { disk: damaged })).names(),
      {
        code: 'store_damaged',
      },
    );

    const phone = await rebuilt(t, before.account, damaged);
    assert.ok(phone.isWhole);
    assert.deepEqual(await phone.names(), ['Noor']);
    assert.equal(await phone.cards.of(noor), card);
    assert.equal((await phone.drafts.get('draft')).values.company, 'Half Typed Ltd');
    await sync(phone);
    assert.deepEqual(await phone.names(), ['Ada', 'Noor']);
    assert.equal((await stored('people')).find((one) => one.id === id).notes, 'Hall 4');
    assert.equal((await stored('images')).length, 1);
  });
}

test('damage inside the outbox loses only that page, and the rebuild says so', async (t) => {
  const { organiser } = await setUp(t);
  const before = await openOnFile(t, organiser.account);
  for (let index = 10; index < 40; index++) {
    await before.people.create(lead(`Visitor${index}`, { notes: 'n'.repeat(3000) }));
  }
  const phone = await rebuilt(t, before.account, await damage(before, 'outbox', (all) => all[2]));
  const names = await phone.names();
  assert.equal(phone.isWhole, false);
  assert.deepEqual([names[0], names.at(-1)], ['Visitor10', 'Visitor39']);
  assert.ok(names.length >= 25 && names.length < 30, `${names.length} were saved`);
});

test('with its first page gone a file gives nothing up, and the rebuild says so', async (t) => {
  const { organiser } = await setUp(t);
  const before = await openOnFile(t, organiser.account);
  await before.people.create(lead('Ada'));
  await sync(before);
  const damaged = await damage(before, 'meta', () => ({ pageno: 1 }));
  const phone = await rebuilt(t, before.account, damaged);
  await sync(phone);
  assert.deepEqual([phone.isWhole, await phone.names()], [false, ['Ada']]);
});

test('a phone that is killed in the background needs nothing from its log', async (t) => {
  const { organiser } = await setUp(t);
  const phone = await openOnFile(t, organiser.account);
  const { id } = await phone.people.create(lead('Noor'));
  await phone.sync.setForeground(false);

  const withoutLog = `${phone.file}.copy`;
  fs.copyFileSync(phone.file, withoutLog);
  const next = await openRig(t, organiser.account, { disk: openSqlite(withoutLog) });
  assert.equal((await next.people.get(id))?.first_name, 'Noor');
  assert.equal((await next.sync.status()).pending, 1);
});

test('a full phone says so, saves nothing by halves, and goes on when there is room', async (t) => {
  const { organiser: phone, stored } = await setUp(t);
  await phone.disk.exec('PRAGMA max_page_count = 1');
  await assert.rejects(phone.people.create(lead('Noor'), { image: largeCard() }), {
    message: 'This phone is full. Free some space, then try again.',
  });
  assert.deepEqual(await phone.names(), []);

  await phone.disk.exec('PRAGMA max_page_count = 100000');
  await phone.people.create(lead('Noor'), { image: largeCard() });
  await sync(phone);
  assert.equal((await stored('images')).length, 1);
});

test('sent cards go after 60 days and give their space back; an unsent one stays', async (t) => {
  const { organiser: phone } = await setUp(t);
  const bytes = async () => (await phone.disk.all('PRAGMA page_count'))[0].page_count * PAGE_BYTES;
  const empty = await bytes();
  const card = largeCard();
  const ada = await phone.people.create(lead('Ada'), { image: card });
  for (const name of ['Ben', 'Cleo']) await phone.people.create(lead(name), { image: largeCard() });
  await sync(phone, phone);
  const unsent = newCard();
  const noor = await phone.people.create(lead('Noor'), { image: unsent });
  assert.ok((await bytes()) > empty + 500_000);

  const clock = { ...phone.clock, now: () => new Date(Date.now() + 61 * DAY) };
  const later = await openRig(t, phone.account, { disk: phone.disk, clock });
  assert.ok((await bytes()) < empty + 50_000);
  assert.equal(await later.cards.of(noor), unsent);
  assert.equal(await later.cards.of(await later.people.get(ada.id)), card);
});

test('past their size, the oldest sent and viewed cards go', async (t) => {
  const { organiser: phone } = await setUp(t);
  const now = phone.clock.now();
  for (const [index, state] of ['queued', 'cached', 'cached', 'cached', 'sent'].entries()) {
    await phone.disk.run(
      `INSERT INTO images (id, person_id, holder_id, label, state, created_at, data)
       VALUES (?, '', '', '', ?, ?, zeroblob(20000000))`,
      [`${state} ${index}`, state, now.toISOString()],
    );
  }
  await expireImages(phone.disk, now);
  assert.deepEqual(
    (await phone.disk.all('SELECT id FROM images ORDER BY position')).map(({ id }) => id),
    ['queued 0', 'cached 2', 'cached 3', 'sent 4'],
  );
});
