// These indexes are in no order that a pull follows, so each page would rewrite all of them. A long
// first pull builds them once, at its end. Until then the duplicate check reads the table.
import { getMeta, setMeta } from './meta.js';
import { list, LIST } from './sql.js';

const DEFERRED = ['people_by_email', 'people_by_phone', 'people_by_name'];

export async function deferIndexes(tx) {
  const indexes = await tx.all(`SELECT name, sql FROM sqlite_master WHERE name IN ${LIST}`, [
    list(DEFERRED),
  ]);
  if (indexes.length === 0) return;
  await setMeta(tx, 'deferredIndexes', indexes.map(({ sql }) => sql).join(';'));
  await tx.exec(indexes.map(({ name }) => `DROP INDEX ${name}`).join(';'));
}

export async function buildDeferredIndexes(tx) {
  const statements = await getMeta(tx, 'deferredIndexes');
  if (!statements) return;
  await tx.exec(statements);
  await setMeta(tx, 'deferredIndexes', null);
}
