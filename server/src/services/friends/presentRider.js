import { getRelationship } from '../../domain/relationship.js';
import { getAreaName } from '../../geodata/regions.js';
import { presentDisplayName } from '../profile/presentDisplayName.js';

/** What any rider may see of another. */
export function presentPublicProfile(row, language) {
  return {
    userId: row.userId,
    displayName: presentDisplayName(row.displayName, language),
    areaName: getAreaName(row, language),
    paceRange: row.paceRange,
  };
}

/** Presents a row of `selectRiderSummaries` to the rider `userId`. */
export function presentRider(row, { userId, language, now }) {
  return {
    ...presentPublicProfile(row, language),
    relationship: getRelationship(row, { userId, now }),
    friendshipId: row.status === 'declined' ? null : row.friendshipId,
  };
}
