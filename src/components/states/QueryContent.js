import { isUnavailable } from '../../data/apiErrors';
import { useReportUpdatedAt } from '../screen/ContentAgeProvider';
import { CardSkeleton } from './CardSkeleton';
import { ErrorState } from './ErrorState';

/**
 * Chooses between the loading, error, empty and loaded states of an RTK Query result.
 * Cached data is kept after a failed refetch, unless the server now refuses to serve it.
 *
 * @param {object} props
 * @param {(data: any) => boolean} [props.isEmpty]
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export function QueryContent({ query, skeleton = <CardSkeleton />, isEmpty, empty, children }) {
  useReportUpdatedAt(query.updatedAt);

  const { currentData, error, isFetching, refetch } = query;
  const hasContent = currentData !== undefined && !isUnavailable(error);

  if (hasContent) {
    return isEmpty?.(currentData) ? empty : children(currentData);
  }
  return error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
}
