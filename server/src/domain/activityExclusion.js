export const EXCLUSION_REASONS = ['virtual', 'ebike', 'too_short', 'rider_choice'];
export const MIN_RIDE_DISTANCE_KM = 1;

/** The default exclusion reason of a new activity, or null when matching includes it. */
export function getDefaultExclusionReason({ source, rideType, distanceKm }) {
  if (rideType !== 'standard') {
    return rideType;
  }
  return source !== 'manual' && distanceKm < MIN_RIDE_DISTANCE_KM ? 'too_short' : null;
}

/** The exclusion reason of a stored activity, or null when matching includes it. */
export function getExclusionReason(activity) {
  return activity.isExcludedFromMatching
    ? (getDefaultExclusionReason(activity) ?? 'rider_choice')
    : null;
}

/** Whether `isExcludedFromMatching` differs from the activity's default. */
export function isExclusionOverridden(activity) {
  return activity.isExcludedFromMatching !== (getDefaultExclusionReason(activity) !== null);
}
