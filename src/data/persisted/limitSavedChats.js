import { OFFLINE_RESPONSE_LIMITS } from '../offlineOperations';
import { countStoredBytes } from './countStoredBytes';

const MAX_MESSAGES_PER_CHAT = 100;
// All chats share one AsyncStorage entry, which Android limits to 2 MB.
const MAX_TOTAL_BYTES = 1_000_000;

/** Keeps the latest messages of the most recently updated chats. A cursor is not saved. */
export function limitSavedChats(chatsByRideId) {
  const latestChats = Object.entries(chatsByRideId)
    .sort(([, first], [, second]) => second.updatedAt - first.updatedAt)
    .slice(0, OFFLINE_RESPONSE_LIMITS.getChat);
  const savedChats = {};
  let remainingBytes = MAX_TOTAL_BYTES;
  for (const [rideId, { messages, updatedAt, revision }] of latestChats) {
    const chat = { messages: messages.slice(0, MAX_MESSAGES_PER_CHAT), updatedAt, revision };
    const sizeBytes = countStoredBytes(chat);
    if (sizeBytes <= remainingBytes) {
      remainingBytes -= sizeBytes;
      savedChats[rideId] = chat;
    }
  }
  return savedChats;
}
