import { AWAITS_RECORD } from './images.js';
import { sweepLeftovers } from './leftovers.js';
import { setMeta } from './meta.js';
import { PROBLEMS, UNSENT } from './outbox.js';
import { removeRecords } from './records.js';
import { forgetReports } from './reports.js';
import { idsOf } from './sql.js';
import { getUnsavedFollowUp } from './unsavedFollowUp.js';

/**
 * Drops the team's people, with their timelines, cards and reports. Events and members stay, since
 * unsent items name them. If the member joins again, a fresh pull lays the outbox over the rest.
 * Gives the number of changes, cards and drafts that stay.
 */
export async function keepOnlyUnsent(tx) {
  await removeRecords(tx, idsOf(await tx.all('SELECT id FROM people')));
  await sweepLeftovers(tx);
  await forgetReports(tx);
  await setMeta(tx, 'cursor', null);
  const [{ count }] = await tx.all(`SELECT
    (SELECT count(*) FROM outbox WHERE state IN ${UNSENT} OR state IN ${PROBLEMS})
      + (SELECT count(*) FROM images WHERE state IN ${UNSENT} AND NOT ${AWAITS_RECORD})
      + (SELECT count(*) FROM drafts) AS count`);
  return count + ((await getUnsavedFollowUp(tx)) ? 1 : 0);
}
