// Real recognition, in Chromium, of invented cards.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { LIMITS, normalisePhone, readScan } from '@lead-capture/core';
import { serveAdaptersPage } from '../support/adaptersPage.js';
import { createFakeCamera, photograph, renderCard, toRows } from '../support/cardImages.js';
import { inventedCards } from '../support/cards/invented.js';
import { openScanner, scanPicture } from '../support/cards/scanner.js';
import { mark, percent } from '../support/cards/score.js';
import { chromiumSkip, launchForScanning } from '../support/chromium.js';

const NOOR = ['Noor Halvorsen', 'Brightkeel Ltd', 'noor@brightkeel.example', '+44 20 7946 0555'];
const NOOR_FIELDS = {
  first_name: 'Noor',
  last_name: 'Halvorsen',
  company: 'Brightkeel Ltd',
  email: 'noor@brightkeel.example',
  phone_norm: '+442079460555',
};
const ACCENTED = {
  German: ['Jürgen Rößler', 'Geschäftsführer'],
  French: ['François Lefèvre', 'Directeur Général'],
  Spanish: ['Begoña Galván', 'Directora de Logística'],
  Portuguese: ['João Gonçalves', 'Sócio e Diretor de Operações'],
  Polish: ['Łukasz Dąbrowski', 'Dyrektor Działu Sprzedaży'],
  Turkish: ['Çağla Yıldırım', 'Satış Müdürü'],
  Czech: ['Jiří Dvořák', 'Projektový manažer'],
  Danish: ['Søren Kjærgård', 'Salgsdirektør'],
};
// One card from each country, and the least share of their fields that must be right.
const SAMPLE = 12;
const FLOOR = 90;

function identityOf(result) {
  const { first_name, last_name, company, email, phone } = readScan(result).fields;
  return { first_name, last_name, company, email, phone_norm: normalisePhone(phone) };
}

const textsOf = ({ lines }) => lines.map((line) => line.text);
const bytesOf = ({ image }) => Buffer.from(image, 'base64');

