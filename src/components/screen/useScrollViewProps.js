import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { spacing } from '../../theme/dimensions';
import { useBottomClearance } from './useBottomClearance';
import { useRefreshControl } from './useRefreshControl';

/** The props shared by every ScrollView and FlatList that fills a screen. */
export function useScrollViewProps({ onRefresh, refreshOffset, contentStyle }) {
  const ref = useRef(null);
  const refreshControl = useRefreshControl(onRefresh, refreshOffset);
  const paddingBottom = useBottomClearance();
  useScrollToTop(ref);

  const layout = {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom,
  };
  return {
    ref,
    refreshControl,
    keyboardShouldPersistTaps: 'handled',
    // FlatList's default on Android detaches off-screen views, which stops a map and blurs an input.
    removeClippedSubviews: false,
    contentContainerStyle: [layout, contentStyle],
  };
}
