import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useThrottledCallback } from 'use-debounce';
import { invalidateAfterWrite } from '../api';
import { usePlatformAdapters } from '../PlatformAdaptersContext';
import { useAccountValue } from '../useAccountValue';
import { getResumeKey } from './createImportJob';

const THROTTLE_INTERVAL_MS = 5000;

/** Calls `callback` when `count` grows: throttled while the import runs, otherwise at once. */
function useThrottledEffect(callback, { count, isRunning }) {
  const throttledCallback = useThrottledCallback(callback, THROTTLE_INTERVAL_MS);

  useEffect(() => {
    if (count > 0) {
      throttledCallback();
    }
    if (!isRunning) {
      throttledCallback.flush();
    }
  }, [throttledCallback, count, isRunning]);

  useEffect(() => throttledCallback.cancel, [throttledCallback]);
}

/** Keeps the other screens and the stored resume key up to date with an import. */
export function ImportEffects({ summary }) {
  const dispatch = useDispatch();
  const { haptics } = usePlatformAdapters();
  const [, setResumeKey] = useAccountValue('importResumeKey');
  const { entriesByStatus, finishedCount, importedCount, isRunning, isComplete } = summary;
  const [nextEntry] = entriesByStatus.pending;
  const isSuccess = isComplete && importedCount > 0;

  // An unsent file may have been saved although its response was lost.
  useThrottledEffect(() => dispatch(invalidateAfterWrite('createActivity')), {
    count: importedCount + entriesByStatus.unsent.length,
    isRunning,
  });
  useThrottledEffect(() => setResumeKey(nextEntry ? getResumeKey(nextEntry.file) : null), {
    count: finishedCount,
    isRunning,
  });

  useEffect(() => {
    if (isSuccess) {
      haptics.triggerSuccess();
    }
  }, [haptics, isSuccess]);

  return null;
}
