import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { claimStorage } from './storage';

// A commit must outlast a flat battery. EXTRA also flushes the journal's removal, and iOS reaches
// the disk only with fullfsync. Temporary tables stay in memory: the browser has few files to lend.
const SETTINGS = 'PRAGMA synchronous = EXTRA; PRAGMA fullfsync = ON; PRAGMA temp_store = MEMORY;';
const MOST_STATEMENTS = 200;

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

  // Each call to SQLite is a trip to another thread, so a statement is prepared once.
  const statements = new Map();

  async function forgetStatements() {
    // Finalising a failed statement reports its failure again.
    for (const statement of statements.values()) await statement.finalizeAsync().catch(() => {});
    statements.clear();
  }

  async function all(sql, params = []) {
    if (statements.size > MOST_STATEMENTS) await forgetStatements();
    if (!statements.has(sql)) statements.set(sql, await database.prepareAsync(sql));
    try {
      return await (await statements.get(sql).executeAsync(params)).getAllAsync();
    } catch (error) {
      await forgetStatements();
      throw error;
    }
  }

  return {
    exec: (sql) => database.execAsync(sql),
    run: all,
    all,
    close: () => forgetStatements().then(() => database.closeAsync()),
  };
}

/** Removes a closed database, if there is one. */
export async function deleteDatabase(name) {
  // Phones refuse to delete a database that does not exist, and opening creates it.
  await (await connect(name)).closeAsync();
  await deleteDatabaseAsync(name);
}
