import { pick, round } from 'es-toolkit';
import { listScoreRanges } from '../../domain/fitBounds.js';
import { buildPage } from '../../domain/page.js';
import { listUpcomingRides } from '../../repositories/rideSearchRepository.js';
import { generateRings } from './generateRings.js';

// A row's `sortValue` is the index of its partition.
const BEGINNER_PARTITIONS = [{ welcomesBeginners: true }, { welcomesBeginners: false }];

/** Completes `fields` to a `RideSearch` with the values of a `Viewer`. */
export function buildSearch({ user, fitness, origin, now }, fields) {
  return { userId: user.id, units: user.units, fitness, origin, now, ...fields };
}

/** The search for the nearest ride that `search` would find without its radius and bounds. */
export function buildNearestRideSearch(search) {
  const filters = { ...search.filters, radiusKm: null, bounds: null };
  return { ...search, filters, sort: 'nearest', rowCount: 1 };
}

/** Takes the rows of a search by nearness. Null when there is none. */
export function getNearestDistanceKm([nearestRide]) {
  return nearestRide ? round(nearestRide.sortValue, 1) : null;
}

/** Resolves to the first `search.rowCount` rows of `generateRides`. */
export async function searchRides(database, search) {
  const rides = [];
  for await (const ride of generateRides(database, search)) {
    rides.push(ride);
    if (rides.length === search.rowCount) {
      break;
    }
  }
  return rides;
}

/**
 * Yields every ride of `search` in order. So that PostgreSQL never sorts them all, it reads one
 * partition at a time, in batches of `search.rowCount`, until the caller stops.
 * @param {object} database
 * @param {import('../../repositories/rideSearchRepository.js').RideSearch} search
 */
export async function* generateRides(database, search) {
  let { cursor } = search;
  for await (const partition of listPartitions(database, search)) {
    const filters = { ...search.filters, ...partition };
    do {
      const rides = await listUpcomingRides(database, { ...search, filters, cursor });
      yield* rides;
      cursor = rides.length === search.rowCount ? rides.at(-1) : undefined;
    } while (cursor);
  }
}

/** Filters that divide the sort order into consecutive parts, from the one that holds the cursor. */
function listPartitions(database, search) {
  const { sort, filters, cursor } = search;
  switch (sort) {
    case 'fit':
      return listScoreRanges({
        minScore: filters.scoreRange?.minScore,
        maxScore: cursor && Math.round(-cursor.sortValue),
      }).map(scoreRange => ({ scoreRange }));
    case 'nearest':
      return generateRings(database, search);
    case 'beginners':
      return BEGINNER_PARTITIONS.slice(cursor?.sortValue ?? 0);
    default:
      return [{}];
  }
}

export function getSearchCursor(ride) {
  return pick(ride, ['verdict', 'sortValue', 'startAt', 'id']);
}

export function buildSearchPage(rides, limit) {
  return buildPage(rides, { limit, getCursor: getSearchCursor });
}
