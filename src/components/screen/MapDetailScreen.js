import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RouteCursorProvider } from '../map/RouteCursor';
import { OfflineBanner } from './OfflineBanner';
import { OverscrollBackground } from './OverscrollBackground';
import { ScreenFrame } from './ScreenFrame';
import { ScreenScrollView } from './ScreenScrollView';
import { StackHeader } from './StackHeader';

const MAP_HEIGHT = 230;
// The scroll offset at which the content's top edge reaches the header.
const COLLAPSE_OFFSET = 142;

/**
 * Content that overlaps a map. The header shows a background and `title` once the map scrolls out.
 */
export function MapDetailScreen({ map, title, actions, footer, updatedAt, onRefresh, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);

  function handleScroll({ nativeEvent }) {
    setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET);
  }

  return (
    <ScreenFrame footer={footer} hasDarkTop={!isCollapsed}>
      <OverscrollBackground />
      <View style={[styles.header, isCollapsed && styles.opaqueHeader, { paddingTop: insets.top }]}>
        <StackHeader title={isCollapsed ? title : undefined} actions={actions} />
      </View>
      <ScreenScrollView
        onRefresh={onRefresh}
        refreshOffset={insets.top}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        contentStyle={styles.content}
      >
        <RouteCursorProvider>
          <View style={[styles.map, { height: MAP_HEIGHT + insets.top }]}>
            {map}
            <View style={styles.contentEdge} />
          </View>
          <OfflineBanner updatedAt={updatedAt} />
          {children}
        </RouteCursorProvider>
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  opaqueHeader: { backgroundColor: colors.background, ...shadows.raised },
  content: { paddingTop: 0, backgroundColor: colors.background },
  map: {
    marginHorizontal: -spacing.gutter,
    marginBottom: -spacing.xl,
    backgroundColor: colors.heroMapWater,
  },
  contentEdge: {
    position: 'absolute',
    right: 0,
    bottom: -1,
    left: 0,
    height: radii.sheet + 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
