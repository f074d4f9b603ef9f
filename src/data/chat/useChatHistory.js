import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../api';
import { useRefetch } from '../useRefetch';
import { selectStoredChat } from './chatMessagesSlice';
import { fetchOlderPage, refreshMessages } from './fetchMessages';

// It holds no data. It makes RTK Query refresh a mounted chat whenever it refetches other reads.
const { useRefreshChatMessagesQuery } = api.injectEndpoints({
  endpoints: build => ({
    refreshChatMessages: build.query({
      queryFn: ({ rideId }, { dispatch }) => dispatch(refreshMessages(rideId)),
      providesTags: ['Chat'],
    }),
  }),
});

/** A chat's stored messages, with the fields of `usePagedQuery`. `items` is undefined until loaded. */
export function useChatHistory(rideId) {
  const dispatch = useDispatch();
  const query = useRefreshChatMessagesQuery({ rideId });
  const refetchQuery = useRefetch(query);
  const chat = useSelector(state => selectStoredChat(state, rideId));
  const [pageRequest, setPageRequest] = useState({});

  async function fetchNextPage() {
    if (chat?.olderCursor && !pageRequest.isPending) {
      setPageRequest({ isPending: true });
      const { error } = await dispatch(fetchOlderPage(rideId, chat.olderCursor));
      setPageRequest({ error });
    }
  }

  async function refetchHistory() {
    await refetchQuery();
    if (pageRequest.error) {
      await fetchNextPage();
    }
  }

  return {
    items: chat?.messages,
    updatedAt: chat?.updatedAt,
    error: query.isFetching ? undefined : (query.error ?? pageRequest.error),
    isFetchingNextPage: pageRequest.isPending,
    fetchNextPage,
    refetch: refetchHistory,
  };
}
