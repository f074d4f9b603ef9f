import { api, useGetActivityQuery } from './api';
import { isUnanswered } from './apiErrors';
import { useIsOffline } from './useIsOffline';
import { removePagedItem, usePagedQuery } from './usePagedQuery';
import { useSavedResponse } from './useSavedResponse';

// The first page is what stays readable offline.
const LIST_ARGS = { limit: 100 };

export function useActivityList() {
  return usePagedQuery(api.endpoints.listActivities, LIST_ARGS);
}

export function removeListedActivity(id) {
  return removePagedItem(api.endpoints.listActivities, LIST_ARGS, id);
}

/** Offline, an activity that was never opened is shown from its row in the list. */
export function useActivityDetail(id) {
  const query = useGetActivityQuery({ id });
  const savedList = useSavedResponse(api.endpoints.listActivities, LIST_ARGS);
  const isUnreachable = useIsOffline() || isUnanswered(query.error);

  const summary = savedList?.data.items.find(activity => activity.id === id);
  if (query.currentData || !summary || !isUnreachable) {
    return query;
  }
  return {
    ...query,
    updatedAt: savedList.updatedAt,
    currentData: { ...summary, trackPolyline: summary.thumbnailPolyline, elevationProfile: null },
  };
}

/**
 * Follows what the rider does to `activity` on its detail screen, and is null once it is deleted.
 * It sends no request for an activity that was never opened.
 */
export function useLatestActivity(activity) {
  const args = { id: activity.id };
  const { isUninitialized } = api.endpoints.getActivity.useQueryState(args);
  const { currentData, error } = useGetActivityQuery(args, { skip: isUninitialized });
  return error?.status === 404 ? null : (currentData ?? activity);
}
