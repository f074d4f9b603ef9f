import { v4 as generateUuid } from 'uuid';
import { selectOwnValue, updateOwnValue } from '../accountDataSlice';

// The outbox holds the messages of all chats that the server has not confirmed, oldest first.

/** For each chat, refused messages included. */
export const MAX_OUTBOX_ENTRY_COUNT = 20;

export function selectOutbox(state) {
  return selectOwnValue(state, 'chatOutbox');
}

/** A refused entry waits for the rider, and does not delay the entries after it. */
export function selectNextEntry(state, rideId) {
  return selectOutbox(state).find(entry => entry.rideId === rideId && !entry.refusalMessage);
}

export function enqueueMessage({ rideId, text }) {
  return updateOwnValue('chatOutbox', outbox => [...outbox, { id: generateUuid(), rideId, text }]);
}

export function markEntryRefused({ id, refusalMessage }) {
  return updateOwnValue('chatOutbox', outbox =>
    outbox.map(entry => (entry.id === id ? { ...entry, refusalMessage } : entry)),
  );
}

export function removeEntries(predicate) {
  // An unchanged outbox keeps its identity, so it is not written to storage again.
  return updateOwnValue('chatOutbox', outbox =>
    outbox.some(predicate) ? outbox.filter(entry => !predicate(entry)) : outbox,
  );
}
