import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/charts/BarChart';
import { moment } from '../../i18n/moment';
import { useFormatters } from '../../i18n/useFormatters';
import { TrendCard } from './TrendCard';

const WEEKS_PER_LABEL = 3;

export function WeeklyDistanceCard({ weeklyDistances }) {
  const { t } = useTranslation('activities');
  const { convertToDisplay, formatDistance, language } = useFormatters();

  const totalKm = weeklyDistances.reduce((sum, week) => sum + week.distanceKm, 0);
  const formatWeek = week =>
    moment(week.startDate).locale(language).format(t('fitness.weekFormat'));
  const bars = weeklyDistances.map((week, index) => ({
    value: convertToDisplay('distance', week.distanceKm),
    label: index % WEEKS_PER_LABEL === 1 ? formatWeek(week) : '',
  }));
  const description = weeklyDistances
    .map(week => `${formatWeek(week)}: ${formatDistance(week.distanceKm, 0)}`)
    .join(', ');

  return (
    <TrendCard
      title={t('fitness.weeklyDistance')}
      value={formatDistance(totalKm / weeklyDistances.length, 0)}
      caption={t(totalKm > 0 ? 'fitness.weeklyAverage' : 'fitness.noRecentWeeks', {
        weekCount: weeklyDistances.length,
      })}
    >
      {totalKm > 0 && <BarChart label={description} bars={bars} height={104} hasValueAxis />}
    </TrendCard>
  );
}
