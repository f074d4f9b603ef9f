import { computeMovingTimeS } from './paceForecast.js';
import { isJoinedState } from './rideRoles.js';
import { MS_PER_SECOND } from './units.js';

/** When a group that rides at the bottom of the pace band finishes. */
export function getExpectedEndAt(ride) {
  const durationS = computeMovingTimeS(ride, ride.paceMinKmh);
  return new Date(ride.startAt.getTime() + durationS * MS_PER_SECOND);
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
