import { useDeviceQuery, useEventOf } from '../../hooks/device';
import { capitalised } from '../../utils/labels';

export const useDrafts = () => useDeviceQuery(['drafts'], (device) => device.drafts.list());

export const useEventName = (eventId) => useEventOf()(eventId)?.name;

/** Such as "Lead · Hannover Messe". */
export const captionOf = (kind, ...details) =>
  [capitalised(kind), ...details].filter(Boolean).join(' · ');
