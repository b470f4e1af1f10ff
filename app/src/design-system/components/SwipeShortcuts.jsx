import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { space } from '../tokens/metrics';
import { ActionSquare } from './Button';
import { SwipingContext } from './Touchable';

const ACTION_WIDTH = 72;

/** Swiping left reveals shortcuts. `rowKey` closes the row when a list reuses it for another item. */
export function SwipeShortcuts({ actions, rowKey, children }) {
  const swipeable = useRef(null);
  const [revealed, setRevealed] = useState(false);

  useEffect(() => {
    swipeable.current.reset();
    setRevealed(false);
  }, [rowKey]);

  function run(action) {
    swipeable.current.close();
    action.onPress();
  }

  // The buttons exist only while revealed, so that screen readers and the Tab key skip them.
  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {revealed
        ? actions.map((action) => (
            <ActionSquare key={action.label} {...action} onPress={() => run(action)} />
          ))
        : null}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setRevealed(true)}
      onSwipeableClose={() => setRevealed(false)}
      containerStyle={styles.container}
    >
      <SwipingContext.Provider value={revealed}>{children}</SwipingContext.Provider>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm },
});
