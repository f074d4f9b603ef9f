import { spacing } from '../../theme/dimensions';
import { useBottomClearance } from './useBottomClearance';
import { useRefreshControl } from './useRefreshControl';

/** The props shared by every ScrollView and FlatList that fills a screen. */
export function useScrollViewProps({ onRefresh, contentStyle }) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomClearance();

  const layout = {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom,
  };
  return {
    refreshControl,
    keyboardShouldPersistTaps: 'handled',
    // FlatList's default on Android detaches off-screen views, which stops a map and blurs an input.
    removeClippedSubviews: false,
    contentContainerStyle: [layout, contentStyle],
  };
}
