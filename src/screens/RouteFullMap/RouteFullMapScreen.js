import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocateButton } from '../../components/map/LocateButton';
import { RouteCursorProvider } from '../../components/map/RouteCursor';
import { RouteMap } from '../../components/map/RouteMap';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { StackHeader } from '../../components/screen/StackHeader';
import { DetailErrorScreen } from '../../components/states/DetailErrorScreen';
import { Skeleton } from '../../components/states/Skeleton';
import { useBottomInset } from '../../components/useBottomInset';
import { useLayoutSize } from '../../components/useLayoutSize';
import { useGetRouteQuery } from '../../data/api';
import { isUnavailable } from '../../data/apiErrors';
import { spacing } from '../../theme/dimensions';
import { buildHighlightMarkers } from './buildHighlightMarkers';
import { RouteMapPanel } from './RouteMapPanel';

// Clears the header's buttons, and a pin at the top of the line.
const HEADER_CLEARANCE = 96;
// Not the panel's measured height: the camera would lose the rider's zoom whenever that changed.
const PANEL_CLEARANCE = 200;
const MAX_DISTANCE_MARKER_COUNT = 15;

function FloatingHeader({ actions }) {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.overlay, { top }]}>
      <StackHeader actions={actions} />
    </View>
  );
}

function LoadedMap({ route, meetingPoint, stops }) {
  const { t } = useTranslation('routes');
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const { height: panelHeight, onLayout } = useLayoutSize();
  const [selectedMarkerId, setSelectedMarkerId] = useState(null);
  const [position, setPosition] = useState(null);

  const highlightMarkers = buildHighlightMarkers(route, selectedMarkerId);
  const positionMarker = {
    id: 'position',
    kind: 'position',
    coordinate: position,
    accessibilityLabel: t('position.marker'),
  };

  const locateButton = (
    <LocateButton
      label={t('position.show')}
      unavailableMessage={t('position.unavailable')}
      onLocate={setPosition}
    />
  );
  return (
    <ScreenFrame hasDarkTop>
      <RouteCursorProvider>
        <RouteMap
          isInteractive
          polyline={route.polyline}
          straightRanges={route.straightRanges}
          distanceKm={route.distanceKm}
          maxDistanceMarkerCount={MAX_DISTANCE_MARKER_COUNT}
          meetingPoint={meetingPoint}
          stops={stops}
          markers={position ? [...highlightMarkers, positionMarker] : highlightMarkers}
          padding={{ top: insets.top + HEADER_CLEARANCE, bottom: paddingBottom + PANEL_CLEARANCE }}
          attributionInset={panelHeight}
          onPress={() => setSelectedMarkerId(null)}
          onMarkerPress={setSelectedMarkerId}
          style={styles.map}
        />
        <View onLayout={onLayout} style={[styles.overlay, styles.panel, { paddingBottom }]}>
          <RouteMapPanel
            route={route}
            highlightIndex={highlightMarkers.findIndex(marker => marker.isSelected)}
          />
        </View>
      </RouteCursorProvider>
      <FloatingHeader actions={locateButton} />
    </ScreenFrame>
  );
}

export function RouteFullMapScreen({ route: { params } }) {
  const { t } = useTranslation('routes');
  const query = useGetRouteQuery({ id: params.routeId });

  if (query.currentData && !isUnavailable(query.error)) {
    return (
      <LoadedMap
        route={query.currentData}
        meetingPoint={params.meetingPoint}
        stops={params.stops}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <DetailErrorScreen title={t('detail.title')} query={query} />;
  }
  return (
    <ScreenFrame>
      <Skeleton radius={0} style={styles.map} />
      <FloatingHeader />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  overlay: { position: 'absolute', right: 0, left: 0 },
  panel: { bottom: 0, paddingHorizontal: spacing.sm },
});
