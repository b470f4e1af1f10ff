import pg from 'pg';
import { runTransaction } from './transaction.js';
import { SESSION_SETTINGS, types } from './values.js';

// Long work, such as a migration or a backup, lifts these with SET LOCAL.
const TIMEOUTS = `
  SET statement_timeout = '30s';
  SET idle_in_transaction_session_timeout = '15s';`;

export async function openPostgres({ databaseUrl, log }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    fallback_application_name: 'lead-capture-crm',
    types,
    max: 12,
    connectionTimeoutMillis: 15_000,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    async onConnect(client) {
      // The pool listens only to idle clients, and an unheard error would end the process.
      client.on('error', ({ code, message }) =>
        log.warn({ code, reason: message }, 'database connection lost'),
      );
      await client.query(SESSION_SETTINGS + TIMEOUTS);
    },
  });
  // An idle client's error arrives here as well, and has been logged above.
  pool.on('error', () => {});

  async function transaction(work, options) {
    const client = await pool.connect();
    try {
      return await runTransaction(client, work, options);
    } finally {
      client.release();
    }
  }

  try {
    await pool.query('SELECT 1');
  } catch (cause) {
    await pool.end();
    const message = `Cannot open the database at DATABASE_URL: ${cause.message || cause.code}`;
    throw Object.assign(new Error(message, { cause }), { code: cause.code });
  }

  let closing;
  return { transaction, pool, close: () => (closing ??= pool.end()) };
}
