import { fullName } from '@lead-capture/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { showToast } from '../../design-system';
import * as cacheKey from '../../hooks/cacheKeys';
import { useDevice, useDeviceQuery, useSyncStatus } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';

// The screen beneath may have a bin in the same place, so this one outstays a double tap.
const DOUBLE_TAP_MS = 500;

export const useRestore = () =>
  useAction(async (person, undo) => {
    await undo();
    showToast(`${fullName(person)} restored`);
  });

/** `run()` deletes `person`, offers Undo and leaves the screen. Until then `isDone` is true. */
export function useDeletion(person) {
  const device = useDevice();
  const navigation = useNavigation();
  const restore = useRestore();
  const [isDone, setDone] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isDone) return undefined;
      const timer = setTimeout(() => navigation.goBack(), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }, [isDone, navigation]),
  );

  const { run } = useAction(async () => {
    const undo = await device.people.remove(person.id);
    setDone(true);
    showToast(`${fullName(person)} deleted`, {
      action: { label: 'Undo', onPress: () => restore.run(person, undo) },
    });
  });
  return { run, isDone };
}

/** What can be restored. With a `problem`, the server's part of the list is missing or old. */
export function useRecentlyDeleted() {
  const isOnline = useSyncStatus()?.online;
  const server = useDeviceQuery(
    cacheKey.deletedOnServer(),
    (device) => device.api.deletedPeople(),
    {
      enabled: Boolean(isOnline),
    },
  );
  const query = useDeviceQuery(
    cacheKey.deleted(server.dataUpdatedAt),
    (device) => device.people.deleted(server.data?.people),
    { placeholderData: keepPreviousData },
  );
  const problem = isOnline === false ? 'You are offline.' : server.error?.message;
  // An empty list says nothing until the server's part is in it.
  const isAwaited = server.isPending || query.isPlaceholderData;
  return { query: !problem && isAwaited && !query.data?.length ? {} : query, problem };
}
