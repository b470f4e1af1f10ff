import { Platform } from 'react-native';
import { create } from 'zustand';

// A phone's reader is part of the app.
const isBuiltIn = Platform.OS !== 'web';

/**
 * `isReady` once cards can be read, and `opensOffline` once the app itself needs no network.
 * `progress` runs from 0 to 1 while the reader loads, and `problem` says what holds it up:
 * 'connection' or 'space'.
 */
export const useReaderStatus = create(() => ({
  isReady: isBuiltIn,
  opensOffline: isBuiltIn,
  progress: Number(isBuiltIn),
  problem: null,
}));
