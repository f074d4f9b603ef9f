import { getChangeRefusalCode } from '../../domain/rideStatus.js';
import { lockFutureRides, lockRide, markRideCancelled } from '../../repositories/rideRepository.js';
import { deleteNotifications } from '../../repositories/notificationRepository.js';
import { broadcastRideCancelled, broadcastRideChanged } from '../socketEvents.js';
import { lockManagedRide } from './rideAccess.js';
import { notifyParticipants, RIDE_CANCELLED, RIDE_INVITATION } from './rideNotifications.js';
import { deleteWeatherCallNotifications } from './weatherCalls.js';

export async function cancelRide(transaction, { rideId, userId, reason, now }) {
  const ride = await lockManagedRide(transaction, { rideId, userId, now });
  await cancelLockedRide(transaction, { ride, reason, now });
}

/** For moderation. A ride that has started or is already cancelled stays as it is. */
export async function cancelRideAsCurator(transaction, { rideId, now }) {
  const ride = await lockRide(transaction, rideId);
  if (ride && !getChangeRefusalCode(ride, now)) {
    await cancelLockedRide(transaction, { ride, now });
  }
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
  await deleteNotifications(transaction, { subjectId: ride.id, kind: RIDE_INVITATION });
  await deleteWeatherCallNotifications(transaction, ride.id);
  await notifyParticipants(transaction, { ride, kind: RIDE_CANCELLED, values: { reason }, now });
  await broadcastRideCancelled(transaction, ride.id);
  await broadcastRideChanged(transaction, ride.id);
}
