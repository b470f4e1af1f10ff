import { localDay } from '@lead-capture/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(check) {
  const timer = setInterval(check, 30_000);
  const focus = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    focus.remove();
  };
}

/** The phone's calendar day, which moves on at midnight with the app open. */
export const useToday = () => useSyncExternalStore(subscribe, () => localDay(new Date()));
