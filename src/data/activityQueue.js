import { useMemo } from 'react';
import { isRefusal } from './sendRequest';
import { useAccountValue } from './useAccountValue';

/**
 * @typedef {object} QueuedActivity A manual entry that the server has not confirmed.
 * @property {string} id Also its Idempotency-Key, so that sending it again cannot store it twice.
 * @property {object} body The body of `POST /v1/activities`.
 * @property {import('./sendRequest').ApiError} [refusal] Set once the server has refused it.
 */

// These refuse the session or the moment, not the activity.
const TEMPORARY_REFUSAL_STATUSES = [401, 408, 429];

export function isRetryable(error) {
  return !isRefusal(error) || TEMPORARY_REFUSAL_STATUSES.includes(error.status);
}

export function useActivityQueue() {
  const [entries, setEntries] = useAccountValue('queuedActivities');

  const actions = useMemo(
    () => ({
      addEntry: newEntry =>
        setEntries(queue => [...queue.filter(entry => entry.id !== newEntry.id), newEntry]),
      removeEntry: id => setEntries(queue => queue.filter(entry => entry.id !== id)),
      markRefused: (id, refusal) =>
        setEntries(queue => queue.map(entry => (entry.id === id ? { ...entry, refusal } : entry))),
    }),
    [setEntries],
  );
  return { entries, ...actions };
}
