import { once } from 'node:events';
import http from 'node:http';
import pino from 'pino';
import { createApp } from './app.js';
import { openDatabase } from './db/database.js';
import { schedulePurge } from './jobs/purge.js';
import { startLiveUpdates } from './realtime/liveUpdates.js';

/** Opens the database, listens, and gives `{url, db, close}`. */
export async function startServer({ port, host, dataDir, databaseUrl, logLevel, webFolder }) {
  const log = pino({ level: logLevel });
  const db = await openDatabase({ databaseUrl, dataDir, log });
  const httpServer = http.createServer(createApp({ db, log, webFolder }));
  const io = startLiveUpdates(httpServer, db);
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    await db.close();
    throw error;
  }
  const stopPurge = schedulePurge(db, log);

  let closing;
  const close = () => (closing ??= shutDown());

  async function shutDown() {
    await io.close();
    await stopPurge();
    await db.close();
  }

  const address = host.includes(':') ? `[${host}]` : host;
  return { url: `http://${address}:${httpServer.address().port}`, db, close };
}
