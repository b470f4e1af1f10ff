import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';

// PostgreSQL refuses a notification of 8,000 bytes. Larger messages go through a table.
const LARGEST_NOTIFICATION = 7900;

/**
 * socket.io's adapter, which passes messages between processes through PostgreSQL. `onListening`
 * runs whenever its connection is made. Closing it before `settled()` would leak that connection.
 */
export function createRelay(pool, { log, onListening }) {
  let attempt;

  async function follow(connecting) {
    const client = await connecting;
    // The adapter replaces a lost connection without giving it back to the pool.
    client.once('end', () => client.release(true));
    await once(client, 'drain');
    await nextTurn();
    onListening();
  }

  function connect() {
    const connecting = pool.connect();
    // The adapter tries again by itself.
    attempt = follow(connecting).catch(() => {});
    return connecting;
  }

  const adapter = createAdapter(
    { connect, query: (text, params) => pool.query(text, params) },
    {
      payloadThreshold: LARGEST_NOTIFICATION,
      errorHandler: ({ code }) => log.warn({ code }, 'a live update was not passed on'),
    },
  );
  return { adapter, settled: () => attempt };
}
