// Changes that only the server can make: asked about first, and reported as they really ended.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createServerApi } from '@lead-capture/device';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam, PASSWORD } from '../support/server.js';
import { openFromMore, press, submit } from './pages/auth.js';
import { choose, draftsNotice, fillForm, startCapture } from './pages/capture.js';
import { button, eventually, row, screen, sheet, text, toast } from './pages/people.js';
import { openMember, openTeam } from './pages/team.js';

const app = useApp();

/** The server gets the next such request, and the phone never hears its answer. */
const loseAnswer = (page, path, method) =>
  page.route(`**${path}`, async (route) => {
    if (route.request().method() !== method) return route.fallback();
    await route.fetch();
    await route.abort();
    return page.unroute(`**${path}`);
  });

test('Team asks before a role takes something away, and stays current', { skip }, async (t) => {
  const { organiser, otto, mona, sam, tess } = await createTeam(app.server, {
    otto: { role: 'organiser' },
    mona: { role: 'manager' },
    sam: { manager: 'mona' },
    tess: {},
  });
  const samsPage = await app.open(t, sam);
  await startCapture(samsPage, 'Manual entry');
  await fillForm(samsPage, { 'First name': 'Badge' });
  await button(samsPage, 'Back').click();
  await draftsNotice(samsPage).waitFor();
  await button(samsPage, 'Back').click();
  await openFromMore(samsPage, 'Sync now');
  await openFromMore(samsPage, 'Sign out');
  await sheet(samsPage, 'Sign out?').getByText('1 draft').waitFor();
  await eventually(async () => {
    const { members } = await organiser.api.team();
    assert.equal(members.find(({ id }) => id === sam.member.id).unfinished.drafts, 1);
  });

  const page = await app.open(t, organiser);
  await openTeam(page);
  await row(page, 'Olga Organiser (you)').getByText('Synced just now').waitFor();
  await row(page, 'Sam').getByText('1 draft').waitFor();

  const { invite_code } = await otto.api.renewInviteCode();
  await text(page, invite_code).waitFor();

  await openMember(page, 'Mona');
  await choose(page, 'Role', /^Staff/);
  const demotion = sheet(page, 'Change Mona to staff?');
  await demotion.getByText('Sam will have no manager.').waitFor();
  await assertAccessible(page);
  await button(demotion, 'Cancel').click();
  await choose(page, 'Role', /^Organiser/);
  await button(sheet(page, 'Make Mona an organiser?'), 'Make organiser').click();
  await button(page, 'Role: Organiser').waitFor();
  const { members } = await organiser.api.team();
  assert.equal(members.find(({ id }) => id === sam.member.id).manager_id, mona.member.id);
  await press(page, 'Back');

  await tess.api.changeProfile({ display_name: 'sam' });
  await row(page, `sam (${tess.email})`).waitFor();
  await openMember(page, `Sam (${sam.email})`);
  await press(page, 'Remove from team');
  await sheet(page, /^Remove Sam/)
    .getByText('Their phone then held 1 draft')
    .waitFor();
});

test("a new name for the organisation keeps a colleague's new currency", { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const page = await app.open(t, organiser);
  await openFromMore(page, 'Organisation');
  await screen(page).getByLabel('Organisation name').waitFor();
  await organiser.api.changeOrganisation({ currency: 'SEK' });
  await submit(page, { 'Organisation name': 'Oak AB' }, 'Save');
  await toast(page, 'Organisation saved').waitFor();
  const { name, currency } = (await organiser.api.account()).organisation;
  assert.deepEqual([name, currency], ['Oak AB', 'SEK']);
});

test('a lost answer ends in the true outcome, or says that it is unknown', { skip }, async (t) => {
  const { sam } = await createTeam(app.server, { sam: {} });
  const page = await app.open(t, sam);
  await openFromMore(page, 'Sam');
  await loseAnswer(page, '/account', 'PATCH');
  await submit(page, { 'Your name': 'Sam Oak' }, 'Save');
  await toast(page, 'may or may not have been made').waitFor();
  await press(page, 'Save');
  await toast(page, 'Profile saved').waitFor();

  await openFromMore(page, 'Change password');
  await loseAnswer(page, '/account/password', 'POST');
  const password = 'a fresh password';
  await submit(page, { 'Current password': PASSWORD, 'New password': password }, 'Save');
  await toast(page, 'Password changed').waitFor();

  const { serverUrl, email } = sam;
  const session = await createServerApi({ serverUrl }).signIn({ email, password });
  const secondPhone = await app.open(t, { ...sam, ...session });
  await text(secondPhone, 'No leads yet').waitFor();
  await openFromMore(page, 'Delete account');
  await loseAnswer(page, '/account', 'DELETE');
  await button(sheet(page, 'Delete your account?'), 'Delete account').click();
  await toast(page, 'Your account was deleted').waitFor();
  await text(secondPhone, 'Your account was deleted').waitFor();
});
