import { StyleSheet } from 'react-native';
import { Card, RadioMark, radius, Row, space, Text } from '../../../design-system';

/** Two values of one field side by side, the older on the left. */
export function ValueChoice({ label, values, takesNewer, onPick }) {
  return (
    <Row role="radiogroup" aria-label={label} style={styles.pair}>
      {[false, true].map((isNewer, side) => (
        <Card
          key={side}
          role="radio"
          label={`${label}: ${values[side]}`}
          aria-checked={isNewer === takesNewer}
          selected={isNewer === takesNewer}
          onPress={() => onPick(isNewer)}
          style={styles.cell}
        >
          <Row gap="xs">
            <Text variant="caption" color="muted" style={styles.grow}>
              {label}
            </Text>
            <RadioMark checked={isNewer === takesNewer} size={16} />
          </Row>
          <Text variant="label">{values[side]}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  cell: {
    flex: 1,
    gap: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  grow: { flex: 1 },
});
