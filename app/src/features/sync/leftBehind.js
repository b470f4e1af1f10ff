import { useQuery } from '@tanstack/react-query';
import * as cacheKey from '../../hooks/cacheKeys';
import { eraseDevice, withFormerDevice } from '../../stores/deviceStore';
import { storesOf, useSession } from '../../stores/sessionStore';
import { describeDraft, describeItem } from './describeItem';
import { readNames } from './hooks';

const describeFollowUp = ({ values, ...typed }, names) =>
  describeItem(
    { label: 'Unnamed', ...typed, table: 'follow_ups', op: 'insert', payload: values },
    names,
  );

async function readUnsent(device) {
  const names = await readNames(device);
  const { problems, waiting } = await device.outbox.list(Infinity);
  const followUp = await device.unsavedFollowUp.get();
  return [
    ...[...problems, ...waiting].map((item) => describeItem(item, names)),
    ...(await device.drafts.list()).map((draft) => describeDraft(draft, names)),
    ...(followUp ? [describeFollowUp(followUp, names)] : []),
  ];
}

/** A former organisation's records leave the phone. Only the user's own unsent work stays. */
async function sweepFormerStores({ member, organisation, token }) {
  const kept = [];
  for (const store of storesOf(member).filter((one) => one.organisation.id !== organisation?.id)) {
    const unsent = await withFormerDevice(store, token, async (device) => ({
      count: await device.keepOnlyUnsent(),
      organisation: (await device.team()).organisation,
      items: token ? await readUnsent(device) : [],
    }));
    if (unsent.count > 0) kept.push({ store, ...unsent });
    else await eraseDevice(store);
  }
  return kept;
}

/**
 * What the user never sent to organisations that they are no longer in, as `{store, organisation,
 * count, items}` each. The items can be read only once they have signed in.
 */
export function useLeftBehind() {
  const { member, organisation, token } = useSession();
  return useQuery({
    queryKey: cacheKey.leftBehind(member?.id, organisation?.id, Boolean(token)),
    queryFn: () => sweepFormerStores({ member, organisation, token }),
    enabled: Boolean(member),
    gcTime: 0,
  });
}
