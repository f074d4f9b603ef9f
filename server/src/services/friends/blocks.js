import { buildPage } from '../../domain/page.js';
import { HttpError } from '../../HttpError.js';
import {
  deleteBlock,
  insertBlock,
  listBlockedProfiles,
} from '../../repositories/blockRepository.js';
import { markChatsClosed } from '../../repositories/closedChatRepository.js';
import { findFriendshipBetween } from '../../repositories/friendshipRepository.js';
import { findProfile, lockProfiles } from '../../repositories/profileRepository.js';
import { lockFutureRides } from '../../repositories/rideRepository.js';
import { leaveFutureRides } from '../rides/participation.js';
import { endFriendship } from './friendships.js';

/** Removes the riders' friendship and shared rides. `buildNotBlockedPredicate` enforces the block. */
export async function blockRider(transaction, { userId, blockedId, now }) {
  if (blockedId === userId) {
    throw new HttpError(422, 'CANNOT_BLOCK_SELF');
  }
  await lockProfiles(transaction, [userId, blockedId]);
  const blockedRider = await findProfile(transaction, blockedId);
  if (!blockedRider || blockedRider.deletedAt) {
    throw new HttpError(404, 'RIDER_NOT_FOUND');
  }

  await leaveOrganiserRides(transaction, { userId, organiserId: blockedId, now });
  await leaveOrganiserRides(transaction, { userId: blockedId, organiserId: userId, now });
  await insertBlock(transaction, { blockerId: userId, blockedId, now });
  const friendship = await findFriendshipBetween(transaction, userId, blockedId);
  // A declined request stays, or blocking and unblocking would reset its cooldown.
  if (friendship && friendship.status !== 'declined') {
    await endFriendship(transaction, { friendship, userId, now });
  }
}

async function leaveOrganiserRides(transaction, { userId, organiserId, now }) {
  // The locks on the organiser's rides serialise this with a concurrent join.
  await lockFutureRides(transaction, { userId: organiserId, organiserId, now });
  await markChatsClosed(transaction, { userId, organiserId });
  await leaveFutureRides(transaction, { userId, organiserId, now });
}

/** Does not restore the friendship or participations that the block removed. */
export async function unblockRider(transaction, { userId, blockedId }) {
  await deleteBlock(transaction, { blockerId: userId, blockedId });
}

export async function listBlockedRiders(database, { userId, cursor, limit }) {
  const rowCount = limit + 1;
  const rows = await listBlockedProfiles(database, { blockerId: userId, cursor, rowCount });
  return buildPage(rows, {
    limit,
    getCursor: row => ({ timestamp: row.blockedAt, id: row.userId }),
  });
}
