import { publishEvents } from '../../database/eventChannel.js';
import { deleteMessage, deleteMessagesOfSender } from '../../repositories/chatMessageRepository.js';
import { deleteReadMarkers } from '../../repositories/chatRepository.js';

function broadcastRemovals(transaction, messages) {
  return publishEvents(
    transaction,
    messages.map(({ id, rideId }) => ({ type: 'messageRemoved', rideId, messageId: id })),
  );
}

export async function removeMessage(transaction, messageId) {
  await broadcastRemovals(transaction, await deleteMessage(transaction, messageId));
}

/** Deletes a closing account's messages and read markers. */
export async function eraseRiderMessages(transaction, userId) {
  await deleteReadMarkers(transaction, userId);
  await broadcastRemovals(transaction, await deleteMessagesOfSender(transaction, userId));
}
