import { uniqBy } from 'es-toolkit';
import { coarsenRide, getPublicPaceStatus, suggestPaceBand } from '../../domain/ridePlan.js';
import {
  listFriendCandidates,
  listNamedCandidates,
  listPreviousRiderCandidates,
  listSuggestedCandidates,
} from '../../repositories/inviteeRepository.js';
import { listParticipantStates } from '../../repositories/rideParticipantRepository.js';
import { estimateRoutePaces } from '../activities/paceEstimators.js';
import { presentPublicProfile } from '../publicProfile.js';
import { buildRide } from '../rides/buildRide.js';
import { estimateAudience } from '../rides/estimateAudience.js';
import {
  countRemainingInvitations,
  listDeclinedIds,
  listUninvitableIds,
} from '../rides/inviteRiders.js';
import { assertOrganiser, loadVisibleRide } from '../rides/rideAccess.js';
import { loadVisibleRoute } from '../routes/routeAccess.js';

const MAX_LISTED_FRIEND_COUNT = 100;
const MAX_LISTED_NON_FRIEND_COUNT = 20;

export async function getPaceSuggestion(database, { user, query: { routeId }, now }) {
  const route = await loadVisibleRoute(database, { routeId, user });
  const [expectedPace] = await estimateRoutePaces(database, {
    userId: user.id,
    routes: [route],
    now,
  });
  return { expectedPace, ...suggestPaceBand(expectedPace, route) };
}

export async function getAudience(database, { user, query }) {
  return estimateAudience(database, await loadPlannedRide(database, { user, query }));
}

export async function listInviteeCandidates(database, { user, query, language }) {
  const participants = await loadParticipants(database, { rideId: query.rideId, userId: user.id });
  const ride = await loadPlannedRide(database, { user, query });
  const candidates = await listCandidates(database, {
    ride: coarsenRide(ride),
    excludedIds: listUninvitableIds(participants),
    name: query.query,
    previousRideId: query.previousRideId,
  });
  const declinedIds = listDeclinedIds(participants);
  return {
    items: candidates.map(candidate => ({
      ...presentPublicProfile(candidate, language),
      paceStatus: getPublicPaceStatus(candidate.paceRange, ride),
      isFriend: candidate.isFriend,
      isPreviousRider: candidate.isPreviousRider ?? false,
      hasDeclined: declinedIds.includes(candidate.userId),
    })),
    nextCursor: null,
    remainingInvitationCount: countRemainingInvitations(participants),
  };
}

async function listCandidates(database, search) {
  const listNonFriends = search.name ? listNamedCandidates : listSuggestedCandidates;
  const [previousRiders, friends, nonFriends] = await Promise.all([
    search.previousRideId ? listPreviousRiderCandidates(database, search) : [],
    listFriendCandidates(database, { ...search, rowCount: MAX_LISTED_FRIEND_COUNT }),
    listNonFriends(database, { ...search, rowCount: MAX_LISTED_NON_FRIEND_COUNT }),
  ]);
  const candidates = [
    ...previousRiders.map(rider => ({ ...rider, isPreviousRider: true })),
    ...friends.map(rider => ({ ...rider, isFriend: true })),
    ...nonFriends.map(rider => ({ ...rider, isFriend: false })),
  ];
  return uniqBy(candidates, candidate => candidate.userId);
}

async function loadPlannedRide(database, { user, query }) {
  const route = await loadVisibleRoute(database, { routeId: query.routeId, user });
  return { ...buildRide(query, route), organiserId: user.id };
}

/** A ride that is not yet published has no `rideId` and no participants. */
async function loadParticipants(database, { rideId, userId }) {
  if (!rideId) {
    return [];
  }
  assertOrganiser(await loadVisibleRide(database, { rideId, userId }), userId);
  return listParticipantStates(database, rideId);
}
