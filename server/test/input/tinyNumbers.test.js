import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

describe("a number that would underflow PostgreSQL's arithmetic is stored as 0", () => {
  it('as a coordinate', async () => {
    const { id, organiser } = await createRide();

    const response = await organiser.patch(`/v1/rides/${id}`, {
      meetLat: 5e-324,
      meetLon: -1e-200,
    });

    expect(response.body).toMatchObject({ meetLat: 0, meetLon: 0 });
  });

  it('as an elevation gain', async () => {
    const rider = await createRider();

    const response = await rider.post('/v1/activities', {
      source: 'manual',
      startedAt: new Date(),
      distanceKm: 50,
      movingTimeS: 7200,
      elevationGainM: 5e-324,
    });

    expect(response.body.elevationGainM).toBe(0);
  });
});
