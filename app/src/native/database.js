import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { claimStorage } from './storage';

// A commit must outlast a flat battery. EXTRA also flushes the journal's removal, and iOS reaches
// the disk only with fullfsync. Temporary tables stay in memory: the browser has few files to lend.
const SETTINGS = 'PRAGMA synchronous = EXTRA; PRAGMA fullfsync = ON; PRAGMA temp_store = MEMORY;';

export async function openDatabase(name) {
  await claimStorage();
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  await database.execAsync(SETTINGS);
  return {
    exec: (sql) => database.execAsync(sql),
    run: (sql, params = []) => database.runAsync(sql, params),
    all: (sql, params = []) => database.getAllAsync(sql, params),
    close: () => database.closeAsync(),
  };
}

/** Removes a closed database, if there is one. */
export async function deleteDatabase(name) {
  // Phones refuse to delete a database that does not exist, and opening creates it.
  const database = await openDatabase(name);
  await database.close();
  await deleteDatabaseAsync(name);
}
