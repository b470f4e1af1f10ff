import { HISTORY_TABLES, VERSIONED_TABLES } from '@lead-capture/core';
import { noteServerTime } from '../store/actionTime.js';
import { removeOrphans } from '../store/orphans.js';
import { applyMerges } from '../store/merges.js';
import { noteRevision, setMeta, updateTeam } from '../store/meta.js';
import { settleAccepted } from '../store/outbox.js';
import { overlaidRecordIds, rebase } from '../store/overlay.js';
import {
  removeAllRecords,
  removeRecords,
  saveConfirmed,
  saveHistory,
} from '../store/syncedRows.js';
import { forgetReports } from '../store/reports.js';
import { resendEarlyItems } from '../store/resend.js';
import { idsOf } from '../store/sql.js';
import { removeDeleted, removeUnlessUndone } from '../store/undo.js';
import { forgetVersionsHeard } from '../store/versions.js';

/** Gives the ids of the people and events whose row the page brought or took away. */
async function saveRows(tx, page, now) {
  const { changes, removed } = page;
  for (const table of VERSIONED_TABLES) await saveConfirmed(tx, table, changes[table]);
  for (const table of HISTORY_TABLES) {
    await saveHistory(tx, table, changes[table], { isLocal: false });
  }
  await applyMerges(tx, page, now);
  await removeRecords(tx, removed.events);
  await removeUnlessUndone(tx, removed.people, now);
  return VERSIONED_TABLES.flatMap((table) => [...idsOf(changes[table]), ...removed[table]]);
}

// Pushes and pulls take turns, so every row of a pull holds the effect of every accepted item, and
// laying one over it again could hide a colleague's later change. A follow-up is a row of its own.
function isCoveredBy(page, rowIds) {
  const arrived = new Set(rowIds);
  return ({ table, subjects }) =>
    !page.more || (table !== 'follow_ups' && subjects.every((id) => arrived.has(id)));
}

async function finishPull(tx, now) {
  await forgetVersionsHeard(tx);
  await removeDeleted(tx);
  await removeOrphans(tx);
  await setMeta(tx, 'lastSyncedAt', now);
}

/** Stores one page with its cursor, so a pull that is cut off resumes. True when anything changed. */
export async function applyPage(tx, page, { isFresh, now, newId }) {
  const { changes, organisation } = page;
  if (isFresh) {
    await removeAllRecords(tx);
    await forgetReports(tx);
  }
  const team = { organisation, members: changes.members, isWhole: isFresh };
  const teamChanged = await updateTeam(tx, team);
  const rowIds = await saveRows(tx, page, now);
  await resendEarlyItems(tx, rowIds);

  const released = await settleAccepted(tx, isCoveredBy(page, rowIds));
  const withHistory = HISTORY_TABLES.flatMap((table) => changes[table].map((row) => row.person_id));
  const refreshed = isFresh ? await overlaidRecordIds(tx) : [...rowIds, ...withHistory];
  const recordsChanged = refreshed.length + released.length > 0;
  if (recordsChanged) await rebase(tx, { refreshed, released }, newId);

  if (!page.more) await finishPull(tx, now);
  await setMeta(tx, 'cursor', page.cursor);
  await noteRevision(tx, 'records', page.revision);
  await noteServerTime(tx, page.timing);
  return isFresh || teamChanged || recordsChanged;
}
