import CheapRuler from 'cheap-ruler';
import { computeDistanceM, convertToPosition } from './mapGeometry';

// In the rider's unit of distance.
const MARKER_INTERVALS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 500];
// An arrow follows the chord between these fractions of its interval, and so ignores small bends.
const ARROW_FRACTIONS = { tail: 0.45, center: 0.5, head: 0.55 };
const SAME_LOCATION_RADIUS_M = 200;

/** The start and the finish, and a pin at `meetingPoint` when that is elsewhere than the start. */
export function buildEndMarkers(coordinates, meetingPoint) {
  const [start] = coordinates;
  const markers = [
    { id: 'start', kind: 'start', coordinate: start },
    { id: 'finish', kind: 'finish', coordinate: coordinates.at(-1) },
  ];
  if (meetingPoint && computeDistanceM(meetingPoint, start) > SAME_LOCATION_RADIUS_M) {
    markers.push({ id: 'meeting-point', kind: 'pin', coordinate: meetingPoint });
  }
  return markers;
}

export function buildStopMarkers(stops) {
  return stops.map(({ kind, name, lat, lon }, index) => ({
    id: `${kind}-${index}`,
    kind: 'stop',
    stopKind: kind,
    coordinate: { lat, lon },
    accessibilityLabel: name,
  }));
}

/**
 * Up to `maxCount` markers at a round interval, each preceded by an arrow.
 *
 * @param {Function} locateRatio The result of `createLineLocator`.
 * @param {number} options.length The route's length in the rider's unit of distance.
 */
export function buildProgressMarkers(locateRatio, { length, maxCount }) {
  const interval = MARKER_INTERVALS.find(value => length / value <= maxCount) ?? length;
  const locateInterval = count => locateRatio((count * interval) / length);

  const distanceMarkers = [];
  for (let count = 1; count * interval < length; count += 1) {
    const label = String(count * interval);
    const coordinate = locateInterval(count);
    distanceMarkers.push({ id: `distance-${label}`, kind: 'distance', coordinate, label });
  }

  const arrowMarkers = [];
  for (let count = 0; (count + ARROW_FRACTIONS.head) * interval < length; count += 1) {
    const tail = locateInterval(count + ARROW_FRACTIONS.tail);
    const head = locateInterval(count + ARROW_FRACTIONS.head);
    arrowMarkers.push({
      id: `arrow-${count}`,
      kind: 'arrow',
      coordinate: locateInterval(count + ARROW_FRACTIONS.center),
      bearingDeg: new CheapRuler(tail.lat).bearing(
        convertToPosition(tail),
        convertToPosition(head),
      ),
    });
  }
  return [...distanceMarkers, ...arrowMarkers];
}
