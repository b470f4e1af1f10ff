import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { PUSH_TYPES } from '@lead-capture/core';
import { runSql } from '../support/serverRows.js';
import { forward, isPull, isPush, pushedItems } from '../support/wire.js';
import { backUpOrRestore } from './mishaps.js';
import { startSimulationServer } from './server.js';
import { simulate } from './simulate.js';
import { openSession } from './team.js';
import { USER_ACTIONS } from './users/index.js';

const QUICK_SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

let server;
before(async () => (server = await startSimulationServer()));
after(() => server.close());

for (const seed of QUICK_SEEDS) {
  test(`seed ${seed} loses, doubles and leaks nothing`, () => simulate(server, seed));
}

test('a seed plays out the same way twice', async () => {
  const traces = [[], []];
  for (const lines of traces) await simulate(server, 1, { trace: (line) => lines.push(line) });
  assert.deepEqual(traces[0], traces[1]);
});

/** With `send` as the way to the server, one of the quick seeds must fail as `expected`. */
function assertCaught(send, expected, actions) {
  return assert.rejects(async () => {
    for (const seed of QUICK_SEEDS) await simulate(server, seed, { send, actions });
  }, expected);
}

test('it catches a server that forgets its receipts', () =>
  assertCaught(async (config, { team }) => {
    await runSql(server, 'DELETE FROM receipts WHERE org_id = $1', [team.organisation.id]);
    return forward(config);
  }, /Seed \d+: .* was applied, and yet stands in More/));

test('it catches a cursor that skips a change', () => {
  const skipOne = (cursor) => cursor.replace(/\d+(?=(_\d+){0,3}$)/g, (seq) => Number(seq) + 1);
  return assertCaught(async (config) => {
    const since = isPull(config) && config.params.since;
    return forward(
      since ? { ...config, params: { ...config.params, since: skipOne(since) } } : config,
    );
  }, /Seed \d+: .* differ from the server's/);
});

test('it catches a feed that ignores scope', () =>
  assertCaught(async (config, { team }) => {
    if (!isPull(config)) return forward(config);
    const Authorization = `Bearer ${await openSession(server, team.members.olga.id)}`;
    return forward({ ...config, headers: { ...config.headers, Authorization } });
  }, /Seed \d+: .* received a record outside their scope/));

/** A way to the server on which each pushed item passes through `change`. */
const changingItems = (change) => (config) => {
  if (!isPush(config)) return forward(config);
  return forward({
    ...config,
    headers: { ...config.headers, 'Content-Type': PUSH_TYPES.json },
    data: JSON.stringify({ items: pushedItems(config).map(change), brief: true }),
  });
};

test('it catches edits that do not say what their author saw', () =>
  assertCaught(
    changingItems((item) => ({ ...item, payload: { ...item.payload, base: undefined } })),
    /Seed \d+: values were lost/,
  ));

test('it catches items that are sent again after a restore as if they were new', () => {
  const asIfNew = changingItems((item) => ({ ...item, applied_at: undefined }));
  // Order seldom matters on an ordinary day. Here all edit a few records, after an early backup.
  const actions = { capture: [1, USER_ACTIONS.capture[1]], edit: USER_ACTIONS.edit };
  async function send(config, world) {
    if (!world.restore) await backUpOrRestore(world);
    return asIfNew(config);
  }
  return assertCaught(send, /Seed \d+: an older edit replaced/, actions);
});
