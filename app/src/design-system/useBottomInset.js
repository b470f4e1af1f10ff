import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const isIos = Platform.OS === 'ios';
const SHOWN = isIos ? 'keyboardWillShow' : 'keyboardDidShow';

const currentKeyboardHeight = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

/** How much of the window's bottom edge the keyboard or the home bar covers. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(currentKeyboardHeight);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOWN, (event) => setKeyboardHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardWillHide', () => setKeyboardHeight(0)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android's keyboard height leaves out the navigation bar; that of iOS includes the home bar.
  return isIos ? Math.max(keyboardHeight, bottom) : keyboardHeight + bottom;
}
