import { randomUUID } from 'node:crypto';
import { createDevice } from '@lead-capture/device';
import Database from 'better-sqlite3';

/** Real SQLite behind the interface that the app's own adapter gives. */
export function openSqlite(file = ':memory:') {
  const database = new Database(file);
  const statements = new Map();
  const prepared = (sql) =>
    statements.get(sql) ?? statements.set(sql, database.prepare(sql)).get(sql);
  return {
    exec: async (sql) => void database.exec(sql),
    run: async (sql, params = []) => prepared(sql).run(params),
    all: async (sql, params = []) => prepared(sql).all(params),
    close: async () => void database.close(),
  };
}

export const noSocket = () => ({ reconnect() {}, close() {} });

/** The real device code for an account from `createTeam`: offline, and with no socket unless given. */
export function openPhone(account, options) {
  const { serverUrl, token, member, organisation } = account;
  return createDevice({
    serverUrl,
    token,
    member,
    organisation,
    newId: randomUUID,
    openSocket: noSocket,
    ...options,
    sql: options?.sql ?? openSqlite(),
  });
}
