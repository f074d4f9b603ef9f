import { median, sum } from 'd3-array';
import { clamp, round } from 'es-toolkit';
import { listElevationSamples } from './trackElevation.js';

export const MAX_ABSOLUTE_ELEVATION_M = 9000;

const SPIKE_MIN_STEP_M = 10;
const SPIKE_MIN_GRADIENT = 0.5;
const NOISE_RADIUS_M = 50;
const MAX_MEAN_NOISE_M = 1.2;
const SMOOTHING_RADIUS_M = 400;

/**
 * Cancels the spikes and recalibrations in the elevations of `lines`, then smooths them if they are
 * noisy, as a phone's are. Clean elevations stay as they are.
 * @param {import('./trackTotals.js').Trackpoint[][]} lines
 */
export function cleanElevations(lines) {
  const lineSamples = lines.map(points => cancelSpikes(listElevationSamples([points])));
  const sampleCount = sum(lineSamples, samples => samples.elevationsM.length);
  const isNoisy = sum(lineSamples, sumNoiseM) / sampleCount > MAX_MEAN_NOISE_M;
  return lineSamples.map((samples, lineIndex) => {
    const elevationsM = isNoisy
      ? averageElevationsM(samples, SMOOTHING_RADIUS_M).map(elevationM => round(elevationM, 1))
      : samples.elevationsM;
    return replaceElevations(lines[lineIndex], { ...samples, elevationsM });
  });
}

function cancelSpikes(samples) {
  const { distancesM, elevationsM } = samples;
  let offsetM = 0;
  const offsetsM = elevationsM.map((elevationM, index) => {
    const stepM = elevationM - elevationsM[index - 1];
    const runM = distancesM[index] - distancesM[index - 1];
    if (Math.abs(stepM) > Math.max(SPIKE_MIN_STEP_M, SPIKE_MIN_GRADIENT * runM)) {
      offsetM += stepM;
    }
    return offsetM;
  });
  if (!offsetsM.some(Boolean)) {
    return samples;
  }
  // Initial elevations are often uncalibrated, so the majority of points set the reference level.
  const medianOffsetM = median(offsetsM);
  return {
    ...samples,
    elevationsM: elevationsM.map((elevationM, index) =>
      clamp(
        elevationM - (offsetsM[index] - medianOffsetM),
        -MAX_ABSOLUTE_ELEVATION_M,
        MAX_ABSOLUTE_ELEVATION_M,
      ),
    ),
  };
}

function sumNoiseM(samples) {
  return sum(averageElevationsM(samples, NOISE_RADIUS_M), (averageM, index) =>
    Math.abs(samples.elevationsM[index] - averageM),
  );
}

/** For each sample, the mean of the elevations within `radiusM` of it along the line. */
function averageElevationsM({ distancesM, elevationsM }, radiusM) {
  let startIndex = 0;
  let endIndex = 0;
  let sumM = 0;
  return distancesM.map(distanceM => {
    while (endIndex < distancesM.length && distancesM[endIndex] <= distanceM + radiusM) {
      sumM += elevationsM[endIndex];
      endIndex += 1;
    }
    while (distancesM[startIndex] < distanceM - radiusM) {
      sumM -= elevationsM[startIndex];
      startIndex += 1;
    }
    return sumM / (endIndex - startIndex);
  });
}

function replaceElevations(points, { pointIndexes, elevationsM }) {
  const newPoints = [...points];
  pointIndexes.forEach((pointIndex, index) => {
    if (points[pointIndex].elevationM !== elevationsM[index]) {
      newPoints[pointIndex] = { ...points[pointIndex], elevationM: elevationsM[index] };
    }
  });
  return newPoints;
}
