// The browser's side of storage, the network, dates and the offline shell.
import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { integrityOf } from '../../app/scripts/tools.js';
import { serveAdaptersPage } from '../support/adaptersPage.js';
import { chromiumSkip, launchLightChromium } from '../support/chromium.js';

function open(page, name = 'a.db') {
  return page.evaluate(async (file) => {
    globalThis.store = await globalThis.adapters.openDatabase(file);
  }, name);
}

const sql = (page, method, ...args) =>
  page.evaluate(([name, values]) => globalThis.store[name](...values), [method, args]);

describe('adapters in the browser', { skip: chromiumSkip }, () => {
  let site;
  let browser;

  before(async () => {
    [site, browser] = await Promise.all([serveAdaptersPage(), launchLightChromium()]);
  });

  after(() => Promise.all([browser?.close(), site?.close()]));

  async function visit(t, options) {
    const context = await browser.newContext(options);
    t.after(() => context.close());
    const page = await context.newPage();
    await page.goto(site.url);
    return page;
  }

  test('a 2 MB JSON parameter and a 700 KB image outlast a reload', async (t) => {
    const page = await visit(t);
    const rows = Array.from({ length: 4000 }, (_, id) => ({
      id,
      body: `Zoë 王 🙂 ${'x'.repeat(500)}`,
    }));
    const image = { id: 2 ** 40, body: 'QUJD'.repeat(175_000) };
    await open(page);
    await sql(page, 'exec', 'CREATE TABLE rows (id INTEGER PRIMARY KEY, body TEXT)');
    const insertAll = "INSERT INTO rows SELECT value ->> 'id', value ->> 'body' FROM json_each(?)";
    await sql(page, 'run', insertAll, [JSON.stringify(rows)]);
    await sql(page, 'run', 'INSERT INTO rows VALUES (?, ?)', [image.id, image.body]);

    await page.reload();
    await open(page);
    assert.deepEqual(await sql(page, 'all', 'SELECT * FROM rows ORDER BY id'), [...rows, image]);
  });

  test('a reload in the middle of a long write keeps only what was committed', async (t) => {
    const page = await visit(t);
    await open(page);
    await sql(page, 'exec', "CREATE TABLE notes (body); INSERT INTO notes VALUES ('kept')");
    const counting = 'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n)';
    // More than the page cache holds, so that the database file itself is already changed.
    const fill = `${counting} INSERT INTO notes SELECT zeroblob(4000) FROM n LIMIT 5000`;
    await sql(page, 'exec', `BEGIN; UPDATE notes SET body = 'lost'; ${fill}`);
    await page.evaluate(
      (endless) => void globalThis.store.all(endless),
      `${counting} SELECT count(*) FROM n`,
    );

    await page.reload();
    await open(page);
    assert.deepEqual(await sql(page, 'all', 'SELECT body FROM notes'), [{ body: 'kept' }]);
  });

  test('a second tab is told why it cannot open the store, and can once the first closes', async (t) => {
    const first = await visit(t);
    await open(first);
    await sql(first, 'exec', 'CREATE TABLE leads (name)');
    const second = await first.context().newPage();
    await second.goto(site.url);
    await assert.rejects(open(second), /already open in another tab/);

    await first.close();
    await open(second);
    assert.deepEqual(await sql(second, 'all', 'SELECT name FROM sqlite_master'), [
      { name: 'leads' },
    ]);
  });

  test('many accounts can each keep a store, and a deleted store comes back empty', async (t) => {
    const page = await visit(t);
    for (let account = 0; account < 9; account++) {
      await page.reload();
      await open(page, `${account}.db`);
      await sql(page, 'exec', 'CREATE TABLE leads (name)');
    }
    await sql(page, 'close');
    await page.evaluate(() => globalThis.adapters.deleteDatabase('8.db'));
    await open(page, '8.db');
    assert.deepEqual(await sql(page, 'all', 'SELECT name FROM sqlite_master'), []);
  });

  test('the connection is reported as it goes and returns', async (t) => {
    const page = await visit(t);
    await page.evaluate(() => {
      globalThis.adapters.watchConnection(
        location.origin,
        (online) => (globalThis.online = online),
      );
    });
    for (const online of [true, false, true]) {
      await page.context().setOffline(!online);
      await page.waitForFunction((expected) => globalThis.online === expected, online);
    }
  });

  test('a day is the same day far from Greenwich, and can be cleared', async (t) => {
    const page = await visit(t, { timezoneId: 'Pacific/Auckland', locale: 'en-NZ' });
    await page.getByLabel('Day').fill('2027-01-01');
    await page.getByText('Day: 2027-01-01').waitFor();
    await page.getByLabel('Day').fill('');
    await page.getByText('Day: none').waitFor();
    assert.deepEqual(await page.evaluate(() => globalThis.adapters.deviceLocale()), {
      locale: 'en-NZ',
      country: 'NZ',
      currency: 'NZD',
      timeZone: 'Pacific/Auckland',
    });
  });

  async function edit(name, from, to) {
    const file = path.join(site.dir, name);
    const text = (await readFile(file, 'utf8')).replace(from, to);
    await writeFile(file, text);
    return text;
  }

  test('a new build is shown on the next load, and then opens without the server', async (t) => {
    const page = await visit(t);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const hash = integrityOf(await edit('index.html', '<title>', '<title>New '));
    await edit('service-worker.js', /(?<="\/index.html":")[^"]+/, hash);
    await edit('service-worker.js', /"id":"\w+"/, '"id":"new"');

    await page.reload();
    assert.equal(await page.title(), 'New Lead Capture');
    await page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      const isChanging = () => registration.installing ?? registration.waiting;
      while (!(await caches.has('build-new')) || isChanging()) {
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
    });
    await site.whileDown(() => page.reload());
    assert.equal(await page.title(), 'New Lead Capture');
  });

  test('a page whose script a new build has just removed says so, and loads again', async (t) => {
    const page = await visit(t, { serviceWorkers: 'block' });
    await page.route('**/index-*.js', (route) => route.fulfill({ status: 404 }), { times: 1 });
    await page.reload();
    await page.getByRole('alert').getByText('did not load').waitFor();
    await page.getByText('Day: none').waitFor();
  });
});
