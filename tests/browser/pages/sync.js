// The sync banner, and the items that did not go.
import assert from 'node:assert/strict';
import { button, eventually, gone, screen, sheet } from './people.js';

/** The banner while it says `words`, such as "3 pending". */
export const banner = (page, words) => screen(page).getByRole('button', { name: words });

/** An unsent item's card in More or Sync, by the name of its person or event. */
export const unsentItem = (page, name) => screen(page).getByRole('group', { name });

export async function discard(page, name) {
  await button(unsentItem(page, name), 'Discard').click();
  await button(sheet(page, 'Discard this change?'), 'Discard').click();
  await gone(unsentItem(page, name));
}

/** The phone keeps its network, but sync gets no answer. Gives the function that mends it. */
export async function cutOffSync(page) {
  const isSync = ({ pathname }) => pathname.startsWith('/sync');
  await page.route(isSync, (route) => route.abort());
  return () => page.unroute(isSync);
}

/** Waits until the leads that `otherPhone` gets from the server have just these first names. */
export const assertServerHas = (phone, firstNames) =>
  eventually(async () => {
    await phone.settle();
    const leads = await phone.people.list({ kind: 'lead' });
    assert.deepEqual(leads.map(({ first_name }) => first_name).sort(), firstNames);
  });

/** Whether any file that the page has stored holds `words`. */
export const isStoredInBrowser = (page, words) =>
  page.evaluate(async (wanted) => {
    async function holds(entry) {
      if (entry.kind === 'file') return (await (await entry.getFile()).text()).includes(wanted);
      for await (const child of entry.values()) if (await holds(child)) return true;
      return false;
    }
    return holds(await navigator.storage.getDirectory());
  }, words);
