import { range } from 'd3-array';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { loadPaceEstimators } from '../../src/services/activities/paceEstimators.js';
import { buildRecordingBody, createActivity } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { advanceTime, getTimeFromNow, START_TIME } from '../support/clock.js';
import { repeatSequentially } from '../support/repeatSequentially.js';
import { runScheduledJob, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function getFitnessProfile(rider) {
  return (await rider.get('/v1/me/fitness-profile')).body;
}

async function createRiderWithActivity(fields) {
  const rider = await createRider();
  return { rider, activity: await createActivity(rider, fields) };
}

describe('GET /v1/me/fitness-profile', () => {
  it('has no pace before the first activity', async () => {
    const profile = await getFitnessProfile(await createRider());

    expect(profile).toMatchObject({ ftpProxySpeedKmh: null, updatedAt: null, paceTrend: [] });
  });

  it('says why no activity counts', async () => {
    const rider = await createRider();

    await rider.post('/v1/activities', buildRecordingBody({ rideType: 'virtual' }));

    expect((await getFitnessProfile(rider)).exclusionReasons).toEqual(['virtual']);
  });

  it('changes updatedAt when a recording is imported', async () => {
    const { rider } = await createRiderWithActivity();
    advanceTime({ minutes: 5 });

    await rider.post('/v1/activities', buildRecordingBody());

    expect((await getFitnessProfile(rider)).updatedAt).toBe('2027-01-14T03:05:00.000Z');
  });

  it('gives the pace before and after the easing of a five-month break', async () => {
    const { rider } = await createRiderWithActivity({
      startedAt: getTimeFromNow({ months: -5 }),
      speedKmh: 20,
    });

    const profile = await getFitnessProfile(rider);

    expect(profile).toMatchObject({ ftpProxySpeedKmh: 17, speedBeforeBreakKmh: 20 });
  });

  it('takes climbing out of the flat speed and its public range', async () => {
    // 500 m of climbing counts as 10 flat km: 60 km in 2.5 hours.
    const { rider } = await createRiderWithActivity({ speedKmh: 20, elevationGainM: 500 });

    const profile = await getFitnessProfile(rider);

    expect(profile).toMatchObject({ flatSpeedKmh: 24, paceRange: { minKmh: 24, maxKmh: 27 } });
  });

  it('starts a week on Monday in local time', async () => {
    const rider = await createRider();
    await createActivity(rider, { startedAt: '2027-01-10T22:00:00+09:00', distanceKm: 10 });
    await createActivity(rider, { startedAt: '2027-01-11T06:00:00+09:00', distanceKm: 20 });
    await createActivity(rider, { startedAt: '2027-01-13T06:00:00+09:00', distanceKm: 30 });

    const { weeklyDistances } = await getFitnessProfile(rider);

    expect(weeklyDistances.slice(-3)).toEqual([
      { startDate: '2026-12-28', distanceKm: 0 },
      { startDate: '2027-01-04', distanceKm: 10 },
      { startDate: '2027-01-11', distanceKm: 50 },
    ]);
  });

  it("gives each month's median flat speed as the pace trend", async () => {
    const rider = await createRider();
    await createActivity(rider, { startedAt: '2026-11-07T00:00:00Z', speedKmh: 20 });
    await createActivity(rider, { startedAt: '2027-01-02T00:00:00Z', speedKmh: 24 });
    await createActivity(rider, { startedAt: '2027-01-09T00:00:00Z', speedKmh: 30 });

    const { paceTrend } = await getFitnessProfile(rider);

    expect(paceTrend).toEqual([
      { month: '2026-11', flatSpeedKmh: 20 },
      { month: '2027-01', flatSpeedKmh: 27 },
    ]);
  });
});

describe('recomputing after a change', () => {
  it('reports the pace before and after a new activity', async () => {
    const { rider } = await createRiderWithActivity({ speedKmh: 20 });

    const { progress } = await createActivity(rider, { speedKmh: 24 });

    expect(progress.fitness).toEqual({ previousSpeedKmh: 20, speedKmh: 23 });
  });

  it('ignores an activity that is left out of matching', async () => {
    const { rider, activity } = await createRiderWithActivity({ speedKmh: 40 });
    await createActivity(rider, { speedKmh: 20 });

    await rider.patch(`/v1/activities/${activity.id}`, { isExcludedFromMatching: true });

    expect((await getFitnessProfile(rider)).ftpProxySpeedKmh).toBe(20);
  });

  it('clears the profile when the only activity is deleted', async () => {
    const { rider, activity } = await createRiderWithActivity();

    await rider.delete(`/v1/activities/${activity.id}`);

    expect((await getFitnessProfile(rider)).ftpProxySpeedKmh).toBeNull();
  });

  it('counts every one of several concurrent entries', async () => {
    const rider = await createRider();

    await Promise.all(range(12).map(() => createActivity(rider)));

    expect((await getFitnessProfile(rider)).ridesLast28d).toBe(12);
  });
});

describe('the refreshFitnessProfiles job', () => {
  it('eases the pace once 28 days have passed without a ride', async () => {
    const { rider } = await createRiderWithActivity({ speedKmh: 20 });
    advanceTime({ days: 27 });

    await runScheduledJob('refreshFitnessProfiles');

    expect((await getFitnessProfile(rider)).ftpProxySpeedKmh).toBe(17);
  });

  it('does not rewrite a profile that has not changed', async () => {
    const { rider } = await createRiderWithActivity();
    advanceTime({ days: 26 });

    await runScheduledJob('refreshFitnessProfiles');

    expect((await getFitnessProfile(rider)).updatedAt).toBe(START_TIME.toISOString());
  });

  it('continues past one batch of riders', async () => {
    await repeatSequentially(105, () => createRiderWithActivity());
    advanceTime({ days: 30 });

    await runScheduledJob('refreshFitnessProfiles');

    const { easedCount } = await testServer.database.queryRow(
      sql`SELECT count(*) AS eased_count FROM fitness_profiles WHERE rides_last_28d = 0`,
    );
    expect(easedCount).toBe(105);
  });
});

describe('loadPaceEstimators', () => {
  it('gives each rider an estimate from their own activities, or none', async () => {
    const { rider } = await createRiderWithActivity({ speedKmh: 30 });
    const newRider = await createRider();

    const estimators = await loadPaceEstimators(testServer.database, {
      userIds: [rider.id, newRider.id],
      now: new Date(),
    });

    const route = { distanceKm: 50, elevationGainM: 0 };
    expect(estimators.get(rider.id)(route).speedKmh).toBe(30);
    expect(estimators.get(newRider.id)(route)).toBeNull();
  });
});
