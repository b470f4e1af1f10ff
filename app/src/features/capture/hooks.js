import { useDeviceQuery, useEvents } from '../../hooks/device';
import { capitalised } from '../../utils/labels';

export const useDrafts = () => useDeviceQuery(['drafts'], (device) => device.drafts.list());

export function useEventName(eventId) {
  return useEvents().data?.find(({ id }) => id === eventId)?.name;
}

/** Such as "Lead · Hannover Messe". */
export const captionOf = (kind, ...details) =>
  [capitalised(kind), ...details].filter(Boolean).join(' · ');
