import { isEqual } from 'es-toolkit';
import { enqueueJob } from '../../database/jobQueue.js';
import { getWeatherCallDueAt, isWeatherCallPending } from '../../domain/weatherCall.js';
import { HttpError } from '../../HttpError.js';
import { deleteNotifications } from '../../repositories/notificationRepository.js';
import { lockRide } from '../../repositories/rideRepository.js';
import { updateWeatherConfirmation } from '../../repositories/weatherCallRepository.js';
import { createNotification } from '../notifications/createNotification.js';
import { broadcastRideChanged } from '../socketEvents.js';
import { lockManagedRide } from './rideAccess.js';
import { notifyParticipants, WEATHER_CALL_DUE, WEATHER_CONFIRMED } from './rideNotifications.js';

/** Queues the organiser's reminder, replacing a queued one. */
export async function scheduleWeatherCall(transaction, ride) {
  const dueAt = getWeatherCallDueAt(ride);
  if (dueAt) {
    await enqueueJob(transaction, {
      name: 'remindOfWeatherCall',
      payload: { rideId: ride.id },
      runAt: dueAt,
      jobKey: `remindOfWeatherCall:${ride.id}`,
    });
  }
}

/** An edit that moves the call to a future time also withdraws its answer. */
export async function rescheduleWeatherCall(transaction, { previousRide, editedRide, now }) {
  const dueAt = getWeatherCallDueAt(editedRide);
  if (isEqual(dueAt, getWeatherCallDueAt(previousRide))) {
    return;
  }
  if (dueAt === null || dueAt > now) {
    await updateWeatherConfirmation(transaction, { rideId: editedRide.id, confirmedAt: null });
    await deleteWeatherCallNotifications(transaction, editedRide.id);
  }
  await scheduleWeatherCall(transaction, editedRide);
}

export async function remindOfWeatherCall(transaction, { rideId, now }) {
  const ride = await lockRide(transaction, rideId);
  if (ride && isWeatherCallPending(ride, now)) {
    await createNotification(transaction, {
      userId: ride.organiserId,
      kind: WEATHER_CALL_DUE,
      subjectId: rideId,
      now,
    });
  }
}

/** The answer "We ride". The other answer is `cancelRide`. */
export async function confirmWeather(transaction, { rideId, userId, now }) {
  const ride = await lockManagedRide(transaction, { rideId, userId, now });
  if (!isWeatherCallPending(ride, now)) {
    throw new HttpError(409, 'NO_PENDING_WEATHER_CALL');
  }
  await updateWeatherConfirmation(transaction, { rideId, confirmedAt: now });
  await deleteWeatherCallNotifications(transaction, rideId);
  await notifyParticipants(transaction, { ride, kind: WEATHER_CONFIRMED, now });
  await broadcastRideChanged(transaction, rideId);
}

export async function deleteWeatherCallNotifications(transaction, rideId) {
  for (const kind of [WEATHER_CALL_DUE, WEATHER_CONFIRMED]) {
    await deleteNotifications(transaction, { subjectId: rideId, kind });
  }
}
