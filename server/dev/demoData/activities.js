import { range, sort } from 'd3-array';
import { randomLcg, randomLogNormal } from 'd3-random';
import { round } from 'es-toolkit';
import moment from 'moment-timezone';
import { computeFlatSpeedKmh } from '../../src/domain/paceForecast.js';
import { SECONDS_PER_HOUR } from '../../src/domain/units.js';
import { insertActivity } from '../../src/repositories/activityRepository.js';
import { newActivitySchema } from '../../src/schemas/activitySchemas.js';
import { buildActivity } from '../../src/services/activities/buildActivity.js';
import { refreshFitnessProfiles } from '../../src/services/activities/refreshFitnessProfiles.js';
import { buildDemoRecording } from './demoRecordings.js';
import { DEMO_ROUTES } from './demoRoutes.js';

const HISTORY_DAYS = 112;
const LONG_HISTORY_DAYS = 300;
const BREAK_DAYS = 152;
/** The regular test login's rides of these last days are recordings, with tracks. */
const RECORDED_DAYS = 60;
const EBIKE_RIDE_AGE_DAYS = 64;
const ROUTE_CANDIDATE_COUNT = 3;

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
  const isLongRide = date.isoWeekday() >= 6;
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

function convertToRecording({ rider, entry, random }) {
  const routes = sort(
    DEMO_ROUTES.filter(route => route.region === rider.region),
    route =>
      Math.abs(route.distanceKm - entry.distanceKm) +
      Math.abs(route.elevationGainM - entry.elevationGainM) / 20,
  );
  const recording = buildDemoRecording({
    route: routes[Math.floor(random() * ROUTE_CANDIDATE_COUNT)],
    startedAt: entry.startedAt,
    flatSpeedKmh: computeFlatSpeedKmh(entry),
  });
  return newActivitySchema.parse(recording);
}

/** Shows an activity that is left out of matching. */
function createEbikeRide({ rider, now }) {
  const recording = buildDemoRecording({
    route: DEMO_ROUTES.find(route => route.region === rider.region),
    startedAt: moment
      .tz(now, rider.timeZone)
      .subtract(EBIKE_RIDE_AGE_DAYS, 'days')
      .hour(15)
      .toDate(),
    flatSpeedKmh: rider.flatSpeedKmh,
  });
  return newActivitySchema.parse({ ...recording, rideType: 'ebike' });
}

function createHistory({ rider, riderIndex, now }) {
  const random = randomLcg((riderIndex + 1) / 100);
  const weeklyPattern = WEEKLY_PATTERNS[riderIndex % WEEKLY_PATTERNS.length];
  const inputs = listDayOffsets(rider).flatMap(dayOffset => {
    const date = moment.tz(now, rider.timeZone).subtract(dayOffset, 'days').startOf('day');
    if (random() >= weeklyPattern[date.day()]) {
      return [];
    }
    const entry = createEntry({ rider, date, dayOffset, random });
    const isRecorded = rider.key === 'regular' && dayOffset <= RECORDED_DAYS;
    return isRecorded ? convertToRecording({ rider, entry, random }) : entry;
  });
  return rider.key === 'regular' ? [...inputs, createEbikeRide({ rider, now })] : inputs;
}

export async function seedActivities(transaction, { riders, now }) {
  const activeRiders = riders.filter(rider => rider.flatSpeedKmh !== null);
  for (const [riderIndex, rider] of activeRiders.entries()) {
    for (const input of createHistory({ rider, riderIndex, now })) {
      const activity = buildActivity({ user: rider, input, now });
      await insertActivity(transaction, { ...activity, createdAt: activity.endedAt });
    }
  }
  await refreshFitnessProfiles(transaction, { userIds: activeRiders.map(rider => rider.id), now });
}
