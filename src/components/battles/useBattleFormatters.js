import { useTranslation } from 'react-i18next';
import { moment } from '../../i18n/moment';
import { useFormatters } from '../../i18n/useFormatters';
import { isBattleUpcoming, isBattleVoid } from './battleStatus';

// A shorter time is displayed in hours or minutes, rounded down.
const MIN_DISPLAYED_DAY_COUNT = 2;

function getStandingKey(battle) {
  const { status, canDecline, ownValue, rivalValue, outcome } = battle;
  if (status === 'pending') {
    return canDecline ? 'invited' : 'waiting';
  }
  if (battle.isRivalHidden && !isBattleVoid(battle)) {
    return 'hidden';
  }
  if (outcome) {
    return outcome;
  }
  if (ownValue === rivalValue) {
    return ownValue === 0 ? 'noRides' : 'level';
  }
  return ownValue > rivalValue ? 'ahead' : 'behind';
}

export function useBattleFormatters() {
  const { t } = useTranslation('battles');
  const { formatDate, formatDateTime, formatDuration, formatMeasurement, formatShortDate } =
    useFormatters();

  function formatRivalName({ rivalName, isRivalHidden }) {
    return rivalName ?? t(isRivalHidden ? 'hiddenRider' : 'formerRider');
  }

  function formatAmount(metric, value) {
    return metric === 'time' ? formatDuration(value) : formatMeasurement(metric, value);
  }

  /** "You lead by 19.4 km". A margin that rounds to zero gets a text without a number. */
  function formatStanding(battle) {
    const margin = formatAmount(battle.metric, Math.abs(battle.ownValue - battle.rivalValue));
    return t(`standing.${getStandingKey(battle)}`, {
      margin: margin === formatAmount(battle.metric, 0) ? t('standing.tinyMargin') : margin,
    });
  }

  function formatTimeLeft(deadline) {
    const timeLeft = moment.duration(moment(deadline).diff(Date.now()));
    if (timeLeft.asDays() >= MIN_DISPLAYED_DAY_COUNT) {
      return t('timeLeft.days', { count: Math.round(timeLeft.asDays()) });
    }
    const unit = timeLeft.asHours() >= 1 ? 'hours' : 'minutes';
    return t(`timeLeft.${unit}`, { count: Math.max(1, Math.floor(timeLeft.as(unit))) });
  }

  /** The creator's whole days begin and end at other hours in another time zone. */
  function formatPeriod({ startAt, endAt, timeZone }) {
    const isInOtherZone = formatDateTime(endAt, timeZone) !== formatDateTime(endAt);
    if (isInOtherZone) {
      return t('timedPeriod', { start: formatDateTime(startAt), end: formatDateTime(endAt) });
    }
    const [start, end] = [startAt, endAt].map(instant => formatShortDate(instant, timeZone));
    return start === end ? start : t('period', { start, end });
  }

  /** The battle's next deadline or, once it is closed, the date of closing. */
  function formatTiming(battle) {
    if (battle.status === 'pending') {
      return t('timing.pending', { timeLeft: formatTimeLeft(battle.expiresAt) });
    }
    if (battle.status !== 'active') {
      return formatShortDate(battle.closedAt);
    }
    return isBattleUpcoming(battle)
      ? t('timing.upcoming', { date: formatDate(battle.startAt) })
      : t('timing.active', { timeLeft: formatTimeLeft(battle.endAt) });
  }

  return { formatAmount, formatPeriod, formatRivalName, formatStanding, formatTiming };
}
