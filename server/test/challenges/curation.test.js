import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';
import { createActivity } from '../factories/activities.js';
import {
  buildChallengeBody,
  createChallenge,
  createRouteChallenge,
  getProgress,
} from '../factories/challenges.js';
import { createCurator, createRider, getPointsBalance } from '../factories/riders.js';
import { createCuratedRoute } from '../factories/routes.js';
import { setTime } from '../support/clock.js';
import { repeatSequentially } from '../support/repeatSequentially.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

const PATH = '/v1/admin/challenges';
let curator;

setUpTestServer();

beforeEach(async () => {
  curator = await createCurator();
});

async function createAwardedChallenge() {
  const challenge = await createChallenge();
  const rider = await createRider();
  await createActivity(rider, { distanceKm: 200 });
  return { challenge, rider, path: `${PATH}/${challenge.id}` };
}

describe('creating a challenge', () => {
  it('defaults the difficulty to 1', async () => {
    const response = await curator.post(PATH, buildChallengeBody());

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ difficulty: 1, points: 50, isFrozen: false });
  });

  it('names its route in both languages', async () => {
    const { id } = await createRouteChallenge();

    const { body } = await curator.get(`${PATH}/${id}`);

    expect(body).toMatchObject({ routeName: 'Lake loop', routeNameJa: '湖一周' });
  });

  it('answers 403 to a rider', async () => {
    const rider = await createRider();

    expect((await rider.post(PATH, buildChallengeBody())).status).toBe(403);
  });

  it.each([
    [{ month: '2027-13' }, 'month'],
    [{ target: 0 }, 'target'],
    [{ target: undefined }, 'target'],
    [{ metric: 'rides', target: 2.5 }, 'target'],
    [{ kind: 'sprint', metric: 'rides' }, 'metric'],
    [{ kind: 'route' }, 'routeId'],
    [{ basePoints: 0 }, 'basePoints'],
  ])('refuses %j and names %s', async (fields, expectedField) => {
    const response = await curator.post(PATH, buildChallengeBody(fields));

    expect(response.status).toBe(422);
    expect(response.body.details).toMatchObject([{ path: expectedField }]);
  });

  it('refuses the 101st challenge of a month', async () => {
    await repeatSequentially(100, () => createChallenge());

    expect((await curator.post(PATH, buildChallengeBody())).body.code).toBe('TOO_MANY_CHALLENGES');
  });
});

describe('editing a challenge', () => {
  it('changes only the given fields', async () => {
    const { id } = await createChallenge({ difficulty: 3, titleJa: '新春200' });

    const { body } = await curator.patch(`${PATH}/${id}`, { basePoints: 10 });

    expect(body).toMatchObject({ points: 30, target: 200, titleJa: '新春200' });
  });

  it('takes the difficulty of a newly chosen route', async () => {
    const { id } = await createRouteChallenge();
    const route = await createCuratedRoute({ difficulty: 5 });

    const { body } = await curator.patch(`${PATH}/${id}`, { routeId: route.id });

    expect(body).toMatchObject({ routeId: route.id, points: 250 });
  });

  it('renames a route challenge whose route is unpublished', async () => {
    const { id, routeId } = await createRouteChallenge();
    await curator.patch(`/v1/admin/curated-routes/${routeId}`, { isPublished: false });

    const { body } = await curator.patch(`${PATH}/${id}`, { title: 'Lake day' });

    expect(body).toMatchObject({ title: 'Lake day', routeId });
  });

  it('accepts the unchanged routeId of an unpublished route', async () => {
    const { id, routeId } = await createRouteChallenge();
    await curator.patch(`/v1/admin/curated-routes/${routeId}`, { isPublished: false });

    const { body } = await curator.patch(`${PATH}/${id}`, { title: 'Lake day', routeId });

    expect(body).toMatchObject({ title: 'Lake day', routeId });
  });

  it('keeps the points of a renamed challenge whose route has become harder', async () => {
    const { id, routeId } = await createRouteChallenge();
    await curator.patch(`/v1/admin/curated-routes/${routeId}`, { difficulty: 5 });

    const { body } = await curator.patch(`${PATH}/${id}`, { title: 'Lake day' });

    expect(body.points).toBe(100);
  });

  it('refuses a move into a month that has its copy', async () => {
    const { id } = await createChallenge();
    await curator.post(`${PATH}/copy`, { month: '2027-02' });

    const { body } = await curator.patch(`${PATH}/${id}`, { month: '2027-02' });

    expect(body.code).toBe('CHALLENGE_ALREADY_IN_MONTH');
  });

  it.each([{ target: 300 }, { basePoints: 60 }, { difficulty: 2 }, { month: '2027-02' }])(
    'refuses %j after the first award',
    async changes => {
      const { path } = await createAwardedChallenge();

      expect((await curator.patch(path, changes)).body.code).toBe('CHALLENGE_FROZEN');
    },
  );

  it('accepts a new title with unchanged terms after the first award', async () => {
    const { path } = await createAwardedChallenge();

    const { body } = await curator.patch(path, buildChallengeBody({ title: 'Winter 200' }));

    expect(body).toMatchObject({ title: 'Winter 200', awardCount: 1, isFrozen: true });
  });

  it('reports 501 awards as at least 500', async () => {
    const { path } = await createAwardedChallenge();
    await testServer.database.executeStatement(sql`
      WITH riders AS (
        INSERT INTO profiles (display_name, country_code, units, language, time_zone, created_at)
        SELECT 'Rider', 'JP', 'metric', 'en', 'Asia/Tokyo', ${new Date()}
        FROM generate_series(1, 500)
        RETURNING id
      )
      INSERT INTO challenge_progress (user_id, challenge_id, revision, value, route_coverages, completed_at)
      SELECT riders.id, challenge_id, revision, value, route_coverages, completed_at
      FROM riders, challenge_progress
      WHERE awarded
    `);

    const { body } = await curator.get(path);

    expect(body).toMatchObject({ awardCount: 500, isAwardCountCapped: true });
  });
});

