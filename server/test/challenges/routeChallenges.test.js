import { describe, expect, it } from 'vitest';
import { createActivity, createRecordedActivity } from '../factories/activities.js';
import { buildChallengeBody, createRouteChallenge, getProgress } from '../factories/challenges.js';
import { createCurator, createRider, getPointsBalance } from '../factories/riders.js';
import { buildNorthboundCoordinates, createCuratedRoute } from '../factories/routes.js';
import { getTimeFromNow } from '../support/clock.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** Records the first `distanceKm` of the 10 km challenge route. */
function recordAttempt(rider, distanceKm, ageDays = 1) {
  return createRecordedActivity(rider, {
    points: buildNorthboundCoordinates({ distanceKm }),
    startedAt: getTimeFromNow({ days: -ageDays }),
  });
}

describe('route challenges', () => {
  it.each([
    { distanceKm: 8.86, expectedPercent: 89, expectedBalance: 0 },
    { distanceKm: 8.96, expectedPercent: 90, expectedBalance: 100 },
  ])(
    'pays $expectedBalance points for $expectedPercent% of a route of difficulty 2',
    async ({ distanceKm, expectedPercent, expectedBalance }) => {
      const challenge = await createRouteChallenge();
      const rider = await createRider();

      await recordAttempt(rider, distanceKm);

      expect(Math.floor((await getProgress(rider, challenge)).value)).toBe(expectedPercent);
      expect(await getPointsBalance(rider)).toBe(expectedBalance);
    },
  );

  it('ignores a manual entry', async () => {
    const challenge = await createRouteChallenge();
    const rider = await createRider();

    await createActivity(rider, { distanceKm: 100 });

    expect((await getProgress(rider, challenge)).value).toBe(0);
  });

  it('does not count a stretch that the track jumps over', async () => {
    const challenge = await createRouteChallenge();
    const rider = await createRider();
    const points = buildNorthboundCoordinates({ distanceKm: 10 });

    await createRecordedActivity(rider, { points: [...points.slice(0, 21), ...points.slice(80)] });

    expect((await getProgress(rider, challenge)).value).toBeCloseTo(41, 0);
  });

  it('does not require the gap in a route, such as a ferry crossing', async () => {
    const challenge = await createRouteChallenge();
    const curator = await createCurator();
    const points = buildNorthboundCoordinates({ distanceKm: 10 }).toSpliced(21, 59);
    const coordinates = points.with(21, { ...points[21], isSegmentStart: true });
    await curator.patch(`/v1/admin/curated-routes/${challenge.routeId}`, { line: { coordinates } });
    await curator.patch(`/v1/admin/challenges/${challenge.id}`, { routeId: challenge.routeId });

    await createRecordedActivity(curator, { points });

    expect((await getProgress(curator, challenge)).value).toBe(100);
  });

  it('does not add up separate attempts', async () => {
    await createRouteChallenge();
    const rider = await createRider();
    const points = buildNorthboundCoordinates({ distanceKm: 10 });

    await recordAttempt(rider, 6, 2);
    await createRecordedActivity(rider, { points: points.slice(50) });

    expect(await getPointsBalance(rider)).toBe(0);
  });

  it('falls back to the next attempt when the best one is deleted', async () => {
    const challenge = await createRouteChallenge();
    const rider = await createRider();
    await recordAttempt(rider, 2.94, 2);
    const bestAttempt = await recordAttempt(rider, 7);

    await rider.delete(`/v1/activities/${bestAttempt.id}`);

    expect((await getProgress(rider, challenge)).value).toBeCloseTo(30, 0);
  });

  it('draws the coverage of the best attempt, not the latest', async () => {
    const challenge = await createRouteChallenge();
    const rider = await createRider();
    await recordAttempt(rider, 10, 2);
    await recordAttempt(rider, 3);

    const { body } = await rider.get(`/v1/challenges/${challenge.id}`);

    expect(body.route.missedRanges).toEqual([]);
  });

  it('pays a recording that was saved before the challenge existed', async () => {
    const rider = await createRider();
    await recordAttempt(rider, 10);

    await createRouteChallenge();
    await runDueJobs();

    expect(await getPointsBalance(rider)).toBe(100);
  });

  it('keeps its line and points when the curated route changes', async () => {
    const challenge = await createRouteChallenge();
    const curator = await createCurator();
    const line = { coordinates: buildNorthboundCoordinates({ distanceKm: 80 }) };
    await curator.patch(`/v1/admin/curated-routes/${challenge.routeId}`, { line, difficulty: 5 });

    await recordAttempt(curator, 10);

    expect(await getPointsBalance(curator)).toBe(100);
  });

  it.each([{ isOverview: true }, { isPublished: false }])(
    'refuses a route with %j',
    async routeFields => {
      const route = await createCuratedRoute(routeFields);
      const curator = await createCurator();

      const { body } = await curator.post(
        '/v1/admin/challenges',
        buildChallengeBody({ kind: 'route', routeId: route.id }),
      );

      expect(body.code).toBe('CHALLENGE_ROUTE_INVALID');
    },
  );
});

describe('route challenges outside JP', () => {
  it('are not listed', async () => {
    await createRouteChallenge();
    const rider = await createRider({ countryCode: 'US' });

    expect((await rider.get('/v1/challenges')).body.items).toEqual([]);
  });

  it('answer 403', async () => {
    const challenge = await createRouteChallenge();
    const rider = await createRider({ countryCode: 'US' });

    expect((await rider.get(`/v1/challenges/${challenge.id}`)).status).toBe(403);
  });

  it('open as a badge, without a link to the route, for a rider who earned one', async () => {
    const challenge = await createRouteChallenge();
    const rider = await createRider();
    await recordAttempt(rider, 10);
    await rider.patch('/v1/me', { countryCode: 'US' });

    const { body } = await rider.get(`/v1/challenges/${challenge.id}`);

    expect(body).toMatchObject({ progress: { awarded: true }, route: { isPublished: false } });
  });

  it('are not paid', async () => {
    await createRouteChallenge();
    const rider = await createRider({ countryCode: 'US' });

    await recordAttempt(rider, 10);
    await runDueJobs();

    expect(await getPointsBalance(rider)).toBe(0);
  });

  it('are evaluated again when the country changes back to JP', async () => {
    const challenge = await createRouteChallenge();
    const rider = await createRider();
    await recordAttempt(rider, 3, 2);
    await rider.patch('/v1/me', { countryCode: 'US' });
    await recordAttempt(rider, 10);

    await rider.patch('/v1/me', { countryCode: 'JP' });

    expect((await getProgress(rider, challenge)).awarded).toBe(true);
  });
});
