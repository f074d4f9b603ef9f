import { omit } from 'es-toolkit';
import { HttpError } from '../../HttpError.js';
import { findFitnessProfile } from '../../repositories/fitnessProfileRepository.js';
import { findReachableRider, listCommonRides } from '../../repositories/riderRepository.js';
import { presentRider } from './presentRider.js';

const MAX_COMMON_RIDE_COUNT = 10;

export async function getRider(database, riderId, viewer) {
  const { userId } = viewer;
  const [row, commonRides, viewerFitness] = await Promise.all([
    findReachableRider(database, { userId, riderId }),
    listCommonRides(database, { userId, riderId, rowCount: MAX_COMMON_RIDE_COUNT }),
    findFitnessProfile(database, userId),
  ]);
  if (!row) {
    throw new HttpError(404, 'RIDER_NOT_FOUND');
  }
  return {
    ...presentRider(row, viewer),
    isViewer: riderId === userId,
    viewerPaceRange: viewerFitness?.paceRange ?? null,
    pointsEarnedTotal: row.pointsEarnedTotal,
    commonRideCount: commonRides[0]?.totalCount ?? 0,
    commonRides: commonRides.map(ride => omit(ride, ['totalCount'])),
  };
}
