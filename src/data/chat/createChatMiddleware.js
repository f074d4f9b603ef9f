import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../api';
import { appendToDraft } from './chatDrafts';
import { messagesErased, messagesReceived, messagesRefreshed } from './chatMessagesSlice';
import { removeEntries, selectOutbox } from './chatOutbox';

// A status is not enough to erase a chat: a proxy can also answer 403 or 404.
const NO_ACCESS_CODES = ['CHAT_PARTICIPANTS_ONLY', 'NOT_FOUND'];

/** Moves the chat's outbox entries to its draft, which `UnsentTextCard` shows until it is deleted. */
function eraseChat(rideId, { dispatch, getState }) {
  const isInChat = entry => entry.rideId === rideId;
  for (const entry of selectOutbox(getState()).filter(isInChat)) {
    dispatch(appendToDraft(entry));
  }
  dispatch(removeEntries(isInChat));
  dispatch(messagesErased(rideId));
}

/** Removes confirmed messages from the outbox, and erases the chat of a ride that the rider left. */
export function createChatMiddleware() {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    matcher: isAnyOf(messagesReceived, messagesRefreshed),
    effect: ({ payload: { messages } }, { dispatch }) =>
      dispatch(removeEntries(entry => messages.some(message => message.id === entry.id))),
  });
  startListening({
    matcher: api.endpoints.leaveRide.matchFulfilled,
    effect: ({ meta }, store) => eraseChat(meta.arg.originalArgs.id, store),
  });
  startListening({
    matcher: api.endpoints.getChat.matchRejected,
    effect: ({ payload: error, meta }, store) => {
      if (NO_ACCESS_CODES.includes(error?.code)) {
        eraseChat(meta.arg.originalArgs.id, store);
      }
    },
  });
  return middleware;
}
