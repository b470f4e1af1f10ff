import { isHistoryLost, isServerFailure, isSignedOut } from '../api/errors.js';
import { countAttempt } from '../store/outbox.js';

/** Counts a failed request against the items that it carried, and puts `attempts` on the error. */
export async function chargeFailure({ store, emit, isOnline }, queue, ids, error) {
  const isOwnFailure = isServerFailure(error) && !isSignedOut(error) && !isHistoryLost(error);
  if (!isOwnFailure || !isOnline()) return;
  error.attempts = await store.write((tx) => countAttempt(tx, queue, ids, error.message));
  emit({ type: 'records' });
}
