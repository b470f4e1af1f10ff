// The product's twelve acceptance checks and its main story, through the screens.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import { createOrganisation, joinOrganisation, press, signUp } from './pages/auth.js';
import {
  captureByHand,
  fillForm,
  heading,
  highlightedFields,
  readForm,
  saveDuplicate,
  saveForm,
  startCapture,
  takePhoto,
  useCamera,
  WITH_CAMERA,
} from './pages/capture.js';
import { addEvent, openEvents } from './pages/events.js';
import {
  button,
  dayFromToday,
  gone,
  logFollowUp,
  markWon,
  openPerson,
  openTab,
  otherPhone,
  reassign,
  row,
  sheet,
  startConverting,
  statusPill,
  text,
} from './pages/people.js';
import { assertFigures, openEventReport, overdueTile } from './pages/reports.js';
import { banner } from './pages/sync.js';
import { inviteCode, openTeam } from './pages/team.js';

const ROSTER = { mona: { role: 'manager' }, sam: { manager: 'mona' }, tess: { manager: 'mona' } };
const CARD = ['Noor Halvorsen', 'noor@brightkeel.example', '+44 20 7946 0123'];
const ON_THE_CARD = {
  'First name': 'Noor',
  'Last name': 'Halvorsen',
  'E-mail': 'noor@brightkeel.example',
  Phone: '+44 20 7946 0123',
};
const CARD_FIELDS = Object.keys(ON_THE_CARD);
const ADA = { 'First name': 'Ada', Phone: '020 7946 0001' };
const BEN = { 'First name': 'Ben', Phone: '020 7946 0002' };
const CLEO = { 'First name': 'Cleo', Phone: '020 7946 0003' };

const camera = useCamera();
const app = useApp();
// The scans and the story run on the database that a team gets by default.
const booth = useApp({ chromiumArgs: camera.chromiumArgs, engine: 'embedded' });

/** A new team, and the phone of the member called `name`. */
async function signedIn(t, name, { server, open } = app, options) {
  const team = await createTeam(server, ROSTER);
  return { team, page: await open(t, team[name], options) };
}

