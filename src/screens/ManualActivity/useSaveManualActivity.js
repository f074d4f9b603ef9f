import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { isRetryable, useActivityQueue } from '../../data/activityQueue';
import { useCreateActivityMutation } from '../../data/api';
import { useIsOffline } from '../../data/useIsOffline';

/**
 * `saveActivity(body)` resolves to 'saved', 'queued' or 'refused'.
 * @param {string} [replacedEntryId] The refused queue entry that this one corrects.
 */
export function useSaveManualActivity(replacedEntryId) {
  const isOffline = useIsOffline();
  const { addEntry, removeEntry } = useActivityQueue();
  const [createActivity, { error: latestError }] = useCreateActivityMutation();
  // One key for the life of the form: neither a second tap nor a lost response stores it twice.
  const [id] = useState(() => generateUuid());

  async function sendActivity(body) {
    const { error } = await createActivity({ body, idempotencyKey: id });
    if (!error) {
      return 'saved';
    }
    return isRetryable(error) ? 'queued' : 'refused';
  }

  async function saveActivity(body) {
    const outcome = isOffline ? 'queued' : await sendActivity(body);
    if (outcome === 'queued') {
      addEntry({ id, body });
    }
    if (outcome !== 'refused' && replacedEntryId) {
      removeEntry(replacedEntryId);
    }
    return outcome;
  }

  return { saveActivity, refusal: latestError && !isRetryable(latestError) ? latestError : null };
}
