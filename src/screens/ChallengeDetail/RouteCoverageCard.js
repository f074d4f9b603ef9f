import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RouteMap } from '../../components/map/RouteMap';
import { RowGroup } from '../../components/RowGroup';
import { useIsOffline } from '../../data/useIsOffline';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme/dimensions';

export function RouteCoverageCard({ challenge: { route, routeId, routeName, progress } }) {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const { formatDistance, formatElevation } = useFormatters();
  // The offline drawing has one stroke style for the whole line.
  const showsCoverage = !useIsOffline() && progress.value > 0 && route.missedRanges.length > 0;

  const climb = route.elevationGainM !== null && formatElevation(route.elevationGainM);

  const openRoute = () => navigation.navigate('RouteDetail', { routeId });

  return (
    <RowGroup footnote={showsCoverage ? t('detail.coverageLegend') : undefined}>
      <RouteMap
        polyline={route.polyline}
        straightRanges={showsCoverage ? route.missedRanges : undefined}
        style={styles.map}
      />
      <ListRow
        title={routeName}
        subtitle={joinFacts([formatDistance(route.distanceKm), climb])}
        onPress={route.isPublished ? openRoute : undefined}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
});
