import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../tokens/metrics';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';

const TILE_WIDTH = 130;
const DIGIT_WIDTH = 14;

/**
 * Tiles pair up in a wrapping Row, and stack when the text is large or a value is long. A `wide` one
 * has the row to itself.
 */
export function StatTile({ icon, label, value, tone = 'brand', wide, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const needed = Math.max(TILE_WIDTH, String(value).length * DIGIT_WIDTH + space.lg * 2);
  const minWidth = Math.min(needed * fontScale, width - space.lg * 2);
  return (
    <Card style={wide ? styles.wide : [styles.tile, { minWidth }]} {...props}>
      <IconTile icon={icon} tone={tone} size={wide ? 48 : 36} />
      <View style={styles.texts}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text
          variant="title"
          maxFontSizeMultiplier={1.5}
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {value}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between' },
  texts: { flexShrink: 1 },
  wide: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
