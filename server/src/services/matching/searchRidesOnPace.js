import { computeFlatSpeedRange } from '../../domain/expectedPace.js';
import { generateRides, getSearchCursor } from './searchRides.js';

// About one ride in three is on a typical rider's pace.
const CANDIDATES_PER_RIDE = 4;
const MIN_BATCH_SIZE = 70;
const MIN_CANDIDATE_COUNT = 200;

/**
 * As `searchRides`, keeping the rides whose band holds the forecast. Resolves to
 * `{rides, resumeCursor}`; the cursor is set when the most candidates that it examines held too few.
 */
export async function searchRidesOnPace(database, search, { assessRide, activities }) {
  if (activities.length === 0) {
    return { rides: [] };
  }
  const flatSpeedRange = computeFlatSpeedRange({ activities, now: search.now });
  const filters = { flatSpeedRange, ...search.filters };
  const batchSize = Math.max(MIN_BATCH_SIZE, CANDIDATES_PER_RIDE * search.rowCount);
  const maxCandidateCount = Math.max(MIN_CANDIDATE_COUNT, batchSize);

  const rides = [];
  let candidateCount = 0;
  for await (const ride of generateRides(database, { ...search, filters, rowCount: batchSize })) {
    candidateCount += 1;
    if (assessRide(ride).paceStatus === 'in_band') {
      rides.push(ride);
    }
    if (rides.length === search.rowCount) {
      break;
    }
    if (candidateCount === maxCandidateCount) {
      return { rides, resumeCursor: getSearchCursor(ride) };
    }
  }
  return { rides };
}
