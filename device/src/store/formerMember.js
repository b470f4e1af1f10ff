import { draftIds } from './drafts.js';
import { removeOrphans } from './orphans.js';
import { setMeta } from './meta.js';
import { removeRecords } from './syncedRows.js';
import { forgetReports } from './reports.js';
import { idsOf } from './sql.js';
import { getUnsavedFollowUp } from './unsavedFollowUp.js';
import { countUnsent } from './unsent.js';

/**
 * Drops the team's people, with their timelines, cards and reports. Events and members stay, since
 * unsent items name them. If the member joins again, a fresh pull lays the outbox over the rest.
 * Gives the number of changes, cards and drafts that stay.
 */
export async function keepOnlyUnsent(tx) {
  await removeRecords(tx, idsOf(await tx.all('SELECT id FROM people')));
  await removeOrphans(tx);
  await forgetReports(tx);
  await setMeta(tx, 'cursor', null);
  const { unsent } = await countUnsent(tx);
  const followUps = (await getUnsavedFollowUp(tx)) ? 1 : 0;
  return unsent + (await draftIds(tx)).length + followUps;
}
