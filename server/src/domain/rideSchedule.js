import { isJoinedState } from './rideRoles.js';
import { getFinishAt } from './rideTimeline.js';

/** The end of the ride's timeline: the finish at the bottom of the pace band. */
export function getExpectedEndAt(ride) {
  return getFinishAt(ride, ride.paceMinKmh);
}

/** The first other ride that the rider has joined and that overlaps `ride` in time. */
export function findClashingRide(ride, ownRides) {
  const endAt = getExpectedEndAt(ride);
  return ownRides.find(
    ownRide =>
      isJoinedState(ownRide.viewerState) &&
      ownRide.id !== ride.id &&
      ownRide.startAt < endAt &&
      ride.startAt < getExpectedEndAt(ownRide),
  );
}
