import { pick } from 'es-toolkit';
import { buildPage } from '../../domain/page.js';
import { measureCells } from '../../domain/searchArea.js';
import {
  countUpcomingRides,
  listOccupiedCells,
  listUpcomingRides,
} from '../../repositories/rideSearchRepository.js';
import { lowerScoreUntilFull } from './lowerScoreUntilFull.js';

const RADIUS_STEPS_KM = [3, 12, 40, 80, 130];
const CELL_COUNT_STEPS = [6, 40];
// Sorting fewer rides than this takes less time than trying another circle.
const MIN_CIRCLE_SEARCH_COUNT = 300;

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

async function listNearestRides(database, search) {
  for await (const circle of generateCircles(database, search)) {
    if (circle.nearRadiusKm >= (search.filters.radiusKm ?? Infinity)) {
      break;
    }
    const filters = { ...search.filters, ...circle };
    const rides = await listUpcomingRides(database, { ...search, filters });
    if (rides.length === search.rowCount) {
      return rides;
    }
  }
  return listUpcomingRides(database, search);
}

/** Yields filters for ever wider circles. Bounds exclude little of a wide one, so it lists cells. */
async function* generateCircles(database, search) {
  const { origin, cursor } = search;
  const radiiKm = RADIUS_STEPS_KM.map(stepKm => (cursor?.sortValue ?? 0) + stepKm);
  const [firstCircle, ...widerCircles] = radiiKm.map(nearRadiusKm => ({ nearRadiusKm }));
  yield firstCircle;

  const [rideCount, occupiedCells] = await Promise.all([
    countUpcomingRides(database, search, MIN_CIRCLE_SEARCH_COUNT),
    listOccupiedCells(database),
  ]);
  if (rideCount < MIN_CIRCLE_SEARCH_COUNT) {
    return;
  }
  const cells = measureCells(origin, occupiedCells);
  const countCellsWithin = radiusKm => cells.filter(cell => cell.distanceKm <= radiusKm).length;
  yield* widerCircles.filter(circle => countCellsWithin(circle.nearRadiusKm) > 0);

  const searchedCount = countCellsWithin(radiiKm.at(-1));
  const cellCounts = CELL_COUNT_STEPS.map(step => searchedCount + step);
  yield* cellCounts
    .filter(cellCount => cellCount < cells.length)
    .map(cellCount => ({
      nearRadiusKm: cells[cellCount].distanceKm,
      gridCells: cells.slice(0, cellCount).map(({ cell }) => cell),
    }));
}

export function getSearchCursor(ride) {
  return pick(ride, ['sortValue', 'startAt', 'id']);
}

export function buildSearchPage(rides, limit) {
  return buildPage(rides, { limit, getCursor: getSearchCursor });
}
