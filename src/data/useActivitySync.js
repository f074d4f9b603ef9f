import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useActivityQueue } from './activityQueue';
import { api } from './api';
import { isRetryable } from './apiErrors';
import { useIsOffline } from './useIsOffline';
import { useToast } from './useToast';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends the waiting manual entries, oldest first, whenever the app is online. */
export function useActivitySync() {
  const { t } = useTranslation('activities');
  const dispatch = useDispatch();
  const { showErrorToast } = useToast();
  const isOffline = useIsOffline();
  const { entries, removeEntry, markRefused } = useActivityQueue();
  const nextEntry = entries.find(entry => !entry.refusal);

  const announceRefusal = useEffectEvent(error =>
    showErrorToast({ ...error, message: t('queue.refusedToast') }),
  );

  useEffect(() => {
    if (!nextEntry || isOffline) {
      return undefined;
    }
    const { id, body } = nextEntry;
    let isActive = true;
    let timeoutId;

    async function sendEntry(retryDelayMs) {
      const { error } = await dispatch(
        api.endpoints.createActivity.initiate({ body, idempotencyKey: id }, { track: false }),
      );
      if (!error) {
        removeEntry(id);
      } else if (!isRetryable(error)) {
        markRefused(id, error);
        announceRefusal(error);
      } else if (isActive) {
        const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        timeoutId = setTimeout(() => sendEntry(nextDelayMs), retryDelayMs);
      }
    }

    sendEntry(FIRST_RETRY_DELAY_MS);
    return () => {
      isActive = false;
      clearTimeout(timeoutId);
    };
  }, [dispatch, isOffline, nextEntry, removeEntry, markRefused]);
}
