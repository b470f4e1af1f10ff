import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Linking } from 'react-native';
import { text as recogniser } from '../phone/recognition';
import { phone } from '../phone';
import { describeImage } from '../phone/pictures';
import { killApp, openedDevice, startApp, tap } from './startApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const NOOR = ['Noor Halvorsen', 'Brightkeel Ltd', 'noor@brightkeel.example', '+44 20 7946 0123'];

const input = (label) => screen.getByLabelText(label);

/** Holds the next reading back. Gives the function that lets it go on. */
function holdReading() {
  const { PhotoRecognizer } = recogniser;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const spy = jest.spyOn(recogniser, 'PhotoRecognizer').mockImplementationOnce(async (photo) => {
    await released;
    return PhotoRecognizer(photo);
  });
  spy.mockClear();
  return { release, begun: () => waitFor(() => expect(spy).toHaveBeenCalled()) };
}

async function killWhileReading(reading) {
  await reading.begun();
  await killApp();
  // With its store closed, the reading goes nowhere.
  reading.release();
}

const leads = () => openedDevice().people.list({ kind: 'lead' });

async function openCardScan() {
  await startApp();
  await tap('Capture', 'tab');
  await tap('Scan card');
}

afterEach(async () => {
  expect(phone.crashes).toEqual([]);
  await killApp();
  jest.restoreAllMocks();
});

test('a scanned card becomes a lead with its image, and the torch stays on for the next', async () => {
  phone.showCard(NOOR, { turn: 90 });
  await openCardScan();
  await screen.findByText('Fit the card or badge in the frame');
  act(() => void phone.deliverFrame());
  expect(screen.getByText('Text in view. Take the photo.')).toBeOnTheScreen();
  await tap('Torch', 'switch');
  expect(phone.torchOn).toBe(true);

  await tap('Take photo');
  await screen.findByText('Card read');
  expect(screen.getAllByHintText('Scanned')).toHaveLength(5);
  expect(input('E-mail')).toHaveDisplayValue('noor@brightkeel.example');
  expect(input('E-mail')).toHaveProp('inputMode', 'email');
  expect(input('Phone')).toHaveProp('inputMode', 'tel');
  await tap('Warm', 'radio');
  await tap('Save and scan next');

  // On a busy machine the toast may have gone again before anything looks at the screen.
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Noor Halvorsen saved'),
  );
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  expect(await screen.findByRole('switch', { name: 'Torch' })).toBeChecked();
  const [lead, ...others] = await leads();
  expect(others).toEqual([]);
  expect(lead).toMatchObject({ company: 'Brightkeel Ltd', interest: 'warm', source: 'scan' });
  expect(describeImage(await openedDevice().cards.of(lead)).lines).toEqual(NOOR);
  expect(phone.files.size).toBe(0);

  await tap('Take photo');
  await tap('Save');
  await screen.findByText('Same e-mail');
  await tap('Merge into existing');
  await screen.findByRole('button', { name: 'Log follow-up' });
  expect(await leads()).toHaveLength(1);
});

test('a denied camera is explained, and works on return from Settings', async () => {
  phone.allowsCamera = false;
  await openCardScan();
  await screen.findByText('The camera is not allowed');
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  act(() => phone.setAppState('background'));
  phone.cameraPermission = 'authorized';
  act(() => phone.setAppState('active'));
  phone.showCard(NOOR);
  await tap('Take photo');
  await screen.findByDisplayValue('Noor');
});

test('the form opens before the card is read, and the reading spares what is typed', async () => {
  const reading = holdReading();
  phone.showCard(NOOR);
  await openCardScan();
  await tap('Take photo');
  await screen.findByText('Reading…');
  fireEvent.changeText(input('Company'), 'Brightkeel Marine');
  fireEvent(input('Phone'), 'focus');
  await tap('Save');
  reading.release();

  await screen.findByText('Not saved yet. Check what is marked first.');
  expect(input('E-mail')).toHaveDisplayValue('noor@brightkeel.example');
  expect(input('Phone')).toHaveDisplayValue('');
  await tap('Use +44 20 7946 0123');
  await tap('Save');
  await screen.findByText('Noor Halvorsen saved');
  expect(await leads()).toMatchObject([{ company: 'Brightkeel Marine', phone: NOOR[3] }]);
});

test('a card is read again after the app was killed while reading it', async () => {
  const reading = holdReading();
  phone.showCard(NOOR);
  await openCardScan();
  await tap('Take photo');
  await killWhileReading(reading);

  await startApp();
  await tap(/1 draft to finish/);
  await tap(/^Noor Halvorsen/);
  await tap('View card');
  await screen.findByLabelText('Photo of the card');
  await tap('Close');
  expect(await screen.findAllByHintText('Scanned')).toHaveLength(5);
  await tap('Save');
  await screen.findByText('Noor Halvorsen saved');
  const [lead] = await leads();
  expect(describeImage(await openedDevice().cards.of(lead)).lines).toEqual(NOOR);
});

test('a card whose reading ends the app is tried twice, and then only when asked', async () => {
  const first = holdReading();
  phone.showCard(NOOR);
  await openCardScan();
  await tap('Take photo');
  await killWhileReading(first);
  const second = holdReading();
  await startApp();
  await killWhileReading(second);

  await startApp();
  await tap(/1 draft to finish/);
  await tap(/^Scanned card/);
  await tap('Read again');
  await screen.findByDisplayValue('Noor');
});

test('the shutter rests while a call has the camera', async () => {
  await openCardScan();
  await screen.findByText('Fit the card or badge in the frame');
  act(() => void phone.events.emit('cameraInterrupted', true));
  expect(screen.getByText('A call or another app has the camera')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  act(() => void phone.events.emit('cameraInterrupted', false));
  await tap('Take photo');
  await screen.findByText('New lead');
});

test('a draft that cannot be stored is reported, and a failed save loses nothing', async () => {
  await startApp();
  await tap('Capture', 'tab');
  await tap('Manual entry');
  const [{ sqlite }] = phone.databases.values();
  await screen.findByText('New lead');
  sqlite.pragma('query_only = true');
  fireEvent.changeText(input('First name'), 'Noor');
  fireEvent.changeText(input('Phone'), '020 7946 0123');
  await screen.findByText(/The draft could not be kept/);
  await tap('Save');
  await screen.findByText(/readonly database/);

  sqlite.pragma('query_only = false');
  await tap('Save');
  await screen.findByText('Noor saved');
  expect(await leads()).toHaveLength(1);
});
