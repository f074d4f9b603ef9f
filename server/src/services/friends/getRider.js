import { omit } from 'es-toolkit';
import { getMonthKey } from '../../domain/monthKey.js';
import { requireRecord } from '../../HttpError.js';
import { findFitnessProfile } from '../../repositories/fitnessProfileRepository.js';
import { findReachableRider, listCommonRides } from '../../repositories/riderRepository.js';
import { listNextRides } from '../rides/listNextRides.js';
import { getOrganiserRecord } from '../rides/organiserRecord.js';
import { presentRider } from './presentRider.js';

const MAX_COMMON_RIDE_COUNT = 10;
const MAX_NEXT_RIDE_COUNT = 3;

export async function getRider(database, { riderId, user, language, now }) {
  const userId = user.id;
  const [row, commonRides, viewerFitness, organiserRecord, nextRides] = await Promise.all([
    findReachableRider(database, { userId, riderId }),
    listCommonRides(database, { userId, riderId, rowCount: MAX_COMMON_RIDE_COUNT }),
    findFitnessProfile(database, userId),
    getOrganiserRecord(database, { organiserId: riderId, now }),
    listNextRides(database, { organiserId: riderId, user, rowCount: MAX_NEXT_RIDE_COUNT, now }),
  ]);
  requireRecord(row, 'RIDER_NOT_FOUND');
  return {
    ...presentRider(row, { userId, language, now }),
    introduction: row.introduction,
    memberSince: getMonthKey(row.createdAt, row.timeZone),
    organiserRecord,
    nextRides,
    isViewer: riderId === userId,
    viewerPaceRange: viewerFitness?.paceRange ?? null,
    pointsEarnedTotal: row.pointsEarnedTotal,
    commonRideCount: commonRides[0]?.totalCount ?? 0,
    commonRides: commonRides.map(ride => omit(ride, ['totalCount'])),
  };
}
