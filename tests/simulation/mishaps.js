// What happens to a phone, the team or the server, other than users' work and network faults.
import { Refusal } from '@lead-capture/core';
import { backUpOrganisation } from '../support/serverRows.js';
import { expireSession } from './team.js';

const WAITS_MS = [1_000, 5_000, 5_000, 15_000, 30_000, 60_000, 600_000];
const OUTAGE_MS = 600_000;

async function changeTeam({ team, random, leaks }) {
  leaks.forgetRows();
  const [, ...others] = Object.values(team.members);
  const change = random.chance(0.7)
    ? { manager_id: random.pick([...Object.values(team.members), null])?.id ?? null }
    : { role: random.pick(['staff', 'manager', 'organiser']) };
  await team.organiserApi.changeMember(random.pick(others).id, change).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
  });
}

/** A removed member's phone cannot send anything again, so a run has either this or a restore. */
async function dismissMember(world) {
  if (world.removedId || world.restore) return;
  world.removedId = world.team.members.tess.id;
  world.leaks.forgetRows();
  await world.team.organiserApi.dismissMember(world.removedId);
}

export async function backUpOrRestore(world) {
  if (world.removedId) return;
  if (world.restore) return world.restore();
  const restoreRows = await backUpOrganisation(world.server, world.team.organisation.id);
  const restoreArrivals = world.arrivals.noteBackup();
  world.restore = async () => {
    // A restore ends every session, unless it is a move.
    const signedIn = world.random.chance(0.7) ? world.phones.filter(({ token }) => token) : [];
    await Promise.all(signedIn.map(({ token }) => expireSession(world.server, token)));
    await restoreRows();
    restoreArrivals();
    world.leaks.forgetRows();
    world.wasRestored = true;
  };
}

/** Nothing gets through for long enough that items use up their attempts. */
async function outage({ clock }) {
  for (let wait = 0; wait < 6; wait++) await clock.advance(OUTAGE_MS);
}

/** Each is `[weight, happen(world, phone)]`. */
export const MISHAPS = {
  wait: [8, ({ clock, random }) => clock.advance(random.pick(WAITS_MS))],
  outage: [0.4, outage],
  switchNetwork: [5, (_, phone) => phone.setOnline(!phone.isOnline)],
  syncNow: [5, (_, { device }) => void device?.sync.now()],
  switchApp: [1, ({ random }, { device }) => void device?.sync.setForeground(random.chance(0.7))],
  socketEvent: [
    8,
    ({ random }, { socket }) =>
      void socket?.[random.pick(['onChanged', 'onChanged', 'onConnect', 'onDisconnect'])](),
  ],
  kill: [1, (_, phone) => phone.kill()],
  killMidway: [3, ({ random }, phone) => phone.killAfter(random.below(50))],
  moveClock: [1, ({ random }, phone) => phone.moveClock(random.pick([-5, 5]))],
  expireSession: [1, ({ server }, { token }) => token && expireSession(server, token)],
  changeTeam: [3, changeTeam],
  dismissMember: [0.15, dismissMember],
  backUpOrRestore: [0.7, backUpOrRestore],
  restartServer: [0.15, ({ server }) => server.restart()],
};