describe('recognition in the browser', { skip: chromiumSkip }, () => {
  let site;
  let browser;
  let page;

  before(async () => {
    [site, browser] = await Promise.all([serveAdaptersPage(), launchForScanning()]);
    page = await openScanner(browser, site.url);
  });

  after(() => Promise.all([browser?.close(), site?.close()]));

  const scanCard = async (lines, options) =>
    scanPicture(page, await renderCard(browser, lines, options));

  test(`${FLOOR}% of the fields of badly photographed cards are right`, async () => {
    const marks = [];
    for await (const card of inventedCards(browser, SAMPLE, 'floor')) {
      marks.push(...mark(await scanPicture(page, card.jpeg), card));
    }
    const misses = JSON.stringify(marks.filter((it) => !it.isRight));
    assert(percent(marks, (it) => it.isRight) >= FLOOR, misses);
  });

  for (const [language, lines] of Object.entries(ACCENTED)) {
    test(`${language} keeps its accents`, async () => {
      const { fields } = readScan(await scanCard(lines, { frame: { width: 900, height: 600 } }));
      assert.deepEqual([`${fields.first_name} ${fields.last_name}`, fields.job_title], lines);
    });
  }

  const POSES = [{ rotation: 7 }, { rotation: 90 }, { rotation: 184 }, { exifOrientation: 6 }];
  for (const pose of POSES) {
    test(`a card at ${JSON.stringify(pose)} is stored whole, upright and without the table or tags`, async () => {
      const result = await scanCard(NOOR, { ...pose, fill: 0.6 });
      assert.deepEqual(identityOf(result), NOOR_FIELDS);
      assert(Math.abs(result.width / result.height - 850 / 550) < 0.12);
      // The name is printed 50 from the left edge of a card of 850, in its upper half.
      const { x, y } = result.lines[0].box;
      assert(x / result.width > 0.04 && x / result.width < 0.11 && y < result.height / 2);
      assert(bytesOf(result).length < 120_000);
      assert.equal(bytesOf(result).includes('Exif'), false);
    });
  }

  test('two columns on a card of two colours come as separate lines', async () => {
    const [left, rightColumn] = [NOOR.slice(0, 2), NOOR.slice(2)];
    const result = await scanCard(left, { style: 'twoTone', rightColumn });
    assert.deepEqual(textsOf(result).sort(), [...NOOR].sort());
    const boxOf = (text) => result.lines.find((line) => line.text === text).box;
    assert(boxOf(left[0]).x + boxOf(left[0]).w < boxOf(rightColumn[0]).x);
  });

  for (const turn of [90, -90]) {
    test(`a line at ${turn} degrees to the others is read`, async () => {
      const html = `<div style="font: 30px/50px sans-serif; padding: 150px 50px">${toRows(NOOR)}
        <p style="position: absolute; left: 600px; top: 250px; rotate: ${turn}deg">www.brightkeel.example</p></div>`;
      const result = await scanPicture(page, await photograph(browser, html, {}));
      assert.equal(readScan(result).fields.website, 'www.brightkeel.example');
    });
  }

  for (const qrCharset of ['utf8', 'latin1']) {
    test(`a contact code in ${qrCharset} is read beside the print`, async () => {
      const qr = 'BEGIN:VCARD\nVERSION:3.0\nN:Rößler;Jürgen\nORG:Tessaro\nEND:VCARD';
      const result = await scanCard(['Tessaro'], { qr, qrCharset, rotation: 12, fill: 0.7 });
      assert.deepEqual([result.codes, textsOf(result)], [[qr], ['Tessaro']]);
    });
  }

  test('a blank card gives the whole photo and nothing else', async () => {
    const { width, height, lines, codes } = await scanCard([]);
    assert.deepEqual([width, height, lines, codes], [1600, 1200, [], []]);
  });

  test('a large photo of pure grain is stored within 1600 px and 500 KB', async () => {
    const png = await page.evaluate(() => {
      const grain = new ImageData(1800, 1800);
      let seed = 1;
      grain.data.forEach((_, index) => {
        seed = (seed * 48271) % 2147483647;
        grain.data[index] = index % 4 === 3 ? 255 : seed % 256;
      });
      const canvas = Object.assign(document.createElement('canvas'), { width: 1800, height: 1800 });
      canvas.getContext('2d').putImageData(grain, 0, 0);
      return canvas.toDataURL().split(',')[1];
    });
    const result = await scanPicture(page, Buffer.from(png, 'base64'));
    assert.deepEqual([result.width, result.height], [1600, 1600]);
    assert(bytesOf(result).length <= LIMITS.imageBytes);
  });

  test('a scan says when the reader is not there or fails to start, and the next tries again', async (t) => {
    const jpeg = await renderCard(browser, NOOR);
    const visitor = await browser.newPage({ serviceWorkers: 'block' });
    t.after(() => visitor.close());
    await visitor.goto(site.url);
    await assert.rejects(scanPicture(visitor, jpeg), /still loading/);

    await visitor.route('**/readerWorker-*', (route) => route.abort());
    await visitor.goto(`${site.url}/?reader`);
    await visitor.waitForFunction(() => globalThis.adapters.useReaderStatus.getState().isReady);
    await assert.rejects(scanPicture(visitor, jpeg), /could not be started/);
    await visitor.unrouteAll();
    assert.deepEqual(textsOf(await scanPicture(visitor, jpeg)), NOOR);
  });

  test('a refused camera is asked for again from Settings, and a bare table shows no text', async (t) => {
    const camera = await createFakeCamera(await renderCard(browser, []));
    const cameraBrowser = await launchForScanning(camera.args);
    t.after(() => Promise.all([cameraBrowser.close(), camera.remove()]));
    const visitor = await cameraBrowser.newPage();
    const press = (name) => visitor.getByRole('button', { name }).click();
    await visitor.clock.install();
    await visitor.goto(site.url);
    await press('Open camera');
    await visitor.getByText('Camera denied').waitFor();

    await visitor.context().grantPermissions(['camera']);
    await press('Settings');
    await visitor.getByText('Camera ready').waitFor();
    await visitor.clock.runFor(2000);
    assert.equal(await visitor.getByText('Text in view').count(), 0);
  });
});
