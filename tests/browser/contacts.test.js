import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import {
  assertListed,
  button,
  logFollowUp,
  openPerson,
  openTab,
  otherPhone,
  screen,
  sheet,
  startConverting,
  statusPill,
  text,
  toggleFilters,
} from './pages/people.js';

const app = useApp();
const CONTACTS = { kind: 'contact' };
const LEAD_WORDS = /status|assign|interest|deal value|next follow-up|overdue|\bevent\b/i;

async function start(t) {
  const team = await createTeam(app.server);
  return { phone: await otherPhone(t, team.organiser), page: await app.open(t, team.organiser) };
}

const linkedLead = (page) => screen(page).getByRole('button', { name: /^No event · Won/ });

describe('contacts', { skip: chromiumSkip }, () => {
  test('have their own list, with search and tags, and no lead fields anywhere', async (t) => {
    const { phone, page } = await start(t);
    await openTab(page, 'Contacts');
    await text(page, 'No contacts yet').waitFor();
    await button(screen(page), 'Capture').waitFor();

    const everyone = ['Maëlle Königsfeld', 'Davit Orla', 'Noor Halvorsen'];
    const [maelle, davit, noor] = everyone;
    await phone.addLead(noor, { tags: ['Demo'] });
    await phone.addContact(davit, { tags: ['Supplier'] });
    await phone.addContact(maelle, { tags: ['Press'], company: 'Verlin' });
    await assertListed(page, [maelle, davit], everyone);
    assert.doesNotMatch(await screen(page).innerText(), LEAD_WORDS);
    await assertAccessible(page);

    await page.getByRole('searchbox').fill('konigs');
    await assertListed(page, [maelle], everyone);
    await button(page, 'Clear search').click();
    await button(page, 'Filter').click();
    await page.getByRole('checkbox', { name: 'Press' }).waitFor();
    assert.doesNotMatch(await sheet(page, 'Filter contacts').innerText(), /Demo|Status|Assignee/i);
    await button(page, 'Close').click();
    await toggleFilters(page, 'Supplier');
    await assertListed(page, [davit], everyone);

    await openPerson(page, davit);
    await button(page, 'Log follow-up').click();
    await screen(page).getByLabel('Outcome').waitFor();
    assert.doesNotMatch(await screen(page).innerText(), LEAD_WORDS);
    await button(page, 'Back').click();
    await logFollowUp(page, { type: 'Note', outcome: 'Moved to Lyon' });
    await text(page, 'Moved to Lyon').waitFor();
    assert.doesNotMatch(await screen(page).innerText(), LEAD_WORDS);
    await assertAccessible(page);
  });

  test('converting wins the lead and makes one contact, and each opens the other', async (t) => {
    const { phone, page } = await start(t);
    const lead = await phone.addLead('Renske Holm', { status: 'qualified' });
    await phone.people.logFollowUp(lead.id, { type: 'call', outcome: 'Ready to sign' });
    await openPerson(page, 'Renske Holm');

    const converting = await startConverting(page, '');
    await button(converting, 'Convert').click();
    await converting.getByText('Enter the deal value. It can be 0.').waitFor();
    await assertAccessible(page);
    await converting.getByLabel('Deal value').fill('3,000.00');
    await button(converting, 'Convert').evaluate(async (convert) => {
      convert.click();
      await new Promise((resolve) => setTimeout(resolve, 150));
      convert.click();
    });
    await statusPill(page, 'Won').waitFor();
    await text(page, 'Converted to a contact').waitFor();
    assert.equal(await button(screen(page), 'Convert to Contact').count(), 0);

    await phone.assertStored(lead.id, { status: 'won', deal_value_cents: 300000 });
    const contacts = await phone.people.list(CONTACTS);
    assert.deepEqual(
      contacts.map(({ converted_from, email }) => [converted_from, email]),
      [[lead.id, lead.email]],
    );

    await screen(page)
      .getByRole('button', { name: /^Linked contact/ })
      .click();
    await screen(page).getByRole('heading', { name: 'Contact', exact: true }).waitFor();
    await text(page, 'Ready to sign').waitFor();
    await linkedLead(page)
      .getByText(/^€3,000.00 · Captured .* · Converted to this contact/)
      .click();
    await statusPill(page, 'Won').waitFor();
  });

  test('converting someone who is a contact already offers to link to them', async (t) => {
    const { phone, page } = await start(t);
    const contact = await phone.addContact('Davit', { email: 'davit@orla.example' });
    const switchboard = '020 7946 0100';
    await phone.addContact('Ilka Brandvold', { phone: switchboard });
    const lead = await phone.addLead('Davit', { email: 'Davit@Orla.example', phone: switchboard });
    await openPerson(page, 'Davit');

    const converting = await startConverting(page, '500');
    await button(converting, 'Create a new contact').waitFor();
    await assertAccessible(page);
    assert.equal(await button(converting, 'Link to Ilka Brandvold').count(), 0);
    await button(converting, 'Link to Davit').click();
    await phone.assertStored(lead.id, {
      status: 'won',
      contact_id: contact.id,
    });
    assert.equal(await phone.people.count({ ...CONTACTS, search: 'davit@orla.example' }), 1);

    await button(page, 'Back').click();
    await openTab(page, 'Contacts');
    await openPerson(page, 'Davit');
    await linkedLead(page).getByText('Won').waitFor();
    assert.equal(await linkedLead(page).count(), 1);
  });
});
