// expo-sqlite over real SQLite. A "file" is an in-memory database that outlives its connections.
import Database from 'better-sqlite3';
import { phone } from '.';

const toBound = (value) => (typeof value === 'boolean' ? Number(value) : (value ?? null));

export async function openDatabaseAsync(name) {
  if (!phone.databases.has(name)) phone.databases.set(name, { sqlite: new Database(), open: 0 });
  const file = phone.databases.get(name);
  let closed = false;
  file.open += 1;

  function connection() {
    if (closed) throw new Error('Access to closed resource');
    return file.sqlite;
  }

  return {
    async execAsync(sql) {
      connection().exec(sql);
    },
    async prepareAsync(sql) {
      const statement = connection().prepare(sql);
      return {
        async executeAsync(params) {
          const bound = params.map(toBound);
          if (!statement.reader) return { ...statement.run(bound), getAllAsync: async () => [] };
          const rows = Array.from(statement.all(bound), (row) => ({ ...row }));
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {},
      };
    },
    async closeAsync() {
      if (connection().inTransaction) file.sqlite.exec('ROLLBACK');
      closed = true;
      file.open -= 1;
    },
  };
}

export async function deleteDatabaseAsync(name) {
  const file = phone.databases.get(name);
  if (!file) throw new Error(`Database ${name} not found`);
  if (file.open > 0) throw new Error(`Unable to delete database ${name} that is currently open`);
  phone.databases.delete(name);
}
