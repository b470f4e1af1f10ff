import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import {
  button,
  changeStatus,
  eventually,
  gone,
  markWon,
  openPerson,
  otherPhone,
  row,
  screen,
  sheet,
  statusPill,
  text,
  toast,
} from './pages/people.js';

const app = useApp();
const ROSTER = { mona: { role: 'manager' }, sam: { manager: 'mona' } };

async function offeredMoves(page) {
  await button(page, 'Change status').click();
  const moves = sheet(page, 'Change status').getByText(
    /^(New|Contacted|Qualified|Won|Lost|Reopen)$/,
  );
  await moves.first().waitFor();
  const labels = await moves.allInnerTexts();
  await assertAccessible(page);
  await button(page, 'Close').click();
  await gone(sheet(page, 'Change status'));
  return labels;
}

async function plainJpeg(colour) {
  const page = await app.browser.newPage({ viewport: { width: 170, height: 110 } });
  await page.setContent(`<body style="background: ${colour}">`);
  const picture = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return picture.toString('base64');
}

describe('Lead Detail', { skip: chromiumSkip }, () => {
  test('offers only allowed moves: staff close a lead, and a manager reopens it', async (t) => {
    const team = await createTeam(app.server, ROSTER);
    const phone = await otherPhone(t, team.sam);
    const lead = await phone.addLead('Noor Halvorsen');
    const staff = await app.open(t, team.sam);
    await openPerson(staff, 'Noor Halvorsen');
    await assertAccessible(staff);

    assert.deepEqual(await offeredMoves(staff), ['Qualified', 'Won', 'Lost']);
    await changeStatus(staff, 'Qualified');
    await statusPill(staff, 'Qualified').waitFor();
    assert.deepEqual(await offeredMoves(staff), ['Won', 'Lost']);

    await changeStatus(staff, 'Won');
    const won = sheet(staff, 'Mark as won');
    await button(won, 'Mark as won').click();
    await won.getByText('Enter the deal value. It can be 0.').waitFor();
    await won.getByLabel('Deal value').fill('1,2,3');
    await button(won, 'Mark as won').click();
    await won.getByText(/cannot be read as one amount in EUR/).waitFor();
    await assertAccessible(staff);
    await won.getByLabel('Deal value').fill('0');
    await button(won, 'Mark as won').click();
    await text(staff, 'Marked won').waitFor();
    await gone(button(staff, 'Change status'));
    await phone.assertStored(lead.id, { status: 'won', deal_value_cents: 0 });

    const manager = await app.open(t, team.mona);
    await openPerson(manager, 'Noor Halvorsen');
    assert.deepEqual(await offeredMoves(manager), ['Reopen']);
    await changeStatus(manager, 'Reopen');
    await statusPill(staff, 'Contacted').waitFor();
    await text(staff, 'Reopened').waitFor();
    await changeStatus(staff, 'Lost');
    await phone.assertStored(lead.id, { status: 'lost', deal_value_cents: null });
  });

  test("reads amounts as a German types them, in the event's currency", async (t) => {
    const team = await createTeam(app.server, {}, { country: 'DE', currency: 'CHF' });
    const phone = await otherPhone(t, team.organiser);
    const fair = await phone.addEvent('Hannover Messe', { currency: 'EUR' });
    const page = await app.open(t, team.organiser, { locale: 'de-DE' });

    for (const [name, typed, cents, shown] of [
      ['Jorin Eck', '2.750,80', 275080, '2.750,80 €'],
      ['Ilka Brandvold', '12.000', 1200000, '12.000,00 €'],
      ['Tomo Aldana', '7,5', 750, '7,50 €'],
    ]) {
      const lead = await phone.addLead(name, { event_id: fair.id });
      await openPerson(page, name);
      await markWon(page, typed);
      await text(page, shown).waitFor();
      await phone.assertStored(lead.id, { deal_value_cents: cents, deal_currency: 'EUR' });
      await button(page, 'Back').click();
    }
  });

  test('Delete can be undone, and only a web address opens as a website', async (t) => {
    const team = await createTeam(app.server);
    const phone = await otherPhone(t, team.organiser);
    const lead = await phone.addLead('Noor Halvorsen', { website: 'www.brightkeel.example' });
    await phone.addLead('Davit Orla', { website: 'ftp://orla.example' });
    const page = await app.open(t, team.organiser);
    await page.evaluate(() => (window.open = (url) => (window.opened = url)));

    await openPerson(page, 'Davit Orla');
    await text(page, 'ftp://orla.example').waitFor();
    assert.equal(await page.getByRole('button', { name: /^Website/ }).count(), 0);
    await button(page, 'Delete').click();
    await text(page, '1 lead').waitFor();

    await openPerson(page, 'Noor Halvorsen');
    await page.getByRole('button', { name: /^Website/ }).click();
    assert.equal(await page.evaluate(() => window.opened), 'https://www.brightkeel.example/');
    await button(page, 'Delete').click();
    await toast(page, 'Noor Halvorsen deleted').waitFor();
    await button(page, 'Undo').click();
    await row(page, 'Noor Halvorsen').waitFor();
    await eventually(async () => {
      await phone.settle();
      const kept = await phone.people.list({ kind: 'lead' });
      assert.deepEqual(
        kept.map(({ id, version }) => [id, version]),
        [[lead.id, 3]],
      );
    });
  });

  test('keeps on the timeline what a merge or an unseen edit displaced, cards included', async (t) => {
    const team = await createTeam(app.server);
    const phone = await otherPhone(t, team.organiser);
    const email = 'suvi@tarn.example';
    const older = await phone.addLead(
      'Suvi Tarn',
      { email, notes: 'Wants a demo', interest: 'hot' },
      { image: await plainJpeg('navy') },
    );
    const newer = await phone.addLead(
      'Suvi T.',
      { email, notes: 'Budget signed for May', interest: 'cold' },
      { image: await plainJpeg('teal') },
    );
    await phone.people.logFollowUp(newer.id, { type: 'meeting', outcome: 'Met at the stand' });
    await phone.settle();
    const page = await app.open(t, team.organiser);
    await openPerson(page, 'Suvi T.');

    await phone.settle();
    await phone.people.merge(older.id, newer.id);
    await page.getByRole('heading', { name: 'Suvi Tarn' }).waitFor();
    await button(page, 'Back').click();
    await phone.people.update(older, { notes: 'Call after Easter' });
    await phone.people.update(older, { notes: 'Prefers e-mail', company: 'Tarn Oy' });
    await row(page, 'Suvi Tarn').getByText('Tarn Oy').waitFor();

    await page.context().setOffline(true);
    await openPerson(page, 'Suvi Tarn');
    await screen(page)
      .getByText(/^The card is not on this phone yet/)
      .first()
      .waitFor();
    await text(page, 'Merged with the lead Suvi T.').waitFor();
    const shown = await screen(page).innerText();
    assert.match(shown, /Earlier notes\nCall after Easter/);
    assert.match(shown, /Earlier notes\nWants a demo\s+Budget signed for May/);
    assert.match(shown, /Interest: Cold/);
    assert.match(shown, /Meeting\nMet at the stand/);
    await assertAccessible(page);

    await page.context().setOffline(false);
    await button(page, 'View card').nth(1).waitFor();
  });
});
