import Check from 'lucide-react-native/icons/check';
import Spline from 'lucide-react-native/icons/spline';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useTranslation } from 'react-i18next';
import { ElevationProfile } from '../../components/charts/ElevationProfile';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { StatisticRow } from '../../components/StatisticRow';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';

export function RouteFacts({ route }) {
  const { t } = useTranslation('routes');
  const { formatElevation } = useFormatters();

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
          {isOverview && <StatusPill label={t('line.overview')} icon={Waypoints} tone="accent" />}
          {route.curated && !isOverview && (
            <StatusPill label={t('line.exact')} icon={Check} tone="success" />
          )}
          {hasStraightLines && (
            <StatusPill label={t('line.straight')} icon={Spline} tone="warning" />
          )}
        </Row>
        <Text variant="heading" role="heading">
          {route.name}
        </Text>
        {Boolean(guide?.tagline) && <Text color="textSecondary">{guide.tagline}</Text>}
      </Column>
      <StatisticRow statistics={statistics} />
      {elevationProfile && (
        <Column gap="xs">
          <ElevationProfile elevationsM={elevationProfile} height={64} />
          <Text variant="caption">
            {t('detail.elevationRange', {
              lowest: formatElevation(Math.min(...elevationProfile)),
              highest: formatElevation(Math.max(...elevationProfile)),
            })}
          </Text>
        </Column>
      )}
    </Column>
  );
}
