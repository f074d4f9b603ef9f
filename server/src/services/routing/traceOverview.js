import { connectLines } from '../../domain/routeGaps.js';
import { buildRouteLine } from '../../domain/routeLine.js';
import { smoothElevations } from '../../geodata/elevation/smoothElevations.js';
import { containsOneWayRoad } from '../../geodata/roads/roadPath.js';

/**
 * What a catalogue file may declare about its course. Waypoints are given by their English names.
 * @typedef {object} Tracing
 * @property {number[]} [relationIds] The route's OpenStreetMap relations.
 * @property {string[]} [turnarounds] The waypoints at the end of an intended spur.
 * @property {string[]} [viaPoints] Other waypoints that the line must pass through.
 * @property {string[]} [ferryArrivals] The waypoints that are reached by ferry from the previous one.
 * @property {number} [distanceTolerance] The ratio by which a trace may miss the published distance.
 */
const DEFAULT_TRACING = {
  relationIds: [],
  turnarounds: [],
  viaPoints: [],
  ferryArrivals: [],
  distanceTolerance: 0.1,
};

/** Splits `waypoints` at the fixed points. Legs share a turnaround, and a ferry lies between two. */
function splitIntoLegs(waypoints, { turnarounds, viaPoints, ferryArrivals }) {
  const legs = [[]];
  for (const waypoint of waypoints) {
    if (ferryArrivals.includes(waypoint.names?.en)) {
      legs.push([]);
    }
    legs.at(-1).push(waypoint);
    if ([...turnarounds, ...viaPoints].includes(waypoint.names?.en)) {
      legs.push([waypoint]);
    }
  }
  return legs.filter(legWaypoints => legWaypoints.length >= 2);
}

/** Either every leg keeps its elevations or none does, so that climbing is never too low. */
function buildTracedLine(legs) {
  const elevationsByLeg = legs.map(smoothElevations);
  const hasElevations = elevationsByLeg.every(Boolean);
  const lines = legs.map((points, legIndex) =>
    points.map(({ lat, lon }, index) => ({
      lat,
      lon,
      elevationM: hasElevations ? elevationsByLeg[legIndex][index] : null,
    })),
  );
  return {
    ...buildRouteLine(connectLines(lines)),
    // The route editor would route through the hints, and not along this line.
    waypoints: [],
    isOverview: false,
    isTrimmed: false,
    hasOsmData: true,
    hasOneWayRoads: legs.some(containsOneWayRoad),
  };
}

/**
 * Traces an overview with the published `distanceKm` on the imported roads. Resolves to `{line}`, in
 * its stored form, or else to `{failure}`: either `{reason, waypoint}` with a leg's
 * `straightReason`, or `{reason: 'wrong_distance', distanceKm}`.
 * @param {{waypoints: object[], distanceKm: number, tracing?: Tracing}} overview
 */
export async function traceOverview(roadRouter, { waypoints, distanceKm, tracing }) {
  const { relationIds, distanceTolerance, ...fixedPoints } = { ...DEFAULT_TRACING, ...tracing };
  const legs = [];
  for (const legWaypoints of splitIntoLegs(waypoints, fixedPoints)) {
    const leg = await roadRouter.findHintedLeg({ waypoints: legWaypoints, relationIds });
    if (!leg.points) {
      return { failure: { reason: leg.straightReason, waypoint: leg.waypoint } };
    }
    legs.push(leg.points);
  }
  const line = buildTracedLine(legs);
  return Math.abs(line.distanceKm - distanceKm) <= distanceTolerance * distanceKm
    ? { line }
    : { failure: { reason: 'wrong_distance', distanceKm: line.distanceKm } };
}
