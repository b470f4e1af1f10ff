// Rate limits, counted in the database so that they hold across processes. Wrong guesses count
// against one account from one address. A colleague on the same Wi-Fi has a count of their own,
// and so has the account's owner when a stranger guesses from elsewhere.
import { Refusal } from '@lead-capture/core';
import ipaddr from 'ipaddr.js';
import { countAttempt, highestCount, uncountAttempt } from '../db/queries/attempts.js';
import { sha256 } from './secrets.js';
import { createTurns } from './turns.js';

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

/** Gives `throttle(ip)`, which gives the limits of that caller: `{signUp, guess}`. */
export function createThrottle(db, { signUpsPerHour }) {
  const inTurn = createTurns(1);

  async function signUp(network) {
    const key = keyOf('sign-up', network);
    const counter = await db.asSystem((session) => countAttempt(session, key, HOUR_SECONDS));
    if (counter.count > signUpsPerHour) throw tooMany('sign-ups from this network', counter);
  }

  // Counted before it is checked, so that parallel guesses cannot slip under the limit.
  async function admit(key, broadKeys) {
    await db.asSystem(async (session) => {
      const counter = await countAttempt(session, key, GUESSES.windowSeconds);
      const isAttack = (await highestCount(session, broadKeys)) >= GUESSES.attackFrom;
      const allowed = isAttack ? GUESSES.underAttack : GUESSES.usual;
      if (counter.count > allowed) throw tooMany('wrong attempts', counter);
    });
  }

  async function checkGuess(key, broadKeys, check) {
    await admit(key, broadKeys);
    let wasWrong = false;
    try {
      return await check();
    } catch (error) {
      wasWrong = WRONG_GUESS_CODES.includes(error.code);
      throw error;
    } finally {
      await db.asSystem(async (session) => {
        if (!wasWrong) return uncountAttempt(session, key);
        for (const broad of broadKeys) await countAttempt(session, broad, GUESSES.windowSeconds);
      });
    }
  }

  /** Runs `check`, which tries a `secret` of `account`, unless too many were wrong already. */
  function guess(network, secret, account, check) {
    const key = keyOf(secret, account, network);
    // Many accounts tried from one address, or one account from many, lower the allowance.
    const broadKeys = [keyOf('from', network), keyOf('against', account)];
    // In turn, or right guesses that are still being checked would count against each other.
    return inTurn(key, () => checkGuess(key, broadKeys, check));
  }

  return (ip) => ({
    signUp: () => signUp(networkOf(ip)),
    guess: (secret, account, check) => guess(networkOf(ip), secret, account, check),
  });
}
