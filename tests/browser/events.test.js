import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import { press, submit } from './pages/auth.js';
import { field } from './pages/capture.js';
import { openEvent, openEvents } from './pages/events.js';
import {
  button,
  dayFromToday,
  eventually,
  otherPhone,
  row,
  screen,
  sheet,
  text,
} from './pages/people.js';
import { banner } from './pages/sync.js';

const app = useApp();

const assertEvent = (phone, expected) =>
  eventually(async () => {
    await phone.settle();
    const [event] = await phone.events.list();
    assert.deepEqual(event, { ...event, ...expected });
    return event;
  });

test('an organiser adds an event offline, edits it and deletes it', { skip }, async (t) => {
  const { organiser, sam } = await createTeam(app.server, { sam: {} });
  const phone = await otherPhone(t, organiser);
  const page = await app.open(t, organiser);
  await openEvents(page);
  await text(page, 'No events yet').waitFor();
  await press(page, 'Add an event');
  await page.getByRole('checkbox', { name: 'Sam' }).click();
  await page.context().setOffline(true);

  await submit(page, { Name: 'X', Cost: 'plenty' }, 'Save');
  await text(page, 'Enter a name of at least 2 characters.').waitFor();
  await screen(page).getByText('cannot be read as one amount').waitFor();
  await assertAccessible(page);
  await press(page, 'Back');
  await button(sheet(page, 'Discard your changes?'), 'Keep editing').click();
  const day = dayFromToday(3);
  await screen(page).getByLabel('Start date', { exact: true }).fill(day);
  await submit(page, { Name: 'Spring Fair', Venue: 'Hall 4', Cost: '1.000,50' }, 'Save');
  await row(page, 'Spring Fair').getByText('Upcoming').waitFor();
  await banner(page, '1 pending').waitFor();
  await assertAccessible(page);

  await page.context().setOffline(false);
  const event = await assertEvent(phone, { cost_cents: 100050, start_date: day, end_date: day });
  assert.deepEqual(new Set(event.member_ids), new Set([organiser.member.id, sam.member.id]));

  await openEvent(page, 'Spring Fair');
  await press(page, 'Edit');
  assert.equal(await field(page, 'Cost').inputValue(), '1000.50');
  await phone.events.update(event, { venue: 'Hall 9' });
  const lead = await phone.addLead('Ada Archer', { event_id: event.id });
  await phone.addLead('Ben Baker', { event_id: event.id });
  await phone.settle();
  await submit(page, { Cost: '2000' }, 'Save');
  await assertEvent(phone, { cost_cents: 200000, venue: 'Hall 9' });
  for (const words of ['€2,000.00', 'Hall 9', '2 leads', 'New 2'])
    await text(page, words).waitFor();
  await assertAccessible(page);

  await press(page, 'Delete event');
  const question = sheet(page, 'Delete Spring Fair?');
  await question.getByText('2 leads will lose this event’s tag').waitFor();
  await button(question, 'Delete').click();
  await text(page, 'No events yet').waitFor();
  await phone.assertStored(lead.id, { event_id: null });
});

test('staff see an event and their own leads at it, and change nothing', { skip }, async (t) => {
  const { organiser, sam } = await createTeam(app.server, { sam: {} });
  const phone = await otherPhone(t, organiser);
  const event = await phone.addEvent('Spring Fair');
  await phone.addLead('Ada Archer', { event_id: event.id, assignee_id: sam.member.id });
  await phone.addLead('Ben Baker', { event_id: event.id });
  await phone.settle();

  const page = await app.open(t, sam);
  await openEvents(page);
  await row(page, 'Spring Fair').getByText('On now').waitFor();
  assert.equal(await button(page, 'New event').count(), 0);
  await openEvent(page, 'Spring Fair');
  assert.equal(await page.getByRole('button', { name: /Edit|Delete|report/ }).count(), 0);
  await row(page, '1 lead').click();
  await row(page, 'Ada Archer').waitFor();
  await screen(page)
    .getByRole('button', { name: /^Remove .*Spring Fair/ })
    .waitFor();
});
