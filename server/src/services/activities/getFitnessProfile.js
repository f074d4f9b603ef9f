import { uniq } from 'es-toolkit';
import { getExclusionReason } from '../../domain/activityExclusion.js';
import { getSpeedBeforeBreakKmh } from '../../domain/fitnessProfile.js';
import {
  computePaceTrend,
  computeWeeklyDistances,
  getTrendStart,
} from '../../domain/fitnessTrends.js';
import { listActivitiesSince, listActivityRows } from '../../repositories/activityRepository.js';
import { findFitnessProfile } from '../../repositories/fitnessProfileRepository.js';

const EXCLUSION_SAMPLE_COUNT = 100;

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
    ...(profile ? presentProfile(profile) : EMPTY_PROFILE),
    exclusionReasons: profile ? [] : await listExclusionReasons(database, userId),
    speedBeforeBreakKmh: profile && getSpeedBeforeBreakKmh(profile),
    weeklyDistances: computeWeeklyDistances({ activities, now, timeZone }),
    paceTrend: computePaceTrend(activities),
  };
}

function presentProfile({ isClimbingKnown, ...profile }) {
  return { ...profile, typicalElevationM: isClimbingKnown ? profile.typicalElevationM : null };
}

export async function listExclusionReasons(database, userId) {
  const activities = await listActivityRows(database, { userId, rowCount: EXCLUSION_SAMPLE_COUNT });
  return uniq(activities.map(getExclusionReason).filter(Boolean));
}
