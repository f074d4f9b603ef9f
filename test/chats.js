import { apiServer } from './apiServer';

/** Answers `listChatMessages` from `messages`, newest first. A cursor is an index. */
export function seedChatMessages(messages) {
  apiServer.respond('listChatMessages', ({ query: { since, cursor = 0, limit } }) => {
    if (since) {
      return { items: messages.filter(message => message.sentAt > since).reverse() };
    }
    const endIndex = Number(cursor) + Number(limit);
    return {
      items: messages.slice(Number(cursor), endIndex),
      nextCursor: endIndex < messages.length ? String(endIndex) : null,
    };
  });
}
