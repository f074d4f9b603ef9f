import { waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { seedChatMessages } from '../../../test/chats';
import { createTestStore } from '../../../test/createTestStore';
import {
  buildChatMessage,
  buildChatMessages,
  CHAT_RIDE_ID as rideId,
  KENJI_ID,
} from '../../../test/factories/messaging';
import { waitUntilStored } from '../../../test/preparePhone';
import { startSession } from '../sessionSlice';
import { saveDraft, selectDraftText } from './chatDrafts';
import { messageRemoved, messagesReceived, selectStoredChat } from './chatMessagesSlice';
import { enqueueMessage, selectOutbox } from './chatOutbox';
import { fetchOlderPage, refreshMessages } from './fetchMessages';

const MESSAGE = buildChatMessage({ text: 'Received' });
const ALL_TEXTS = ['Received', 'Queued', 'Typed'];
const MERGED_DRAFT = 'Typed\nQueued';

async function createPhoneWithChat(messages = [MESSAGE]) {
  const phone = await createTestStore();
  seedChatMessages(messages);
  await phone.store.dispatch(refreshMessages(rideId));
  phone.store.dispatch(enqueueMessage({ rideId, text: 'Queued' }));
  phone.store.dispatch(saveDraft({ rideId, text: 'Typed' }));
  return phone;
}

function getChat(store) {
  return selectStoredChat(store.getState(), rideId);
}

function listTexts(store) {
  const messages = [...(getChat(store)?.messages ?? []), ...selectOutbox(store.getState())];
  const texts = [...messages.map(({ text }) => text), selectDraftText(store.getState(), rideId)];
  return texts.filter(Boolean);
}

describe('a refresh', () => {
  it('keeps a message that the socket delivers during the request', async () => {
    const { store } = await createPhoneWithChat();
    const messages = [buildChatMessage({ text: 'Live', sentAt: '2026-05-17T00:00:00.000Z' })];

    const refresh = store.dispatch(refreshMessages(rideId));
    store.dispatch(messagesReceived({ rideId, messages }));
    await refresh;

    expect(listTexts(store)).toContain('Live');
  });

  it('does not restore a message that is removed during the request', async () => {
    const { store } = await createPhoneWithChat();

    const refresh = store.dispatch(refreshMessages(rideId));
    store.dispatch(messageRemoved(MESSAGE));
    await refresh;

    expect(listTexts(store)).not.toContain('Received');
  });

  it('keeps the older pages that were loaded', async () => {
    const messages = buildChatMessages(130);
    const { store } = await createPhoneWithChat(messages);
    await store.dispatch(fetchOlderPage(rideId, getChat(store).olderCursor));

    await store.dispatch(refreshMessages(rideId));

    expect(getChat(store).messages).toMatchObject(messages.slice(0, 100));
  });
});

describe('a stored chat', () => {
  it('keeps only the unsent text, as one draft, after leaving the ride', async () => {
    const { store, callApi } = await createPhoneWithChat();

    await callApi('leaveRide', { id: rideId });

    expect(listTexts(store)).toEqual([MERGED_DRAFT]);
  });

  it.each([
    [403, 'CHAT_PARTICIPANTS_ONLY', [MERGED_DRAFT]],
    [404, 'NOT_FOUND', [MERGED_DRAFT]],
    [403, 'BLOCKED_BY_PROXY', ALL_TEXTS],
  ])('after a %i %s holds %j', async (status, code, expected) => {
    const { store, callApi } = await createPhoneWithChat();
    apiServer.refuse('getChat', { status, code });

    await callApi('getChat', { id: rideId });

    expect(listTexts(store)).toEqual(expected);
  });

  it('loses the messages of a rider who is then blocked', async () => {
    const { store, callApi } = await createPhoneWithChat();

    await callApi('blockRider', { id: KENJI_ID });

    expect(listTexts(store)).toEqual(['Queued', 'Typed']);
  });
});

describe('a 401', () => {
  beforeEach(() => apiServer.refuse('getChat', { status: 401 }));

  it('erases the received messages from storage', async () => {
    const { adapters, callApi } = await createPhoneWithChat();
    await waitUntilStored(adapters, 'chatMessages', 'Received');

    await callApi('getChat', { id: rideId });

    await waitFor(async () =>
      expect(await adapters.storage.getItem('persist:chatMessages')).not.toContain('Received'),
    );
  });

  it.each([
    ['the same rider', {}, ['Queued', 'Typed']],
    ['another rider', { id: KENJI_ID }, []],
  ])('leaves %s, signing in next, only their own unsent text', async (_name, fields, expected) => {
    const { store, profile, callApi } = await createPhoneWithChat();
    await callApi('getChat', { id: rideId });

    await store.dispatch(startSession({ token: 'new-token', profile: { ...profile, ...fields } }));

    expect(listTexts(store)).toEqual(expected);
  });
});
