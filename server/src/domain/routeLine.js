import { pairs, sum } from 'd3-array';
import { computeFlatDistanceKm } from './climbingConversion.js';
import {
  computeDistanceM,
  computeLineLengthM,
  createThumbnailPolyline,
  decodePolyline,
  encodePolyline,
  interpolatePoint,
  limitPointCount,
  simplifyLine,
} from './geometry.js';
import { splitAtGaps } from './routeGaps.js';
import { computeRouteTotalsOfLines } from './trackTotals.js';

/**
 * @typedef {object} RouteSection
 * @property {import('./trackTotals.js').Trackpoint[]} points
 * @property {boolean} isStraight Whether the points are joined without following a road.
 * @property {boolean} [isGap] Whether a straight section is not ridden.
 */

export const MIN_ROUTE_DISTANCE_KM = 0.1;
export const MAX_ROUTE_DISTANCE_KM = 2000;

const SIMPLIFICATION_TOLERANCE_M = 1;
const MAX_DROPPED_RUN_M = 100;
const MAX_SECTION_POINT_COUNT = 30_000;
const DIFFICULTY_THRESHOLDS_FLAT_KM = [40, 75, 115, 160];
// A hill climb is too short to reach those thresholds, and is rated harder than its length.
const HILL_CLIMB = { minGainM: 400, minGainMPerKm: 40, addedDifficulty: 2 };
const MAX_DIFFICULTY = 5;

/**
 * Builds the stored form of a route's line. The distance is measured on the stored points, so an
 * exported route has the same distance when it is imported again.
 * @param {RouteSection[]} sections In riding order.
 */
export function buildRouteLine(sections) {
  const storedPoints = [];
  const straightRanges = [];
  for (const { points, isStraight, isGap } of sections) {
    const startIndex = storedPoints.length;
    storedPoints.push(...selectStoredPoints(points));
    if (isStraight) {
      straightRanges.push({ startIndex, endIndex: storedPoints.length - 1, isGap });
    }
  }
  const polyline = encodePolyline(storedPoints);
  const storedLines = decodeRiddenLines({ polyline, straightRanges });
  const { elevationGainM, elevationProfile } = computeRouteTotalsOfLines(
    joinRiddenSections(sections),
  );
  return {
    polyline,
    thumbnailPolyline: createThumbnailPolyline(storedPoints),
    elevationsM: storedPoints.map(point => point.elevationM ?? null),
    elevationProfile,
    straightRanges,
    distanceKm: computeRouteTotalsOfLines(storedLines).distanceKm,
    elevationGainM,
  };
}

/** Builds the stored form of an overview, whose line only joins its waypoints. */
export function buildOverviewLine(waypoints) {
  const line = buildRouteLine([{ points: waypoints, isStraight: false }]);
  return { ...line, waypoints, isOverview: true };
}

/** The lines of a stored route that are ridden. */
export function decodeRiddenLines({ polyline, straightRanges }) {
  return splitAtGaps(decodePolyline(polyline), straightRanges);
}

/** The error code that refuses a route of `distanceKm`, or null. */
export function getDistanceErrorCode(distanceKm) {
  if (distanceKm < MIN_ROUTE_DISTANCE_KM) {
    return 'ROUTE_TOO_SHORT';
  }
  return distanceKm > MAX_ROUTE_DISTANCE_KM ? 'ROUTE_TOO_LONG' : null;
}

/** Rates a rider's route from 1 to 5. A curator chooses the difficulty of a curated route. */
export function estimateDifficulty({ distanceKm, elevationGainM }) {
  const gainM = elevationGainM ?? 0;
  const flatDistanceKm = computeFlatDistanceKm({ distanceKm, elevationGainM });
  const difficulty =
    1 + DIFFICULTY_THRESHOLDS_FLAT_KM.filter(threshold => flatDistanceKm >= threshold).length;
  const isHillClimb =
    gainM >= HILL_CLIMB.minGainM && gainM / distanceKm >= HILL_CLIMB.minGainMPerKm;
  return isHillClimb
    ? Math.min(MAX_DIFFICULTY, difficulty + HILL_CLIMB.addedDifficulty)
    : difficulty;
}

/** The position at `ratio` (0 to 1) of the total length of `lines`. */
export function locateAlongLines(lines, ratio) {
  let remainingM = ratio * sum(lines, computeLineLengthM);
  for (const [from, to] of lines.flatMap(points => pairs(points))) {
    const stepM = computeDistanceM(from, to);
    if (remainingM < stepM) {
      return interpolatePoint(from, to, remainingM / stepM);
    }
    remainingM -= stepM;
  }
  return lines.at(-1).at(-1);
}

function joinRiddenSections(sections) {
  const lines = [[]];
  for (const { points, isGap } of sections) {
    if (isGap) {
      lines.push([]);
    } else {
      points.forEach(point => lines.at(-1).push(point));
    }
  }
  return lines;
}

// Simplification alone would erase a hill, or repeated laps, on a straight road.
function selectStoredPoints(points) {
  const shapePoints = new Set(simplifyLine(points, SIMPLIFICATION_TOLERANCE_M));
  const storedPoints = [];
  let runLengthM = 0;
  points.forEach((point, index) => {
    const nextStepM = computeDistanceM(point, points[index + 1] ?? point);
    runLengthM += nextStepM;
    if (shapePoints.has(point) || runLengthM > MAX_DROPPED_RUN_M) {
      storedPoints.push(point);
      runLengthM = nextStepM;
    }
  });
  return limitPointCount(storedPoints, MAX_SECTION_POINT_COUNT);
}
