import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { FactLine } from '../../components/FactLine';
import { hasStraightLegs } from '../../components/routes/RouteLineNotice';
import { RouteLinePill } from '../../components/routes/RouteLinePill';
import { RouteName } from '../../components/routes/RouteName';
import { Row } from '../../components/Row';
import { StatisticRow } from '../../components/StatisticRow';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

export function RouteFacts({ route }) {
  const { t } = useTranslation('routes');
  const { formatShortDate } = useFormatters();
  const isCompact = useIsCompactWidth();

  const { guide, difficulty, isOverview } = route;
  const captionFacts = [
    route.canEdit ? t('detail.yourRoute') : guide?.regionLabel,
    t(`shapes.${route.shape}`),
  ];
  const statistics = [
    { quantity: 'distance', value: route.distanceKm },
    { quantity: 'elevation', value: route.elevationGainM },
    { label: t('difficulty'), value: t('difficultyOfFive', { difficulty }) },
  ];

  return (
    <Column>
      <Column gap="xs">
        <Row>
          <Column isFlexible>
            <FactLine variant="caption" facts={captionFacts} />
          </Column>
          {isOverview && <RouteLinePill kind="overview" />}
          {route.curated && !isOverview && <RouteLinePill kind="exact" />}
          {hasStraightLegs(route) && <RouteLinePill kind="straight" />}
        </Row>
        <RouteName
          name={route.name}
          variant={isCompact ? 'subheading' : 'heading'}
          role="heading"
        />
        {Boolean(guide?.tagline) && <Text variant="secondary">{guide.tagline}</Text>}
      </Column>
      {guide?.checkedAt && (
        <StatusPill
          icon={BadgeCheck}
          tone="success"
          label={t('detail.checked', { date: formatShortDate(guide.checkedAt) })}
        />
      )}
      <StatisticRow statistics={statistics} />
    </Column>
  );
}
