import { useEffect, useRef } from 'react';

/** Tells the latest `listener` about `value`, at first and whenever the value changes. */
export function useTellChanges(value, listener) {
  const latest = useRef(listener);
  useEffect(() => {
    latest.current = listener;
  });
  useEffect(() => {
    latest.current?.(value);
  }, [value]);
}
