import { z } from 'zod';
import { createNumberSchema } from '../../components/form/fieldSchemas';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { i18n } from '../../i18n/i18n';
import { moment } from '../../i18n/moment';

const DEFAULT_STAKE = 10;
const DEFAULT_DAY_COUNT = 7;
const ISO_SATURDAY = 6;
const ISO_SUNDAY = 7;

/** Whole days, from the start of the first to the end of the last. */
function buildPeriod(firstDay, lastDay) {
  return {
    startAt: firstDay.clone().startOf('day').toISOString(),
    endAt: lastDay.clone().endOf('day').toISOString(),
  };
}

function buildPeriodFromToday(dayCount, timeZone) {
  const today = moment.tz(timeZone);
  return buildPeriod(today, today.clone().add(dayCount - 1, 'days'));
}

export function expandToWholeDays({ startAt, endAt }, timeZone) {
  return buildPeriod(moment.tz(startAt, timeZone), moment.tz(endAt, timeZone));
}

export function buildPeriodPresets(timeZone) {
  const today = moment.tz(timeZone);
  const saturday = today.clone().isoWeekday(ISO_SATURDAY);
  return {
    today: buildPeriodFromToday(1, timeZone),
    weekend: buildPeriod(moment.max(today, saturday), today.clone().isoWeekday(ISO_SUNDAY)),
    week: buildPeriodFromToday(7, timeZone),
    month: buildPeriodFromToday(30, timeZone),
  };
}

export function createStakeSchema(balance) {
  const { minimum } = FIELD_LIMITS.createBattle.stake;
  return createNumberSchema({ minimum, maximum: balance, isInteger: true });
}

/** Turns the form's values into the body of `POST /v1/battles`. */
export function createBattleSchema({ balance, timeZone }) {
  return z
    .object({
      opponentId: z.string().min(1, i18n.t('battles:new.chooseFriend')),
      metric: z.string(),
      startAt: z.string(),
      endAt: z.string(),
      stake: createStakeSchema(balance),
      isRecordedOnly: z.boolean(),
    })
    .transform(values => ({ ...values, ...expandToWholeDays(values, timeZone) }));
}

/** A rematch repeats the terms of `previousBattle` from today. */
export function createDefaultValues({ opponentId, previousBattle, balance, timeZone }) {
  const {
    metric = 'distance',
    stake = DEFAULT_STAKE,
    dayCount = DEFAULT_DAY_COUNT,
    isRecordedOnly = false,
  } = previousBattle ?? {};
  return {
    opponentId: opponentId ?? '',
    metric,
    ...buildPeriodFromToday(dayCount, timeZone),
    stake: String(Math.min(stake, balance)),
    isRecordedOnly,
  };
}
