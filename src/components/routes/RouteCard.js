import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Card } from '../Card';
import { Column } from '../Column';
import { FactLine } from '../FactLine';
import { Icon } from '../Icon';
import { RouteThumbnail } from '../RouteThumbnail';
import { Row } from '../Row';
import { RouteName } from './RouteName';
import { useRouteFacts } from './useRouteFacts';

/**
 * A saved or curated route in a list. `trailing` replaces the chevron, and `children` follow the
 * totals. Other props are those of Card.
 */
export function RouteCard({ route, trailing, children, ...cardProps }) {
  const { t } = useTranslation('routes');
  const isCompact = useIsCompactWidth();
  const { shape, distance, duration, climbing, distanceAway } = useRouteFacts(route);

  const captionFacts = [
    route.regionLabel,
    shape,
    distanceAway || t(`difficultyLevels.${route.difficulty}`),
  ];
  const totals = [distance, duration ? t('timeForYou', { duration }) : climbing];

  const chevron = !isCompact && <Icon icon={ChevronRight} size={18} color="textSecondary" />;
  return (
    <Card {...cardProps}>
      <Row gap="md">
        <RouteThumbnail
          cover={route.cover}
          polyline={route.thumbnailPolyline}
          isDashed={route.hasStraightLines}
        />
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
