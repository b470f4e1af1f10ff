import { openFromMore, press, submit } from './auth.js';
import { row, screen } from './people.js';

export const openEvents = (page) => openFromMore(page, 'Events');

/** From Events back to Events. `values` are texts by field label. */
export async function addEvent(page, values) {
  await press(page, 'New event');
  await submit(page, values, 'Save');
  await row(page, values.Name).waitFor();
}

export async function openEvent(page, name) {
  await row(page, name).click();
  await screen(page).getByRole('heading', { name, exact: true }).waitFor();
}
