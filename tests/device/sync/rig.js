// Phones with a clock and a link that a test controls, against the real server.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before } from 'node:test';
import { createFakeClock } from '../../support/fakeClock.js';
import { openPhone, openSqlite } from '../../support/phone.js';
import { createTeam, startTestServer } from '../../support/server.js';
import { readTables } from '../../support/serverRows.js';
import { forward, isPull, isPush, unreachable } from '../../support/wire.js';

export const LEADS = { kind: 'lead' };
export const FAIR = {
  name: 'Spring Fair',
  start_date: '2027-03-01',
  end_date: '2027-03-03',
  cost_cents: 0,
};

export const lead = (first_name, values) => ({
  ...LEADS,
  first_name,
  email: `${first_name.toLowerCase()}@fair.example`,
  ...values,
});

export const newCard = () =>
  Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(randomUUID())]).toString('base64');

export const deadLink = () => Promise.reject(unreachable());

/** A link on which `fault` takes the requests that `matches`. */
export const failing =
  (matches, fault = deadLink) =>
  (config) =>
    matches(config) ? fault(config) : forward(config);

/** Pushes go through, and bring no page back. */
export async function withoutPulls(config) {
  if (isPull(config)) return deadLink();
  const reply = await forward(config);
  if (!isPush(config)) return reply;
  return { ...reply, data: JSON.stringify({ ...JSON.parse(reply.data), page: undefined }) };
}

/** The server commits, and the phone never hears. */
export const losingReply = (config) => forward(config).then(deadLink);

/**
 * The device, with `link` (replace it to break the network), and the `requests` and `heard` events
 * so far. It starts offline. `disk` is its SQLite, which outlives it.
 */
export async function openRig(t, account, { disk = openSqlite(), ...options } = {}) {
  const clock = createFakeClock(new Date());
  const rig = {
    account,
    id: account.member.id,
    disk,
    clock,
    link: forward,
    requests: [],
    heard: [],
  };
  function adapter(config) {
    rig.requests.push({ ...config, at: clock.now() });
    return rig.link(config);
  }
  const sql = { ...disk, close: async () => {} };
  const device = await openPhone(account, { sql, clock, adapter, ...options });
  device.subscribe((event) => rig.heard.push(event.type));
  t.after(device.close);

  return Object.assign(rig, device, {
    wait: (ms) => clock.advance(ms, device.sync.idle),
    pushes: () => rig.requests.filter(isPush),
    names: async () => (await device.people.list(LEADS)).map(({ first_name }) => first_name).sort(),
    problems: async () => (await device.outbox.list()).problems,
    edit: async (id, values) => device.people.update(await device.people.get(id), values),
    async counts() {
      const { pending, failed } = await device.sync.status();
      return { pending, failed };
    },
    /** Goes online for one attempt and its uploads, then offline again. */
    async trySync() {
      await device.sync.setOnline(true);
      await device.sync.idle();
      const { lastError } = await device.sync.status();
      await device.sync.setOnline(false);
      return lastError;
    },
  });
}

/** Syncs each in turn. They are offline before and after, so a test decides every order. */
export async function sync(...rigs) {
  for (const rig of rigs) assert.equal(await rig.trySync(), null);
}

/** Starts a server for the file. Gives `setUp(t, roster)`, which gives a synced rig for each member. */
export function useServer(options) {
  let server;
  before(async () => (server = await startTestServer(options)));
  after(() => server.close());

  return async function setUp(t, roster) {
    const team = await createTeam(server, roster);
    const orgId = team.organiser.organisation.id;
    const rigs = {};
    for (const [name, account] of Object.entries(team)) rigs[name] = await openRig(t, account);
    await sync(...Object.values(rigs));
    const stored = async (table) => (await readTables(server, orgId, [table]))[table];
    return { ...rigs, server, orgId, stored };
  };
}
