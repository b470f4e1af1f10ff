// An item that never got an answer may have been applied, so its discard is checked with the server.
import { getMeta, setMeta } from './meta.js';

export const discardedItems = async (tx) => (await getMeta(tx, 'discarded')) ?? [];

export const noteDiscarded = async (tx, { id, label }) =>
  setMeta(tx, 'discarded', [...(await discardedItems(tx)), { id, label }]);

export const forgetDiscarded = async (tx, count) =>
  setMeta(tx, 'discarded', (await discardedItems(tx)).slice(count));
