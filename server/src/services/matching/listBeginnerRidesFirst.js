import { listUpcomingRides } from '../../repositories/rideSearchRepository.js';

const SORT_VALUES = { beginners: 0, others: 1 };

/** `searchRides` for beginners: one search by date for their rides, and one for the others. */
export async function listBeginnerRidesFirst(database, search) {
  const { filters, cursor, rowCount } = search;
  const rides = [];
  for (const sortValue of Object.values(SORT_VALUES).filter(
    value => value >= (cursor?.sortValue ?? 0),
  )) {
    const groupRides = await listUpcomingRides(database, {
      ...search,
      sort: 'date',
      filters: { ...filters, welcomesBeginners: sortValue === SORT_VALUES.beginners },
      cursor: cursor?.sortValue === sortValue ? cursor : undefined,
      rowCount: rowCount - rides.length,
    });
    rides.push(...groupRides.map(ride => ({ ...ride, sortValue })));
  }
  return rides;
}
