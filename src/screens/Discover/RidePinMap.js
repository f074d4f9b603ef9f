import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { BrowseMap } from '../../components/map/BrowseMap';
import { areSeparable } from '../../components/map/mapGeometry';
import { useRouteLines } from '../../components/map/useRouteLines';
import { useBottomClearance } from '../../components/screen/useBottomClearance';
import { useLayoutSize } from '../../components/useLayoutSize';
import { useGetRideQuery, useListRidePinsQuery } from '../../data/api';
import { useProfile } from '../../data/useSession';
import { spacing } from '../../theme/dimensions';
import { buildPinCamera } from './buildPinCamera';
import { PinsNotice } from './PinsNotice';
import { SelectedRideCard } from './SelectedRideCard';
import { SelectedRideCarousel } from './SelectedRideCarousel';

function convertPinToPoint({ id, meetLat, meetLon, fitScore }) {
  return { id, coordinate: { lat: meetLat, lon: meetLon }, label: fitScore?.toString() };
}

function listRideIdsAtPoint(points, { coordinate }) {
  return points.filter(point => !areSeparable([point.coordinate, coordinate])).map(({ id }) => id);
}

/** A pin for each matching ride. Selecting one shows its route, and every ride that starts there. */
export function RidePinMap({ search, onLoadError }) {
  const { t } = useTranslation('rides');
  const { homeCentre } = useProfile();
  const bottomClearance = useBottomClearance();
  const { height: overlayHeight, onLayout } = useLayoutSize();
  const [pressedPinId, setPressedPinId] = useState(null);
  const [unsearchedBounds, setUnsearchedBounds] = useState(null);
  // `data` keeps the previous pins on the map until those of a new search arrive.
  const pinsQuery = useListRidePinsQuery(search.queryArgs);
  const points = useMemo(
    () => pinsQuery.data?.items.map(convertPinToPoint) ?? [],
    [pinsQuery.data],
  );
  const selectedPoint = points.find(point => point.id === pressedPinId);
  const selectedId = selectedPoint?.id;
  const rideQuery = useGetRideQuery({ id: selectedId, ...search.position }, { skip: !selectedId });
  const lines = useRouteLines(rideQuery.currentData?.route);

  const pinRideIds = selectedPoint ? listRideIdsAtPoint(points, selectedPoint) : [];
  const isSearching = pinsQuery.isFetching && !pinsQuery.currentData;
  const coveredHeight = bottomClearance + overlayHeight;
  const camera = buildPinCamera({
    points,
    selectedPoint,
    selectedLines: lines,
    searchBounds: search.filters.bounds,
    homeCentre,
    coveredHeight,
  });

  function handleRegionChange({ bounds, isUserInteraction }) {
    // Zooming into a cluster is not a gesture, but it changes the searchable bounds.
    setUnsearchedBounds(current => (isUserInteraction || current ? bounds : null));
  }

  function searchVisibleArea() {
    search.changeFilters({ bounds: unsearchedBounds });
    setUnsearchedBounds(null);
  }

  return (
    <BrowseMap
      accessibilityLabel={t('discover.mapLabel')}
      camera={camera}
      points={points}
      lines={lines}
      selectedPointId={selectedId}
      attributionInset={coveredHeight}
      onPointPress={setPressedPinId}
      onPress={() => setPressedPinId(null)}
      onRegionChange={handleRegionChange}
      onLoadError={onLoadError}
    >
      {(unsearchedBounds || isSearching) && (
        <Button
          label={t(isSearching ? 'common:loading' : 'discover.searchArea')}
          icon={Search}
          size="small"
          isBusy={isSearching}
          onPress={searchVisibleArea}
          style={styles.searchButton}
        />
      )}
      <View onLayout={onLayout} style={[styles.overlay, { bottom: bottomClearance }]}>
        {pinRideIds.length === 0 && <PinsNotice query={pinsQuery} />}
        {pinRideIds.length === 1 && (
          <SelectedRideCard rideId={selectedId} position={search.position} />
        )}
        {pinRideIds.length > 1 && (
          <SelectedRideCarousel
            key={pinRideIds[0]}
            rideIds={pinRideIds}
            selectedId={selectedId}
            position={search.position}
            onSelect={setPressedPinId}
          />
        )}
      </View>
    </BrowseMap>
  );
}

const styles = StyleSheet.create({
  searchButton: { alignSelf: 'center', marginTop: spacing.md },
  overlay: { position: 'absolute', right: spacing.gutter, left: spacing.gutter },
});
