import { buildPage } from '../../domain/page.js';
import { getExpectedEndAt } from '../../domain/rideSchedule.js';
import { listMyRideKeys } from '../../repositories/myRideRepository.js';
import { presentRidePage } from './presentRide.js';

export async function listMyRides(database, { viewer, query: { section, cursor, limit } }) {
  const { user, ownRides, now } = viewer;
  const keys = await listMyRideKeys(database, {
    userId: user.id,
    section,
    endedRideIds: ownRides.filter(ride => getExpectedEndAt(ride) <= now).map(ride => ride.id),
    cursor,
    rowCount: limit + 1,
    now,
  });
  return presentRidePage(database, buildPage(keys, { limit, getCursor: key => key }), viewer);
}
