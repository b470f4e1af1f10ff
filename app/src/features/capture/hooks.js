import { keepPreviousData } from '@tanstack/react-query';
import * as cacheKey from '../../hooks/cacheKeys';
import { useDeviceQuery, useEventOf } from '../../hooks/device';
import { useToday } from '../../hooks/useToday';
import { capitalised } from '../../utils/labels';
import { activeEventId } from './drafts';

export const useDrafts = () => useDeviceQuery(cacheKey.drafts(), (device) => device.drafts.list());

/** A query for a draft's picture as base64. The photo stands in until its cropped card has loaded. */
export const usePicture = (picture) =>
  useDeviceQuery(
    cacheKey.draftImage(picture.id, Boolean(picture.reading?.fields)),
    (device) => device.drafts.imageOf(picture.draft_id, picture.id),
    { placeholderData: keepPreviousData, gcTime: 5000 },
  );

export const useActiveEventId = () =>
  useDeviceQuery(cacheKey.activeEvent(useToday()), activeEventId).data;

export const useEventName = (eventId) => useEventOf()(eventId)?.label;

/** Such as "Lead · Hannover Messe". */
export const captionOf = (kind, ...details) =>
  [capitalised(kind), ...details].filter(Boolean).join(' · ');
