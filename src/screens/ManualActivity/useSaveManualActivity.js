import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useActivityQueue } from '../../data/activityQueue';
import { useCreateActivityMutation } from '../../data/api';
import { isRetryable } from '../../data/apiErrors';
import { useIsOffline } from '../../data/useIsOffline';

/**
 * `saveActivity(body)` resolves to `{outcome, progress}`. The outcome is 'saved', 'queued' or
 * 'refused'; only a saved activity has `progress`.
 * @param {string} [replacedEntryId] The refused queue entry that this one corrects.
 */
export function useSaveManualActivity(replacedEntryId) {
  const isOffline = useIsOffline();
  const { addEntry, removeEntry } = useActivityQueue();
  const [createActivity, { error: latestError, isLoading }] = useCreateActivityMutation();
  // One key for the life of the form: neither a second tap nor a lost response stores it twice.
  const [id] = useState(() => generateUuid());

  async function sendActivity(body) {
    const { data, error } = await createActivity({ body, idempotencyKey: id });
    if (!error) {
      return { outcome: 'saved', progress: data.progress };
    }
    return { outcome: isRetryable(error) ? 'queued' : 'refused' };
  }

  async function saveActivity(body) {
    const { outcome, progress } = isOffline ? { outcome: 'queued' } : await sendActivity(body);
    if (outcome === 'queued') {
      addEntry({ id, body });
    }
    if (outcome !== 'refused' && replacedEntryId) {
      removeEntry(replacedEntryId);
    }
    return { outcome, progress };
  }

  return {
    saveActivity,
    isSaving: isLoading,
    refusal: latestError && !isRetryable(latestError) ? latestError : null,
  };
}
