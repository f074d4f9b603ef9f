import { api } from '../../data/api';
import { useCurrentMinute } from '../../data/useCurrentMinute';
import { useSavedResponse } from '../../data/useSavedResponse';

/**
 * Returns `{nextRide, rideDay}` at the current time, since an offline copy of `home` can be days old.
 * A ride's day that began after `home` was fetched is shown from the ride's saved detail.
 */
export function useRideDay(home) {
  const nowMs = useCurrentMinute();
  const isUnfinished = ride => nowMs < Date.parse(ride.expectedEndAt);
  const nextRide = home?.upcomingRides.items.find(isUnfinished);
  const savedRide = useSavedResponse(api.endpoints.getRide, { id: nextRide?.id })?.data;

  const rideDay = [home?.rideDay, savedRide && { ride: savedRide, unreadMessageCount: 0 }]
    .filter(Boolean)
    .find(({ ride }) => Date.parse(ride.rideDayStartAt) <= nowMs && isUnfinished(ride));
  return { nextRide, rideDay };
}
