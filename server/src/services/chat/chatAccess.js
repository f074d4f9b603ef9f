import { HttpError } from '../../HttpError.js';
import { findChatRide } from '../../repositories/chatRepository.js';

/** Resolves to the ride, and throws unless the rider has joined it. */
export async function loadJoinedRide(database, { rideId, userId }) {
  const ride = await findChatRide(database, { rideId, userId });
  if (!ride) {
    throw new HttpError(404, 'NOT_FOUND');
  }
  if (!ride.isJoined) {
    throw new HttpError(403, 'CHAT_PARTICIPANTS_ONLY');
  }
  return ride;
}
