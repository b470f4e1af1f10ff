// The version that an update must name is the server's, never the overlay's.
import { FIRST_VERSION, VERSIONED_TABLES } from '@lead-capture/core';
import { insertRows, list, LIST } from './sql.js';

/** Keeps what a push's answer said of `records`, until a pull has brought them. */
export const noteVersions = (tx, records) =>
  insertRows(tx, 'INSERT OR REPLACE INTO versions_heard', records, ({ id, version }) => ({
    id,
    version,
  }));

export const forgetVersionsHeard = (tx) => tx.run('DELETE FROM versions_heard');

const pulledVersions = (table) =>
  `SELECT id, json_extract(coalesce(confirmed, doc), '$.version') AS version FROM ${table}`;

/** Gives a function from each of `ids` to its version on the server, as far as this phone knows. */
export async function knownVersions(tx, ids) {
  const known = new Map();
  for (const query of [...VERSIONED_TABLES.map(pulledVersions), 'SELECT * FROM versions_heard']) {
    const rows = await tx.all(`${query} WHERE id IN ${LIST}`, [list(ids)]);
    rows.forEach(({ id, version }) => known.set(id, version));
  }
  return (id) => known.get(id) ?? FIRST_VERSION;
}
