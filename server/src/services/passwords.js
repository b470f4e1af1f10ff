import { setTimeout as sleep } from 'node:timers/promises';
import { invalidFields, Refusal } from '@lead-capture/core';
import bcrypt from 'bcrypt';
import { sha256 } from '../lib/hashes.js';
import { createTurns } from '../lib/turns.js';

const BCRYPT_COST = 11;
// bcrypt and gzip share Node's four worker threads. One stays free, so sign-ins never stall syncs,
// and one network cannot take all the others.
const AT_ONCE = { inAll: 3, forOneNetwork: 2 };
// Several seconds of work, and more than a whole team brings at once.
const LONGEST_LINE = 100;

let commonPasswords;

/** For a password that is being chosen. */
export async function refuseCommonPassword(password) {
  commonPasswords ??= import('@zxcvbn-ts/language-common').then(
    ({ dictionary }) => new Set(dictionary['passwords-common']),
  );
  if (!(await commonPasswords).has(password.toLowerCase())) return;
  throw invalidFields({ password: 'This password is among the commonest. Choose another.' });
}

/** Gives `passwordsFor(network)`, which gives `{hash, matches}` for the callers on that network. */
export function createPasswords(cost = BCRYPT_COST) {
  const onWorker = createTurns(AT_ONCE.inAll);
  const inNetwork = createTurns(AT_ONCE.forOneNetwork);
  let usualMs;

  async function timed(task) {
    const started = performance.now();
    const result = await task();
    usualMs = performance.now() - started;
    return result;
  }

  return (network) => {
    async function inTurn(task) {
      if (inNetwork.count(network) >= LONGEST_LINE) {
        const message = 'Too many sign-ins from this network at once. Try again in a moment.';
        throw new Refusal(429, 'too_many_attempts', message, { retry_after: 10 });
      }
      return inNetwork(network, () => onWorker('bcrypt', () => timed(task)));
    }

    // bcrypt reads only 72 bytes, so it is given a digest of the whole password.
    const hash = (password) => inTurn(() => bcrypt.hash(sha256(password), cost));

    /** With no `stored` hash it waits as long as a comparison takes, and spends no work on it. */
    async function matches(password, stored) {
      if (stored) return inTurn(() => bcrypt.compare(sha256(password), stored));
      await (usualMs ? sleep(usualMs) : inTurn(() => usualMs ?? bcrypt.hash(password, cost)));
      return false;
    }

    return { hash, matches };
  };
}
