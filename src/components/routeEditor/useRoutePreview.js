import { useMemo } from 'react';
import { api } from '../../data/api';
import { usePostResult } from '../../data/usePostResult';

export function isSourceComplete(source) {
  return Boolean(source?.coordinates ?? source?.activityId) || source?.waypoints?.length > 1;
}

/** The RouteLine that the server builds from `source`, in the shape of a query result. */
export function useRoutePreview(source) {
  const { waypoints, coordinates, activityId, trimEnds } = source ?? {};
  const body = useMemo(() => {
    const lineSource = { waypoints, coordinates, activityId, trimEnds };
    return isSourceComplete(lineSource) ? lineSource : null;
  }, [waypoints, coordinates, activityId, trimEnds]);

  return usePostResult(api.endpoints.previewRouteSource, body);
}
