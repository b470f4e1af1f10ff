import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam, PASSWORD } from '../support/server.js';
import {
  createOrganisation,
  joinOrganisation,
  press,
  signIn,
  signOut,
  signUp,
  submit,
  waitForHome,
} from './pages/auth.js';
import { choose, field } from './pages/capture.js';
import { button, openTab, screen, text } from './pages/people.js';

const app = useApp();

test(
  'a new organisation starts from the phone’s region, and its currency follows the country',
  { skip },
  async (t) => {
    const page = await app.open(t, null, { locale: 'de-CH' });
    await text(page, app.server.url).waitFor();
    await assertAccessible(page);

    await signUp(page, 'Nora Neu', ' Nora@Team.example ');
    await button(page, 'Country: Switzerland').waitFor();
    await button(page, 'Currency: Swiss Franc (CHF)').waitFor();
    await assertAccessible(page);
    await choose(page, 'Country', 'Austria');
    await button(page, 'Currency: Euro (EUR)').waitFor();
    await createOrganisation(page, 'Neu GmbH');

    await openTab(page, 'More');
    await text(page, 'Austria · EUR').waitFor();
  },
);

test(
  'sign-up checks its fields, and an invite code is read as people type it',
  { skip },
  async (t) => {
    const { organiser } = await createTeam(app.server);
    const page = await app.open(t);
    await press(page, 'Create an account');
    await submit(page, { 'E-mail': 'nobody', Password: 'short' }, 'Sign up');
    await text(page, 'Enter your name.').waitFor();
    await text(page, 'Use at least 8 characters.').waitFor();
    await assertAccessible(page);
    const taken = { 'Your name': 'Sam', 'E-mail': organiser.email, Password: PASSWORD };
    await submit(page, taken, 'Sign up');
    await screen(page).getByText('already has an account').waitFor();
    await press(page, 'Back');

    await signUp(page, 'Sam Staff', 'sam@team.example');
    await page.getByRole('radio', { name: 'Join' }).click();
    await submit(page, { 'Invite code': 'AAAAAAAA' }, 'Join organisation');
    await screen(page).getByText('No organisation has this invite code').waitFor();
    const code = organiser.organisation.invite_code.toLowerCase();
    await joinOrganisation(page, ` ${code.slice(0, 4)}-${code.slice(4)} `);
  },
);

test(
  'sign-in reads the server address as typed, and sends no password to a stranger',
  { skip },
  async (t) => {
    const { organiser } = await createTeam(app.server);
    const page = await app.open(t);
    const asked = [];
    await page.route(/crm\.sample\.example/, (route) => {
      asked.push(route.request().url());
      return route.fulfill({ body: 'Hall Wi-Fi', headers: { 'Access-Control-Allow-Origin': '*' } });
    });

    await press(page, 'Change server');
    await field(page, 'Server address').fill('https://');
    await signIn(page, organiser.email);
    await screen(page).getByText('Enter your team’s server').waitFor();

    await field(page, 'Server address').fill(' CRM.sample.example/ ');
    await press(page, 'Sign in');
    await screen(page)
      .getByText('No Lead Capture server answered at https://crm.sample.example.')
      .waitFor();
    assert.deepEqual(asked, ['https://crm.sample.example/health']);

    await field(page, 'Server address').fill(` ${new URL(app.server.url).host}/ `);
    await signIn(page, organiser.email, 'not the password');
    await text(page, 'The e-mail address or the password is wrong.').waitFor();
    await assertAccessible(page);
    await signIn(page, organiser.email.toUpperCase());
    await waitForHome(page);

    await page.reload();
    await signOut(page);
    await text(page, app.server.url).waitFor();
    assert.equal(await field(page, 'E-mail').inputValue(), '');
  },
);

test(
  'creating an organisation goes through when the first answer was lost',
  { skip },
  async (t) => {
    const page = await app.open(t);
    await signUp(page, 'Lou Lost', 'lou@team.example');
    await page.route('**/orgs', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await submit(page, { 'Organisation name': 'Twice Ltd' }, 'Create organisation');
    await text(page, 'The server cannot be reached.').waitFor();
    await press(page, 'Create organisation');
    await waitForHome(page);
  },
);
