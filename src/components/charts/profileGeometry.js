import { computeAxisMaximum } from './plotLayout';

/** Ascending. A gradient belongs to the first class whose `maxPercent` is above it. */
export const GRADIENT_CLASSES = [
  { name: 'gentle', color: 'gradientGentle', maxPercent: 3 },
  { name: 'moderate', color: 'gradientModerate', maxPercent: 6 },
  { name: 'steep', color: 'gradientSteep', maxPercent: 9 },
  { name: 'severe', color: 'gradientSevere', maxPercent: Infinity },
];

// Elevations are whole metres, so the gradient of a shorter band would be mostly rounding error.
const MIN_BAND_KM = 0.4;
// The minimum axis range, which keeps a flat route's profile from being exaggerated.
const MIN_RANGE_M = 400;
// In the rider's unit of elevation.
const AXIS_START_STEP = 200;
// A coast road that dips below sea level by less than this does not extend the axis.
const SEA_LEVEL_TOLERANCE_M = 20;

/**
 * Divides a line's `elevationProfile` into bands of samples, each with its mean gradient.
 * An overview has none, because its elevations are known only at its waypoints.
 *
 * @returns {{startIndex: number, endIndex: number, gradientPercent: number, color: string}[]}
 */
export function listGradientBands({ elevationProfile, distanceKm, isOverview }) {
  if (isOverview) {
    return [];
  }
  const stepCount = elevationProfile.length - 1;
  const stepM = (1000 * distanceKm) / stepCount;
  const bandCount = Math.max(1, Math.min(stepCount, Math.floor(distanceKm / MIN_BAND_KM)));
  return Array.from({ length: bandCount }, (_band, bandIndex) => {
    const startIndex = Math.round((bandIndex * stepCount) / bandCount);
    const endIndex = Math.round(((bandIndex + 1) * stepCount) / bandCount);
    const riseM = elevationProfile[endIndex] - elevationProfile[startIndex];
    const gradientPercent = (100 * riseM) / ((endIndex - startIndex) * stepM);
    const { color } = GRADIENT_CLASSES.find(({ maxPercent }) => gradientPercent < maxPercent);
    return { startIndex, endIndex, gradientPercent, color };
  });
}

/** The line at `distanceKm` from its start. `gradientPercent` is undefined on an overview. */
export function sampleProfile(line, distanceKm) {
  const { elevationProfile } = line;
  const index = Math.min(1, distanceKm / line.distanceKm) * (elevationProfile.length - 1);
  const fromM = elevationProfile[Math.floor(index)];
  const toM = elevationProfile[Math.ceil(index)];
  return {
    elevationM: fromM + (index % 1) * (toM - fromM),
    gradientPercent: listGradientBands(line).find(band => index <= band.endIndex)?.gradientPercent,
  };
}

/** The ends of the elevation axis, which are round numbers in the rider's unit. */
export function computeElevationAxis(elevationProfile, { convertToDisplay, convertFromDisplay }) {
  const lowestM = Math.min(...elevationProfile);
  const baseM = lowestM > -SEA_LEVEL_TOLERANCE_M ? Math.max(0, lowestM) : lowestM;
  const start =
    AXIS_START_STEP * Math.floor(convertToDisplay('elevation', baseM) / AXIS_START_STEP);
  const minM = convertFromDisplay('elevation', start);
  const rangeM = Math.max(MIN_RANGE_M, Math.max(...elevationProfile) - minM);
  const range = computeAxisMaximum([convertToDisplay('elevation', rangeM)]);
  return { minM, maxM: convertFromDisplay('elevation', start + range) };
}
