import {
  chatMessagePageSchema,
  chatMessageQuerySchema,
  chatSchema,
  chatUnreadCountSchema,
  closedChatPageSchema,
  readMarkerSchema,
} from '../schemas/chatSchemas.js';
import { idParamsSchema } from '../schemas/commonSchemas.js';
import { getChat, listClosedChats, listMessages, markChatRead } from '../services/chat/readChat.js';
import { defineOperation } from './defineOperation.js';

// Messages are sent and delivered over a WebSocket; see realtime/chatChannel.js.
export const chatOperations = [
  defineOperation({
    operationId: 'getChat',
    method: 'get',
    path: '/v1/rides/{id}/chat',
    tag: 'Chat',
    summary: "Read the state of a ride's chat; a WebSocket upgrade of this path opens its socket",
    params: idParamsSchema,
    response: chatSchema,
    handle: ({ database, user, params, now }) =>
      getChat(database, { rideId: params.id, userId: user.id, now }),
  }),
  defineOperation({
    operationId: 'listChatMessages',
    method: 'get',
    path: '/v1/rides/{id}/messages',
    tag: 'Chat',
    summary: 'List messages newest first or, given `since`, the later ones oldest first',
    params: idParamsSchema,
    query: chatMessageQuerySchema,
    response: chatMessagePageSchema,
    handle: ({ database, user, params, query }) =>
      listMessages(database, { ...query, rideId: params.id, userId: user.id }),
  }),
  defineOperation({
    operationId: 'markChatRead',
    method: 'post',
    path: '/v1/rides/{id}/chat/read',
    tag: 'Chat',
    summary: 'Mark the messages up to `sentAt` as read',
    params: idParamsSchema,
    body: readMarkerSchema,
    response: chatUnreadCountSchema,
    handle: ({ transaction, user, params, body, now }) =>
      markChatRead(transaction, { rideId: params.id, userId: user.id, sentAt: body.sentAt, now }),
  }),
  defineOperation({
    operationId: 'listClosedChats',
    method: 'get',
    path: '/v1/closed-chats',
    tag: 'Chat',
    summary:
      'List the latest chats that a block has closed; their earlier messages can still be listed',
    response: closedChatPageSchema,
    handle: ({ database, user }) => listClosedChats(database, user.id),
  }),
];
