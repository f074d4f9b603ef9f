import { range } from 'es-toolkit';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { encodePolyline } from '../../src/domain/geometry.js';
import { listCellIds } from '../../src/domain/lineCells.js';
import { forecastPace } from '../../src/domain/paceForecast.js';
import { buildHistory } from '../activities/buildHistory.js';
import { createActivity, createRecordedActivity } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { buildNorthboundCoordinates, createRoute } from '../factories/routes.js';
import { listTitles } from '../rides/listTitles.js';
import { runDueJobs, runScheduledJob, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

function encodeMeridianLine(latitudes) {
  return encodePolyline(latitudes.map(lat => ({ lat, lon: 139.77 })));
}

describe('listCellIds', () => {
  it('lists each cell between two distant points once', () => {
    expect(listCellIds([encodeMeridianLine([35.01, 35.11, 35.01])])).toHaveLength(6);
  });

  it('lists no cell of the gap between two lines', () => {
    const lines = [
      [35.01, 35.015],
      [35.11, 35.115],
    ];

    expect(listCellIds(lines.map(encodeMeridianLine))).toHaveLength(2);
  });

  it('keeps 500 cells of a longer line', () => {
    expect(listCellIds([encodeMeridianLine([30, 45])])).toHaveLength(500);
  });
});

it('the forecast multiplies the weight of an activity by exp(5 * overlap)', () => {
  const history = buildHistory([
    { avgSpeedKmh: 25.1, cellIds: [1, 2, 3] },
    { avgSpeedKmh: 25, cellIds: [9] },
  ]);
  const route = { distanceKm: 50, elevationGainM: 0, cellIds: [3, 4, 5] };

  // One of five cells is shared, so the weights are e and 1.
  expect(forecastPace({ ...history, route }).speedKmh).toBeCloseTo(25.073, 3);
});

describe('a rider who recorded a route at 20 km/h, and entered 30 km/h by hand', () => {
  const line = { distanceKm: 50, elevationGainM: 0, start: { lat: 35.685, lon: 139.77 } };

  async function createScenario() {
    const rider = await createRider();
    await createRecordedActivity(rider, {
      points: buildNorthboundCoordinates(line),
      intervalS: 90,
    });
    await createActivity(rider, { speedKmh: 30 });
    const { id: routeId } = await createRoute(rider, line);
    const ride = await createRide({ organiser: rider, routeId, paceMinKmh: 19, paceMaxKmh: 21 });
    return { rider, routeId, ride };
  }

  it.each([
    ['the route', ({ routeId }) => `/v1/routes/${routeId}`],
    ['a planned ride', ({ routeId }) => `/v1/ride-plans/pace?routeId=${routeId}`],
    ['a published ride', ({ ride }) => `/v1/rides/${ride.id}`],
  ])('is forecast at 20 km/h on %s', async (_subject, buildPath) => {
    const scenario = await createScenario();

    const response = await scenario.rider.get(buildPath(scenario));

    expect(response.body.expectedPace.speedKmh).toBe(20);
  });

  it('finds a 20 km/h ride on it under "On my pace"', async () => {
    const { rider, ride } = await createScenario();

    expect(await listTitles(rider, '/v1/rides', { paceStatus: 'in_band' })).toEqual([ride.title]);
  });
});

it('the job fills the cells of more routes than one batch holds', async () => {
  const { database } = testServer;
  const rider = await createRider();
  await Promise.all(range(101).map(() => createRoute(rider)));
  await database.executeStatement(sql`UPDATE routes SET cell_ids = NULL`);

  await runScheduledJob('fillRouteCellIds');
  await runDueJobs();

  expect(await database.queryRows(sql`SELECT id FROM routes WHERE cell_ids IS NULL`)).toEqual([]);
});
