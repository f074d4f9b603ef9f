import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';

/**
 * Refetches `query` whenever its screen regains focus. The returned `refetch` is for pull to
 * refresh and Retry: only it sets `isRefreshing`, so background refetches show no spinner.
 */
export function useRefetch({ refetch: refetchQuery, isUninitialized }) {
  const navigation = useContext(NavigationContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(
    () => (isUninitialized ? undefined : navigation?.addListener('focus', () => refetchQuery())),
    [navigation, refetchQuery, isUninitialized],
  );

  const refetch = useCallback(async () => {
    if (isUninitialized) {
      return;
    }
    setIsRefreshing(true);
    await refetchQuery();
    setIsRefreshing(false);
  }, [refetchQuery, isUninitialized]);

  return { refetch, isRefreshing };
}
