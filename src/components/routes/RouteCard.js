import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Card } from '../Card';
import { Column } from '../Column';
import { FactLine } from '../FactLine';
import { Icon } from '../Icon';
import { RouteThumbnail } from '../RouteThumbnail';
import { Row } from '../Row';
import { roundExpectedTimeS } from './roundExpectedTimeS';
import { RouteName } from './RouteName';

/**
 * A saved or curated route in a list. `trailing` replaces the chevron, and `children` follow the
 * totals. Other props are those of Card.
 */
export function RouteCard({ route, trailing, children, ...cardProps }) {
  const { t } = useTranslation('routes');
  const { formatDistance, formatDuration, formatElevation } = useFormatters();
  const isCompact = useIsCompactWidth();

  const { expectedPace, elevationGainM, distanceFromRiderKm } = route;
  const captionFacts = [
    route.regionLabel,
    Number.isFinite(distanceFromRiderKm)
      ? t('distanceAway', { distance: formatDistance(distanceFromRiderKm, 0) })
      : t(`difficultyLevels.${route.difficulty}`),
  ];
  const totals = [
    formatDistance(route.distanceKm, route.distanceKm < 20 ? 1 : 0),
    expectedPace
      ? t('timeForYou', { duration: formatDuration(roundExpectedTimeS(expectedPace)) })
      : elevationGainM !== null && t('climbing', { elevation: formatElevation(elevationGainM) }),
  ];

  const chevron = !isCompact && <Icon icon={ChevronRight} size={18} color="textSecondary" />;
  return (
    <Card {...cardProps}>
      <Row gap="md">
        <RouteThumbnail polyline={route.thumbnailPolyline} isDashed={route.hasStraightLines} />
        <Column gap="xs" isFlexible>
          <FactLine variant="caption" facts={captionFacts} />
          <RouteName name={route.name} variant="cardTitle" />
          <FactLine variant="secondary" facts={totals} />
          {children}
        </Column>
        {trailing || chevron}
      </Row>
    </Card>
  );
}
