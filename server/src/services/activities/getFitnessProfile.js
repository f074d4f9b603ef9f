import { getSpeedBeforeBreakKmh } from '../../domain/fitnessProfile.js';
import {
  computePaceTrend,
  computeWeeklyDistances,
  getTrendStart,
} from '../../domain/fitnessTrends.js';
import { listActivitiesSince } from '../../repositories/activityRepository.js';
import { findFitnessProfile } from '../../repositories/fitnessProfileRepository.js';

const EMPTY_PROFILE = {
  ftpProxySpeedKmh: null,
  typicalDistanceKm: null,
  typicalElevationM: null,
  preferredDays: [],
  preferredStartHour: null,
  ridesLast28d: 0,
  flatSpeedKmh: null,
  paceRange: null,
  updatedAt: null,
};

export async function getFitnessProfile(database, { user, now }) {
  const { id: userId, timeZone } = user;
  const profile = await findFitnessProfile(database, userId);
  const since = getTrendStart({ now, timeZone });
  const activities = await listActivitiesSince(database, { userId, since });
  return {
    ownerId: userId,
    ...(profile ?? EMPTY_PROFILE),
    speedBeforeBreakKmh: profile && getSpeedBeforeBreakKmh(profile),
    weeklyDistances: computeWeeklyDistances({ activities, now, timeZone }),
    paceTrend: computePaceTrend(activities),
  };
}
