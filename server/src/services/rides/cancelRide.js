import { getChangeRefusalCode } from '../../domain/rideStatus.js';
import { lockFutureRides, lockRide, markRideCancelled } from '../../repositories/rideRepository.js';
import { deleteNotifications } from '../../repositories/notificationRepository.js';
import { deleteSeatAlertsOfRide } from '../../repositories/seatAlertRepository.js';
import { assertAcceptableText } from '../assertAcceptableText.js';
import { broadcastRideCancelled, broadcastRideChanged } from '../socketEvents.js';
import { listCancellationRecipientIds } from './cancellationRecipients.js';
import { lockManagedRide } from './rideAccess.js';
import {
  notifyRiders,
  RIDE_CANCELLED,
  RIDE_INVITATION,
  SEAT_OPENED,
  SERIES_NEXT_RIDE,
} from './rideNotifications.js';
import { endSeries } from './rideSeries.js';
import { deleteWeatherCallNotifications } from './weatherCalls.js';

/** The notifications that ask a rider to join. */
const JOIN_PROMPT_KINDS = [RIDE_INVITATION, SERIES_NEXT_RIDE, SEAT_OPENED];

export async function cancelRide(transaction, { rideId, userId, reason, scope, now }) {
  const ride = await lockManagedRide(transaction, { rideId, userId, now });
  assertAcceptableText({ reason });
  await cancelLockedRide(transaction, { ride, reason, now });
  if (scope === 'series') {
    await endSeries(transaction, { seriesId: ride.seriesId, now });
  }
}

/**
 * For moderation. A ride that has started or is already cancelled stays as it is. Its series always
 * ends, because it would publish the removed text again.
 */
export async function cancelRideAsCurator(transaction, { rideId, now }) {
  const ride = await lockRide(transaction, rideId);
  if (ride && !getChangeRefusalCode(ride, now)) {
    await cancelLockedRide(transaction, { ride, now });
  }
  await endSeries(transaction, { seriesId: ride?.seriesId, now });
}

/** For the deletion or suspension of the organiser's account. */
export async function cancelFutureRides(transaction, { organiserId, now }) {
  const rides = await lockFutureRides(transaction, { userId: organiserId, organiserId, now });
  for (const ride of rides) {
    await cancelLockedRide(transaction, { ride, now });
  }
}

async function cancelLockedRide(transaction, { ride, reason = '', now }) {
  await markRideCancelled(transaction, { rideId: ride.id, reason: reason || null, now });
  for (const kind of JOIN_PROMPT_KINDS) {
    await deleteNotifications(transaction, { subjectId: ride.id, kind });
  }
  await deleteWeatherCallNotifications(transaction, ride.id);
  const userIds = await listCancellationRecipientIds(transaction, ride);
  await deleteSeatAlertsOfRide(transaction, ride.id);
  await notifyRiders(transaction, { ride, userIds, kind: RIDE_CANCELLED, values: { reason }, now });
  await broadcastRideCancelled(transaction, ride.id);
  await broadcastRideChanged(transaction, ride.id);
}
