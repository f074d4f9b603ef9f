import { isJoinedState } from './rideRoles.js';
import { MS_PER_SECOND, SECONDS_PER_HOUR } from './units.js';

export const RIDE_DURATION_MS = 6 * SECONDS_PER_HOUR * MS_PER_SECOND;
export const MAX_CAPACITY = 50;
export const MAX_INVITATION_COUNT = 20;
export const RIDE_STATUSES = ['open', 'full', 'cancelled', 'done'];
export const JOIN_REFUSAL_CODES = [
  'RIDE_CANCELLED',
  'RIDE_STARTED',
  'ALREADY_JOINED',
  'REMOVED_FROM_RIDE',
  'RIDE_FULL',
];

export function getRideEndAt({ startAt }) {
  return new Date(startAt.getTime() + RIDE_DURATION_MS);
}

export function getRideStatus(ride, now) {
  if (ride.cancelledAt) {
    return 'cancelled';
  }
  if (getRideEndAt(ride) <= now) {
    return 'done';
  }
  return ride.joinedCount >= ride.capacity ? 'full' : 'open';
}

/** Returns the error code that refuses a change to the ride or its participants, or null. */
export function getChangeRefusalCode(ride, now) {
  if (ride.cancelledAt) {
    return 'RIDE_CANCELLED';
  }
  return ride.startAt <= now ? 'RIDE_STARTED' : null;
}

/** Returns one of JOIN_REFUSAL_CODES, or null when the viewer of `ride` can join it. */
export function getJoinRefusalCode(ride, now) {
  const changeRefusalCode = getChangeRefusalCode(ride, now);
  if (changeRefusalCode) {
    return changeRefusalCode;
  }
  if (isJoinedState(ride.viewerState)) {
    return 'ALREADY_JOINED';
  }
  if (ride.viewerRemovedAt) {
    return 'REMOVED_FROM_RIDE';
  }
  return getRideStatus(ride, now) === 'full' ? 'RIDE_FULL' : null;
}
