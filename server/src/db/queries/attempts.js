/** Counts one more attempt in the key's window. Gives `{count, seconds_left}`. */
export async function countAttempt(session, key, windowSeconds) {
  const [counter] = await session.system(
    `INSERT INTO attempts AS old VALUES ($1, 1, now() + make_interval(secs => $2))
     ON CONFLICT (key) DO UPDATE SET
       count = CASE WHEN old.ends_at > now() THEN old.count + 1 ELSE 1 END,
       ends_at = CASE WHEN old.ends_at > now() THEN old.ends_at ELSE excluded.ends_at END
     RETURNING count, ceil(extract(epoch FROM ends_at - now()))::int AS seconds_left`,
    [key, windowSeconds],
  );
  return counter;
}

export function uncountAttempt(session, key) {
  return session.system('UPDATE attempts SET count = count - 1 WHERE key = $1 AND count > 0', [
    key,
  ]);
}

export function forgetOldAttempts(session) {
  return session.system(
    `DELETE FROM attempts
     WHERE key IN (SELECT key FROM attempts WHERE ends_at < now() FOR UPDATE SKIP LOCKED)`,
  );
}
