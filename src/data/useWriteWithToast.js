import { NavigationContext } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useContext, useEffect, useRef } from 'react';
import { isRefusal } from './apiErrors';
import { useToast } from './useToast';
import { useWrite } from './useWrite';

function containsFields(record, fields) {
  return Object.entries(fields).every(([name, value]) => isEqual(record[name], value));
}

/**
 * `useWrite` that shows a failure as a toast: the server's message for a refusal, otherwise Retry.
 * Retry is withdrawn once refetched data shows the write's result, as when the control changes its
 * `endpoint`, or unmounts from a focused screen.
 *
 * @param {object} [options.record] Withdraws Retry once it contains the fields of the write's body.
 * @param {boolean} [options.isApplied] Withdraws Retry, for a write whose body no record contains.
 */
export function useWriteWithToast(endpoint, { onSuccess, record, isApplied } = {}) {
  const navigation = useContext(NavigationContext);
  const { dismissErrorToast, showErrorToast } = useToast();
  const [runWrite, write] = useWrite(endpoint, { onSuccess, onError: showFailure });
  const shownError = useRef(null);
  const isResultShown = useRef(false);
  const sentBody = write.originalArgs?.body;
  const hasResult = isApplied ?? (Boolean(record && sentBody) && containsFields(record, sentBody));

  useEffect(() => {
    function setIsResultShown(isShown) {
      isResultShown.current = isShown;
      if (isShown && shownError.current) {
        dismissErrorToast(shownError.current);
      }
    }

    setIsResultShown(hasResult);
    return () => setIsResultShown(Boolean(navigation?.isFocused()));
  }, [dismissErrorToast, navigation, endpoint, hasResult]);

  function showFailure(error, args) {
    // A write is aborted only by the end of the session, which Sign-in explains.
    const isAborted = error.name === 'AbortError';
    if (isRefusal(error)) {
      showErrorToast(error);
    } else if (!isAborted && !isResultShown.current) {
      shownError.current = error;
      showErrorToast(error, () => runWrite(args));
    }
  }

  return [runWrite, write];
}
