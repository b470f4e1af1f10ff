// The Duplicate sheet on Save, and the server's flag on a detail screen.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import {
  duplicateSheet,
  fillForm,
  readForm,
  saveDuplicate,
  saveForm,
  startCapture,
  waitForDetail,
} from './pages/capture.js';
import {
  button,
  gone,
  openPerson,
  openTab,
  otherPhone,
  row,
  sheet,
  text,
  toast,
} from './pages/people.js';

const EMAIL = 'noor@brightkeel.example';
const NOOR = {
  'First name': 'Noor',
  'Last name': 'Halvorsen',
  'E-mail': 'NOOR@Brightkeel.example',
};
const app = useApp();

/** Its name may go on to say what it will do. */
const answer = (duplicates, name) => duplicates.getByRole('button', { name });

/** The answer that is put forward is the one with white text. */
async function putForward(duplicates) {
  const labels = ['Merge into existing', 'Save anyway'];
  const inkOf = (label) =>
    answer(duplicates, label)
      .getByText(label)
      .evaluate((node) => getComputedStyle(node).color);
  const inks = await Promise.all(labels.map(inkOf));
  return labels[inks.indexOf('rgb(255, 255, 255)')];
}

const leftEdgeOf = async (duplicates, label) => (await answer(duplicates, label).boundingBox()).x;

