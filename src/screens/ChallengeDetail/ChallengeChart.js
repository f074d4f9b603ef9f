import { useTranslation } from 'react-i18next';
import { useChallengeFormatters } from '../../components/challenges/useChallengeFormatters';
import { BarChart } from '../../components/charts/BarChart';
import { ChartCard } from '../../components/charts/ChartCard';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import { useFormatters } from '../../i18n/useFormatters';
import { listCumulativeTotals, listDailyMaximums } from './dailyValues';

const LABEL_INTERVAL_DAYS = 7;

function formatDayLabel(dayIndex) {
  return dayIndex % LABEL_INTERVAL_DAYS === 0 ? String(dayIndex + 1) : '';
}

function RallyChart({ challenge, ...chartProps }) {
  const { t } = useTranslation('challenges');
  const { convertToDisplay } = useFormatters();

  const { metric, target, daysLeft } = challenge;
  const totals = listCumulativeTotals(challenge).map(total => convertToDisplay(metric, total));
  const dailyTarget = convertToDisplay(metric, target) / totals.length;
  const targetSeries = {
    name: t('detail.evenPace'),
    color: 'success',
    isDashed: true,
    values: totals.map((_, dayIndex) => dailyTarget * (dayIndex + 1)),
  };
  const riderSeries = {
    name: t('detail.you'),
    color: 'accent',
    values: totals.slice(0, totals.length - (daysLeft ?? 0)),
  };

  return (
    <>
      <LineChart
        series={[targetSeries, riderSeries]}
        labels={totals.map((_, dayIndex) => formatDayLabel(dayIndex))}
        {...chartProps}
      />
      <ChartLegend entries={[riderSeries, targetSeries]} />
    </>
  );
}

function SprintChart({ challenge, ...chartProps }) {
  const { t } = useTranslation('challenges');
  const { convertToDisplay } = useFormatters();

  const maximums = listDailyMaximums(challenge);
  const bestValue = Math.max(...maximums);
  const bars = maximums.map((value, dayIndex) => ({
    value: convertToDisplay(challenge.metric, value),
    label: formatDayLabel(dayIndex),
    isMuted: value < bestValue,
  }));
  const legendEntries = [
    { name: t('detail.bestRide'), color: 'accent' },
    { name: t('form.target'), color: 'success', isDashed: true },
  ];

  return (
    <>
      <BarChart
        bars={bars}
        hasValueAxis
        targetValue={convertToDisplay(challenge.metric, challenge.target)}
        {...chartProps}
      />
      <ChartLegend entries={legendEntries} />
    </>
  );
}

export function ChallengeChart({ challenge }) {
  const { t } = useTranslation('challenges');
  const { formatMonth } = useFormatters();
  const { formatProgress } = useChallengeFormatters();

  const Chart = challenge.kind === 'rally' ? RallyChart : SprintChart;
  const title = t('detail.dayByDay', { month: formatMonth(challenge.month) });

  return (
    <ChartCard title={title} quantity={challenge.metric}>
      <Chart challenge={challenge} height={112} label={`${title}: ${formatProgress(challenge)}`} />
    </ChartCard>
  );
}
