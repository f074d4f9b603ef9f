import { range } from 'd3-array';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import {
  buildRecordingBody,
  createActivity,
  createRecordedActivity,
} from '../factories/activities.js';
import { createChallenge, createRouteChallenge, getProgress } from '../factories/challenges.js';
import { createRider } from '../factories/riders.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const START_TIME_MS = Date.parse('2027-01-13T08:00:00+09:00');
const STEP_DURATION_MS = 20_000;

/** The options of a recording of steps `startIndex` to `endIndex`. All 100 make 11.12 km. */
function selectSteps(startIndex, endIndex) {
  return {
    startedAt: START_TIME_MS + startIndex * STEP_DURATION_MS,
    points: range(startIndex, endIndex + 1).map(index => ({
      lat: 35.68 + index / 1000,
      lon: 139.77,
    })),
  };
}

const WHOLE_RIDE = selectSteps(0, 100);

async function importRecording(rider, options, fields) {
  const response = await rider.post('/v1/activities', {
    ...buildRecordingBody(options),
    ...fields,
  });
  return response.body;
}

async function listDistancesKm(rider) {
  return (await rider.get('/v1/activities')).body.items.map(activity => activity.distanceKm);
}

async function createRiderWithRecording(options = WHOLE_RIDE) {
  const rider = await createRider();
  return { rider, id: (await createRecordedActivity(rider, options)).id };
}

async function createRiderWithMisreadRide(options) {
  const { rider, id } = await createRiderWithRecording(options);
  await testServer.database.executeStatement(
    sql`UPDATE activities SET moving_time_s = 1000, avg_speed_kmh = 40 WHERE id = ${id}`,
  );
  return { rider, id };
}

describe('the same file', () => {
  it('is a duplicate of the stored ride while the figures are unchanged', async () => {
    const { rider, id } = await createRiderWithRecording();

    const body = await importRecording(rider, WHOLE_RIDE);

    expect(body).toMatchObject({ code: 'DUPLICATE_ACTIVITY', conflictingId: id });
  });

  it('refreshes figures that were misread', async () => {
    const { rider, id } = await createRiderWithMisreadRide();

    const body = await importRecording(rider, WHOLE_RIDE);

    expect(body).toMatchObject({ outcome: 'refreshed', id, movingTimeS: 2000 });
  });

  it('refreshes a ride whose missing elevations were stored as zeros', async () => {
    const { rider, id } = await createRiderWithRecording();
    await testServer.database.executeStatement(
      sql`UPDATE activities SET elevation_profile = ${[0, 0]} WHERE id = ${id}`,
    );

    const body = await importRecording(rider, WHOLE_RIDE);

    expect(body).toMatchObject({ outcome: 'refreshed', isClimbingKnown: false });
  });

  it('refreshes a ride that was stored with the train home', async () => {
    const trainPoints = range(21).map(index => ({ lat: 35.78 + index / 200, lon: 139.77 }));
    const options = { ...WHOLE_RIDE, points: [...WHOLE_RIDE.points, ...trainPoints] };
    const { rider, id } = await createRiderWithRecording(options);
    await testServer.database.executeStatement(sql`
      UPDATE activities
      SET distance_km = 22.24, ended_at = ${new Date(START_TIME_MS + 121 * STEP_DURATION_MS)}
      WHERE id = ${id}
    `);

    const body = await importRecording(rider, options);

    expect(body).toMatchObject({
      outcome: 'refreshed',
      distanceKm: 11.12,
      vehicleDistanceKm: 11.12,
    });
  });

  it('refreshes a triathlon that was stored with its transitions', async () => {
    const { rider } = await createRiderWithRecording(selectSteps(-20, 120));
    const omittedTimesMs = [-20, -1, 101, 120].map(
      index => START_TIME_MS + index * STEP_DURATION_MS,
    );

    await importRecording(rider, WHOLE_RIDE, { omittedTimesMs });

    expect(await listDistancesKm(rider)).toEqual([11.12]);
  });

  it('keeps a ride out of matching when the rider left it out', async () => {
    const { rider, id } = await createRiderWithMisreadRide();
    await rider.patch(`/v1/activities/${id}`, { isExcludedFromMatching: true });

    const body = await importRecording(rider, WHOLE_RIDE);

    expect(body.exclusionReason).toBe('rider_choice');
  });

  it('leaves a ride out of matching once it is recognised as virtual', async () => {
    const { rider } = await createRiderWithRecording();

    const body = await importRecording(rider, { ...WHOLE_RIDE, rideType: 'virtual' });

    expect(body).toMatchObject({ outcome: 'refreshed', exclusionReason: 'virtual' });
  });

  it('does not turn an e-bike ride into a standard one', async () => {
    const { rider } = await createRiderWithMisreadRide({ ...WHOLE_RIDE, rideType: 'ebike' });

    expect((await importRecording(rider, WHOLE_RIDE)).rideType).toBe('ebike');
  });
});

