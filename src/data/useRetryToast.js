import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useToast } from './useToast';

/**
 * Returns `showRetryToast(error, onRetry)` for a write that the server may have applied. The toast
 * is withdrawn once refetched data shows the write's result: `isApplied` is true, or the calling
 * control changes its `operationId` or unmounts from a focused screen, as Join does.
 */
export function useRetryToast({ operationId, isApplied }) {
  const navigation = useContext(NavigationContext);
  const { dismissErrorToast, showErrorToast } = useToast();
  const shownError = useRef(null);
  const isResultShown = useRef(false);

  useEffect(() => {
    function setIsResultShown(isShown) {
      isResultShown.current = isShown;
      if (isShown && shownError.current) {
        dismissErrorToast(shownError.current);
      }
    }

    setIsResultShown(isApplied);
    return () => setIsResultShown(Boolean(navigation?.isFocused()));
  }, [dismissErrorToast, navigation, operationId, isApplied]);

  return function showRetryToast(error, onRetry) {
    if (!isResultShown.current) {
      shownError.current = error;
      showErrorToast(error, onRetry);
    }
  };
}
