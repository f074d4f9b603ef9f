import { listUpcomingRides } from '../../repositories/rideSearchRepository.js';

const STEPS_KM = [3, 12, 40, 130, 400];

/** `searchRides` by nearness: it widens a circle around `search.origin` until that holds enough. */
export async function listNearestRides(database, search) {
  const { filters, cursor, rowCount } = search;
  const radiiKm = STEPS_KM.map(stepKm => (cursor?.sortValue ?? 0) + stepKm);
  for (const nearRadiusKm of radiiKm.filter(km => km < (filters.radiusKm ?? Infinity))) {
    const rides = await listUpcomingRides(database, {
      ...search,
      filters: { ...filters, nearRadiusKm },
    });
    if (rides.length === rowCount) {
      return rides;
    }
  }
  return listUpcomingRides(database, search);
}
