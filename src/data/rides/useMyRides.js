import { api } from '../api';
import { usePagedQuery } from '../usePagedQuery';

// The first page is what stays readable offline.
const PAGE_SIZE = 50;

/** @param {'upcoming' | 'invited' | 'past'} section Its callers share one request. */
export function useMyRides(section) {
  return usePagedQuery(api.endpoints.listMyRides, { section, limit: PAGE_SIZE });
}
