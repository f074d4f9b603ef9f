import { computeNextStart } from '../../domain/rideSeries.js';
import { MAX_INVITATION_COUNT } from '../../domain/rideStatus.js';
import { lockAccount } from '../../repositories/accountRepository.js';
import { insertInvitations } from '../../repositories/rideParticipantRepository.js';
import { filterRideViewerIds, findRide, lockRide } from '../../repositories/rideRepository.js';
import {
  listLatestRides,
  listRegulars,
  lockSeries,
  updateSeries,
} from '../../repositories/rideSeriesRepository.js';
import { findRouteDetail, insertRouteCopy } from '../../repositories/routeRepository.js';
import { createNotification } from '../notifications/createNotification.js';
import { storeRide } from './publishRide.js';
import { notifyRiders, SERIES_NEXT_RIDE, SERIES_UNJOINED } from './rideNotifications.js';
import { addRideToSeries, endSeries, isSeriesUnjoined } from './rideSeries.js';

/**
 * Once the latest ride of a series, `rideId`, has reached its start, publishes the next ride or ends
 * the series. A second run does nothing, because `rideId` is then no longer the latest.
 */
export async function continueSeries(transaction, { rideId, now }) {
  const ride = await lockRideAndOrganiser(transaction, rideId);
  if (!ride?.seriesId || ride.startAt > now) {
    return;
  }
  const { seriesId, organiserId } = ride;
  const series = await lockSeries(transaction, seriesId);
  const [latestRide] = await listLatestRides(transaction, { seriesId, rowCount: 1 });
  if (latestRide.id !== rideId) {
    return;
  }

  if (!(await isSeriesUnjoined(transaction, seriesId))) {
    await publishNextRide(transaction, { series, now });
    return;
  }
  await endSeries(transaction, { seriesId, now });
  await createNotification(transaction, {
    userId: organiserId,
    kind: SERIES_UNJOINED,
    subjectId: rideId,
    now,
  });
}

/** The account's lock serialises this job with the organiser's deletion or suspension. */
async function lockRideAndOrganiser(transaction, rideId) {
  const ride = await findRide(transaction, rideId);
  if (!ride) {
    return null;
  }
  await lockAccount(transaction, { userId: ride.organiserId, isExclusive: false });
  return lockRide(transaction, rideId);
}

async function publishNextRide(transaction, { series, now }) {
  const { organiserId, plan } = series;
  // Read first, because the new ride becomes one of the series' latest.
  const regulars = await listRegulars(transaction, series);
  const { localStart, startAt } = computeNextStart(plan, now);
  const route = await insertRouteCopy(transaction, {
    route: await findRouteDetail(transaction, series.routeId),
    ownerId: organiserId,
    now,
  });
  const ride = await storeRide(transaction, {
    fields: { ...plan, startAt },
    route,
    organiserId,
    now,
  });
  await addRideToSeries(transaction, { ride, seriesId: series.id });
  await updateSeries(transaction, { ...series, plan: { ...plan, localStart } });
  await notifyRegulars(transaction, { ride, regulars, now });
}

/** A regular who saw a friends-only ride through an invitation is invited to the next one. */
async function notifyRegulars(transaction, { ride, regulars, now }) {
  const viewerIds = await filterRideViewerIds(transaction, {
    ride,
    userIds: regulars.map(regular => regular.userId),
  });
  const inviteeIds = regulars
    .filter(({ userId, invitedAt }) => invitedAt && !viewerIds.includes(userId))
    .map(regular => regular.userId)
    .slice(0, MAX_INVITATION_COUNT);
  await insertInvitations(transaction, { ride, userIds: inviteeIds, now });
  const userIds = [...viewerIds, ...inviteeIds];
  await notifyRiders(transaction, { ride, userIds, kind: SERIES_NEXT_RIDE, now });
}
