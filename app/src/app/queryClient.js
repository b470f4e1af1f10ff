import { QueryClient } from '@tanstack/react-query';
import * as cacheKey from '../hooks/cacheKeys';

// Screens read the phone's own store, which needs no network and says when it has changed.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, gcTime: 30_000 },
    mutations: { networkMode: 'always' },
  },
});

/** Forgets what was read from a device that has closed. Former stores are read without one. */
export const forgetDeviceQueries = () =>
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== cacheKey.FORMER_STORES,
  });

/**
 * A read that is under way may predate the change, so another follows it. One of the store is
 * dropped. One of the server is left to end: it is slow, and steady changes would drop every one.
 */
export async function refresh(source) {
  const reads = { queryKey: [source] };
  const readAgain = () => queryClient.invalidateQueries(reads, { cancelRefetch: false });
  if (source !== cacheKey.SERVER) await queryClient.cancelQueries(reads);
  else if (queryClient.isFetching(reads)) await readAgain();
  await readAgain();
}
