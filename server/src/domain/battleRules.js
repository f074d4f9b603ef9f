import { cumsum, sum } from 'd3-array';
import { round } from 'es-toolkit';
import moment from 'moment-timezone';
import { METRIC_GETTERS } from './activityMetrics.js';
import { getMonthKey } from './monthKey.js';

// Without rounding, floating-point error would decide 10.1 + 20.2 km against 30.3 km.
const VALUE_DECIMAL_COUNT = 3;

/** The winner takes both stakes. */
export const PRIZE_MULTIPLIER = 2;
/** Per winner, rival and month. Further wins pay the balance, and earn no leaderboard points. */
export const MAX_RANKED_WIN_COUNT = 3;
export const BATTLE_METRICS = ['distance', 'elevation', 'time'];
export const BATTLE_OUTCOMES = ['won', 'lost', 'tied', 'declined', 'cancelled', 'expired'];

export function listRiderIds(battle) {
  return [battle.creatorId, battle.opponentId];
}

/** A rider's rival is the other rider of the battle, whichever of the two created it. */
export function getRivalId(battle, userId) {
  return battle.creatorId === userId ? battle.opponentId : battle.creatorId;
}

export function getPrize(battle) {
  return PRIZE_MULTIPLIER * battle.stake;
}

/** `endAt` is exclusive: a battle that ends at midnight on the 1st belongs to the month before. */
export function getBattleMonth({ endAt, timeZone }) {
  return getMonthKey(endAt - 1, timeZone);
}

/** The instant at which a pending battle expires or an active one is settled. */
export function getDeadline(battle) {
  return battle.status === 'pending' ? battle.expiresAt : battle.endAt;
}

export function isBattleDue(battle, now) {
  return battle.closedAt === null && getDeadline(battle) <= now;
}

/** One of BATTLE_OUTCOMES as `userId` sees it, or null while the battle is open. */
export function getBattleOutcome({ status, winnerId, closedAt, expiresAt }, userId) {
  if (closedAt === null) {
    return null;
  }
  if (status !== 'finished') {
    return closedAt >= expiresAt ? 'expired' : status;
  }
  if (winnerId === null) {
    return 'tied';
  }
  return winnerId === userId ? 'won' : 'lost';
}

/** Calendar days from the battle's first day to `instant`; negative before that day. */
export function getDayIndex({ startAt, timeZone }, instant) {
  const [firstDate, date] = [startAt, instant].map(time =>
    moment.tz(time, timeZone).utc(true).startOf('day'),
  );
  return date.diff(firstDate, 'days');
}

/**
 * Limits each `movingTimeS` to the time left until `endAt`. Overlapping activities count one after
 * another, so that a total cannot exceed the length of the period.
 */
function clampMovingTimes(activities, endAt) {
  let remainingS = Infinity;
  return activities.map(activity => {
    remainingS = Math.min(remainingS, moment(endAt).diff(activity.startedAt, 'seconds'));
    const movingTimeS = Math.min(activity.movingTimeS, remainingS);
    remainingS -= movingTimeS;
    return { ...activity, movingTimeS };
  });
}

/** `activities` are one rider's, oldest first, and start within the battle's period. */
export function computeBattleProgress(battle, activities) {
  const getValue = METRIC_GETTERS[battle.metric];
  const isManual = activity => activity.source === 'manual';
  const roundValue = value => round(value, VALUE_DECIMAL_COUNT);

  const countedActivities = clampMovingTimes(
    activities.filter(activity => !(battle.isRecordedOnly && isManual(activity))),
    battle.endAt,
  );
  const dailyValues = Array(getDayIndex(battle, battle.endAt - 1) + 1).fill(0);
  for (const activity of countedActivities) {
    dailyValues[getDayIndex(battle, activity.startedAt)] += getValue(activity);
  }
  const dailyTotals = Array.from(cumsum(dailyValues), roundValue);
  return {
    value: dailyTotals.at(-1),
    manualValue: roundValue(sum(countedActivities.filter(isManual), getValue)),
    dailyTotals,
  };
}
