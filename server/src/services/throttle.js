// Rate limits, counted in the database so that they hold across processes. Wrong guesses count
// against one account from one address. A colleague on the same Wi-Fi has a count of their own,
// and so has the account's owner when a stranger guesses from elsewhere.
import { Refusal } from '@lead-capture/core';
import ipaddr from 'ipaddr.js';
import { findAccount } from '../db/queries/accounts.js';
import { countAttempt, uncountAttempt } from '../db/queries/attempts.js';
import { sha256 } from '../lib/hashes.js';
import { createTurns } from '../lib/turns.js';
import { createPasswords } from './passwords.js';

const GUESSES = { usual: 10, underAttack: 3, attackFrom: 100, windowSeconds: 15 * 60 };
const HOUR_SECONDS = 60 * 60;
const WRONG_GUESS_CODES = ['wrong_password', 'wrong_code'];

// Hashed, so that the table names no person and no address.
const keyOf = (...parts) => sha256(JSON.stringify(parts));

/** An IPv6 subscriber holds a whole /64, so that counts as one address. */
function networkOf(ip = '') {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

function tooMany(what, { seconds_left }) {
  const minutes = Math.ceil(seconds_left / 60);
  const message = `Too many ${what}. Try again in ${minutes} minute${minutes === 1 ? '' : 's'}.`;
  return new Refusal(429, 'too_many_attempts', message, { retry_after: seconds_left });
}

/** Gives `throttle(ip)`, which gives the limits of that caller: `{signUp, guess, passwords}`. */
export function createThrottle(db, { signUpsPerHour, passwordCost }) {
  const passwordsFor = createPasswords(passwordCost);
  const inTurn = createTurns(1);

  async function signUp(network) {
    const key = keyOf('sign-up', network);
    const counter = await db.asSystem((session) => countAttempt(session, key, HOUR_SECONDS));
    if (counter.count > signUpsPerHour) throw tooMany('sign-ups from this network', counter);
  }

  // Counted before it is checked, so that parallel guesses cannot slip under the limit.
  async function admit(session, keys, { email }) {
    const counters = [];
    for (const key of keys) counters.push(await countAttempt(session, key, GUESSES.windowSeconds));
    const [own, fromNetwork, againstAccount] = counters;
    const isAttack = ({ count }) => count > GUESSES.attackFrom;
    // Invented addresses never run out, so they get no allowance of their own. Colleagues keep theirs.
    if (isAttack(fromNetwork) && email && !(await findAccount(session, email))) {
      throw tooMany('wrong attempts from this network', fromNetwork);
    }
    const allowed = [fromNetwork, againstAccount].some(isAttack)
      ? GUESSES.underAttack
      : GUESSES.usual;
    if (own.count > allowed) throw tooMany('wrong attempts', own);
  }

  async function checkGuess(keys, account, check) {
    await db.asSystem((session) => admit(session, keys, account));
    let wasWrong = false;
    try {
      return await check();
    } catch (error) {
      wasWrong = WRONG_GUESS_CODES.includes(error.code);
      throw error;
    } finally {
      if (!wasWrong) {
        await db.asSystem(async (session) => {
          for (const key of keys) await uncountAttempt(session, key);
        });
      }
    }
  }

  /** Runs `check`, which tries a `secret` of the account `{id}` or `{email}`, within the limits. */
  function guess(network, secret, account, check) {
    const name = account.email ?? account.id;
    // Many accounts tried from one address, or one account from many, lower the allowance.
    const keys = [keyOf(secret, name, network), keyOf('from', network), keyOf('against', name)];
    // In turn, or right guesses that are still being checked would count against each other.
    return inTurn(keys[0], () => checkGuess(keys, account, check));
  }

  return (ip) => {
    const network = networkOf(ip);
    return {
      signUp: () => signUp(network),
      guess: (secret, account, check) => guess(network, secret, account, check),
      passwords: passwordsFor(network),
    };
  };
}
