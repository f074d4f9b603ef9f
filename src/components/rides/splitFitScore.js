const MAX_PACE_POINTS = 60;
const MAX_DISTANCE_POINTS = 25;
const MAX_DAY_POINTS = 15;

/** Whole points for each part of the score. Pace takes the rounding, so they sum to `fitScore`. */
export function splitFitScore({ fitScore, fit }) {
  const dayPoints = MAX_DAY_POINTS - fit.dayPenalty;
  const remainingPoints = fitScore - dayPoints;
  const distancePoints = Math.min(
    remainingPoints,
    Math.round(MAX_DISTANCE_POINTS - fit.distancePenalty),
  );

  return {
    pace: { points: remainingPoints - distancePoints, maxPoints: MAX_PACE_POINTS },
    distance: { points: distancePoints, maxPoints: MAX_DISTANCE_POINTS },
    day: { points: dayPoints, maxPoints: MAX_DAY_POINTS },
  };
}
