import { useCallback, useState } from 'react';
import { PODIUM_HEIGHT } from './Podium';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

/** The riders in the viewport of the list that takes `listProps` and has the podium as its header. */
export function useVisibleRiderIds(podiumRows) {
  const [isPodiumVisible, setIsPodiumVisible] = useState(true);
  const [listRows, setListRows] = useState([]);

  // FlatList requires a stable callback.
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }) => setListRows(viewableItems.map(({ item }) => item)),
    [],
  );

  return {
    visibleRiderIds: [...(isPodiumVisible ? podiumRows : []), ...listRows].map(row => row.userId),
    listProps: {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged,
      onScroll: event => setIsPodiumVisible(event.nativeEvent.contentOffset.y < PODIUM_HEIGHT / 2),
    },
  };
}
