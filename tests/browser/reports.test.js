import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import { press } from './pages/auth.js';
import { addEvent, openEvents } from './pages/events.js';
import { dayFromToday, gone, openTab, otherPhone, row, screen, text } from './pages/people.js';
import { assertFigures, openEventReport, overdueTile } from './pages/reports.js';

const app = useApp();

async function addWin(phone, name, values, deal) {
  const lead = await phone.addLead(name, values);
  await phone.people.update(lead, { status: 'won', ...deal });
}

test(
  'a manager’s figures cover their team, change live and open the overdue leads',
  { skip },
  async (t) => {
    const { mona, sam, organiser } = await createTeam(app.server, {
      mona: { role: 'manager' },
      sam: { manager: 'mona' },
    });
    const samsPhone = await otherPhone(t, sam);
    const olgasPhone = await otherPhone(t, organiser);
    const lead = await samsPhone.addLead('Ada Archer');
    await olgasPhone.addLead('Ben Baker', { assignee_id: sam.member.id });
    await olgasPhone.addLead('Cleo Outside');
    await Promise.all([samsPhone.settle(), olgasPhone.settle()]);

    const page = await app.open(t, mona);
    await openTab(page, 'Reports');
    await assertFigures(page, 'Leads: 2', 'New: 2, 100%');
    await overdueTile(page, 0).waitFor();
    await assertFigures(page, 'Sam: 1, 50%', 'Unassigned: 1, 50%');

    const call = { type: 'call', outcome: 'Wants a quote', next_date: dayFromToday(-1) };
    await samsPhone.people.logFollowUp(lead.id, call);
    await assertFigures(page, 'Contacted: 1, 50%');
    await assertAccessible(page);
    await overdueTile(page, 1).click();
    await row(page, 'Ada Archer').waitFor();
    await gone(row(page, 'Ben Baker'));
  },
);

test(
  'the range filters by capture date, and offline the last figures stay',
  { skip },
  async (t) => {
    const { organiser } = await createTeam(app.server);
    const tenDaysAgo = () => new Date(Date.now() - 10 * 24 * 60 * 60 * 1000);
    const payload = {
      id: crypto.randomUUID(),
      kind: 'lead',
      first_name: 'Old',
      phone: '020 7946 0123',
    };
    await organiser.api.push([
      {
        id: crypto.randomUUID(),
        table: 'people',
        op: 'insert',
        payload: { ...payload, created_at: tenDaysAgo() },
      },
    ]);
    const phone = await otherPhone(t, organiser);
    await phone.addLead('Ada Archer');
    await phone.settle();

    const page = await app.open(t, organiser);
    const range = (name) => page.getByRole('radio', { name, exact: true }).click();
    await openTab(page, 'Reports');
    await assertFigures(page, 'Leads: 2');
    await range('Week');
    await assertFigures(page, 'Leads: 1');
    await screen(page)
      .getByText(/^Leads captured from /)
      .waitFor();
    await range('Custom');
    await screen(page).getByLabel('To', { exact: true }).fill(dayFromToday(-20));
    await text(page, 'No leads to report on').waitFor();
    await screen(page).getByLabel('To', { exact: true }).fill(dayFromToday(-5));
    await assertFigures(page, 'Leads: 1');
    await assertAccessible(page);

    await page.context().setOffline(true);
    await range('Month');
    await text(page, 'No figures on this phone yet').waitFor();
    await range('All');
    const age = screen(page).getByText(/^Figures from .*\d\d:\d\d$/);
    await age.waitFor();
    await assertFigures(page, 'Leads: 2');
    await page.context().setOffline(false);
    await gone(age);
  },
);

test('an event’s report waits for its sync, and keeps currencies apart', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const phone = await otherPhone(t, organiser);
  const page = await app.open(t, organiser);
  await openEvents(page);
  const stopPushing = (route) => route.abort();
  await page.route('**/sync/push', stopPushing);
  await addEvent(page, { Name: 'Spring Fair', Cost: '1,000.00' });
  await openEventReport(page, 'Spring Fair');
  await text(page, 'This event has not synced yet').waitFor();
  await page.unroute('**/sync/push', stopPushing);
  await assertFigures(page, 'ROI: -100%');

  await phone.settle();
  const [event] = await phone.events.list();
  const atFair = { event_id: event.id, interest: 'hot' };
  await addWin(phone, 'Ada Archer', atFair, { deal_value_cents: 300000 });
  await assertFigures(page, 'ROI: 200%', 'Won: 1', 'Won value: €3,000.00', 'Hot: 1, 100%');

  await addWin(
    phone,
    'Ben Baker',
    { event_id: event.id },
    { deal_value_cents: 50000, deal_currency: 'GBP' },
  );
  await text(page, 'Also won: £500.00').waitFor();
  await assertFigures(page, 'ROI: 200%', 'Leads captured: 2', 'Not rated: 1, 50%');
  assert.equal(await page.getByText('covers your team only').count(), 0);
  await assertAccessible(page);

  await phone.events.update(event, { cost_cents: 0 });
  await assertFigures(page, 'ROI: —');

  for (let step = 0; step < 3; step++) await press(page, 'Back');
  await openTab(page, 'Reports');
  await assertFigures(page, 'Won value in EUR: €3,000.00', 'Won value in GBP: £500.00');
});
