// The way out of a damaged file: what only this phone has moves to a new one, and a pull does the rest.
import { subjectsOf } from '@lead-capture/core';
import { claimStore } from './claimStore.js';
import { setMeta } from './meta.js';
import { MIGRATIONS } from './migrations/index.js';
import { openStore, SETTINGS } from './openStore.js';
import { overlaidRecordIds, rebase } from './overlay.js';
import { insertRows } from './sql.js';
import { explainStoreError } from './storeErrors.js';

/** Each table that is carried over, with what makes a row of it sound. */
const CARRIED = {
  meta: 'json_valid(value)',
  events: 'json_valid(doc)',
  outbox: 'json_valid(payload)',
  images: 'true',
  drafts: 'json_valid(doc)',
  draft_pictures: 'reading IS NULL OR json_valid(reading)',
  draft_images: 'true',
};
const REPLACEABLE = ['meta', 'events'];
const ROWS_AT_A_TIME = 20;
// More than a page holds, so a run of failures this long means that nothing lies beyond.
const MOST_ROWS_SKIPPED = 5000;

/** Hands `save` the rows around any page that cannot be read. True when none was lost. */
async function salvageRows(damaged, table, save) {
  const query = `SELECT rowid AS place, (${CARRIED[table]}) AS isSound, * FROM ${table}
    WHERE rowid >= ? ORDER BY rowid LIMIT ?`;
  const read = (from, count) => damaged.all(query, [from, count]).catch(() => null);
  let isWhole = true;
  for (let from = 1, skipped = 0; skipped < MOST_ROWS_SKIPPED;) {
    const rows = (await read(from, ROWS_AT_A_TIME)) ?? (await read(from, 1));
    if (rows?.length === 0) break;
    if (!rows?.every(({ isSound }) => isSound)) isWhole = false;
    for (const { place: _, isSound, ...row } of rows ?? []) if (isSound) await save(row);
    skipped = rows ? 0 : skipped + 1;
    from = Math.max(from, rows?.at(-1).place ?? 0) + 1;
  }
  return isWhole;
}

async function salvageSubjects(damaged, fresh, { position, table_name, op, payload }) {
  const stored = await damaged
    .all('SELECT record_id FROM outbox_subjects WHERE position = ?', [position])
    .catch(() => []);
  const named = subjectsOf({ table: table_name, op, payload: JSON.parse(payload) });
  const ids = [...named, ...stored.map(({ record_id }) => record_id)];
  const rows = ids.map((record_id) => ({ position, record_id }));
  await insertRows(fresh, 'INSERT OR IGNORE INTO outbox_subjects', rows);
}

/** The new file starts at the old one's version, since the damage may be what stopped its upgrade. */
async function copyOwnWork(damaged, fresh) {
  const [header] = (await damaged?.all('PRAGMA user_version').catch(() => null)) ?? [];
  if (!header) return false;
  const scripts = MIGRATIONS.slice(0, header.user_version).flat();
  await fresh.exec([SETTINGS, 'BEGIN', ...scripts].join(';'));
  const tables = await fresh.all("SELECT name FROM sqlite_master WHERE type = 'table'");
  let isWhole = true;
  for (const { name } of tables.filter((table) => table.name in CARRIED)) {
    const wasWhole = await salvageRows(damaged, name, async (row) => {
      await insertRows(fresh, `INSERT OR IGNORE INTO ${name}`, [row]);
      if (name === 'outbox') await salvageSubjects(damaged, fresh, row);
    });
    isWhole &&= wasWhole || REPLACEABLE.includes(name);
  }
  await fresh.exec(`PRAGMA user_version = ${header.user_version}; COMMIT`);
  return isWhole;
}

/**
 * Fills the empty database `fresh` from `damaged`, which is null if it would not open and is never
 * written to. True when all of the outbox, the cards and the drafts could be read.
 */
export async function rebuildStore({ damaged, fresh, member, organisation, newId }) {
  const isWhole = await copyOwnWork(damaged, fresh).catch((error) => {
    throw explainStoreError(error);
  });
  const store = await openStore(fresh);
  await store.write(async (tx) => {
    await claimStore(tx, member, organisation);
    await setMeta(tx, 'cursor', null);
    await setMeta(tx, 'lastSyncedAt', null);
    await rebase(tx, { released: await overlaidRecordIds(tx) }, newId);
  });
  return isWhole;
}
