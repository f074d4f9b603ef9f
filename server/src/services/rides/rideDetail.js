import { pick } from 'es-toolkit';
import { buildShareUrl } from '../../domain/links.js';
import { listAnonymousSpeedsKmh } from '../../domain/ridePlan.js';
import { isJoinedState } from '../../domain/rideRoles.js';
import { getChangeRefusalCode, MAX_CAPACITY } from '../../domain/rideStatus.js';
import { listRideCards } from '../../repositories/rideCardRepository.js';
import { listParticipantProfiles } from '../../repositories/rideParticipantRepository.js';
import { findRouteDetail } from '../../repositories/routeRepository.js';
import { describeRoute } from '../routes/describeRoute.js';
import { countCancellationRecipients } from './cancellationRecipients.js';
import { describeRideDay } from './describeRideDay.js';
import { loadViewer } from './loadViewer.js';
import { presentRideSummary } from './presentRide.js';
import { loadVisibleRide } from './rideAccess.js';
import { findNextStartAt } from './rideSeries.js';
import { loadTimeline } from './rideTimeline.js';
import { describeSeatAlerts } from './seatAlerts.js';

export async function getRide(database, { rideId, user, position, publicUrl, now }) {
  await loadVisibleRide(database, { rideId, userId: user.id });
  return loadRideDetail(database, { rideId, user, position, publicUrl, now });
}

/** The caller checks visibility, because leaving can revoke it and must still return the ride. */
export async function loadRideDetail(database, { rideId, user, position, publicUrl, now }) {
  const [card] = await listRideCards(database, {
    rideIds: [rideId],
    userId: user.id,
    participantCount: MAX_CAPACITY,
  });
  return presentRideDetail(database, { card, user, position, publicUrl, now });
}

/** `card` is a row of `listRideCards` that holds every joined rider. */
export async function presentRideDetail(database, { card, user, position, publicUrl, now }) {
  const route = await findRouteDetail(database, card.routeId);
  const viewer = await loadViewer(database, { user, position, now });
  const riders = await listParticipantProfiles(database, { ride: card, userId: user.id });

  const summary = presentRideSummary(card, viewer);
  // Forecasts would reveal a rider's own to anyone who compares the list before and after they join.
  const otherPaceRanges = riders
    .filter(rider => isJoinedState(rider.state) && rider.userId !== user.id && rider.paceRange)
    .map(rider => rider.paceRange);
  const isChangeable = getChangeRefusalCode(card, now) === null;
  const isJoined = isJoinedState(card.viewerState);
  const canManage = summary.isOrganiser && isChangeable;
  return {
    ...summary,
    ...(await describeRideDay(database, { ride: card, userId: user.id, now })),
    ...(await describeSeatAlerts(database, { ride: card, userId: user.id, now })),
    description: card.description,
    route: await describeRoute(database, route, user.language),
    stops: card.stops.map(stop => pick(stop, ['kind', 'name', 'distanceKm', 'durationMinutes'])),
    timeline: await loadTimeline(database, { ride: card, route, language: user.language }),
    bring: card.bring,
    nextStartAt: await findNextStartAt(database, { ride: card, now }),
    cancellationReason: card.cancellationReason,
    cancellationRecipientCounts: canManage
      ? await countCancellationRecipients(database, card)
      : null,
    otherRiderSpeedsKmh: listAnonymousSpeedsKmh(otherPaceRanges, card),
    shareUrl: buildShareUrl(publicUrl, card.shareToken),
    canLeave: isJoined && isChangeable && !summary.isOrganiser,
    canChat: isJoined,
    canManage,
    notifiedCount: summary.isOrganiser && card.visibility === 'public' ? card.notifiedCount : null,
  };
}
