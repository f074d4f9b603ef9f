import { getRelationship } from '../../domain/relationship.js';
import { getAreaName } from '../../geodata/regions.js';

/** Presents a row of `selectRiderSummaries` to the rider `userId`. */
export function presentRider(row, { userId, language, now }) {
  return {
    userId: row.userId,
    displayName: row.displayName,
    areaName: getAreaName(row, language),
    paceRange: row.paceRange,
    relationship: getRelationship(row, { userId, now }),
    friendshipId: row.status === 'declined' ? null : row.friendshipId,
  };
}
