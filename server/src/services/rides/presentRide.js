import { pick, round } from 'es-toolkit';
import { classifyEffort } from '../../domain/rideEffort.js';
import { describeFit } from '../../domain/rideFit.js';
import { isJoinedState, isOrganiser } from '../../domain/rideRoles.js';
import { findClashingRide, getExpectedEndAt } from '../../domain/rideSchedule.js';
import {
  getChangeRefusalCode,
  getJoinRefusalCode,
  getRideStatus,
} from '../../domain/rideStatus.js';
import { computeDistanceToRideKm } from '../../domain/searchArea.js';
import { listRideCards } from '../../repositories/rideCardRepository.js';
import { presentDisplayName } from '../publicProfile.js';

const CARD_PARTICIPANT_COUNT = 4;
const SUMMARY_FIELDS = [
  'id',
  'organiserId',
  'title',
  'startAt',
  'timeZone',
  'meetLat',
  'meetLon',
  'meetLabel',
  'routeId',
  'distanceKm',
  'elevationGainM',
  'thumbnailPolyline',
  'cover',
  'paceMinKmh',
  'paceMaxKmh',
  'capacity',
  'joinedCount',
  'visibility',
  'tags',
  'isWeekly',
  'revision',
];

/**
 * @param {object} card A row of `listRideCards`.
 * @param {import('./loadViewer.js').Viewer} viewer
 */
export function presentRideSummary(card, viewer) {
  const joinRefusalCode = getJoinRefusalCode(card, viewer.now);
  return {
    distanceFromRiderKm: round(computeDistanceToRideKm(viewer.origin, card), 1),
    distanceOrigin: viewer.origin.kind,
    expectedEndAt: getExpectedEndAt(card),
    effort: classifyEffort(card),
    clash: presentClash(card, viewer),
    status: getRideStatus(card, viewer.now),
    isOrganiser: isOrganiser(card, viewer.user.id),
    participantState: card.viewerState,
    chatRevision: isJoinedState(card.viewerState) ? card.chatRevision : null,
    canJoin: joinRefusalCode === null,
    joinRefusalCode,
    ...pick(card, SUMMARY_FIELDS),
    ...presentRiderNames(card, viewer.user.language),
    ...describeFit(card, viewer.assessRide(card)),
  };
}

/** Resolves to the summaries of `rides`, which need only an `id`. */
export async function presentRides(database, rides, viewer) {
  const cards = await listRideCards(database, {
    rideIds: rides.map(ride => ride.id),
    userId: viewer.user.id,
    participantCount: CARD_PARTICIPANT_COUNT,
  });
  return cards.map(card => presentRideSummary(card, viewer));
}

export async function presentRidePage(database, { items, nextCursor }, viewer) {
  return { items: await presentRides(database, items, viewer), nextCursor };
}

function presentRiderNames({ organiserName, participants }, language) {
  return {
    organiserName: presentDisplayName(organiserName, language),
    participants: participants.map(({ userId, displayName, photoId }) => ({
      userId,
      photoId,
      displayName: presentDisplayName(displayName, language),
    })),
  };
}

function presentClash(ride, { ownRides, now }) {
  const isUpcoming = getChangeRefusalCode(ride, now) === null;
  const clashingRide = isUpcoming && findClashingRide(ride, ownRides);
  return clashingRide ? { rideId: clashingRide.id, title: clashingRide.title } : null;
}
