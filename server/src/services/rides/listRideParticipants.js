import { hasDeclined, isJoinedState, isOrganiser } from '../../domain/rideRoles.js';
import { getChangeRefusalCode } from '../../domain/rideStatus.js';
import {
  countHiddenParticipants,
  listParticipantProfiles,
} from '../../repositories/rideParticipantRepository.js';
import { presentPublicProfile } from '../publicProfile.js';
import { isInvitable } from './inviteRiders.js';
import { loadVisibleRide } from './rideAccess.js';

/** The joined riders and, for the organiser alone, the invitees who have not joined. */
export async function listRideParticipants(database, { rideId, userId, language, now }) {
  const ride = await loadVisibleRide(database, { rideId, userId });
  const isViewerOrganiser = isOrganiser(ride, userId);
  const canManage = isViewerOrganiser && !getChangeRefusalCode(ride, now);
  const participants = await listParticipantProfiles(database, { ride, userId });
  const items = participants
    .filter(participant => isViewerOrganiser || isJoinedState(participant.state))
    .map(participant => ({
      ...presentPublicProfile(participant, language),
      state: hasDeclined(participant) ? 'declined' : participant.state,
      joinedAt: participant.joinedAt,
      isOrganiser: isOrganiser(ride, participant.userId),
      canRemove: canManage && participant.userId !== userId && !hasDeclined(participant),
      canInviteAgain: canManage && isInvitable(participant),
    }));
  const hiddenCount = await countHiddenParticipants(database, { rideId, userId });
  return { items, nextCursor: null, hiddenCount };
}
