// Scanning with real recognition, through Chromium's fake camera.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import {
  draftsNotice,
  field,
  fillForm,
  heading,
  highlightedFields,
  readForm,
  resumeDraft,
  saveForm,
  takePhoto,
  useCamera,
  WITH_CAMERA,
} from './pages/capture.js';
import { button, eventually, gone, otherPhone, row, sheet, text, toast } from './pages/people.js';

const NOOR = ['Noor Halvorsen', 'noor@brightkeel.example', '+44 20 7946 0123'];
const TOMAS = [
  'Tomas Lindqvist',
  'Sales Director',
  'Tarnwell Ltd',
  'tomas@tarnwell.example',
  'Mobile +44 7700 900456',
  'Tel +44 20 7946 0456',
];
const CORE_FIELDS = ['First name', 'Last name', 'E-mail', 'Phone'];
const BLANK = { 'First name': '', 'Last name': '', 'E-mail': '', Phone: '' };

const hasCard = (lead) => lead.card_image_path;

const camera = useCamera();
const app = useApp({ chromiumArgs: camera.chromiumArgs });

describe('scanning a card', { skip: chromiumSkip }, () => {
  async function atTheStand(t, lines, options) {
    const { organiser, sam } = await createTeam(app.server, { sam: {} });
    const office = await otherPhone(t, organiser);
    const fair = await office.addEvent('Harbour Expo', { member_ids: [sam.member.id] });
    await office.settle();
    await camera.hold(app.browser, lines, options);
    const page = await app.open(t, sam, WITH_CAMERA);
    await page.getByRole('tab', { name: 'Capture' }).click();
    await button(page, 'Event: Harbour Expo').waitFor();
    await button(page, 'Scan card').click();
    return { page, office, fair };
  }

  test('keeps a highlight until its field is visited, and zooms the card', async (t) => {
    const { page, office, fair } = await atTheStand(t, NOOR);
    await text(page, 'Text in view. Take the photo.').waitFor();
    await assertAccessible(page);
    await takePhoto(page);

    assert.deepEqual(await highlightedFields(page), CORE_FIELDS);
    await assertAccessible(page);
    await field(page, 'First name').press('Enter');
    await field(page, 'Last name').press('Enter');
    assert.deepEqual(await highlightedFields(page), ['E-mail', 'Phone']);

    await button(page, 'View card').click();
    const photo = sheet(page, 'Card').getByRole('img');
    const { width } = await photo.boundingBox();
    await button(page, 'Zoom in').click();
    await eventually(async () => assert.ok((await photo.boundingBox()).width > width * 1.5));
    await assertAccessible(page);
    await button(page, 'Close').click();

    await page.getByRole('radio', { name: 'Hot' }).click();
    await saveForm(page);
    await button(page, 'View card').waitFor();
    await button(page, 'Back').click();
    await row(page, 'Noor Halvorsen').waitFor();
    assert.equal(await draftsNotice(page).count(), 0);
    const [lead] = await office.waitForLeads(1, hasCard);
    assert.deepEqual([lead.source, lead.interest, lead.event_id], ['scan', 'hot', fair.id]);
  });

  test('takes two taps for each further visitor, and a double tap saves once', async (t) => {
    const { page, office, fair } = await atTheStand(t, NOOR);
    await takePhoto(page);
    await camera.hold(app.browser, TOMAS);
    await button(page, 'Save and scan next').dblclick();
    await toast(page, 'Noor Halvorsen saved').waitFor();

    await button(page, 'Take photo').click();
    await button(page, 'Save and scan next').click();
    await heading(page, 'Scan card').waitFor();

    const leads = await office.waitForLeads(2, hasCard);
    assert.deepEqual(
      leads.map(({ first_name, event_id }) => [first_name, event_id]),
      [
        ['Tomas', fair.id],
        ['Noor', fair.id],
      ],
    );
  });

  test('keeps the card, spare lines and typing through a retake and a restart', async (t) => {
    const { page } = await atTheStand(t, NOOR);
    await takePhoto(page);
    await fillForm(page, { Company: 'Tarnwell Group', Notes: 'Wants a demo' });
    await camera.hold(app.browser, TOMAS);
    await button(page, 'Retake').click();
    await takePhoto(page);

    await button(page, '+44 20 7946 0456').click();
    await assertAccessible(page);
    await sheet(page, 'Put it in a field')
      .getByRole('button', { name: /^Phone/ })
      .click();
    await button(page, '+44 7700 900456').waitFor();
    await button(page, 'Back').click();
    // The store works in order, so a draft that opens again has been written.
    await resumeDraft(page, 'Tomas Lindqvist');
    await button(page, 'Retake').waitFor();

    await page.reload();
    await resumeDraft(page, 'Tomas Lindqvist');
    assert.deepEqual(await readForm(page, ['E-mail', 'Phone', 'Company', 'Notes']), {
      'E-mail': 'tomas@tarnwell.example',
      Phone: '+44 20 7946 0456',
      Company: 'Tarnwell Group',
      Notes: 'Wants a demo',
    });
    assert.deepEqual(await highlightedFields(page), [
      'First name',
      'Last name',
      'E-mail',
      'Job title',
    ]);
    await button(page, 'Tarnwell Ltd').waitFor();
    await saveForm(page);
    await button(page, 'View card').waitFor();
    await button(page, 'Back').click();
    await heading(page, 'Leads').waitFor();
  });

  test('prefers a vCard code to the print, and puts a badge id in the notes', async (t) => {
    const vCard = [
      'BEGIN:VCARD',
      'VERSION:3.0',
      'N:Müller;Jörg',
      'EMAIL:joerg@kranwerk.example',
      'TEL:+49 30 901820',
      'END:VCARD',
    ].join('\r\n');
    const { page } = await atTheStand(t, ['J. Mueller'], { qr: vCard });
    await takePhoto(page);
    assert.deepEqual(await readForm(page, CORE_FIELDS), {
      'First name': 'Jörg',
      'Last name': 'Müller',
      'E-mail': 'joerg@kranwerk.example',
      Phone: '+49 30 901820',
    });

    await camera.hold(app.browser, ['Suvi Aalto'], { qr: 'VIS-20481' });
    await button(page, 'Save and scan next').click();
    await takePhoto(page);
    await page.getByText('The code holds only an ID or a link').waitFor();
    assert.deepEqual(await readForm(page, ['First name', 'E-mail', 'Notes']), {
      'First name': 'Suvi',
      'E-mail': '',
      Notes: 'Badge code: VIS-20481',
    });
  });

  test('opens blank with the image when nothing is read, and can be finished later', async (t) => {
    const { page } = await atTheStand(t, []);
    await takePhoto(page);
    await page.getByText('No details could be read').waitFor();
    await button(page, 'View card').waitFor();
    assert.deepEqual(await readForm(page, CORE_FIELDS), BLANK);

    await button(page, 'Finish later').click();
    await button(page, 'Drafts, 1').click();
    await button(page, 'Discard Scanned card').waitFor();
    await assertAccessible(page);
    await button(page, 'Discard Scanned card').click();
    await button(sheet(page, 'Discard this draft?'), 'Discard').click();
    await gone(button(page, 'Discard Scanned card'));
    await heading(page, 'No drafts to finish').waitFor();
  });
});
