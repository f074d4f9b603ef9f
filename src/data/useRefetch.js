import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';

/**
 * Refetches `query` whenever its screen regains focus. Returns a `refetch` that, unlike RTK
 * Query's, does not throw for a skipped query.
 */
export function useRefetch({ refetch: refetchQuery, isUninitialized }) {
  const navigation = useContext(NavigationContext);

  const refetch = useCallback(async () => {
    if (!isUninitialized) {
      await refetchQuery();
    }
  }, [refetchQuery, isUninitialized]);

  useEffect(() => navigation?.addListener('focus', refetch), [navigation, refetch]);

  return refetch;
}
