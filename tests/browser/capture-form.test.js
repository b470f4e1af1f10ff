// Capture and the Record Form, filled in by hand.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import {
  captureByHand,
  choose,
  draftsNotice,
  field,
  fillForm,
  heading,
  readForm,
  resumeDraft,
  saveForm,
  startCapture,
  waitForDetail,
} from './pages/capture.js';
import {
  button,
  dayFromToday,
  eventually,
  gone,
  openPerson,
  openTab,
  otherPhone,
  row,
  sheet,
  text,
} from './pages/people.js';

const NOOR = { 'First name': 'Noor', Phone: '020 7946 0123' };
const app = useApp();

describe('the Record Form', { skip: chromiumSkip }, () => {
  async function setUp(t, roster = { sam: {} }) {
    const team = await createTeam(app.server, roster);
    return { ...team, office: await otherPhone(t, team.organiser) };
  }

  /** Waits for the server's only record of that name. */
  const stored = (office, search, kind = 'lead') =>
    eventually(async () => {
      await office.settle();
      const found = await office.people.list({ kind, search });
      assert.equal(found.length, 1);
      return found[0];
    });

  test('asks for a name and a way to reach them, and a double tap saves once', async (t) => {
    const { sam, office } = await setUp(t);
    const page = await app.open(t, sam);
    await startCapture(page, 'Manual entry');
    await button(page, 'Save').click();
    await text(page, 'Enter a first name.').waitFor();
    await text(page, 'Enter an e-mail address or a phone number.').waitFor();
    await assertAccessible(page);
    assert.equal(await page.getByRole('button', { name: /^Assignee/ }).count(), 0);

    await fillForm(page, { ...NOOR, Tags: 'pumps, not yet confirmed' });
    await gone(text(page, 'Enter an e-mail address or a phone number.'));
    for (const number of ['07911 123456', '123', '']) {
      await button(page, 'Another phone').click();
      await page.keyboard.type(number);
    }
    await button(page, 'Save').click();
    await field(page, 'Phone 3').and(page.locator('[aria-invalid=true]:focus')).clear();
    await field(page, 'Next follow-up').fill(dayFromToday(12));
    await button(page, 'Save').dblclick();
    const lead = await stored(office, 'Noor');
    assert.deepEqual(
      [lead.status, lead.owner_id, lead.assignee_id, lead.source, lead.tags],
      ['new', sam.member.id, null, 'manual', ['pumps', 'not yet confirmed']],
    );
    assert.deepEqual(
      [lead.other_phones, lead.next_follow_up],
      [['07911 123456'], dayFromToday(12)],
    );
  });

  test('a contact has no lead fields, takes the team’s tags and starts a lead', async (t) => {
    const { organiser, office } = await setUp(t);
    await office.addLead('Suvi Aalto', { tags: ['Distributor'] });
    await office.settle();
    const page = await app.open(t, organiser);
    await startCapture(page, 'Manual entry', 'Contact');
    await fillForm(page, { ...NOOR, Tags: 'dis' });
    await button(page, 'Distributor').click();
    assert.equal(await page.getByRole('radiogroup', { name: 'Interest' }).count(), 0);
    assert.equal(await page.getByRole('button', { name: /^(Event|Assignee|Status)/ }).count(), 0);
    await saveForm(page);
    const contact = await stored(office, 'Noor', 'contact');
    assert.deepEqual(contact.tags, ['Distributor']);

    await button(page, 'New lead').click();
    assert.deepEqual(await readForm(page, Object.keys(NOOR)), NOOR);
    await saveForm(page);
    assert.equal((await stored(office, 'Noor')).contact_id, contact.id);
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await heading(page, 'Contacts').waitFor();
  });

  test('a manager assigns and wins a lead, in the currency of any event', async (t) => {
    const roster = { mona: { role: 'manager' }, sam: { manager: 'mona' }, tess: {} };
    const { mona, sam, office } = await setUp(t, roster);
    const yesterday = { start_date: dayFromToday(-1), end_date: dayFromToday(-1) };
    const fair = await office.addEvent('Leeds Show', { ...yesterday, currency: 'GBP' });
    await office.settle();
    const page = await app.open(t, mona);
    await startCapture(page, 'Manual entry');
    await fillForm(page, NOOR);
    await button(page, 'Event: No event').waitFor();
    await choose(page, 'Event', 'Leeds Show');

    await button(page, 'Assignee: Unassigned').click();
    const assignees = sheet(page, 'Assignee').getByRole('radio');
    assert.equal(await assignees.filter({ hasText: 'Tess' }).count(), 0);
    await assignees.filter({ hasText: 'Sam' }).click();
    await gone(sheet(page, 'Assignee'));
    await choose(page, 'Status', 'Won');
    await button(page, 'Save').click();
    await text(page, 'Enter the deal value. It can be 0.').waitFor();
    await fillForm(page, { 'Deal value': '3.000,50' });
    await saveForm(page);

    const lead = await stored(office, 'Noor');
    assert.deepEqual(
      [lead.event_id, lead.assignee_id, lead.status, lead.deal_value_cents, lead.deal_currency],
      [fair.id, sam.member.id, 'won', 300050, 'GBP'],
    );
  });

  test('of two active events, Capture offers the one used last', async (t) => {
    const { sam, office } = await setUp(t);
    const member_ids = [sam.member.id];
    await office.addEvent('Long Fair', { member_ids, start_date: dayFromToday(-2) });
    await office.addEvent('Short Fair', { member_ids });
    await office.settle();
    const page = await app.open(t, sam);
    await openTab(page, 'Capture');
    await button(page, 'Event: Short Fair').waitFor();
    await assertAccessible(page);
    await choose(page, 'Event', 'Long Fair');
    await button(page, 'Manual entry').click();
    await fillForm(page, NOOR);
    await saveForm(page);

    await page.reload();
    await openTab(page, 'Capture');
    await button(page, 'Event: Long Fair').waitFor();
  });

  test('a half-filled form outlasts Back and a restart, and an untouched one leaves nothing', async (t) => {
    const { sam } = await setUp(t);
    const page = await app.open(t, sam);
    await startCapture(page, 'Manual entry');
    await field(page, 'Company').fill('x');
    await field(page, 'Company').clear();
    await button(page, 'Back').click();

    await button(page, 'Manual entry').click();
    const typed = { 'First name': 'Noor', Notes: 'Call after the fair' };
    await fillForm(page, { Notes: typed.Notes });
    await button(page, 'Back').click();
    await resumeDraft(page, 'Unnamed lead');
    await fillForm(page, { 'First name': 'Noor' });
    // Drafts, beneath the form, shows the name once the store has it.
    await page.getByLabel('Discard Noor').waitFor({ state: 'attached' });
    await page.reload();

    await draftsNotice(page).getByText('1 draft to finish').waitFor();
    await resumeDraft(page, 'Noor');
    assert.deepEqual(await readForm(page, Object.keys(typed)), typed);
    await button(page, 'Discard draft').click();
    await button(sheet(page, 'Discard this draft?'), 'Discard').click();
    await heading(page, 'No drafts to finish').waitFor();
  });

  test('an unfinished edit comes back over what a colleague changed meanwhile', async (t) => {
    const { sam, office } = await setUp(t);
    const page = await app.open(t, sam);
    await captureByHand(page, NOOR);
    const lead = await stored(office, 'Noor');
    await openPerson(page, 'Noor');
    await button(page, 'Edit').click();
    await fillForm(page, { 'Job title': 'Buyer' });
    await button(page, 'Back').click();

    await office.people.update(lead, { company: 'Brightkeel' });
    await office.settle();
    await heading(page, 'Noor').locator('..').getByText('Brightkeel').waitFor();
    await button(page, 'Edit').click();
    const merged = { 'Job title': 'Buyer', Company: 'Brightkeel' };
    assert.deepEqual(await readForm(page, Object.keys(merged)), merged);
    await saveForm(page);
    await office.assertStored(lead.id, { job_title: 'Buyer', company: 'Brightkeel' });
    await button(page, 'Back').click();
    await row(page, 'Noor').waitFor();
    assert.equal(await draftsNotice(page).count(), 0);
  });

  test('an edit of a record that has gone stays readable', async (t) => {
    const { organiser, office } = await setUp(t);
    const lead = await office.addLead('Suvi Aalto');
    await office.settle();
    const page = await app.open(t, organiser);
    await openPerson(page, 'Suvi Aalto');
    await button(page, 'Edit').click();
    await fillForm(page, { Notes: 'Budget signed' });
    await button(page, 'Back').click();
    await waitForDetail(page);
    await button(page, 'Back').click();

    await office.people.remove(lead.id);
    await office.settle();
    await gone(row(page, 'Suvi Aalto'));
    await resumeDraft(page, 'Suvi Aalto');
    await text(page, 'Suvi Aalto is no longer on this phone').waitFor();
    await text(page, 'Budget signed').waitFor();
  });

  test('a capture that the server refused is corrected and sent', async (t) => {
    const roster = { mona: { role: 'manager' }, sam: { manager: 'mona' } };
    const { organiser, mona, sam, office } = await setUp(t, roster);
    const page = await app.open(t, mona);
    await startCapture(page, 'Manual entry');
    await fillForm(page, NOOR);
    await choose(page, 'Assignee', 'Sam');
    await page.context().setOffline(true);
    await saveForm(page);

    await organiser.api.changeMember(sam.member.id, { manager_id: organiser.member.id });
    await page.context().setOffline(false);
    await page.getByRole('button', { name: /could not be sent/ }).click();
    await button(page.getByRole('group', { name: /^Noor/ }), 'Edit').click();
    await text(page, 'You can assign a lead only to an active member of your team.').waitFor();
    await button(page, 'Clear Assignee').click();
    await button(page, 'Back').click();
    await button(sheet(page, 'Discard your changes?'), 'Keep editing').click();
    await button(page, 'Save').click();

    const lead = await stored(office, 'Noor');
    assert.deepEqual([lead.assignee_id, lead.owner_id], [null, mona.member.id]);
  });
});
