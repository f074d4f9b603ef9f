import { api } from '../api';
import { buildMyRidesArgs } from '../homeReads';
import { usePagedQuery } from '../usePagedQuery';

/** @param {'upcoming' | 'invited' | 'past'} section Its callers share one request. */
export function useMyRides(section) {
  return usePagedQuery(api.endpoints.listMyRides, buildMyRidesArgs(section));
}
