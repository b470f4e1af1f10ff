import { AppState } from 'react-native';

/** Calls back when NetInfo may have missed a change: iOS reports none to an app in the background. */
export function onNetworkSwitch(callback) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') callback();
  });
  return () => subscription.remove();
}
