import { endExpiredSessions } from '../db/queries/accounts.js';
import { forgetOldAttempts } from '../db/queries/attempts.js';
import * as old from '../db/queries/purge.js';
import { publish } from '../db/queries/revisions.js';
import * as storage from '../db/queries/storage.js';
import { listReportingLines } from '../db/queries/team.js';
import { watchersOf } from '../services/audience.js';
import { clearUpAfterAllLeavers } from '../services/leavers.js';

/** One step: some old records' cards, else those records, else the rest. False after the last. */
async function purgeSome(session) {
  const ids = await old.findOldPeople(session);
  if (await old.purgeSomeImages(session, ids)) return true;
  const unlinked = await old.purgeRows(session, ids);
  await publish(session, watchersOf(unlinked, await listReportingLines(session)));
  return ids.length > 0;
}

/** A table at a time and without the lock, so what is written meanwhile stays counted. */
async function remeasure(db, { id, stored_bytes: counted }) {
  let measured = 0;
  for (const table of await db.asSystem(storage.listOwnedTables)) {
    measured += await db.asSystem((session) => storage.measureTable(session, table, id));
  }
  await db.inSteps(id, async (session) => {
    const meanwhile = Math.max(session.organisation.stored_bytes - counted, 0);
    await storage.saveStoredBytes(session, measured + meanwhile);
  });
}

/** Each step holds its organisation's lock, so several processes can run this at once. */
export async function purge(db, { organisationBytes = Infinity, signal } = {}) {
  await db.asSystem(endExpiredSessions);
  await db.asSystem(forgetOldAttempts);
  await clearUpAfterAllLeavers(db);
  const purged = await db.asSystem(old.findOrganisationsToPurge);
  for (const orgId of purged) {
    await db.inSteps(orgId, (session) => !signal?.aborted && purgeSome(session));
  }
  // Edits are counted as if they added to what is stored, which matters only near the limit.
  for (const organisation of await db.asSystem(storage.listStoredBytes)) {
    const isLarge = organisation.stored_bytes > organisationBytes / 2;
    if (isLarge || purged.includes(organisation.id)) await remeasure(db, organisation);
  }
}
