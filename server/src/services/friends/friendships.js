import { defineNotificationKind } from '../../domain/notificationKinds.js';
import { DECLINE_COOLDOWN_DAYS, getRelationship } from '../../domain/relationship.js';
import { HttpError, requireRecord } from '../../HttpError.js';
import {
  deleteFriendship,
  findFriendship,
  findFriendshipBetween,
  insertFriendRequest,
  updateFriendshipStatus,
} from '../../repositories/friendshipRepository.js';
import { deleteNotifications } from '../../repositories/notificationRepository.js';
import { lockProfiles } from '../../repositories/profileRepository.js';
import { findReachableRider } from '../../repositories/riderRepository.js';
import { withdrawFromPendingBattles } from '../battles/withdrawFromBattles.js';
import { createNotification } from '../notifications/createNotification.js';
import { assertWithinQuota, QUOTAS } from '../quotas.js';
import { broadcastChange } from '../socketEvents.js';

const REQUEST_REFUSAL_CODES = {
  friends: 'ALREADY_FRIENDS',
  request_sent: 'FRIEND_REQUEST_PENDING',
  request_declined: 'FRIEND_REQUEST_DECLINED',
};

const KIND_OPTIONS = { category: 'friends', subjectType: 'friendship' };
const FRIEND_REQUEST = defineNotificationKind({ name: 'friend_request', ...KIND_OPTIONS });
const FRIEND_ACCEPTED = defineNotificationKind({ name: 'friend_accepted', ...KIND_OPTIONS });

/** Resolves to the friendship, which is accepted when the addressee has a pending reverse request. */
export async function requestFriendship(transaction, { userId, addresseeId, now }) {
  if (addresseeId === userId) {
    throw new HttpError(422, 'CANNOT_BEFRIEND_SELF', { field: 'addresseeId' });
  }
  await lockReachablePair(transaction, { userId, riderId: addresseeId });
  const existing = await findFriendshipBetween(transaction, userId, addresseeId);
  const relationship = getRelationship(existing, { userId, now });
  if (relationship in REQUEST_REFUSAL_CODES) {
    const values = { cooldownDays: DECLINE_COOLDOWN_DAYS };
    throw new HttpError(409, REQUEST_REFUSAL_CODES[relationship], { values });
  }
  if (relationship === 'request_received') {
    return acceptFriendRequest(transaction, { friendshipId: existing.id, userId, now });
  }
  await assertWithinQuota(transaction, QUOTAS.friendRequests, { userId });

  if (existing) {
    await deleteFriendship(transaction, existing.id);
  }
  const request = await insertFriendRequest(transaction, { requesterId: userId, addresseeId, now });
  await notifyOtherRider(transaction, { friendship: request, kind: FRIEND_REQUEST, userId, now });
  return request;
}

export async function acceptFriendRequest(transaction, { friendshipId, userId, now }) {
  const friendship = await lockReceivedRequest(transaction, { friendshipId, userId });
  for (const riderId of [friendship.requesterId, friendship.addresseeId]) {
    await assertWithinQuota(transaction, QUOTAS.friends, { userId: riderId });
  }
  await deleteNotifications(transaction, { subjectId: friendshipId });
  await notifyOtherRider(transaction, { friendship, kind: FRIEND_ACCEPTED, userId, now });
  return updateFriendshipStatus(transaction, { friendshipId, status: 'accepted', now });
}

/** The requester is not notified. */
export async function declineFriendRequest(transaction, { friendshipId, userId, now }) {
  await lockReceivedRequest(transaction, { friendshipId, userId });
  await deleteNotifications(transaction, { subjectId: friendshipId });
  return updateFriendshipStatus(transaction, { friendshipId, status: 'declined', now });
}

export async function cancelFriendRequest(transaction, { friendshipId, userId, now }) {
  const friendship = await lockOwnFriendship(transaction, { friendshipId, userId });
  if (friendship.requesterId !== userId) {
    throw new HttpError(403, 'REQUESTER_ONLY');
  }
  assertPending(friendship);
  await endFriendship(transaction, { friendship, userId, now });
}

export async function removeFriend(transaction, { friendshipId, userId, now }) {
  const friendship = await lockOwnFriendship(transaction, { friendshipId, userId });
  if (friendship.status !== 'accepted') {
    throw new HttpError(409, 'NOT_FRIENDS');
  }
  await endFriendship(transaction, { friendship, userId, now });
}

/** Deletes a friendship or request on behalf of `userId`. Both profiles must be locked. */
export async function endFriendship(transaction, { friendship, userId, now }) {
  const rivalId = getOtherRiderId(friendship, userId);
  await withdrawFromPendingBattles(transaction, { userId, rivalId, now });
  await deleteNotifications(transaction, { subjectId: friendship.id });
  await deleteFriendship(transaction, friendship.id);
  await broadcastChange(transaction, {
    userIds: [rivalId],
    subjectType: 'friendship',
    subjectId: friendship.id,
  });
}

function getOtherRiderId({ requesterId, addresseeId }, userId) {
  return requesterId === userId ? addresseeId : requesterId;
}

function notifyOtherRider(transaction, { friendship, kind, userId, now }) {
  return createNotification(transaction, {
    userId: getOtherRiderId(friendship, userId),
    kind,
    subjectId: friendship.id,
    actorId: userId,
    now,
  });
}

async function lockReachablePair(transaction, { userId, riderId }) {
  await lockProfiles(transaction, [userId, riderId]);
  requireRecord(await findReachableRider(transaction, { userId, riderId }), 'RIDER_NOT_FOUND');
}

async function loadOwnFriendship(transaction, { friendshipId, userId }) {
  const friendship = await findFriendship(transaction, friendshipId);
  if (![friendship?.requesterId, friendship?.addresseeId].includes(userId)) {
    throw new HttpError(404, 'FRIENDSHIP_NOT_FOUND');
  }
  return friendship;
}

async function lockOwnFriendship(transaction, { friendshipId, userId }) {
  const friendship = await loadOwnFriendship(transaction, { friendshipId, userId });
  await lockReachablePair(transaction, { userId, riderId: getOtherRiderId(friendship, userId) });
  // The row may have changed while this transaction waited for the locks.
  return loadOwnFriendship(transaction, { friendshipId, userId });
}

async function lockReceivedRequest(transaction, { friendshipId, userId }) {
  const friendship = await lockOwnFriendship(transaction, { friendshipId, userId });
  if (friendship.addresseeId !== userId) {
    throw new HttpError(403, 'ADDRESSEE_ONLY');
  }
  assertPending(friendship);
  return friendship;
}

function assertPending(friendship) {
  if (friendship.status !== 'pending') {
    throw new HttpError(409, 'FRIEND_REQUEST_ANSWERED');
  }
}
