import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { HeroCard } from '../../../components/HeroCard';
import { RouteMap } from '../../../components/map/RouteMap';
import { ClimbStatistic } from '../../../components/routeEditor/ClimbStatistic';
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

export function StoredRouteCard({ route, wizard }) {
  const { t } = useTranslation('routes');
  const isCompact = useIsCompactWidth();

  const [updateRoute] = useWriteWithToast(api.endpoints.updateRoute, { record: route });
  const saveClimb = elevationGainM => updateRoute({ id: route.id, body: { elevationGainM } });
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
          <Statistic quantity="distance" value={route.distanceKm} size={size} />
          <ClimbStatistic
            line={route}
            climbM={route.elevationGainM}
            size={size}
            onChange={route.canEditClimbing ? saveClimb : undefined}
          />
          <FinishStatistic route={route} wizard={wizard} size={size} />
        </Row>
      </Column>
    </HeroCard>
  );
}
