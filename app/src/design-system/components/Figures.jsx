import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../theme';
import { radius, space } from '../tokens/metrics';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';

const TILE_WIDTH = 130;
const DIGIT_WIDTH = 14;

/** Tiles pair up in a wrapping Row, and stack when the text is large or a value is long. */
export function StatTile({ icon, label, value, tone = 'brand', ...props }) {
  const { fontScale } = useWindowDimensions();
  const width = Math.max(TILE_WIDTH, String(value).length * DIGIT_WIDTH + space.lg * 2);
  return (
    <Card style={[styles.tile, { flexBasis: width * fontScale }]} {...props}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View>
        <Text
          variant="title"
          maxFontSizeMultiplier={1.5}
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {value}
        </Text>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function ProgressBar({ label, value, tone = 'brand' }) {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.sunken }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].chart }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'space-between' },
  track: { height: space.sm, borderRadius: radius.full },
});
