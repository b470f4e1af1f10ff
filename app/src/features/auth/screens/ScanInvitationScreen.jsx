import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyView, Notice, radius, Screen, useDesign } from '../../../design-system';
import { useCameraAccess } from '../../../native/camera';
import { CodeCamera } from '../../../native/CodeCamera';
import { successFeedback } from '../../../native/haptics';
import { readInvitation, setInvitation } from '../invitation';

const INSTEAD = 'You can also type the server address and the invite code.';

function Scanner({ navigation }) {
  const { colors } = useDesign();
  const { status, openSettings } = useCameraAccess();
  const [hasFailed, setFailed] = useState(false);
  const [sawOtherCode, setSawOtherCode] = useState(false);

  function take(texts) {
    const invitation = texts.map(readInvitation).find(Boolean);
    if (!invitation) setSawOtherCode(true);
    if (!invitation || !navigation.isFocused()) return;
    successFeedback();
    setInvitation(invitation);
    navigation.goBack();
  }

  if (status === 'asking') return null;
  if (status === 'denied') {
    return (
      <EmptyView
        icon="camera-off-outline"
        title="The camera is not allowed"
        message={`Allow it in Settings. ${INSTEAD}`}
        action={{ label: 'Open Settings', onPress: openSettings }}
      />
    );
  }
  if (status === 'unavailable' || hasFailed) {
    return <EmptyView icon="camera-off-outline" title="No camera is ready" message={INSTEAD} />;
  }
  return (
    <>
      <CodeCamera
        style={[styles.camera, { backgroundColor: colors.viewfinder }]}
        onCodes={take}
        onError={() => setFailed(true)}
      />
      <Notice
        tone={sawOtherCode ? 'warning' : 'info'}
        title={sawOtherCode ? 'That code is not an invitation' : undefined}
        message="Point the camera at the code that your organiser finds under More, then Team."
      />
    </>
  );
}

export const ScanInvitationScreen = ({ navigation }) => (
  <Screen title="Scan an invitation">
    <Scanner navigation={navigation} />
  </Screen>
);

const styles = StyleSheet.create({
  camera: { width: '100%', aspectRatio: 1, borderRadius: radius.lg, overflow: 'hidden' },
});
