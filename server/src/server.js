import { createApp } from './app.js';
import { createLog } from './config/log.js';
import { openDatabase } from './db/database.js';
import { watchRequests } from './http/drain.js';
import { createHttpServer, listen } from './http/httpServer.js';
import { scheduleJobs } from './jobs/schedule.js';
import { answerCommands } from './operator/channel.js';
import { startLiveUpdates } from './realtime/liveUpdates.js';

/**
 * Takes what `readSettings` gives, `webFolder` to serve the app, and for tests a lower
 * `passwordCost`. Gives `{url, db, close}`.
 */
export async function startServer(settings) {
  const log = createLog(settings.logLevel);
  const httpServer = createHttpServer(settings);
  const db = await openDatabase({ ...settings, log });
  httpServer.on('request', createApp({ ...settings, db, log }));
  const stopLiveUpdates = await startLiveUpdates(httpServer, db, log);
  const drain = watchRequests(httpServer);
  const stopJobs = scheduleJobs(db, settings, log);
  answerCommands(db);

  let closing;
  const close = () => (closing ??= shutDown());

  async function shutDown() {
    await drain();
    await stopJobs();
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
