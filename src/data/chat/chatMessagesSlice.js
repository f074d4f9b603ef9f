import { createSlice } from '@reduxjs/toolkit';
import { api } from '../api';
import { profileReceived, sessionEnded } from '../sessionSlice';

/**
 * @typedef {object} StoredChat
 * @property {object[]} messages The messages that the server has confirmed, newest first.
 * @property {number} updatedAt In epoch milliseconds.
 * @property {string | null} [olderCursor] The cursor of the page after `messages`.
 * @property {number | null} [revision] See `useChatPrefetch`.
 */

/** `removedIds` prevents a response that was in transit from restoring a removed message. */
const initialState = { accountId: null, chatsByRideId: {}, removedIds: [] };

function addUpdatedAt(fields) {
  return { payload: { ...fields, updatedAt: Date.now() } };
}

/** Returns each message once, newest first, without the removed ones. */
function normalizeMessages(messages, removedIds) {
  const messagesById = new Map(messages.map(message => [message.id, message]));
  return [...messagesById.values()]
    .filter(message => !removedIds.includes(message.id))
    .sort((first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt));
}

export const chatMessagesSlice = createSlice({
  name: 'chatMessages',
  initialState,
  reducers: {
    /** `replacedIds` were stored when the request began. A message received since then stays. */
    messagesRefreshed: {
      prepare: addUpdatedAt,
      reducer({ chatsByRideId, removedIds }, { payload }) {
        const { rideId, messages, olderCursor, replacedIds, updatedAt } = payload;
        const chat = chatsByRideId[rideId] ?? { messages: [] };
        const laterMessages = chat.messages.filter(
          ({ id, sentAt }) => !replacedIds.includes(id) && sentAt > (messages[0]?.sentAt ?? ''),
        );
        chatsByRideId[rideId] = {
          ...chat,
          messages: normalizeMessages([...laterMessages, ...messages], removedIds),
          olderCursor,
          updatedAt,
        };
      },
    },
    messagesReceived: {
      prepare: addUpdatedAt,
      reducer({ chatsByRideId, removedIds }, { payload: { rideId, messages, updatedAt } }) {
        const chat = chatsByRideId[rideId];
        if (chat) {
          chat.messages = normalizeMessages([...chat.messages, ...messages], removedIds);
          chat.updatedAt = updatedAt;
        }
      },
    },
    olderPageFetched({ chatsByRideId, removedIds }, { payload: { rideId, cursor, page } }) {
      const chat = chatsByRideId[rideId];
      // After a refresh has changed the cursor, the page could leave a gap.
      if (chat?.olderCursor === cursor) {
        chat.messages = normalizeMessages([...chat.messages, ...page.items], removedIds);
        chat.olderCursor = page.nextCursor;
      }
    },
    messageRemoved({ chatsByRideId, removedIds }, { payload: { rideId, id } }) {
      const chat = chatsByRideId[rideId];
      removedIds.push(id);
      if (chat) {
        chat.messages = normalizeMessages(chat.messages, removedIds);
      }
    },
    revisionSaved({ chatsByRideId }, { payload: { rideId, revision } }) {
      if (chatsByRideId[rideId]) {
        chatsByRideId[rideId].revision = revision;
      }
    },
    messagesErased({ chatsByRideId }, { payload: rideId }) {
      delete chatsByRideId[rideId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(profileReceived, (state, { payload: { id: accountId } }) =>
        accountId === state.accountId ? state : { ...initialState, accountId },
      )
      .addMatcher(api.endpoints.blockRider.matchFulfilled, ({ chatsByRideId }, { meta }) => {
        const blockedId = meta.arg.originalArgs.id;
        for (const chat of Object.values(chatsByRideId)) {
          chat.messages = chat.messages.filter(message => message.senderId !== blockedId);
        }
      }),
  selectors: {
    selectStoredChat: (state, rideId) => state.chatsByRideId[rideId],
    selectStoredRideIds: state => Object.keys(state.chatsByRideId),
  },
});

export const {
  messageRemoved,
  messagesErased,
  messagesReceived,
  messagesRefreshed,
  olderPageFetched,
  revisionSaved,
} = chatMessagesSlice.actions;
export const { selectStoredChat, selectStoredRideIds } = chatMessagesSlice.selectors;
