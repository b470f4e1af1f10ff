// Cards that are read later: the evening's stack, and a photo taken before the reader has come.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import {
  duplicateSheet,
  field,
  fillForm,
  heading,
  readForm,
  resumeDraft,
  takePhoto,
  untilRead,
  useCamera,
} from './pages/capture.js';
import { button, text, toast } from './pages/people.js';
import { atTheStand, loseNetwork, READER_MISSING } from './pages/stand.js';
import { cutOffSync } from './pages/sync.js';

const NOOR = ['Noor Halvorsen', 'Brightkeel Ltd', 'noor@brightkeel.example'];
const TOMAS = ['Tomas Lindqvist', 'Tarnwell Ltd', 'tomas@tarnwell.example'];
// The address is a colleague's, and the number is a digit short.
const DOUBTFUL = [
  'Clara Dubois',
  'Orla Pumps Ltd',
  'henrik.olsen@orla.example',
  'Tel +44 20 7946 012',
];
const BADGE = ['Henry Archer', 'Kestrel Marine Ltd'];

async function showsNotes(page) {
  const bar = await button(page, 'Skip').boundingBox();
  const notes = await field(page, 'Notes').boundingBox();
  return notes.y + 44 < bar.y;
}

const camera = useCamera();
const app = useApp({ chromiumArgs: camera.chromiumArgs });

describe('reading later', { skip: chromiumSkip }, () => {
  test('a stack takes a tap a card, outlasts a restart, and asks only where it must', async (t) => {
    const { page, office, taps } = await atTheStand(t, app, camera, { how: 'Scan a stack' });
    const reconnect = await loseNetwork(page);
    const pile = [NOOR, DOUBTFUL, TOMAS, NOOR, BADGE];
    for (const card of pile) {
      await camera.hold(app.browser, card);
      await button(page, 'Take photo').click();
    }
    await text(page, '5 cards').waitFor();
    assert.equal(taps(), 2 + pile.length);

    await page.reload();
    await resumeDraft(page, 'Stack');
    await text(page, '2 ready · 3 to check').waitFor();
    const tomas = page.getByRole('group', { name: 'Tomas Lindqvist' });
    await tomas.getByText(TOMAS[2]).waitFor();
    await button(tomas, 'View card').waitFor();
    await text(page, 'Matches an earlier card').waitFor();
    await assertAccessible(page);
    await button(page, 'Save 2 ready cards').click();

    await text(page, '2 more cards to check').waitFor();
    await text(page, 'Check 3 fields').waitFor();
    await page.getByRole('img', { name: 'Phone as printed' }).waitFor();
    assert.ok(await showsNotes(page));
    await assertAccessible(page);
    await page.setViewportSize({ width: 320, height: 640 });
    assert.ok(!(await showsNotes(page)));
    await button(page, 'Write notes').click();
    await field(page, 'Notes').and(page.locator(':focus')).waitFor();
    assert.ok(await showsNotes(page));
    await fillForm(page, { Phone: '+44 20 7946 0129' });
    await button(page, 'Save and check next').click();

    await text(page, '1 more card to check').waitFor();
    await button(page, 'Save and check next').click();
    await button(duplicateSheet(page), 'Merge into existing').click();
    await button(page, 'Save').waitFor();
    assert.equal(await field(page, 'Last name').inputValue(), 'Archer');
    await button(page, 'Skip').click();
    await text(page, 'No e-mail or phone').waitFor();

    await reconnect();
    const leads = await office.waitForLeads(3, (lead) => lead.card_image_path);
    assert.deepEqual(leads.map(({ email, phone }) => phone ?? email).sort(), [
      '+44 20 7946 0129',
      NOOR[2],
      TOMAS[2],
    ]);
  });

  test('a photo waits for the reader and spares typing; a colleague’s visitor is told', async (t) => {
    let letReaderIn;
    const arrival = new Promise((resolve) => (letReaderIn = resolve));
    const hold = (route) => arrival.then(() => route.continue());
    const { page, office } = await atTheStand(t, app, camera, {
      beforeCamera: (opened) => opened.context().route('**/reader/**', hold),
    });
    await camera.hold(app.browser, NOOR);
    await office.addLead('Nora Hidden', { email: NOOR[2] });
    await office.settle();
    await text(page, READER_MISSING).waitFor();
    await button(page, 'Take photo').click();
    await text(page, 'Not read yet').waitFor();
    await button(page, 'View card').waitFor();
    await fillForm(page, { Company: 'Brightkeel Marine', Notes: 'Wants a demo' });

    letReaderIn();
    await untilRead(page);
    assert.deepEqual(await readForm(page, ['E-mail', 'Company', 'Notes']), {
      'E-mail': NOOR[2],
      Company: 'Brightkeel Marine',
      Notes: 'Wants a demo',
    });
    await button(page, 'Use Brightkeel Ltd').waitFor();
    await button(page, 'Save and scan next').click();
    await heading(page, 'Scan card').waitFor();
    await toast(page, 'A colleague already has Noor Halvorsen').waitFor();
    assert.doesNotMatch(await page.locator('body').textContent(), /Hidden/);

    // The Wi-Fi stays joined, but nothing gets through.
    await cutOffSync(page);
    await camera.hold(app.browser, TOMAS);
    await takePhoto(page);
    await button(page, 'Save and scan next').click();
    await text(page, 'Not syncing · 1 safe on this phone').waitFor();
  });
});
