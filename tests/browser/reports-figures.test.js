// A report's figures are current or say that they are not, and each count opens its leads.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import { press, submit } from './pages/auth.js';
import { choose } from './pages/capture.js';
import { openEvent, openEvents } from './pages/events.js';
import {
  assertListed,
  button,
  dayFromToday,
  eventually,
  openPerson,
  openTab,
  otherPhone,
  screen,
  text,
} from './pages/people.js';
import { assertFigures, openEventReport } from './pages/reports.js';

const app = useApp();

const DAY_MS = 24 * 60 * 60 * 1000;
const chooseRange = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test(
  'each count opens its leads, and a former member keeps their captures',
  { skip },
  async (t) => {
    const { organiser, mona, sam } = await createTeam(app.server, {
      mona: { role: 'manager' },
      sam: { manager: 'mona' },
    });
    await mona.api.changeProfile({ display_name: 'Mona'.repeat(20) });
    const olgasPhone = await otherPhone(t, organiser);
    const event = await olgasPhone.addEvent('Spring Fair', { cost_cents: 90_000 });
    await olgasPhone.settle();
    const [samsPhone, monasPhone] = [await otherPhone(t, sam), await otherPhone(t, mona)];
    const atFair = { event_id: event.id, phone: '020 7946 0123' };
    await samsPhone.addLead('Ada Archer', { ...atFair, status: 'won', deal_value_cents: 700_000 });
    await samsPhone.settle();
    await monasPhone.addLead('Ben Baker', { ...atFair, interest: 'hot' });
    await monasPhone.settle();
    const old = {
      id: crypto.randomUUID(),
      kind: 'lead',
      first_name: 'Cleo',
      phone: '020 7946 0999',
    };
    const payload = { ...old, created_at: new Date(Date.now() - 10 * DAY_MS) };
    await mona.api.push([{ id: crypto.randomUUID(), table: 'people', op: 'insert', payload }]);
    await sam.api.deleteAccount();

    const page = await app.open(t, mona, { viewport: { width: 320, height: 640 } });
    async function assertOpens(figure, names) {
      await button(screen(page), figure).click();
      await assertListed(page, names, ['Ben Baker', 'Ada Archer', 'Cleo']);
      await openTab(page, 'Reports');
    }
    const openReport = () => press(page, 'Events').then(() => openEventReport(page, 'Spring Fair'));

    await openTab(page, 'Reports');
    await assertOpens('New: 2, 67%', ['Ben Baker', 'Cleo']);
    await chooseRange(page, 'Week');
    await assertOpens('New: 1, 50%', ['Ben Baker']);
    await assertOpens('Leads: 2', ['Ben Baker', 'Ada Archer']);
    await assertOpens(/^1 possible duplicate/, ['Ben Baker']);

    await openReport();
    await assertFigures(page, 'Won value: €7,000.00', 'Cost per lead: €450.00');
    const longName = button(screen(page), /^MonaMona/);
    const [figure, card] = [
      await longName.getByText('50%').boundingBox(),
      await longName.boundingBox(),
    ];
    assert.ok(figure.x + figure.width <= card.x + card.width && card.x + card.width <= 320);
    await assertAccessible(page);
    await assertOpens('Not rated: 1, 50%', ['Ada Archer']);
    await openReport();
    await assertOpens('Former member: 1, 50%', ['Ada Archer']);
    await openTab(page, 'Leads');
    await openPerson(page, 'Ada Archer');
    await screen(page)
      .getByText(/Former member/i)
      .first()
      .waitFor();
  },
);

test('slow figures still move, and old ones name their own day', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const phone = await otherPhone(t, organiser);
  await phone.addLead('Lead 0');
  await phone.settle();
  const page = await app.open(t, organiser);
  await openTab(page, 'Reports');
  await chooseRange(page, 'Today');
  await assertFigures(page, 'Leads: 1');

  // Leads arrive faster than reports answer, and go on until the figure has moved.
  await page.route('**/reports/**', (route) => sleep(1500).then(() => route.continue()));
  let count = 1;
  await eventually(async () => {
    await phone.addLead(`Lead ${count++}`);
    await sleep(300);
    assert.equal(await button(screen(page), 'Leads: 1').count(), 0);
  });
  await assertFigures(page, `Leads: ${count}`);
  await page.unrouteAll({ behavior: 'wait' });

  const caption = () => screen(page).getByText(/^Leads captured on /);
  const [day] = (await caption().textContent()).split(',');
  await page.context().setOffline(true);
  await page.clock.setFixedTime(Date.now() + DAY_MS);
  await chooseRange(page, 'All');
  await chooseRange(page, 'Today');
  await text(page, `${day}, as they stood then`).waitFor();
});

test('an event’s creator may stay at home, and a new currency warns', { skip }, async (t) => {
  const { organiser, sam } = await createTeam(app.server, { sam: {} });
  const phone = await otherPhone(t, organiser);
  const page = await app.open(t, organiser);
  await openEvents(page);
  await press(page, 'New event');
  for (const name of ['Sam', 'Olga Organiser']) await page.getByRole('checkbox', { name }).click();
  await submit(page, { Name: 'Spring Fair' }, 'Save');
  const event = await eventually(async () => {
    await phone.settle();
    const [stored] = await phone.events.list();
    assert.deepEqual([stored.member_ids, stored.start_date], [[sam.member.id], dayFromToday(0)]);
    return stored;
  });

  await phone.addLead('Ada Archer', { event_id: event.id, status: 'won', deal_value_cents: 500 });
  await openEvent(page, 'Spring Fair');
  await press(page, 'Edit');
  await choose(page, 'Currency', 'SEK');
  await text(page, 'ROI would leave out 1 win in EUR').waitFor();
});
