import { buildChatMessages } from '../../../test/factories/messaging';
import { limitSavedChats } from './limitSavedChats';

it('keeps the latest 100 messages of a chat', () => {
  const messages = buildChatMessages(101);

  const { ride } = limitSavedChats({ ride: { messages, updatedAt: 1 } });

  expect(ride.messages).toEqual(messages.slice(0, 100));
});

it('drops the least recently updated chat over 1 MB', () => {
  const messages = buildChatMessages(100, { text: '🚲'.repeat(1000) });

  const savedChats = limitSavedChats({
    oldest: { messages, updatedAt: 1 },
    latest: { messages, updatedAt: 3 },
    middle: { messages, updatedAt: 2 },
  });

  expect(Object.keys(savedChats)).toEqual(['latest', 'middle']);
});

it("drops a past ride's chat 7 days after its last update", () => {
  const getTimeDaysAgo = dayCount => Date.now() - dayCount * 86_400_000;

  const savedChats = limitSavedChats({
    recent: { messages: [], revision: null, updatedAt: getTimeDaysAgo(6) },
    expired: { messages: [], revision: null, updatedAt: getTimeDaysAgo(8) },
    upcoming: { messages: [], revision: 3, updatedAt: getTimeDaysAgo(8) },
  });

  expect(Object.keys(savedChats)).toEqual(['recent', 'upcoming']);
});
