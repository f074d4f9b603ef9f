import { getReadOnlyCode, MAX_MESSAGE_LENGTH } from '../../domain/chatStatus.js';
import { buildPage } from '../../domain/page.js';
import {
  countUnreadMessages,
  listMessagesAfter,
  listMessagesBefore,
} from '../../repositories/chatMessageRepository.js';
import { upsertReadMarker } from '../../repositories/chatRepository.js';
import { findClosedChat, listClosedChatRows } from '../../repositories/closedChatRepository.js';
import { updateNotificationsRead } from '../../repositories/notificationRepository.js';
import { loadJoinedRide } from './chatAccess.js';

const MAX_CLOSED_CHAT_COUNT = 10;

export async function getChat(database, { rideId, userId, now }) {
  const ride = await loadJoinedRide(database, { rideId, userId });
  return {
    rideId,
    title: ride.title,
    startAt: ride.startAt,
    timeZone: ride.timeZone,
    meetLabel: ride.meetLabel,
    joinedCount: ride.joinedCount,
    maxMessageLength: MAX_MESSAGE_LENGTH,
    readOnlyCode: getReadOnlyCode(ride, now),
    unreadCount: await countUnreadMessages(database, { rideId, userId }),
  };
}

/** Pages backward from the latest message or, given `since`, forward from that instant. */
export async function listMessages(database, { rideId, userId, since, cursor, limit }) {
  const closedChat = await findClosedChat(database, { rideId, userId });
  if (!closedChat) {
    await loadJoinedRide(database, { rideId, userId });
  }
  const listRows = since ? listMessagesAfter : listMessagesBefore;
  const rows = await listRows(database, {
    rideId,
    userId,
    sentAt: cursor ?? since,
    maxSentAt: closedChat?.lastSentAt,
    rowCount: limit + 1,
  });
  return buildPage(rows, { limit, getCursor: message => message.sentAt });
}

export async function listClosedChats(database, userId) {
  const items = await listClosedChatRows(database, { userId, rowCount: MAX_CLOSED_CHAT_COUNT });
  return { items, nextCursor: null };
}

export async function markChatRead(transaction, { rideId, userId, sentAt, now }) {
  await loadJoinedRide(transaction, { rideId, userId });
  await upsertReadMarker(transaction, { rideId, userId, sentAt });
  const unreadCount = await countUnreadMessages(transaction, { rideId, userId });
  if (unreadCount === 0) {
    await updateNotificationsRead(transaction, {
      userId,
      subjectType: 'chat',
      subjectId: rideId,
      now,
    });
  }
  return { unreadCount };
}
