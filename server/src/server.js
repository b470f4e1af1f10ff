import { createApp } from './app.js';
import { createLog } from './config/log.js';
import { openDatabase } from './db/database.js';
import { watchRequests } from './http/drain.js';
import { createHttpServer, listen } from './http/httpServer.js';
import { schedulePurge } from './jobs/purge.js';
import { startLiveUpdates } from './realtime/liveUpdates.js';

/** Takes what `readSettings` gives, and `webFolder` to serve the app. Gives `{url, db, close}`. */
export async function startServer(settings) {
  const log = createLog(settings.logLevel);
  const httpServer = createHttpServer(settings.tls);
  const db = await openDatabase({ ...settings, log });
  httpServer.on('request', createApp({ ...settings, db, log }));
  const stopLiveUpdates = await startLiveUpdates(httpServer, db, log);
  const drain = watchRequests(httpServer);
  const stopPurge = schedulePurge(db, log);

  let closing;
  const close = () => (closing ??= shutDown());

  async function shutDown() {
    await drain();
    await stopPurge();
    await stopLiveUpdates();
    await db.close();
  }

  try {
    return { url: await listen(httpServer, settings), db, close };
  } catch (error) {
    await close();
    throw error;
  }
}
