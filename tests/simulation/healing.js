// The end of a bad day: the network works, and every phone syncs.
import assert from 'node:assert/strict';
import { settle } from '../support/fakeClock.js';

const MOST_HEALING_ROUNDS = 10;

export const isMember = (world, phone) => phone.member.id !== world.removedId;

/** Syncs every phone over a sound network, until a whole round writes nothing. */
export async function heal(world) {
  for (let round = 0; round < MOST_HEALING_ROUNDS; round++) {
    world.isSettled = true;
    for (const phone of world.phones) {
      phone.killAfter(Infinity);
      if (!phone.token && isMember(world, phone)) await phone.signIn();
      if (!phone.device) await phone.start();
      phone.setOnline(true);
    }
    for (await settle(); !world.network.isQuiet; await settle()) {
      for (const phone of world.phones) await world.arrivals.noteAcknowledged(phone);
      await world.network.step(0);
    }
    if (world.bugs.length > 0) throw world.bugs[0];
    if (world.isSettled && (await haveAllSynced(world))) return;
  }
  assert.fail('the phones never stop sending');
}

// A fault that struck before the healing began may still have cost a phone this round.
async function haveAllSynced(world) {
  for (const phone of world.phones.filter((each) => isMember(world, each))) {
    const { signedOut, lastError } = await phone.device.sync.status();
    if (signedOut || lastError) return false;
  }
  return true;
}

/** Discarding one problem may release an item that turns out to be the next. */
export async function discardAllProblems(world, phones) {
  for (let found = true; found;) {
    found = false;
    for (const { device } of phones) {
      for (const { id } of (await device.outbox.list()).problems) {
        await device.outbox.discard(id);
        found = true;
      }
    }
    if (found) await heal(world);
  }
}
