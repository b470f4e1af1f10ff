import { isServerFailure } from '../api/errors.js';
import { countAttempt } from '../store/outbox.js';

// Signed out, a restored backup, another version, too many requests, and no room.
const REFUSALS_OF_ANY_ITEM = [401, 409, 426, 429, 507];

/** Notes a failed request on the items that it carried, and puts their `attempts` on the error. */
export async function chargeFailure({ store, emit, isOnline }, queue, ids, error, { isFree }) {
  if (!isServerFailure(error) || REFUSALS_OF_ANY_ITEM.includes(error.status) || !isOnline()) return;
  const cost = isFree ? 0 : 1;
  error.attempts = await store.write((tx) => countAttempt(tx, queue, ids, error.message, cost));
  emit({ type: 'records' });
}
