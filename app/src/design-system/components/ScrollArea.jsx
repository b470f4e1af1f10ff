import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { space } from '../tokens/metrics';

/**
 * `reveal(view)` scrolls the nearest ScrollArea down until the view's lower edge shows. It is a new
 * function whenever the area's height changes.
 */
export const RevealContext = createContext(() => {});

/** A scroll view that brings the focused field back into view when the keyboard shrinks it. */
export function ScrollArea({ children, ...props }) {
  const scrollView = useRef(null);
  const offset = useRef(0);
  const [windowHeight, setWindowHeight] = useState(0);

  const reveal = useCallback(
    (view) => {
      const scrollToShow = (x, y, width, height) => {
        const needed = y + height + space.xxxl - windowHeight;
        if (needed > offset.current) scrollView.current?.scrollTo({ y: needed });
      };
      // Measuring fails when the view is in another scroll area, which then reveals it.
      if (windowHeight > 0)
        view.measureLayout(scrollView.current.getInnerViewRef(), scrollToShow, () => {});
    },
    [windowHeight],
  );

  useEffect(() => {
    const input = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (input) reveal(input);
  }, [reveal]);

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => setWindowHeight(nativeEvent.layout.height)}
      {...props}
    >
      <RevealContext.Provider value={reveal}>{children}</RevealContext.Provider>
    </ScrollView>
  );
}
