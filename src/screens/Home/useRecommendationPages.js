import { useState } from 'react';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';

/**
 * The recommendations in the order of `sort`, as a `usePagedQuery` result. `firstPage` is the first
 * page by verdict, from `getHome`; no other is requested before `fetchNextPage`.
 *
 * @param {'verdict' | 'score'} sort
 */
export function useRecommendationPages(firstPage, sort) {
  const [isNextPageRequested, setIsNextPageRequested] = useState(false);
  const cursor = firstPage.nextCursor;
  const hasLaterPages = isNextPageRequested && cursor !== null;
  const isByScore = sort === 'score';
  const query = usePagedQuery(
    api.endpoints.listRecommendations,
    isByScore ? { sort } : { sort, cursor },
    { skip: !isByScore && !hasLaterPages },
  );

  if (isByScore) {
    return query;
  }
  return {
    ...query,
    items: [...firstPage.items, ...query.items],
    isLoading: false,
    isFetchingNextPage: query.isLoading || query.isFetchingNextPage,
    fetchNextPage: hasLaterPages ? query.fetchNextPage : () => setIsNextPageRequested(true),
  };
}
