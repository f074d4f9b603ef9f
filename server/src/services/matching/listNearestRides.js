import { measureCells } from '../../domain/searchArea.js';
import { listOccupiedCells, listUpcomingRides } from '../../repositories/rideSearchRepository.js';

const STEPS_KM = [3, 7, 15, 40, 130];
const CELL_COUNT_STEPS = [6, 40];

/** `searchRides` by nearness: it widens a circle around `search.origin` until that holds enough. */
export async function listNearestRides(database, search) {
  const { filters, rowCount } = search;
  const maxRadiusKm = filters.radiusKm ?? Infinity;
  for await (const circle of generateCircles(database, search)) {
    if (circle.nearRadiusKm >= maxRadiusKm) {
      break;
    }
    const rides = await listUpcomingRides(database, {
      ...search,
      filters: { ...filters, ...circle },
    });
    if (rides.length === rowCount) {
      return rides;
    }
  }
  return listUpcomingRides(database, search);
}

/** Yields the filters of circles. Bounds exclude little of a wide one, so it lists its cells. */
async function* generateCircles(database, { origin, cursor }) {
  const radiiKm = STEPS_KM.map(stepKm => (cursor?.sortValue ?? 0) + stepKm);
  yield* radiiKm.map(nearRadiusKm => ({ nearRadiusKm }));

  const cells = measureCells(origin, await listOccupiedCells(database));
  yield* CELL_COUNT_STEPS.filter(cellCount => cells[cellCount]?.distanceKm > radiiKm.at(-1)).map(
    cellCount => ({
      nearRadiusKm: cells[cellCount].distanceKm,
      gridCells: cells.slice(0, cellCount).map(({ cell }) => cell),
    }),
  );
}
