import { act, render, renderHook, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import { CardCamera, useCameraAccess } from '../../src/native/camera';
import { keepPhoto, scanImage } from '../../src/native/scan';
import { phone } from '../phone';

describe('access', () => {
  async function askForCamera() {
    const prompt = jest.fn();
    phone.events.on('cameraPrompt', prompt);
    const { result } = renderHook(useCameraAccess);
    const first = result.current.status;
    await act(async () => {});
    return { result, first, prompt };
  }

  test('asks, and is granted', async () => {
    const { result, first } = await askForCamera();
    expect([first, result.current.status]).toEqual(['asking', 'granted']);
  });

  test('a refusal is asked once, and is lifted by a visit to Settings', async () => {
    phone.allowsCamera = false;
    const { result, prompt } = await askForCamera();
    expect(result.current.status).toBe('denied');

    result.current.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
    phone.cameraPermission = 'authorized';
    act(() => phone.setAppState('active'));
    expect(result.current.status).toBe('granted');
    expect(prompt).toHaveBeenCalledTimes(1);
  });

  test('a device with no back camera is not asked', async () => {
    phone.cameras = [];
    const { result, prompt } = await askForCamera();
    expect(result.current.status).toBe('unavailable');
    expect(prompt).not.toHaveBeenCalled();
  });
});

describe('the camera', () => {
  async function showCamera(props) {
    const ref = createRef();
    const heard = {
      onState: jest.fn(),
      onError: jest.fn(),
      onTextInView: jest.fn(),
      onTorchAvailable: jest.fn(),
    };
    const camera = (active) => <CardCamera ref={ref} active={active} {...heard} {...props} />;
    const { rerender } = render(camera(true));
    const state = () => heard.onState.mock.lastCall[0];
    const untilReady = () => waitFor(() => expect(state()).toBe('ready'), { interval: 1 });
    expect(state()).toBe('starting');
    await untilReady();
    return { ref, state, untilReady, setActive: (active) => rerender(camera(active)), ...heard };
  }

  test('takes no photo while it is interrupted or stopped', async () => {
    const { ref, state } = await showCamera();
    act(() => void phone.events.emit('cameraInterrupted', true));
    expect(state()).toBe('interrupted');
    await expect(ref.current.takePhoto()).rejects.toThrow('not ready');
    act(() => void phone.events.emit('cameraInterrupted', false));
    expect(state()).toBe('ready');

    phone.events.emit('cameraStopped');
    await waitFor(() => expect(state()).toBe('starting'));
    await expect(ref.current.takePhoto()).rejects.toThrow('not ready');
    expect(phone.crashes).toEqual([]);
  });

  test('after the shortest pause, is ready only once it has started again', async () => {
    const { ref, state, untilReady, setActive, onState } = await showCamera();
    setActive(false);
    setActive(true);
    expect(state()).toBe('starting');
    await untilReady();
    await ref.current.takePhoto();
    expect(onState.mock.calls.flat()).toEqual(['starting', 'ready', 'starting', 'ready']);
  });

  test('takes a photo that can be scanned', async () => {
    phone.showCard(['Noor Halvorsen', 'Brightkeel Ltd']);
    const { ref } = await showCamera();
    const photo = await ref.current.takePhoto();
    expect(photo.uri).toMatch(/^file:\/\/\//);
    expect((await scanImage(await keepPhoto(photo))).lines[0].text).toBe('Noor Halvorsen');
  });

  test('reports text only as it comes and goes, and frees every frame', async () => {
    const { onTextInView } = await showCamera();
    const frames = [];
    for (const lines of [[], ['Noor Halvorsen'], ['Noor Halvorsen'], []]) {
      phone.showCard(lines);
      act(() => void frames.push(phone.deliverFrame()));
    }
    frames.push(phone.deliverFrame({ hasNativeBuffer: false }));
    expect(onTextInView.mock.calls.flat()).toEqual([false, true, false]);
    frames.forEach((frame) => expect(frame.dispose).toHaveBeenCalledTimes(1));
  });

  test('lights the torch only while the camera runs, also after a phone call', async () => {
    const { onError, onTorchAvailable } = await showCamera({ torch: true });
    expect(onTorchAvailable).toHaveBeenLastCalledWith(true);
    expect(phone.torchOn).toBe(true);
    act(() => phone.setAppState('background'));
    await waitFor(() => expect(phone.torchOn).toBe(false));
    act(() => phone.setAppState('active'));
    await waitFor(() => expect(phone.torchOn).toBe(true));
    expect(onError).not.toHaveBeenCalled();
  });

  test('reports a failure, but not a torch command that was overtaken', async () => {
    const { onError } = await showCamera();
    const overtaken = new Error('CameraControl$OperationCanceledException: a new enableTorch');
    const failure = new Error('The camera is disabled');
    [overtaken, failure].forEach((error) => phone.events.emit('cameraError', error));
    expect(onError.mock.calls).toEqual([[failure]]);
  });

  test('leaves a missing torch alone', async () => {
    phone.cameras[0].hasTorch = false;
    const { onError, onTorchAvailable } = await showCamera({ torch: true });
    expect(onTorchAvailable).toHaveBeenLastCalledWith(false);
    expect(onError).not.toHaveBeenCalled();
  });
});
