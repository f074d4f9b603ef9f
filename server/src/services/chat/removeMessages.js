import { uniq } from 'es-toolkit';
import { publishEvents } from '../../database/eventChannel.js';
import {
  deleteMessage,
  deleteMessagesOfSender,
  insertRemovedMessageId,
} from '../../repositories/chatMessageRepository.js';
import { replaceQuotedMessages } from '../../repositories/chatNotificationRepository.js';
import { incrementChatRevisions, listChatMemberIds } from '../../repositories/chatRepository.js';
import { broadcastChange } from '../socketEvents.js';

/** Updates the inboxes, the open chats and the phones' saved chats that hold `messages`. */
async function propagateDeletions(transaction, messages) {
  const rideIds = uniq(messages.map(message => message.rideId));
  await incrementChatRevisions(transaction, rideIds);
  await replaceQuotedMessages(transaction, messages);
  await publishEvents(
    transaction,
    messages.map(({ id, rideId }) => ({ type: 'messageRemoved', rideId, messageId: id })),
  );
  for (const rideId of rideIds) {
    const userIds = await listChatMemberIds(transaction, rideId);
    await broadcastChange(transaction, { userIds, subjectType: 'chat', subjectId: rideId });
  }
}

export async function removeMessage(transaction, messageId) {
  await insertRemovedMessageId(transaction, messageId);
  await propagateDeletions(transaction, await deleteMessage(transaction, messageId));
}

export async function eraseRiderMessages(transaction, userId) {
  await propagateDeletions(transaction, await deleteMessagesOfSender(transaction, userId));
}
