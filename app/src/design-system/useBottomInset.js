import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const isIos = Platform.OS === 'ios';
const SHOWN = isIos ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDDEN = isIos ? 'keyboardWillHide' : 'keyboardDidHide';

/** How much of the window's bottom edge the keyboard or the home bar covers. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const shown = Keyboard.addListener(SHOWN, (event) =>
      setKeyboardHeight(event.endCoordinates.height),
    );
    const hidden = Keyboard.addListener(HIDDEN, () => setKeyboardHeight(0));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);

  // Android's keyboard height leaves out the navigation bar; that of iOS includes the home bar.
  return isIos ? Math.max(keyboardHeight, bottom) : keyboardHeight + bottom;
}
