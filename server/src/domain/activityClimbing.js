import { median } from 'd3-array';

// The median of 4,890 real rides of 20 km or more.
const DEFAULT_CLIMBING_M_PER_KM = 10;

/**
 * Gives each activity whose `elevationGainM` is null or NaN the median climbing per kilometre of
 * the others, because a flat road would understate its effort.
 */
export function fillUnknownClimbing(activities) {
  if (activities.every(hasClimbing)) {
    return activities;
  }
  const climbingMPerKm =
    median(
      activities.filter(hasClimbing),
      activity => activity.elevationGainM / activity.distanceKm,
    ) ?? DEFAULT_CLIMBING_M_PER_KM;
  return activities.map(activity =>
    hasClimbing(activity)
      ? activity
      : { ...activity, elevationGainM: climbingMPerKm * activity.distanceKm },
  );
}

/** The median climbing of the activities where it is known or, when there is none, an assumed one. */
export function computeTypicalClimbing(activities) {
  const knownActivities = activities.filter(hasClimbing);
  const isClimbingKnown = knownActivities.length > 0;
  const sample = isClimbingKnown ? knownActivities : fillUnknownClimbing(activities);
  return {
    typicalElevationM: median(sample, activity => activity.elevationGainM),
    isClimbingKnown,
  };
}

function hasClimbing(activity) {
  return Number.isFinite(activity.elevationGainM);
}
