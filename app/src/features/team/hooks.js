import { useIsFocused } from '@react-navigation/native';
import * as cacheKey from '../../hooks/cacheKeys';
import { useDeviceQuery } from '../../hooks/device';
import { formatAgo, formatUnfinished } from '../../utils/format';

// A colleague's sync that changes nothing sends no notice.
const ASK_AGAIN_MS = 20_000;

/** What only the server knows of the team: `{members, invite_code}`, with each member's last sync. */
export const useServerTeam = (options) =>
  useDeviceQuery(cacheKey.teamOnServer(), ({ api }) => api.team(), {
    subscribed: useIsFocused(),
    refetchInterval: ASK_AGAIN_MS,
    ...options,
  });

/**
 * Gives the function that words a member's `lastSynced` and, if they had any then, their
 * `unfinished` work. Neither is there while the server has not answered.
 */
export function useSyncNews() {
  // An answer that changes nothing renders too, so that "just now" ages.
  const { data } = useServerTeam({
    notifyOnChangeProps: ['data', 'dataUpdatedAt', 'errorUpdatedAt'],
  });
  return (id) => {
    const member = data?.members.find((one) => one.id === id);
    if (!member) return {};
    const { last_synced_at: at, unfinished } = member;
    return {
      lastSynced: at ? `Synced ${formatAgo(at)}` : 'Never synced',
      unfinished: formatUnfinished(unfinished),
    };
  };
}
