import { publishEvents } from '../database/eventChannel.js';
import { listActiveParticipantIds } from '../repositories/rideParticipantRepository.js';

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

/**
 * Makes the running apps of `userIds` refetch a subject, whatever their notification settings.
 * `subjectType` is that of a notification.
 */
export function broadcastChange(transaction, { userIds, subjectType, subjectId }) {
  return publishEvents(
    transaction,
    userIds.map(userId => ({ type: 'subjectChanged', userId, subjectType, subjectId })),
  );
}

/** `broadcastChange` to the ride's joined and invited riders. */
export async function broadcastRideChanged(transaction, rideId) {
  const userIds = await listActiveParticipantIds(transaction, rideId);
  await broadcastChange(transaction, { userIds, subjectType: 'ride', subjectId: rideId });
}
