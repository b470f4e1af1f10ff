import { fullName } from '@lead-capture/core';
import { watchMergedCaptures } from '../store/mergedCaptures.js';
import { getMeta, getRevisions } from '../store/meta.js';
import { applyPage } from './applyPage.js';
import { createBatchSize } from './batchSize.js';
import { checkDiscarded } from './checkDiscarded.js';

const PAGE_SIZE = { most: 2000, least: 25 };

/** Gives `pull()`, which fetches pages until the phone is level with the server. */
export function createPull(parts) {
  const { store, api, clock, newId, emit, onReceived } = parts;
  const size = createBatchSize(clock, PAGE_SIZE);

  function fetchPage(since, revisions) {
    const limit = size.value;
    return size.measure(limit, () => api.pull({ since, limit }, revisions));
  }

  async function storePage(page, isFresh) {
    const now = clock.now().toISOString();
    const [changed, unmerged] = await store.write(async (tx) => {
      const findUnmerged = await watchMergedCaptures(tx);
      return [await applyPage(tx, page, { isFresh, now, newId }), await findUnmerged()];
    });
    if (changed) emit({ type: 'records', fromServer: true });
    if (unmerged.length > 0) emit({ type: 'mergeDeclined', labels: unmerged.map(fullName) });
  }

  return async function pull({ firstPage, onProgress }) {
    const [cursor, revisions] = await store.read(async (tx) => [
      await getMeta(tx, 'cursor'),
      await getRevisions(tx),
    ]);
    let upcoming = firstPage ?? fetchPage(cursor, revisions);
    let hasCursor = Boolean(cursor);
    let received = 0;
    while (upcoming) {
      const page = await upcoming;
      const isFresh = Boolean(page.reset) || !hasCursor;
      hasCursor = true;
      // The next page travels while this one is stored. Its failure is met at the next await.
      upcoming = page.more && fetchPage(page.cursor, { ...revisions, records: page.revision });
      if (upcoming) upcoming.catch(() => {});

      await storePage(page, isFresh);
      received += page.changes.people.length;
      onProgress();
      onReceived(page.more ? received : null);
    }
    await checkDiscarded(parts);
  };
}
