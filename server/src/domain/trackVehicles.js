import { splitLine } from './geometry.js';
import { isMovingStep, measureStep } from './trackCleaning.js';
import { MS_PER_SECOND } from './units.js';

const WINDOW_DURATION_MS = 180 * MS_PER_SECOND;
// In a recording that has a vehicle, this also detects trips between close stations.
const SHORT_WINDOW_DURATION_MS = 60 * MS_PER_SECOND;
const MIN_VEHICLE_SPEED_KMH = 65;
const MAX_DESCENT_RATIO = 0.01;

/**
 * Separates the parts of `lines` that were ridden from those in a train or a car. A vehicle's part
 * reaches back and forward to the nearest standstill.
 * @param {import('./trackTotals.js').Trackpoint[][]} lines Without gaps or jumps.
 */
export function separateVehicleTrips(lines) {
  if (!lines.some(points => hasVehicleWindow(points, WINDOW_DURATION_MS))) {
    return { riddenLines: lines, vehicleLines: [] };
  }
  const riddenLines = [];
  const vehicleLines = [];
  for (const points of lines) {
    riddenLines.push([]);
    for (const leg of splitLine(points, isStandstill)) {
      if (hasVehicleWindow(leg, SHORT_WINDOW_DURATION_MS)) {
        vehicleLines.push(leg);
        riddenLines.push([]);
      } else {
        leg.forEach(point => riddenLines.at(-1).push(point));
      }
    }
  }
  return { riddenLines: riddenLines.filter(points => points.length >= 2), vehicleLines };
}

function isStandstill(from, to) {
  return !isMovingStep(measureStep(from, to));
}

function hasVehicleWindow(points, durationMs) {
  let endIndex = 0;
  return points.some(start => {
    while (points[endIndex]?.timeMs - start.timeMs < durationMs) {
      endIndex += 1;
    }
    return endIndex < points.length && isVehicleWindow(start, points[endIndex]);
  });
}

function isVehicleWindow(start, end) {
  const { distanceM, speedKmh } = measureStep(start, end);
  const hasElevations = Number.isFinite(start.elevationM) && Number.isFinite(end.elevationM);
  const descentM = hasElevations ? start.elevationM - end.elevationM : 0;
  return speedKmh > MIN_VEHICLE_SPEED_KMH && descentM < MAX_DESCENT_RATIO * distanceM;
}
