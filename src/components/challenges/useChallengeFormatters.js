import { useTranslation } from 'react-i18next';
import { useCurrentMonth } from '../../data/useChallenges';
import { useFormatters } from '../../i18n/useFormatters';

const COVERAGE_RADIUS_M = 50;

/** Progress is rounded down and targets up, so an incomplete challenge never displays as complete. */
export function useChallengeFormatters() {
  const { t } = useTranslation('challenges');
  const currentMonth = useCurrentMonth();
  const formatters = useFormatters();

  function formatTarget({ kind, metric, target }) {
    return kind === 'route' ? `${Math.ceil(target)}%` : formatters.formatTarget(metric, target);
  }

  /** A value without its unit, except that a route's coverage has its percent sign. */
  function formatValue({ kind, metric }, value) {
    return kind === 'route'
      ? `${Math.floor(value)}%`
      : formatters.formatProgressValue(metric, value);
  }

  function formatAmount(challenge, value) {
    const text = formatValue(challenge, value);
    return challenge.kind === 'route' ? text : formatters.appendUnit(challenge.metric, text);
  }

  function formatCurrentValue(challenge) {
    const { kind, metric, target, progress } = challenge;
    if (!progress.completedAt) {
      return formatValue(challenge, progress.value);
    }
    // A completed 200 km would otherwise read "124.2 of 124.3 mi".
    const displayedTarget = kind === 'route' ? target : formatters.roundUpTarget(metric, target);
    return formatValue(challenge, Math.max(progress.value, displayedTarget));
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
      const remainder = formatters.roundUpTarget(metric, target) - progress.value;
      return t('status.remaining', { amount: formatters.formatTarget(metric, remainder) });
    }
    return t(progress.value > 0 ? 'status.bestRide' : 'status.notStarted');
  }

  return {
    formatTarget,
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
  };
}
