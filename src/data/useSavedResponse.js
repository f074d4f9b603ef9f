import { useSelector } from 'react-redux';
import { selectSavedResponse } from './offlineCacheSlice';

/** The offline cache's `{data, updatedAt}` for a read, if any. `updatedAt` is in epoch milliseconds. */
export function useSavedResponse(endpoint, args) {
  return useSelector(state => selectSavedResponse(state, endpoint.name, args));
}
