import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { claimStorage } from './storage';

// A commit must outlast a flat battery. EXTRA also flushes the journal's removal, and iOS reaches
// the disk only with fullfsync. Temporary tables stay in memory: the browser has few files to lend.
const SETTINGS = 'PRAGMA synchronous = EXTRA; PRAGMA fullfsync = ON; PRAGMA temp_store = MEMORY;';

async function connect(name) {
  await claimStorage();
  return openDatabaseAsync(name, { useNewConnection: true });
}

export async function openDatabase(name) {
  const database = await connect(name);
  await database.execAsync(SETTINGS).catch(async (error) => {
    await database.closeAsync();
    throw error;
  });

  // Finalising a failed statement fails too, and in a browser runAsync then loses the first reason.
  async function execute(sql, params, read) {
    const statement = await database.prepareAsync(sql);
    try {
      return await read(await statement.executeAsync(params));
    } finally {
      await statement.finalizeAsync().catch(() => {});
    }
  }

  return {
    exec: (sql) => database.execAsync(sql),
    run: (sql, params = []) => execute(sql, params, (result) => result),
    all: (sql, params = []) => execute(sql, params, (result) => result.getAllAsync()),
    close: () => database.closeAsync(),
  };
}

/** Removes a closed database, if there is one. */
export async function deleteDatabase(name) {
  // Phones refuse to delete a database that does not exist, and opening creates it.
  await (await connect(name)).closeAsync();
  await deleteDatabaseAsync(name);
}
