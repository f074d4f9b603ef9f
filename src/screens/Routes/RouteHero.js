import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { RouteCover } from '../../components/covers/RouteCover';
import { FactLine } from '../../components/FactLine';
import { HeroCard } from '../../components/HeroCard';
import { roundExpectedTimeS } from '../../components/routes/roundExpectedTimeS';
import { RouteName } from '../../components/routes/RouteName';
import { useRouteFacts } from '../../components/routes/useRouteFacts';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/states/Skeleton';
import { TextSkeleton } from '../../components/states/TextSkeleton';
import { StatisticRow } from '../../components/StatisticRow';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

function useCoverHeight() {
  return useIsCompactWidth() ? sizes.compactHeroMap : sizes.heroMap;
}

export function RouteHeroSkeleton() {
  const coverHeight = useCoverHeight();

  return (
    <HeroCard media={<Skeleton height={coverHeight} radius={0} />}>
      <Row>
        <TextSkeleton />
      </Row>
      <Skeleton height={50} />
    </HeroCard>
  );
}

export function RouteHero({ route, onPress }) {
  const { t } = useTranslation('routes');
  const { formatDurationValue } = useFormatters();
  const coverHeight = useCoverHeight();
  const { shape, distanceAway } = useRouteFacts(route);

  const { distanceKm, elevationGainM, expectedPace, difficulty } = route;
  const statistics = [
    { quantity: 'distance', value: distanceKm },
    expectedPace
      ? { label: t('yourTime'), value: formatDurationValue(roundExpectedTimeS(expectedPace)) }
      : { quantity: 'elevation', value: elevationGainM },
    { label: t('difficulty'), value: t('difficultyOfFive', { difficulty }) },
  ].filter(statistic => statistic.value !== null);

  const cover = <RouteCover cover={route.cover} style={{ height: coverHeight }} />;
  return (
    <HeroCard media={cover} aria-label={route.name} onPress={onPress}>
      <Column gap="sm">
        <Column gap="none">
          <FactLine variant="secondary" facts={[route.regionLabel, shape, distanceAway]} />
          <RouteName name={route.name} variant="heading" />
        </Column>
        <StatisticRow statistics={statistics} />
      </Column>
    </HeroCard>
  );
}
