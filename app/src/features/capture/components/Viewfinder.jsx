import { StyleSheet, View } from 'react-native';
import { Icon, radius, Row, space, Text, useDesign } from '../../../design-system';
import { formatCount } from '../../../utils/format';

const CAMERA_WORDS = {
  starting: 'Starting the camera…',
  interrupted: 'A call or another app has the camera',
};

function Caption({ style, children }) {
  const { colors } = useDesign();
  return (
    <Row role="status" style={[styles.caption, { backgroundColor: colors.viewfinder }, style]}>
      {children}
    </Row>
  );
}

const Words = (props) => (
  <Text
    variant="label"
    color="onFill"
    maxFontSizeMultiplier={1.3}
    style={styles.words}
    {...props}
  />
);

function StackCount({ stack }) {
  const unread = stack.filter(({ pictures }) => pictures.some(({ reading }) => !reading)).length;
  return (
    <Caption style={styles.count}>
      <Words variant="heading">{formatCount(stack.length, 'card')}</Words>
      <Words>{unread > 0 ? `${unread} to read` : 'all read'}</Words>
    </Caption>
  );
}

/** The outline and the live guidance over the camera, which is `children`. */
export function Viewfinder({ cameraState, seesText, isTaking, stack, children }) {
  const { colors, tones } = useDesign();
  const aim = seesText ? 'Text in view. Take the photo.' : 'Fit the card or badge in the frame';
  // The dark edge and the dimmed surround show on a pale card and table, where white would not.
  const edge = { borderColor: colors.viewfinder, boxShadow: `0 0 0 1000px ${colors.surround}` };
  const line = {
    borderColor: seesText ? tones.success.chart : colors.onFill,
    backgroundColor: isTaking ? colors.surround : undefined,
  };
  return (
    <View style={[styles.finder, { backgroundColor: colors.viewfinder }]}>
      <View style={styles.picture}>
        {children}
        <View style={[styles.edge, edge]}>
          <View style={[styles.outline, line]}>
            <View style={[styles.inside, { borderColor: colors.viewfinder }]} />
          </View>
        </View>
        <Caption style={styles.guidance}>
          {seesText ? <Icon name="check-circle" size={16} color="onFill" /> : null}
          <Words aria-live="polite">{CAMERA_WORDS[cameraState] ?? aim}</Words>
        </Caption>
        {stack.length > 0 ? <StackCount stack={stack} /> : null}
      </View>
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
  edge: {
    width: '88%',
    maxHeight: '88%',
    aspectRatio: 85 / 55,
    borderWidth: 1,
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
  outline: { flex: 1, borderWidth: 3, borderRadius: radius.lg - 1 },
  inside: { flex: 1, borderWidth: 1, borderRadius: radius.md },
  caption: {
    position: 'absolute',
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    pointerEvents: 'none',
  },
  guidance: { top: space.md },
  count: { bottom: space.md, alignItems: 'baseline', paddingHorizontal: space.lg },
  words: { flexShrink: 1 },
});
