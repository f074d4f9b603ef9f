import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme/useTheme';

/**
 * The `refreshControl` of a scroll view. It spins until the promise from `onRefresh` settles, and
 * never for a refetch that the rider did not ask for. `topOffset` moves the spinner down.
 */
export function useRefreshControl(onRefresh, topOffset) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={topOffset}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raisedSurface}
    />
  );
}
