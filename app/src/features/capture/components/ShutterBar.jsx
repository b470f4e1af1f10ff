import { StyleSheet, View } from 'react-native';
import { ActionSquare, radius, Row, space, Touchable, useTheme } from '../../../design-system';

const SHUTTER_SIZE = 76;

/** `torch` is `{isOn, toggle}` when the camera has one. */
export function ShutterBar({ canTake, onTake, onManual, torch }) {
  const { colors } = useTheme();
  return (
    <Row>
      <View style={styles.side}>
        {onManual ? (
          <ActionSquare
            icon="keyboard-outline"
            tone="neutral"
            label="Manual entry"
            onPress={onManual}
          />
        ) : null}
      </View>
      <Touchable
        label="Take photo"
        disabled={!canTake}
        onPress={onTake}
        style={[styles.ring, { borderColor: colors.primary }]}
      >
        <View style={[styles.disc, { backgroundColor: colors.primary }]} />
      </Touchable>
      <View style={styles.side}>
        {torch ? (
          <ActionSquare
            role="switch"
            aria-checked={torch.isOn}
            icon={torch.isOn ? 'flashlight' : 'flashlight-off'}
            tone={torch.isOn ? 'warning' : 'neutral'}
            label="Torch"
            onPress={torch.toggle}
          />
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1 },
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: space.xs,
    borderWidth: 3,
    borderRadius: radius.full,
  },
  disc: { flex: 1, borderRadius: radius.full },
});
