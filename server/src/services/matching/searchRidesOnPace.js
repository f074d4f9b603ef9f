import { computeFlatSpeedRange } from '../../domain/expectedPace.js';
import { getSearchCursor, searchRides } from './searchRides.js';

// About one ride in three is on a typical rider's pace.
const CANDIDATES_PER_RIDE = 4;
const MIN_CANDIDATE_COUNT = 200;

/**
 * As `searchRides`, keeping the rides whose band holds the forecast. It examines one batch of
 * candidates, and resolves to `{rides, resumeCursor}`. The cursor is set when the batch held too few.
 */
export async function searchRidesOnPace(database, search, { assessRide, activities }) {
  if (activities.length === 0) {
    return { rides: [] };
  }
  const flatSpeedRange = computeFlatSpeedRange({ activities, now: search.now });
  const filters = { flatSpeedRange, ...search.filters };
  const rowCount = Math.max(MIN_CANDIDATE_COUNT, CANDIDATES_PER_RIDE * search.rowCount);
  const candidates = await searchRides(database, { ...search, filters, rowCount });

  const rides = [];
  for (const ride of candidates) {
    if (assessRide(ride).paceStatus === 'in_band') {
      rides.push(ride);
    }
    if (rides.length === search.rowCount) {
      return { rides };
    }
  }
  return candidates.length < rowCount
    ? { rides }
    : { rides, resumeCursor: getSearchCursor(candidates.at(-1)) };
}
