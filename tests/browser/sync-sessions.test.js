// What becomes of unsent work when its author's session ends.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam, PASSWORD } from '../support/server.js';
import {
  createOrganisation,
  openFromMore,
  press,
  signIn,
  signOut,
  submit,
  waitForHome,
} from './pages/auth.js';
import { captureByHand, field, fillForm, startCapture } from './pages/capture.js';
import {
  button,
  eventually,
  gone,
  openTab,
  otherPhone,
  openPerson,
  row,
  sheet,
  text,
  toast,
} from './pages/people.js';
import { assertServerHas, banner, isStoredInBrowser, unsentItem } from './pages/sync.js';

const app = useApp();

/** Sam's phone, offline, with one lead in its outbox. */
async function samWithUnsentLead(t) {
  const team = await createTeam(app.server, { sam: {}, tara: {} });
  const page = await app.open(t, team.sam);
  await waitForHome(page);
  await page.context().setOffline(true);
  await captureByHand(page, { 'First name': 'Ada', Phone: '020 7946 0001', Notes: 'Hall 4' });
  await banner(page, '1 pending').waitFor();
  return { ...team, page, olgasPhone: await otherPhone(t, team.organiser) };
}

test('after an expiry the user captures on, signs in and loses nothing', { skip }, async (t) => {
  const { page, sam, olgasPhone } = await samWithUnsentLead(t);
  await sam.api.signOut();
  await page.context().setOffline(false);
  await text(page, 'Your session has ended').waitFor();
  assert.equal(await field(page, 'E-mail').inputValue(), sam.email);
  await assertAccessible(page);

  await press(page, 'Keep capturing offline');
  await text(page, '1 unsent change on this phone').waitFor();
  assert.equal(await page.getByText(/Ada|Leads|More/).count(), 0);
  await assertAccessible(page);
  await press(page, 'Capture');
  await press(page, 'Manual entry');
  await submit(page, { 'First name': 'Ben', Phone: '020 7946 0002' }, 'Save');
  await toast(page, 'Ben saved').waitFor();
  await page.reload();
  await text(page, '2 unsent changes on this phone').waitFor();
  await press(page, 'Sign in');
  await assertServerHas(olgasPhone, []);

  await submit(page, { Password: PASSWORD }, 'Sign in');
  await row(page, 'Ben').waitFor();
  await assertServerHas(olgasPhone, ['Ada', 'Ben']);
});

test('a follow-up that the session’s end cut off returns after sign-in', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const phone = await otherPhone(t, organiser);
  await phone.addLead('Ada Archer');
  await phone.settle();
  const page = await app.open(t, organiser);
  await openPerson(page, 'Ada Archer');
  await press(page, 'Log follow-up');
  await field(page, 'Outcome').fill('Wants 40 pallets');
  await eventually(async () => assert.ok(await isStoredInBrowser(page, 'Wants 40 pallets')));
  await organiser.api.signOut();

  await submit(page, { Password: PASSWORD }, 'Sign in');
  await eventually(async () =>
    assert.equal(await field(page, 'Outcome').inputValue(), 'Wants 40 pallets'),
  );
  await press(page, 'Save');
  await toast(page, 'Call logged').waitFor();
  await page.reload();
  await openPerson(page, 'Ada Archer');
  await text(page, 'Wants 40 pallets').waitFor();
});

test(
  'the next account on the phone neither sees nor sends the first one’s work',
  { skip },
  async (t) => {
    const { page, sam, tara, olgasPhone } = await samWithUnsentLead(t);
    await openFromMore(page, 'Sign out');
    await sheet(page, 'Sign out?').getByText('1 unsent change').waitFor();
    await assertAccessible(page);
    await button(sheet(page, 'Sign out?'), 'Sign out').click();
    await button(page, 'Create an account').waitFor();
    assert.equal(await button(page, 'Keep capturing offline').count(), 0);
    assert.equal(await page.getByText('Ada').count(), 0);

    await page.context().setOffline(false);
    await signIn(page, tara.email);
    await text(page, 'No leads yet').waitFor();
    await openTab(page, 'More');
    await text(page, 'Up to date').waitFor();
    assert.equal(await page.getByText(/Ada|unsent/).count(), 0);
    await assertServerHas(olgasPhone, []);

    await signOut(page);
    await signIn(page, sam.email);
    await row(page, 'Ada').waitFor();
    await assertServerHas(olgasPhone, ['Ada']);
  },
);

test('a removed member reads what they never sent only after signing in', { skip }, async (t) => {
  const { page, organiser, sam, olgasPhone } = await samWithUnsentLead(t);
  await startCapture(page, 'Manual entry');
  await fillForm(page, { Company: 'Half Typed Ltd' });
  await eventually(async () => assert.ok(await isStoredInBrowser(page, 'Half Typed Ltd')));
  await organiser.api.dismissMember(sam.member.id);
  await page.context().setOffline(false);
  await text(page, 'You were removed from Sample Ltd').waitFor();
  assert.equal(await button(page, 'Keep capturing offline').count(), 0);

  await text(page, /Sign in to read what you typed/).waitFor();
  assert.equal(await banner(page, 'unsent change').count(), 0);

  await submit(page, { Password: PASSWORD }, 'Sign in');
  await banner(page, /2 unsent changes.*no longer a member of Sample Ltd/).click();
  assert.match(await unsentItem(page, 'Ada').innerText(), /Phone: 020 7946 0001\nNotes: Hall 4/);
  await unsentItem(page, 'Draft').getByText('Company: Half Typed Ltd').waitFor();
  await assertAccessible(page);
  await press(page, 'Back');

  await createOrganisation(page, 'Sam’s Own');
  await text(page, 'No leads yet').waitFor();
  await openFromMore(page, '2 unsent changes');
  await press(page, 'Discard all');
  await button(sheet(page, 'Discard 2 changes?'), 'Discard all').click();
  await text(page, 'Nothing is left on this phone').waitFor();
  await press(page, 'Back');
  await gone(banner(page, 'unsent change'));
  await assertServerHas(olgasPhone, []);
});

test(
  'with nothing unsent, a removed member keeps none of the team’s records',
  { skip },
  async (t) => {
    const { organiser, sam } = await createTeam(app.server, { sam: {} });
    const phone = await otherPhone(t, organiser);
    await phone.addLead('Ada Quillfeather', { assignee_id: sam.member.id });
    await phone.settle();
    const page = await app.open(t, sam);
    await row(page, 'Ada Quillfeather').waitFor();
    assert.ok(await isStoredInBrowser(page, 'Quillfeather'));

    await organiser.api.dismissMember(sam.member.id);
    await eventually(async () =>
      assert.equal(await isStoredInBrowser(page, 'Quillfeather'), false),
    );
  },
);
