import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from '../../components/Column';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../theme/dimensions';
import { SelectedRideCard } from './SelectedRideCard';

const CARD_GAP = spacing.sm;
// Leaves the edge of the next card visible.
const NEXT_CARD_INSET = spacing.lg;

/** The cards of the rides that share a pin. Scrolling to a card selects its ride. */
export function SelectedRideCarousel({ rideIds, selectedId, position, onSelect }) {
  const { t } = useTranslation('rides');
  const itemWidth = useWindowDimensions().width - spacing.gutter - NEXT_CARD_INSET;
  const listRef = useRef(null);
  const visibleIndexRef = useRef(0);

  const selectedIndex = rideIds.indexOf(selectedId);

  // Pressing the pin again selects its next ride.
  useEffect(() => {
    if (selectedIndex !== visibleIndexRef.current) {
      visibleIndexRef.current = selectedIndex;
      listRef.current.scrollToOffset({ offset: selectedIndex * itemWidth, animated: false });
    }
  }, [selectedIndex, itemWidth]);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const index = Math.round(contentOffset.x / itemWidth);
    if (rideIds[index]) {
      visibleIndexRef.current = index;
      onSelect(rideIds[index]);
    }
  }

  return (
    <Column gap="sm">
      <StatusPill
        tone="primary"
        label={t('discover.sharedPin', {
          rideNumber: selectedIndex + 1,
          rideCount: rideIds.length,
        })}
      />
      <FlatList
        ref={listRef}
        testID="ride-carousel"
        horizontal
        data={rideIds}
        keyExtractor={rideId => rideId}
        renderItem={({ item: rideId }) => (
          <View style={[styles.item, { width: itemWidth }]}>
            <SelectedRideCard rideId={rideId} position={position} />
          </View>
        )}
        getItemLayout={(_rideIds, index) => ({
          index,
          length: itemWidth,
          offset: index * itemWidth,
        })}
        initialNumToRender={3}
        windowSize={5}
        snapToInterval={itemWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: { paddingLeft: spacing.gutter, paddingRight: NEXT_CARD_INSET },
  item: { paddingRight: CARD_GAP },
});
