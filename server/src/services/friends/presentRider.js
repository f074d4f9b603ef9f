import { getRelationship } from '../../domain/relationship.js';
import { presentPublicProfile } from '../publicProfile.js';

/** Presents a row of `selectRiderSummaries` to the rider `userId`. */
export function presentRider(row, { userId, language, now }) {
  return {
    ...presentPublicProfile(row, language),
    relationship: getRelationship(row, { userId, now }),
    friendshipId: row.status === 'declined' ? null : row.friendshipId,
  };
}
