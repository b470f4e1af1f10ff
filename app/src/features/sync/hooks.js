import { NetworkError } from '@lead-capture/device';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useDevice, useDeviceQuery, useSyncStatus } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';
import { readDevice } from '../../stores/deviceStore';
import { storesOf, useSession } from '../../stores/sessionStore';
import { describeItem } from './describeItem';

async function readOutbox(device, mostWaiting) {
  const names = { ...(await device.team()), events: await device.events.list() };
  const { problems, waiting } = await device.outbox.list(mostWaiting);
  const describe = (items) => items.map((item) => describeItem(item, names));
  return {
    organisation: names.organisation,
    problems: describe(problems),
    waiting: describe(waiting),
  };
}

/** Read only while its screen is in view, since every step of a sync changes it. */
export const useOutbox = () =>
  useDeviceQuery(['status', 'outbox'], readOutbox, { subscribed: useIsFocused() });

async function readLeftBehind(member, currentId) {
  const found = [];
  for (const store of storesOf(member).filter((one) => one.organisation.id !== currentId)) {
    const outbox = await readDevice(store, (device) => readOutbox(device, Infinity));
    const items = [...outbox.problems, ...outbox.waiting].filter(({ contents }) => contents);
    if (items.length > 0) found.push({ store, organisation: outbox.organisation, items });
  }
  return found;
}

/** What the user never sent to organisations that they are no longer in: `{store, organisation, items}` each. */
export function useLeftBehind() {
  const { member, organisation } = useSession();
  return useQuery({
    queryKey: ['leftBehind', member?.id, organisation?.id],
    queryFn: () => readLeftBehind(member, organisation?.id),
    enabled: Boolean(member),
    gcTime: 0,
  });
}

export function useIsConnected() {
  const status = useSyncStatus();
  return !status || (status.online && !status.signedOut);
}

/** Like `useAction`, for a change that only the server can make. `change` gets the server's calls first. */
export function useServerChange(change, { onDone, ...options } = {}) {
  const device = useDevice();
  return useAction(async (...args) => {
    const answer = await change(device.api, ...args).catch((error) => {
      if (!(error instanceof NetworkError) || error.answered) throw error;
      throw new Error(`${error.message} This change needs a connection.`);
    });
    await device.sync.now();
    onDone?.(answer);
  }, options);
}
