import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Screen } from '../../../design-system';
import { CardCamera, useCameraAccess } from '../../../native/camera';
import { NoCamera } from '../components/NoCamera';
import { ShutterBar } from '../components/ShutterBar';
import { Viewfinder } from '../components/Viewfinder';
import { captionOf, useDrafts, useEventName } from '../hooks';
import { showStep } from '../routes';
import { useCardScan } from '../useCardScan';

/** `torch` comes back from the form, so that a dim hall costs no extra tap for each card. */
export function CardScanScreen({ navigation, route: { params } }) {
  const { kind, eventId, retakeId, torch = false } = params;
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const draftCount = useDrafts().data?.length ?? 0;
  const camera = useRef(null);
  const [cameraState, setCameraState] = useState('starting');
  const [hasTorch, setHasTorch] = useState(false);
  const [seesText, setSeesText] = useState(false);
  const scan = useCardScan(camera, params, (draftId) =>
    showStep(navigation, 'RecordForm', { draftId, camera: { torch } }),
  );

  const header = {
    title: retakeId ? 'Retake photo' : 'Scan card',
    subtitle: captionOf(kind, useEventName(eventId)),
  };
  const enterByHand = () =>
    retakeId
      ? navigation.goBack()
      : showStep(navigation, 'RecordForm', { kind, eventId, camera: { torch } });

  const hasFailed = cameraState === 'failed' && !scan.busy;
  if (hasFailed || ['denied', 'unavailable'].includes(access.status)) {
    return (
      <Screen scroll={false} {...header}>
        <NoCamera
          problem={hasFailed ? 'failed' : access.status}
          onRemedy={hasFailed ? () => setCameraState('starting') : access.openSettings}
          onManual={enterByHand}
        />
      </Screen>
    );
  }

  const isReady = cameraState === 'ready';
  const isReading = scan.busy || Boolean(scan.photo);
  const drafts = (
    <IconButton
      icon="file-edit-outline"
      label="Drafts"
      count={draftCount}
      onPress={() => navigation.navigate('Drafts')}
    />
  );
  return (
    <Screen
      scroll={false}
      {...header}
      actions={draftCount > 0 && !retakeId && !isReading ? drafts : null}
      footer={
        <ShutterBar
          canTake={isReady && !isReading}
          onTake={scan.take}
          onManual={retakeId ? undefined : enterByHand}
          torch={hasTorch && { isOn: torch, toggle: () => navigation.setParams({ torch: !torch }) }}
        />
      }
    >
      <Viewfinder photo={scan.photo} {...{ isReady, isReading, seesText }}>
        {access.status === 'granted' ? (
          <CardCamera
            ref={camera}
            style={StyleSheet.absoluteFill}
            active={isFocused && !scan.photo}
            torch={torch}
            onTorchAvailable={setHasTorch}
            onTextInView={setSeesText}
            onReady={() => setCameraState('ready')}
            onError={() => setCameraState('failed')}
          />
        ) : null}
      </Viewfinder>
    </Screen>
  );
}
