import { measureCells } from '../../domain/searchArea.js';
import {
  countUpcomingRides,
  listOccupiedCells,
  listUpcomingRides,
} from '../../repositories/rideSearchRepository.js';

const FIRST_STEP_KM = 3;
const MAX_ESTIMATED_STEP_KM = 40;
const WIDER_STEPS_KM = [12, 40, 80, 130];
const CELL_COUNT_STEPS = [6, 40];
// Sorting fewer rides than this takes less time than trying another circle.
const MIN_CIRCLE_SEARCH_COUNT = 300;

/** `searchRides` by nearness: it widens a circle around `search.origin` until that holds enough. */
export async function listNearestRides(database, search) {
  const listRidesInCircle = circle =>
    listUpcomingRides(database, { ...search, filters: { ...search.filters, ...circle } });

  const firstRides = await listRidesInCircle(buildCircle(search, FIRST_STEP_KM));
  if (firstRides.length === search.rowCount) {
    return firstRides;
  }
  for await (const circle of generateWiderCircles(database, search, firstRides.length)) {
    if (circle.nearRadiusKm >= (search.filters.radiusKm ?? Infinity)) {
      break;
    }
    const rides = await listRidesInCircle(circle);
    if (rides.length === search.rowCount) {
      return rides;
    }
  }
  return listUpcomingRides(database, search);
}

function buildCircle({ cursor }, stepKm) {
  return { nearRadiusKm: (cursor?.sortValue ?? 0) + stepKm };
}

/** Yields filters for ever wider circles. Bounds exclude little of a wide one, so it lists cells. */
async function* generateWiderCircles(database, search, firstRideCount) {
  // At the density of the first circle, this one holds twice the rides that are needed.
  const estimatedStepKm = FIRST_STEP_KM * Math.sqrt((2 * search.rowCount) / firstRideCount);
  let stepsKm = WIDER_STEPS_KM;
  if (estimatedStepKm <= MAX_ESTIMATED_STEP_KM) {
    yield buildCircle(search, estimatedStepKm);
    stepsKm = stepsKm.filter(stepKm => stepKm > estimatedStepKm);
  }

  const [rideCount, occupiedCells] = await Promise.all([
    countUpcomingRides(database, search, MIN_CIRCLE_SEARCH_COUNT),
    listOccupiedCells(database),
  ]);
  if (rideCount < MIN_CIRCLE_SEARCH_COUNT) {
    return;
  }
  const cells = measureCells(search.origin, occupiedCells);
  const countCellsIn = circle =>
    cells.filter(cell => cell.distanceKm <= circle.nearRadiusKm).length;
  const circles = stepsKm.map(stepKm => buildCircle(search, stepKm));
  yield* circles.filter(circle => countCellsIn(circle) > 0);

  const searchedCount = countCellsIn(circles.at(-1));
  const cellCounts = CELL_COUNT_STEPS.map(step => searchedCount + step);
  yield* cellCounts
    .filter(cellCount => cellCount < cells.length)
    .map(cellCount => ({
      nearRadiusKm: cells[cellCount].distanceKm,
      gridCells: cells.slice(0, cellCount).map(({ cell }) => cell),
    }));
}
