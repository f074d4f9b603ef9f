import { publishEvents } from '../database/eventChannel.js';

// Each function reaches the sockets of every server process, once `transaction` commits.

/** For a rider who left the ride or was removed from it. */
export function closeParticipantSockets(transaction, { rideId, userId }) {
  return publishEvents(transaction, [{ type: 'participantRemoved', rideId, userId }]);
}

export function closeSessionSockets(transaction, sessionId) {
  return publishEvents(transaction, [{ type: 'sessionRevoked', sessionId }]);
}

/** For a deleted or suspended account. */
export function closeAccountSockets(transaction, userId) {
  return publishEvents(transaction, [{ type: 'accountClosed', userId }]);
}

/** Makes the ride's connected chats read-only. */
export function broadcastRideCancelled(transaction, rideId) {
  return publishEvents(transaction, [{ type: 'rideCancelled', rideId }]);
}
