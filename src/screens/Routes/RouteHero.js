import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Column';
import { HeroCard } from '../../components/HeroCard';
import { RouteMap } from '../../components/map/RouteMap';
import { roundExpectedTimeS } from '../../components/routes/roundExpectedTimeS';
import { RouteLinePill } from '../../components/routes/RouteLinePill';
import { StatisticRow } from '../../components/StatisticRow';
import { Text } from '../../components/Text';
import { useGetCuratedRouteQuery } from '../../data/api';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';

export function RouteHero({ route, onPress }) {
  const { t } = useTranslation('routes');
  const { formatDurationValue } = useFormatters();
  // The list holds only a thumbnail's line, which is too coarse for a map.
  const { currentData: routeDetail } = useGetCuratedRouteQuery({ id: route.id });

  const { distanceKm, elevationGainM, expectedPace, difficulty } = route;
  const statistics = [
    { label: t('common:statistics.distance'), quantity: 'distance', value: distanceKm },
    expectedPace
      ? { label: t('yourTime'), value: formatDurationValue(roundExpectedTimeS(expectedPace)) }
      : { label: t('common:statistics.climb'), quantity: 'elevation', value: elevationGainM },
    { label: t('difficulty'), value: t('difficultyOfFive', { difficulty }) },
  ].filter(statistic => statistic.value !== null);

  const map = (
    <View>
      <RouteMap
        polyline={routeDetail?.polyline ?? route.thumbnailPolyline}
        padding={spacing.xxl}
        style={styles.map}
      />
      {route.isOverview && <RouteLinePill kind="overview" style={styles.overviewPill} />}
    </View>
  );
  return (
    <HeroCard media={map} aria-label={route.name} onPress={onPress}>
      <Column gap="xs">
        {Boolean(route.regionLabel) && <Text variant="caption">{route.regionLabel}</Text>}
        <Text variant="heading">{route.name}</Text>
        {Boolean(route.tagline) && <Text variant="secondary">{route.tagline}</Text>}
      </Column>
      <StatisticRow statistics={statistics} size="medium" />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  map: { height: 230 },
  overviewPill: { position: 'absolute', top: spacing.lg, left: spacing.lg },
});
