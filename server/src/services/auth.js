// Passwords are hashed outside any transaction, so slow work never holds a lock or a connection.
import { randomUUID } from 'node:crypto';
import {
  invalidFields,
  newPasswordSchema,
  readForm,
  Refusal,
  resetCodeSchema,
  signInSchema,
  signUpSchema,
} from '@lead-capture/core';
import * as accounts from '../db/queries/accounts.js';
import { hashToken } from '../lib/hashes.js';
import { showIdentity } from './identity.js';
import { refuseCommonPassword } from './passwords.js';
import { newCode, newToken } from './secrets.js';

/** `prepare` gives the account's id, in the transaction that opens the session. */
async function openSession(db, prepare) {
  const token = newToken();
  await db.asSystem(async (session) =>
    accounts.insertSession(session, await prepare(session), hashToken(token)),
  );
  return { token, ...(await db.asAccount(token, showIdentity)) };
}

export async function signUp(db, throttle, body) {
  const { email, password, display_name } = readForm(signUpSchema, body);
  await refuseCommonPassword(password);
  await throttle.signUp();
  const account = {
    id: randomUUID(),
    email,
    display_name,
    password_hash: await throttle.passwords.hash(password),
  };
  return openSession(db, async (session) => {
    if (await accounts.insertAccount(session, account)) return account.id;
    throw invalidFields({ email: 'This e-mail address already has an account. Sign in instead.' });
  });
}

async function signInWithPassword(db, passwords, { email, password }) {
  const wrong = new Refusal(401, 'wrong_password', 'The e-mail address or the password is wrong.');
  const account = await db.asSystem((session) => accounts.findAccount(session, email));
  if (!(await passwords.matches(password, account?.password_hash))) throw wrong;
  return openSession(db, async (session) => {
    // The password may have been changed while it was being compared.
    const current = await accounts.findAccount(session, email);
    if (current?.password_hash !== account.password_hash) throw wrong;
    return account.id;
  });
}

export function signIn(db, throttle, body) {
  const form = readForm(signInSchema, body);
  const check = () => signInWithPassword(db, throttle.passwords, form);
  return throttle.guess('password', { email: form.email }, check);
}

export async function replacePassword(db, throttle, token, body) {
  const account = await db.asAccount(token, (session) =>
    accounts.findAccount(session, session.account.email),
  );
  const { current_password, password } = readForm(newPasswordSchema, body);
  await refuseCommonPassword(password);
  await throttle.guess('current password', { id: account.id }, async () => {
    if (await throttle.passwords.matches(current_password, account.password_hash)) return;
    const message = 'This is not your current password.';
    throw new Refusal(422, 'wrong_password', message, { fields: { current_password: message } });
  });
  const passwordHash = await throttle.passwords.hash(password);
  await db.asAccount(
    token,
    async (session) => {
      await accounts.setPassword(session, account.id, passwordHash);
      await accounts.endSessionsOf(session, account.id, { except: session.tokenHash });
    },
    { writing: true },
  );
}

/** A code from the server's command has no giver but its own account. */
export async function issueResetCode(session, accountId) {
  const code = newCode();
  const stored = { codeHash: hashToken(code), giverId: session.account?.id ?? accountId };
  return { code, expires_at: await accounts.saveResetCode(session, accountId, stored) };
}

async function signInWithCode(db, passwords, { email, code, password }) {
  const message = 'This code is wrong, used or too old. Ask an organiser for a new one.';
  const wrong = new Refusal(422, 'wrong_code', message, { fields: { code: message } });
  const codeHash = hashToken(code);
  // Looked at first, so that a wrong guess costs no hashing.
  if (!(await db.asSystem((session) => accounts.isResetCode(session, email, codeHash))))
    throw wrong;
  const passwordHash = await passwords.hash(password);
  return openSession(db, async (session) => {
    const accountId = await accounts.redeemResetCode(session, email, codeHash);
    if (!accountId) throw wrong;
    await accounts.setPassword(session, accountId, passwordHash);
    await accounts.endSessionsOf(session, accountId);
    return accountId;
  });
}

export async function resetWithCode(db, throttle, body) {
  const form = readForm(resetCodeSchema, body);
  await refuseCommonPassword(form.password);
  const check = () => signInWithCode(db, throttle.passwords, form);
  return throttle.guess('reset code', { email: form.email }, check);
}
