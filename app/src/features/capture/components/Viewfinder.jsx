import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useCardSource } from '../../../components/CardThumbnail';
import { Icon, radius, Row, space, Text, useTheme } from '../../../design-system';

function guidance({ isReading, isReady, seesText }) {
  if (isReading) return 'Reading the card…';
  if (!isReady) return 'Starting the camera…';
  return seesText ? 'Text in view. Take the photo.' : 'Fit the card or badge in the frame';
}

/** The outline and the live guidance over the camera, which is `children`. */
export function Viewfinder({ photo, children, ...state }) {
  const { colors, tones } = useTheme();
  const source = useCardSource(photo);
  const isGood = state.seesText && !state.isReading;
  return (
    <View style={[styles.finder, { backgroundColor: colors.viewfinder }]}>
      <View style={styles.picture}>
        {children}
        {source ? <Image aria-hidden source={source} style={StyleSheet.absoluteFill} /> : null}
        <View
          style={[styles.outline, { borderColor: isGood ? tones.success.chart : colors.onFill }]}
        />
      </View>
      <Row role="status" style={[styles.guidance, { backgroundColor: colors.viewfinder }]}>
        {state.isReading ? <ActivityIndicator aria-hidden size={16} color={colors.onFill} /> : null}
        {isGood ? <Icon name="check-circle" size={16} color="onFill" /> : null}
        <Text
          aria-live="polite"
          variant="label"
          color="onFill"
          maxFontSizeMultiplier={1.3}
          style={styles.words}
        >
          {guidance(state)}
        </Text>
      </Row>
    </View>
  );
}

// Taps pass through to the camera, which focuses on them.
const styles = StyleSheet.create({
  finder: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // The shape of the photo, so that a card that fills the outline also fills the photo.
  picture: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {
    width: '88%',
    maxHeight: '88%',
    aspectRatio: 85 / 55,
    borderWidth: 3,
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
  guidance: {
    position: 'absolute',
    top: space.lg,
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1 },
});
