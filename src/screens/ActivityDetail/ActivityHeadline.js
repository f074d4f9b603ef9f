import { useTranslation } from 'react-i18next';
import { ElevationProfile } from '../../components/charts/ElevationProfile';
import { Column } from '../../components/Column';
import { StatisticRow } from '../../components/StatisticRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { getTitleKey } from './getTitleKey';

export function ActivityHeadline({ activity }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  const statistics = [
    { quantity: 'distance', value: activity.distanceKm },
    { quantity: 'speed', value: activity.avgSpeedKmh },
    { quantity: 'elevation', value: activity.isClimbingKnown ? activity.elevationGainM : null },
  ];

  return (
    <Column>
      <Column gap="none">
        <Text variant="caption">{formatDateTime(activity.startedAt, activity.timeZone)}</Text>
        <Text variant="heading" role="heading">
          {t(getTitleKey(activity))}
        </Text>
      </Column>
      <StatisticRow statistics={statistics} />
      {activity.elevationProfile && <ElevationProfile line={activity} />}
    </Column>
  );
}
