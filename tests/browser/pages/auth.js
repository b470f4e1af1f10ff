// Getting into the app and out of it.
import { PASSWORD } from '../../support/server.js';
import { fillForm } from './capture.js';
import { button, openTab, screen, sheet } from './people.js';

export const press = (page, name) => button(screen(page), name).click();
export const waitForHome = (page) => page.getByRole('tab', { name: 'Leads' }).waitFor();

export async function submit(page, values, buttonName) {
  await fillForm(page, values);
  await press(page, buttonName);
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
