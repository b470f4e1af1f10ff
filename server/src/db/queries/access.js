// What decides who gets in, read before a restore and written back after it.

export const listAccounts = (session) =>
  session.system(
    'SELECT id, email, display_name, password_hash, password_changed_at FROM accounts',
  );

export const listInviteCodes = (session) =>
  session.system('SELECT id, revision, code FROM organisations JOIN invite_codes ON org_id = id');

export const listRemovedSessions = (session) => session.system('SELECT * FROM removed_sessions');

export function addRemovedSessions(session, rows) {
  return session.system(
    `INSERT INTO removed_sessions
     SELECT * FROM json_populate_recordset(null::removed_sessions, $1::json) ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows)],
  );
}

/** Takes each password of `others`, unless the stored one is later. Gives the ids that changed. */
export async function keepLaterPasswords(session, others) {
  const rows = await session.system(
    `UPDATE accounts SET password_hash = other.password_hash,
       password_changed_at = other.password_changed_at, reset_code_hash = NULL
     FROM json_populate_recordset(null::accounts, $1::json) other
     WHERE accounts.id = other.id AND accounts.password_hash <> other.password_hash
       AND accounts.password_changed_at <= other.password_changed_at
     RETURNING accounts.id`,
    [JSON.stringify(others)],
  );
  return rows.map(({ id }) => id);
}
