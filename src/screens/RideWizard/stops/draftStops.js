import { createLineLocator, findNearestPass } from '../../../components/map/createLineLocator';
import { decodeCoordinates } from '../../../components/map/mapGeometry';

export const DEFAULT_MINUTES_BY_KIND = { regroup: 10, food: 30, sight: 15 };

const MAX_OFFSET_KM = 0.3;

/** Limits the stop's `distanceKm` to `route`, and sets its `lat` and `lon` from that distance. */
export function locateStop(stop, route) {
  const distanceKm = Math.min(stop.distanceKm, route.distanceKm);
  const locateRatio = createLineLocator(decodeCoordinates(route.polyline), route.straightRanges);
  return { ...stop, distanceKm, ...locateRatio(distanceKm / route.distanceKm) };
}

/** Moves a stop to another route. It keeps its position if `isOnRoute`, and otherwise its distance. */
export function transferStop(stop, route) {
  const { distanceKm, offsetKm } = findNearestPass(route, stop, stop.distanceKm);
  const isOnRoute = offsetKm <= MAX_OFFSET_KM;
  return { stop: locateStop(isOnRoute ? { ...stop, distanceKm } : stop, route), isOnRoute };
}
