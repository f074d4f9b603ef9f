import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { api, useGetRideQuery } from '../api';

const LIST_OPERATION_IDS = ['listMyRides', 'listRecommendations', 'listRides'];

/** The offline cache holds only first pages; later ones are in memory. */
function selectListedRides(state) {
  const savedPages = state.offlineCache.responses
    .filter(({ endpointName }) => LIST_OPERATION_IDS.includes(endpointName))
    .map(response => response.data);
  const loadedPages = api.util
    .selectCachedArgsForQuery(state, 'listPages')
    .filter(({ operationId }) => LIST_OPERATION_IDS.includes(operationId))
    .flatMap(args => api.endpoints.listPages.select(args)(state).data?.pages ?? []);
  return [...savedPages, ...loadedPages].flatMap(page => page.items);
}

function convertSummaryToDetail(summary) {
  return {
    ...summary,
    isSummary: true,
    route: { polyline: summary.thumbnailPolyline },
    otherRiderSpeedsKmh: [],
  };
}

/**
 * The `getRide` query. While it is loading or unreachable, `currentData` is built from
 * the ride's row in a list, and has `isSummary` set.
 */
export function useRideDetail(id) {
  const query = useGetRideQuery({ id });
  const summary = useSelector(state =>
    query.currentData ? undefined : selectListedRides(state).find(ride => ride.id === id),
  );
  const summaryDetail = useMemo(() => summary && convertSummaryToDetail(summary), [summary]);

  return { ...query, currentData: query.currentData ?? summaryDetail };
}
