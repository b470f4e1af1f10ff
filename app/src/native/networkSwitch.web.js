const EVENTS = ['online', 'offline'];

/** Calls back when NetInfo may have missed a change: in Chromium it ignores these two events. */
export function onNetworkSwitch(callback) {
  EVENTS.forEach((event) => window.addEventListener(event, callback));
  return () => EVENTS.forEach((event) => window.removeEventListener(event, callback));
}
