import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, useApp } from '../support/browser.js';
import { chromiumSkip } from '../support/chromium.js';
import { createTeam } from '../support/server.js';
import {
  assertListed,
  button,
  dayFromToday,
  eventually,
  gone,
  logFollowUp,
  longPress,
  openPerson,
  openTab,
  otherPhone,
  reassign,
  row,
  screen,
  sheet,
  text,
  toast,
  toggleFilters,
} from './pages/people.js';
import { overdueTile } from './pages/reports.js';

const app = useApp();
const ROSTER = { mona: { role: 'manager' }, sam: { manager: 'mona' }, tess: { manager: 'mona' } };

describe('the Leads list', { skip: chromiumSkip }, () => {
  test('searches, filters and sorts, and tells no matches from no leads', async (t) => {
    const team = await createTeam(app.server, ROSTER);
    const page = await app.open(t, team.organiser);
    await text(page, 'No leads yet').waitFor();
    await button(screen(page), 'Capture').waitFor();
    await assertAccessible(page);

    const phone = await otherPhone(t, team.organiser);
    const fair = await phone.addEvent('Hannover Messe');
    const everyone = ['Davit Orla', 'Noor Halvorsen', 'Jörg Müller'];
    const [davit, noor, jorg] = everyone;
    await phone.addLead(jorg, {
      phone: '+44 20 7946 0123',
      interest: 'hot',
      event_id: fair.id,
      assignee_id: team.sam.member.id,
      next_follow_up: dayFromToday(-2),
    });
    await phone.addLead(noor, {
      company: '100% Keel',
      status: 'qualified',
      tags: ['Demo'],
      next_follow_up: dayFromToday(0),
    });
    await phone.addLead(davit);
    const listed = (...names) => assertListed(page, names, everyone);
    await listed(...everyone);
    assert.match(
      await row(page, jorg).innerText(),
      /New[^]*Hot[^]*Hannover Messe[^]*Sam[^]*Overdue/,
    );
    await text(page, '3 leads').waitFor();
    await assertAccessible(page);

    const searches = { muller: jorg, '%': noor, '020 79460 123': jorg, 'DAVIT.orla@': davit };
    for (const [typed, found] of Object.entries(searches)) {
      await page.getByRole('searchbox').fill(typed);
      await listed(found);
    }
    await text(page, '1 match in 3 leads').waitFor();
    await page.getByRole('searchbox').fill('nobody');
    await text(page, 'No matching leads').waitFor();
    await button(page, 'Show all leads').click();

    const filters = {
      Overdue: [jorg],
      'Due today': [noor],
      'No next step': [davit],
      Qualified: [noor],
      Hot: [jorg],
      Mine: [davit, noor],
      Sam: [jorg],
      Unassigned: [davit, noor],
      'Hannover Messe': [jorg],
      Demo: [noor],
      'Possible duplicate': [],
    };
    for (const [label, found] of Object.entries(filters)) {
      await toggleFilters(page, label);
      await listed(...found);
      await button(page, `Remove ${label}`).click();
    }
    await toggleFilters(page, 'New', 'Qualified', 'Sam', 'Unassigned');
    await listed(davit, noor);
    await button(page, 'Filter, 3').click();
    await sheet(page, 'Filter leads').waitFor();
    await assertAccessible(page);
    await button(page, 'Clear all').click();
    await button(page, 'Show 3 leads').click();

    await button(page, 'Sort').click();
    await page.getByRole('radio', { name: /^Next follow-up/ }).click();
    await listed(jorg, noor, davit);

    // Each time that Reports sends the user here, its filter replaces the search.
    for (const typed of ['noor', 'davit']) {
      await page.getByRole('searchbox').fill(typed);
      await openTab(page, 'Reports');
      await overdueTile(page, 1).click();
      await listed(jorg);
      await button(page, 'Remove Overdue').click();
    }
  });

  test('staff cannot assign, and a lead that is reassigned leaves their open screen', async (t) => {
    const team = await createTeam(app.server, ROSTER);
    await (await otherPhone(t, team.sam)).addLead('Ilka Brandvold');
    const tess = await otherPhone(t, team.tess);
    await tess.addLead('Tomo Aldana');
    await tess.settle();

    const staff = await app.open(t, team.sam);
    const manager = await app.open(t, team.mona);
    await text(manager, '2 leads').waitFor();
    await row(staff, 'Ilka Brandvold').waitFor();
    assert.equal(await button(staff, 'Select leads').count(), 0);

    await openPerson(manager, 'Tomo Aldana');
    await reassign(manager, 'Sam');
    await text(manager, 'Assigned to Sam').waitFor();
    await openPerson(staff, 'Tomo Aldana');
    assert.equal(await button(staff, 'Reassign').count(), 0);

    await reassign(manager, 'Tess');
    await text(staff, 'This record is no longer here').waitFor();
    await assertAccessible(staff);
    await button(staff, 'Go back').click();
    await text(staff, '1 lead').waitFor();
  });

  test('pages through a long list, and a manager changes many leads in one step', async (t) => {
    const team = await createTeam(app.server, ROSTER);
    const fair = await (await otherPhone(t, team.organiser)).addEvent('IFA');
    const phone = await otherPhone(t, team.mona);
    await phone.sync.setOnline(false);
    const leads = [];
    for (let number = 1; number <= 120; number++) {
      leads.push(
        await phone.addLead(`Visitor ${number}`, {
          company: number <= 70 ? 'Keldan' : 'Ovrin',
          tags: ['Hall 4'],
        }),
      );
    }
    await phone.sync.setOnline(true);
    const page = await app.open(t, team.mona);

    await row(page, 'Visitor 120').hover();
    await eventually(async () => {
      await page.mouse.wheel(0, 3000);
      assert.equal(await row(page, 'Visitor 1').count(), 1);
    });
    assert.ok(
      (await screen(page)
        .getByText(/^Visitor \d+$/)
        .count()) < 50,
    );

    await page.getByRole('searchbox').fill('keldan');
    await text(page, '70 matches in 120 leads').waitFor();
    await longPress(page, 'Visitor 70');
    await page.getByRole('button', { name: /Visitor 70/, pressed: true }).waitFor();
    await assertAccessible(page);
    await button(page, 'Select all (70 leads)').click();
    await text(page, '70 selected').waitFor();
    await row(page, 'Visitor 69').click();
    await button(page, 'Assign').click();
    const choices = sheet(page, 'Assign 69 leads');
    await button(choices, 'Sam').waitFor();
    assert.equal(await button(choices, 'Olga Organiser').count(), 0);
    await button(choices, 'Sam').click();
    await toast(page, '69 leads assigned to Sam').waitFor();
    await phone.assertStored(leads[0].id, { assignee_id: team.sam.member.id });
    await eventually(async () => {
      await phone.settle();
      assert.equal(await phone.people.count({ kind: 'lead', unassigned: true }), 51);
    });

    await button(page, 'Select leads').click();
    await row(page, 'Visitor 70').click();
    await row(page, 'Visitor 69').click();
    await button(page, 'Tag').click();
    await sheet(page, 'Tag 2 leads').getByRole('textbox').fill('Priority');
    await assertAccessible(page);
    await button(page, 'Add tags').click();
    await phone.assertStored(leads[68].id, { tags: ['Hall 4', 'Priority'], assignee_id: null });

    await longPress(page, 'Visitor 70');
    await button(page, 'Set event').click();
    await button(sheet(page, 'Set the event of 1 lead'), 'IFA').click();
    await phone.assertStored(leads[69].id, { event_id: fair.id, tags: ['Hall 4', 'Priority'] });
  });

  test('marks unsent and flagged leads, and a swipe offers to call', async (t) => {
    const team = await createTeam(app.server, ROSTER);
    for (const [account, name] of [
      [team.tess, 'Suvi Tarn'],
      [team.sam, 'S. Tarn'],
    ]) {
      const phone = await otherPhone(t, account);
      await phone.addLead(name, { phone: '020 7946 0555' });
      await phone.settle();
    }
    const page = await app.open(t, team.sam);
    const lead = row(page, 'S. Tarn');
    await lead.getByText('Possible duplicate').waitFor();

    await page.context().setOffline(true);
    await openPerson(page, 'S. Tarn');
    await logFollowUp(page, { outcome: 'No answer' });
    await button(page, 'Back').click();
    await lead.getByText('Not sent yet').waitFor();
    await page.context().setOffline(false);
    await gone(lead.getByText('Not sent yet'));

    await lead.hover({ position: { x: 300, y: 20 } });
    const { y } = await lead.boundingBox();
    await page.mouse.down();
    await page.mouse.move(60, y + 20, { steps: 12 });
    await page.mouse.up();
    await button(screen(page), 'Call').click();
    await sheet(page, 'Log this call?').waitFor();
  });

  test('does not say that there are no leads before the first download', async (t) => {
    const team = await createTeam(app.server);
    await (await otherPhone(t, team.organiser)).addLead('Renske Holm');
    const page = await app.open(t, null);
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route('**/sync?*', (route) => held.then(() => route.continue()));
    const { serverUrl, token, member, organisation } = team.organiser;
    const session = JSON.stringify({
      state: { serverUrl, token, member, organisation },
      version: 0,
    });
    await page.evaluate((stored) => localStorage.setItem('session', stored), session);
    await page.reload();

    await text(page, 'Downloading your leads').waitFor();
    release();
    await row(page, 'Renske Holm').waitFor();
  });
});
