import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { HeroCard } from '../../../components/HeroCard';
import { RouteMap } from '../../../components/map/RouteMap';
import { ClimbEntry } from '../../../components/routeEditor/ClimbEntry';
import { RouteName } from '../../../components/routes/RouteName';
import { RouteThumbnail } from '../../../components/RouteThumbnail';
import { Row } from '../../../components/Row';
import { Statistic } from '../../../components/Statistic';
import { Text } from '../../../components/Text';
import { api } from '../../../data/api';
import { useWriteWithToast } from '../../../data/useWriteWithToast';
import { sizes, spacing } from '../../../theme/dimensions';
import { useIsCompactWidth } from '../../../theme/useIsCompactWidth';
import { FinishStatistic } from '../stops/FinishStatistic';

function ClimbStatistic({ route, size }) {
  const { t } = useTranslation();
  const [updateRoute] = useWriteWithToast(api.endpoints.updateRoute, { record: route });

  const climbM = route.elevationGainM;
  const statistic = (
    <Statistic label={t('statistics.climb')} quantity="elevation" value={climbM} size={size} />
  );
  if (!route.canEditClimbing) {
    return statistic;
  }
  return (
    <ClimbEntry
      line={route}
      climbM={climbM}
      onChange={elevationGainM => updateRoute({ id: route.id, body: { elevationGainM } })}
    >
      {statistic}
    </ClimbEntry>
  );
}

export function StoredRouteCard({ route, wizard }) {
  const { t } = useTranslation('routes');
  const isCompact = useIsCompactWidth();

  const size = isCompact ? 'compact' : 'small';

  const map = (
    <RouteMap
      polyline={route.polyline}
      straightRanges={route.straightRanges}
      distanceKm={route.distanceKm}
      stops={wizard.areStopsOutdated ? undefined : wizard.values.stops}
      padding={spacing.xl}
      style={{ height: sizes.compactHeroMap }}
    />
  );
  return (
    <HeroCard media={map}>
      <Column>
        <Row gap="md">
          {route.cover && <RouteThumbnail cover={route.cover} size={sizes.touchTarget} />}
          <Column gap="none" isFlexible>
            <RouteName name={route.name} variant="cardTitle" numberOfLines={2} />
            <Text variant="secondary">{t(`shapes.${route.shape}`)}</Text>
          </Column>
        </Row>
        <Row align="flex-start" justify="space-between">
          <Statistic
            label={t('common:statistics.distance')}
            quantity="distance"
            value={route.distanceKm}
            size={size}
          />
          <ClimbStatistic route={route} size={size} />
          <FinishStatistic route={route} wizard={wizard} size={size} />
        </Row>
      </Column>
    </HeroCard>
  );
}
