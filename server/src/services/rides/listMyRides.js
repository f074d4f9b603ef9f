import { buildPage } from '../../domain/page.js';
import { listMyRideKeys } from '../../repositories/myRideRepository.js';
import { loadPaceEstimator } from '../activities/paceEstimators.js';
import { presentRidePage } from './presentRide.js';

export async function listMyRides(database, { user, query: { section, cursor, limit }, now }) {
  const [keys, estimatePace] = await Promise.all([
    listMyRideKeys(database, { userId: user.id, section, cursor, rowCount: limit + 1, now }),
    loadPaceEstimator(database, { userId: user.id, now }),
  ]);
  const page = buildPage(keys, { limit, getCursor: key => key });
  return presentRidePage(database, page, { user, estimatePace, now });
}
