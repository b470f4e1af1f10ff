import { getMeta, getRevisions } from '../store/meta.js';
import { applyPage } from './applyPage.js';
import { createBatchSize } from './batchSize.js';

const PAGE_SIZE = { most: 2000, least: 25 };

/** Gives `pull()`, which fetches pages until the phone is level with the server. */
export function createPull({ store, api, clock, newId, emit, onReceived }) {
  const size = createBatchSize(clock, PAGE_SIZE);

  function fetchPage(since, revisions) {
    const limit = size.value;
    return size.measure(limit, () => api.pull({ since, limit }, revisions));
  }

  return async function pull({ onProgress }) {
    const [cursor, revisions] = await store.read(async (tx) => [
      await getMeta(tx, 'cursor'),
      await getRevisions(tx),
    ]);
    let upcoming = fetchPage(cursor, revisions);
    let hasCursor = Boolean(cursor);
    let received = 0;
    while (upcoming) {
      const page = await upcoming;
      const isFresh = Boolean(page.reset) || !hasCursor;
      hasCursor = true;
      // The next page travels while this one is stored. Its failure is met at the next await.
      upcoming = page.more && fetchPage(page.cursor, { ...revisions, records: page.revision });
      if (upcoming) upcoming.catch(() => {});

      const now = clock.now().toISOString();
      const changed = await store.write((tx) => applyPage(tx, page, { isFresh, now, newId }));
      received += page.changes.people.length;
      onProgress();
      onReceived(page.more ? received : null);
      if (changed) emit({ type: 'records', fromServer: true });
    }
  };
}
