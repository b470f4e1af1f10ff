import { adviseMerge } from '@lead-capture/core';
import * as cacheKey from '../../hooks/cacheKeys';
import { useDeviceQuery, useEventOf, useTeam } from '../../hooks/device';
import { mergedAwayText } from './wording';

export function useNames() {
  const { nameOf } = useTeam();
  const eventOf = useEventOf();
  return {
    member: (id) => nameOf(id) ?? 'a colleague',
    event: (id) => eventOf(id)?.label ?? 'a deleted event',
  };
}

/**
 * The `candidate`, if any, with the advice for a merge that takes the newer values of the fields in
 * `take`. Adds `take`, and `pick(names, isNewer)` to change it.
 */
export function useMerge(candidate, take, setTake) {
  const { me, organisation, members } = useTeam();
  if (!candidate) return null;
  const { kept, other, reason } = candidate;
  const pick = (names, isNewer) =>
    setTake([...take.filter((name) => !names.includes(name)), ...(isNewer ? names : [])]);
  const advice = adviseMerge(kept, other, {
    reason,
    actor: me,
    country: organisation.country,
    take,
  });
  // Someone who has left the team has no list for a record to leave.
  const hasLeft = ({ id }) => members.some((member) => member.id === id && !member.active);
  const cautions = advice.cautions.filter((caution) => !hasLeft(caution));
  return { ...candidate, ...advice, cautions, take, pick };
}

/** The words for an empty screen, if a merge took the record `id` out of the user's sight. */
export function useMergedAway(id) {
  const { data } = useDeviceQuery(cacheKey.mergedAway(id), (device) =>
    device.people.mergedRecord(id),
  );
  if (!data || data.kept_id) return null;
  return { icon: 'call-merge', title: 'This record was merged', message: mergedAwayText([data]) };
}
