export const EXCLUSION_REASONS = ['virtual', 'ebike', 'too_short', 'rider_choice'];
export const MIN_RIDE_DISTANCE_KM = 1;

/** Why a new activity starts left out of matching; null when it counts. */
export function getDefaultExclusionReason({ source, rideType, distanceKm }) {
  if (rideType !== 'standard') {
    return rideType;
  }
  return source !== 'manual' && distanceKm < MIN_RIDE_DISTANCE_KM ? 'too_short' : null;
}

/** Why a stored activity is left out of matching; null when it counts. */
export function getExclusionReason(activity) {
  return activity.isExcludedFromMatching
    ? (getDefaultExclusionReason(activity) ?? 'rider_choice')
    : null;
}

/** Whether the rider has changed the switch from the value that the activity started with. */
export function isExclusionOverridden(activity) {
  return activity.isExcludedFromMatching !== (getDefaultExclusionReason(activity) !== null);
}
