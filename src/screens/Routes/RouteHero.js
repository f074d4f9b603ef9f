import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { FactLine } from '../../components/FactLine';
import { HeroCard } from '../../components/HeroCard';
import { RouteMap } from '../../components/map/RouteMap';
import { roundExpectedTimeS } from '../../components/routes/roundExpectedTimeS';
import { RouteLinePill } from '../../components/routes/RouteLinePill';
import { RouteName } from '../../components/routes/RouteName';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/states/Skeleton';
import { TextSkeleton } from '../../components/states/TextSkeleton';
import { StatisticRow } from '../../components/StatisticRow';
import { Text } from '../../components/Text';
import { useGetCuratedRouteQuery } from '../../data/api';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

function useMapHeight() {
  return useIsCompactWidth() ? sizes.compactHeroMap : sizes.heroMap;
}

export function RouteHeroSkeleton() {
  const mapHeight = useMapHeight();

  return (
    <HeroCard media={<Skeleton height={mapHeight} radius={0} />}>
      <Row>
        <TextSkeleton />
      </Row>
      <Skeleton height={60} />
    </HeroCard>
  );
}

export function RouteHero({ route, onPress }) {
  const { t } = useTranslation('routes');
  const { formatDistance, formatDurationValue } = useFormatters();
  const mapHeight = useMapHeight();
  // The list holds only a thumbnail's line, which is too coarse for a map.
  const { currentData: routeDetail } = useGetCuratedRouteQuery({ id: route.id });

  const { distanceKm, elevationGainM, expectedPace, difficulty, distanceFromRiderKm } = route;
  const distanceAway =
    Number.isFinite(distanceFromRiderKm) &&
    t('distanceAway', { distance: formatDistance(distanceFromRiderKm, 0) });
  const statistics = [
    { label: t('common:statistics.distance'), quantity: 'distance', value: distanceKm },
    expectedPace
      ? { label: t('yourTime'), value: formatDurationValue(roundExpectedTimeS(expectedPace)) }
      : { label: t('common:statistics.climb'), quantity: 'elevation', value: elevationGainM },
    { label: t('difficulty'), value: t('difficultyOfFive', { difficulty }) },
  ].filter(statistic => statistic.value !== null);

  const map = (
    <RouteMap
      polyline={routeDetail?.polyline ?? route.thumbnailPolyline}
      padding={spacing.xxl}
      style={{ height: mapHeight }}
    />
  );
  return (
    <HeroCard media={map} aria-label={route.name} onPress={onPress}>
      <Column gap="xs">
        <Row>
          <Column isFlexible>
            <FactLine variant="caption" facts={[route.regionLabel, distanceAway]} />
          </Column>
          {route.isOverview && <RouteLinePill kind="overview" />}
        </Row>
        <RouteName name={route.name} variant="heading" />
        {Boolean(route.tagline) && <Text variant="secondary">{route.tagline}</Text>}
      </Column>
      <StatisticRow statistics={statistics} size="medium" />
    </HeroCard>
  );
}
