import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { isSameCoordinate } from '../map/mapGeometry';

export const MAX_WAYPOINT_COUNT = FIELD_LIMITS.previewRouteSource.waypoints.maxItems;

export function isClosedLoop(waypoints) {
  return waypoints.length > 1 && isSameCoordinate(waypoints[0], waypoints.at(-1));
}

export function closeLoop(waypoints) {
  return [...waypoints, waypoints[0]];
}

export function appendReturnLegs(waypoints) {
  return [...waypoints, ...waypoints.slice(0, -1).reverse()];
}

/** A loop or an out-and-back route visits a position twice. It has one marker, at its first visit. */
export function listDistinctIndexes(waypoints) {
  return [...waypoints.keys()].filter(
    index => waypoints.findIndex(other => isSameCoordinate(other, waypoints[index])) === index,
  );
}

/** Moves every visit of the position at `index`, so that a loop stays closed. */
export function moveWaypoint(waypoints, index, position) {
  return waypoints.map(other => (isSameCoordinate(other, waypoints[index]) ? position : other));
}

/** Removes every visit of the position at `index`, and any leg of zero length that this leaves. */
export function removeWaypoint(waypoints, index) {
  const removedPosition = waypoints[index];
  const remainingWaypoints = waypoints.filter(other => !isSameCoordinate(other, removedPosition));
  return remainingWaypoints.filter(
    (waypoint, remainingIndex) =>
      remainingIndex === 0 || !isSameCoordinate(waypoint, remainingWaypoints[remainingIndex - 1]),
  );
}
