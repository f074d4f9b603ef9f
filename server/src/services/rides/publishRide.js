import { randomUUID } from 'node:crypto';
import { enqueueJob } from '../../database/jobQueue.js';
import { listCellIds } from '../../domain/lineCells.js';
import { HttpError } from '../../HttpError.js';
import { findIdempotencyRecord } from '../../repositories/idempotencyRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import { computeUnpublishedFit } from '../../repositories/rideCardRepository.js';
import { markParticipantJoined } from '../../repositories/rideParticipantRepository.js';
import { findRide, insertRide } from '../../repositories/rideRepository.js';
import { assertWithinQuota, QUOTAS } from '../quotas.js';
import { copyRouteForRide, loadVisibleRoute } from '../routes/routeAccess.js';
import { assertValidRide, resolveRide } from './buildRide.js';
import { inviteRiders } from './inviteRiders.js';
import { presentRideDetail } from './rideDetail.js';
import { scheduleWeatherCall } from './weatherCalls.js';
import { createShareToken } from './shareRide.js';

/** Resolves to the new ride's id. Matching runs in a job, outside the request. */
export async function publishRide(
  transaction,
  { user, body: { inviteeIds = [], ...fields }, now },
) {
  if (fields.id) {
    await assertNotPublished(transaction, { rideId: fields.id, userId: user.id });
  }
  assertValidRide(fields, now);
  await assertWithinQuota(transaction, QUOTAS.rides, { userId: user.id, now });
  const route = await copyRouteForRide(transaction, { routeId: fields.routeId, user, now });
  const rideId = await insertRide(transaction, {
    ...(await resolveRide(transaction, fields, route)),
    organiserId: user.id,
    shareToken: createShareToken(fields),
    createdAt: now,
  });
  await markParticipantJoined(transaction, { rideId, userId: user.id, now });
  if (inviteeIds.length > 0) {
    await inviteRiders(transaction, { rideId, userId: user.id, inviteeIds, now });
  }
  await scheduleWeatherCall(transaction, { ...fields, id: rideId });
  await enqueueJob(transaction, { name: 'notifyMatchingRiders', payload: { rideId }, runAt: now });
  return rideId;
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
    cellIds: listCellIds([route.polyline]),
    fit: await computeUnpublishedFit(database, { ride, userId: user.id }),
    joinedCount: 1,
    participants: [{ userId: user.id, displayName: user.displayName }],
    viewerState: 'joined',
    cancellationReason: null,
    notifiedCount: null,
    revision: 0,
  };
  // The preview of an edit would clash with the ride that it replaces.
  return { ...(await presentRideDetail(database, { card, user, now })), clash: null };
}
