import { computeDistanceM, interpolatePoint } from './geometry.js';
import { MS_PER_SECOND } from './units.js';

const MAX_FIX_INTERVAL_MS = 10 * MS_PER_SECOND;
const STOP_MIN_DURATION_MS = 300 * MS_PER_SECOND;
const STOP_MIN_POINT_COUNT = 3;
const STOP_RADIUS_M = 30;
// Trying every point of a dense cluster as the start of a stop would take quadratic time.
const SEARCH_STEP_RATIO = 0.1;

/**
 * Some devices repeat a position between GPS fixes, which gives alternating zero and excessive
 * speeds. This interpolates each repeated position between the fixes.
 */
export function interpolateRepeatedPositions(points) {
  const interpolatedPoints = [...points];
  let fixIndex = 0;
  points.forEach((point, index) => {
    const fix = points[fixIndex];
    if (point.lat === fix.lat && point.lon === fix.lon) {
      return;
    }
    const intervalMs = point.timeMs - fix.timeMs;
    for (let repeatIndex = fixIndex + 1; repeatIndex < index; repeatIndex += 1) {
      const repeat = points[repeatIndex];
      const ratio = (repeat.timeMs - fix.timeMs) / intervalMs;
      if (intervalMs <= MAX_FIX_INTERVAL_MS && ratio > 0 && ratio < 1) {
        interpolatedPoints[repeatIndex] = { ...repeat, ...interpolatePoint(fix, point, ratio) };
      }
    }
    fixIndex = index;
  });
  return interpolatedPoints;
}

/** Splits a line around its long stops, in which GPS drift would add distance and moving time. */
export function splitAtStops(points) {
  const lines = [];
  let lineStartIndex = 0;
  let index = 0;
  while (index < points.length) {
    const pointCount = countPointsWithinStopRadius(points, index);
    const lastIndex = index + pointCount - 1;
    const durationMs = points[lastIndex].timeMs - points[index].timeMs;
    if (pointCount >= STOP_MIN_POINT_COUNT && durationMs >= STOP_MIN_DURATION_MS) {
      lines.push(points.slice(lineStartIndex, index + 1));
      lineStartIndex = lastIndex;
      index = lastIndex;
    } else {
      index += Math.ceil(pointCount * SEARCH_STEP_RATIO);
    }
  }
  return [...lines, points.slice(lineStartIndex)].filter(line => line.length >= 2);
}

function countPointsWithinStopRadius(points, startIndex) {
  let index = startIndex + 1;
  while (
    index < points.length &&
    computeDistanceM(points[startIndex], points[index]) <= STOP_RADIUS_M
  ) {
    index += 1;
  }
  return index - startIndex;
}
