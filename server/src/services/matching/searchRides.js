import { pick, round } from 'es-toolkit';
import { buildPage } from '../../domain/page.js';
import { listUpcomingRides } from '../../repositories/rideSearchRepository.js';
import { listBeginnerRidesFirst } from './listBeginnerRidesFirst.js';
import { listNearestRides } from './listNearestRides.js';
import { lowerScoreUntilFull } from './lowerScoreUntilFull.js';

/** Completes `fields` to a `RideSearch` with the values of a `Viewer`. */
export function buildSearch({ user, origin, now }, fields) {
  return { userId: user.id, units: user.units, origin, now, ...fields };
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

/**
 * Gives the rows of `listUpcomingRides` without sorting every ride.
 * @param {object} database
 * @param {import('../../repositories/rideSearchRepository.js').RideSearch} search
 */
export function searchRides(database, search) {
  const listRides = {
    date: listUpcomingRides,
    fit: listBestRides,
    nearest: listNearestRides,
    beginners: listBeginnerRidesFirst,
  };
  return listRides[search.sort](database, search);
}

/** `searchRides` by fit. It reads no lower scores once `isSufficient(rides)`. */
export function listBestRides(database, search, isSufficient) {
  const { filters, cursor } = search;
  return lowerScoreUntilFull({
    minScore: filters.scoreRange?.minScore,
    maxScore: cursor && Math.round(-cursor.sortValue),
    rowCount: search.rowCount,
    isSufficient,
    listRows: ({ rowCount, ...scoreRange }) =>
      listUpcomingRides(database, { ...search, filters: { ...filters, scoreRange }, rowCount }),
  });
}

export function getSearchCursor(ride) {
  return pick(ride, ['verdict', 'sortValue', 'startAt', 'id']);
}

export function buildSearchPage(rides, limit) {
  return buildPage(rides, { limit, getCursor: getSearchCursor });
}
