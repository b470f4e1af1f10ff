import { useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { space } from '../tokens/metrics';

/** A scroll view that brings the focused field back into view when the keyboard shrinks it. */
export function ScrollArea(props) {
  const scrollView = useRef(null);
  const offset = useRef(0);

  function revealFocusedField({ nativeEvent: { layout } }) {
    const input = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (!input) return;
    const reveal = (x, y, width, height) => {
      const needed = y + height + space.xxxl - layout.height;
      if (needed > offset.current) scrollView.current.scrollTo({ y: needed });
    };
    // Measuring fails when the field is in another scroll area, which then reveals it.
    input.measureLayout(scrollView.current.getInnerViewRef(), reveal, () => {});
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
      {...props}
    />
  );
}
