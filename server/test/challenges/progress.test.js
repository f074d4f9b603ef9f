import { describe, expect, it } from 'vitest';
import { createActivity } from '../factories/activities.js';
import { createChallenge, getProgress } from '../factories/challenges.js';
import { createRider, getPointsBalance } from '../factories/riders.js';
import { getTimeFromNow, START_TIME } from '../support/clock.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function logDistances(rider, distancesKm) {
  const activities = [];
  for (const distanceKm of distancesKm) {
    activities.push(await createActivity(rider, { distanceKm }));
  }
  return activities;
}

describe('challenge progress', () => {
  it.each([
    ['rally', 'distance', 70],
    ['rally', 'time', 9000],
    ['rally', 'elevation', 900],
    ['rally', 'rides', 2],
    ['sprint', 'distance', 40],
    ['sprint', 'time', 5000],
    ['sprint', 'elevation', 600],
  ])('measures a %s of %s as %d', async (kind, metric, expectedValue) => {
    const challenge = await createChallenge({ kind, metric, target: 10_000 });
    const rider = await createRider();
    await createActivity(rider, { distanceKm: 30, movingTimeS: 4000, elevationGainM: 600 });
    await createActivity(rider, { distanceKm: 40, movingTimeS: 5000, elevationGainM: 300 });

    expect((await getProgress(rider, challenge)).value).toBe(expectedValue);
  });

  it('lists a challenge at 0 for a rider without activities', async () => {
    await createChallenge();
    await logDistances(await createRider(), [80]);
    const rider = await createRider();

    const { body } = await rider.get('/v1/challenges');

    expect(body.items).toMatchObject([{ progress: { value: 0, completedAt: null } }]);
  });

  it('drops a sprint to 0 when its only activity is deleted', async () => {
    const challenge = await createChallenge({ kind: 'sprint', target: 100 });
    const rider = await createRider();
    const [activity] = await logDistances(rider, [80]);

    await rider.delete(`/v1/activities/${activity.id}`);

    expect((await getProgress(rider, challenge)).value).toBe(0);
  });

  it('counts an activity that is excluded from matching', async () => {
    const challenge = await createChallenge();
    const rider = await createRider();
    const [activity] = await logDistances(rider, [80]);

    await rider.patch(`/v1/activities/${activity.id}`, { isExcludedFromMatching: true });

    expect((await getProgress(rider, challenge)).value).toBe(80);
  });

  it('lists the activities that count, without those that contribute nothing', async () => {
    const challenge = await createChallenge({ metric: 'elevation', target: 3776 });
    const rider = await createRider();
    await createActivity(rider, { elevationGainM: 0 });
    const { id } = await createActivity(rider, { elevationGainM: 640 });

    const { body } = await rider.get(`/v1/challenges/${challenge.id}`);

    expect(body.activities).toMatchObject([{ id, value: 640 }]);
  });

  it.each([
    ['新春200', '新春200'],
    [undefined, 'New Year 200'],
  ])('shows titleJa %s to a Japanese reader as %s', async (titleJa, expectedTitle) => {
    await createChallenge({ titleJa });
    const rider = await createRider({ language: 'ja' });

    const { body } = await rider.get('/v1/challenges');

    expect(body.items[0].title).toBe(expectedTitle);
  });
});

describe('challenge awards', () => {
  it('pays a 200 km rally once for 120 km, 90 km and further rides', async () => {
    await createChallenge();
    const rider = await createRider();

    await logDistances(rider, [120, 90, 250]);
    await runDueJobs();

    expect(await getPointsBalance(rider)).toBe(50);
  });

  it.each([
    [[199.99], 0],
    [[200], 50],
    [[60.3, 70.1, 69.6], 50],
  ])('pays rides of %j km with %d points', async (distancesKm, expectedBalance) => {
    await createChallenge();
    const rider = await createRider();

    await logDistances(rider, distancesKm);

    expect(await getPointsBalance(rider)).toBe(expectedBalance);
  });

  it('pays base points times difficulty', async () => {
    await createChallenge({ basePoints: 40, difficulty: 3 });
    const rider = await createRider();

    await logDistances(rider, [200]);

    expect(await getPointsBalance(rider)).toBe(120);
  });

  it('pays once when activities arrive concurrently', async () => {
    await createChallenge();
    const rider = await createRider();

    await Promise.all(
      [70, 70, 70, 70, 70].map(distanceKm => createActivity(rider, { distanceKm })),
    );

    expect(await getPointsBalance(rider)).toBe(50);
  });

  it('notifies the rider of an award once', async () => {
    const challenge = await createChallenge();
    const rider = await createRider();

    await logDistances(rider, [200, 200]);

    expect((await rider.get('/v1/notifications')).body.items).toMatchObject([
      {
        subjectId: challenge.id,
        title: 'Challenge complete: New Year 200',
        body: 'You earned 50 points and a badge.',
      },
    ]);
  });

  it('keeps the award when the completing activity is deleted', async () => {
    const challenge = await createChallenge();
    const rider = await createRider();
    const [activity] = await logDistances(rider, [200]);

    await rider.delete(`/v1/activities/${activity.id}`);

    expect(await getPointsBalance(rider)).toBe(50);
    expect(await getProgress(rider, challenge)).toEqual({
      value: 0,
      completedAt: START_TIME.toISOString(),
      awarded: true,
    });
  });

  it('does not pay again when a deleted activity is entered again', async () => {
    await createChallenge();
    const rider = await createRider();
    const [activity] = await logDistances(rider, [200]);
    await rider.delete(`/v1/activities/${activity.id}`);

    await logDistances(rider, [200]);

    expect(await getPointsBalance(rider)).toBe(50);
  });
});

describe('GET /v1/me/badges', () => {
  it('counts the badges and points beyond the page', async () => {
    await Promise.all([10, 20].map(target => createChallenge({ target })));
    const rider = await createRider();
    await logDistances(rider, [50]);

    const { body } = await rider.get('/v1/me/badges', { limit: 1 });

    expect(body).toMatchObject({ badgeCount: 2, pointsTotal: 100 });
  });

  it('pages through the badges of completed challenges', async () => {
    for (const target of [10, 20, 30, 400]) {
      await createChallenge({ target });
    }
    const rider = await createRider();
    await logDistances(rider, [50]);

    const firstPage = (await rider.get('/v1/me/badges?limit=2')).body;
    const secondPage = (await rider.get(`/v1/me/badges?cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...secondPage.items].map(badge => badge.target)).toEqual([
      30, 20, 10,
    ]);
  });
});

describe('the result of saving an activity', () => {
  it('names the challenges that advanced or were completed, and no others', async () => {
    await createChallenge({ title: 'Completed earlier', target: 100 });
    await createChallenge({ title: 'Completed now', target: 200 });
    await createChallenge({ title: 'Advanced', target: 500 });
    await createChallenge({ title: 'Not improved', kind: 'sprint', target: 150 });
    const rider = await createRider();
    await logDistances(rider, [120]);

    const { body } = await rider.post('/v1/activities', {
      source: 'manual',
      startedAt: getTimeFromNow({ hours: -5 }),
      distanceKm: 90,
      movingTimeS: 14_400,
      elevationGainM: 0,
    });

    const change = { previousValue: 120, progress: { value: 210 } };
    expect(body.progress.challenges).toMatchObject([
      { ...change, title: 'Completed now', isNewlyCompleted: true },
      { ...change, title: 'Advanced', isNewlyCompleted: false },
    ]);
  });
});
