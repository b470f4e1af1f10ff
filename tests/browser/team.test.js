import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import { press, submit, waitForHome } from './pages/auth.js';
import { choose } from './pages/capture.js';
import {
  button,
  gone,
  openTab,
  otherPhone,
  row,
  screen,
  sheet,
  text,
  toast,
} from './pages/people.js';
import { openEventReport } from './pages/reports.js';
import { inviteCode, openMember, openTeam, readCode } from './pages/team.js';

const app = useApp();

const serverMember = async ({ api }, { member }) =>
  (await api.team()).members.find(({ id }) => id === member.id);

test('an organiser shares and renews the code, and arranges the team', { skip }, async (t) => {
  const { organiser, mona, sam } = await createTeam(app.server, { mona: {}, sam: {} });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await app.open(t, organiser, { permissions });
  await openTeam(page);
  await row(page, 'Sam').getByText('No manager').waitFor();
  await row(page, 'Sam').getByText('Never synced').waitFor();
  assert.equal(await inviteCode(page), organiser.organisation.invite_code);
  await assertAccessible(page);

  await press(page, 'Renew code');
  await button(sheet(page, 'Renew the invite code?'), 'Renew code').click();
  await toast(page, 'Invite code renewed').waitFor();
  const { invite_code } = await organiser.api.team();
  assert.notEqual(invite_code, organiser.organisation.invite_code);
  await press(page, 'Share invitation');
  await toast(page, 'Invitation copied').waitFor();
  assert.equal(
    await page.evaluate(() => navigator.clipboard.readText()),
    `Join Sample Ltd on Lead Capture: ${app.server.url}/#invite=${invite_code}\nServer address: ${app.server.url}\nInvite code: ${invite_code}`,
  );

  await openMember(page, 'Mona');
  await choose(page, 'Role', /^Manager/);
  await button(page, 'Role: Manager').waitFor();
  await assertAccessible(page);
  await press(page, 'Back');
  await openMember(page, 'Sam');
  await choose(page, 'Reports to', 'Mona');
  await button(page, 'Reports to: Mona').waitFor();
  assert.equal((await serverMember(organiser, sam)).manager_id, mona.member.id);
  await press(page, 'Back');
  await row(page, 'Sam').getByText('Reports to Mona').waitFor();

  await openMember(page, 'Mona');
  await press(page, 'Remove from team');
  await sheet(page, 'Remove Mona?').getByText('Ask them to sync first').waitFor();
  await assertAccessible(page);
  await button(sheet(page, 'Remove Mona?'), 'Remove').click();
  await row(page, 'Sam').getByText('No manager').waitFor();
  await gone(row(page, 'Mona'));
  assert.equal((await serverMember(organiser, mona)).active, false);

  await page.context().setOffline(true);
  await text(page, 'You are offline. Changes here need a connection.').waitFor();
  await openMember(page, 'Sam');
  assert.ok(await button(page, 'Role: Staff').isDisabled());
  assert.ok(await button(page, 'Remove from team').isDisabled());
});

test('a one-time code from an organiser sets a new password', { skip }, async (t) => {
  const { organiser, sam } = await createTeam(app.server, { sam: {} });
  const page = await app.open(t, organiser);
  await openTeam(page);
  await openMember(page, 'Sam');
  await press(page, 'Give a password code');
  const code = await readCode(sheet(page, 'Password code'));

  const phone = await app.open(t);
  await press(phone, 'Forgotten your password?');
  const values = { 'E-mail': sam.email, 'New password': 'a fresh password' };
  await submit(phone, { ...values, 'Password code': 'AAAAAAAA' }, 'Set password');
  await screen(phone).getByText('This code is wrong').waitFor();
  await assertAccessible(phone);
  await submit(phone, { 'Password code': code.toLowerCase() }, 'Set password');
  await waitForHome(phone);

  await openTeam(phone);
  await text(phone, 'Olga Organiser').waitFor();
  assert.equal(await phone.getByText('Invite code').count(), 0);
  assert.equal(await row(phone, 'Olga Organiser').count(), 0);
});

test('the only organiser cannot step down, and one of two can', { skip }, async (t) => {
  const { organiser, mona } = await createTeam(app.server, { mona: {} });
  const page = await app.open(t, organiser);
  await openTeam(page);
  await openMember(page, 'Olga Organiser (you)');
  async function stepDown() {
    await choose(page, 'Role', /^Staff/);
    await button(sheet(page, 'Stop being an organiser?'), 'Change my role').click();
  }
  await stepDown();
  await toast(page, 'Make someone else an organiser first.').waitFor();

  await organiser.api.changeMember(mona.member.id, { role: 'organiser' });
  await stepDown();
  await screen(page).getByRole('heading', { name: 'Team', exact: true }).waitFor();
  await text(page, 'Staff').waitFor();
  assert.equal(await page.getByText('Invite code').count(), 0);
});

test('a role change while the app is open leaves no dead screen', { skip }, async (t) => {
  const { organiser, mona } = await createTeam(app.server, { mona: { role: 'manager' } });
  const phone = await otherPhone(t, organiser);
  await phone.addEvent('Spring Fair');
  await phone.settle();
  const page = await app.open(t, mona);
  await openTab(page, 'Reports');
  await press(page, 'Events');
  await openEventReport(page, 'Spring Fair');
  await screen(page).getByText('covers your team only').waitFor();

  await organiser.api.changeMember(mona.member.id, { role: 'staff' });
  await press(page, 'Go back');
  await text(page, 'Your leads').waitFor();
  assert.equal(await row(page, 'Event report').count(), 0);
  await press(page, 'Back');
  await press(page, 'Back');
  await text(page, 'No leads yet').waitFor();
  assert.equal(await page.getByRole('tab', { name: 'Reports' }).count(), 0);

  await organiser.api.changeMember(mona.member.id, { role: 'manager' });
  await openTab(page, 'Reports');
  await text(page, 'No leads to report on').waitFor();
});
