import { StyleSheet, View } from 'react-native';
import {
  ActionSquare,
  radius,
  Row,
  Segmented,
  space,
  Touchable,
  useDesign,
} from '../../../design-system';

const SHUTTER_SIZE = 76;
const MODES = [
  { value: false, label: 'One card', icon: 'card-account-details-outline' },
  { value: true, label: 'Stack', icon: 'cards-outline' },
];

function SideAction({ flow, disabled }) {
  if (!flow.isStack) {
    const manual = { icon: 'keyboard-outline', tone: 'neutral', label: 'Manual entry' };
    return <ActionSquare {...manual} disabled={disabled} onPress={flow.onManual} />;
  }
  return (
    <ActionSquare
      icon="format-list-checks"
      label="Review"
      disabled={disabled || flow.stackCount === 0}
      onPress={flow.onReview}
    />
  );
}

/** `flow` is null for a single further picture. `torch` is `{isOn, toggle}` when there is one. */
export function ShutterBar({ isReady, shutter, flow, torch }) {
  const { colors } = useDesign();
  return (
    <>
      {flow ? (
        <Segmented label="Mode" options={MODES} value={flow.isStack} onChange={flow.onMode} />
      ) : null}
      <Row>
        <View style={styles.side}>
          {flow ? <SideAction flow={flow} disabled={shutter.busy} /> : null}
        </View>
        <Touchable
          label="Take photo"
          disabled={!isReady}
          busy={shutter.busy}
          onPress={shutter.run}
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
    </>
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
