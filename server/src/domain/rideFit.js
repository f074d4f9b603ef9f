import { pick, round } from 'es-toolkit';
import {
  MAX_DAY_PENALTY,
  MAX_DISTANCE_PENALTY,
  MAX_PACE_PENALTY,
  MIN_MATCH_SCORE,
} from './fitBounds.js';
import { computePaceDifferencePercent, getVerdictReason } from './rideVerdict.js';

const NO_FIT = {
  fitScore: null,
  fit: null,
  expectedPace: null,
  paceStatus: null,
  recentRides: null,
  verdict: null,
  verdictReason: null,
};

/**
 * The score and the verdict as a rider is shown them. `ride.fit` and `assessment`, a result of
 * `assessRide`, are null without activities.
 */
export function describeFit(ride, assessment) {
  const { fit } = ride;
  if (!fit || !assessment) {
    return NO_FIT;
  }
  return {
    fitScore: fit.score,
    fit: {
      pacePenalty: round(fit.pacePenalty, 1),
      distancePenalty: round(fit.distancePenalty, 1),
      dayPenalty: fit.dayPenalty,
      scoreParts: splitFitScore(fit),
      paceDifferencePercent: computePaceDifferencePercent(fit.riderSpeedKmh, ride),
      riderSpeedKmh: fit.riderSpeedKmh,
      typicalDistanceKm: fit.typicalDistanceKm,
      isPreferredDay: fit.dayPenalty === 0,
      isLowScore: fit.score < MIN_MATCH_SCORE,
      isSlowedByClimbing: assessment.isSlowedByClimbing,
    },
    verdictReason: getVerdictReason(ride, assessment),
    ...pick(assessment, ['expectedPace', 'paceStatus', 'recentRides', 'verdict']),
  };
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
