import { pick } from 'es-toolkit';
import { buildPage } from '../../domain/page.js';
import { listUpcomingRides } from '../../repositories/rideSearchRepository.js';
import { listNearestRides } from './listNearestRides.js';
import { lowerScoreUntilFull } from './lowerScoreUntilFull.js';

/**
 * Gives the rows of `listUpcomingRides` without sorting every ride.
 * @param {object} database
 * @param {import('../../repositories/rideSearchRepository.js').RideSearch} search
 */
export function searchRides(database, search) {
  const listRides = { date: listUpcomingRides, fit: listBestRides, nearest: listNearestRides };
  return listRides[search.sort](database, search);
}

function listBestRides(database, search) {
  const { filters, cursor } = search;
  return lowerScoreUntilFull({
    minScore: filters.scoreRange?.minScore ?? 0,
    maxScore: cursor && Math.round(-cursor.sortValue),
    rowCount: search.rowCount,
    listRows: ({ rowCount, ...scoreRange }) =>
      listUpcomingRides(database, { ...search, filters: { ...filters, scoreRange }, rowCount }),
  });
}

export function getSearchCursor(ride) {
  return pick(ride, ['sortValue', 'startAt', 'id']);
}

export function buildSearchPage(rides, limit) {
  return buildPage(rides, { limit, getCursor: getSearchCursor });
}
