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

/** Every matching route. Selecting one zooms to it and shows its card. */
export function CuratedRouteMap({ queryArgs, empty, onOpenRoute, onLoadError }) {
  const { t } = useTranslation('routes');
  const query = useAllPages(api.endpoints.listCuratedRoutes, { ...queryArgs, limit: PAGE_SIZE });
  const { items: routes, error } = query;
  const bottomClearance = useBottomClearance();
  const { height: cardHeight, onLayout } = useLayoutSize();
  const [selectedRouteId, setSelectedRouteId] = useState(null);
  const lines = useMemo(
    () => routes.map(route => ({ coordinates: decodeCoordinates(route.thumbnailPolyline) })),
    [routes],
  );
  const points = useMemo(
    () => routes.map(({ id, start }) => ({ id, coordinate: start })),
    [routes],
  );

  const selectedIndex = routes.findIndex(route => route.id === selectedRouteId);
  const selectedRoute = routes[selectedIndex];
  const framedLines = selectedRoute ? [lines[selectedIndex]] : lines;
  const coveredHeight = bottomClearance + (selectedRoute ? cardHeight : 0);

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
      lines={lines}
      points={points}
      selectedPointId={selectedRoute?.id}
      attributionInset={coveredHeight}
      onPointPress={setSelectedRouteId}
      onPress={() => setSelectedRouteId(null)}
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
