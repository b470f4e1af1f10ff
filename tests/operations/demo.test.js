import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { activeEvent, localDay } from '@lead-capture/core';
import { createServerApi } from '@lead-capture/device';

const DEMO = fileURLToPath(new URL('../../demo/index.js', import.meta.url));

/** Starts the demo, and signs in with what it printed. Gives `{accounts, stop}`. */
async function startDemo(t, env) {
  const demo = spawn(process.execPath, [...process.execArgv, DEMO], {
    env: { ...process.env, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  t.after(() => demo.kill());
  const exited = once(demo, 'exit');
  let printed = '';
  const serverUrl = await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error(`The demo ended early:\n${printed}`)));
    demo.stdout.on('data', (text) => {
      const address = /running at (\S+)\n/.exec((printed += text));
      if (address) resolve(address[1]);
    });
  });

  const [, password] = /password is: (\S+)/.exec(printed);
  const accounts = [];
  for (const [, email, role] of printed.matchAll(/(\S+@\S+) +(\w+)/g)) {
    const { token, member } = await createServerApi({ serverUrl }).signIn({ email, password });
    assert.equal(member.role, role);
    accounts.push({ ...member, api: createServerApi({ serverUrl, token }) });
  }
  return { accounts, stop: () => (demo.kill(), exited) };
}

test('the demo makes its sample once, apart from real data, and its sign-ins work', async (t) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-demo-'));
  const env = {
    DATA_DIR: path.join(folder, 'data'),
    DATABASE_URL: 'postgres://unused.invalid/crm',
  };
  const today = localDay(new Date());

  const first = await startDemo(t, env);
  assert.deepEqual(
    [...new Set(first.accounts.map(({ role }) => role))],
    ['organiser', 'manager', 'staff'],
  );
  const [organiser] = first.accounts;
  const { people, events, follow_ups, timeline_entries } = (await organiser.api.pull({})).changes;
  assert.ok(people.length > 250 && follow_ups.length > 100);
  assert.ok(people.some(({ converted_from }) => converted_from));
  assert.ok(people.every(({ email }) => email.endsWith('.example')));
  assert.equal(people.filter(({ possible_duplicate }) => possible_duplicate).length, 2);
  assert.equal(events.filter(({ tags }) => tags.length > 0).length, 2);
  assert.ok(people.some(({ other_phones, other_emails }) => other_phones[0] && other_emails[0]));
  assert.ok(people.some(({ status, contact_id }) => status === 'new' && contact_id));
  assert.equal((await organiser.api.deletedPeople()).people.length, 2);
  assert.equal(timeline_entries.filter(({ type }) => type === 'merge').length, 1);
  const open = people.filter(({ status }) => ['new', 'contacted', 'qualified'].includes(status));
  const newlyAssigned = open.filter(({ newly_assigned }) => newly_assigned);
  assert.deepEqual([...new Set(newlyAssigned.map(({ status }) => status))], ['new']);
  assert.ok(open.some(({ next_follow_up }) => next_follow_up === today));

  for (const { id, api } of first.accounts) {
    assert.ok(activeEvent(events, { memberId: id, today }));
    assert.ok((await api.pull({})).changes.people.length > 20);
  }
  const report = await organiser.api.reportOnPipeline({ today });
  assert.ok(report.overdue > 0 && Object.values(report.by_status).every((count) => count > 0));
  const past = events.find(({ end_date }) => end_date < today);
  assert.ok((await organiser.api.reportOnEvent(past.id)).roi_percent > 0);
  await first.stop();

  const second = await startDemo(t, env);
  assert.deepEqual((await second.accounts[0].api.pull({})).changes.people, people);
  await second.stop();
  assert.deepEqual(fs.readdirSync(folder), ['data-demo']);
  fs.rmSync(folder, { recursive: true });
});
