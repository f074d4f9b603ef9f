import { compareWithRecentRides, listAnonymousSpeedsKmh } from '../../domain/rideFit.js';
import { isJoinedState } from '../../domain/rideRoles.js';
import { getChangeRefusalCode, MAX_CAPACITY } from '../../domain/rideStatus.js';
import { listFitnessActivities } from '../../repositories/activityRepository.js';
import { listRideCards } from '../../repositories/rideCardRepository.js';
import { findRouteDetail } from '../../repositories/routeRepository.js';
import { loadPaceEstimators } from '../activities/paceEstimators.js';
import { presentRideSummary } from './presentRide.js';
import { loadVisibleRide } from './rideAccess.js';

export async function getRide(database, { rideId, user, now }) {
  await loadVisibleRide(database, { rideId, userId: user.id });
  return loadRideDetail(database, { rideId, user, now });
}

/** The caller checks visibility, because leaving a ride can end it and must still get an answer. */
export async function loadRideDetail(database, { rideId, user, now }) {
  const [card] = await listRideCards(database, {
    rideIds: [rideId],
    userId: user.id,
    participantCount: MAX_CAPACITY,
  });
  return presentRideDetail(database, { card, user, now });
}

/** `card` is a row of `listRideCards` that holds every joined rider. */
export async function presentRideDetail(database, { card, user, now }) {
  const otherIds = card.participants.map(({ userId }) => userId).filter(id => id !== user.id);
  const route = await findRouteDetail(database, card.routeId);
  const estimators = await loadPaceEstimators(database, { userIds: [user.id, ...otherIds], now });
  const recentActivities = await listFitnessActivities(database, [user.id]);

  const summary = presentRideSummary(card, { user, estimatePace: estimators.get(user.id), now });
  const otherEstimators = otherIds.map(userId => estimators.get(userId));
  const isChangeable = getChangeRefusalCode(card, now) === null;
  const isJoined = isJoinedState(card.viewerState);
  return {
    ...summary,
    description: card.description,
    route,
    cancellationReason: card.cancellationReason,
    otherRiderSpeedsKmh: listAnonymousSpeedsKmh(otherEstimators, card),
    recentRides: compareWithRecentRides(card, recentActivities),
    canLeave: isJoined && isChangeable && !summary.isOrganiser,
    canChat: isJoined,
    canManage: summary.isOrganiser && isChangeable,
    notifiedCount: summary.isOrganiser && card.visibility === 'public' ? card.notifiedCount : null,
  };
}
