import { discardedItems, forgetDiscarded } from '../store/discarded.js';
import { idsOf } from '../store/sql.js';

// Their ids travel in the address.
const MOST_AT_A_TIME = 100;

/** Tells the user of each discarded item that the server had applied all the same. */
export async function checkDiscarded({ store, api, emit }) {
  const items = (await store.read(discardedItems)).slice(0, MOST_AT_A_TIME);
  if (items.length === 0) return;
  const { applied } = await api.receipts(idsOf(items));
  const labels = items.filter(({ id }) => applied.includes(id)).map(({ label }) => label);
  if (labels.length > 0) emit({ type: 'discardedTooLate', labels });
  await store.write((tx) => forgetDiscarded(tx, items.length));
}
