import { NetworkError } from '@lead-capture/device';

export const isUnanswered = (error) => error instanceof NetworkError && !error.answered;

/**
 * Runs `change()`, a call that only the server can answer, and words its failure truthfully. A
 * request with no answer may still have arrived, so the connection is tried first: only then is it
 * certain that nothing was sent.
 */
export async function sendChange(api, change) {
  await api.health().catch((error) => {
    throw isUnanswered(error)
      ? new Error(`${error.message} This change needs a connection.`)
      : error;
  });
  return change().catch((error) => {
    if (!isUnanswered(error)) throw error;
    throw new Error('No answer came, so this change may or may not have been made.');
  });
}

/** For a call's `catch`: when its answer was lost, `hasHappened()` may still find out. */
export const unlessItHappened = (hasHappened) => async (error) => {
  if (!isUnanswered(error) || !(await hasHappened().catch(() => false))) throw error;
};
