import { api } from '../api';
import { usePagedQuery } from '../usePagedQuery';

// A badge shows "99+" from 100 on, so one page of this size gives the count.
const PAGE_SIZE = 100;

/** For curators only. */
export function useOpenReportCount() {
  return usePagedQuery(api.endpoints.listReports, { status: 'open', limit: PAGE_SIZE }).items
    .length;
}
