import { max, sort } from 'd3-array';
import { round } from 'es-toolkit';
import { getPaceStatus } from './expectedPace.js';
import { MAX_DAY_PENALTY, MAX_DISTANCE_PENALTY, MAX_PACE_PENALTY } from './fitBounds.js';

const STEEP_CLIMB_M_PER_KM = 12;
const WELL_BEYOND_RATIO = 1.25;
// Without it, 130 m of climbing would be well beyond a rider whose most is 100 m.
const WELL_BEYOND_MIN_EXTRA_CLIMB_M = 200;
const MIN_ANONYMOUS_FORECAST_COUNT = 3;

export function isForecastInBand(estimatePace, ride) {
  const expectedPace = estimatePace(ride);
  return expectedPace !== null && getPaceStatus(expectedPace.speedKmh, ride) === 'in_band';
}

/** Whole points for each part of the score. Pace takes the rounding, so they sum to `score`. */
function splitFitScore({ score, distancePenalty, dayPenalty }) {
  const distancePoints = Math.round(MAX_DISTANCE_PENALTY - distancePenalty);
  const dayPoints = MAX_DAY_PENALTY - dayPenalty;
  return {
    pace: { points: score - distancePoints - dayPoints, maxPoints: MAX_PACE_PENALTY },
    distance: { points: distancePoints, maxPoints: MAX_DISTANCE_PENALTY },
    day: { points: dayPoints, maxPoints: MAX_DAY_PENALTY },
  };
}

/** The score and the forecast as a rider is shown them. `ride.fit` is null without activities. */
export function describeFit(ride, expectedPace) {
  const { fit } = ride;
  if (!fit || !expectedPace) {
    return { fitScore: null, fit: null, expectedPace: null, paceStatus: null };
  }
  const paceDifference = Math.abs(fit.riderSpeedKmh - ride.paceMidKmh) / ride.paceMidKmh;
  return {
    fitScore: fit.score,
    fit: {
      pacePenalty: round(fit.pacePenalty, 1),
      distancePenalty: round(fit.distancePenalty, 1),
      dayPenalty: fit.dayPenalty,
      scoreParts: splitFitScore(fit),
      // Rounded up, so that "within 8%" is true.
      paceDifferencePercent: Math.max(1, Math.ceil(round(paceDifference * 100, 6))),
      riderSpeedKmh: fit.riderSpeedKmh,
      typicalDistanceKm: fit.typicalDistanceKm,
      isPreferredDay: fit.dayPenalty === 0,
      isSlowedByClimbing:
        expectedPace.speedKmh < ride.paceMinKmh &&
        ride.elevationGainM >= ride.distanceKm * STEEP_CLIMB_M_PER_KM,
    },
    expectedPace,
    paceStatus: getPaceStatus(expectedPace.speedKmh, ride),
  };
}

/** Compares the ride with the longest and the hilliest of `activities`; null when there is none. */
export function compareWithRecentRides(ride, activities) {
  if (activities.length === 0) {
    return null;
  }
  const maxDistanceKm = max(activities, activity => activity.distanceKm);
  const maxElevationGainM = max(activities, activity => activity.elevationGainM);
  return {
    maxDistanceKm,
    maxElevationGainM,
    isDistanceWellBeyond: ride.distanceKm > maxDistanceKm * WELL_BEYOND_RATIO,
    isClimbingWellBeyond:
      ride.elevationGainM > maxElevationGainM * WELL_BEYOND_RATIO &&
      ride.elevationGainM > maxElevationGainM + WELL_BEYOND_MIN_EXTRA_CLIMB_M,
  };
}

/** Riders' expected speeds, sorted so that no order names them; empty with fewer than three. */
export function listAnonymousSpeedsKmh(paceEstimators, ride) {
  const expectedPaces = paceEstimators.map(estimatePace => estimatePace(ride)).filter(Boolean);
  if (expectedPaces.length < MIN_ANONYMOUS_FORECAST_COUNT) {
    return [];
  }
  return sort(expectedPaces.map(expectedPace => expectedPace.speedKmh));
}
