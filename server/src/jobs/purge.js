import cron from 'node-cron';
import { describeError } from '../config/log.js';
import { endExpiredSessions } from '../db/queries/accounts.js';
import { forgetOldAttempts } from '../db/queries/attempts.js';
import { findOrganisationsToPurge, purgeOldRows } from '../db/queries/purge.js';
import { publish } from '../db/queries/revisions.js';
import { listReportingLines } from '../db/queries/team.js';
import { watchersOf } from '../services/audience.js';

const HOURLY = '17 * * * *';

/** Each organisation is purged under its lock, so several processes can run this at once. */
export async function purge(db) {
  await db.asSystem(endExpiredSessions);
  await db.asSystem(forgetOldAttempts);
  for (const orgId of await db.asSystem(findOrganisationsToPurge)) {
    await db.asSystem(async (session) => {
      if (!(await session.enterOrganisation(orgId))) return;
      const unlinked = await purgeOldRows(session);
      await publish(session, watchersOf(unlinked, await listReportingLines(session)));
    });
  }
}

/** Purges now and every hour. Gives the function that stops it. */
export function schedulePurge(db, log) {
  let running;
  const run = () =>
    (running = purge(db).catch((error) => log.error(describeError(error), 'the purge failed')));
  const task = cron.schedule(HOURLY, run, { noOverlap: true, suppressMissedWarning: true });
  run();
  return async () => {
    await task.destroy();
    await running;
  };
}
