// SQLite's own words are all that the three platforms' errors have in common.
const DAMAGED = /malformed|not a database/i;
const FULL = /disk is full/i;
// A browser that has used up its quota says only this.
const UNWRITABLE = /disk I\/O error/i;

const storeError = (code, message, cause) => Object.assign(new Error(message), { code, cause });

export const isDamaged = (error) => error?.code === 'store_damaged';

/** A failure of the phone's storage in its user's words. Any other error comes back as it is. */
export function explainStoreError(error) {
  // A page of garbage inside a long value shows only when the value is parsed.
  if (DAMAGED.test(error.message) || error instanceof SyntaxError) {
    return storeError('store_damaged', 'The records on this phone are damaged.', error);
  }
  if (FULL.test(error.message)) {
    return storeError('phone_full', 'This phone is full. Free some space, then try again.', error);
  }
  if (UNWRITABLE.test(error.message)) {
    const message =
      'This phone’s storage failed, and may be full. Free some space, then try again.';
    return storeError('phone_full', message, error);
  }
  return error;
}
