// Replaces each native library at its boundary, so that the app's own adapters run in every test.
import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { phone } from '.';

jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-image-manipulator', () => require('./pictures').imageManipulator);
jest.mock('expo-file-system', () => require('./pictures').fileSystem);
jest.mock('react-native-nitro-image', () => require('./pictures').nitroImage);
jest.mock('react-native-vision-camera', () => require('./visionCamera'));
jest.mock('react-native-vision-camera-worklets', () => require('./visionCamera').worklets);
jest.mock('react-native-vision-camera-ocr-plus', () => require('./recognition').text);
jest.mock('react-native-vision-camera-barcode-scanner', () => require('./recognition').codes);
jest.mock('react-native-worklets', () => require('./worklets'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-task-manager', () => require('./backgroundTasks').taskManager);
jest.mock('expo-background-task', () => require('./backgroundTasks').backgroundTask);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => require('.').phone.locales,
  getCalendars: () => [{ timeZone: require('.').phone.timeZone }],
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// NetInfo's JavaScript runs for real, above this.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  getCurrentState: async () => require('.').phone.networkState(),
  configure() {},
  addListener() {},
  removeListeners() {},
}));

// A phone has no Buffer. Where this library finds one, it takes Expo's TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-browser.js');
  globalThis.Buffer = Buffer;
  return library;
});

AppState.addEventListener = (type, listener) => {
  phone.events.on(`appState:${type}`, listener);
  return { remove: () => phone.events.off(`appState:${type}`, listener) };
};

phone.reset();

beforeEach(async () => {
  phone.reset();
  await require('@react-native-async-storage/async-storage').clear();
  // Only NetInfo's check of /health uses fetch.
  globalThis.fetch = jest.fn(async () => {
    await new Promise((resolve) => setTimeout(resolve, 1));
    if (!phone.serverReachable) throw new TypeError('Network request failed');
    return { ok: true, status: 200 };
  });
});
