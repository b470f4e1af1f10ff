import { draftIds } from '../store/drafts.js';
import { getMeta, setMeta } from '../store/meta.js';
import { createLoop } from '../sync/loop.js';

const NOTHING = { drafts: 0, unsent: 0 };

/** Work that exists only on this phone. Team shows how much there is, so that it is not forgotten. */
export function unfinished({ store, api, sync, newId }) {
  async function count() {
    const { unsent } = await sync.status();
    return { drafts: (await store.read(draftIds)).length, unsent };
  }

  async function report() {
    const counts = await count();
    const { phoneId = newId(), told = NOTHING } =
      (await store.read((tx) => getMeta(tx, 'unfinished'))) ?? {};
    if (counts.drafts === told?.drafts && counts.unsent === told?.unsent) return;
    const remember = (known) =>
      store.write((tx) => setMeta(tx, 'unfinished', { phoneId, told: known }));
    // If the answer is lost, nobody knows what the server holds.
    await remember(null);
    await api.reportUnfinished(phoneId, counts);
    await remember(counts);
  }

  return {
    /** `{drafts, unsent}` */
    count,
    /** Tells the server, unless it knows already. */
    report: createLoop(report).run,
  };
}
