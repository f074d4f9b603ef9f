import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { api, useGetRideQuery } from '../api';

const LIST_OPERATION_IDS = ['listMyRides', 'listRecommendations', 'listRides'];

function listRidesOfResponse({ endpointName, data }) {
  if (endpointName === 'getHome') {
    const { hero, items } = data.recommendations;
    return hero ? [hero, ...items] : items;
  }
  return LIST_OPERATION_IDS.includes(endpointName) ? data.items : [];
}

/** The offline cache holds only first pages; later ones are in memory. */
function selectListPages(state) {
  const savedPages = state.offlineCache.responses.map(response => ({
    items: listRidesOfResponse(response),
    updatedAt: response.updatedAt,
  }));
  const loadedPages = api.util
    .selectCachedArgsForQuery(state, 'listPages')
    .filter(({ operationId }) => LIST_OPERATION_IDS.includes(operationId))
    .flatMap(args => {
      const { data, fulfilledTimeStamp } = api.endpoints.listPages.select(args)(state);
      return data?.pages.map(({ items }) => ({ items, updatedAt: fulfilledTimeStamp })) ?? [];
    });
  return [...savedPages, ...loadedPages];
}

function selectListedRide(state, id) {
  const isRide = ride => ride.id === id;
  const page = selectListPages(state).find(({ items }) => items.some(isRide));
  return { summary: page?.items.find(isRide), updatedAt: page?.updatedAt };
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
  const { summary, updatedAt } = useSelector(
    state => (query.currentData ? {} : selectListedRide(state, id)),
    shallowEqual,
  );
  const summaryDetail = useMemo(() => summary && convertSummaryToDetail(summary), [summary]);

  return summaryDetail ? { ...query, currentData: summaryDetail, updatedAt } : query;
}
