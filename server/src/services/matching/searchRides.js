import { pick } from 'es-toolkit';
import { listScoreThresholds } from '../../domain/fitBounds.js';
import { buildPage } from '../../domain/page.js';
import { isForecastInBand } from '../../domain/rideFit.js';
import { listUpcomingRides } from '../../repositories/rideSearchRepository.js';
import { widenUntilFull } from './widenUntilFull.js';

const RADIUS_STEPS_KM = [3, 12, 50, 200];
const FIRST_BATCH_FACTOR = 5;
const BATCH_GROWTH_FACTOR = 4;
const MAX_FORECAST_RIDE_COUNT = 5000;

/** For each order, the narrowing filters to try in turn. The last one excludes nothing. */
const STEP_BUILDERS = {
  date: () => [{}],
  fit: ({ filters, cursor }) =>
    listScoreThresholds({
      minScore: filters.minScore ?? 0,
      maxScore: cursor && Math.round(-cursor.sortValue),
    }).map(minScore => ({ minScore })),
  nearest: ({ cursor }) => [
    ...RADIUS_STEPS_KM.map(stepKm => ({ nearRadiusKm: (cursor?.sortValue ?? 0) + stepKm })),
    {},
  ],
};

/**
 * Gives the rows of `listUpcomingRides` without sorting every ride.
 * @param {object} database
 * @param {import('../../repositories/rideSearchRepository.js').RideSearch} search
 */
export function searchRides(database, search) {
  return widenUntilFull({
    steps: STEP_BUILDERS[search.sort](search),
    rowCount: search.rowCount,
    listRows: step =>
      listUpcomingRides(database, { ...search, filters: { ...search.filters, ...step } }),
  });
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
