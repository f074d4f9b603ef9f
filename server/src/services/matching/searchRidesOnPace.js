import { computeFlatSpeedRange } from '../../domain/expectedPace.js';
import { isForecastInBand } from '../../domain/rideFit.js';
import { getSearchCursor, searchRides } from './searchRides.js';

// About one ride in three is on a typical rider's pace.
const FIRST_BATCH_FACTOR = 4;
const SECOND_BATCH_ROW_COUNT = 300;

/**
 * As `searchRides`, keeping the rides whose band holds the forecast. It examines two batches at
 * most. Resolves to `{rides, resumeCursor}`, with a `resumeCursor` only when they held too few.
 */
export async function searchRidesOnPace(database, search, { estimatePace, activities }) {
  if (activities.length === 0) {
    return { rides: [] };
  }
  const flatSpeedRange = computeFlatSpeedRange({ activities, now: search.now });
  const filters = { flatSpeedRange, ...search.filters };
  const rides = [];
  let { cursor } = search;
  for (const rowCount of [FIRST_BATCH_FACTOR * search.rowCount, SECOND_BATCH_ROW_COUNT]) {
    const candidates = await searchRides(database, { ...search, filters, cursor, rowCount });
    for (const ride of candidates) {
      if (rides.length < search.rowCount && isForecastInBand(estimatePace, ride)) {
        rides.push(ride);
      }
    }
    if (rides.length === search.rowCount || candidates.length < rowCount) {
      return { rides };
    }
    cursor = getSearchCursor(candidates.at(-1));
  }
  return { rides, resumeCursor: cursor };
}
