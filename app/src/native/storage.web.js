import { prepareSqliteFiles } from './browser/sqliteFiles';

// Long enough for the page that a reload replaces to let go.
const LOCK_WAIT_MS = 3000;

const OTHER_TAB = 'Lead Capture is already open in another tab. Close that tab, then try again.';
const INSECURE =
  'This browser stores records only on a secure address. Open the app with https://.';

let claim = null;

/** Resolves to a function that gives the lock up. Closing the page does so too. */
function takeLock() {
  return new Promise((resolve, reject) => {
    const hold = () => new Promise((release) => resolve(release));
    navigator.locks
      .request('lead-capture-store', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, hold)
      .catch(() => reject(new Error(OTHER_TAB)));
  });
}

async function takeStorage() {
  if (!window.isSecureContext) throw new Error(INSECURE);
  const release = await takeLock();
  await prepareSqliteFiles().catch((error) => {
    release();
    throw error;
  });
  // Asks the browser not to evict unsent leads when the disk fills.
  navigator.storage.persist();
}

/** SQLite's files can be open in one tab only, and its worker does not recover from a refusal. */
export function claimStorage() {
  claim ??= takeStorage().catch((error) => {
    claim = null;
    throw error;
  });
  return claim;
}
