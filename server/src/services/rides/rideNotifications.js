import { defineNotificationKind } from '../../domain/notificationKinds.js';
import { listActiveParticipantIds } from '../../repositories/rideParticipantRepository.js';
import { createNotifications } from '../notifications/createNotification.js';

function defineRideKind(name, options) {
  return defineNotificationKind({ name, subjectType: 'ride', ...options });
}

const MAILED_UPDATE = { category: 'rideUpdates', isMailed: true };
const MAILED_INVITATION = { category: 'rideInvitations', isMailed: true };

export const RIDE_CANCELLED = defineRideKind('ride_cancelled', MAILED_UPDATE);
export const RIDE_CHANGED = defineRideKind('ride_changed', MAILED_UPDATE);
export const RIDE_REMOVED = defineRideKind('ride_removed', MAILED_UPDATE);
export const RIDE_ANNOUNCEMENT = defineRideKind('ride_announcement', MAILED_UPDATE);
export const WEATHER_CALL_DUE = defineRideKind('weather_call_due', MAILED_UPDATE);
export const WEATHER_CONFIRMED = defineRideKind('weather_confirmed', MAILED_UPDATE);
export const RIDE_MATCH = defineRideKind('ride_match', { category: 'rideMatches' });
export const RIDE_INVITATION = defineRideKind('ride_invitation', MAILED_INVITATION);
export const SERIES_NEXT_RIDE = defineRideKind('series_next_ride', MAILED_INVITATION);
export const SERIES_ENDED = defineRideKind('series_ended', MAILED_UPDATE);
export const SERIES_UNJOINED = defineRideKind('series_unjoined', MAILED_UPDATE);
export const SEAT_OPENED = defineRideKind('seat_opened', {
  category: 'seatAlerts',
  isMailed: true,
});
export const RIDE_JOINED = defineRideKind('ride_joined', {
  category: 'rideParticipants',
  isCollapsible: true,
});

/** Notifies the ride's joined and invited riders on behalf of its organiser. */
export async function notifyParticipants(transaction, { ride, kind, values, now }) {
  const userIds = await listActiveParticipantIds(transaction, ride.id);
  await notifyRiders(transaction, { ride, userIds, kind, values, now });
}

/** Notifies `userIds` with the organiser as the actor, and resolves to the notified ids. */
export function notifyRiders(transaction, { ride, ...notification }) {
  return createNotifications(transaction, {
    ...notification,
    subjectId: ride.id,
    actorId: ride.organiserId,
  });
}
