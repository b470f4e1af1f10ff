import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import {
  assertListed,
  button,
  changeStatus,
  dayFromToday,
  gone,
  openPerson,
  openTab,
  otherPhone,
  row,
  screen,
  sheet,
  text,
} from './pages/people.js';

const app = useApp();
const count = (page, name) => screen(page).getByRole('checkbox', { name, exact: true });

async function sortBy(page, name) {
  await button(screen(page), 'Sort').click();
  await page.getByRole('radio', { name }).click();
  await gone(sheet(page, 'Sort by'));
}

describe('who is next', { skip: chromiumSkip }, () => {
  test('the counts scroll away, and the list is where it was after a visit to a lead', async (t) => {
    const { organiser } = await createTeam(app.server);
    const phone = await otherPhone(t, organiser);
    for (const letter of 'ABCDEFGHIJKL') await phone.addLead(`Ada ${letter}`);
    await phone.settle();
    const page = await app.open(t, organiser, { viewport: { width: 320, height: 360 } });
    await count(page, 'Overdue: 0').waitFor();
    await row(page, 'Ada I').scrollIntoViewIfNeeded();
    const counts = await count(page, 'Overdue: 0').boundingBox();
    const search = await page.getByRole('searchbox').boundingBox();
    assert.ok(counts.y < search.y);

    await row(page, 'Ada I').hover();
    const place = await row(page, 'Ada I').boundingBox();
    await openPerson(page, 'Ada I');
    await changeStatus(page, 'Qualified');
    await button(page, 'Back').click();
    await row(page, 'Ada I').getByText('Qualified').waitFor();
    assert.equal((await row(page, 'Ada I').boundingBox()).y, place.y);
  });

  test('each count opens its leads, a date is planned from the lead, and the sort stays', async (t) => {
    const team = await createTeam(app.server, { sam: {} });
    const phone = await otherPhone(t, team.organiser);
    const everyone = ['Ada Late', 'Bo Today', 'Cy Idle'];
    const [late, today, idle] = everyone;
    const own = await otherPhone(t, team.sam);
    await own.addLead(late, { next_follow_up: dayFromToday(-1) });
    await own.addLead(today, { next_follow_up: dayFromToday(0) });
    const lead = await phone.addLead(idle, { assignee_id: team.sam.member.id });
    const page = await app.open(t, team.sam);
    const listed = (...names) => assertListed(page, names, everyone);

    await count(page, 'Overdue: 1').click();
    await listed(late);
    await count(page, 'Due today: 1').click();
    await listed(today, late);
    await assertAccessible(page);
    await count(page, 'Newly assigned: 1').click();
    await listed(idle);

    await openPerson(page, idle);
    const nextDate = screen(page).getByRole('button', { name: /^Next follow-up/ });
    const planning = sheet(page, 'Plan the next step');
    for (const [shortcut, days] of [
      ['Tomorrow', 1],
      ['In 3 days', 3],
    ]) {
      await nextDate.click();
      await planning.getByRole('checkbox', { name: shortcut }).click();
      await button(planning, 'Save').click();
      await gone(planning);
      await nextDate.getByText(new RegExp(`^${Number(dayFromToday(days).slice(8))} `)).waitFor();
      await phone.assertStored(lead.id, { next_follow_up: dayFromToday(days), status: 'new' });
    }
    await nextDate.click();
    await button(planning, 'Clear the date').click();
    await phone.assertStored(lead.id, { next_follow_up: null });
    assert.deepEqual(await phone.people.timeline(lead.id), []);

    await changeStatus(page, 'Lost');
    await text(page, 'Marked lost').waitFor();
    await button(screen(page), 'Log follow-up').click();
    await screen(page).getByLabel('Outcome').waitFor();
    assert.equal(await screen(page).getByLabel('Next follow-up').count(), 0);
    await button(screen(page), 'Back').click();
    await button(screen(page), 'Back').click();
    await count(page, 'Newly assigned: 0').click();
    await sortBy(page, 'Name');
    await listed(late, today, idle);
    await page.reload();
    await listed(late, today, idle);
  });

  test('leads filter by captor and day, namesake fairs show their year, and contacts sort by name', async (t) => {
    const team = await createTeam(app.server, { sam: {} });
    const phone = await otherPhone(t, team.organiser);
    const inYear = (year) => ({ start_date: `${year}-04-01`, end_date: `${year}-04-02` });
    await phone.addEvent('Hannover Messe', inYear(2024));
    const fair = await phone.addEvent('Hannover Messe', inYear(2025));
    const everyone = ['Ada Keel', 'Bo Orla', 'Émile Tarn', 'Zed Holm'];
    const [ada, bo, emile, zed] = everyone;
    const contact = await phone.addContact(emile);
    await phone.addContact(zed);
    await phone.addLead(ada, { event_id: fair.id, status: 'lost', contact_id: contact.id });
    await (await otherPhone(t, team.sam)).addLead(bo);
    const page = await app.open(t, team.organiser);
    await assertListed(page, [bo, ada], everyone);

    await button(screen(page), 'Filter').click();
    const filters = sheet(page, 'Filter leads');
    await filters.getByRole('checkbox', { name: 'Hannover Messe 2024' }).waitFor();
    await filters.getByRole('checkbox', { name: /^By Sam/ }).click();
    await filters.getByLabel('Captured up to', { exact: true }).fill(dayFromToday(-1));
    await button(filters, 'Show 0 leads').waitFor();
    await filters.getByLabel('Captured up to', { exact: true }).fill(dayFromToday(0));
    await button(filters, 'Show 1 lead').click();
    await gone(filters);
    await assertListed(page, [bo], everyone);

    await openTab(page, 'Contacts');
    await assertListed(page, [zed, emile], everyone);
    await sortBy(page, 'Name');
    await assertListed(page, [emile, zed], everyone);
    await openPerson(page, emile);
    await text(page, 'Hannover Messe 2025 · Lost').waitFor();
  });
});
