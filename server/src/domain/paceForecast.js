import { median } from 'd3-array';
import { computeAgeDays, computeSpeedKmh, SECONDS_PER_HOUR } from './units.js';

/**
 * @typedef {{startedAt: Date|number, distanceKm: number, movingTimeS: number, elevationGainM: number}} PastActivity
 * @typedef {{distanceKm: number, elevationGainM: ?number}} RouteTotals
 * @typedef {{speedKmh: number, lowerSpeedKmh: number, upperSpeedKmh: number, movingTimeS: number}} Forecast
 */

export const FORECAST_ACTIVITY_COUNT = 200;

// Fitted together on real ride histories: run `npm run backtest:forecast` after changing one.
export const FLAT_KM_PER_CLIMBED_M = 0.02;
const TERRAIN_WEIGHT_DECAY = 17;
const DISTANCE_WEIGHT_DECAY = 3.4;
const HALF_WEIGHT_AGE_DAYS = 5;
const OUTLIER_LOG_SCALE = 0.19;
const OUTLIER_PASS_COUNT = 2;
const MAX_DETRAINING_LOSS = 0.031;
const MAX_DETRAINING_DAYS = 90;
const PRIOR_DEVIATION_SUM = 0.03;
const PRIOR_WEIGHT = 0.2;
const LOWER_BOUND_DEVIATIONS = 1.5;
const UPPER_BOUND_DEVIATIONS = 1.4;

/**
 * Forecasts a rider's speed on a route, with an 80% interval, from their recent activities of
 * similar length and terrain. A null `route.elevationGainM` assumes the rider's usual terrain.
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
  return {
    daysSinceLastActivity: computeAgeDays(latestActivities[0].startedAt, now),
    samples: latestActivities.map(activity => ({
      terrainFactor: computeTerrainFactor(activity),
      logDistance: Math.log(activity.distanceKm),
      logFlatSpeed: Math.log(computeFlatSpeedKmh(activity)),
      recencyWeight: 1 / (1 + computeAgeDays(activity.startedAt, now) / HALF_WEIGHT_AGE_DAYS),
    })),
  };
}

/** @returns {Forecast} */
export function forecastFromHistory({ samples, daysSinceLastActivity }, route) {
  const terrainFactor = hasKnownClimbing(route)
    ? computeTerrainFactor(route)
    : median(samples, sample => sample.terrainFactor);
  const weightedSamples = weighSamples(samples, terrainFactor, Math.log(route.distanceKm));
  const meanLogSpeed = computeRobustMeanLogSpeed(weightedSamples);
  const meanDeviation = computeMeanDeviation(weightedSamples, meanLogSpeed);
  const detrainingLoss =
    MAX_DETRAINING_LOSS * Math.min(1, daysSinceLastActivity / MAX_DETRAINING_DAYS);
  const speedKmh = Math.exp(meanLogSpeed - terrainFactor) * (1 - detrainingLoss);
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
  return speedKmh * Math.exp(computeTerrainFactor(activity));
}

export function computeMovingTimeS(route, speedKmh) {
  return Math.round((route.distanceKm / speedKmh) * SECONDS_PER_HOUR);
}

export function hasKnownClimbing(route) {
  return Number.isFinite(route.elevationGainM);
}

function computeTerrainFactor({ distanceKm, elevationGainM }) {
  return Math.log1p((FLAT_KM_PER_CLIMBED_M * elevationGainM) / distanceKm);
}

function weighSamples(samples, terrainFactor, logDistance) {
  return samples.map(sample => ({
    logFlatSpeed: sample.logFlatSpeed,
    weight:
      sample.recencyWeight *
      Math.exp(
        -TERRAIN_WEIGHT_DECAY * Math.abs(sample.terrainFactor - terrainFactor) -
          DISTANCE_WEIGHT_DECAY * Math.abs(sample.logDistance - logDistance),
      ),
  }));
}

function computeRobustMeanLogSpeed(samples) {
  let meanLogSpeed = computeMeanLogSpeed(samples, sample => sample.weight);
  for (let passIndex = 0; passIndex < OUTLIER_PASS_COUNT; passIndex += 1) {
    const previousMean = meanLogSpeed;
    meanLogSpeed = computeMeanLogSpeed(
      samples,
      ({ weight, logFlatSpeed }) =>
        weight / (1 + ((logFlatSpeed - previousMean) / OUTLIER_LOG_SCALE) ** 2),
    );
  }
  return meanLogSpeed;
}

function computeMeanLogSpeed(samples, getWeight) {
  let weightedSum = 0;
  let weightSum = 0;
  for (const sample of samples) {
    const weight = getWeight(sample);
    weightedSum += weight * sample.logFlatSpeed;
    weightSum += weight;
  }
  return weightedSum / weightSum;
}

function computeMeanDeviation(samples, meanLogSpeed) {
  let deviationSum = PRIOR_DEVIATION_SUM;
  let weightSum = PRIOR_WEIGHT;
  for (const { weight, logFlatSpeed } of samples) {
    deviationSum += weight * Math.abs(logFlatSpeed - meanLogSpeed);
    weightSum += weight;
  }
  return deviationSum / weightSum;
}