describe('acceptance', { skip }, () => {
  test('1. a new user creates an organisation, has no leads and is its organiser', async (t) => {
    const page = await app.open(t);
    await signUp(page, 'Nora Neu', 'nora@team.example');
    await createOrganisation(page, 'Neu Ltd');

    await text(page, 'No leads yet').waitFor();
    await openTeam(page);
    await row(page, 'Nora Neu (you)').getByText('Organiser', { exact: true }).waitFor();
  });

  test('2. a first name and a phone make a new, unassigned lead that its captor owns', async (t) => {
    const { team, page } = await signedIn(t, 'sam');
    await captureByHand(page, ADA);

    assert.match(await row(page, 'Ada').innerText(), /New[^]*Unassigned/);
    const [lead] = await (await otherPhone(t, team.organiser)).waitForLeads(1);
    assert.deepEqual(
      [lead.status, lead.owner_id, lead.assignee_id],
      ['new', team.sam.member.id, null],
    );
  });

  test('3. a denied camera is explained, and Manual entry opens an empty form', async (t) => {
    await camera.hold(booth.browser, CARD);
    const { page } = await signedIn(t, 'sam', booth);
    await startCapture(page, 'Scan card');
    await heading(page, 'The camera is not allowed').waitFor();
    await button(page, 'Open Settings').waitFor();
    await assertAccessible(page);

    await press(page, 'Manual entry');
    await heading(page, 'New lead').waitFor();
    assert.deepEqual(Object.values(await readForm(page, CARD_FIELDS)), ['', '', '', '']);
    assert.equal(await button(page, 'View card').count(), 0);
  });

  test('4. a scan fills and highlights name, e-mail and phone, and keeps the card', async (t) => {
    await camera.hold(booth.browser, CARD);
    const { page } = await signedIn(t, 'sam', booth, WITH_CAMERA);
    await startCapture(page, 'Scan card');
    await takePhoto(page);

    assert.deepEqual(await readForm(page, CARD_FIELDS), ON_THE_CARD);
    assert.deepEqual(await highlightedFields(page), CARD_FIELDS);
    await saveForm(page);
    await button(page, 'View card').waitFor();
  });

  test('5. a lead with a contact’s e-mail merges into one record with both tags', async (t) => {
    const { page } = await signedIn(t, 'sam');
    await captureByHand(page, { ...ON_THE_CARD, Tags: 'partner' }, 'Contact');
    await startCapture(page, 'Manual entry');
    const sameAddress = { 'First name': 'Noor', 'E-mail': 'NOOR@Brightkeel.example' };
    await fillForm(page, { ...sameAddress, Tags: 'pumps' });

    const duplicates = await saveDuplicate(page);
    assert.match(await duplicates.innerText(), /Noor Halvorsen.*Same e-mail.*Contact/s);
    await button(duplicates, 'Merge into existing').click();
    await heading(page, 'Noor Halvorsen').waitFor();
    for (const tag of ['partner', 'pumps']) await text(page, tag).waitFor();
    await press(page, 'Back');
    await openTab(page, 'Contacts');
    await text(page, '1 contact').waitFor();
    await openTab(page, 'Leads');
    await text(page, 'No leads yet').waitFor();
  });

  test('6. three offline leads are pending, then reach a second device', async (t) => {
    const { team, page } = await signedIn(t, 'sam');
    const second = await app.open(t, team.organiser);
    await text(page, 'No leads yet').waitFor();
    await page.context().setOffline(true);
    for (const visitor of [ADA, BEN, CLEO]) await captureByHand(page, visitor);
    await banner(page, '3 pending').waitFor();
    await text(second, 'No leads yet').waitFor();

    await page.context().setOffline(false);
    await gone(banner(page, 'pending'));
    for (const name of ['Ada', 'Ben', 'Cleo']) await row(second, name).waitFor();
  });

  test('7. a lead that a manager reassigns reaches staff without a restart', async (t) => {
    const { team, page } = await signedIn(t, 'mona');
    const staff = await app.open(t, team.sam);
    await captureByHand(page, ADA);
    await text(staff, 'No leads yet').waitFor();

    await openPerson(page, 'Ada');
    await reassign(page, 'Sam');
    await row(staff, 'Ada').waitFor();
  });

  test('8. staff do not see a colleague’s unassigned leads', async (t) => {
    const { team, page } = await signedIn(t, 'tess');
    await captureByHand(page, BEN);
    await (await otherPhone(t, team.sam)).addLead('Ada');
    await (await otherPhone(t, team.organiser)).waitForLeads(2);

    const colleague = await app.open(t, team.sam);
    await row(colleague, 'Ada').waitFor();
    await text(colleague, '1 lead').waitFor();
    assert.equal(await row(colleague, 'Ben').count(), 0);
  });

  test('9. a call with its next date yesterday makes a lead contacted and overdue', async (t) => {
    const { page } = await signedIn(t, 'mona');
    await captureByHand(page, ADA);
    await openPerson(page, 'Ada');
    await statusPill(page, 'New').waitFor();

    await logFollowUp(page, { outcome: 'Wants a quote', nextDate: dayFromToday(-1) });
    await statusPill(page, 'Contacted').waitFor();
    await press(page, 'Back');
    await openTab(page, 'Reports');
    await overdueTile(page, 1).waitFor();
  });

  test('10. a cost of 1,000.00 and a win of 3,000.00 give an ROI of 200%', async (t) => {
    const { page } = await signedIn(t, 'organiser');
    await openEvents(page);
    await addEvent(page, { Name: 'Spring Fair', Cost: '1,000.00' });
    await press(page, 'Back');
    await openTab(page, 'Leads');
    await captureByHand(page, ADA);
    await openPerson(page, 'Ada');
    await markWon(page, '3,000.00');
    await press(page, 'Back');

    await openEvents(page);
    await openEventReport(page, 'Spring Fair');
    await assertFigures(page, 'ROI: 200%');
  });

  test('11. converting an open lead wins it and makes a contact from it', async (t) => {
    const { team, page } = await signedIn(t, 'sam');
    await captureByHand(page, ADA);
    await openPerson(page, 'Ada');
    await button(await startConverting(page, '500'), 'Convert').click();
    await gone(sheet(page, 'Convert to Contact'));

    await text(page, 'Won').waitFor();
    await press(page, 'Back');
    await openTab(page, 'Contacts');
    await row(page, 'Ada').waitFor();
    const office = await otherPhone(t, team.organiser);
    const [lead] = await office.waitForLeads(1);
    await office.assertStored(lead.id, { status: 'won' });
    const [contact] = await office.people.list({ kind: 'contact' });
    assert.equal(contact.converted_from, lead.id);
  });

  test('12. staff have no Reports tab', async (t) => {
    const { page } = await signedIn(t, 'sam');
    await text(page, 'No leads yet').waitFor();
    const tabs = await page.getByRole('tab').evaluateAll((all) => all.map((tab) => tab.ariaLabel));
    assert.deepEqual(tabs, ['Leads', 'Contacts', 'Capture', 'More']);
  });

  test('a card scanned offline by a new colleague reaches the organiser’s open list', async (t) => {
    const organiser = await booth.open(t);
    await signUp(organiser, 'Olga Organiser', 'olga@team.example');
    await createOrganisation(organiser, 'Sample Ltd');
    await openTeam(organiser);
    const code = await inviteCode(organiser);
    await press(organiser, 'Back');
    await openTab(organiser, 'Leads');

    const colleague = await booth.open(t, null, { ...WITH_CAMERA, serviceWorkers: 'allow' });
    await signUp(colleague, 'Sam Staff', 'sam@team.example');
    await joinOrganisation(colleague, code);
    await openTab(colleague, 'More');
    await colleague.getByText('Scanning works offline').waitFor();
    await colleague.context().setOffline(true);

    await camera.hold(booth.browser, CARD);
    await startCapture(colleague, 'Scan card');
    await takePhoto(colleague);
    assert.deepEqual(await readForm(colleague, CARD_FIELDS), ON_THE_CARD);
    await saveForm(colleague);
    await press(colleague, 'Back');
    for (const visitor of [ADA, BEN]) await captureByHand(colleague, visitor);
    await banner(colleague, '3 pending').waitFor();

    await startCapture(colleague, 'Manual entry');
    await fillForm(colleague, { 'First name': 'Noor', 'E-mail': 'NOOR@BRIGHTKEEL.EXAMPLE' });
    const duplicates = await saveDuplicate(colleague);
    assert.match(await duplicates.innerText(), /Noor Halvorsen.*Same e-mail/s);
    await button(duplicates, 'Cancel').click();
    await press(colleague, 'Discard draft');
    await button(sheet(colleague, 'Discard this draft?'), 'Discard').click();
    await heading(colleague, 'Capture').waitFor();
    await press(colleague, 'Back');
    await banner(colleague, '3 pending').waitFor();
    await text(organiser, 'No leads yet').waitFor();

    await colleague.context().setOffline(false);
    await gone(banner(colleague, 'pending'));
    for (const name of ['Noor Halvorsen', 'Ada', 'Ben']) await row(organiser, name).waitFor();
    await text(organiser, '3 leads').waitFor();
    await openPerson(organiser, 'Noor Halvorsen');
    await button(organiser, 'View card').waitFor();
  });
});
