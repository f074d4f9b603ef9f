import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../api';
import { saveDraft } from './chatDrafts';
import { messagesErased, messagesReceived, messagesRefreshed } from './chatMessagesSlice';
import { removeEntries } from './chatOutbox';

// A status is not enough to erase unsent text: a proxy can also answer 403 or 404.
const NO_ACCESS_CODES = ['CHAT_PARTICIPANTS_ONLY', 'NOT_FOUND'];

function eraseChat(rideId, dispatch) {
  dispatch(messagesErased(rideId));
  dispatch(removeEntries(entry => entry.rideId === rideId));
  dispatch(saveDraft({ rideId, text: '' }));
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
    effect: ({ meta }, { dispatch }) => eraseChat(meta.arg.originalArgs.id, dispatch),
  });
  startListening({
    matcher: api.endpoints.getChat.matchRejected,
    effect: ({ payload: error, meta }, { dispatch }) => {
      if (NO_ACCESS_CODES.includes(error?.code)) {
        eraseChat(meta.arg.originalArgs.id, dispatch);
      }
    },
  });
  return middleware;
}
