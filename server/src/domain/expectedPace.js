import { extent } from 'd3-array';
import { round } from 'es-toolkit';
import { RECENT_WINDOW_DAYS } from './fitnessProfile.js';
import {
  computeMovingTimeS,
  forecastFromHistory,
  hasKnownClimbing,
  prepareHistory,
} from './paceForecast.js';

export const PACE_STATUSES = ['above_band', 'in_band', 'below_band', 'far_below_band'];

// Corrects the forecast's mean overestimate after `RECENT_WINDOW_DAYS` without an activity.
const BREAK_FORECAST_FACTOR = 0.95;
export const RELIABLE_ACTIVITY_COUNT = 4;
const BELOW_BAND_MIN_RATIO = 0.9;
// Rounding to 0.1 km/h changes a speed inside a band by less than this ratio.
const MAX_ROUNDING_RATIO = 1.02;

/**
 * Prepares a rider's history once, for any number of routes.
 * @returns A function from a route to the pace that the rider is shown, or to null without
 *   activities. Speeds are rounded to 0.1 km/h, so that a status agrees with the displayed speed.
 */
export function createPaceEstimator({ activities, now }) {
  const history = prepareHistory({ activities, now });
  return route => history && estimatePace(history, route);
}

/**
 * Holds the rider's expected speed on any route, converted to a flat speed, because the forecast
 * is a weighted mean of the flat speeds of `activities`.
 */
export function computeFlatSpeedRange({ activities, now }) {
  const history = prepareHistory({ activities, now });
  const factor = history.detrainingFactor * getBreakFactor(history);
  const [slowestKmh, fastestKmh] = extent(history.logFlatSpeeds).map(Math.exp);
  return {
    minKmh: (slowestKmh * factor) / MAX_ROUNDING_RATIO,
    maxKmh: fastestKmh * factor * MAX_ROUNDING_RATIO,
  };
}

export function getPaceStatus(speedKmh, { paceMinKmh, paceMaxKmh }) {
  if (speedKmh > paceMaxKmh) {
    return 'above_band';
  }
  if (speedKmh >= paceMinKmh) {
    return 'in_band';
  }
  return speedKmh >= round(paceMinKmh * BELOW_BAND_MIN_RATIO, 6) ? 'below_band' : 'far_below_band';
}

function getBreakFactor({ daysSinceLastActivity }) {
  return daysSinceLastActivity >= RECENT_WINDOW_DAYS ? BREAK_FORECAST_FACTOR : 1;
}

function estimatePace(history, route) {
  const forecast = forecastFromHistory(history, route);
  const factor = getBreakFactor(history);
  return {
    speedKmh: round(forecast.speedKmh * factor, 1),
    lowerSpeedKmh: round(forecast.lowerSpeedKmh * factor, 1),
    upperSpeedKmh: round(forecast.upperSpeedKmh * factor, 1),
    movingTimeS: computeMovingTimeS(route, forecast.speedKmh * factor),
    isEased: factor < 1,
    isRoughEstimate: history.activityCount < RELIABLE_ACTIVITY_COUNT || !hasKnownClimbing(route),
  };
}
