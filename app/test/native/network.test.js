import { watchConnection } from '../../src/native/network';
import { phone } from '../phone';

const SERVER = 'https://crm.example';
let heard;
let stop;

async function watch() {
  heard = [];
  stop = watchConnection(SERVER, (online) => heard.push(online));
  await jest.advanceTimersByTimeAsync(1);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => stop());

test('reports airplane mode at once, and the return of the network', async () => {
  phone.connected = false;
  await watch();
  expect(heard).toEqual([false]);
  phone.setConnected(true);
  expect(heard).toEqual([false, true]);
});

test('dead Wi-Fi counts as online, and is reported again when the server answers', async () => {
  phone.serverReachable = false;
  await watch();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(heard).toEqual([true]);

  phone.serverReachable = true;
  await jest.advanceTimersByTimeAsync(6000);
  expect(heard).toEqual([true, true]);
});

test('notices a change that happened in the background', async () => {
  await watch();
  phone.connected = false;
  phone.setAppState('active');
  await jest.advanceTimersByTimeAsync(1);
  expect(heard.at(-1)).toBe(false);
});

test('asks only our server, and nobody once stopped', async () => {
  await watch();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(new Set([`${SERVER}/health`]));

  stop();
  fetch.mockClear();
  heard = [];
  phone.setConnected(true);
  await jest.advanceTimersByTimeAsync(200_000);
  expect(fetch).not.toHaveBeenCalled();
  expect(heard).toEqual([]);
});

test('stopping before the first answer leaves nothing running', async () => {
  const listener = jest.fn();
  stop = watchConnection(SERVER, listener);
  stop();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(listener).not.toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalled();
});
