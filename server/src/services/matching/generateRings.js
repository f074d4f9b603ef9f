import { measureCells } from '../../domain/searchArea.js';
import { listOccupiedCells } from '../../repositories/rideSearchRepository.js';

const STEPS_KM = [3, 7, 15, 40, 130];
const CELL_COUNT_STEPS = [6, 40];

/** Yields the filters of adjacent rings around `search.origin`. The last has no outer radius. */
export async function* generateRings(database, search) {
  let innerRadiusKm;
  for await (const circle of generateCircles(database, search)) {
    if (circle.outerRadiusKm >= (search.filters.radiusKm ?? Infinity)) {
      break;
    }
    yield { ...circle, innerRadiusKm };
    innerRadiusKm = circle.outerRadiusKm;
  }
  yield { innerRadiusKm };
}

/** Bounds exclude little of a wide circle, so its filters also list its grid cells. */
async function* generateCircles(database, { origin, cursor }) {
  const radiiKm = STEPS_KM.map(stepKm => (cursor?.sortValue ?? 0) + stepKm);
  yield* radiiKm.map(outerRadiusKm => ({ outerRadiusKm }));

  const cells = measureCells(origin, await listOccupiedCells(database));
  yield* CELL_COUNT_STEPS.filter(cellCount => cells[cellCount]?.distanceKm > radiiKm.at(-1)).map(
    cellCount => ({
      outerRadiusKm: cells[cellCount].distanceKm,
      gridCells: cells.slice(0, cellCount).map(({ cell }) => cell),
    }),
  );
}
