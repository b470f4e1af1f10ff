import createCode from 'qrcode-generator';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { radius, useDesign } from '../../../design-system';

const SIDE = 208;
// The blank border that the standard asks for, in squares.
const QUIET_ZONE = 4;

function drawingOf(text) {
  const code = createCode(0, 'M');
  code.addData(text);
  code.make();
  const places = [...Array(code.getModuleCount()).keys()];
  const squares = places.flatMap((y) =>
    places
      .filter((x) => code.isDark(y, x))
      .map((x) => `M${x + QUIET_ZONE} ${y + QUIET_ZONE}h1v1h-1z`),
  );
  return { path: squares.join(''), side: places.length + 2 * QUIET_ZONE };
}

/** Black on white in both themes, since not every camera reads it the other way round. */
export function QrCode({ text, label }) {
  const { colors } = useDesign();
  const { path, side } = useMemo(() => drawingOf(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={colors.onFill} />
        <Path d={path} fill={colors.viewfinder} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.md },
});
