import { range } from 'd3-array';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import {
  buildRecordingBody,
  createActivity,
  createRecordedActivity,
} from '../factories/activities.js';
import { createActiveBattle, createRivals } from '../factories/battles.js';
import { createChallenge, getProgress } from '../factories/challenges.js';
import { createRider, getPointsBalance } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { advanceTime } from '../support/clock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function importWholeRide(rider, startedAt) {
  const body = { ...buildRecordingBody({ startedAt }), onManualMatch: 'replace' };
  expect((await rider.post('/v1/activities', body)).status).toBe(201);
}

// Each of these saves between 10 and 10.5 km, starting now, and resolves to a function that
// corrects the activity to 11.12 km.

async function saveEntryToEdit(rider) {
  const { id } = await createActivity(rider, { startedAt: new Date(), distanceKm: 10.5 });
  return async () =>
    expect((await rider.patch(`/v1/activities/${id}`, { distanceKm: 11.12 })).status).toBe(200);
}

async function saveEntryToReplace(rider) {
  const { startedAt } = await createActivity(rider, { startedAt: new Date(), distanceKm: 10.5 });
  return () => importWholeRide(rider, startedAt);
}

async function saveFragment(rider) {
  const points = range(93).map(index => ({ lat: 35.68 + index / 1000, lon: 139.76 }));
  const { startedAt } = await createRecordedActivity(rider, { startedAt: new Date(), points });
  return () => importWholeRide(rider, startedAt);
}

async function saveMisreadRecording(rider) {
  const { id, startedAt } = await createRecordedActivity(rider, { startedAt: new Date() });
  await testServer.database.executeStatement(
    sql`UPDATE activities SET distance_km = 10.5 WHERE id = ${id}`,
  );
  return () => importWholeRide(rider, startedAt);
}

describe.each([
  ['editing a manual entry', saveEntryToEdit],
  ['replacing a manual entry', saveEntryToReplace],
  ['replacing a fragment', saveFragment],
  ['refreshing a recording', saveMisreadRecording],
])('%s', (_name, saveActivity) => {
  async function createRiderInRally(target) {
    const rider = await createRider();
    const correctActivity = await saveActivity(rider);
    const challenge = await createChallenge({ target });
    // The read evaluates the rider's progress.
    await getProgress(rider, challenge);
    return { rider, challenge, correctActivity };
  }

  it('pays for a challenge that it completes', async () => {
    const { rider, correctActivity } = await createRiderInRally(11);

    await correctActivity();

    expect(await getPointsBalance(rider)).toBe(50);
  });

  it('does not pay again for a completed challenge', async () => {
    const { rider, correctActivity } = await createRiderInRally(10);

    await correctActivity();

    expect(await getPointsBalance(rider)).toBe(50);
  });

  it('pays nothing once the month has closed', async () => {
    const { rider, correctActivity } = await createRiderInRally(11);
    advanceTime({ days: 30 });

    await correctActivity();

    expect(await getPointsBalance(rider)).toBe(0);
  });

  it("keeps the activity in a closed month's progress", async () => {
    const { rider, challenge, correctActivity } = await createRiderInRally(200);
    advanceTime({ days: 30 });

    await correctActivity();

    expect((await getProgress(rider, challenge)).value).toBe(11.12);
  });

  it('does not win a battle that has ended', async () => {
    const rivals = await createRivals();
    const correctActivity = await saveActivity(rivals.creator);
    const { creator, opponent, path } = await createActiveBattle({ rivals });
    await createActivity(opponent, { startedAt: new Date(), distanceKm: 11 });
    advanceTime({ days: 7 });

    await correctActivity();

    expect((await creator.get(path)).body.winnerId).toBe(opponent.id);
  });

  it("keeps the activity in the forecast of a later ride's result", async () => {
    const rider = await createRider();
    const correctActivity = await saveActivity(rider);
    const ride = await createRide({ participants: [rider] });
    advanceTime({ days: 7 });

    await correctActivity();

    const { body } = await rider.get(`/v1/rides/${ride.id}/result`);
    expect(body.expectedPace).toHaveProperty('speedKmh');
  });
});
