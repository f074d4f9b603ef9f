import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { api } from '../api';
import { selectSavedResponse } from '../offlineCacheSlice';
import { useIsOffline } from '../useIsOffline';
import { useBookmarkedRoutes } from './useBookmarkedRoutes';

// A summary does not reveal changed safety notes, so a detail is also fetched again at this age.
const MAX_AGE_MS = 24 * 60 * 60 * 1000;
const COMPARED_FIELDS = ['name', 'thumbnailPolyline'];

function isDetailCurrent(state, summary) {
  const response = selectSavedResponse(state, 'getRoute', { id: summary.id });
  return (
    COMPARED_FIELDS.every(field => response?.data[field] === summary[field]) &&
    Date.now() - response.updatedAt < MAX_AGE_MS
  );
}

/** Keeps the detail of each bookmarked route in the offline cache, opened or not. */
export function useBookmarkPrefetch() {
  const store = useStore();
  const isOffline = useIsOffline();
  const routes = useBookmarkedRoutes();

  useEffect(() => {
    for (const route of routes) {
      if (!isOffline && !isDetailCurrent(store.getState(), route)) {
        store.dispatch(api.util.prefetch('getRoute', { id: route.id }, { force: true }));
      }
    }
  }, [routes, isOffline, store]);
}
