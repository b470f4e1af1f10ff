import { blankRecord, VERSIONED_TABLES } from '@lead-capture/core';
import { MIGRATIONS } from './migrations/index.js';
import { saveVersions } from './syncedRows.js';

const ROWS_AT_A_TIME = 1000;

/** Saves each record again, which fills new fields and works out every derived column and key. */
async function resave(tx, table) {
  const blank = blankRecord(table);
  const filled = (json) => (json === 'null' ? null : { ...blank, ...JSON.parse(json) });
  for (let lastId = ''; ;) {
    const rows = await tx.all(
      `SELECT id, doc, confirmed FROM ${table} WHERE id > ? ORDER BY id LIMIT ?`,
      [lastId, ROWS_AT_A_TIME],
    );
    if (rows.length === 0) return;
    const versions = rows.map(({ doc, confirmed }) => ({
      doc: filled(doc),
      confirmed: confirmed && JSON.stringify(filled(confirmed)),
    }));
    await saveVersions(tx, table, versions);
    lastId = rows.at(-1).id;
  }
}

/** Brings the store to this release's version. A migration need only change the tables' shape. */
export async function upgrade(tx) {
  const [{ user_version: version }] = await tx.all('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error('The data on this phone belongs to a newer version. Update the app.');
  }
  if (version === MIGRATIONS.length) return;
  await tx.exec(MIGRATIONS.slice(version).flat().join(';'));
  for (const table of VERSIONED_TABLES) await resave(tx, table);
  await tx.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
