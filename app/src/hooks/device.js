import { useQuery } from '@tanstack/react-query';
import { useDeviceStore } from '../stores/deviceStore';
import { eventLabel, withLabels } from '../utils/labels';
import * as cacheKey from './cacheKeys';

export const useDevice = () => useDeviceStore((state) => state.device);

/** Reads from the device, and again whenever the source of `key` changes. */
export function useDeviceQuery(key, read, options) {
  const device = useDevice();
  const freshness = key[0] === cacheKey.SERVER ? { staleTime: 0 } : {};
  return useQuery({ queryKey: key, queryFn: () => read(device), ...freshness, ...options });
}

async function readTeam(device) {
  const team = await device.team();
  return { ...team, members: withLabels(team.members) };
}

export const useTeamQuery = () => useDeviceQuery(cacheKey.team(), readTeam);

/** `{me, organisation, members, nameOf(id)}`. It is loaded before any screen shows. */
export function useTeam() {
  const team = useTeamQuery().data;
  const nameOf = (id) => team.members.find((member) => member.id === id)?.label;
  return { ...team, nameOf };
}

export const useEvents = () => useDeviceQuery(cacheKey.events(), (device) => device.events.list());

/** Gives the function that finds an event by its id. Its `label` tells namesakes apart. */
export function useEventOf() {
  const events = useEvents().data;
  return (id) => {
    const event = events?.find((one) => one.id === id);
    return event && { ...event, label: eventLabel(event, events) };
  };
}

export const usePerson = (id) =>
  useDeviceQuery(cacheKey.person(id), (device) => device.people.get(id), {
    enabled: Boolean(id),
  });

export const useSyncStatus = () =>
  useDeviceQuery(cacheKey.syncStatus(), (device) => device.sync.status()).data;
