import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createActiveRider, createRide, createRiders } from '../factories/rides.js';
import { getTimeFromNow } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

// Unless a test says otherwise, the rider has ridden a flat 50 km at 25 km/h on a Saturday, and
// the ride is a flat 50 km at 23 to 27 km/h on a Saturday.
async function viewRide(rideFields, activityFields) {
  const rider = await createActiveRider(activityFields);
  const ride = await createRide(rideFields);
  return (await rider.get(`/v1/rides/${ride.id}`)).body;
}

describe('fit score', () => {
  it('counts Saturday 07:00 in Tokyo as a Saturday, although it is Friday in UTC', async () => {
    const ride = await viewRide({ startAt: new Date('2027-01-15T22:00:00Z') });

    expect(ride).toMatchObject({ fitScore: 100, fit: { isPreferredDay: true } });
  });

  it('loses 15 on a day that is not preferred', async () => {
    const ride = await viewRide({ startAt: new Date('2027-01-17T07:00:00+09:00') });

    expect(ride).toMatchObject({ fitScore: 85, fit: { dayPenalty: 15 } });
  });

  it('loses 60 * 5 / 30 when the band is centred on 30 km/h', async () => {
    const ride = await viewRide({ paceMinKmh: 28, paceMaxKmh: 32 });

    expect(ride).toMatchObject({
      fitScore: 90,
      fit: { pacePenalty: 10, paceDifferencePercent: 17 },
    });
  });

  it('loses 25 * 75 / 125 on a ride of 125 km', async () => {
    const ride = await viewRide({ distanceKm: 125 });

    expect(ride).toMatchObject({ fitScore: 85, fit: { distancePenalty: 15 } });
  });

  it('caps the pace penalty at 60 and the distance penalty at 25', async () => {
    const ride = await viewRide({ paceMinKmh: 8, paceMaxKmh: 12, distanceKm: 10 });

    expect(ride).toMatchObject({ fitScore: 15, fit: { pacePenalty: 60, distancePenalty: 25 } });
  });

  it('rounds once: 100 - 2.4 - 0.4 is 97', async () => {
    const ride = await viewRide({}, { speedKmh: 24, distanceKm: 49.2 });

    expect(ride.fitScore).toBe(97);
  });

  it('rounds a half up: 100 - 1.5 is 99', async () => {
    const ride = await viewRide({}, { distanceKm: 47 });

    expect(ride.fitScore).toBe(99);
  });

  it('uses 0.85 of the speed after a five-month break', async () => {
    const ride = await viewRide({}, { startedAt: getTimeFromNow({ days: -152 }) });

    expect(ride).toMatchObject({ fitScore: 91, fit: { riderSpeedKmh: 21.25 } });
  });

  it('is null for a rider without activities, who can still join', async () => {
    const rider = await createRider();
    const ride = await createRide();

    const response = await rider.get(`/v1/rides/${ride.id}`);

    expect(response.body).toMatchObject({ fitScore: null, paceStatus: null, canJoin: true });
  });
});

describe('score parts', () => {
  it('subtract each penalty from the maximum of its part', async () => {
    const sunday = new Date('2027-01-17T07:00:00+09:00');

    const ride = await viewRide({
      paceMinKmh: 28,
      paceMaxKmh: 32,
      distanceKm: 125,
      startAt: sunday,
    });

    expect(ride.fit.scoreParts).toEqual({
      pace: { points: 50, maxPoints: 60 },
      distance: { points: 10, maxPoints: 25 },
      day: { points: 0, maxPoints: 15 },
    });
  });

  it('sum to 97 where rounding 57.6 and 24.6 separately would give 98', async () => {
    const ride = await viewRide({}, { speedKmh: 24, distanceKm: 49.2 });

    expect(Object.values(ride.fit.scoreParts).map(part => part.points)).toEqual([57, 25, 15]);
  });
});

describe('forecast beside the score', () => {
  it.each([
    [20, 24, 'above_band'],
    [25, 28, 'in_band'],
    [27, 30, 'below_band'],
    [28, 32, 'far_below_band'],
  ])('is, for a band of %i to %i km/h, %s', async (paceMinKmh, paceMaxKmh, expectedStatus) => {
    const ride = await viewRide({ paceMinKmh, paceMaxKmh });

    expect(ride.paceStatus).toBe(expectedStatus);
  });

  it('warns of a steep route without changing the score', async () => {
    const ride = await viewRide({ elevationGainM: 625 });

    // 625 m of climbing costs 12.5 flat km, so 50 km take 2.5 hours.
    expect(ride).toMatchObject({
      fitScore: 100,
      fit: { isSlowedByClimbing: true },
      expectedPace: { speedKmh: 20 },
      paceStatus: 'far_below_band',
      verdict: 'too_hard',
      verdictReason: { kind: 'slowed_by_climbing', value: 20 },
    });
  });
});

describe("other riders' speeds", () => {
  const createRidersAt = speedsKmh =>
    createRiders(speedsKmh.length, index => createActiveRider({ speedKmh: speedsKmh[index] }));

  it('are in order of speed, not of joining', async () => {
    const ride = await viewRide({ participants: await createRidersAt([28, 22, 24]) });

    expect(ride.otherRiderSpeedsKmh).toEqual([22.5, 25.5, 28.5]);
  });

  it.each([24.1, 26.9])(
    'gain only the public range of a rider of %d km/h who joins',
    async speedKmh => {
      // The climbing slows the middles of the ranges, 22.5 and 25.5, to 0.8 of them.
      const participants = await createRidersAt([22, 22, 22]);
      const { id, organiser } = await createRide({ participants, elevationGainM: 625 });
      const rider = await createActiveRider({ speedKmh });

      await rider.post(`/v1/rides/${id}/join`);

      const response = await organiser.get(`/v1/rides/${id}`);
      expect(response.body.otherRiderSpeedsKmh).toEqual([18, 18, 18, 20.4]);
    },
  );

  it("are withheld when only two remain besides the viewer's own", async () => {
    const participants = await createRidersAt([26, 22, 24]);
    const ride = await createRide({ participants });

    const response = await participants[0].get(`/v1/rides/${ride.id}`);

    expect(response.body.otherRiderSpeedsKmh).toEqual([]);
  });
});
