import { QueryClient, queryOptions, type QueryKey } from '@tanstack/react-query';
import { getBody } from './client';
import { ApiError, getErrorCode } from './errors';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < 1 && getErrorCode(error) === 'network_error',
    },
    // Offline, a write fails visibly instead of running at an unknown later time.
    mutations: { networkMode: 'always' },
  },
});

/** Returns the query options for the response body of `sendRequest`. */
export function createApiQuery<Data>(
  queryKey: QueryKey,
  sendRequest: (signal: AbortSignal) => Promise<{ data?: Data }>,
) {
  return queryOptions({ queryKey, queryFn: ({ signal }) => getBody(sendRequest(signal)) });
}

/** Refetches the queries on screen and marks the others stale. Every write ends with this. */
export function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}

/** Fetches `query` from the server, whatever the cache holds. */
export function fetchLatest<Data>(query: ReturnType<typeof createApiQuery<Data>>): Promise<Data> {
  return queryClient.query({ ...query, staleTime: 0 });
}

/** Returns the item with `id` after refetching `query`. Throws `not_found` if it was deleted. */
export async function fetchLatestItem<Item extends { id: string }>(
  query: ReturnType<typeof createApiQuery<Item[]>>,
  id: string,
): Promise<Item> {
  const item = (await fetchLatest(query)).find((candidate) => candidate.id === id);
  if (!item) throw new ApiError('not_found');
  return item;
}
