import Mountain from 'lucide-react-native/icons/mountain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { HexagonBadge } from '../../components/HexagonBadge';
import { Row } from '../../components/Row';
import { StatisticRow } from '../../components/StatisticRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';

const INITIAL_CLIMB_COUNT = 3;

function formatMinuteRange({ minS, maxS }) {
  return `${Math.max(1, Math.floor(minS / 60))}–${Math.max(2, Math.ceil(maxS / 60))}`;
}

function ClimbCard({ climb, number }) {
  const { t } = useTranslation('routes');
  const { formatDistance, formatElevation, formatNumber } = useFormatters();

  const { expectedTime } = climb;
  const statistics = [
    { label: t('climbs.length'), quantity: 'distance', value: climb.lengthKm },
    { label: t('climbs.average'), value: `${formatNumber(climb.gradientPercent, 1)}%` },
    expectedTime
      ? { label: t('climbs.yourMinutes'), value: formatMinuteRange(expectedTime) }
      : { quantity: 'elevation', value: climb.gainM },
  ];

  return (
    <Card>
      <Row>
        <HexagonBadge icon={Mountain} size={32} />
        <Column isFlexible>
          <Text variant="cardTitle" role="heading">
            {t('climbs.title', { number, distance: formatDistance(climb.startKm) })}
          </Text>
        </Column>
        {expectedTime && <Text variant="secondary">{`+${formatElevation(climb.gainM)}`}</Text>}
      </Row>
      <StatisticRow statistics={statistics} />
    </Card>
  );
}

/** In riding order. Until it is expanded, it holds only the climbs with the most gain. */
export function ClimbList({ climbs }) {
  const { t } = useTranslation('routes');
  const [isExpanded, setIsExpanded] = useState(false);

  const shownClimbs = isExpanded
    ? climbs
    : [...climbs].sort((first, second) => second.gainM - first.gainM).slice(0, INITIAL_CLIMB_COUNT);

  return (
    <>
      {climbs.map(
        (climb, index) =>
          shownClimbs.includes(climb) && <ClimbCard key={index} climb={climb} number={index + 1} />,
      )}
      {shownClimbs.length < climbs.length && (
        <Button
          label={t('climbs.showAll', { climbCount: climbs.length })}
          variant="ghost"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
