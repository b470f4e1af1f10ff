import pLimit from 'p-limit';
import { explainStoreError, isDamaged } from './storeErrors.js';
import { upgrade } from './upgrade.js';

// The file shrinks as rows are deleted. A new file must be told so before its first write.
// Large pages suit rows of a kilobyte, and the cache holds the list index of 100,000 people. With a
// write-ahead log a commit is one flush instead of four. The browser has none, and keeps its journal.
export const SETTINGS = `PRAGMA page_size = 16384; PRAGMA auto_vacuum = FULL; PRAGMA cache_size = -32000;
  PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = 16000000`;

/**
 * Takes turns on the one SQLite connection, so a read never sees half of a transaction.
 * `sql` is `{exec, run, all, close}`.
 */
export async function openStore(sql, { onDamage } = {}) {
  const inTurn = pLimit(1);

  const read = (work) =>
    inTurn(work, sql).catch((cause) => {
      const error = explainStoreError(cause);
      if (isDamaged(error)) onDamage?.(error);
      throw error;
    });

  const write = (work) =>
    read(async () => {
      await sql.exec('BEGIN IMMEDIATE');
      try {
        const result = await work(sql);
        await sql.exec('COMMIT');
        return result;
      } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled back.
        await sql.exec('ROLLBACK').catch(() => {});
        throw error;
      }
    });

  await read(() => sql.exec(SETTINGS));
  await write(upgrade);

  // SQLite answers from another thread. A timer would not do: Android stops them in the background.
  const pause = () => read(() => sql.all('SELECT 1'));

  // After a kill SQLite reads its log again, and stops without a word at a damaged frame. If this
  // fails, as on a full phone, the log stays as it is.
  const emptyLog = () => read(() => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)')).catch(() => {});

  return { read, write, pause, emptyLog, close: () => read(() => sql.close()) };
}
