import { forgetReports } from '../records/reports.js';
import { sweepLeftovers } from './leftovers.js';
import { setMeta } from './meta.js';
import { removeRecords } from './records.js';
import { idsOf } from './sql.js';

/**
 * Drops the team's people, with their timelines, cards and reports. Events and members stay, since
 * unsent items name them. If the member joins again, a fresh pull lays the outbox over the rest.
 */
export async function keepOnlyUnsent(tx) {
  await removeRecords(tx, idsOf(await tx.all('SELECT id FROM people')));
  await sweepLeftovers(tx);
  await forgetReports(tx);
  await setMeta(tx, 'cursor', null);
}
