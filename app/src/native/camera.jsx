import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useInForeground } from './useInForeground';
import { useTellChanges } from './useTellChanges';
import { useTextWatcher } from './useTextWatcher';

// Just above the stored size: more pixels would only slow the shutter and the compression.
const PHOTO = { containerFormat: 'jpeg', targetResolution: CommonResolutions.FHD_4_3 };

// Android reports a torch command that a newer one overtook as an error, though the camera runs on.
const wasOvertaken = (error) => error.message.includes('OperationCanceledException');

const openSettings = () => Linking.openSettings();

export function useCameraAccess() {
  // This hook reads the permission again whenever the app comes back to the front.
  const { hasPermission, requestPermission } = useCameraPermission();
  const [hasCamera, setHasCamera] = useState(null);

  useEffect(() => {
    async function ask() {
      const { cameraDevices } = await VisionCamera.createDeviceFactory();
      const found = cameraDevices.some((device) => device.position === 'back');
      if (found && VisionCamera.cameraPermissionStatus === 'not-determined') {
        await requestPermission();
      }
      return found;
    }
    ask().then(setHasCamera, () => setHasCamera(false));
  }, [requestPermission]);

  if (hasCamera === false) return { status: 'unavailable', openSettings };
  if (hasPermission) return { status: 'granted', openSettings };
  return { status: hasCamera ? 'denied' : 'asking', openSettings };
}

/**
 * Follows the session, which starts and stops some time after it is told to. `state` is 'starting',
 * 'ready' or 'interrupted', and `props` are the Camera's.
 */
function useSession(wanted) {
  const [phase, setPhase] = useState('stopped');
  const [isInterrupted, setInterrupted] = useState(false);
  // Until it has stopped it is not started again, or its last start would pass for the new one.
  if (!wanted && phase === 'running') setPhase('stopping');

  const props = {
    isActive: wanted && phase !== 'stopping',
    onStarted() {
      setPhase('running');
      setInterrupted(false);
    },
    onStopped: () => setPhase('stopped'),
    onInterruptionStarted: () => setInterrupted(true),
    onInterruptionEnded: () => setInterrupted(false),
  };
  if (isInterrupted) return { state: 'interrupted', props };
  return { state: wanted && phase === 'running' ? 'ready' : 'starting', props };
}

/** Mount one, and pause it with `active`: on Android a second camera unbinds the first. */
export function CardCamera({
  ref,
  style,
  active = true,
  torch = false,
  onTorchAvailable,
  onTextInView,
  onState,
  onError,
}) {
  const device = useCameraDevice('back');
  const inForeground = useInForeground();
  const session = useSession(active && inForeground);
  const photoOutput = usePhotoOutput(PHOTO);
  const text = useTextWatcher();
  const outputs = useMemo(() => [photoOutput, text.output], [photoOutput, text.output]);

  const running = session.state === 'ready';
  const hasTorch = Boolean(device?.hasTorch);
  useTellChanges(session.state, onState);
  useTellChanges(hasTorch, onTorchAvailable);
  useTellChanges(running && text.inView, onTextInView);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        // On iOS a photo with no running session raises an exception that cannot be caught.
        if (!running) throw new Error('The camera is not ready yet.');
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
        return { uri: `file://${filePath}` };
      },
    }),
    [photoOutput, running],
  );

  const torchMode = torch ? 'on' : 'off';
  return (
    <View style={style}>
      {device && (
        <Camera
          style={StyleSheet.absoluteFill}
          device={device}
          outputs={outputs}
          {...session.props}
          // Setting the torch, even to off, is an error unless the camera is running and has one.
          torchMode={running && hasTorch ? torchMode : undefined}
          // A phone held flat over a table cannot tell which way it is turned.
          orientationSource="interface"
          enableNativeTapToFocusGesture
          onError={(error) => wasOvertaken(error) || onError?.(error)}
        />
      )}
    </View>
  );
}
