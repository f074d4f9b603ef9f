import { median, pairs } from 'd3-array';
import { computeDistanceM, splitLine } from './geometry.js';
import { computeSpeedKmh, METRES_PER_KM, MS_PER_SECOND } from './units.js';

// A device without a clock fix counts from 1970 or from the FIT epoch, 1989-12-31.
const EARLIEST_TIME_MS = Date.UTC(1990, 0, 1);
// A later time is corrupt, and may not fit in a Date.
const LATEST_TIME_MS = Date.UTC(2200, 0, 1);
const GAP_MIN_DURATION_S = 300;
const GAP_MIN_MEDIAN_MULTIPLE = 20;
const JUMP_MIN_DISTANCE_M = 200;
const JUMP_MIN_SPEED_KMH = 120;
const MOVING_SPEED_THRESHOLD_KMH = 3;

export function hasValidCoordinates({ lat, lon }) {
  return (
    Number.isFinite(lat) &&
    Number.isFinite(lon) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0)
  );
}

/** Measures a pair of timed points. Equal or backward timestamps give a `durationS` of 0. */
export function measureStep(from, to) {
  const distanceM = computeDistanceM(from, to);
  const durationS = computeIntervalS(from, to);
  return { distanceM, durationS, speedKmh: computeSpeedKmh(distanceM / METRES_PER_KM, durationS) };
}

export function isMovingStep({ speedKmh }) {
  return speedKmh > MOVING_SPEED_THRESHOLD_KMH;
}

/** Keeps the points that have valid coordinates and a time, and do not repeat an earlier point. */
export function selectTimedPoints(segments) {
  const timedSegments = segments.map(points => points.filter(isTimedPoint));
  const repeats = findRepeats(concatArrays(timedSegments));
  return timedSegments
    .map(points => removeRepeats(points, repeats))
    .filter(points => points.length > 0);
}

/** Splits segments of timed points at every gap and jump, giving the lines that were ridden. */
export function splitAtDiscontinuities(segments) {
  const intervalsS = concatArrays(segments.map(points => pairs(points, computeIntervalS)));
  const medianIntervalS = median(intervalsS.filter(intervalS => intervalS > 0));
  const gapDurationS = Math.max(
    GAP_MIN_DURATION_S,
    GAP_MIN_MEDIAN_MULTIPLE * (medianIntervalS ?? 0),
  );
  function isDiscontinuity(from, to) {
    const { distanceM, durationS, speedKmh } = measureStep(from, to);
    const isJump = distanceM > JUMP_MIN_DISTANCE_M && speedKmh > JUMP_MIN_SPEED_KMH;
    return durationS > gapDurationS || isJump;
  }
  return segments.flatMap(points => splitLine(points, isDiscontinuity));
}

/** `flat()` copies element by element, and is many times slower on long arrays. */
function concatArrays(arrays) {
  return [].concat(...arrays);
}

function isTimedPoint(point) {
  return (
    hasValidCoordinates(point) && point.timeMs >= EARLIEST_TIME_MS && point.timeMs < LATEST_TIME_MS
  );
}

function comparePoints(first, second) {
  return first.timeMs - second.timeMs || first.lat - second.lat || first.lon - second.lon;
}

/** The set of `points` that have the time and position of an earlier one. */
function findRepeats(points) {
  const sortedPoints = points.toSorted(comparePoints);
  return new Set(
    sortedPoints.filter(
      (point, index) => index > 0 && comparePoints(sortedPoints[index - 1], point) === 0,
    ),
  );
}

// Some apps begin each segment with a copy of all earlier points. A repeated point is kept only if
// it starts the step to a new point and the step to it adds no distance.
function removeRepeats(points, repeats) {
  const isNew = points.map(point => !repeats.has(point));
  const uniquePoints = [];
  points.forEach((point, index) => {
    const previousPoint = uniquePoints.at(-1) ?? point;
    if (isNew[index] || (isNew[index + 1] && computeDistanceM(previousPoint, point) === 0)) {
      uniquePoints.push(point);
    }
  });
  return uniquePoints;
}

function computeIntervalS(from, to) {
  return Math.max(0, (to.timeMs - from.timeMs) / MS_PER_SECOND);
}