describe('deleting a challenge', () => {
  it('removes one that has progress but no award', async () => {
    const { id } = await createRouteChallenge();
    await createActivity(curator);

    await curator.delete(`${PATH}/${id}`);

    expect((await curator.get(`/v1/challenges/${id}`)).status).toBe(404);
  });

  it('keeps the badge and its detail for a rider who earned it', async () => {
    const { challenge, rider, path } = await createAwardedChallenge();

    await curator.delete(path);

    expect((await rider.get('/v1/me/badges')).body.items).toMatchObject([{ id: challenge.id }]);
    expect((await getProgress(rider, challenge)).awarded).toBe(true);
  });

  it('lowers the progress of an archived challenge when an activity is deleted', async () => {
    const { challenge, rider, path } = await createAwardedChallenge();
    await curator.delete(path);
    const [activity] = (await rider.get('/v1/activities')).body.items;

    await rider.delete(`/v1/activities/${activity.id}`);

    expect(await getProgress(rider, challenge)).toMatchObject({ value: 0, awarded: true });
  });

  it('does not list an archived challenge', async () => {
    const { path } = await createAwardedChallenge();

    await curator.delete(path);

    expect((await curator.get('/v1/challenges')).body.items).toHaveLength(0);
  });

  it('does not pay an archived challenge', async () => {
    const { path } = await createAwardedChallenge();
    await curator.delete(path);

    await createActivity(curator, { distanceKm: 200 });

    expect(await getPointsBalance(curator)).toBe(0);
  });
});

describe('copying the previous month', () => {
  const copyIntoFebruary = () => curator.post(`${PATH}/copy`, { month: '2027-02' });

  it('copies the terms without the awards', async () => {
    await createAwardedChallenge();
    const { routeId } = await createRouteChallenge();

    await copyIntoFebruary();

    expect((await curator.get(`${PATH}?month=2027-02`)).body.items).toMatchObject([
      { kind: 'rally', target: 200, points: 50, awardCount: 0 },
      { kind: 'route', routeId, points: 100 },
    ]);
  });

  it('copies once when requested twice concurrently', async () => {
    await createChallenge();

    await Promise.all([copyIntoFebruary(), copyIntoFebruary()]);

    expect((await curator.get(`${PATH}?month=2027-02`)).body.items).toHaveLength(1);
  });

  async function createFebruaryCopy() {
    await createChallenge();
    await copyIntoFebruary();
    const [copy] = (await curator.get(`${PATH}?month=2027-02`)).body.items;
    return `${PATH}/${copy.id}`;
  }

  it.each([
    ['renamed', path => curator.patch(path, { title: 'Winter 200' })],
    ['deleted', path => curator.delete(path)],
  ])('does not pay again after an earned copy is %s', async (_change, changeCopy) => {
    const path = await createFebruaryCopy();
    setTime('2027-02-10T03:00:00Z');
    await createActivity(curator, { distanceKm: 200 });
    await changeCopy(path);

    await copyIntoFebruary();
    await runDueJobs();

    expect(await getPointsBalance(curator)).toBe(50);
  });

  it('recognises a copy whose title and target have both changed', async () => {
    await curator.patch(await createFebruaryCopy(), { title: 'Winter 150', target: 150 });

    expect((await copyIntoFebruary()).body).toEqual({ copiedCount: 0, skippedCount: 1 });
  });

  it.each([
    ['title', { target: 150 }],
    ['goal', { title: 'Winter 200' }],
  ])('skips a challenge whose %s the month already has', async (_field, fields) => {
    await createChallenge();
    await createChallenge({ month: '2027-02', ...fields });

    expect((await copyIntoFebruary()).body.copiedCount).toBe(0);
  });

  it('ignores an equal challenge of another origin that was deleted unearned', async () => {
    await createChallenge();
    const { id } = await createChallenge({ month: '2027-02' });
    await curator.delete(`${PATH}/${id}`);

    expect((await copyIntoFebruary()).body.copiedCount).toBe(1);
  });

  it('skips a challenge whose route has been deleted', async () => {
    const { routeId } = await createRouteChallenge();
    await curator.delete(`/v1/admin/curated-routes/${routeId}`);

    expect((await copyIntoFebruary()).body).toEqual({ copiedCount: 0, skippedCount: 1 });
  });
});
