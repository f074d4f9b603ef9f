import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { computeClimbingSlowdown } from '../../src/domain/climbingConversion.js';
import {
  MAX_DAY_PENALTY,
  MAX_DISTANCE_PENALTY,
  MAX_PACE_PENALTY,
} from '../../src/domain/fitBounds.js';
import { createRide } from '../factories/rides.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

it.each([
  ['weights', 1.5, 0.5],
  ['caps', 3, 1],
])('compute_fit has the %s of fitBounds.js', async (_subject, riderRatio, expectedShare) => {
  const penalties = await testServer.database.queryRow(sql`
    SELECT pace_penalty, distance_penalty, day_penalty
    FROM compute_fit(${20 * riderRatio}, ${50 * riderRatio}, '{0}', 20, 50, 6::smallint)
  `);

  expect(penalties).toEqual({
    pacePenalty: MAX_PACE_PENALTY * expectedShare,
    distancePenalty: MAX_DISTANCE_PENALTY * expectedShare,
    dayPenalty: MAX_DAY_PENALTY,
  });
});

it('the flat pace band of a ride has the factor of climbingConversion.js', async () => {
  const ride = await createRide({ elevationGainM: 800 });

  const band = await testServer.database.queryRow(sql`
    SELECT flat_pace_min_kmh, flat_pace_max_kmh FROM rides
  `);

  expect(band).toEqual({
    flatPaceMinKmh: expect.closeTo(ride.paceMinKmh * computeClimbingSlowdown(ride), 9),
    flatPaceMaxKmh: expect.closeTo(ride.paceMaxKmh * computeClimbingSlowdown(ride), 9),
  });
});
