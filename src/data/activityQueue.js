import { useMemo } from 'react';
import { useAccountValue } from './useAccountValue';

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
