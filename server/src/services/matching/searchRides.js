import { pick } from 'es-toolkit';
import { buildPage } from '../../domain/page.js';
import { isForecastInBand } from '../../domain/rideFit.js';
import { listUpcomingRides } from '../../repositories/rideSearchRepository.js';
import { lowerScoreUntilFull } from './lowerScoreUntilFull.js';
import { widenUntilFull } from './widenUntilFull.js';

const RADIUS_STEPS_KM = [3, 12, 50, 200];
const FIRST_BATCH_FACTOR = 5;
const BATCH_GROWTH_FACTOR = 4;
const MAX_FORECAST_RIDE_COUNT = 5000;

/** For each order, how to call `listRows(narrowingFilters)` until the result is full. */
const SEARCH_STRATEGIES = {
  date: (_search, listRows) => listRows({}),
  fit: ({ filters, cursor, rowCount }, listRows) =>
    lowerScoreUntilFull({
      minScore: filters.minScore ?? 0,
      maxScore: cursor && Math.round(-cursor.sortValue),
      rowCount,
      listRows: minScore => listRows({ minScore }),
    }),
  nearest: ({ cursor, rowCount }, listRows) =>
    widenUntilFull({
      steps: [...RADIUS_STEPS_KM.map(stepKm => (cursor?.sortValue ?? 0) + stepKm), null],
      rowCount,
      listRows: nearRadiusKm => listRows({ nearRadiusKm }),
    }),
};

/**
 * Gives the rows of `listUpcomingRides` without sorting every ride.
 * @param {object} database
 * @param {import('../../repositories/rideSearchRepository.js').RideSearch} search
 */
export function searchRides(database, search) {
  return SEARCH_STRATEGIES[search.sort](search, narrowingFilters =>
    listUpcomingRides(database, { ...search, filters: { ...search.filters, ...narrowingFilters } }),
  );
}

/** As `searchRides`, keeping those of its first 5,000 rides whose band holds the forecast. */
export async function searchRidesOnPace(database, search, estimatePace) {
  const matches = [];
  let { cursor } = search;
  let remainingCount = MAX_FORECAST_RIDE_COUNT;
  let rowCount = search.rowCount * FIRST_BATCH_FACTOR;
  while (matches.length < search.rowCount && rowCount > 0) {
    const rides = await searchRides(database, { ...search, cursor, rowCount });
    matches.push(...rides.filter(ride => isForecastInBand(estimatePace, ride)));
    cursor = rides.at(-1);
    remainingCount = rides.length < rowCount ? 0 : remainingCount - rowCount;
    rowCount = Math.min(remainingCount, rowCount * BATCH_GROWTH_FACTOR);
  }
  return matches.slice(0, search.rowCount);
}

export function buildSearchPage(rides, limit) {
  return buildPage(rides, { limit, getCursor: ride => pick(ride, ['sortValue', 'startAt', 'id']) });
}
