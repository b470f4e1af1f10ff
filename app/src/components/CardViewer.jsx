import { useState } from 'react';
import { Image, StatusBar, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dialog, GlyphButton, Overlay, Row, space, useDesign } from '../design-system';

const WHOLE = { scale: 1, x: 0, y: 0 };
const MOST_ZOOM = 5;
const ZOOM_STEP = 2;

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/** Zooms about the middle of the window, and never lets the photo slide out of it. */
function moved(view, { zoom = 1, right = 0, down = 0 }, { width, height }) {
  const scale = clamp(view.scale * zoom, 1, MOST_ZOOM);
  const shift = (offset, by, side) => {
    const slack = (side * (scale - 1)) / 2;
    return clamp((offset * scale) / view.scale + by, -slack, slack);
  };
  return { scale, x: shift(view.x, right, width), y: shift(view.y, down, height) };
}

function ZoomableCard({ source, onClose }) {
  const { colors } = useDesign();
  const { bottom } = useSafeAreaInsets();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [view, setView] = useState(WHOLE);
  const move = (change) => setView((current) => moved(current, change, frame));

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => move({ zoom: scaleChange })),
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => move({ right: changeX, down: changeY })),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(space.xxl)
      .onStart(() => (view.scale > 1 ? setView(WHOLE) : move({ zoom: ZOOM_STEP }))),
  );
  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];

  return (
    <Dialog label="Card" style={[styles.fill, { backgroundColor: colors.viewfinder }]}>
      <StatusBar barStyle="light-content" />
      <GestureDetector gesture={gestures}>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          <Image
            accessible
            accessibilityLabel="Photo of the card"
            source={source}
            resizeMode="contain"
            style={[styles.fill, { transform }]}
          />
        </View>
      </GestureDetector>
      <Row gap="xxl" style={[styles.controls, { bottom: bottom + space.xxl }]}>
        <GlyphButton
          variant="overlay"
          icon="magnify-minus-outline"
          label="Zoom out"
          disabled={view.scale === 1}
          onPress={() => move({ zoom: 1 / ZOOM_STEP })}
        />
        <GlyphButton
          variant="overlay"
          icon="magnify-plus-outline"
          label="Zoom in"
          disabled={view.scale === MOST_ZOOM}
          onPress={() => move({ zoom: ZOOM_STEP })}
        />
        <GlyphButton variant="overlay" icon="close" label="Close" onPress={onClose} />
      </Row>
    </Dialog>
  );
}

/** A card's photo over the whole screen: pinch, double-tap or use the buttons to zoom. */
export function CardViewer({ visible, source, onClose }) {
  return (
    <Overlay
      visible={visible}
      onClose={onClose}
      style={styles.window}
      contentContainerStyle={styles.surface}
    >
      <ZoomableCard source={source} onClose={onClose} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  window: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper passes a height on to its inner layer, but not `flex`.
  surface: { height: '100%' },
  fill: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', alignSelf: 'center' },
});
