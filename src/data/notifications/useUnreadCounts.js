import { useGetUnreadCountsQuery } from '../api';

const NO_UNREAD_COUNTS = { total: 0, tabs: {} };

export function useUnreadCounts() {
  return useGetUnreadCountsQuery().data ?? NO_UNREAD_COUNTS;
}
