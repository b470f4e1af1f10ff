// Unsent work on a phone that is put away.
import { act, screen, waitFor } from '@testing-library/react-native';
import { sendWaitingWork } from '../../src/app/sendWaitingWork';
import { runInBackground } from '../../src/native/background';
import { phone } from '../phone';
import { backgroundTask, runBackgroundTasks } from '../phone/backgroundTasks';
import { lendRealServer } from './realServer';
import { killApp, openedDevice, startApp } from './startApp';

const server = lendRealServer();
const { Success } = backgroundTask.BackgroundTaskResult;

beforeAll(() => runInBackground(sendWaitingWork));
afterEach(killApp);

const connections = () => [...phone.databases.values()].reduce((sum, { open }) => sum + open, 0);

async function captureOffline(first_name) {
  await startApp(server.account);
  const email = `${first_name}@visitor.example`;
  await act(() => openedDevice().people.create({ kind: 'lead', first_name, email }));
}

test('leaving the app sends what was waiting for its next try', async () => {
  await captureOffline('Ada');
  await act(() => openedDevice().sync.setOnline(true));
  expect((await openedDevice().sync.status()).nextTryAt).not.toBeNull();

  phone.serverReachable = true;
  const now = jest.spyOn(openedDevice().sync, 'now');
  await act(async () => phone.setAppState('background'));
  await waitFor(() => expect(now).toHaveBeenCalled());
  await act(openedDevice().sync.idle);
  expect(await server.leads()).toContain('Ada');
});

test('the periodic task uses the store that the screens have open', async () => {
  await captureOffline('Ben');
  await act(async () => phone.setAppState('background'));
  phone.serverReachable = true;
  await act(async () => expect(await runBackgroundTasks()).toEqual([Success]));
  expect(await server.leads()).toContain('Ben');
  expect(connections()).toBe(1);
});

test('after a kill in the background the task opens the store, sends and closes it', async () => {
  await captureOffline('Cleo');
  await act(async () => phone.setAppState('background'));
  await killApp();
  phone.serverReachable = true;
  expect(await runBackgroundTasks()).toEqual([Success]);
  expect(await server.leads()).toContain('Cleo');
  expect(connections()).toBe(0);
});

test('screens that open during the task take the store over, and nothing is doubled', async () => {
  await captureOffline('Dara');
  await killApp();
  phone.serverReachable = true;
  const running = runBackgroundTasks();
  await startApp(server.account);
  await running;
  expect(connections()).toBe(1);
  await screen.findByText('Dara');

  phone.serverReachable = true;
  await act(() => openedDevice().sync.setOnline(true));
  expect((await server.leads()).filter((name) => name === 'Dara')).toEqual(['Dara']);
});
