import { randomUUID } from 'node:crypto';
import { publishEvents } from '../../database/eventChannel.js';
import { getReadOnlyCode } from '../../domain/chatStatus.js';
import { defineNotificationKind } from '../../domain/notificationKinds.js';
import { HttpError } from '../../HttpError.js';
import { findMessage, insertMessage } from '../../repositories/chatMessageRepository.js';
import { listChatMemberIds } from '../../repositories/chatRepository.js';
import { lockRide } from '../../repositories/rideRepository.js';
import { lockOpenAccount } from '../lockOpenAccount.js';
import { createNotifications } from '../notifications/createNotification.js';
import { loadJoinedRide } from './chatAccess.js';

const CHAT_MESSAGE = defineNotificationKind({
  name: 'chat_message',
  category: 'chat',
  subjectType: 'chat',
  isCollapsible: true,
});

async function loadOriginalMessage(transaction, { id, rideId, senderId, text }) {
  const original = await findMessage(transaction, id);
  if (original?.rideId !== rideId || original.senderId !== senderId || original.text !== text) {
    throw new HttpError(422, 'IDEMPOTENCY_KEY_REUSED');
  }
  return original;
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
  if (readOnlyCode) {
    throw new HttpError(409, readOnlyCode);
  }

  const message = { id, rideId, senderId, text };
  const isNewId = await insertMessage(transaction, { ...message, now });
  if (!isNewId) {
    return { original: await loadOriginalMessage(transaction, message) };
  }

  await publishEvents(transaction, [{ type: 'messageCreated', rideId, messageId: id }]);
  await createNotifications(transaction, {
    userIds: await listChatMemberIds(transaction, rideId),
    kind: CHAT_MESSAGE,
    subjectId: rideId,
    actorId: senderId,
    values: { messageId: id },
    now,
  });
  return { original: null };
}
