import { useEffect } from 'react';
import { downloadReaderFiles } from './browser/readerFiles';
import { useReaderStatus } from './readerStatus';

const RETRY_MS = 10_000;

/** Has the service worker store the app's own files. Private windows may offer none. */
async function storeApp() {
  const registration = await navigator.serviceWorker?.register('/service-worker.js');
  if (!registration) return;
  const worker = registration.active ?? registration.waiting ?? registration.installing;
  while (!registration.active) {
    if (worker.state === 'redundant') throw new Error('The app could not be stored.');
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
  useReaderStatus.setState({ opensOffline: true });
}

async function storeReader(signal) {
  try {
    await downloadReaderFiles(signal);
  } catch (error) {
    useReaderStatus.setState({
      problem: error.name === 'QuotaExceededError' ? 'space' : 'connection',
    });
    throw error;
  }
}

function pause(signal) {
  return new Promise((resolve) => {
    const over = AbortSignal.any([signal, AbortSignal.timeout(RETRY_MS)]);
    over.onabort = resolve;
    window.addEventListener('online', resolve, { signal: over });
  });
}

async function keepTrying(work, signal) {
  while (!signal.aborted) {
    try {
      return await work(signal);
    } catch {
      await pause(signal);
    }
  }
}

function useUntilDone(work, isWanted) {
  useEffect(() => {
    if (!isWanted) return undefined;
    const controller = new AbortController();
    keepTrying(work, controller.signal);
    return () => controller.abort();
  }, [work, isWanted]);
}

/** Stores the app in the background once a screen shows, and the card reader after sign-in. */
export function useOfflineCopy({ isShown, isSignedIn }) {
  const isReady = useReaderStatus((status) => status.isReady);
  useUntilDone(storeApp, isShown);
  useUntilDone(storeReader, isShown && isSignedIn && !isReady);
}
