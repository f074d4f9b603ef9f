import { useTranslation } from 'react-i18next';
import { ElevationProfile } from '../../components/charts/ElevationProfile';
import { Column } from '../../components/Column';
import { RouteLinePill } from '../../components/routes/RouteLinePill';
import { RouteName } from '../../components/routes/RouteName';
import { Row } from '../../components/Row';
import { StatisticRow } from '../../components/StatisticRow';
import { Text } from '../../components/Text';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

export function RouteFacts({ route }) {
  const { t } = useTranslation('routes');
  const isCompact = useIsCompactWidth();

  const { guide, difficulty, elevationProfile, isOverview, hasStraightLines } = route;
  const caption = route.canEdit ? t('detail.yourRoute') : guide?.regionLabel;
  const statistics = [
    { label: t('common:statistics.distance'), quantity: 'distance', value: route.distanceKm },
    { label: t('common:statistics.climb'), quantity: 'elevation', value: route.elevationGainM },
    { label: t('difficulty'), value: t('difficultyOfFive', { difficulty }) },
  ];

  return (
    <Column>
      <Column gap="xs">
        <Row>
          <Column isFlexible>
            <Text variant="caption">{caption}</Text>
          </Column>
          {isOverview && <RouteLinePill kind="overview" />}
          {route.curated && !isOverview && <RouteLinePill kind="exact" />}
          {hasStraightLines && <RouteLinePill kind="straight" />}
        </Row>
        <RouteName
          name={route.name}
          variant={isCompact ? 'subheading' : 'heading'}
          role="heading"
        />
        {Boolean(guide?.tagline) && <Text variant="secondary">{guide.tagline}</Text>}
      </Column>
      <StatisticRow statistics={statistics} />
      {elevationProfile && <ElevationProfile line={route} />}
    </Column>
  );
}
