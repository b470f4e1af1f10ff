const SESSION_LIFE = "interval '90 days'";
const RESET_CODE_LIFE = "interval '24 hours'";

export async function insertAccount(session, { id, email, display_name, password_hash }) {
  const rows = await session.system(
    `INSERT INTO accounts (id, email, display_name, password_hash) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [id, email, display_name, password_hash],
  );
  return rows.length > 0;
}

export async function findAccount(session, email) {
  const [account] = await session.system(
    'SELECT id, password_hash FROM accounts WHERE email = $1',
    [email],
  );
  return account;
}

export function renameAccount(session, id, displayName) {
  return session.system('UPDATE accounts SET display_name = $2 WHERE id = $1', [id, displayName]);
}

export function setPassword(session, id, passwordHash) {
  return session.system(
    `UPDATE accounts SET password_hash = $2, password_changed_at = now(), reset_code_hash = NULL
     WHERE id = $1`,
    [id, passwordHash],
  );
}

/** False when the account already has an organisation, as after a double tap on Create. */
export async function attachAccount(session, id, orgId) {
  const rows = await session.system(
    'UPDATE accounts SET org_id = $2 WHERE id = $1 AND org_id IS NULL RETURNING id',
    [id, orgId],
  );
  return rows.length > 0;
}

export function detachAccount(session, id) {
  return session.system('UPDATE accounts SET org_id = NULL, reset_code_hash = NULL WHERE id = $1', [
    id,
  ]);
}

export function deleteAccountRow(session, id) {
  return session.system('DELETE FROM accounts WHERE id = $1', [id]);
}

export async function saveResetCode(session, id, { codeHash, giverId }) {
  const [{ reset_expires_at }] = await session.system(
    `UPDATE accounts SET reset_code_hash = $2, reset_code_giver = $3,
       reset_expires_at = now() + ${RESET_CODE_LIFE}
     WHERE id = $1 RETURNING reset_expires_at`,
    [id, codeHash, giverId],
  );
  return reset_expires_at;
}

/** Voids the organisation's codes that neither one of `giverIds` nor the server's command gave. */
export function keepResetCodesFrom(session, giverIds) {
  return session.system(
    `UPDATE accounts SET reset_code_hash = NULL
     WHERE org_id = $1 AND reset_code_hash IS NOT NULL
       AND (reset_code_giver = ANY ($2::uuid[] || id)) IS NOT TRUE`,
    [session.organisation.id, giverIds],
  );
}

const HAS_RESET_CODE = 'email = $1 AND reset_code_hash = $2 AND reset_expires_at > now()';

export async function isResetCode(session, email, codeHash) {
  const rows = await session.system(`SELECT FROM accounts WHERE ${HAS_RESET_CODE}`, [
    email,
    codeHash,
  ]);
  return rows.length > 0;
}

/** Uses the code up. Gives the account's id, or undefined when the code is wrong or too old. */
export async function redeemResetCode(session, email, codeHash) {
  const [account] = await session.system(
    `UPDATE accounts SET reset_code_hash = NULL WHERE ${HAS_RESET_CODE} RETURNING id`,
    [email, codeHash],
  );
  return account?.id;
}

export function insertSession(session, accountId, tokenHash) {
  return session.system(
    `INSERT INTO sessions (token_hash, account_id, expires_at)
     VALUES ($1, $2, now() + ${SESSION_LIFE})`,
    [tokenHash, accountId],
  );
}

async function endSessionsWhere(session, condition, params) {
  const ended = await session.system(
    `DELETE FROM sessions WHERE ${condition} RETURNING token_hash`,
    params,
  );
  const tokenHashes = ended.map(({ token_hash }) => token_hash);
  session.afterCommit('signedOut', { tokenHashes });
  return tokenHashes;
}

export const endSession = (session, tokenHash) =>
  endSessionsWhere(session, 'token_hash = $1', [tokenHash]);

export const endSessionsOf = (session, accountId, { except = '' } = {}) =>
  endSessionsWhere(session, 'account_id = $1 AND token_hash <> $2', [accountId, except]);

/** Ends the account's sessions in a way that its phones can tell from an expiry. */
export async function endSessionsAsRemoved(session, accountId, { deleted = false } = {}) {
  const tokenHashes = await endSessionsOf(session, accountId);
  await session.system('INSERT INTO removed_sessions SELECT unnest($1::text[]), $2', [
    tokenHashes,
    deleted,
  ]);
}

/** Whether a session ended because its member left the team, and because they deleted the account. */
export async function whyEnded(session, tokenHash) {
  const [row] = await session.system(
    'SELECT account_deleted FROM removed_sessions WHERE token_hash = $1',
    [tokenHash],
  );
  return { removed: Boolean(row), deleted: row?.account_deleted ?? false };
}

export const endAllSessions = (session) => endSessionsWhere(session, 'true');

export const endExpiredSessions = (session) => endSessionsWhere(session, 'expires_at < now()');

/** A sync extends the session and shows in Team. Locked rows are skipped, so it never waits. */
export function noteSync(session, { tokenHash, actor }) {
  return session.system(
    `WITH extended AS (
       UPDATE sessions SET used_at = now(), expires_at = now() + ${SESSION_LIFE}
       WHERE token_hash = (SELECT token_hash FROM sessions WHERE token_hash = $1 FOR UPDATE SKIP LOCKED)
     )
     UPDATE members SET last_synced_at = now()
     WHERE (org_id, id) = (
       SELECT org_id, id FROM members WHERE org_id = $2 AND id = $3 FOR UPDATE SKIP LOCKED)`,
    [tokenHash, actor.org_id, actor.id],
  );
}
