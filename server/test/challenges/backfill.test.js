import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { BACKFILL_BATCH_SIZE } from '../../src/services/challenges/challengeBackfill.js';
import { createActivity } from '../factories/activities.js';
import { createChallenge } from '../factories/challenges.js';
import { createCurator, createRider, getPointsBalance } from '../factories/riders.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function createRiderWithDistance(distanceKm) {
  const rider = await createRider();
  await createActivity(rider, { distanceKm });
  return rider;
}

describe('a challenge created mid-month', () => {
  it('lists the progress of existing activities before its job has run', async () => {
    const rider = await createRiderWithDistance(210);
    await createChallenge();

    const { body } = await rider.get('/v1/challenges');

    expect(body.items[0].progress).toMatchObject({ value: 210, awarded: true });
  });

  it('pays every rider who has reached the target, across batches', async () => {
    const riders = await Promise.all(
      range(BACKFILL_BATCH_SIZE + 1).map(() => createRiderWithDistance(200)),
    );
    await createChallenge();

    await runDueJobs();

    expect(new Set(await Promise.all(riders.map(getPointsBalance)))).toEqual(new Set([50]));
  });

  it('pays once when its job and several reads run concurrently', async () => {
    const rider = await createRiderWithDistance(210);
    await createChallenge();

    await Promise.all([runDueJobs(), ...range(5).map(() => rider.get('/v1/challenges'))]);

    expect(await getPointsBalance(rider)).toBe(50);
  });
});

describe('a challenge edited mid-month', () => {
  it('pays a rider who meets the lowered target', async () => {
    const challenge = await createChallenge();
    const rider = await createRiderWithDistance(150);
    const curator = await createCurator();

    await curator.patch(`/v1/admin/challenges/${challenge.id}`, { target: 150 });
    await runDueJobs();

    expect(await getPointsBalance(rider)).toBe(50);
  });

  it('lists progress in the new metric before its job has run', async () => {
    const challenge = await createChallenge();
    const rider = await createRiderWithDistance(150);
    const curator = await createCurator();

    await curator.patch(`/v1/admin/challenges/${challenge.id}`, { metric: 'rides', target: 12 });

    expect((await rider.get('/v1/challenges')).body.items[0].progress.value).toBe(1);
  });

  it('pays the final points to everyone when an edit is concurrent with the first awards', async () => {
    const path = `/v1/admin/challenges/${(await createChallenge()).id}`;
    const curator = await createCurator();
    const riders = await Promise.all(range(6).map(() => createRider()));

    await Promise.all([
      curator.patch(path, { basePoints: 80 }),
      ...riders.map(rider => createActivity(rider, { distanceKm: 200 })),
    ]);

    const { points } = (await curator.get(path)).body;
    expect(new Set(await Promise.all(riders.map(getPointsBalance)))).toEqual(new Set([points]));
  });
});
