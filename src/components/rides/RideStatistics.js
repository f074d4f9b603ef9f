import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { StatisticRow } from '../StatisticRow';

export function RideStatistics({ ride, size }) {
  const { t } = useTranslation();
  const { formatPaceBandValue } = useFormatters();

  const paceBand = formatPaceBandValue(ride.paceMinKmh, ride.paceMaxKmh);
  const statistics = [
    { label: t('statistics.distance'), quantity: 'distance', value: ride.distanceKm },
    { label: t('statistics.pace'), quantity: 'speed', value: paceBand },
    { label: t('statistics.climb'), quantity: 'elevation', value: ride.elevationGainM },
  ];

  return <StatisticRow statistics={statistics} size={size} />;
}
