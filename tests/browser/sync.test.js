import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import { press, signIn, submit, waitForHome } from './pages/auth.js';
import { captureByHand } from './pages/capture.js';
import { addEvent, openEvents } from './pages/events.js';
import {
  button,
  changeStatus,
  eventually,
  gone,
  logFollowUp,
  openPerson,
  openTab,
  otherPhone,
  row,
  screen,
  sheet,
  statusPill,
  text,
  toast,
} from './pages/people.js';
import { assertServerHas, banner, cutOffSync, discard, unsentItem } from './pages/sync.js';

const app = useApp();

const ADA = { 'First name': 'Ada', Phone: '020 7946 0001' };
const BEN = { 'First name': 'Ben', Phone: '020 7946 0002' };

/** Sam's phone, offline on the detail of a lead that the organiser assigned to him. */
async function offlineOnAssignedLead(t) {
  const { organiser, sam } = await createTeam(app.server, { sam: {} });
  const phone = await otherPhone(t, organiser);
  const lead = await phone.addLead('Ada Archer', { assignee_id: sam.member.id });
  await phone.settle();
  const page = await app.open(t, sam);
  await openPerson(page, 'Ada Archer');
  await page.context().setOffline(true);
  return { page, phone, lead };
}

test('a full outbox outlasts a restart, and goes when the server answers', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const page = await app.open(t, organiser);
  await waitForHome(page);
  await page.context().setOffline(true);
  await banner(page, 'Offline').waitFor();
  await captureByHand(page, ADA);
  await captureByHand(page, BEN);
  await banner(page, '2 pending').waitFor();

  const mend = await cutOffSync(page);
  await page.context().setOffline(false);
  await page.reload();
  await row(page, 'Ada').waitFor();
  await banner(page, '2 pending').click();
  await text(page, 'Waiting to be sent').waitFor();
  await text(page, 'Ben').waitFor();
  await assertAccessible(page);

  await mend();
  await press(page, 'Sync now');
  await text(page, 'Up to date').waitFor();
  await assertServerHas(await otherPhone(t, organiser), ['Ada', 'Ben']);
  await press(page, 'Back');
  await gone(banner(page, 'pending'));
});

test('a save that is still on its way shows the banner only after a while', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const page = await app.open(t, organiser);
  await openTab(page, 'More');
  await text(page, 'Up to date').waitFor();
  await openEvents(page);
  await press(page, 'New event');
  await page.route('**/sync/push', () => {});
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await submit(page, { Name: 'Spring Fair' }, 'Save');
  await eventually(async () => {
    await page.clock.runFor(10);
    assert.ok(await row(page, 'Spring Fair').isVisible());
  });
  await page.clock.runFor(500);
  assert.equal(await banner(page, 'pending').count(), 0);
  await page.clock.resume();
  await banner(page, '1 pending').waitFor();
});

test('a phone with the wrong date says so, until it is put right', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const page = await app.open(t, organiser);
  await waitForHome(page);
  await page.clock.setSystemTime(Date.now() + 2 * 24 * 3_600_000);
  await page.reload();
  await banner(page, 'Check the date on this phone').click();
  await assertAccessible(page);

  await page.clock.setSystemTime(Date.now());
  await press(page, 'Sync now');
  await text(page, 'Up to date').waitFor();
});

test('after 8 tries an item is failed, with Retry and Discard in More', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const page = await app.open(t, organiser);
  await waitForHome(page);
  const mend = await cutOffSync(page);
  await captureByHand(page, { ...ADA, Notes: 'Wants 40 pallets\nby March' });
  await captureByHand(page, BEN);

  await openTab(page, 'More');
  await eventually(async () => {
    await press(page, 'Sync now');
    assert.ok(await text(page, '2 failed').isVisible());
  });
  const ada = unsentItem(page, 'Ada: New lead');
  assert.match(await ada.innerText(), /cannot be reached[^]*Notes: Wants 40 pallets\nby March/);
  await assertAccessible(page);

  await button(unsentItem(page, 'Ben'), 'Discard').click();
  await button(sheet(page, 'Discard this change?'), 'Keep it').click();
  await gone(sheet(page, 'Discard this change?'));
  await discard(page, 'Ben');
  await openTab(page, 'Leads');
  await gone(row(page, 'Ben'));
  await banner(page, '1 failed').click();

  await button(ada, 'Retry').click();
  await text(page, 'Waiting to be sent').waitFor();
  await mend();
  await press(page, 'Sync now');
  await text(page, 'Up to date').waitFor();
  await assertServerHas(await otherPhone(t, organiser), ['Ada']);
});

