// The lead and contact screens as a user sees them, and the records that their tests start from.
import assert from 'node:assert/strict';
import { openPhone } from '../../support/phone.js';

/** The screen in front. Those beneath it stay in the page, hidden from assistive technology. */
export const screen = (page) => page.getByRole('main');
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const text = (page, words) => screen(page).getByText(words, { exact: true });
export const sheet = (page, name) => page.getByRole('dialog', { name });
export const toast = (page, words) => page.getByRole('alert').filter({ hasText: words });
export const gone = (locator) => locator.waitFor({ state: 'hidden' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const row = (page, name) =>
  screen(page)
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) });

/** The listed ones of `names`, from the top. The list reuses its rows, so their DOM order is no guide. */
async function listedNames(page, names) {
  const found = [];
  for (const name of names) {
    const tops = await row(page, name).evaluateAll((rows) =>
      rows.map((element) => element.getBoundingClientRect().top),
    );
    found.push(...tops.map((top) => ({ name, top })));
  }
  return found.sort((a, b) => a.top - b.top).map(({ name }) => name);
}

/** Repeats `check` until it passes, and throws its last failure when time is up. */
export async function eventually(check) {
  const deadline = Date.now() + 45_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}

/** Waits until, of everyone in `among`, the list shows just `expected`, in that order. */
export const assertListed = (page, expected, among) =>
  eventually(async () => assert.deepEqual(await listedNames(page, among), expected));

export async function openPerson(page, name) {
  await row(page, name).click();
  await screen(page).getByRole('heading', { name, exact: true }).waitFor();
}

/** With a finger, on the avatar. */
export async function longPress(page, name) {
  await row(page, name).hover();
  const { x, y } = await row(page, name).boundingBox();
  const input = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: x + 34, y: y + 34 }]);
  await screen(page).getByRole('heading', { name: '1 selected' }).waitFor();
  await touch('touchEnd', []);
}

export async function toggleFilters(page, ...labels) {
  await screen(page)
    .getByRole('button', { name: /^Filter/ })
    .click();
  const filters = sheet(page, /^Filter/);
  for (const name of labels) await filters.getByRole('checkbox', { name, exact: true }).click();
  await filters.getByRole('button', { name: /^Show \d/ }).click();
  await gone(filters);
}

export const statusPill = (page, status) => button(screen(page), `Status: ${status}`);

export async function changeStatus(page, move) {
  await button(screen(page), 'Change status').click();
  await sheet(page, 'Change status')
    .getByRole('button', { name: new RegExp(`^${move}`) })
    .click();
  await gone(sheet(page, 'Change status'));
}

export async function markWon(page, amount) {
  await changeStatus(page, 'Won');
  const won = sheet(page, 'Mark as won');
  await won.getByLabel('Deal value').pressSequentially(amount);
  await button(won, 'Mark as won').click();
  await gone(won);
}

export async function reassign(page, name) {
  await button(screen(page), 'Reassign').click();
  await sheet(page, 'Assign to').getByRole('radio', { name }).click();
  await gone(sheet(page, 'Assign to'));
}

/** Opens Convert to Contact and enters the deal value. Gives the sheet. */
export async function startConverting(page, amount) {
  await button(screen(page), 'Convert to Contact').click();
  const converting = sheet(page, 'Convert to Contact');
  await converting.getByLabel('Deal value').fill(amount);
  return converting;
}

export async function logFollowUp(page, { type = 'Call', outcome, nextDate }) {
  await button(screen(page), 'Log follow-up').click();
  await screen(page).getByRole('radio', { name: type }).click();
  await screen(page).getByLabel('Outcome').fill(outcome);
  if (nextDate) await screen(page).getByLabel('Next follow-up', { exact: true }).fill(nextDate);
  await button(screen(page), 'Save').click();
  await button(screen(page), 'Log follow-up').waitFor();
}

/** The calendar day `offset` days from today, where the test phones are. */
export function dayFromToday(offset, timeZone = 'Europe/London') {
  const today = new Date(new Date().toLocaleDateString('en-CA', { timeZone }));
  today.setUTCDate(today.getUTCDate() + offset);
  return today.toISOString().slice(0, 10);
}

/** Another phone of `account`, online, to set records up with and to read what the server has. */
export async function otherPhone(t, account) {
  const phone = await openPhone(account);
  t.after(() => phone.close());
  await phone.sync.setOnline(true);
  let lastCapture = 0;

  async function add(kind, name, values, options) {
    const [first_name, last_name] = name.split(' ');
    const email = `${name.toLowerCase().replace(/[^a-z0-9]+/g, '.')}@sample.example`;
    // Lists sort by the time of capture, so no two records may share one.
    await eventually(() => assert.ok(Date.now() > lastCapture));
    const record = await phone.people.create(
      { kind, first_name, last_name, email, ...values },
      options,
    );
    lastCapture = Date.now();
    return record;
  }

  async function settle() {
    await phone.sync.now();
    await phone.sync.idle();
  }

  return {
    ...phone,
    settle,
    addLead: (...args) => add('lead', ...args),
    addContact: (...args) => add('contact', ...args),
    addEvent: (name, values) =>
      phone.events.create({
        name,
        start_date: dayFromToday(0),
        end_date: dayFromToday(0),
        currency: 'EUR',
        ...values,
      }),
    /** Waits until the server has `count` leads that `counts`. Gives those leads. */
    waitForLeads: (count, counts = () => true) =>
      eventually(async () => {
        await settle();
        const leads = (await phone.people.list({ kind: 'lead' })).filter(counts);
        assert.equal(leads.length, count);
        return leads;
      }),
    /** Waits until the server's record has `expected` among its values. Gives the record. */
    assertStored: (id, expected) =>
      eventually(async () => {
        await settle();
        const record = await phone.people.get(id);
        assert.deepEqual(record, { ...record, ...expected });
        return record;
      }),
  };
}