describe('duplicates', { skip: chromiumSkip }, () => {
  async function setUp(t) {
    const team = await createTeam(app.server, { sam: {}, tess: {} });
    return { ...team, office: await otherPhone(t, team.organiser) };
  }

  async function openWith(t, account, name, tab = 'Leads') {
    const page = await app.open(t, account);
    await openTab(page, tab);
    await row(page, name).waitFor();
    return page;
  }

  test('offline, a lead merges into the contact with its e-mail, with both sets of tags', async (t) => {
    const { organiser, office } = await setUp(t);
    const contact = await office.addContact('Noor Halvorsen', { email: EMAIL, tags: ['partner'] });
    await office.settle();
    const page = await openWith(t, organiser, 'Noor Halvorsen', 'Contacts');
    await page.context().setOffline(true);
    await startCapture(page, 'Manual entry');
    const typed = { ...NOOR, Company: 'Brightkeel', Tags: 'pumps' };
    await fillForm(page, typed);

    const duplicates = await saveDuplicate(page);
    const shown = await duplicates.innerText();
    for (const words of [
      /Noor Halvorsen.*Captured by Olga Organiser.*Same e-mail.*Contact/s,
      /the lead will leave the pipeline/,
      /Company: Brightkeel/,
      /Tags: partner, pumps/,
    ]) {
      assert.match(shown, words);
    }
    await assertAccessible(page);
    await button(duplicates, 'Cancel').click();
    await gone(duplicates);
    assert.deepEqual(await readForm(page, Object.keys(typed)), typed);

    await button(await saveDuplicate(page), 'Merge into existing').dblclick();
    await page.context().setOffline(false);
    await office.assertStored(contact.id, { company: 'Brightkeel', tags: ['partner', 'pumps'] });
    await office.waitForLeads(0);
  });

  test('a customer who is back gets a new lead, and their contact the new title', async (t) => {
    const { organiser, office } = await setUp(t);
    const fair = await office.addEvent('Spring Fair');
    const values = { email: EMAIL, job_title: 'Buyer', event_id: fair.id };
    const last = await office.addLead('Noor Halvorsen', values);
    await office.people.logFollowUp(last.id, { type: 'call', outcome: 'Ordered two pumps' });
    const { contact_id } = await office.people.convert(last.id, { deal_value_cents: 50000 });
    await office.settle();
    const page = await openWith(t, organiser, 'Noor Halvorsen', 'Contacts');
    await startCapture(page, 'Manual entry');
    await fillForm(page, { ...NOOR, 'Job title': 'Director' });
    const duplicates = await saveDuplicate(page);
    assert.match(
      await duplicates.innerText(),
      /You know Noor.*Spring Fair · Won, €500.*Ordered two pumps.*New lead linked to Noor/s,
    );
    assert.equal(await putForward(duplicates), 'Save anyway');
    await duplicates.getByRole('checkbox', { name: /^Update the contact/ }).click();
    await assertAccessible(page);
    await answer(duplicates, 'Save anyway').click();

    const [lead] = await office.waitForLeads(1, ({ status }) => status === 'new');
    assert.deepEqual([lead.contact_id, lead.possible_duplicate], [contact_id, false]);
    await office.assertStored(contact_id, { job_title: 'Director' });
  });

  test('a merge takes the values that are picked, and its toast undoes it', async (t) => {
    const { organiser, office } = await setUp(t);
    const saved = { email: EMAIL, job_title: 'Buyer', interest: 'cold', phone: '020 7946 0111' };
    const older = await office.addLead('Noor Halvorsen', saved);
    await office.settle();
    const page = await openWith(t, organiser, 'Noor Halvorsen');
    await startCapture(page, 'Manual entry');
    await fillForm(page, { ...NOOR, 'Job title': 'Director', Phone: '07400 123456' });
    await page.getByRole('radio', { name: 'Hot' }).click();
    const duplicates = await saveDuplicate(page);
    await assertAccessible(page);
    const hot = duplicates.getByRole('radio', { name: 'Interest: Hot' });
    const [cell, below] = [
      await hot.boundingBox(),
      await answer(duplicates, 'Save anyway').boundingBox(),
    ];
    assert.ok(cell.y + cell.height <= below.y, 'the last difference shows without scrolling');
    await hot.click();
    await button(duplicates, 'Merge into existing').click();

    await button(toast(page, 'Merged into Noor Halvorsen'), 'Undo').click();
    await toast(page, 'Merge undone').waitFor();
    await office.waitForLeads(2);
    await office.assertStored(older.id, { ...saved, other_phones: [] });

    await button(page, 'Merge with…').click();
    await sheet(page, 'Merge with')
      .getByRole('button', { name: /Noor Halvorsen/ })
      .click();
    const preview = sheet(page, 'Merge these records?');
    await preview.getByRole('radio', { name: 'Interest: Hot' }).click();
    await button(preview, 'Merge records').click();
    await office.assertStored(older.id, { interest: 'hot', job_title: 'Buyer' });
    await text(page, '07400 123456').waitFor();
    await button(page, 'Undo merge').click();
    await office.waitForLeads(2);
  });

  test('Merge is not put forward for a switchboard, nor allowed to reopen for staff', async (t) => {
    const { sam, office } = await setUp(t);
    const assignee_id = sam.member.id;
    await office.addLead('Tomas Lindqvist', { phone: '020 7946 0000', assignee_id });
    await office.addLead('Noor Halvorsen', { email: EMAIL, status: 'lost', assignee_id });
    const similar = await office.addLead('Halvorsen Noor', { company: 'Keel Ltd.', assignee_id });
    await office.settle();
    const page = await openWith(t, sam, 'Halvorsen Noor');
    await startCapture(page, 'Manual entry');
    await fillForm(page, { ...NOOR, Phone: '+44 (0)20 7946 0000', Company: 'Keel' });
    const duplicates = await saveDuplicate(page);
    const pick = (name) => duplicates.getByRole('radio', { name }).click();
    await assertAccessible(page);

    await pick('Same phone');
    await duplicates.getByText('may be a switchboard').waitFor();
    assert.equal(await putForward(duplicates), 'Save anyway');
    const place = await leftEdgeOf(duplicates, 'Save anyway');

    await pick('Same e-mail');
    await duplicates.getByText('needs a manager').waitFor();
    assert.equal(await button(duplicates, 'Merge into existing').isDisabled(), true);

    await pick('Similar name and company');
    assert.equal(await putForward(duplicates), 'Merge into existing');
    assert.equal(await leftEdgeOf(duplicates, 'Save anyway'), place);
    await button(duplicates, 'Merge into existing').click();
    await office.assertStored(similar.id, { phone_norm: '+442079460000' });
  });

  test('an edit is checked only when it changes who the person is', async (t) => {
    const { organiser, office } = await setUp(t);
    const older = await office.addLead('Noor Halvorsen', { email: EMAIL, company: 'Keel Ltd' });
    await office.addLead('Halvorsen Noor', { company: 'Keel' });
    await office.settle();
    const page = await openWith(t, organiser, 'Halvorsen Noor');
    await openPerson(page, 'Halvorsen Noor');
    await button(page, 'Edit').click();
    await fillForm(page, { Notes: 'Wants a demo' });
    await saveForm(page);
    assert.equal(await duplicateSheet(page).count(), 0);

    await button(page, 'Edit').click();
    await fillForm(page, { 'E-mail': EMAIL });
    await button(await saveDuplicate(page), 'Merge into existing').click();
    await waitForDetail(page);
    await page.getByRole('heading', { name: 'Noor Halvorsen' }).waitFor();
    await office.assertStored(older.id, { notes: 'Wants a demo' });
    await office.waitForLeads(1);
    await button(page, 'Back').click();
    await row(page, 'Noor Halvorsen').waitFor();
  });

  test('a flag tells staff nothing of the other record, and an organiser settles it', async (t) => {
    const { organiser, sam, tess, office } = await setUp(t);
    const first = await otherPhone(t, sam);
    const older = await first.addLead('Noor Halvorsen', { email: EMAIL });
    const switchboard = await first.addLead('Tomas Lindqvist', { phone: '020 7946 0000' });
    await first.settle();
    const second = await otherPhone(t, tess);
    await second.addLead('Noor H', { email: EMAIL, job_title: 'Buyer' });
    const colleague = await second.addLead('Suvi Aalto', { phone: '020 7946 0000' });
    await second.settle();

    const staffPage = await app.open(t, tess);
    await openPerson(staffPage, 'Noor H');
    await staffPage.getByText('A colleague already has this person').waitFor();
    assert.equal(await staffPage.getByRole('button', { name: /^Merge$|duplicate/ }).count(), 0);
    assert.equal(await staffPage.getByText('Halvorsen').count(), 0);

    const page = await app.open(t, organiser);
    await openPerson(page, 'Suvi Aalto');
    await button(page, 'Not a duplicate').click();
    await gone(text(page, 'Possible duplicate'));
    await office.assertStored(colleague.id, {
      possible_duplicate: false,
      distinct_from: [switchboard.id],
    });

    await button(page, 'Back').click();
    await openPerson(page, 'Noor H');
    await button(page, 'Merge').waitFor();
    await assertAccessible(page);
    await button(page, 'Merge').click();
    const preview = sheet(page, 'Merge these records?');
    await preview.getByText('Job title: Buyer').waitFor();
    await preview.getByText('will leave Tess’s list').waitFor();
    await assertAccessible(page);
    await button(preview, 'Merge records').click();
    await page.getByRole('heading', { name: 'Noor Halvorsen' }).waitFor();
    await office.assertStored(older.id, { job_title: 'Buyer' });

    await text(staffPage, 'This record was merged').waitFor();
    await button(staffPage, 'Go back').click();
    await staffPage.getByText(/^Noor H was merged into a colleague’s record/).waitFor();
    await button(staffPage, 'Got it').click();
    await gone(button(staffPage, 'Got it'));
  });

  test('a customer whom a colleague meets again is kept as both contact and lead', async (t) => {
    const { organiser, sam, office } = await setUp(t);
    const contact = await office.addContact('Noor Halvorsen');
    await office.settle();
    const stand = await otherPhone(t, sam);
    const lead = await stand.addLead('Noor Halvorsen');
    await stand.assertStored(lead.id, { possible_duplicate: true });

    const page = await openWith(t, organiser, 'Noor Halvorsen');
    await row(page, 'Noor Halvorsen').getByText('By Sam').click();
    await button(page, 'Keep both').click();
    await office.assertStored(lead.id, { possible_duplicate: false, contact_id: contact.id });
  });
});
