import { IDENTITY_FIELDS, pick } from '@lead-capture/core';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import * as cacheKey from '../../hooks/cacheKeys';
import { useDevice, useDeviceQuery } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useToday';

// The list's reads go through every record. While another screen covers it they wait, or each save
// at the stand would queue behind them.

const joinPages = ({ pages }) => ({ ...pages[0], rows: pages.flatMap((page) => page.rows) });

/**
 * `query.data` is `{rows, matching, total}`. While other filters are read, the last result stays.
 * `loadMore` adds a page.
 */
export function usePeoplePages(filters) {
  const device = useDevice();
  const query = useInfiniteQuery({
    queryKey: cacheKey.people(filters, useToday()),
    queryFn: ({ pageParam }) => device.people.page(filters, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: joinPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused() && filters.sort !== undefined,
  });

  // A sync interrupts a page that is being read, so the wish for it stands until it is here.
  const [wish, setWish] = useState(null);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isWanted = wish?.filters === filters && wish.beyond >= data?.rows.length;
  useEffect(() => {
    if (isWanted && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [isWanted, hasNextPage, isFetching, isError, fetchNextPage, data]);

  return { query, loadMore: () => setWish({ filters, beyond: data.rows.length }) };
}

/** `[sort, setSort]`, as this account last chose it. The sort is undefined until it has been read. */
export function useRememberedSort(kind) {
  const device = useDevice();
  const queryClient = useQueryClient();
  const name = `sort of ${kind}s`;
  const key = cacheKey.preference(name);
  const { data } = useDeviceQuery(key, async () => (await device.preference(name)) ?? 'newest');
  const { run } = useAction(async (sort) => {
    // In this order, or a sync could read the old sort back in between.
    await device.setPreference(name, sort);
    queryClient.setQueryData(key, sort);
  });
  return [data, run];
}

export function useNextUp(filters) {
  const others = { ...filters, due: null, newlyAssigned: null };
  return useDeviceQuery(
    cacheKey.nextUp(others, useToday()),
    (device) => device.people.nextUp(others),
    { placeholderData: keepPreviousData, enabled: useIsFocused() },
  ).data;
}

export const useTagsOf = (kind) =>
  useDeviceQuery(cacheKey.tagsOf(kind), (device) => device.people.tags([kind])).data ?? [];

export const useTimeline = (person) =>
  useDeviceQuery(cacheKey.timeline(person.id), (device) => device.people.history(person));

export const useLinkedLeads = (contact) =>
  useDeviceQuery(cacheKey.linkedLeads(contact.id, contact.converted_from), (device) =>
    device.people.linkedLeads(contact),
  );

/** The contacts that may already be this lead's person. A shared switchboard does not count. */
export function useSameContacts(lead, { enabled }) {
  const identity = pick(lead, IDENTITY_FIELDS);
  async function read(device) {
    const candidates = await device.people.duplicates({ ...identity, kind: 'contact' });
    return candidates
      .filter(({ cautions }) => !cautions.some(({ code }) => code === 'switchboard'))
      .map(({ record }) => record)
      .filter(({ kind }) => kind === 'contact');
  }
  return useDeviceQuery(cacheKey.sameContacts(identity), read, { enabled });
}
