import { useState } from 'react';

/** Whether an input has the focus, and the listeners to give it, which also call the caller's own. */
export function useFocus({ onFocus, onBlur }) {
  const [focused, setFocused] = useState(false);
  const listener = (isFocused, own) => (event) => {
    setFocused(isFocused);
    own?.(event);
  };
  return [focused, { onFocus: listener(true, onFocus), onBlur: listener(false, onBlur) }];
}
