import { useTranslation } from 'react-i18next';
import { useCurrentMonth } from '../../data/useChallenges';
import { useProfile } from '../../data/useSession';
import { useFormatters } from '../../i18n/useFormatters';

const COVERAGE_RADIUS_M = 50;
const SECONDS_PER_MINUTE = 60;

/** Progress is rounded down and targets up, so an incomplete challenge never displays as complete. */
export function useChallengeFormatters() {
  const { t } = useTranslation('challenges');
  const currentMonth = useCurrentMonth();
  const { timeZone } = useProfile();
  const formatters = useFormatters();

  /** In the API's unit. A time is displayed in whole minutes. */
  function roundUpTarget(metric, target) {
    return metric === 'time'
      ? Math.ceil(target / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE
      : formatters.roundUpTarget(metric, target);
  }

  /** A percentage or a time has its unit; any other value has none. */
  function formatValue({ kind, metric }, value) {
    if (kind === 'route') {
      return `${Math.floor(value)}%`;
    }
    return metric === 'time'
      ? formatters.formatDuration(value - (value % SECONDS_PER_MINUTE))
      : formatters.formatProgressValue(metric, value);
  }

  function formatAmount(challenge, value) {
    const text = formatValue(challenge, value);
    const hasUnit = challenge.kind === 'route' || challenge.metric === 'time';
    return hasUnit ? text : formatters.appendUnit(challenge.metric, text);
  }

  function formatTarget(challenge) {
    return formatAmount(challenge, roundUpTarget(challenge.metric, challenge.target));
  }

  function formatMedalTarget({ metric, target }) {
    const roundedTarget = roundUpTarget(metric, target);
    const count = formatters.convertToDisplay(metric, roundedTarget);
    if (metric === 'time') {
      const value = Number.isInteger(count) ? count : formatters.formatDurationValue(roundedTarget);
      return { value: String(value), unit: t('medal.hours', { count }) };
    }
    const unit = metric === 'rides' ? t('medal.rides', { count }) : formatters.getUnitLabel(metric);
    return { value: formatters.formatTargetValue(metric, target), unit: unit.toUpperCase() };
  }

  function formatCurrentValue(challenge) {
    const { metric, target, progress } = challenge;
    // 200 of 200 km would otherwise read "124.2 of 124.3 mi".
    const minValue = progress.value >= target ? roundUpTarget(metric, target) : 0;
    return formatValue(challenge, Math.max(progress.value, minValue));
  }

  function formatGoal(challenge) {
    const { kind, metric, month, target, routeName } = challenge;
    return t(kind === 'route' ? 'goals.route' : `goals.${kind}.${metric}`, {
      target: formatTarget(challenge),
      count: target,
      routeName: routeName === challenge.title ? t('goals.thisRoute') : routeName,
      period:
        month === currentMonth
          ? t('goals.thisMonth')
          : t('goals.inMonth', { month: formatters.formatMonth(month) }),
    });
  }

  function formatStatus(challenge) {
    const { kind, metric, target, progress } = challenge;
    if (progress.completedAt) {
      return t('status.completed', { date: formatters.formatShortDate(progress.completedAt) });
    }
    if (kind === 'rally') {
      // Measured from the displayed target, so that the three displayed figures add up.
      const remainder = roundUpTarget(metric, target) - progress.value;
      return t('status.remaining', { amount: formatTarget({ ...challenge, target: remainder }) });
    }
    return t(progress.value > 0 ? 'status.bestRide' : 'status.notStarted');
  }

  return {
    formatTarget,
    formatMedalTarget,
    formatAmount,
    formatCurrentValue,
    formatGoal,
    formatStatus,
    formatProgress: challenge =>
      t(challenge.kind === 'route' ? 'coverage' : 'progress', {
        value: formatCurrentValue(challenge),
        target: formatTarget(challenge),
      }),
    formatRule: kind =>
      t(`kinds.${kind}.rule`, { radius: formatters.formatElevation(COVERAGE_RADIUS_M) }),
    formatDaysLeft: count => t(count === 0 ? 'lastDay' : 'daysLeft', { count }),
    formatLastEntryDate: ({ closesAt }) =>
      formatters.formatShortDate(Date.parse(closesAt) - 1, timeZone),
  };
}
