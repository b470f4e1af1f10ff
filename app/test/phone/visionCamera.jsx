// react-native-vision-camera 5, as far as the app uses it.
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Platform, View } from 'react-native';
import { useTellChanges } from '../../src/native/useTellChanges';
import { phone } from '.';

export const CommonResolutions = {
  FHD_4_3: { width: 1440, height: 1920 },
  HD_16_9: { width: 720, height: 1280 },
};

export const VisionCamera = {
  get cameraPermissionStatus() {
    return phone.cameraPermission;
  },
  createDeviceFactory: async () => ({ cameraDevices: phone.cameras }),
  createFrameOutput({ pixelFormat }) {
    if (Platform.OS === 'android' && pixelFormat !== 'rgb') {
      throw new Error('The text plugin reads only RGB frames on Android');
    }
    return { running: false };
  },
};

export function useCameraPermission() {
  const [status, setStatus] = useState(phone.cameraPermission);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setStatus(phone.cameraPermission);
    });
    return () => subscription.remove();
  }, []);

  const requestPermission = useCallback(async () => {
    phone.events.emit('cameraPrompt');
    // Android may still ask again after a first refusal.
    const refused = Platform.OS === 'android' ? 'not-determined' : 'denied';
    phone.cameraPermission = phone.allowsCamera ? 'authorized' : refused;
    setStatus(phone.cameraPermission);
    return phone.allowsCamera;
  }, []);

  return { status, hasPermission: status === 'authorized', requestPermission };
}

export const useCameraDevice = (position) => phone.cameras.find((it) => it.position === position);

export function usePhotoOutput() {
  return useRef({
    running: false,
    async capturePhotoToFile() {
      if (!this.running) {
        if (Platform.OS === 'ios') phone.crashes.push('No active and enabled video connection');
        throw new Error('The photo output is not attached to a running camera');
      }
      return { filePath: phone.savePhoto().replace('file://', '') };
    },
  }).current;
}

/** react-native-vision-camera-worklets, which never frees a runtime. */
export const worklets = {
  provider: {
    createRuntimeForThread() {
      phone.workletRuntimes += 1;
      return { setOnFrameCallback: (output, onFrame) => (output.onFrame = onFrame) };
    },
  },
};

const SESSION_STEP_MS = 20;

/** Starts and stops in order, each some time after it was asked to. */
function createSession(latest) {
  const state = { isRunning: false, isInterrupted: false, isBound: true };
  let queue = Promise.resolve();

  function change(changes) {
    Object.assign(state, changes);
    const isLive = state.isRunning && state.isBound && !state.isInterrupted;
    latest.current.outputs.forEach((output) => (output.running = isLive));
    if (!isLive) phone.torchOn = false;
  }

  function setRunning(isRunning) {
    queue = queue.then(async () => {
      await new Promise((resolve) => setTimeout(resolve, SESSION_STEP_MS));
      if (!state.isBound || state.isRunning === isRunning) return;
      change({ isRunning });
      latest.current[isRunning ? 'onStarted' : 'onStopped']?.();
    });
  }

  function interrupt(isInterrupted) {
    change({ isInterrupted });
    latest.current[isInterrupted ? 'onInterruptionStarted' : 'onInterruptionEnded']?.();
  }

  return { setRunning, interrupt, unbind: () => change({ isBound: false }) };
}

export function Camera(props) {
  const { device, outputs, isActive, torchMode, onError } = props;
  const latest = useRef(props);
  latest.current = props;
  const [session] = useState(() => createSession(latest));

  useEffect(() => {
    // Android's sessions share one provider, and each unbinds all as it comes and as it goes.
    const unbindAll = () => Platform.OS === 'android' && phone.events.emit('unbindAll');
    const listeners = Object.entries({
      unbindAll: session.unbind,
      frame: (frame) =>
        latest.current.outputs.forEach((output) => output.running && output.onFrame?.(frame)),
      cameraInterrupted: session.interrupt,
      cameraStopped: () => session.setRunning(false),
      cameraError: (error) => latest.current.onError(error),
    });
    phone.cameraMounts += 1;
    unbindAll();
    listeners.forEach((listener) => phone.events.on(...listener));
    return () => {
      session.unbind();
      listeners.forEach((listener) => phone.events.off(...listener));
      unbindAll();
    };
  }, [session]);

  useTellChanges(isActive, session.setRunning);
  useTellChanges(torchMode, () => {
    if (torchMode === undefined) return;
    if (device.hasTorch && outputs[0].running) phone.torchOn = torchMode === 'on';
    else onError(new Error('The torch cannot be set now'));
  });

  return <View testID="camera-preview" />;
}
