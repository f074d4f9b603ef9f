import { isJoinedState } from '../../domain/rideRoles.js';
import { HttpError } from '../../HttpError.js';
import { loadVisibleRide } from '../rides/rideAccess.js';

/** Resolves to the ride, and throws unless the rider has joined it. */
export async function loadJoinedRide(database, { rideId, userId }) {
  const ride = await loadVisibleRide(database, { rideId, userId });
  if (!isJoinedState(ride.viewerState)) {
    throw new HttpError(403, 'CHAT_PARTICIPANTS_ONLY');
  }
  return ride;
}
