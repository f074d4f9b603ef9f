import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../data/useIsOffline';
import { useFormatters } from '../../i18n/useFormatters';
import { mapColors } from '../../theme/mapColors';
import { createLineLocator } from './createLineLocator';
import { FallbackMap } from './FallbackMap';
import { computeBounds, decodeCoordinates, splitRouteLines } from './mapGeometry';
import { MapView } from './MapView';
import { useRouteCursor } from './RouteCursor';
import { buildEndMarkers, buildProgressMarkers, buildStopMarkers } from './routeMarkers';

const EMPTY_LIST = [];

function useRouteGeometry({ polyline, straightRanges, distanceKm, maxDistanceMarkerCount }) {
  const length = useFormatters().convertToDisplay('distance', distanceKm);

  return useMemo(() => {
    const coordinates = decodeCoordinates(polyline);
    const locateRatio = createLineLocator(coordinates, straightRanges);
    const maxCount = maxDistanceMarkerCount;
    return {
      coordinates,
      locateRatio,
      bounds: computeBounds(coordinates),
      lines: splitRouteLines(coordinates, straightRanges),
      progressMarkers: buildProgressMarkers(locateRatio, { length, maxCount }),
    };
  }, [polyline, straightRanges, length, maxDistanceMarkerCount]);
}

function OnlineMap(mapProps) {
  const [hasLoadError, setHasLoadError] = useState(false);

  return hasLoadError ? (
    <FallbackMap {...mapProps} />
  ) : (
    <MapView {...mapProps} onLoadError={() => setHasLoadError(true)} />
  );
}

/**
 * A map fitted to an encoded polyline, its `meetingPoint` and its `markers`. A route's
 * `straightRanges` are dashed. With `distanceKm`, it also shows direction, distances and the route
 * cursor. Offline, or when tiles fail, all of that is drawn without a base map.
 * `stops` are those of a ride's timeline. Other props are those of MapView.
 */
export function RouteMap({
  polyline,
  straightRanges = EMPTY_LIST,
  distanceKm = 0,
  maxDistanceMarkerCount = 5,
  meetingPoint,
  stops = EMPTY_LIST,
  markers = EMPTY_LIST,
  padding,
  colorScheme = 'dark',
  isInteractive = false,
  style,
  ...mapProps
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [cursorKm] = useRouteCursor();
  const route = useRouteGeometry({ polyline, straightRanges, distanceKm, maxDistanceMarkerCount });

  const framedMarkers = [
    ...buildEndMarkers(route.coordinates, meetingPoint),
    ...buildStopMarkers(stops),
    ...markers,
  ];
  const framedCoordinates = framedMarkers.map(marker => marker.coordinate);
  const cursorMarkers =
    cursorKm === null
      ? []
      : [{ id: 'cursor', kind: 'cursor', coordinate: route.locateRatio(cursorKm / distanceKm) }];
  // Going online mounts a new OnlineMap, which clears an earlier load error.
  const Content = isOffline ? FallbackMap : OnlineMap;

  return (
    <View style={[styles.frame, { backgroundColor: mapColors[colorScheme].land }, style]}>
      <Content
        accessibilityLabel={t('routeMap')}
        lines={route.lines}
        {...mapProps}
        colorScheme={colorScheme}
        isInteractive={isInteractive}
        camera={{ bounds: computeBounds(framedCoordinates, route.bounds), padding }}
        markers={[...route.progressMarkers, ...framedMarkers, ...cursorMarkers]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
