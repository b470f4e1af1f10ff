import { createHash, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@lead-capture/core';
import bcrypt from 'bcrypt';
import { createTurns } from './turns.js';

const BCRYPT_COST = 11;

// bcrypt and gzip share Node's four worker threads. One stays free, so sign-ins never stall syncs.
const inTurn = createTurns(3);
const onWorker = (task) => inTurn('bcrypt', task);

export const sha256 = (data) => createHash('sha256').update(data).digest('hex');

export const newToken = () => randomBytes(32).toString('base64url');

/** Tokens and codes are stored hashed, so a copy of the database opens no session. */
export const hashToken = sha256;

export const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

// bcrypt reads only 72 bytes, so it is given a digest of the whole password.
export const hashPassword = (password) =>
  onWorker(() => bcrypt.hash(sha256(password), BCRYPT_COST));

/** With no `hash` it takes as long and fails, so timing does not show which addresses exist. */
export async function passwordMatches(password, hash) {
  if (hash) return onWorker(() => bcrypt.compare(sha256(password), hash));
  await hashPassword(password);
  return false;
}
