import { useRefetch } from './useRefetch';
import { useSavedAt } from './useSavedAt';

/** The body of every generated query hook: RTK Query's result and `updatedAt`. */
export function useScreenQuery(endpoint, args, options) {
  const query = endpoint.useQuery(args, options);
  const refetch = useRefetch(query);
  const savedAt = useSavedAt(endpoint, args);

  return { ...query, refetch, updatedAt: savedAt ?? query.fulfilledTimeStamp };
}
