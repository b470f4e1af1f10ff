import { useDeviceQuery } from '../../hooks/device';
import { formatAgo } from '../../utils/format';

/** What only the server knows of the team: `{members, invite_code}`, with each member's last sync. */
export const useServerTeam = () => useDeviceQuery(['server', 'team'], ({ api }) => api.team());

/** Gives the function that says when a member last synced, or null when that is not known. */
export function useLastSynced() {
  const members = useServerTeam().data?.members ?? [];
  return (id) => {
    const member = members.find((one) => one.id === id);
    if (!member) return null;
    return member.last_synced_at ? `Synced ${formatAgo(member.last_synced_at)}` : 'Never synced';
  };
}
