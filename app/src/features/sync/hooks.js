import { useIsFocused } from '@react-navigation/native';
import * as cacheKey from '../../hooks/cacheKeys';
import { useDevice, useDeviceQuery, useSyncStatus } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';
import { describeItem } from './describeItem';
import { sendChange } from './sendChange';

export const readNames = async (device) => ({
  ...(await device.team()),
  events: await device.events.list(),
});

async function readOutbox(device) {
  const names = await readNames(device);
  const { problems, waiting } = await device.outbox.list();
  const describe = (items) => items.map((item) => describeItem(item, names));
  return { problems: describe(problems), waiting: describe(waiting) };
}

/** Read only while its screen is in view, since every step of a sync changes it. */
export const useOutbox = () =>
  useDeviceQuery(cacheKey.outbox(), readOutbox, { subscribed: useIsFocused() });

export function useIsConnected() {
  const status = useSyncStatus();
  return !status || status.online;
}

/** Like `useAction`, for a change that only the server can make. `change` gets the server's calls first. */
export function useServerChange(change, { onDone, ...options } = {}) {
  const device = useDevice();
  return useAction(async (...args) => {
    const answer = await sendChange(device.api, () => change(device.api, ...args));
    await device.sync.now();
    onDone?.(answer);
  }, options);
}
