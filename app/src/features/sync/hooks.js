import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useDevice, useDeviceQuery, useSyncStatus } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';
import { eraseDevice, withFormerDevice } from '../../stores/deviceStore';
import { storesOf, useSession } from '../../stores/sessionStore';
import { describeDraft, describeItem } from './describeItem';
import { sendChange } from './sendChange';

const readNames = async (device) => ({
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
  useDeviceQuery(['status', 'outbox'], readOutbox, { subscribed: useIsFocused() });

async function reduceToUnsent(device) {
  await device.keepOnlyUnsent();
  const names = await readNames(device);
  const { problems, waiting } = await device.outbox.list(Infinity);
  const items = [
    ...[...problems, ...waiting].map((item) => describeItem(item, names)),
    ...(await device.drafts.list()).map((draft) => describeDraft(draft, names)),
  ];
  return { organisation: names.organisation, items };
}

/** A former organisation's records leave the phone. Only the user's own unsent work stays. */
async function sweepFormerStores(member, currentId) {
  const kept = [];
  for (const store of storesOf(member).filter((one) => one.organisation.id !== currentId)) {
    const unsent = await withFormerDevice(store, reduceToUnsent);
    if (unsent.items.length > 0) kept.push({ store, ...unsent });
    else await eraseDevice(store);
  }
  return kept;
}

/** What the user never sent to organisations that they are no longer in: `{store, organisation, items}` each. */
export function useLeftBehind() {
  const { member, organisation } = useSession();
  return useQuery({
    queryKey: ['leftBehind', member?.id, organisation?.id],
    queryFn: () => sweepFormerStores(member, organisation?.id),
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
    const answer = await sendChange(device.api, () => change(device.api, ...args));
    await device.sync.now();
    onDone?.(answer);
  }, options);
}
