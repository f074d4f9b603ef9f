import { pairs, range } from 'd3-array';
import { computeDistanceM, interpolateTrackpoint } from './geometry.js';

const TRIM_RADIUS_M = 500;
const MAX_STEP_M = 50;

/**
 * Removes the start and the end of a recording, where a rider's home usually is. It measures
 * straight-line distance: GPS drift or a lap of the block would use up a distance along the track.
 * @param {import('./trackTotals.js').Trackpoint[][]} lines The recording's continuous parts.
 * @returns The remaining parts; none when the recording never leaves the trim radius.
 */
export function trimRecordingEnds(lines) {
  const ends = [lines[0][0], lines.at(-1).at(-1)];
  const isOutsideRadius = point => ends.every(end => computeDistanceM(end, point) >= TRIM_RADIUS_M);
  const linesAfterStart = trimStart(lines.map(subdivideLongSteps), isOutsideRadius);
  return reverseLines(trimStart(reverseLines(linesAfterStart), isOutsideRadius));
}

// Without this, a sparse recording would lose a whole step of any length at each end.
function subdivideLongSteps(points) {
  const laterPoints = pairs(points).flatMap(([from, to]) => {
    const stepCount = Math.ceil(computeDistanceM(from, to) / MAX_STEP_M);
    return [
      ...range(1, stepCount).map(index => interpolateTrackpoint(from, to, index / stepCount)),
      to,
    ];
  });
  return [points[0], ...laterPoints];
}

function trimStart(lines, isOutsideRadius) {
  const lineIndex = lines.findIndex(points => points.some(isOutsideRadius));
  if (lineIndex === -1) {
    return [];
  }
  const points = lines[lineIndex];
  return [points.slice(points.findIndex(isOutsideRadius)), ...lines.slice(lineIndex + 1)];
}

function reverseLines(lines) {
  return lines.map(points => points.toReversed()).toReversed();
}
