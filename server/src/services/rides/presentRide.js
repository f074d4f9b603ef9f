import { pick, round } from 'es-toolkit';
import { computeDistanceM } from '../../domain/geometry.js';
import { describeFit } from '../../domain/rideFit.js';
import { isOrganiser } from '../../domain/rideRoles.js';
import { getJoinRefusalCode, getRideStatus } from '../../domain/rideStatus.js';
import { METRES_PER_KM } from '../../domain/units.js';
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
  'paceMinKmh',
  'paceMaxKmh',
  'capacity',
  'joinedCount',
  'visibility',
];

/**
 * @typedef {object} Viewer
 * @property {object} user
 * @property {Function} estimatePace
 * @property {{lat: number, lon: number}} [position] Replaces the rider's home.
 * @property {Date} now
 */

/**
 * @param {object} card A row of `listRideCards`.
 * @param {Viewer} viewer
 */
export function presentRideSummary(card, viewer) {
  const joinRefusalCode = getJoinRefusalCode(card, viewer.now);
  return {
    distanceFromRiderKm: computeDistanceFromRiderKm(card, viewer),
    status: getRideStatus(card, viewer.now),
    isOrganiser: isOrganiser(card, viewer.user.id),
    participantState: card.viewerState,
    canJoin: joinRefusalCode === null,
    joinRefusalCode,
    ...pick(card, SUMMARY_FIELDS),
    ...presentRiderNames(card, viewer.user.language),
    ...describeFit(card, viewer.estimatePace(card)),
  };
}

/** Replaces the rows of a page, which need only an `id`, with ride summaries. */
export async function presentRidePage(database, { items, nextCursor }, viewer) {
  const cards = await listRideCards(database, {
    rideIds: items.map(ride => ride.id),
    userId: viewer.user.id,
    participantCount: CARD_PARTICIPANT_COUNT,
  });
  return { items: cards.map(card => presentRideSummary(card, viewer)), nextCursor };
}

function presentRiderNames({ organiserName, participants }, language) {
  return {
    organiserName: presentDisplayName(organiserName, language),
    participants: participants.map(({ userId, displayName }) => ({
      userId,
      displayName: presentDisplayName(displayName, language),
    })),
  };
}

/** Null when only the rider's country is known, since its centre may be nowhere near them. */
function computeDistanceFromRiderKm(ride, { user, position }) {
  const origin = position ?? { lat: user.homeLat, lon: user.homeLon };
  if (origin.lat === null) {
    return null;
  }
  const distanceM = computeDistanceM(origin, { lat: ride.meetLat, lon: ride.meetLon });
  return round(distanceM / METRES_PER_KM, 1);
}
