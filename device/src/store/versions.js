// The version that an update must name is the server's, never the overlay's.
import { getMeta, setMeta } from './meta.js';
import { VERSIONED_TABLES } from './records.js';
import { list, LIST } from './sql.js';

const FIRST_VERSION = 1;

/** Keeps what a push's answer said of `records`, until a pull has brought them. */
export async function noteVersions(tx, records) {
  const heard = Object.fromEntries(records.map(({ id, version }) => [id, version]));
  await setMeta(tx, 'versionsHeard', { ...(await getMeta(tx, 'versionsHeard')), ...heard });
}

export const forgetVersionsHeard = (tx) => tx.run("DELETE FROM meta WHERE key = 'versionsHeard'");

/** Gives a function from each of `ids` to its version on the server, as far as this phone knows. */
export async function knownVersions(tx, ids) {
  const pulled = new Map();
  for (const table of VERSIONED_TABLES) {
    const rows = await tx.all(
      `SELECT id, json_extract(coalesce(confirmed, doc), '$.version') AS version
       FROM ${table} WHERE id IN ${LIST}`,
      [list(ids)],
    );
    rows.forEach(({ id, version }) => pulled.set(id, version));
  }
  const heard = await getMeta(tx, 'versionsHeard');
  return (id) => heard?.[id] ?? pulled.get(id) ?? FIRST_VERSION;
}
