import { useEffect, useMemo } from 'react';
import { api } from './api';
import { OPERATIONS } from './generated/operations';
import { useRefetch } from './useRefetch';
import { useSavedResponse } from './useSavedResponse';

/** Goes through the list's own endpoint, so that its first page is saved for offline use. */
async function fetchPage({ queryArg: { operationId, args }, pageParam }, { dispatch }) {
  const subscription = dispatch(
    api.endpoints[operationId].initiate({ ...args, ...pageParam }, { forceRefetch: true }),
  );
  const { data, error } = await subscription;
  subscription.unsubscribe();
  // Both are undefined when a sign-out resets the cache during the request.
  return error ? { error } : { data: data ?? { items: [], nextCursor: null } };
}

const { useListPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : undefined),
      },
      queryFn: fetchPage,
      providesTags: (_result, _error, { operationId }) => [OPERATIONS[operationId].tag],
    }),
  }),
});

/** An action that removes the item `id` from a cached list, since refetching many pages is slow. */
export function removePagedItem(endpoint, args, id) {
  return api.util.updateQueryData(
    'listPages',
    { operationId: endpoint.name, args },
    ({ pages }) => {
      for (const page of pages) {
        page.items = page.items.filter(item => item.id !== id);
      }
    },
  );
}

/**
 * Reads an `{items, nextCursor}` list page by page. A refetch reloads every loaded page.
 *
 * @param {object} endpoint A member of `api.endpoints`.
 * @param {object} [args] Its parameters, `limit` included, without `cursor`.
 * @param {{skip?: boolean}} [options]
 */
export function usePagedQuery(endpoint, args = {}, { skip = false } = {}) {
  const query = useListPagesInfiniteQuery({ operationId: endpoint.name, args }, { skip });
  const { currentData: cachedFirstPage } = endpoint.useQueryState(args, { skip });
  const refetch = useRefetch(query);
  const savedAt = useSavedResponse(endpoint, args)?.updatedAt;

  const pages = query.currentData?.pages;
  const firstPage = pages?.[0] ?? cachedFirstPage;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? firstPage?.items ?? [],
    [pages, firstPage],
  );

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return {
    items,
    firstPage,
    lastPage: pages?.at(-1) ?? firstPage,
    isLoading: !firstPage && query.isFetching,
    error: query.isFetching ? undefined : query.error,
    refetch,
    fetchNextPage,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    updatedAt: savedAt ?? query.fulfilledTimeStamp,
  };
}

/** `usePagedQuery` for a map or a picker, which has no end to scroll to: it loads every page. */
export function useAllPages(endpoint, args) {
  const query = usePagedQuery(endpoint, args);
  const { error, fetchNextPage } = query;

  useEffect(() => {
    if (!error) {
      fetchNextPage();
    }
  }, [error, fetchNextPage]);

  return query;
}
