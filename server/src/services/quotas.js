import { HttpError } from '../HttpError.js';
import {
  countActivities,
  countBookmarks,
  countCreatedOpenBattles,
  countFriends,
  countInvitationsInLastDay,
  countSavedRoutes,
  countSentRequests,
  countUpcomingRides,
} from '../repositories/quotaRepository.js';

/** Per-rider limits on stored rows and sent invitations, set well above typical use. */
export const QUOTAS = {
  activities: { maxCount: 20_000, code: 'TOO_MANY_ACTIVITIES', countUses: countActivities },
  routes: { maxCount: 2000, code: 'TOO_MANY_ROUTES', countUses: countSavedRoutes },
  // The app keeps every bookmarked route in its offline cache.
  bookmarks: { maxCount: 20, code: 'TOO_MANY_BOOKMARKS', countUses: countBookmarks },
  rides: { maxCount: 500, code: 'TOO_MANY_RIDES', countUses: countUpcomingRides },
  // An invitation is mailed, and its recipient need not be a friend.
  invitations: {
    maxCount: 200,
    code: 'TOO_MANY_DAILY_INVITATIONS',
    countUses: countInvitationsInLastDay,
  },
  friends: { maxCount: 1000, code: 'TOO_MANY_FRIENDS', countUses: countFriends },
  friendRequests: { maxCount: 100, code: 'TOO_MANY_FRIEND_REQUESTS', countUses: countSentRequests },
  battles: { maxCount: 100, code: 'TOO_MANY_BATTLES', countUses: countCreatedOpenBattles },
};

/** It takes no lock, so a rider's concurrent writes can exceed `quota` slightly. */
export async function assertWithinQuota(transaction, quota, { userId, addedCount = 1, now }) {
  const { maxCount, code, countUses } = quota;
  if ((await countUses(transaction, { userId, now })) + addedCount > maxCount) {
    throw new HttpError(409, code, { values: { maxCount } });
  }
}
