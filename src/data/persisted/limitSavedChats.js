import { OFFLINE_RESPONSE_LIMITS } from '../offlineOperations';
import { countStoredBytes } from './countStoredBytes';

const MAX_MESSAGES_PER_CHAT = 100;
// All chats share one AsyncStorage entry, which Android limits to 2 MB.
const MAX_TOTAL_BYTES = 1_000_000;
// A past ride's chat has no revision to report a removal, so its copy expires.
const PAST_CHAT_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

function hasExpired({ revision, updatedAt }) {
  return revision === null && Date.now() - updatedAt > PAST_CHAT_RETENTION_MS;
}

/** Keeps the latest messages of the most recently updated chats. A cursor is not saved. */
export function limitSavedChats(chatsByRideId) {
  const latestChats = Object.entries(chatsByRideId)
    .filter(([, chat]) => !hasExpired(chat))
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
