import { randomUUID } from 'node:crypto';
import { enqueueJob } from '../../database/jobQueue.js';
import { listCellIds } from '../../domain/lineCells.js';
import { HttpError } from '../../HttpError.js';
import { findIdempotencyRecord } from '../../repositories/idempotencyRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import { computeUnpublishedFit } from '../../repositories/rideCardRepository.js';
import { markParticipantJoined } from '../../repositories/rideParticipantRepository.js';
import { findRide, insertRide, updateNotifiedCount } from '../../repositories/rideRepository.js';
import { assertAcceptableText } from '../assertAcceptableText.js';
import { assertWithinQuota, QUOTAS } from '../quotas.js';
import { copyRouteForRide, loadVisibleRoute } from '../routes/routeAccess.js';
import { assertValidRide, resolveRide } from './buildRide.js';
import { scheduleExpectedPaces } from './expectedPaces.js';
import { inviteRiders } from './inviteRiders.js';
import { presentRideDetail } from './rideDetail.js';
import { startSeries } from './rideSeries.js';
import { scheduleWeatherCall } from './weatherCalls.js';
import { createShareToken } from './shareRide.js';

/** Resolves to the new ride's id. */
export async function publishRide(
  transaction,
  { user, body: { inviteeIds = [], ...fields }, now },
) {
  if (fields.id) {
    await assertNotPublished(transaction, { rideId: fields.id, userId: user.id });
  }
  assertValidRide(fields, now);
  assertAcceptableText(pickRideTexts(fields));
  await assertWithinQuota(transaction, QUOTAS.rides, { userId: user.id, now });
  const route = await copyRouteForRide(transaction, { ride: fields, user, now });
  const ride = await storeRide(transaction, { fields, route, organiserId: user.id, now });
  if (inviteeIds.length > 0) {
    await inviteRiders(transaction, { rideId: ride.id, userId: user.id, inviteeIds, now });
  }
  if (fields.isWeekly) {
    await startSeries(transaction, { ride, route, now });
  }
  return ride.id;
}

export function pickRideTexts({ title, description, meetLabel, stops }) {
  return { title, description, meetLabel, stops };
}

/** Stores a ride on `route`, its own copy, and queues its jobs. Resolves to the ride. */
export async function storeRide(transaction, { fields, route, organiserId, now }) {
  const newRide = {
    ...(await resolveRide(transaction, fields, route)),
    organiserId,
    shareToken: createShareToken(fields),
    createdAt: now,
  };
  const ride = { ...newRide, id: await insertRide(transaction, newRide) };
  await markParticipantJoined(transaction, { rideId: ride.id, userId: organiserId, now });
  await scheduleWeatherCall(transaction, ride);
  await scheduleExpectedPaces(transaction, ride);
  await scheduleMatching(transaction, { rideId: ride.id, now });
  return ride;
}

/** Matching runs in a job, outside the request. The ride's `notifiedCount` is null until then. */
export async function scheduleMatching(transaction, { rideId, now }) {
  await updateNotifiedCount(transaction, { rideId, notifiedCount: null });
  await enqueueJob(transaction, { name: 'notifyMatchingRiders', payload: { rideId }, runAt: now });
}

async function assertNotPublished(transaction, { rideId, userId }) {
  // Waits for an earlier attempt that is still running.
  await lockProfile(transaction, userId);
  // A draft stored by app 1.1.0 was sent without an id, and with `rideId` as its Idempotency-Key.
  const earlierAttempt = await findIdempotencyRecord(transaction, { userId, key: rideId });
  const ride = await findRide(transaction, earlierAttempt?.responseBody?.id ?? rideId);
  if (ride) {
    throw new HttpError(409, 'RIDE_ALREADY_PUBLISHED', { conflictingId: ride.id });
  }
}

/** The detail that publishing `body` would give, under an id that belongs to no ride. */
export async function previewRide(database, { user, body, now }) {
  assertValidRide(body, now);
  const route = await loadVisibleRoute(database, { routeId: body.routeId, user });
  const ride = await resolveRide(database, body, route);
  const card = {
    ...ride,
    id: randomUUID(),
    organiserId: user.id,
    organiserName: user.displayName,
    thumbnailPolyline: route.thumbnailPolyline,
    cover: route.cover,
    chatRevision: 0,
    cellIds: listCellIds([route.polyline]),
    fit: await computeUnpublishedFit(database, { ride, userId: user.id }),
    joinedCount: 1,
    participants: [{ userId: user.id, displayName: user.displayName, photoId: user.photoId }],
    viewerState: 'joined',
    cancellationReason: null,
    notifiedCount: null,
    revision: 0,
  };
  // The preview of an edit would clash with the ride that it replaces.
  return { ...(await presentRideDetail(database, { card, user, now })), clash: null };
}
