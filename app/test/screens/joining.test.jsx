// The first screen: finding the team's server.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import App from '../../src/app/App';
import { setInvitation } from '../../src/features/auth/invitation';
import { phone } from '../phone';
import { killApp, tap } from './startApp';

beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setInvitation(null);
  render(<App />);
});
afterEach(async () => {
  await killApp();
  jest.restoreAllMocks();
});

async function signInAt(address) {
  const typed = { 'Server address': address, 'E-mail': 'sam@team.example', Password: 'a phrase' };
  for (const [label, words] of Object.entries(typed)) {
    fireEvent.changeText(await screen.findByLabelText(label), words);
  }
  await tap('Sign in');
}

async function showCodes(codes, expected) {
  phone.showCard([], { codes });
  await waitFor(async () => {
    await act(async () => void phone.deliverFrame());
    screen.getByText(expected);
  });
}

test('the camera is asked for once, reads an invitation and names its server', async () => {
  const prompt = jest.fn();
  phone.events.on('cameraPrompt', prompt);
  await tap('Scan an invitation');
  await showCodes(['https://shop.example/'], 'That code is not an invitation');
  await showCodes(['https://crm.example/#invite=ACDE3467'], 'You are invited to crm.example');

  expect(await screen.findByText('crm.example')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Server address')).toBeNull();
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(phone.workletRuntimes).toBe(0);
});

test('a release build says that it refuses plain HTTP, and sends nothing', async () => {
  axios.defaults.adapter = jest.fn();
  await screen.findByLabelText('Server address');
  jest.replaceProperty(globalThis, '__DEV__', false);
  await signInAt('192.168.1.20:4000');
  expect(await screen.findByText(/http:\/\/192.168.1.20:4000 is plain HTTP/)).toBeOnTheScreen();
  expect(axios.defaults.adapter).not.toHaveBeenCalled();
});

// React Native gives the system's reason as the failed request's response.
test.each([
  ['CertPathValidatorException: Trust anchor for certification path not found.', /not trust the/],
  ['The certificate for this server is invalid.', /not trust the certificate/],
  ['Unable to resolve host "crm.example"', /The phone says: Unable to resolve host/],
])('a failure that says "%s" is explained', async (response, explanation) => {
  axios.defaults.adapter = () => Promise.reject({ code: 'ERR_NETWORK', request: { response } });
  await signInAt('crm.example');
  expect(await screen.findByText(explanation)).toBeOnTheScreen();
});
