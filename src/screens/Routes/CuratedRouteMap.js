import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrowseMap } from '../../components/map/BrowseMap';
import { computeBounds, decodeCoordinates } from '../../components/map/mapGeometry';
import { RouteCard } from '../../components/routes/RouteCard';
import { useBottomClearance } from '../../components/screen/useBottomClearance';
import { ErrorState } from '../../components/states/ErrorState';
import { Skeleton } from '../../components/states/Skeleton';
import { useLayoutSize } from '../../components/useLayoutSize';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useAllPages } from '../../data/usePagedQuery';
import { radii, spacing } from '../../theme/dimensions';

const PAGE_SIZE = FIELD_LIMITS.listCuratedRoutes.limit.maximum;
const CAMERA_PADDING = 40;
const NEAREST_ROUTE_COUNT = 5;
// Below this zoom a line is no larger than its point marker.
const MIN_LINE_ZOOM = 5.5;

/** Every matching route. Pressing one zooms to it and shows its card. Near me frames the nearest. */
export function CuratedRouteMap({ queryArgs, empty, onOpenRoute, onLoadError }) {
  const { t } = useTranslation('routes');
  const query = useAllPages(api.endpoints.listCuratedRoutes, { ...queryArgs, limit: PAGE_SIZE });
  const { items: routes, error } = query;
  const bottomClearance = useBottomClearance();
  const { height: cardHeight, onLayout } = useLayoutSize();
  const [pressedRouteId, setPressedRouteId] = useState(null);
  const isNearestFirst = queryArgs.sort === 'nearest';
  const [isCardShown, setIsCardShown] = useState(isNearestFirst);
  const [areLinesShown, setAreLinesShown] = useState(false);
  const lines = useMemo(
    () => routes.map(route => ({ coordinates: decodeCoordinates(route.thumbnailPolyline) })),
    [routes],
  );
  const points = useMemo(
    () => routes.map(({ id, start }) => ({ id, coordinate: start })),
    [routes],
  );

  const pressedIndex = routes.findIndex(route => route.id === pressedRouteId);
  const selectedRoute = isCardShown ? (routes[pressedIndex] ?? routes[0]) : undefined;
  const initialLines = isNearestFirst ? lines.slice(0, NEAREST_ROUTE_COUNT) : lines;
  const framedLines = pressedIndex >= 0 ? [lines[pressedIndex]] : initialLines;
  const coveredHeight = bottomClearance + (selectedRoute ? cardHeight : 0);

  function selectRoute(routeId) {
    setPressedRouteId(routeId);
    setIsCardShown(true);
  }

  if (query.isLoading) {
    return <Skeleton radius={radii.sheet} style={styles.skeleton} />;
  }
  if (routes.length === 0) {
    return error ? <ErrorState error={error} onRetry={query.refetch} /> : empty;
  }
  return (
    <BrowseMap
      accessibilityLabel={t('title')}
      camera={{
        bounds: computeBounds(framedLines.flatMap(line => line.coordinates)),
        padding: { bottom: coveredHeight + CAMERA_PADDING },
      }}
      lines={areLinesShown ? lines : undefined}
      points={points}
      selectedPointId={selectedRoute?.id}
      attributionInset={coveredHeight}
      onPointPress={selectRoute}
      onPress={() => setIsCardShown(false)}
      onRegionChange={({ zoom }) => setAreLinesShown(zoom >= MIN_LINE_ZOOM)}
      onLoadError={onLoadError}
    >
      {selectedRoute && (
        <View onLayout={onLayout} style={[styles.card, { bottom: bottomClearance }]}>
          <RouteCard route={selectedRoute} onPress={() => onOpenRoute(selectedRoute.id)} />
        </View>
      )}
    </BrowseMap>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1 },
  card: { position: 'absolute', right: spacing.gutter, left: spacing.gutter },
});
