import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useScreen } from '../components/ScreenContext';
import { useApiClient } from './ApiClientContext';

export function buildQueryKey(url, params = {}) {
  return [url, params];
}

function useSharedQueryOptions({ url, params, dependsOn = [], enabled = true, isUpdatedByRecord }) {
  const { getIsFocused } = useScreen();
  return {
    queryKey: buildQueryKey(url, params),
    meta: { resources: [url.split('/')[1], ...dependsOn], isUpdatedByRecord },
    // A hidden screen loads its data once, and refetches when it is shown.
    enabled: ({ state }) => enabled && (getIsFocused() || state.data === undefined),
  };
}

/**
 * Reads `url` and validates the response with `schema`. The query refetches when its own resource
 * (the first segment of `url`) or a resource in `dependsOn` changes. Other options go to useQuery.
 */
export function useApiQuery({ url, params, schema, dependsOn, enabled, ...queryOptions }) {
  const { sendRequest } = useApiClient();
  return useQuery({
    ...useSharedQueryOptions({ url, params, dependsOn, enabled }),
    queryFn: ({ signal }) => sendRequest({ url, params, schema, signal }),
    ...queryOptions,
  });
}

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.results);
}

/**
 * Like `useApiQuery`, for a cursor-paginated list. `data` holds the records of every page read.
 * With `isUpdatedByRecord`, a change requests only `${url}/${id}`. `params` must then name record
 * fields, and the caller sorts the records.
 */
export function usePaginatedQuery({
  url,
  params,
  schema,
  dependsOn,
  enabled,
  isUpdatedByRecord,
  ...queryOptions
}) {
  const { sendRequest } = useApiClient();
  return useInfiniteQuery({
    ...useSharedQueryOptions({ url, params, dependsOn, enabled, isUpdatedByRecord }),
    queryFn: ({ signal, pageParam }) =>
      sendRequest({ url, params: { ...params, cursor: pageParam }, schema, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: flattenPages,
    ...queryOptions,
  });
}

/** Like `usePaginatedQuery`, for a list that is needed whole: it requests every page in turn. */
export function useAllPagesQuery(options) {
  const query = usePaginatedQuery(options);
  const { data, hasNextPage, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }, [data, hasNextPage, fetchNextPage]);
  return query;
}

/** Requests the next page of a paginated `query` unless it is fetching or complete. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
}
