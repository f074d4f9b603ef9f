import { useRefetch } from './useRefetch';
import { useSavedResponse } from './useSavedResponse';

/** The body of every generated query hook: RTK Query's result and `updatedAt`. */
export function useScreenQuery(endpoint, args, options) {
  const query = endpoint.useQuery(args, options);
  const refetch = useRefetch(query);
  const savedAt = useSavedResponse(endpoint, args)?.updatedAt;

  return { ...query, refetch, updatedAt: savedAt ?? query.fulfilledTimeStamp };
}
