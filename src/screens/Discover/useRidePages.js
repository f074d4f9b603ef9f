import { useEffect } from 'react';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';

const MIN_ITEM_COUNT = 8;

/**
 * `usePagedQuery` for listRides. With "On my pace", a page can be short or empty and not be the
 * last. Scrolling would then never ask for the next one.
 */
export function useRidePages(args) {
  const query = usePagedQuery(api.endpoints.listRides, args);
  const { items, lastPage, error, fetchNextPage } = query;
  const isSearching =
    Boolean(lastPage?.nextCursor) &&
    !error &&
    (lastPage.items.length === 0 || items.length < MIN_ITEM_COUNT);

  useEffect(() => {
    if (isSearching) {
      fetchNextPage();
    }
  }, [isSearching, fetchNextPage]);

  return { ...query, isLoading: query.isLoading || (isSearching && items.length === 0) };
}
