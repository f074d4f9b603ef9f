import { bisectRight } from 'd3-array';
import { computeClimbingSlowdown } from './climbingConversion.js';
import { computeMovingTimeS, hasKnownClimbing } from './paceForecast.js';

export const PACE_LEVELS = ['relaxed', 'steady', 'brisk', 'fast'];
export const TERRAIN_LEVELS = ['flat', 'rolling', 'hilly', 'mountainous'];

// The value at which each level after the first begins.
const FLAT_SPEED_THRESHOLDS_KMH = [23, 27, 31];
const GAIN_THRESHOLDS_M_PER_KM = [5, 10, 18];

/** How hard a ride is for anyone, so that a rider without activities can judge it. */
export function classifyEffort(ride) {
  const flatSpeedKmh = ride.paceMidKmh * computeClimbingSlowdown(ride);
  const gainMPerKm = ride.elevationGainM / ride.distanceKm;
  return {
    pace: PACE_LEVELS[bisectRight(FLAT_SPEED_THRESHOLDS_KMH, flatSpeedKmh)],
    terrain: hasKnownClimbing(ride)
      ? TERRAIN_LEVELS[bisectRight(GAIN_THRESHOLDS_M_PER_KM, gainMPerKm)]
      : null,
    movingTimeS: computeMovingTimeS(ride, ride.paceMidKmh),
  };
}
