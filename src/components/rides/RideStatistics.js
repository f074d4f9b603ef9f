import { useFormatters } from '../../i18n/useFormatters';
import { StatisticRow } from '../StatisticRow';

export function RideStatistics({ ride, size }) {
  const { formatPaceBandValue } = useFormatters();

  const paceBand = formatPaceBandValue(ride.paceMinKmh, ride.paceMaxKmh);
  const statistics = [
    { quantity: 'distance', value: ride.distanceKm },
    { quantity: 'speed', value: paceBand },
    { quantity: 'elevation', value: ride.elevationGainM },
  ];

  return <StatisticRow statistics={statistics} size={size} />;
}
