import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { createActivity, createRecordedActivity } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** 11.12 km at 20.0 km/h, with `elevationM` at every point. */
function createLevelRecording(rider, elevationM) {
  const points = range(101).map(index => ({ lat: 35.68 + index / 1000, lon: 139.76, elevationM }));
  return createRecordedActivity(rider, { points });
}

async function getFitnessProfile(rider) {
  return (await rider.get('/v1/me/fitness-profile')).body;
}

it.each([
  [null, false],
  [0, false],
  [12, true],
])(
  'reports a constant elevation of %s with isClimbingKnown %s',
  async (elevationM, isClimbingKnown) => {
    const activity = await createLevelRecording(await createRider(), elevationM);

    expect(activity).toMatchObject({ elevationGainM: 0, isClimbingKnown });
  },
);

it('takes the typical climbing from the other activities', async () => {
  const rider = await createRider();
  await createActivity(rider, { elevationGainM: 600 });

  await createLevelRecording(rider, null);

  expect((await getFitnessProfile(rider)).typicalElevationM).toBe(600);
});

it('has no typical climbing when no activity has elevations', async () => {
  const rider = await createRider();

  await createLevelRecording(rider, null);

  expect((await getFitnessProfile(rider)).typicalElevationM).toBeNull();
});

it('assumes 10 m a kilometre, which makes 20 km/h worth 24 on the flat', async () => {
  const rider = await createRider();

  await createLevelRecording(rider, null);

  expect(await getFitnessProfile(rider)).toMatchObject({
    flatSpeedKmh: 24,
    paceTrend: [{ flatSpeedKmh: 24 }],
  });
});

it("assumes the rider's usual terrain when that is known", async () => {
  const rider = await createRider();
  await createActivity(rider, { distanceKm: 10, speedKmh: 20, elevationGainM: 250 });

  await createLevelRecording(rider, null);

  expect((await getFitnessProfile(rider)).flatSpeedKmh).toBe(30);
});
