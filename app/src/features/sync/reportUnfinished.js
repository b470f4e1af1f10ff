import { AppState } from 'react-native';

// By then the card of a lead that was just saved has usually followed it.
const AFTER_SYNC_MS = 3000;

/** Tells the team of this phone's drafts and unsent changes. Gives the function that stops it. */
export function reportUnfinished(device) {
  let timer = null;
  let hasSynced = false;

  function report() {
    clearTimeout(timer);
    timer = null;
    // The next sync tries again.
    device.unfinished.report().catch(() => {});
  }

  const unsubscribe = device.subscribe(({ type }) => {
    if (type !== 'synced') return;
    hasSynced = true;
    timer ??= setTimeout(report, AFTER_SYNC_MS);
  });
  const focus = AppState.addEventListener('change', (state) => {
    if (state === 'background' && hasSynced) report();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
    focus.remove();
  };
}
