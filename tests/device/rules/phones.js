import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { openPhone } from '../../support/phone.js';
import { createTeam, startTestServer } from '../../support/server.js';
import { forwardAt } from '../../support/wire.js';

export const LEADS = { kind: 'lead' };
export const CONTACTS = { kind: 'contact' };

/** Starts a server for the test file. Gives `openPhones(t, roster)`: a new team's online phones. */
export function withServer() {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.close());

  return async function openPhones(t, roster, options) {
    const team = await createTeam(server, roster);
    // A clock that a test sets is the true time, so the phones must not correct it.
    const adapter = options?.clock && forwardAt(options.clock);
    const phones = {};
    for (const [name, account] of Object.entries(team)) {
      phones[name] = await openPhone(account, { adapter, ...options });
      await phones[name].sync.setOnline(true);
      t.after(() => phones[name].close());
    }
    return { team, ...phones };
  };
}

/** Brings each phone online in turn, and checks that the server took all that it sent. */
export async function sync(...phones) {
  for (const phone of phones) {
    await phone.sync.setOnline(true);
    await phone.sync.now();
    await phone.sync.idle();
    assert.equal((await phone.sync.status()).lastError, null);
    assert.deepEqual((await phone.outbox.list()).problems, []);
  }
}

/** A clock that shows the time in its `time`, which a test sets. Timers run as usual. */
export function settableClock(time) {
  const clock = { time, now: () => new Date(clock.time), setTimeout, clearTimeout };
  return clock;
}

/** An organiser's phone that never goes online. */
export async function openLonePhone(t, options) {
  const id = '00000000-0000-4000-8000-000000000001';
  const member = { id, role: 'organiser', active: true };
  const organisation = { id, country: 'GB', currency: 'EUR' };
  const phone = await openPhone(
    { serverUrl: 'http://unused.invalid', token: 'unused', member, organisation },
    options,
  );
  t?.after(() => phone.close());
  return phone;
}
