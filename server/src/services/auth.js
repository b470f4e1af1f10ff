// Passwords are hashed outside any transaction, so slow work never holds a lock or a connection.
import { randomUUID } from 'node:crypto';
import {
  changePasswordSchema,
  invalidFields,
  readForm,
  Refusal,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '@lead-capture/core';
import * as accounts from '../db/queries/accounts.js';
import { showIdentity } from './identity.js';
import { hashPassword, hashToken, newCode, newToken, passwordMatches } from './secrets.js';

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
  await throttle.signUp();
  const account = {
    id: randomUUID(),
    email,
    display_name,
    password_hash: await hashPassword(password),
  };
  return openSession(db, async (session) => {
    if (await accounts.insertAccount(session, account)) return account.id;
    throw invalidFields({ email: 'This e-mail address already has an account. Sign in instead.' });
  });
}

async function signInWithPassword(db, email, password) {
  const wrong = new Refusal(401, 'wrong_password', 'The e-mail address or the password is wrong.');
  const account = await db.asSystem((session) => accounts.findAccount(session, email));
  if (!(await passwordMatches(password, account?.password_hash))) throw wrong;
  return openSession(db, async (session) => {
    // The password may have been changed while it was being compared.
    const current = await accounts.findAccount(session, email);
    if (current?.password_hash !== account.password_hash) throw wrong;
    return account.id;
  });
}

export function signIn(db, throttle, body) {
  const { email, password } = readForm(signInSchema, body);
  return throttle.guess('password', email, () => signInWithPassword(db, email, password));
}

export async function changePassword(db, throttle, token, body) {
  const account = await db.asAccount(token, (session) =>
    accounts.findAccount(session, session.account.email),
  );
  const { current_password, password } = readForm(changePasswordSchema, body);
  await throttle.guess('current password', account.id, async () => {
    if (await passwordMatches(current_password, account.password_hash)) return;
    const message = 'This is not your current password.';
    throw new Refusal(422, 'wrong_password', message, { fields: { current_password: message } });
  });
  const passwordHash = await hashPassword(password);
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

async function signInWithCode(db, { email, code, password }) {
  const passwordHash = await hashPassword(password);
  return openSession(db, async (session) => {
    const accountId = await accounts.redeemResetCode(session, email, hashToken(code));
    if (!accountId) {
      const message = 'This code is wrong, used or too old. Ask an organiser for a new one.';
      throw new Refusal(422, 'wrong_code', message, { fields: { code: message } });
    }
    await accounts.setPassword(session, accountId, passwordHash);
    await accounts.endSessionsOf(session, accountId);
    return accountId;
  });
}

export function resetPassword(db, throttle, body) {
  const form = readForm(resetPasswordSchema, body);
  return throttle.guess('reset code', form.email, () => signInWithCode(db, form));
}
