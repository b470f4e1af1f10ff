import { LIMITS } from '@lead-capture/core';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { drawWithin, pixelsOf } from './browser/canvas';
import { hasPrint } from './browser/print';
import { useTellChanges } from './useTellChanges';

const BACK_CAMERA = { facingMode: 'environment', width: 1920, height: 1440 };
const LOOK_EVERY_MS = 500;
const LOOK_SIDE = 800;
// Opening a camera takes up to a second, so it stays open for as long as a talk with a visitor.
const PAUSED_FOR_MS = 120_000;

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

/** True while `active`, and for a time after. */
function useLingering(active) {
  const [lingers, setLingers] = useState(active);
  if (active && !lingers) setLingers(true);
  useEffect(() => {
    if (active) return undefined;
    const timer = setTimeout(() => setLingers(false), PAUSED_FOR_MS);
    return () => clearTimeout(timer);
  }, [active]);
  return lingers;
}

/** The back camera's `stream` while `isOpen`, or the `error` that keeps it closed. */
function useBackCamera(isOpen) {
  const [camera, setCamera] = useState({});

  useEffect(() => {
    if (!isOpen) return undefined;
    let wanted = true;
    const report = (state) => wanted && setCamera(state);
    function watch(stream) {
      const [track] = stream.getVideoTracks();
      // A call or another app mutes the track, which leaves its last frame on the screen.
      track.onmute = track.onunmute = () => report({ stream, isInterrupted: track.muted });
      track.onended = () => report({ error: new Error('The camera stopped.') });
      report({ stream });
    }
    const opening = openCamera();
    opening.then(watch, (error) => report({ error }));
    return () => {
      wanted = false;
      setCamera({});
      opening.then(closeCamera, () => {});
    };
  }, [isOpen]);

  return camera;
}

/** Plays the video while there is a `stream`, and says whether it shows a new frame yet. */
function useIsLive(video, stream) {
  const [isLive, setLive] = useState(false);

  useEffect(() => {
    if (!stream) return undefined;
    const element = video.current;
    const request = element.requestVideoFrameCallback(() => setLive(true));
    // It is refused only when a pause overtakes it.
    element.play().catch(() => {});
    return () => {
      element.cancelVideoFrameCallback(request);
      element.pause();
      setLive(false);
    };
  }, [video, stream]);

  return isLive;
}

const hasFrame = (video) => video?.readyState >= HTMLMediaElement.HAVE_CURRENT_DATA;
const showsPrint = (video) => hasFrame(video) && hasPrint(pixelsOf(drawWithin(video, LOOK_SIDE)));

function useTextInView(video, stream, takenAt) {
  const [inView, setInView] = useState(false);

  useEffect(() => {
    if (!stream) return undefined;
    function look() {
      // A look takes a few frames' time, which must not hold up the form after the shutter.
      if (performance.now() - takenAt.current > LOOK_EVERY_MS) setInView(showsPrint(video.current));
    }
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => {
      clearInterval(timer);
      setInView(false);
    };
  }, [video, stream, takenAt]);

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

/** A drawn frame has no tags, so one that is small enough is already the `image` to keep. */
async function takePhoto(video) {
  if (!hasFrame(video)) throw new Error('The camera is not ready yet.');
  const { canvas } = drawWithin(video, LIMITS.imageSide);
  const uri = canvas.toDataURL('image/jpeg', 0.9);
  const base64 = uri.slice(uri.indexOf(',') + 1);
  return { uri, image: 0.75 * base64.length <= LIMITS.imageBytes ? base64 : undefined };
}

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
  const video = useRef(null);
  const takenAt = useRef(0);
  const { stream, isInterrupted, error } = useBackCamera(useLingering(active));
  useEffect(() => {
    video.current.srcObject = stream ?? null;
  }, [stream]);

  const running = active && !isInterrupted ? stream : undefined;
  const state = useIsLive(video, running) ? 'ready' : 'starting';
  useTellChanges(isInterrupted ? 'interrupted' : state, onState);
  useTellChanges(error, (failure) => failure && onError?.(failure));
  useTellChanges(useTorch(stream, torch && active), onTorchAvailable);
  useTellChanges(useTextInView(video, running, takenAt), onTextInView);
  useImperativeHandle(
    ref,
    () => ({
      takePhoto() {
        takenAt.current = performance.now();
        return takePhoto(video.current);
      },
    }),
    [],
  );

  return (
    <View style={style}>
      <video ref={video} muted playsInline aria-hidden style={videoStyle} />
    </View>
  );
}
