import { median } from 'd3-array';
import { fillUnknownClimbing } from './activityClimbing.js';
import { computeClimbingSlowdown } from './climbingConversion.js';
import { computeCellOverlaps, indexLineCells } from './lineCells.js';
import { computeAgeDays, computeSpeedKmh, SECONDS_PER_HOUR } from './units.js';

/**
 * @typedef {{startedAt: Date|number, distanceKm: number, movingTimeS: number, elevationGainM: number, cellIds?: number[]}} PastActivity
 * @typedef {{distanceKm: number, elevationGainM: ?number, cellIds?: number[]}} RouteTotals
 * @typedef {{speedKmh: number, lowerSpeedKmh: number, upperSpeedKmh: number, movingTimeS: number}} Forecast
 */

export const FORECAST_ACTIVITY_COUNT = 200;

// Fitted together on real ride histories: run `npm run backtest:forecast` after changing one.
const TERRAIN_WEIGHT_DECAY = 17;
const DISTANCE_WEIGHT_DECAY = 3.4;
const OVERLAP_WEIGHT_GROWTH = 5;
const HALF_WEIGHT_AGE_DAYS = 5;
const OUTLIER_LOG_SCALE = 0.19;
const OUTLIER_PASS_COUNT = 2;
const MAX_DETRAINING_LOSS = 0.031;
const MAX_DETRAINING_DAYS = 90;
const PRIOR_DEVIATION_SUM = 0.03;
const PRIOR_WEIGHT = 0.2;
const LOWER_BOUND_DEVIATIONS = 1.38;
const UPPER_BOUND_DEVIATIONS = 1.28;

/**
 * Forecasts a rider's speed on a route, with an 80% interval, from their recent activities of
 * similar length, terrain and roads. A null `route.elevationGainM` assumes their usual terrain.
 * @param {{activities: PastActivity[], route: RouteTotals, now: Date}} input
 * @returns {?Forecast} null without activities.
 */
export function forecastPace({ activities, route, now }) {
  const history = prepareHistory({ activities, now });
  return history && forecastFromHistory(history, route);
}

/** The part of the forecast that is the same for every route; null without activities. */
export function prepareHistory({ activities, now }) {
  if (activities.length === 0) {
    return null;
  }
  const latestActivities = activities
    .toSorted((first, second) => second.startedAt - first.startedAt)
    .slice(0, FORECAST_ACTIVITY_COUNT);
  const nowMs = now.getTime();
  const agesDays = latestActivities.map(({ startedAt }) => computeAgeDays(startedAt, nowMs));
  const terrainFactors = fillUnknownClimbing(latestActivities).map(computeTerrainFactor);
  // Columns of numbers, because an object for each activity doubles the time of a forecast.
  return {
    activityCount: latestActivities.length,
    daysSinceLastActivity: agesDays[0],
    detrainingFactor: 1 - MAX_DETRAINING_LOSS * Math.min(1, agesDays[0] / MAX_DETRAINING_DAYS),
    terrainFactors,
    logDistances: latestActivities.map(({ distanceKm }) => Math.log(distanceKm)),
    logFlatSpeeds: latestActivities.map(
      ({ distanceKm, movingTimeS }, index) =>
        Math.log(computeSpeedKmh(distanceKm, movingTimeS)) + terrainFactors[index],
    ),
    indexedCells: indexLineCells(latestActivities.map(({ cellIds }) => cellIds ?? [])),
    recencyWeights: agesDays.map(ageDays => 1 / (1 + ageDays / HALF_WEIGHT_AGE_DAYS)),
  };
}

