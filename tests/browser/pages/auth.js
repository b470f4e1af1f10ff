// Getting into the app and out of it.
import { PASSWORD } from '../../support/server.js';
import { button, openTab, screen, sheet } from './people.js';

export const input = (page, name) => screen(page).getByRole('textbox', { name, exact: true });
export const press = (page, name) => button(screen(page), name).click();
export const waitForHome = (page) => page.getByRole('tab', { name: 'Leads' }).waitFor();

/** Fills in `values` by field label, then presses the button `name`. */
export async function submit(page, values, name) {
  for (const [label, text] of Object.entries(values)) await input(page, label).fill(text);
  await press(page, name);
}

export const signIn = (page, email, password = PASSWORD) =>
  submit(page, { 'E-mail': email, Password: password }, 'Sign in');

/** From Sign in to Create or Join Organisation. */
export async function signUp(page, name, email) {
  await press(page, 'Create an account');
  await submit(page, { 'Your name': name, 'E-mail': email, Password: PASSWORD }, 'Sign up');
  await page.getByRole('radio', { name: 'Join' }).waitFor();
}

export async function createOrganisation(page, name) {
  await submit(page, { 'Organisation name': name }, 'Create organisation');
  await waitForHome(page);
}

export async function joinOrganisation(page, code) {
  await page.getByRole('radio', { name: 'Join' }).click();
  await submit(page, { 'Invite code': code }, 'Join organisation');
  await waitForHome(page);
}

/** From a tab, presses the row of More whose name starts with `title`. */
export async function openFromMore(page, title) {
  await openTab(page, 'More');
  await screen(page)
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .click();
}

export async function signOut(page) {
  await openFromMore(page, 'Sign out');
  await button(sheet(page, 'Sign out?'), 'Sign out').click();
  await button(page, 'Create an account').waitFor();
}
