import { median, pairs } from 'd3-array';
import { computeDistanceM, decodePolyline, splitLine } from './geometry.js';
import {
  hasValidCoordinates,
  measureStep,
  selectTimedPoints,
  splitAtDiscontinuities,
} from './trackCleaning.js';

// A gap is a part of a route that was not ridden, such as a ferry crossing. It is drawn as a
// straight line, and counts toward neither the totals nor a route challenge.

// A shorter break in a recording is a pause, or a lost GPS fix.
const MIN_GAP_DISTANCE_M = 200;
const MAX_MEDIAN_SPEED_KMH = 60;

/** Splits a file's coordinates into continuous lines, by the rules that apply to an activity. */
export function splitFileCoordinates(coordinates) {
  const segments = splitIntoSegments(coordinates);
  const lines = hasRecordedTimes(segments) ? splitRecording(segments) : segments;
  return lines.filter(points => points.length >= 2);
}

/** @returns {import('./routeLine.js').RouteSection[]} `lines`, with a section for each gap. */
export function connectLines([firstLine, ...laterLines]) {
  const sections = [{ points: [...firstLine], isStraight: false }];
  for (const line of laterLines) {
    const { points } = sections.at(-1);
    if (computeDistanceM(points.at(-1), line[0]) < MIN_GAP_DISTANCE_M) {
      line.forEach(point => points.push(point));
    } else {
      sections.push(
        { points: [points.at(-1), line[0]], isStraight: true, isGap: true },
        { points: [...line], isStraight: false },
      );
    }
  }
  return sections;
}

/** The lines that are ridden: the `points` of a stored route, split at its gaps. */
export function splitAtGaps(points, straightRanges) {
  const lines = [];
  let startIndex = 0;
  for (const gap of straightRanges.filter(range => range.isGap)) {
    lines.push(points.slice(startIndex, gap.startIndex));
    startIndex = gap.endIndex + 1;
  }
  return [...lines, points.slice(startIndex)];
}

/** The `straightRanges` of the steps with which an activity's `trackPolyline` crosses its gaps. */
export function findTrackGaps({ trackPolyline, riddenPolylines }) {
  const formatPoint = ({ lat, lon }) => `${lat},${lon}`;
  const gaps = pairs(riddenPolylines.map(decodePolyline))
    .map(([line, nextLine]) => ({ from: line.at(-1), to: nextLine[0] }))
    .filter(({ from, to }) => computeDistanceM(from, to) >= MIN_GAP_DISTANCE_M);
  const fromKeys = new Set(gaps.map(gap => formatPoint(gap.from)));
  const toKeys = new Set(gaps.map(gap => formatPoint(gap.to)));
  return pairs(decodePolyline(trackPolyline)).flatMap(([from, to], index) => {
    // `trackPolyline` is simplified further, and may lack one end of a gap.
    const isGap =
      (fromKeys.has(formatPoint(from)) || toKeys.has(formatPoint(to))) &&
      computeDistanceM(from, to) >= MIN_GAP_DISTANCE_M;
    return isGap ? [{ startIndex: index, endIndex: index + 1, isGap }] : [];
  });
}

function splitIntoSegments(coordinates) {
  const segments = splitLine(coordinates, (_from, to) => to.isSegmentStart);
  return segments.map(points => points.filter(hasValidCoordinates));
}

// Some route planners give every point the same time, or add 1 s a point. Each long step of such a
// file would count as a jump.
function hasRecordedTimes(segments) {
  const steps = segments.flatMap(points => pairs(points, measureStep));
  return (
    median(steps, step => Math.min(step.speedKmh, MAX_MEDIAN_SPEED_KMH)) < MAX_MEDIAN_SPEED_KMH
  );
}

// Unlike an activity, a route keeps its points that have no time.
function splitRecording(segments) {
  const isFullyTimed = segments.flat().every(point => point.timeMs !== undefined);
  return splitAtDiscontinuities(isFullyTimed ? selectTimedPoints(segments) : segments);
}
