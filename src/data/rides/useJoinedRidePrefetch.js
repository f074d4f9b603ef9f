import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { api, useGetHomeQuery } from '../api';
import { selectSavedResponse } from '../offlineCacheSlice';

const COMPARED_FIELDS = ['revision', 'status', 'joinedCount', 'participantState'];

function isDetailSaved(state, summary) {
  const savedRide = selectSavedResponse(state, 'getRide', { id: summary.id })?.data;
  return COMPARED_FIELDS.every(field => savedRide?.[field] === summary[field]);
}

/** Keeps the detail of each joined upcoming ride in the offline cache, opened or not. */
export function useJoinedRidePrefetch() {
  const store = useStore();
  const upcomingRides = useGetHomeQuery().data?.upcomingRides;

  useEffect(() => {
    for (const summary of upcomingRides?.items ?? []) {
      if (!isDetailSaved(store.getState(), summary)) {
        store.dispatch(api.util.prefetch('getRide', { id: summary.id }, { force: true }));
      }
    }
  }, [upcomingRides, store]);
}
