import { QueryClient } from '@tanstack/react-query';

// Events, reconnecting and a new day each refresh the cache. Expiry only recovers a lost event.
export const STALE_TIME_MS = 5 * 60_000;
const MAX_QUERY_RETRY_COUNT = 2;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Lists stay readable offline. The persister bounds the cache's size at each launch.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          Boolean(error.isRetryable) && failureCount < MAX_QUERY_RETRY_COUNT,
      },
      // Without a network a mutation fails at once. Writes that can wait use the write queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function buildResourceFilter(resource) {
  return { predicate: (query) => Boolean(query.meta?.resources?.includes(resource)) };
}

/** Refetches the queries that match `filter`, discarding responses that are already in flight. */
export async function refreshQueries(queryClient, filter) {
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

export function refreshResource(queryClient, resource) {
  return refreshQueries(queryClient, buildResourceFilter(resource));
}

export function refreshAllResources(queryClient) {
  return refreshQueries(queryClient, { predicate: (query) => Boolean(query.meta?.resources) });
}

/** Refetches what went stale on a screen while it was hidden. */
export function refetchStaleQueries(queryClient) {
  const predicate = (query) => Boolean(query.meta?.resources) && query.isStaleByTime(STALE_TIME_MS);
  return queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
}
