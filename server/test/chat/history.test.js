import { describe, expect, it } from 'vitest';
import { eraseRiderMessages } from '../../src/services/chat/removeMessages.js';
import { createChat, createMessage } from '../factories/chats.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

/** A chat in which the organiser has written A, B, C and D, as the participant reads it. */
async function createHistory() {
  const chat = await createChat();
  const { ride, organiser, participant } = chat;
  const sentAtByText = {};
  for (const text of ['A', 'B', 'C', 'D']) {
    sentAtByText[text] = (await createMessage(organiser, ride, text)).sentAt.toISOString();
  }
  const ridePath = `/v1/rides/${ride.id}`;
  return {
    ...chat,
    sentAtByText,
    getPage: async query => (await participant.get(`${ridePath}/messages`, query)).body,
    getUnreadCount: async () => (await participant.get(`${ridePath}/chat`)).body.unreadCount,
    markRead: sentAt => participant.post(`${ridePath}/chat/read`, { sentAt }),
  };
}

const listTexts = page => page.items.map(message => message.text);

describe('listing messages', () => {
  it('pages from the newest to the oldest', async () => {
    const { getPage } = await createHistory();

    const firstPage = await getPage({ limit: 3 });
    const secondPage = await getPage({ limit: 3, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage].map(listTexts)).toEqual([['D', 'C', 'B'], ['A']]);
  });

  it('pages forward from just after `since`', async () => {
    const { getPage, sentAtByText } = await createHistory();
    const query = { since: sentAtByText.A, limit: 2 };

    const firstPage = await getPage(query);
    const secondPage = await getPage({ ...query, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage].map(listTexts)).toEqual([['B', 'C'], ['D']]);
  });

  it("keeps the other riders' messages when one rider's are erased", async () => {
    const { ride, organiser, participant, getPage } = await createHistory();
    await createMessage(participant, ride, 'E');

    await eraseRiderMessages(testServer.database, organiser.id);

    expect(listTexts(await getPage())).toEqual(['E']);
  });
});

describe('the unread count', () => {
  it("omits the rider's own messages", async () => {
    const { ride, participant, getUnreadCount } = await createHistory();
    await createMessage(participant, ride, 'E');

    expect(await getUnreadCount()).toBe(4);
  });

  it('starts after the latest read marker, even when an earlier one arrives last', async () => {
    const { sentAtByText, markRead, getUnreadCount } = await createHistory();

    await markRead(sentAtByText.C);
    await markRead(sentAtByText.A);

    expect(await getUnreadCount()).toBe(1);
  });

  it('includes a message that is sent after a read marker dated in the future', async () => {
    const { ride, organiser, markRead, getUnreadCount } = await createHistory();
    await markRead('2030-01-01T00:00:00Z');

    await createMessage(organiser, ride, 'E');

    expect(await getUnreadCount()).toBe(1);
  });
});

describe("a chat's notification", () => {
  it('is a single inbox item that quotes the latest message', async () => {
    const { ride, participant } = await createHistory();

    expect((await participant.get('/v1/notifications')).body.items).toMatchObject([
      { subjectType: 'chat', subjectId: ride.id, title: ride.title, body: 'Kenji: D' },
    ]);
  });

  it.each([
    ['C', 1],
    ['D', 0],
  ])('after reading up to message %s leaves an unread total of %i', async (text, expected) => {
    const { participant, sentAtByText, markRead } = await createHistory();

    await markRead(sentAtByText[text]);

    expect((await participant.get('/v1/notifications/unread-counts')).body.total).toBe(expected);
  });
});
