import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createServerApi } from '@lead-capture/device';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam, PASSWORD } from '../support/server.js';
import { openFromMore, press, submit } from './pages/auth.js';
import { choose } from './pages/capture.js';
import { button, openTab, otherPhone, row, sheet, text, toast } from './pages/people.js';
import { isStoredInBrowser } from './pages/sync.js';

const app = useApp();

const signInByApi = ({ serverUrl, email }, password = PASSWORD) =>
  createServerApi({ serverUrl }).signIn({ email, password });

test('More changes the profile, the password and the organisation', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const page = await app.open(t, organiser);
  await openTab(page, 'More');
  await text(page, 'Up to date').waitFor();
  await assertAccessible(page);

  await openFromMore(page, 'Olga Organiser');
  await assertAccessible(page);
  await submit(page, { 'Your name': ' Olga  Oak ' }, 'Save');
  await text(page, 'Olga Oak').waitFor();

  await openFromMore(page, 'Organisation');
  await choose(page, 'Country', 'Sweden');
  await choose(page, 'Currency', 'SEK');
  await assertAccessible(page);
  await submit(page, { 'Organisation name': 'Oak AB' }, 'Save');
  await text(page, 'Sweden · SEK').waitFor();

  await openFromMore(page, 'Change password');
  await submit(page, { 'Current password': 'wrong', 'New password': 'a fresh password' }, 'Save');
  await text(page, 'This is not your current password.').waitFor();
  await assertAccessible(page);
  await page.context().setOffline(true);
  await submit(page, { 'Current password': PASSWORD }, 'Save');
  await toast(page, 'This change needs a connection.').waitFor();
  await page.context().setOffline(false);
  await press(page, 'Save');
  await toast(page, 'Password changed').waitFor();

  const { member, organisation } = await signInByApi(organiser, 'a fresh password');
  assert.deepEqual([member.display_name, organisation.name], ['Olga Oak', 'Oak AB']);
});

test('deleting an account hands its records over and erases the phone', { skip }, async (t) => {
  const { organiser, sam } = await createTeam(app.server, { sam: {} });
  const samsPhone = await otherPhone(t, sam);
  const lead = await samsPhone.addLead('Ada Quillfeather');
  await samsPhone.settle();
  const page = await app.open(t, sam);
  await row(page, 'Ada Quillfeather').waitFor();
  assert.ok(await isStoredInBrowser(page, 'Quillfeather'));

  await openFromMore(page, 'Delete account');
  const question = sheet(page, 'Delete your account?');
  await question.getByText('go to an organiser').waitFor();
  await assertAccessible(page);
  await button(question, 'Delete account').click();
  await toast(page, 'Your account was deleted').waitFor();

  await button(page, 'Create an account').waitFor();
  assert.equal(await page.getByText('Your session has ended').count(), 0);
  assert.equal(await isStoredInBrowser(page, 'Quillfeather'), false);
  await assert.rejects(signInByApi(sam), { code: 'wrong_password' });
  await (await otherPhone(t, organiser)).assertStored(lead.id, { owner_id: organiser.member.id });
});

test(
  'a sole organiser hands over first, or takes an empty organisation along',
  { skip },
  async (t) => {
    const { organiser, sam } = await createTeam(app.server, { sam: {} });
    const page = await app.open(t, organiser);
    await openTab(page, 'More');
    await text(page, '2 members').waitFor();
    await openFromMore(page, 'Delete account');
    await button(sheet(page, 'Hand over first'), 'Open Team').click();
    await row(page, 'Sam').waitFor();
    await press(page, 'Back');

    await organiser.api.dismissMember(sam.member.id);
    await text(page, '1 member').waitFor();
    await openFromMore(page, 'Delete account');
    const question = sheet(page, 'Delete your account?');
    await question.getByText('Sample Ltd is deleted too').waitFor();
    await button(question, 'Delete account and organisation').click();
    await toast(page, 'Your account was deleted').waitFor();
    await assert.rejects(signInByApi(organiser), { code: 'wrong_password' });
  },
);
