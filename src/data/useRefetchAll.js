import { useDispatch } from 'react-redux';
import { api } from './api';
import { ALL_TAGS } from './invalidatedTags';

/** Pull to refresh for a screen whose sections own their queries. Refetches every mounted one. */
export function useRefetchAll() {
  const dispatch = useDispatch();

  return async function refetchAll() {
    // RTK Query postpones an invalidation while any query is running.
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    dispatch(api.util.invalidateTags(ALL_TAGS));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
