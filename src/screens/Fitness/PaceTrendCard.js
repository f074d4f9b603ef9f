import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components/charts/LineChart';
import { Text } from '../../components/Text';
import { moment } from '../../i18n/moment';
import { useFormatters } from '../../i18n/useFormatters';
import { interpolateMissingMonths } from './interpolateMissingMonths';
import { TrendCard } from './TrendCard';

const MAX_LABEL_COUNT = 6;

export function PaceTrendCard({ paceTrend }) {
  const { t } = useTranslation('activities');
  const { convertToDisplay, formatMonth, formatSpeed, language } = useFormatters();

  const latestEntry = paceTrend.at(-1);
  const months = interpolateMissingMonths(paceTrend);
  const values = months.map(entry => convertToDisplay('speed', entry.flatSpeedKmh));
  const monthsPerLabel = Math.ceil(months.length / MAX_LABEL_COUNT);
  const labels = months.map(({ month }, index) =>
    (months.length - 1 - index) % monthsPerLabel === 0
      ? moment(month, 'YYYY-MM').locale(language).format('MMM')
      : '',
  );
  const description = paceTrend
    .map(entry => `${formatMonth(entry.month)}: ${formatSpeed(entry.flatSpeedKmh)}`)
    .join(', ');

  return (
    <TrendCard
      title={t('fitness.paceTrend')}
      value={formatSpeed(latestEntry.flatSpeedKmh)}
      caption={t('fitness.paceTrendCaption', { month: formatMonth(latestEntry.month) })}
    >
      {paceTrend.length > 1 ? (
        <LineChart
          label={description}
          series={[{ values }]}
          labels={labels}
          minValue={Math.max(0, Math.floor(Math.min(...values)) - 1)}
          height={104}
        />
      ) : (
        <Text variant="secondary">{t('fitness.paceTrendPending')}</Text>
      )}
    </TrendCard>
  );
}
