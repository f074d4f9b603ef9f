import { getChangeRefusalCode } from '../../domain/rideStatus.js';
import { listParticipantProfiles } from '../../repositories/rideParticipantRepository.js';
import { presentPublicProfile } from '../friends/presentRider.js';
import { loadVisibleRide } from './rideAccess.js';

/** The joined riders and, for the organiser alone, those who have yet to answer an invitation. */
export async function listRideParticipants(database, { rideId, userId, language, now }) {
  const ride = await loadVisibleRide(database, { rideId, userId });
  const isOrganiser = ride.organiserId === userId;
  const canManage = isOrganiser && !getChangeRefusalCode(ride, now);
  const participants = await listParticipantProfiles(database, { ride, userId });
  const items = participants
    .filter(participant => isOrganiser || participant.state === 'joined')
    .map(participant => ({
      ...presentPublicProfile(participant, language),
      state: participant.state,
      joinedAt: participant.joinedAt,
      isOrganiser: participant.userId === ride.organiserId,
      canRemove: canManage && participant.userId !== userId,
    }));
  return { items, nextCursor: null };
}
