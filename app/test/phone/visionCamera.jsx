// react-native-vision-camera 5, as far as the app uses it.
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Platform, View } from 'react-native';
import { useReport } from '../../src/native/useReport';
import { phone } from '.';

export const CommonResolutions = { FHD_4_3: { width: 1440, height: 1920 } };

export const VisionCamera = {
  get cameraPermissionStatus() {
    return phone.cameraPermission;
  },
  createDeviceFactory: async () => ({ cameraDevices: phone.cameras }),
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
      if (!this.running) throw new Error('The photo output is not attached to a running camera');
      return { filePath: phone.savePhoto().replace('file://', '') };
    },
  }).current;
}

export function useFrameOutput({ onFrame, pixelFormat }) {
  if (Platform.OS === 'android' && pixelFormat !== 'rgb') {
    throw new Error('The text plugin reads only RGB frames on Android');
  }
  const output = useRef({ running: false }).current;
  useEffect(() => {
    const deliver = (frame) => output.running && onFrame(frame);
    phone.events.on('frame', deliver);
    return () => phone.events.off('frame', deliver);
  }, [output, onFrame]);
  return output;
}

export function Camera({ device, outputs, isActive, torchMode, onStarted, onStopped, onError }) {
  // As in the library, the torch is set before the session has had time to start.
  useReport(torchMode, () => {
    if (torchMode === undefined) return;
    if (device.hasTorch && outputs[0].running) phone.torchOn = torchMode === 'on';
    else onError(new Error('The torch cannot be set now'));
  });

  useReport(isActive, () => {
    outputs.forEach((output) => (output.running = isActive));
    if (isActive) return onStarted();
    phone.torchOn = false;
    return onStopped();
  });

  useEffect(() => {
    phone.events.on('cameraError', onError);
    return () => phone.events.off('cameraError', onError);
  }, [onError]);
  return <View testID="camera-preview" />;
}
