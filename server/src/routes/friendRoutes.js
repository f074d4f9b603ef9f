import { idParamsSchema, timestampPageQuerySchema } from '../schemas/commonSchemas.js';
import {
  blockedRiderPageSchema,
  friendPageSchema,
  friendQuerySchema,
  friendRequestPageSchema,
  friendRequestQuerySchema,
  friendshipSchema,
  newFriendshipSchema,
} from '../schemas/friendSchemas.js';
import { blockRider, listBlockedRiders, unblockRider } from '../services/friends/blocks.js';
import { listFriendRequests, listFriends } from '../services/friends/friendLists.js';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  removeFriend,
  requestFriendship,
} from '../services/friends/friendships.js';
import { defineOperation } from './defineOperation.js';

function defineFriendshipChange({ changeFriendship, ...operation }) {
  return defineOperation({
    ...operation,
    tag: 'Friends',
    params: idParamsSchema,
    handle: ({ transaction, user, params, now }) =>
      changeFriendship(transaction, { friendshipId: params.id, userId: user.id, now }),
  });
}

export const friendOperations = [
  defineOperation({
    operationId: 'listFriends',
    method: 'get',
    path: '/v1/friends',
    tag: 'Friends',
    summary: "List the rider's friends by name",
    query: friendQuerySchema,
    response: friendPageSchema,
    handle: ({ database, user, query, language, now }) =>
      listFriends(database, query, { userId: user.id, language, now }),
  }),
  defineOperation({
    operationId: 'listFriendRequests',
    method: 'get',
    path: '/v1/friend-requests',
    tag: 'Friends',
    summary: 'List the riders of pending requests, latest first',
    query: friendRequestQuerySchema,
    response: friendRequestPageSchema,
    handle: ({ database, user, query, language, now }) =>
      listFriendRequests(database, query, { userId: user.id, language, now }),
  }),
  defineOperation({
    operationId: 'requestFriendship',
    method: 'post',
    path: '/v1/friendships',
    tag: 'Friends',
    summary: 'Send a friend request. Crossed requests become a friendship',
    body: newFriendshipSchema,
    response: friendshipSchema,
    status: 201,
    rateLimit: { name: 'requestFriendship', maxCount: 600, windowS: 3600 },
    handle: ({ transaction, user, body, now }) =>
      requestFriendship(transaction, { ...body, userId: user.id, now }),
  }),
  defineFriendshipChange({
    operationId: 'acceptFriendRequest',
    method: 'post',
    path: '/v1/friendships/{id}/accept',
    summary: 'Accept a received request',
    response: friendshipSchema,
    changeFriendship: acceptFriendRequest,
  }),
  defineFriendshipChange({
    operationId: 'declineFriendRequest',
    method: 'post',
    path: '/v1/friendships/{id}/decline',
    summary: 'Decline a received request',
    response: friendshipSchema,
    changeFriendship: declineFriendRequest,
  }),
  defineFriendshipChange({
    operationId: 'cancelFriendRequest',
    method: 'post',
    path: '/v1/friendships/{id}/cancel',
    summary: 'Withdraw a sent request',
    changeFriendship: cancelFriendRequest,
  }),
  defineFriendshipChange({
    operationId: 'removeFriend',
    method: 'delete',
    path: '/v1/friendships/{id}',
    summary: 'End a friendship, with the pending battles between the two riders',
    changeFriendship: removeFriend,
  }),
  defineOperation({
    operationId: 'listBlockedRiders',
    method: 'get',
    path: '/v1/blocked-riders',
    tag: 'Friends',
    summary: 'List the riders whom the rider has blocked, latest first',
    query: timestampPageQuerySchema,
    response: blockedRiderPageSchema,
    handle: ({ database, user, query }) =>
      listBlockedRiders(database, { ...query, userId: user.id }),
  }),
  defineOperation({
    operationId: 'blockRider',
    method: 'put',
    path: '/v1/blocked-riders/{id}',
    tag: 'Friends',
    summary: "Block a rider. Ends the friendship, pending battles and seats on each other's rides",
    params: idParamsSchema,
    rateLimit: { name: 'blockRider', maxCount: 100, windowS: 3600 },
    handle: ({ transaction, user, params, now }) =>
      blockRider(transaction, { userId: user.id, blockedId: params.id, now }),
  }),
  defineOperation({
    operationId: 'unblockRider',
    method: 'delete',
    path: '/v1/blocked-riders/{id}',
    tag: 'Friends',
    summary: 'Lift a block',
    params: idParamsSchema,
    handle: ({ transaction, user, params }) =>
      unblockRider(transaction, { userId: user.id, blockedId: params.id }),
  }),
];
