import { useMemo } from 'react';
import { decodeCoordinates, splitRouteLines } from './mapGeometry';

/** MapView's `lines` for a route, or undefined without one. */
export function useRouteLines(route) {
  return useMemo(
    () => route && splitRouteLines(decodeCoordinates(route.polyline), route.straightRanges),
    [route],
  );
}