describe('another recording of the ride', () => {
  it.each([
    ['from a second device', selectSteps(-1, 101)],
    ['that is a fragment', selectSteps(0, 30)],
  ])('is a duplicate when it is one %s', async (_name, options) => {
    const { rider, id } = await createRiderWithRecording();

    const body = await importRecording(rider, options);

    expect(body).toMatchObject({ code: 'DUPLICATE_ACTIVITY', conflictingId: id });
  });

  it('replaces a fragment', async () => {
    const { rider, id } = await createRiderWithRecording(selectSteps(0, 30));

    const body = await importRecording(rider, WHOLE_RIDE);

    expect(body).toMatchObject({ outcome: 'replaced_fragment', id, distanceKm: 11.12 });
  });

  it('replaces several fragments', async () => {
    const { rider } = await createRiderWithRecording(selectSteps(0, 30));
    await createRecordedActivity(rider, selectSteps(60, 100));

    await importRecording(rider, WHOLE_RIDE);

    expect(await listDistancesKm(rider)).toEqual([11.12]);
  });

  it('counts for matching although the fragment was too short to', async () => {
    const { rider } = await createRiderWithRecording(selectSteps(0, 3));

    expect((await importRecording(rider, WHOLE_RIDE)).isExcludedFromMatching).toBe(false);
  });

  it('is measured again for a route challenge', async () => {
    const challenge = await createRouteChallenge();
    const { rider } = await createRiderWithRecording(selectSteps(0, 30));

    await importRecording(rider, WHOLE_RIDE);

    expect((await getProgress(rider, challenge)).value).toBe(100);
  });

  describe('in a file that joins two days', () => {
    const laterDay = buildRecordingBody({ startedAt: '2027-01-13T08:00:00+09:00' });
    const earlierDay = buildRecordingBody({ startedAt: '2027-01-11T08:00:00+09:00' });
    const segments = [...earlierDay.segments, ...laterDay.segments];

    it("does not replace one day's whole ride", async () => {
      const { rider } = await createRiderWithRecording();

      await importRecording(rider, WHOLE_RIDE, { segments });

      expect(await listDistancesKm(rider)).toEqual([11.12]);
    });

    it('does not replace a ride between the two', async () => {
      const { rider } = await createRiderWithRecording({ startedAt: '2027-01-12T08:00:00+09:00' });

      await importRecording(rider, WHOLE_RIDE, { segments });

      expect(await listDistancesKm(rider)).toEqual([11.12, 22.239]);
    });
  });
});

describe('a recording of a ride that was entered by hand', () => {
  async function createRiderWithEntry(fields) {
    const rider = await createRider();
    const entry = { startedAt: '2027-01-13T23:00:00+09:00', distanceKm: 12.2, ...fields };
    return { rider, id: (await createActivity(rider, entry)).id };
  }

  it('asks about an entry of the same local day within 10% in distance', async () => {
    const { rider, id } = await createRiderWithEntry();

    const body = await importRecording(rider, WHOLE_RIDE, { onManualMatch: 'ask' });

    expect(body).toMatchObject({ code: 'MANUAL_ENTRY_MATCH', conflictingId: id });
  });

  it.each([{ distanceKm: 12.3 }, { distanceKm: 10 }, { startedAt: '2027-01-12T23:00:00+09:00' }])(
    'does not ask about an entry with %o',
    async fields => {
      const { rider } = await createRiderWithEntry(fields);

      const body = await importRecording(rider, WHOLE_RIDE, { onManualMatch: 'ask' });

      expect(body.outcome).toBe('created');
    },
  );

  it('takes the place of the entry on Replace', async () => {
    const { rider, id } = await createRiderWithEntry();

    const body = await importRecording(rider, WHOLE_RIDE, { onManualMatch: 'replace' });

    expect(body).toMatchObject({ outcome: 'replaced_manual_entry', id, source: 'gpx' });
  });

  it('counts once for a rally after Replace', async () => {
    const challenge = await createChallenge();
    const { rider } = await createRiderWithEntry();

    await importRecording(rider, WHOLE_RIDE, { onManualMatch: 'replace' });

    expect((await getProgress(rider, challenge)).value).toBe(11.12);
  });

  it.each(['keep', undefined])('keeps both when onManualMatch is %s', async onManualMatch => {
    const { rider } = await createRiderWithEntry();

    await importRecording(rider, WHOLE_RIDE, { onManualMatch });

    expect(await listDistancesKm(rider)).toEqual([12.2, 11.12]);
  });
});
