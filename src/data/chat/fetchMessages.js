import { sendWithSession } from '../baseQuery';
import { messagesRefreshed, olderPageFetched, selectStoredChat } from './chatMessagesSlice';

// Each function returns a thunk that resolves to `{data}` or `{error}`.

const PAGE_SIZE = 50;

/** Bypasses RTK Query, which would keep a second copy, and could reuse an earlier request. */
export function fetchMessagePage(rideId, query) {
  const request = { url: `/v1/rides/${rideId}/messages`, params: { limit: PAGE_SIZE, ...query } };
  return (dispatch, getState, extra) => sendWithSession(request, { dispatch, getState, extra });
}

/**
 * Replaces the stored messages with as many of the latest ones, and at least a page. That applies
 * the removals, blocks and changed names that no frame reported.
 */
export function refreshMessages(rideId) {
  return async (dispatch, getState) => {
    const replacedIds = selectStoredChat(getState(), rideId)?.messages.map(({ id }) => id) ?? [];
    const messageCount = Math.max(replacedIds.length, PAGE_SIZE);
    const messages = [];
    let cursor;
    do {
      const limit = Math.min(messageCount - messages.length, PAGE_SIZE);
      const { data: page, error } = await dispatch(fetchMessagePage(rideId, { cursor, limit }));
      if (error) {
        return { error };
      }
      messages.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor && messages.length < messageCount);

    dispatch(messagesRefreshed({ rideId, messages, olderCursor: cursor, replacedIds }));
    return { data: null };
  };
}

export function fetchOlderPage(rideId, cursor) {
  return async dispatch => {
    const result = await dispatch(fetchMessagePage(rideId, { cursor }));
    if (!result.error) {
      dispatch(olderPageFetched({ rideId, cursor, page: result.data }));
    }
    return result;
  };
}
