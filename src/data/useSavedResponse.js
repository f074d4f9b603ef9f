import { useSelector } from 'react-redux';
import { computeCacheKey } from './computeCacheKey';
import { selectSavedResponse } from './offlineCacheSlice';

/** The offline cache's `{data, updatedAt}` for a read, if any. `updatedAt` is in epoch milliseconds. */
export function useSavedResponse(endpoint, args) {
  const cacheKey = computeCacheKey({ endpointName: endpoint.name, queryArgs: args });
  return useSelector(state => selectSavedResponse(state, cacheKey));
}
