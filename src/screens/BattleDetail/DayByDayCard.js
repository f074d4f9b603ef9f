import { useTranslation } from 'react-i18next';
import { useBattleFormatters } from '../../components/battles/useBattleFormatters';
import { ChartCard } from '../../components/charts/ChartCard';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import { moment } from '../../i18n/moment';
import { useFormatters } from '../../i18n/useFormatters';

const DAYS_PER_WEEK = 7;
const DATE_LABEL_COUNT = 4;

/** Weekdays for a battle of up to a week; otherwise a few evenly spaced dates. */
function listDayLabels({ startAt, timeZone, dayCount }, formatters) {
  const { formatDayAndMonth, formatShortWeekday, getDateKey } = formatters;
  const labelInterval = Math.ceil(dayCount / DATE_LABEL_COUNT);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    // A day in the creator's zone takes the name of the reader's day that contains its noon.
    const noon = moment.tz(startAt, timeZone).add(dayIndex, 'days').hour(12).valueOf();
    if (dayCount <= DAYS_PER_WEEK) {
      return formatShortWeekday(moment(getDateKey(noon)).day());
    }
    return dayIndex % labelInterval === 0 ? formatDayAndMonth(noon) : '';
  });
}

export function DayByDayCard({ battle }) {
  const { t } = useTranslation('battles');
  const formatters = useFormatters();
  const { formatAmount, formatRivalName } = useBattleFormatters();

  const { metric } = battle;
  const sides = [
    { name: t('you'), color: 'accent', totals: battle.ownDailyTotals },
    { name: formatRivalName(battle), color: 'opponent', totals: battle.rivalDailyTotals },
  ];
  // Reversed, so that the rider's own line is drawn on top.
  const series = sides
    .map(({ color, totals }) => ({
      color,
      values: totals.map(total => formatters.convertToDisplay(metric, total)),
    }))
    .reverse();
  const description = sides
    .map(({ name, totals }) =>
      [name, ...totals.map(total => formatAmount(metric, total))].join(', '),
    )
    .join('. ');

  return (
    <ChartCard title={t('detail.dayByDay')} quantity={metric}>
      <LineChart
        series={series}
        labels={listDayLabels(battle, formatters)}
        height={112}
        label={description}
      />
      <ChartLegend entries={sides} />
    </ChartCard>
  );
}
