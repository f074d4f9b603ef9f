import { round } from 'es-toolkit';
import { RECENT_WINDOW_DAYS } from './fitnessProfile.js';
import {
  computeMovingTimeS,
  forecastFromHistory,
  hasKnownClimbing,
  prepareHistory,
} from './paceForecast.js';

export const PACE_STATUSES = ['above_band', 'in_band', 'below_band', 'far_below_band'];

// The forecast runs this much high on the first ride after a break.
const BREAK_FORECAST_FACTOR = 0.95;
const RELIABLE_ACTIVITY_COUNT = 4;
const BELOW_BAND_MIN_RATIO = 0.9;

/**
 * Prepares a rider's history once, for any number of routes.
 * @returns A function from a route to the pace that the rider is shown, or to null without
 *   activities. Speeds are rounded to 0.1 km/h, so that a status agrees with the displayed speed.
 */
export function createPaceEstimator({ activities, now }) {
  const history = prepareHistory({ activities, now });
  return route => history && estimatePace(history, route);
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

function estimatePace(history, route) {
  const forecast = forecastFromHistory(history, route);
  const isEased = history.daysSinceLastActivity >= RECENT_WINDOW_DAYS;
  const factor = isEased ? BREAK_FORECAST_FACTOR : 1;
  return {
    speedKmh: round(forecast.speedKmh * factor, 1),
    lowerSpeedKmh: round(forecast.lowerSpeedKmh * factor, 1),
    upperSpeedKmh: round(forecast.upperSpeedKmh * factor, 1),
    movingTimeS: computeMovingTimeS(route, forecast.speedKmh * factor),
    isEased,
    isRoughEstimate: history.activityCount < RELIABLE_ACTIVITY_COUNT || !hasKnownClimbing(route),
  };
}
