import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ElevationProfile } from '../../../components/charts/ElevationProfile';
import { Column } from '../../../components/Column';
import { findNearestPass } from '../../../components/map/createLineLocator';
import { RouteCursorContext } from '../../../components/map/RouteCursor';
import { RouteMap } from '../../../components/map/RouteMap';
import { Text } from '../../../components/Text';
import { radii, sizes, spacing } from '../../../theme/dimensions';

/** Selects a distance along `route`, by a tap on its line or its profile. */
export function StopPositionPicker({ route, otherStops, distanceKm, onChange }) {
  const { t } = useTranslation('ridePlan');

  return (
    <Column gap="sm">
      <RouteCursorContext value={[distanceKm, onChange]}>
        <Text variant="secondary">
          {t('stops.hint', { context: route.elevationProfile ? 'profile' : undefined })}
        </Text>
        {route.elevationProfile && <ElevationProfile line={route} height={40} />}
        <RouteMap
          isInteractive
          accessibilityLabel={t('stops.mapLabel')}
          polyline={route.polyline}
          straightRanges={route.straightRanges}
          distanceKm={route.distanceKm}
          stops={otherStops}
          padding={spacing.lg}
          onPress={coordinate =>
            onChange(findNearestPass(route, coordinate, distanceKm).distanceKm)
          }
          style={styles.map}
        />
      </RouteCursorContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: sizes.compactHeroMap, borderRadius: radii.card },
});
