import { api } from '../api';
import { usePagedQuery } from '../usePagedQuery';

// A badge shows "99+" from 100 on, so one page of this size gives the count.
const PAGE_SIZE = 100;

/** @param {'received' | 'sent'} direction Its callers share one request. */
export function useFriendRequests(direction) {
  return usePagedQuery(api.endpoints.listFriendRequests, { direction, limit: PAGE_SIZE });
}

export function useFriendRequestCount() {
  return useFriendRequests('received').items.length;
}
