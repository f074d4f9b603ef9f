import { computeAgeDays } from './units.js';

export const DECLINE_COOLDOWN_DAYS = 90;
export const RELATIONSHIPS = [
  'none',
  'request_sent',
  'request_received',
  'request_declined',
  'friends',
];

/**
 * Returns the relationship for `userId`. A decline's cooldown applies only to the requester.
 * @param {{status: ?string, requesterId: string, answeredAt: ?Date} | null} friendship
 */
export function getRelationship(friendship, { userId, now }) {
  const isRequester = friendship?.requesterId === userId;
  switch (friendship?.status) {
    case 'accepted':
      return 'friends';
    case 'pending':
      return isRequester ? 'request_sent' : 'request_received';
    case 'declined':
      return isRequester && computeAgeDays(friendship.answeredAt, now) < DECLINE_COOLDOWN_DAYS
        ? 'request_declined'
        : 'none';
    default:
      return 'none';
  }
}
