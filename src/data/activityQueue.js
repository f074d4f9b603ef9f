import { useMemo } from 'react';
import { isRefusal } from './sendRequest';
import { useAccountValue } from './useAccountValue';

// These statuses do not depend on the request body, so a later attempt can succeed.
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
