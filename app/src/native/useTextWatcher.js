import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { CommonResolutions, VisionCamera } from 'react-native-vision-camera';
import { useTextRecognition } from 'react-native-vision-camera-ocr-plus';
import { provider } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

// The plugin reads every 12th frame, off the camera's thread, and repeats its answer in between.
const LIVE_READING = { language: 'latin', frameSkipThreshold: 12 };
const MIN_CHARACTERS_IN_VIEW = 8;

const FRAMES = {
  targetResolution: CommonResolutions.HD_16_9,
  // On Android the plugin copies the buffer as RGBA.
  pixelFormat: Platform.OS === 'android' ? 'rgb' : 'yuv',
  dropFramesWhileBusy: true,
  allowDeferredStart: true,
  enableCameraMatrixDelivery: false,
  enablePhysicalBufferRotation: false,
  enablePreviewSizedOutputBuffers: false,
};

let frames;

/** One for the app's life: the library's `useFrameOutput` leaks a runtime and its thread at each mount. */
function sharedFrames() {
  if (!frames) {
    const output = VisionCamera.createFrameOutput(FRAMES);
    frames = { output, runtime: provider.createRuntimeForThread(output.thread) };
  }
  return frames;
}

/** A camera output that watches for text, and whether it sees any. */
export function useTextWatcher() {
  const { scanText } = useTextRecognition(LIVE_READING);
  const [{ output, runtime }] = useState(sharedFrames);
  const [inView, setInView] = useState(false);

  useEffect(() => {
    const reported = createSynchronizable(false);
    runtime.setOnFrameCallback(output, (frame) => {
      'worklet';
      try {
        // Frames have no native buffer before Android 9, and the plugin needs one.
        if (!frame.hasNativeBuffer) return;
        const now = scanText(frame).resultText.length >= MIN_CHARACTERS_IN_VIEW;
        if (now === reported.getDirty()) return;
        reported.setBlocking(now);
        scheduleOnRN(setInView, now);
      } finally {
        frame.dispose();
      }
    });
  }, [output, runtime, scanText]);

  return { output, inView };
}
