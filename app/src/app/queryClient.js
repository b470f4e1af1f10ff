import { QueryClient } from '@tanstack/react-query';

// Screens read the phone's own store, which needs no network and says when it has changed.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, gcTime: 30_000 },
    mutations: { networkMode: 'always' },
  },
});

/** Forgets what was read from a device that has closed. Former stores are read without one. */
export const forgetDeviceQueries = () =>
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'leftBehind' });

/** A read that is under way may predate the change, so it is dropped first. */
export async function refresh(source) {
  await queryClient.cancelQueries({ queryKey: [source] });
  await queryClient.invalidateQueries({ queryKey: [source] });
}
