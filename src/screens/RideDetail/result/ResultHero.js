import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { HeroCard } from '../../../components/HeroCard';
import { StatisticRow } from '../../../components/StatisticRow';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../i18n/joinFacts';
import { useFormatters } from '../../../i18n/useFormatters';

export function ResultHero({ ride, result: { activity, expectedPace, comparison } }) {
  const { t } = useTranslation('rideDay');
  const navigation = useNavigation();
  const { formatDate, formatValue } = useFormatters();

  const statistics = [
    { quantity: 'distance', value: activity.distanceKm },
    { quantity: 'speed', value: activity.avgSpeedKmh },
    expectedPace && {
      label: t('result.expected'),
      value: formatValue('speed', expectedPace.speedKmh),
    },
  ];

  return (
    <HeroCard onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}>
      <Column gap="none">
        <Text variant="secondary">
          {joinFacts([t('result.caption'), formatDate(ride.startAt, ride.timeZone)])}
        </Text>
        <Text variant="heading">{t('result.headline', { context: comparison })}</Text>
      </Column>
      <StatisticRow statistics={statistics.filter(Boolean)} />
    </HeroCard>
  );
}
