import { useEventOf, useTeam } from '../../hooks/device';

export function useNames() {
  const { nameOf } = useTeam();
  const eventOf = useEventOf();
  return {
    member: (id) => nameOf(id) ?? 'a colleague',
    event: (id) => eventOf(id)?.name ?? 'its event',
  };
}
