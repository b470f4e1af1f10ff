import cron from 'node-cron';
import { describeError } from '../config/log.js';
import { backUpDaily } from './dailyBackup.js';
import { purge } from './purge.js';

const HOURLY = '17 * * * *';

/** Runs the server's own jobs now and every hour. Gives the function that stops them. */
export function scheduleJobs(db, settings, log) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let running;

  async function backUp() {
    try {
      const file = await backUpDaily(db, { ...settings, signal });
      if (file) log.debug({ file }, 'daily backup written');
    } catch (error) {
      if (!signal.aborted) log.error({ reason: error.message }, 'the daily backup failed');
    }
  }

  async function runAll() {
    await purge(db, { ...settings, signal }).catch((error) =>
      log.error(describeError(error), 'the purge failed'),
    );
    if (db.folder && settings.dailyBackups > 0 && !signal.aborted) await backUp();
  }

  const run = () => (running ??= runAll().finally(() => (running = undefined)));
  const task = cron.schedule(HOURLY, run, { suppressMissedWarning: true });
  run();
  return async () => {
    stopping.abort();
    await task.destroy();
    await running;
  };
}
