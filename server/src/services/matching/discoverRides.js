import { pick } from 'es-toolkit';
import { encodeCursor } from '../../domain/page.js';
import { presentRidePage } from '../rides/presentRide.js';
import {
  buildNearestRideSearch,
  buildSearch,
  buildSearchPage,
  getNearestDistanceKm,
  searchRides,
} from './searchRides.js';
import { searchRidesOnPace } from './searchRidesOnPace.js';

const MAX_PIN_COUNT = 300;

export async function listRides(database, { viewer, query: { limit, ...criteria } }) {
  const { rides, resumeCursor, nearestRideDistanceKm } = await runQuery(database, {
    viewer,
    criteria,
    rowCount: limit + 1,
  });
  const page = resumeCursor
    ? { items: rides, nextCursor: encodeCursor(resumeCursor) }
    : buildSearchPage(rides, limit);
  return { ...(await presentRidePage(database, page, viewer)), nearestRideDistanceKm };
}

export async function listRidePins(database, { viewer, query }) {
  const { rides, resumeCursor, nearestRideDistanceKm } = await runQuery(database, {
    viewer,
    criteria: { ...query, sort: 'date' },
    rowCount: MAX_PIN_COUNT + 1,
  });
  return {
    items: rides
      .slice(0, MAX_PIN_COUNT)
      .map(ride => pick(ride, ['id', 'meetLat', 'meetLon', 'fitScore'])),
    isTruncated: rides.length > MAX_PIN_COUNT || resumeCursor !== undefined,
    nearestRideDistanceKm,
  };
}

async function runQuery(database, { viewer, criteria, rowCount }) {
  const { sort, cursor, paceStatus, south, west, north, east, ...filters } = criteria;
  const search = buildSearch(viewer, {
    filters: { ...filters, bounds: south === undefined ? null : { south, west, north, east } },
    // Without a score every ride ties, and ties go to the earlier start.
    sort: sort === 'fit' && !viewer.fitness ? 'date' : sort,
    cursor,
    rowCount,
  });
  const runSearch = paceStatus ? searchRidesOnPace : searchRidesOfAnyPace;

  const result = await runSearch(database, search, viewer);
  if (result.rides.length > 0 || cursor) {
    return { ...result, nearestRideDistanceKm: null };
  }
  const nearest = await runSearch(database, buildNearestRideSearch(search), viewer);
  return { ...result, nearestRideDistanceKm: getNearestDistanceKm(nearest.rides) };
}

async function searchRidesOfAnyPace(database, search) {
  return { rides: await searchRides(database, search) };
}
