import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import {
  button,
  dayFromToday,
  gone,
  logFollowUp,
  openPerson,
  otherPhone,
  row,
  screen,
  sheet,
  statusPill,
  text,
  toggleFilters,
} from './pages/people.js';

const app = useApp();
const NOOR = 'Noor Halvorsen';

async function openLead(t, options) {
  const team = await createTeam(app.server, { sam: {} });
  const phone = await otherPhone(t, team.sam);
  const lead = await phone.addLead(NOOR, { phone: '020 7946 0555' });
  const page = await app.open(t, team.sam, options);
  await openPerson(page, NOOR);
  return { page, phone, lead };
}

const field = (page, label) => screen(page).getByLabel(label, { exact: true });

describe('Log Follow-up', { skip: chromiumSkip }, () => {
  test('a lead is overdue by the phone’s date, until a follow-up clears its next date', async (t) => {
    const timezoneId = 'America/Los_Angeles';
    const { page, phone, lead } = await openLead(t, { timezoneId });
    const yesterday = dayFromToday(-1, timezoneId);
    await statusPill(page, 'New').waitFor();

    await logFollowUp(page, { outcome: 'Wants a demo', nextDate: yesterday });
    await statusPill(page, 'Contacted').waitFor();
    await text(page, 'Wants a demo').waitFor();
    await screen(page)
      .getByText(/^Overdue/)
      .waitFor();
    await phone.assertStored(lead.id, { status: 'contacted', next_follow_up: yesterday });

    await button(page, 'Back').click();
    await toggleFilters(page, 'Overdue');
    await row(page, NOOR)
      .getByText(/^Overdue/)
      .waitFor();
    await openPerson(page, NOOR);
    await logFollowUp(page, { type: 'Meeting', outcome: 'Demo given' });
    await text(page, 'None planned').waitFor();
    await button(page, 'Back').click();
    await text(page, 'No matching leads').waitFor();
  });

  test('is offered after an e-mail, checks its fields and asks before dropping text', async (t) => {
    const { page, phone, lead } = await openLead(t);
    await page.evaluate(() => (window.open = (url) => (window.opened = url)));
    await button(page, 'E-mail').click();
    await sheet(page, 'Log this e-mail?').waitFor();
    assert.equal(await page.evaluate(() => window.opened), 'mailto:noor.halvorsen@sample.example');
    await assertAccessible(page);
    await button(page, 'Log e-mail').click();
    await page.getByRole('radio', { name: 'E-mail', checked: true }).waitFor();

    await button(page, 'Save').click();
    await text(page, 'Say what came of it.').waitFor();
    await field(page, 'Outcome').fill('Sent the price list');
    await field(page, 'Date done').fill(dayFromToday(2));
    await button(page, 'Save').click();
    await text(page, 'Choose today or an earlier day.').waitFor();
    await assertAccessible(page);
    await field(page, 'Date done').fill(dayFromToday(-3));
    await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
    assert.equal(await field(page, 'Next follow-up').inputValue(), dayFromToday(1));
    await page.getByRole('checkbox', { name: 'Next week' }).click();

    await button(page, 'Back').click();
    await button(sheet(page, 'Discard this follow-up?'), 'Keep editing').click();
    await button(page, 'Save').dblclick();
    await statusPill(page, 'Contacted').waitFor();
    await phone.assertStored(lead.id, { next_follow_up: dayFromToday(7) });
    const logged = (await phone.people.timeline(lead.id)).map(({ type, outcome, done_on }) => [
      type,
      outcome,
      done_on,
    ]);
    assert.deepEqual(logged, [['email', 'Sent the price list', dayFromToday(-3)]]);
  });

  test('keeps typed text on screen when the lead is deleted meanwhile', async (t) => {
    const { page, phone, lead } = await openLead(t);
    await button(page, 'Log follow-up').click();
    await field(page, 'Outcome').fill('Asked for samples');
    await phone.people.remove(lead.id);
    await screen(page)
      .getByText(/^The follow-up cannot be saved/)
      .waitFor();
    assert.equal(await field(page, 'Outcome').inputValue(), 'Asked for samples');
    assert.ok(await button(page, 'Save').isDisabled());

    await button(page, 'Back').click();
    await button(sheet(page, 'Discard this follow-up?'), 'Discard').click();
    await button(page, 'Go back').click();
    await gone(row(page, NOOR));
    await text(page, 'No leads yet').waitFor();
  });

  test('corrects a follow-up that the server refused', async (t) => {
    const { page, phone, lead } = await openLead(t);
    // The form lets nothing through that the server refuses, so the first push is spoilt on its way.
    const spoil = (route) =>
      route.continue({ postData: route.request().postData().replace('"call"', '"fax"') });
    await page.route('**/sync/push', spoil, { times: 1 });
    await logFollowUp(page, { outcome: 'Wants a dmeo', nextDate: dayFromToday(5) });
    await text(page, 'Failed to send').waitFor();
    await screen(page)
      .getByText(/^A change to this record could not be sent/)
      .click();

    await button(screen(page), 'Edit').click();
    await text(page, 'This was not accepted').waitFor();
    assert.equal(await field(page, 'Outcome').inputValue(), 'Wants a dmeo');
    await field(page, 'Outcome').fill('Wants a demo');
    await button(page, 'Save').click();
    await phone.assertStored(lead.id, { status: 'contacted', next_follow_up: dayFromToday(5) });
    const logged = await phone.people.timeline(lead.id);
    assert.deepEqual(
      logged.map(({ outcome }) => outcome),
      ['Wants a demo'],
    );
  });
});
