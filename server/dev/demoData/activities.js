import { range } from 'd3-array';
import { randomLcg, randomLogNormal } from 'd3-random';
import { round } from 'es-toolkit';
import moment from 'moment-timezone';
import { SECONDS_PER_HOUR } from '../../src/domain/units.js';
import { insertActivity } from '../../src/repositories/activityRepository.js';
import { buildActivity } from '../../src/services/activities/buildActivity.js';
import { refreshFitnessProfiles } from '../../src/services/activities/refreshFitnessProfiles.js';

const HISTORY_DAYS = 112;
const LONG_HISTORY_DAYS = 300;
const BREAK_DAYS = 152;
/** The regular test login's weekends in these last days are recordings; see recordedActivities.js. */
export const RECORDED_WEEKEND_DAYS = 42;

/** For each kind of rider, the probability of a ride on each weekday, from Sunday. */
const WEEKLY_PATTERNS = [
  [0.6, 0, 0, 0.5, 0, 0, 0.95],
  [0.9, 0, 0.3, 0, 0.2, 0, 0.5],
  [0.4, 0, 0, 0, 0.1, 0, 0.85],
  [0.7, 0.1, 0, 0.4, 0, 0.3, 0.7],
];

function listDayOffsets({ key }) {
  if (key === 'returning') {
    return range(BREAK_DAYS, LONG_HISTORY_DAYS);
  }
  return range(1, key === 'regular' ? LONG_HISTORY_DAYS : HISTORY_DAYS);
}

function createEntry({ rider, date, dayOffset, random }) {
  const drawFactor = spread => randomLogNormal.source(random)(0, spread)();
  const isLongRide = isWeekend(date);
  const distanceKm = rider.typicalDistanceKm * (isLongRide ? 1.08 : 0.55) * drawFactor(0.2);
  const elevationGainM = distanceKm * (isLongRide ? 7 : 3) * drawFactor(0.5);
  // Riders improve by about 1% a month, and 100 m of climbing costs them 2 flat km.
  const flatSpeedKmh = rider.flatSpeedKmh * (1 - dayOffset / 3000) * drawFactor(0.035);
  const movingHours = (distanceKm + elevationGainM / 50) / flatSpeedKmh;
  const startMinutes = (isLongRide ? 6.75 : 5.75) * 60 + Math.round(random() * 80);
  return {
    source: 'manual',
    startedAt: date.clone().add(startMinutes, 'minutes').toDate(),
    distanceKm: round(distanceKm, 1),
    movingTimeS: Math.round(movingHours * SECONDS_PER_HOUR),
    elevationGainM: Math.round(elevationGainM),
  };
}

function isWeekend(date) {
  return date.isoWeekday() >= 6;
}

function createHistory({ rider, riderIndex, now }) {
  const random = randomLcg((riderIndex + 1) / 100);
  const weeklyPattern = WEEKLY_PATTERNS[riderIndex % WEEKLY_PATTERNS.length];
  return listDayOffsets(rider).flatMap(dayOffset => {
    const date = moment.tz(now, rider.timeZone).subtract(dayOffset, 'days').startOf('day');
    const isRecorded =
      rider.key === 'regular' && dayOffset <= RECORDED_WEEKEND_DAYS && isWeekend(date);
    const isRidden = random() < weeklyPattern[date.day()];
    return isRidden && !isRecorded ? [createEntry({ rider, date, dayOffset, random })] : [];
  });
}

export async function seedActivities(transaction, { riders, now }) {
  const activeRiders = riders.filter(rider => rider.flatSpeedKmh !== null);
  for (const [riderIndex, rider] of activeRiders.entries()) {
    for (const input of createHistory({ rider, riderIndex, now })) {
      const savedAt = moment(input.startedAt).add(input.movingTimeS, 'seconds').toDate();
      await insertActivity(transaction, buildActivity({ user: rider, input, now: savedAt }));
    }
  }
  await refreshFitnessProfiles(transaction, { userIds: activeRiders.map(rider => rider.id), now });
}
