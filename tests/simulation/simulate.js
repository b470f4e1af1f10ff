// One seed: six phones of five members work through a bad day, then the network heals.
import { Refusal } from '@lead-capture/core';
import { NetworkError } from '@lead-capture/device';
import { createFakeClock, settle } from '../support/fakeClock.js';
import { forward } from '../support/wire.js';
import { createArrivals } from './arrivals.js';
import { deliver } from './deliver.js';
import { discardAllProblems, heal, isMember } from './healing.js';
import {
  checkNothingLostOrDoubled,
  checkPhonesEqualServer,
  checkUnsentCapturesShow,
} from './invariants.js';
import { watchForLeaks } from './leaks.js';
import { createLedger } from './ledger.js';
import { MISHAPS } from './mishaps.js';
import { createNetwork } from './network.js';
import { createRandom } from './random.js';
import { SimulatedPhone } from './simulatedPhone.js';
import { createSimulatedTeam } from './team.js';
import { USER_ACTIONS } from './users/index.js';
import { revise } from './users/reviewing.js';

const STEPS = { day: 320, afterRestore: 60 };
const STEP_KINDS = { network: 66, user: 19, mishap: 15 };
const FAULT_RATES = [0.03, 0.1, 0.25];
// Small pages make pulls long enough to be cut off and overtaken by writes.
const PAGE_SIZES = [3, 6, 2000];
const OWNERS = { olga: 'olga', mona: 'mona', max: 'max', sam: 'sam', sam2: 'sam', tess: 'tess' };

function choose(random, table) {
  const weights = Object.entries(table).map(([name, [weight]]) => [name, weight]);
  const name = random.weighted(Object.fromEntries(weights));
  return [name, table[name][1]];
}

async function createWorld(server, seed, options) {
  const { send = forward, actions = USER_ACTIONS, trace = () => {}, tally = {} } = options;
  const random = createRandom(seed);
  const world = {
    ...{ server, random, send, trace, bugs: [], appliedLate: new Set(), ledger: createLedger() },
    actions,
    arrivals: createArrivals(),
    clock: createFakeClock(),
    team: await createSimulatedTeam(server),
    faultRate: random.pick(FAULT_RATES),
    pageSize: Math.max(...PAGE_SIZES),
    count: (what) => (tally[what] = (tally[what] ?? 0) + 1),
    note(who, what) {
      trace(`${who} ${what}`);
      world.count(what);
    },
  };
  world.leaks = watchForLeaks(world);
  world.network = createNetwork({ ...world, deliver: (...args) => deliver(world, ...args) });
  world.phones = Object.entries(OWNERS).map(
    ([name, owner]) => new SimulatedPhone(world, name, world.team.members[owner]),
  );
  for (const phone of world.phones) await phone.signIn();
  return world;
}

function run(world, phone, act) {
  const { random, ledger } = world;
  return Promise.resolve(act({ phone, device: phone.device, random, ledger })).catch((error) => {
    if (!(error instanceof Refusal || error instanceof NetworkError)) world.bugs.push(error);
  });
}

async function useApp(world, phone) {
  const { random } = world;
  if (!phone.token && isMember(world, phone) && random.chance(0.5)) await phone.signIn();
  if (!phone.device) await phone.start();
  const [name, act] = choose(random, world.actions);
  world.note(phone.name, name);
  // Not awaited: it may wait for the network, or die with the phone.
  run(world, phone, act);
}

async function step(world) {
  const { random, network } = world;
  const kind = random.weighted({ ...STEP_KINDS, ...(network.isQuiet && { network: 0 }) });
  const phone = random.pick(world.phones);
  if (kind === 'network') await network.step(world.faultRate);
  if (kind === 'user') await useApp(world, phone);
  if (kind === 'mishap') {
    const [name, happen] = choose(random, MISHAPS);
    world.note(phone.name, name);
    await happen(world, phone);
  }
  await settle();
  if (world.bugs.length > 0) throw world.bugs[0];
  for (const each of world.phones.filter(({ isChanged }) => isChanged)) {
    each.isChanged = false;
    await world.arrivals.noteAcknowledged(each);
    await checkUnsentCapturesShow(each, world);
  }
}

async function workAndCheck(world, steps) {
  world.pageSize = world.random.pick(PAGE_SIZES);
  for (let count = 0; count < steps; count++) await step(world);
  world.trace('the network heals');
  world.pageSize = Math.max(...PAGE_SIZES);
  await heal(world);
  await checkNothingLostOrDoubled(world);
}

async function editAllProblems(world, phones) {
  let hasEdited = false;
  for (const phone of phones) {
    for (const problem of (await phone.device.outbox.list()).problems.filter(({ form }) => form)) {
      hasEdited = true;
      world.note(phone.name, 'editProblem');
      await run(world, phone, (scene) => revise(problem, scene));
    }
  }
  if (!hasEdited) return;
  await heal(world);
  await checkNothingLostOrDoubled(world);
}

async function play(world) {
  await workAndCheck(world, STEPS.day);
  if (world.restore && !world.wasRestored) {
    world.note('the server', 'restore');
    await world.restore();
    await workAndCheck(world, STEPS.afterRestore);
  }
  const phones = world.phones.filter((phone) => isMember(world, phone));
  await editAllProblems(world, phones);
  await discardAllProblems(world, phones);
  await checkPhonesEqualServer(world, phones);
}

/**
 * Throws when an invariant breaks. `send(config, world)` replaces the way to the server and
 * `actions` what users do; `trace` hears each step, and `tally` counts what happened.
 */
export async function simulate(server, seed, options = {}) {
  const world = await createWorld(server, seed, options);
  try {
    await play(world);
  } catch (cause) {
    const replay = `node tests/simulation/run.js ${seed} --trace`;
    throw new Error(`Seed ${seed}: ${cause.message}\nReplay it with: ${replay}`, { cause });
  } finally {
    for (const phone of world.phones) {
      phone.kill();
      await phone.disk.close();
    }
  }
}
