// Scanning with real recognition and no network, through Chromium's fake camera.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import {
  field,
  fillForm,
  heading,
  highlightedFields,
  readForm,
  resumeDraft,
  saveForm,
  switchKind,
  takePhoto,
  useCamera,
} from './pages/capture.js';
import { button, dayFromToday, eventually, gone, sheet, text, toast } from './pages/people.js';
import { atTheStand, loseNetwork } from './pages/stand.js';

const NOOR = ['Noor Halvorsen', 'noor@brightkeel.example', '+44 20 7946 0123'];
const TOMAS = [
  'Tomas Lindner',
  'Sales Director',
  'Tarnwell Ltd',
  'tomas.lindner@tarnwell-marine.example',
  'Mobile +44 7911 123456',
  'Tel +44 20 7946 0456',
  'www.tarnwell-marine.example',
  '14 Harbour Street, Leeds LS1 4AB',
];
const CORE_FIELDS = ['First name', 'Last name', 'E-mail', 'Phone'];

const hasCard = (lead) => lead.card_image_path;
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

const camera = useCamera();
const app = useApp({ chromiumArgs: camera.chromiumArgs });

describe('scanning a card', { skip: chromiumSkip }, () => {
  async function offlineWith(t, lines, options) {
    const stand = await atTheStand(t, app, camera);
    await camera.hold(app.browser, lines, options);
    return { ...stand, reconnect: await loseNetwork(stand.page) };
  }

  test('a talk fits one screen at a tap a choice, and a plain card takes two taps', async (t) => {
    const { page, office, fair, taps, reconnect } = await offlineWith(t, TOMAS);
    await text(page, 'Text in view. Take the photo.').waitFor();
    await text(page, 'Offline').waitFor();
    await assertAccessible(page);
    await takePhoto(page);

    const bar = await button(page, 'Save').boundingBox();
    const notes = await field(page, 'Notes').boundingBox();
    assert.ok(notes.y + 44 < bar.y);
    assert.ok(await field(page, 'E-mail').evaluate((it) => it.scrollWidth <= it.clientWidth));
    assert.equal((await highlightedFields(page)).length, 8);
    await assertAccessible(page);
    await radio(page, 'Hot').click();
    await radio(page, 'Tomorrow').click();
    await page.getByRole('checkbox', { name: 'Wants demo' }).click();
    await page.getByRole('button', { name: /^Add to notes/ }).click();
    await camera.hold(app.browser, NOOR);
    await button(page, 'Save and scan next').click();
    await text(page, '1 saved today').waitFor();
    assert.equal(taps(), 2 + 6);

    await button(page, 'Take photo').click();
    await button(page, 'Save and scan next').click();
    await text(page, '2 saved today').waitFor();
    assert.equal(taps(), 2 + 6 + 2);

    await reconnect();
    const leads = await office.waitForLeads(2, hasCard);
    const [noor, tomas] = leads.sort((a, b) => a.first_name.localeCompare(b.first_name));
    assert.deepEqual([noor.email, noor.source, noor.event_id], [NOOR[1], 'scan', fair.id]);
    assert.deepEqual(tomas, {
      ...tomas,
      email: TOMAS[3],
      phone: '+44 7911 123456',
      other_phones: ['+44 20 7946 0456'],
      notes: TOMAS[7],
      tags: ['Wants demo'],
      interest: 'hot',
      status: 'new',
      next_follow_up: dayFromToday(1),
    });
  });

  test('a retake, the back, another kind and a restart lose nothing', async (t) => {
    const { page, office, reconnect } = await offlineWith(t, NOOR);
    await takePhoto(page);
    await field(page, 'First name').press('Enter');
    await field(page, 'Last name').press('Enter');
    assert.deepEqual(await highlightedFields(page), ['E-mail', 'Phone']);
    await fillForm(page, { Notes: 'Wants a demo' });
    await radio(page, 'Warm').click();
    const checked = await readForm(page, [...CORE_FIELDS, 'Notes']);

    await button(page, 'Retake').click();
    await button(page, 'Back').click();
    await camera.hold(app.browser, [NOOR[0], '+44 20 7946 0999']);
    await button(page, 'Retake').click();
    await takePhoto(page);
    assert.deepEqual(await readForm(page, Object.keys(checked)), checked);
    await page.getByText('The earlier photo is kept').waitFor();
    await assertAccessible(page);
    await button(page, 'Use +44 20 7946 0999').click();
    await button(page, NOOR[2]).click();
    await sheet(page, 'Put it in a field').getByRole('button', { name: 'Another phone' }).click();

    await camera.hold(app.browser, ['Brightkeel Ltd', 'www.brightkeel.example'], { style: 'dark' });
    await button(page, 'Add the back').click();
    await takePhoto(page);
    await switchKind(page, 'Contact');
    await gone(radio(page, 'Warm'));
    await switchKind(page, 'Lead');
    await radio(page, 'Warm').and(page.locator('[aria-checked=true]')).waitFor();
    await switchKind(page, 'Contact');
    await button(page, 'Back').click();
    // The store works in order, so a draft that is listed as a contact has been written.
    await button(page, 'Drafts, 1').click();
    await page.getByRole('button', { name: /^Noor Halvorsen Contact/ }).waitFor();

    await page.reload();
    await resumeDraft(page, 'Noor Halvorsen');
    await button(page, 'View the back').click();
    const photo = sheet(page, 'Card').getByRole('img');
    const { width } = await photo.boundingBox();
    await button(page, 'Zoom in').click();
    await eventually(async () => assert.ok((await photo.boundingBox()).width > width * 1.5));
    await button(page, 'Close').click();
    await saveForm(page);
    await button(page, 'View card').waitFor();
    await button(page, 'View the back').waitFor();

    await reconnect();
    const contact = await eventually(async () => {
      await office.settle();
      const [found] = await office.people.list({ kind: 'contact' });
      assert.equal((await office.cards.list(found)).length, 2);
      return found;
    });
    assert.deepEqual(contact, {
      ...contact,
      last_name: 'Halvorsen',
      company: 'Brightkeel Ltd',
      phone: '+44 20 7946 0999',
      other_phones: [NOOR[2]],
      notes: 'Wants a demo',
      interest: null,
    });
  });

  test('reads a vCard code, keeps a badge’s id, and sets an empty photo aside', async (t) => {
    const vCard = [
      'BEGIN:VCARD',
      'VERSION:3.0',
      'N:Müller;Jörg',
      'EMAIL:joerg@kranwerk.example',
      'TEL:+49 30 901820',
      'END:VCARD',
    ].join('\r\n');
    const { page } = await offlineWith(t, ['J. Mueller'], { qr: vCard });
    await takePhoto(page);
    assert.deepEqual(await readForm(page, CORE_FIELDS), {
      'First name': 'Jörg',
      'Last name': 'Müller',
      'E-mail': 'joerg@kranwerk.example',
      Phone: '+49 30 901820',
    });
    await camera.hold(app.browser, []);
    await button(page, 'Save and scan next').click();
    await toast(page, 'Jörg Müller saved').waitFor();

    await takePhoto(page);
    await page.getByText('No details could be read').waitFor();
    await button(page, 'View card').waitFor();
    assert.deepEqual(Object.values(await readForm(page, CORE_FIELDS)), ['', '', '', '']);
    await button(page, 'Finish later').click();
    await button(page, 'Drafts, 1').click();
    await button(page, 'Discard Scanned card').click();
    await button(sheet(page, 'Discard this draft?'), 'Discard').click();
    await heading(page, 'No drafts to finish').waitFor();
    await button(page, 'Back').click();

    await camera.hold(app.browser, ['Suvi Aalto'], { qr: 'VIS-20481' });
    await takePhoto(page);
    await page.getByText('The code holds only an ID or a link').waitFor();
    await fillForm(page, { 'E-mail': 'suvi@aalto.example', Notes: 'Dosing' });
    await saveForm(page);
    await heading(page, 'Suvi Aalto').waitFor();
    await text(page, 'Dosing\nBadge code: VIS-20481').waitFor();
  });
});
