import { NO_ACCESS_MESSAGE } from '@lead-capture/core';
import { AppState } from 'react-native';
import { hideToast, showToast } from '../design-system';
import { announceKnownVisitors, readInBackground } from '../features/capture';
import { reportUnfinished } from '../features/sync';
import * as cacheKey from '../hooks/cacheKeys';
import { watchConnection } from '../native/network';
import { useDeviceStore } from '../stores/deviceStore';
import { expireSession } from '../stores/sessionStore';
import { refresh } from './queryClient';
import { hasWaitingWork } from './sendWaitingWork';

const REACTIONS = {
  records: () => [cacheKey.STORE, cacheKey.DRAFTS, cacheKey.STATUS].forEach(refresh),
  synced: () => refresh(cacheKey.SERVER),
  drafts: () => refresh(cacheKey.DRAFTS),
  status: () => refresh(cacheKey.STATUS),
  conflict: ({ label }) =>
    showToast(`${label} was changed by someone else too. Your changes were added.`, {
      type: 'info',
    }),
  mergeDeclined: ({ labels }) =>
    showToast(
      `Not merged, because the other record had changed. Saved by itself, with its follow-ups: ${labels.join(', ')}`,
      { type: 'error' },
    ),
  discardedTooLate: ({ labels }) =>
    showToast(`Your team already had what you discarded, so it stands: ${labels.join(', ')}`, {
      type: 'error',
    }),
  noAccess: () => showToast(NO_ACCESS_MESSAGE, { type: 'error' }),
  signedOut(reason) {
    // The last toast may name a record, which nobody may read now.
    hideToast();
    expireSession(reason);
  },
  damaged: ({ error }) => useDeviceStore.setState({ error }),
};

/** Ties the device to the screens, the network and the app's focus. Gives the function that unties it. */
export function connectDevice(device, serverUrl) {
  const unsubscribe = device.subscribe((event) => REACTIONS[event.type](event));
  const stopWatching = watchConnection(serverUrl, (online) => {
    device.sync.setOnline(online);
    refresh(cacheKey.SERVER);
  });
  const focus = AppState.addEventListener('change', async (state) => {
    device.sync.setForeground(state !== 'background');
    if (state === 'background' && (await hasWaitingWork(device))) device.sync.now();
  });
  const stopReading = readInBackground(device);
  const stopAnnouncing = announceKnownVisitors(device);
  const stopReporting = reportUnfinished(device);
  return () => {
    stopReporting();
    stopReading();
    stopAnnouncing();
    unsubscribe();
    stopWatching();
    focus.remove();
  };
}
