import { LIMITS } from '@lead-capture/core';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { drawWithin, pixelsOf } from './browser/canvas';
import { hasPrint } from './browser/print';
import { useReport } from './useReport';

const BACK_CAMERA = { facingMode: 'environment', width: 1920, height: 1440 };
const LOOK_EVERY_MS = 500;
const LOOK_SIDE = 800;

const videoStyle = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const openCamera = async () => navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA });
const closeCamera = (stream) => stream.getTracks().forEach((track) => track.stop());

// Not every browser can be queried about the camera.
const queryPermission = () => navigator.permissions.query({ name: 'camera' }).catch(() => null);

async function isGranted() {
  return (await queryPermission())?.state === 'granted';
}

async function askForCamera() {
  try {
    if (!(await isGranted())) closeCamera(await openCamera());
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices.some((device) => device.kind === 'videoinput') ? 'granted' : 'unavailable';
  } catch (error) {
    // A browser that cannot show its prompt says "not supported".
    return ['NotAllowedError', 'NotSupportedError'].includes(error.name) ? 'denied' : 'unavailable';
  }
}

/** A page cannot open the browser's settings, so `openSettings` asks again. */
export function useCameraAccess() {
  const [status, setStatus] = useState('asking');
  const ask = useCallback(() => askForCamera().then(setStatus), []);

  useEffect(() => {
    const recheck = async () => (await isGranted()) && ask();
    ask();
    window.addEventListener('focus', recheck);
    return () => window.removeEventListener('focus', recheck);
  }, [ask]);

  return { status, openSettings: ask };
}

/** The back camera's `stream` while `active`, or the `error` that kept it closed. */
function useBackCamera(active) {
  const [camera, setCamera] = useState({});

  useEffect(() => {
    if (!active) return undefined;
    let wanted = true;
    const opening = openCamera();
    opening.then(
      (stream) => wanted && setCamera({ stream }),
      (error) => wanted && setCamera({ error }),
    );
    return () => {
      wanted = false;
      setCamera({});
      opening.then(closeCamera, () => {});
    };
  }, [active]);

  return camera;
}

const hasFrame = (video) => video?.readyState >= HTMLMediaElement.HAVE_CURRENT_DATA;
const showsPrint = (video) => hasFrame(video) && hasPrint(pixelsOf(drawWithin(video, LOOK_SIDE)));

function useTextInView(video, stream) {
  const [inView, setInView] = useState(false);

  useEffect(() => {
    if (!stream) return undefined;
    const timer = setInterval(() => setInView(showsPrint(video.current)), LOOK_EVERY_MS);
    return () => {
      clearInterval(timer);
      setInView(false);
    };
  }, [video, stream]);

  return inView;
}

/** Switches the torch, and says whether there is one. */
function useTorch(stream, torch) {
  const track = stream?.getVideoTracks()[0];
  const available = Boolean(track?.getCapabilities?.().torch);

  useEffect(() => {
    // Scanning goes on without the light if the camera refuses it.
    if (available) track.applyConstraints({ advanced: [{ torch }] }).catch(() => {});
  }, [available, track, torch]);

  return available;
}

async function takePhoto(video) {
  if (!hasFrame(video)) throw new Error('The camera is not ready yet.');
  const { canvas } = drawWithin(video, LIMITS.imageSide);
  return { uri: canvas.toDataURL('image/jpeg', 0.95) };
}

export function CardCamera({
  ref,
  style,
  active = true,
  torch = false,
  onTorchAvailable,
  onTextInView,
  onReady,
  onError,
}) {
  const video = useRef(null);
  const { stream, error } = useBackCamera(active);
  useReport(error, (failure) => failure && onError?.(failure));
  useReport(useTorch(stream, torch), onTorchAvailable);
  useReport(useTextInView(video, stream), onTextInView);
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(video.current) }), []);

  useEffect(() => {
    video.current.srcObject = stream ?? null;
  }, [stream]);

  return (
    <View style={style}>
      <video
        ref={video}
        autoPlay
        muted
        playsInline
        aria-hidden
        style={videoStyle}
        onLoadedData={() => onReady?.()}
      />
    </View>
  );
}