/** @returns {Forecast} */
export function forecastFromHistory(history, route) {
  const { terrainFactors, logFlatSpeeds, detrainingFactor } = history;
  const terrainFactor = hasKnownClimbing(route)
    ? computeTerrainFactor(route)
    : median(terrainFactors);
  const weights = computeWeights(history, terrainFactor, Math.log(route.distanceKm));
  const overlaps = computeCellOverlaps(history.indexedCells, route.cellIds ?? []);
  const meanLogSpeed = computeRobustMeanLogSpeed(logFlatSpeeds, applyOverlaps(weights, overlaps));
  // With the overlaps in its weights, the interval would hold only 68% of rides.
  const meanDeviation = computeMeanDeviation(logFlatSpeeds, weights, meanLogSpeed);
  const speedKmh = Math.exp(meanLogSpeed - terrainFactor) * detrainingFactor;
  return {
    speedKmh,
    lowerSpeedKmh: speedKmh * Math.exp(-LOWER_BOUND_DEVIATIONS * meanDeviation),
    upperSpeedKmh: speedKmh * Math.exp(UPPER_BOUND_DEVIATIONS * meanDeviation),
    movingTimeS: computeMovingTimeS(route, speedKmh),
  };
}

/** The speed that the effort of an activity would have given on a flat road. */
export function computeFlatSpeedKmh(activity) {
  const { distanceKm, movingTimeS, avgSpeedKmh } = activity;
  const speedKmh = avgSpeedKmh ?? computeSpeedKmh(distanceKm, movingTimeS);
  return speedKmh * computeClimbingSlowdown(activity);
}

export function computeMovingTimeS(route, speedKmh) {
  return Math.round((route.distanceKm / speedKmh) * SECONDS_PER_HOUR);
}

export function hasKnownClimbing(route) {
  return Number.isFinite(route.elevationGainM);
}

function computeTerrainFactor(route) {
  return Math.log(computeClimbingSlowdown(route));
}

function computeWeights(
  { recencyWeights, terrainFactors, logDistances },
  terrainFactor,
  logDistance,
) {
  // A loop over a copy, because map() boxes each number.
  const weights = recencyWeights.slice();
  for (let index = 0; index < weights.length; index += 1) {
    weights[index] *= Math.exp(
      -TERRAIN_WEIGHT_DECAY * Math.abs(terrainFactors[index] - terrainFactor) -
        DISTANCE_WEIGHT_DECAY * Math.abs(logDistances[index] - logDistance),
    );
  }
  return weights;
}

/** Raises the weight of each activity that shares cells with the route. */
function applyOverlaps(weights, overlaps) {
  const raisedWeights = weights.slice();
  for (let index = 0; index < weights.length; index += 1) {
    if (overlaps[index] > 0) {
      raisedWeights[index] *= Math.exp(OVERLAP_WEIGHT_GROWTH * overlaps[index]);
    }
  }
  return raisedWeights;
}

function computeRobustMeanLogSpeed(logFlatSpeeds, weights) {
  let meanLogSpeed = computeMeanLogSpeed(logFlatSpeeds, weights);
  for (let passIndex = 0; passIndex < OUTLIER_PASS_COUNT; passIndex += 1) {
    meanLogSpeed = computeMeanLogSpeed(logFlatSpeeds, weights, meanLogSpeed);
  }
  return meanLogSpeed;
}

/** With a `previousMean`, the speeds that are far from it weigh less. */
function computeMeanLogSpeed(logFlatSpeeds, weights, previousMean = null) {
  let weightedSum = 0;
  let weightSum = 0;
  for (let index = 0; index < logFlatSpeeds.length; index += 1) {
    const logSpeed = logFlatSpeeds[index];
    const deviation = previousMean === null ? 0 : (logSpeed - previousMean) / OUTLIER_LOG_SCALE;
    const weight = weights[index] / (1 + deviation * deviation);
    weightedSum += weight * logSpeed;
    weightSum += weight;
  }
  return weightedSum / weightSum;
}

function computeMeanDeviation(logFlatSpeeds, weights, meanLogSpeed) {
  let deviationSum = PRIOR_DEVIATION_SUM;
  let weightSum = PRIOR_WEIGHT;
  for (let index = 0; index < logFlatSpeeds.length; index += 1) {
    deviationSum += weights[index] * Math.abs(logFlatSpeeds[index] - meanLogSpeed);
    weightSum += weights[index];
  }
  return deviationSum / weightSum;
}
