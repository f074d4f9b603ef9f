import { describe, expect, it } from 'vitest';
import { removeMessage } from '../../src/services/chat/removeMessages.js';
import { createChat, createMessage } from '../factories/chats.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function listChatItems(rider) {
  const { items } = (await rider.get('/v1/notifications')).body;
  return items.filter(item => item.subjectType === 'chat');
}

describe('the inbox item of a removed message', () => {
  it('is deleted when the rider has read the earlier messages', async () => {
    const { ride, organiser, participant } = await createChat();
    const { sentAt } = await createMessage(organiser, ride);
    await participant.post(`/v1/rides/${ride.id}/chat/read`, { sentAt });
    const { id } = await createMessage(organiser, ride, 'Spam');

    await removeMessage(testServer.database, id);

    expect(await listChatItems(participant)).toEqual([]);
  });

  it('quotes the latest message that is still unread', async () => {
    const { ride, organiser, participant } = await createChat();
    await createMessage(organiser, ride, 'Meet at 7');
    await createMessage(organiser, ride, 'Bring lights');
    const { id } = await createMessage(organiser, ride, 'Spam');

    await removeMessage(testServer.database, id);

    expect(await listChatItems(participant)).toMatchObject([
      { body: 'Kenji: Bring lights', readAt: null },
    ]);
  });

  it("is deleted with the sender's account", async () => {
    const { ride, organiser, participant } = await createChat();
    await createMessage(participant, ride);

    await participant.delete('/v1/me');

    expect(await listChatItems(organiser)).toEqual([]);
  });
});
