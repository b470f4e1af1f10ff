import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import {
  button,
  changeStatus,
  dayFromToday,
  gone,
  logFollowUp,
  longPress,
  openPerson,
  openTab,
  otherPhone,
  reassign,
  row,
  screen,
  sheet,
  statusPill,
  text,
  toast,
} from './pages/people.js';

const app = useApp();
const ROSTER = { mona: { role: 'manager' }, sam: { manager: 'mona' } };

describe('taking back a mistake', { skip: chromiumSkip }, () => {
  test('a double tap deletes one record, and Recently deleted restores each', async (t) => {
    const team = await createTeam(app.server);
    const phone = await otherPhone(t, team.organiser);
    const contact = await phone.addContact('Davit Orla');
    const lead = await phone.addLead('Davit Lead', { contact_id: contact.id });
    const page = await app.open(t, team.organiser);
    await openTab(page, 'Contacts');
    await openPerson(page, 'Davit Orla');
    await text(page, 'No event · New').click();
    await statusPill(page, 'New').waitFor();

    const { x, y } = await button(screen(page), 'Delete').boundingBox();
    // The second tap lands on whatever is there once the first has taken effect.
    await page.evaluate(
      async (point) => {
        const tap = () => document.elementFromPoint(...point).click();
        tap();
        while (!document.querySelector('[role=alert]')) await new Promise(requestAnimationFrame);
        tap();
      },
      [x + 22, y + 22],
    );
    await text(page, 'None yet. Use New lead when an opportunity comes up.').waitFor();
    await phone.waitForLeads(0);
    await phone.assertStored(contact.id, { deleted_at: null });

    await button(screen(page), 'Delete').click();
    await text(page, 'No contacts yet').waitFor();
    await openTab(page, 'More');
    await text(page, 'Recently deleted').click();
    await button(screen(page), 'Restore Davit Lead').waitFor();
    await assertAccessible(page);
    for (const name of ['Davit Lead', 'Davit Orla']) {
      await button(screen(page), `Restore ${name}`).click();
      await gone(button(screen(page), `Restore ${name}`));
    }
    await text(page, 'Nothing to restore').waitFor();
    await phone.waitForLeads(1);
    await phone.assertStored(lead.id, { contact_id: contact.id });
    await phone.assertStored(contact.id, { deleted_at: null });
  });

  test('its author corrects and deletes a follow-up, and a supplier moves to Contacts', async (t) => {
    const team = await createTeam(app.server, ROSTER);
    const phone = await otherPhone(t, team.mona);
    const lead = await phone.addLead('Noor Halvorsen', { assignee_id: team.sam.member.id });
    const page = await app.open(t, team.sam);
    const correct = screen(page).getByRole('button', { name: /^Correct the follow-up/ });
    await openPerson(page, 'Noor Halvorsen');
    await logFollowUp(page, { outcome: 'Wants a qoute', nextDate: dayFromToday(2) });

    await correct.click();
    await screen(page).getByLabel('Outcome').fill('Wants a quote');
    await screen(page).getByLabel('Next follow-up', { exact: true }).fill(dayFromToday(5));
    await assertAccessible(page);
    await button(screen(page), 'Save').click();
    await screen(page)
      .getByText(/· Edited/)
      .waitFor();
    await text(page, 'Wants a quote').waitFor();
    await phone.assertStored(lead.id, { next_follow_up: dayFromToday(5), status: 'contacted' });

    await correct.click();
    await button(screen(page), 'Delete follow-up').click();
    await button(sheet(page, 'Delete this follow-up?'), 'Delete').click();
    await statusPill(page, 'New').waitFor();
    await phone.assertStored(lead.id, { next_follow_up: null, status: 'new' });
    await phone.people.logFollowUp(lead.id, { type: 'note', outcome: 'She sells carpets' });
    await text(page, 'She sells carpets').waitFor();
    assert.equal(await correct.count(), 0);

    await changeStatus(page, 'Not a lead');
    await button(sheet(page, 'Keep only as a contact?'), 'Move to Contacts').click();
    await text(page, 'Moved from Leads to Contacts').waitFor();
    await screen(page).getByRole('heading', { name: 'Contact', exact: true }).waitFor();
    await text(page, 'She sells carpets').waitFor();
    await phone.waitForLeads(0);
    assert.equal(await phone.people.count({ kind: 'contact' }), 1);
  });

  test('assigning counts what was there, and unassigning out of sight asks first', async (t) => {
    const team = await createTeam(app.server, ROSTER);
    const phone = await otherPhone(t, team.organiser);
    const held = { assignee_id: team.mona.member.id };
    const kept = await phone.addLead('Ada Keel', held);
    const deleted = await phone.addLead('Bo Orla', held);
    const page = await app.open(t, team.mona);
    await row(page, 'Bo Orla').waitFor();
    await longPress(page, 'Ada Keel');
    await row(page, 'Bo Orla').click();
    await screen(page).getByRole('heading', { name: '2 selected' }).waitFor();
    await phone.people.remove(deleted.id);
    await gone(row(page, 'Bo Orla'));
    await button(page, 'Assign').click();
    await button(sheet(page, /^Assign/), /^Sam/).click();
    await toast(page, '1 lead assigned').waitFor();

    await openPerson(page, 'Ada Keel');
    const question = sheet(page, 'Unassign and lose access?');
    await reassign(page, 'Unassigned');
    await button(question, 'Cancel').click();
    await gone(question);
    await phone.assertStored(kept.id, { assignee_id: team.sam.member.id });
    await reassign(page, 'Unassigned');
    await button(question, 'Unassign').click();
    await text(page, 'No leads yet').waitFor();
    await phone.assertStored(kept.id, { assignee_id: null });
  });
});
