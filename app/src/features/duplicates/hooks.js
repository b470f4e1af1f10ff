import { useEvents, useTeam } from '../../hooks/device';

export function useNames() {
  const { nameOf } = useTeam();
  const events = useEvents().data ?? [];
  return {
    member: (id) => nameOf(id) ?? 'a colleague',
    event: (id) => events.find((event) => event.id === id)?.name ?? 'its event',
  };
}