test('a 403 takes the record away and leaves what was typed readable', { skip }, async (t) => {
  const { page, phone, lead } = await offlineOnAssignedLead(t);
  await logFollowUp(page, { outcome: 'Call back about <b>40</b> pallets' });
  await press(page, 'Back');
  await phone.people.update(lead, { assignee_id: null });
  await phone.settle();

  await page.context().setOffline(false);
  await toast(page, 'You no longer have access to this record').waitFor();
  await gone(row(page, 'Ada Archer'));
  await banner(page, '1 failed').click();
  const item = unsentItem(page, 'Ada Archer: Follow-up');
  await item.getByText('Outcome: Call back about <b>40</b> pallets').waitFor();
  assert.equal(await button(item, 'Edit').count(), 0);
  await discard(page, 'Ada Archer');
  await text(page, 'Up to date').waitFor();
});

test('a 409 keeps both changes and says so', { skip }, async (t) => {
  const { page, phone, lead } = await offlineOnAssignedLead(t);
  await changeStatus(page, 'Qualified');
  await statusPill(page, 'Qualified').waitFor();
  await phone.people.update(lead, { company: 'Archer Freight' });
  await phone.settle();

  await page.context().setOffline(false);
  await toast(page, 'Ada Archer was changed by someone else too').waitFor();
  await screen(page).getByText('Archer Freight').first().waitFor();
  await phone.assertStored(lead.id, { status: 'qualified', company: 'Archer Freight' });
});

test('a refused item shows its reason, and can be corrected', { skip }, async (t) => {
  const { organiser, mona } = await createTeam(app.server, { mona: { role: 'organiser' } });
  const page = await app.open(t, mona);
  await openEvents(page);
  await page.context().setOffline(true);
  await addEvent(page, { Name: 'Sprng Fair', Cost: '1200' });
  await organiser.api.changeMember(mona.member.id, { role: 'staff' });

  await page.context().setOffline(false);
  await banner(page, '1 failed').click();
  const item = unsentItem(page, 'Sprng Fair: New event');
  await item.getByText('Cost: €1,200.00').waitFor();
  await button(item, 'Retry').click();
  await toast(page, 'Only an organiser can change events.').waitFor();

  await organiser.api.changeMember(mona.member.id, { role: 'organiser' });
  await button(item, 'Edit').click();
  await submit(page, { Name: 'Spring Fair' }, 'Save');
  await text(page, 'Up to date').waitFor();
  const [event] = await (await otherPhone(t, organiser)).events.list();
  assert.deepEqual([event.name, event.cost_cents], ['Spring Fair', 120000]);
});

test('a long first download shows how far it has come', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const phone = await otherPhone(t, organiser);
  for (const name of ['Ada Archer', 'Ben Baker', 'Cleo Cole']) await phone.addLead(name);
  await phone.settle();

  const page = await app.open(t);
  const held = [];
  await page.route(/\/sync\?/, (route) => {
    const url = new URL(route.request().url());
    if (url.searchParams.has('since')) return held.push(route);
    url.searchParams.set('limit', '2');
    return route.continue({ url: url.href });
  });
  await signIn(page, organiser.email);
  await banner(page, 'Downloading 2 records so far').waitFor();

  await eventually(async () => {
    await held.shift()?.continue();
    assert.equal(await banner(page, 'Downloading').count(), 0);
  });
  await text(page, '3 leads').waitFor();
});
