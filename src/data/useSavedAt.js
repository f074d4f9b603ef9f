import { useSelector } from 'react-redux';
import { computeCacheKey } from './baseApi';
import { selectSavedResponse } from './offlineCacheSlice';

/** When the offline cache last received this response, in epoch milliseconds, if it holds it. */
export function useSavedAt(endpoint, args) {
  const cacheKey = computeCacheKey({ endpointName: endpoint.name, queryArgs: args });
  return useSelector(state => selectSavedResponse(state, cacheKey)?.updatedAt);
}
