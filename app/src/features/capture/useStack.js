import * as cacheKey from '../../hooks/cacheKeys';
import { useDeviceQuery, useEvents, useTeam } from '../../hooks/device';
import { useDrafts } from './hooks';
import { readStack, withLatestDrafts } from './stack';

/**
 * A query for the stack's cards. They follow their drafts at once, but are checked for duplicates
 * only while `isChecking`, since each save and each typed letter would check them all again.
 */
export function useStack(isChecking) {
  const query = useDeviceQuery(cacheKey.stack(), readStack, { enabled: isChecking, gcTime: 0 });
  const drafts = useDrafts().data;
  const context = { ...useTeam(), events: useEvents().data ?? [] };
  if (!query.data || !drafts) return query;
  return { ...query, data: withLatestDrafts(query.data, drafts, context) };
}
