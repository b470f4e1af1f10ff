import { forgetReports } from '../records/reports.js';
import { forgetImagesOfAbsent } from '../store/images.js';
import { getMeta, noteRevision, setMeta, updateTeam } from '../store/meta.js';
import { forgetSettledOfAbsent, settleAccepted } from '../store/outbox.js';
import { overlaidRecordIds, rebase } from '../store/overlay.js';
import {
  HISTORY_TABLES,
  removeAllRecords,
  removeRecords,
  saveConfirmed,
  saveHistory,
  VERSIONED_TABLES,
} from '../store/records.js';
import { createBatchSize } from './batchSize.js';

const PAGE_SIZE = { most: 2000, least: 25 };

/** Stores one page with its cursor, so a pull that is cut off resumes. True when anything changed. */
async function applyPage(tx, page, isFresh, newId) {
  const { changes, removed } = page;
  if (isFresh) {
    await removeAllRecords(tx);
    await forgetReports(tx);
  }
  const teamChanged = await updateTeam(tx, {
    organisation: page.organisation,
    members: changes.members,
  });
  for (const table of VERSIONED_TABLES) await saveConfirmed(tx, table, changes[table]);
  for (const table of HISTORY_TABLES)
    await saveHistory(tx, table, changes[table], { isLocal: false });
  const removedIds = [...removed.people, ...removed.events];
  await removeRecords(tx, removedIds);

  // Pushes and pulls take turns, so a finished pull holds the effect of every accepted item.
  const released = page.more ? [] : await settleAccepted(tx);
  const refreshed = isFresh
    ? await overlaidRecordIds(tx)
    : [
        ...removedIds,
        ...VERSIONED_TABLES.flatMap((table) => changes[table].map(({ id }) => id)),
        ...HISTORY_TABLES.flatMap((table) => changes[table].map(({ person_id }) => person_id)),
      ];
  if (refreshed.length + released.length > 0) await rebase(tx, { refreshed, released }, newId);

  // Mid-pull, a record that is absent may only not have arrived yet.
  const hasLeftovers = isFresh || removedIds.length > 0 || (await getMeta(tx, 'hasLeftovers'));
  if (hasLeftovers) await setMeta(tx, 'hasLeftovers', page.more);
  if (hasLeftovers && !page.more) {
    await forgetImagesOfAbsent(tx);
    await forgetSettledOfAbsent(tx);
  }
  await setMeta(tx, 'cursor', page.cursor);
  await noteRevision(tx, page.revision);
  return isFresh || teamChanged || refreshed.length + released.length > 0;
}

/** Gives `pull()`, which fetches pages until the phone is level with the server. */
export function createPull({ store, api, clock, newId, emit, onProgress }) {
  const size = createBatchSize(PAGE_SIZE.most, PAGE_SIZE.least);

  async function fetchPage(since, revision) {
    try {
      const page = await api.pull({ since, limit: size.value }, revision);
      size.grow();
      return page;
    } catch (error) {
      if (error.timedOut) size.shrinkBelow(size.value);
      throw error;
    }
  }

  return async function pull() {
    let [cursor, revision] = await store.read(async (tx) => [
      await getMeta(tx, 'cursor'),
      await getMeta(tx, 'revision'),
    ]);
    let upcoming = fetchPage(cursor, revision);
    let received = 0;
    while (upcoming) {
      const page = await upcoming;
      const isFresh = Boolean(page.reset) || !cursor;
      ({ cursor, revision } = page);
      // The next page travels while this one is stored. Its failure is met at the next await.
      upcoming = page.more ? fetchPage(cursor, revision) : null;
      upcoming?.catch(() => {});

      const changed = await store.write(async (tx) => {
        if (!page.more) await setMeta(tx, 'lastSyncedAt', clock.now().toISOString());
        return applyPage(tx, page, isFresh, newId);
      });
      received += page.changes.people.length;
      onProgress(page.more ? received : null);
      if (changed) emit({ type: 'records', fromServer: true });
    }
  };
}
