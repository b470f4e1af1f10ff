import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip as skip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import { runSql } from '../support/serverRows.js';
import { field } from './pages/capture.js';
import {
  button,
  markWon,
  openPerson,
  otherPhone,
  screen,
  statusPill,
  text,
  toast,
} from './pages/people.js';

const app = useApp();

test('a win that meets a lost lead keeps its amount in the form', { skip }, async (t) => {
  const { organiser } = await createTeam(app.server);
  const phone = await otherPhone(t, organiser);
  const lead = await phone.addLead('Noor Halvorsen');
  const page = await app.open(t, organiser);
  await openPerson(page, 'Noor Halvorsen');
  await page.context().setOffline(true);
  await markWon(page, '5000');
  await phone.people.update(lead, { status: 'lost' });
  await phone.sync.now();
  await page.context().setOffline(false);

  await screen(page)
    .getByText(/^A change to this record could not be sent/)
    .click();
  await button(screen(page), 'Edit').click();
  assert.match(await field(page, 'Deal value').inputValue(), /^5,?000/);
  await button(page, 'Save').click();
  await toast(page, 'This lead is already lost. Reopen it first.').waitFor();
});

test(
  'the timeline tells of displaced values, and of an entry that is new to it',
  { skip },
  async (t) => {
    const { organiser } = await createTeam(app.server);
    const phone = await otherPhone(t, organiser);
    const stale = await phone.addLead('Noor Halvorsen');
    await phone.people.update(stale, {
      job_title: 'Buyer',
      status: 'won',
      deal_value_cents: 500_000,
    });
    await phone.people.update(stale, {
      job_title: 'Owner',
      status: 'won',
      deal_value_cents: 700_000,
    });
    await phone.people.convert(stale.id, { deal_value_cents: 900_000 });
    await phone.sync.now();
    await runSql(
      app.server,
      "UPDATE timeline_entries SET type = 'from_the_future' WHERE type = 'conversion' AND person_id = $1",
      [stale.id],
    );

    const page = await app.open(t, organiser);
    await openPerson(page, 'Noor Halvorsen');
    await statusPill(page, 'Won').waitFor();
    for (const words of [
      'Deal value now €7,000.00',
      'Was €5,000.00',
      'Job title: Buyer',
      'Entered, but not applied',
      'Update the app to read this entry',
    ]) {
      await text(page, words).waitFor();
    }
    await assertAccessible(page);
  },
);
