// The whole app on the test phone, signed in and with no network.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import App from '../../src/app/App';
import { queryClient } from '../../src/app/queryClient';
import { closeDevice, useDeviceStore } from '../../src/stores/deviceStore';
import { phone } from '../phone';

const ORGANISATION = {
  id: '7d0c5f0e-3b0a-4c57-9a41-0f4d6f1f2a10',
  name: 'Sample Ltd',
  country: 'GB',
  currency: 'EUR',
};
const MEMBER = {
  id: '2f6b1c9a-8d34-4e0b-b5a7-6c1e9d3f4b21',
  org_id: ORGANISATION.id,
  display_name: 'Sam Sample',
  email: 'sam@team.example',
  role: 'staff',
  manager_id: null,
  active: true,
};

// React Native's parts are compiled as they are first shown, which is slow without Jest's cache.
jest.setTimeout(480_000);
configure({ asyncUtilTimeout: 60_000 });

export async function startApp(account) {
  // The app runs on real timers and redraws between a test's steps, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  phone.connected = false;
  phone.serverReachable = false;
  const state = {
    serverUrl: 'https://crm.example',
    token: 'sample',
    member: MEMBER,
    organisation: ORGANISATION,
    ...account,
  };
  await AsyncStorage.setItem('session', JSON.stringify({ state, version: 0 }));
  render(<App />);
  await screen.findByRole('tab', { name: 'Capture' });
}

/** Ends the app as the system would. Its store stays on the phone. */
export async function killApp() {
  await cleanupAsync();
  await act(closeDevice);
  queryClient.clear();
}

export const openedDevice = () => useDeviceStore.getState().device;

export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}
