import polyline from '@mapbox/polyline';
import { sum } from 'd3-array';
import { chunk } from 'es-toolkit';
import simplify from 'simplify-js';

/** @typedef {{lat: number, lon: number}} Coordinate Degrees, WGS 84. */

const EARTH_RADIUS_M = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

// Douglas-Peucker is quadratic and deeply recursive on laps of a circuit; chunks bound both.
const SIMPLIFICATION_CHUNK_POINT_COUNT = 200;
const INITIAL_TOLERANCE_M = 2;
const THUMBNAIL_POINT_COUNT = 60;

/** Great-circle distance between two coordinates, by the haversine formula. */
export function computeDistanceM(from, to) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Sums `measureStep(from, to)` over each pair of neighbouring `points`. */
export function sumSteps(points, measureStep) {
  return sum(points, (point, index) => (index === 0 ? 0 : measureStep(points[index - 1], point)));
}

export function computeLineLengthM(points) {
  return sumSteps(points, computeDistanceM);
}

/** Splits `points` between each pair of neighbours for which `isBreak(from, to)` is true. */
export function splitLine(points, isBreak) {
  const lines = [];
  points.forEach((point, index) => {
    if (index === 0 || isBreak(points[index - 1], point)) {
      lines.push([]);
    }
    lines.at(-1).push(point);
  });
  return lines;
}

/** A box, in degrees, around the circle of `radiusM`. It does not wrap at the antimeridian. */
export function computeBoundingBox({ lat, lon }, radiusM) {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lonRadius = Math.min(180, latRadius / Math.cos(lat * RADIANS_PER_DEGREE));
  return {
    south: lat - latRadius,
    west: lon - lonRadius,
    north: lat + latRadius,
    east: lon + lonRadius,
  };
}

/** The point at `ratio` (0 to 1) of a short segment. */
export function interpolatePoint(from, to, ratio) {
  return {
    lat: from.lat + ratio * (to.lat - from.lat),
    lon: from.lon + ratio * (to.lon - from.lon),
  };
}

/** As `interpolatePoint`, with an `elevationM` that is null unless both ends have one. */
export function interpolateTrackpoint(from, to, ratio) {
  const hasElevations = Number.isFinite(from.elevationM) && Number.isFinite(to.elevationM);
  return {
    ...interpolatePoint(from, to, ratio),
    elevationM: hasElevations ? from.elevationM + ratio * (to.elevationM - from.elevationM) : null,
  };
}

/** Google's encoded polyline format, with 5 decimals. */
export function encodePolyline(points) {
  return polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(encodedPolyline) {
  return polyline.decode(encodedPolyline).map(([lat, lon]) => ({ lat, lon }));
}

/** The points of a stored route. `elevationsM` has an element for each of them, or none. */
export function decodeTrackpoints(encodedPolyline, elevationsM) {
  return polyline
    .decode(encodedPolyline)
    .map(([lat, lon], index) => ({ lat, lon, elevationM: elevationsM[index] }));
}

/** Metres east (`x`) and north (`y`) of `origin`, in an equirectangular projection. */
export function projectPoint(point, origin) {
  const wrappedLonDelta = ((point.lon - origin.lon + 540) % 360) - 180;
  return {
    x: wrappedLonDelta * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    y: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The subset of `points`, both ends included, that stays within about `toleranceM` of the line. */
export function simplifyLine(points, toleranceM) {
  return chunk(points, SIMPLIFICATION_CHUNK_POINT_COUNT).flatMap(chunkPoints => {
    const projectedPoints = chunkPoints.map(point => {
      const { x, y } = projectPoint(point, chunkPoints[0]);
      return { x, y, point };
    });
    return simplify(projectedPoints, toleranceM).map(({ point }) => point);
  });
}

/** Simplifies with a doubling tolerance until at most `maxPointCount` (3 or more) points remain. */
export function limitPointCount(points, maxPointCount) {
  let remainingPoints = points;
  let toleranceM = INITIAL_TOLERANCE_M;
  while (remainingPoints.length > maxPointCount) {
    remainingPoints = simplifyLine(remainingPoints, toleranceM);
    toleranceM *= 2;
  }
  return remainingPoints;
}

/** An encoded polyline small enough to send with every row of a list. */
export function createThumbnailPolyline(points) {
  return encodePolyline(limitPointCount(points, THUMBNAIL_POINT_COUNT));
}
