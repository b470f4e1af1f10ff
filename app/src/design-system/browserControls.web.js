// A browser's own ways to go back and to move the focus.
import { useEffect, useLayoutEffect, useRef } from 'react';

const backHandlers = [];

// The app stands one history entry above the page's own, so Back arrives here before it leaves.
const isOnAppEntry = () => history.state === 'app';

window.addEventListener('popstate', () => {
  if (isOnAppEntry()) return;
  const handler = backHandlers.at(-1);
  if (!handler) return history.back();
  // Chrome's Back button would skip an entry that was pushed again here, with no tap before it.
  history.forward();
  handler.current();
});

function useLatest(value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}

/** While `isOn`, the browser's Back button calls `onBack`. The last one switched on wins. */
export function useBrowserBack(isOn, onBack) {
  const handler = useLatest(onBack);
  useEffect(() => {
    if (!isOn) return undefined;
    if (!isOnAppEntry()) history.pushState('app', '');
    backHandlers.push(handler);
    return () => backHandlers.splice(backHandlers.indexOf(handler), 1);
  }, [isOn, handler]);
}

export function useEscapeKey(isOn, onEscape) {
  const handler = useLatest(onEscape);
  useEffect(() => {
    if (!isOn) return undefined;
    const listener = ({ key }) => key === 'Escape' && handler.current();
    // A text input stops its key events from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isOn, handler]);
}

/** When `isAway` ends, gives the focus back to the control that had it at the start. */
export function useFocusReturn(isAway) {
  const control = useRef(null);
  // Not in a cleanup: React would undo that, as it restores the focus after changing the page.
  useLayoutEffect(() => {
    if (isAway) control.current = document.activeElement;
    else control.current?.focus({ preventScroll: true });
  }, [isAway]);
}

/** A ref for a dialog, which leaves the focus with a field inside that has already taken it. */
export function takeFocus(dialog) {
  if (dialog && !dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true });
}
