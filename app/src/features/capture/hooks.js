import { useRoute } from '@react-navigation/native';
import { useDeviceQuery, useEvents } from '../../hooks/device';
import { capitalised } from '../../utils/labels';

export const useDrafts = () => useDeviceQuery(['drafts'], (device) => device.drafts.list());

/** Reads as the screen opens and never again, so that a sync cannot change a form under the user. */
export const useReadOnce = (read) =>
  useDeviceQuery(['opening', useRoute().key], read, { gcTime: 0 });

export function useEventName(eventId) {
  return useEvents().data?.find(({ id }) => id === eventId)?.name;
}

/** Such as "Lead · Hannover Messe". */
export const captionOf = (kind, ...details) =>
  [capitalised(kind), ...details].filter(Boolean).join(' · ');
