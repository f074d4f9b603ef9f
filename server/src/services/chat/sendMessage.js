import { randomUUID } from 'node:crypto';
import { difference } from 'es-toolkit';
import { publishEvents } from '../../database/eventChannel.js';
import { getReadOnlyCode } from '../../domain/chatStatus.js';
import { defineNotificationKind } from '../../domain/notificationKinds.js';
import { HttpError } from '../../HttpError.js';
import { findMessage, insertMessage } from '../../repositories/chatMessageRepository.js';
import { listChatMemberIds } from '../../repositories/chatRepository.js';
import { lockRide } from '../../repositories/rideRepository.js';
import { assertAcceptableText } from '../assertAcceptableText.js';
import { lockOpenAccount } from '../lockOpenAccount.js';
import { createNotifications } from '../notifications/createNotification.js';
import { broadcastChange } from '../socketEvents.js';
import { loadJoinedRide } from './chatAccess.js';

const CHAT_MESSAGE = defineNotificationKind({
  name: 'chat_message',
  category: 'chat',
  subjectType: 'chat',
  isCollapsible: true,
});

async function loadOriginalMessage(transaction, { id, rideId, senderId, text }) {
  const original = await findMessage(transaction, id);
  if (!original) {
    throw new HttpError(409, 'MESSAGE_REMOVED');
  }
  if (original.rideId !== rideId || original.senderId !== senderId || original.text !== text) {
    throw new HttpError(422, 'IDEMPOTENCY_KEY_REUSED');
  }
  return original;
}

/** A member who has switched chat notifications off still needs the unread count. */
async function notifyMembers(transaction, { id, rideId, senderId, now }) {
  const memberIds = await listChatMemberIds(transaction, rideId);
  const notifiedIds = await createNotifications(transaction, {
    userIds: memberIds,
    kind: CHAT_MESSAGE,
    subjectId: rideId,
    actorId: senderId,
    values: { messageId: id },
    now,
  });
  await broadcastChange(transaction, {
    userIds: difference(memberIds, [senderId, ...notifiedIds]),
    subjectType: 'chat',
    subjectId: rideId,
  });
}

/**
 * Stores a message, publishes it, and notifies the other participants. The ride's lock is held
 * until the commit, so `sentAt` increases in commit order and "since the last sentAt" misses none.
 * When `id` was sent before, nothing is stored and `original` is the message from that time.
 */
export async function sendMessage(transaction, { id = randomUUID(), rideId, senderId, text, now }) {
  await lockOpenAccount(transaction, { userId: senderId });
  await lockRide(transaction, rideId);
  const ride = await loadJoinedRide(transaction, { rideId, userId: senderId });
  const readOnlyCode = getReadOnlyCode(ride, now);
  if (readOnlyCode && !(await findMessage(transaction, id))) {
    throw new HttpError(409, readOnlyCode);
  }

  const message = { id, rideId, senderId, text };
  const isNewId = await insertMessage(transaction, { ...message, now });
  if (!isNewId) {
    return { original: await loadOriginalMessage(transaction, message) };
  }
  // Checked after the insert, which a refusal rolls back, so that a resent message is never refused.
  assertAcceptableText({ text });

  await publishEvents(transaction, [{ type: 'messageCreated', rideId, messageId: id }]);
  await notifyMembers(transaction, { ...message, now });
  return { original: null };
}
