import { act, waitFor } from '@testing-library/react-native';
import { useSelector } from 'react-redux';
import { apiServer } from '../../../test/apiServer';
import { seedChatMessages } from '../../../test/chats';
import { buildChatMessage, CHAT_RIDE_ID } from '../../../test/factories/messaging';
import { renderAppHook } from '../../../test/renderAppHook';
import { useGetHomeQuery } from '../api';
import { selectStoredChat } from './chatMessagesSlice';
import { useChatPrefetch } from './useChatPrefetch';

const RIDE = { id: CHAT_RIDE_ID, chatRevision: 1 };

function useSubject() {
  useChatPrefetch();
  return {
    chat: useSelector(state => selectStoredChat(state, CHAT_RIDE_ID)),
    refetchHome: useGetHomeQuery().refetch,
  };
}

async function renderSavedChat() {
  apiServer.respond('getHome', { upcomingRides: { items: [RIDE] } });
  seedChatMessages([buildChatMessage()]);
  const { result } = await renderAppHook(useSubject);
  await waitFor(() => expect(result.current.chat?.revision).toBe(1));
  return result;
}

function reloadHome(result, rides) {
  apiServer.respond('getHome', { upcomingRides: { items: rides } });
  return act(() => result.current.refetchHome());
}

it('saves the chat of an upcoming ride that was never opened', async () => {
  const result = await renderSavedChat();

  expect(result.current.chat.messages).toMatchObject([{ text: 'Meet at 7' }]);
});

it('sends no request for a chat whose revision is unchanged', async () => {
  const result = await renderSavedChat();
  const otherRide = { id: crypto.randomUUID(), chatRevision: 0 };

  await reloadHome(result, [RIDE, otherRide]);

  await waitFor(() =>
    expect(apiServer.listRequests('listChatMessages').map(({ params }) => params.id)).toEqual([
      RIDE.id,
      otherRide.id,
    ]),
  );
});

it('drops a removed message when the revision changes', async () => {
  const result = await renderSavedChat();
  seedChatMessages([]);

  await reloadHome(result, [{ ...RIDE, chatRevision: 2 }]);

  await waitFor(() => expect(result.current.chat).toMatchObject({ revision: 2, messages: [] }));
});

it('erases the chat of a ride that the rider was removed from', async () => {
  const result = await renderSavedChat();
  apiServer.refuse('getChat', { status: 403, code: 'CHAT_PARTICIPANTS_ONLY' });
  apiServer.refuse('listChatMessages', { status: 403, code: 'CHAT_PARTICIPANTS_ONLY' });

  await reloadHome(result, []);

  await waitFor(() => expect(result.current.chat).toBeUndefined());
});
