import { beforeEach, describe, expect, it } from 'vitest';
import { importStarterChallenges } from '../../src/services/challenges/starterChallenges.js';
import { createActivity } from '../factories/activities.js';
import { createChallenge, createRouteChallenge } from '../factories/challenges.js';
import { createCurator, createRider, getPointsBalance } from '../factories/riders.js';
import { setTime } from '../support/clock.js';
import { runScheduledJob, setUpTestServer, testServer } from '../support/testServer.js';

const PATH = '/v1/admin/challenges';
const LAST_DAY_OF_JANUARY = '2027-01-31T00:00:00Z';
let curator;

setUpTestServer();

beforeEach(async () => {
  curator = await createCurator();
});

async function listMonth(month) {
  return (await curator.get(PATH, { month })).body.items;
}

function runRepetitionAt(instant) {
  setTime(instant);
  return runScheduledJob('repeatChallenges');
}

function importStarters() {
  return testServer.database.runTransaction(transaction =>
    importStarterChallenges(transaction, new Date()),
  );
}

describe('a challenge that repeats monthly', () => {
  it('is listed when the month begins in the earliest time zone', async () => {
    await createChallenge({ repeatsMonthly: true });
    await createChallenge({ title: 'January only', target: 300 });
    const rider = await createRider({ timeZone: 'Pacific/Kiritimati' });
    await runRepetitionAt(LAST_DAY_OF_JANUARY);

    setTime('2027-02-01T00:00:00+14:00');

    expect((await rider.get('/v1/challenges')).body.items).toMatchObject([
      { title: 'New Year 200', month: '2027-02' },
    ]);
  });

  it('is added once by concurrent jobs and a copy', async () => {
    await createChallenge({ repeatsMonthly: true });

    await Promise.all([
      runRepetitionAt(LAST_DAY_OF_JANUARY),
      runRepetitionAt(LAST_DAY_OF_JANUARY),
      curator.post(`${PATH}/copy`, { month: '2027-02' }),
    ]);

    expect(await listMonth('2027-02')).toHaveLength(1);
  });

  it('is added once when another origin repeats the same goal', async () => {
    await createChallenge({ title: 'Winter 200', repeatsMonthly: true });
    await createChallenge({ month: '2026-12', repeatsMonthly: true });

    await runRepetitionAt(LAST_DAY_OF_JANUARY);

    expect(await listMonth('2027-02')).toHaveLength(1);
  });

  it('reaches the current month as soon as an old one is marked', async () => {
    const { id } = await createChallenge({ month: '2026-10' });

    await curator.patch(`${PATH}/${id}`, { repeatsMonthly: true });

    expect(await listMonth('2027-01')).toMatchObject([{ repeatsMonthly: true }]);
  });

  it('takes the terms of its latest month', async () => {
    await createChallenge({ month: '2026-12', repeatsMonthly: true });
    const [januaryCopy] = await listMonth('2027-01');
    await curator.patch(`${PATH}/${januaryCopy.id}`, { target: 250 });

    await runRepetitionAt(LAST_DAY_OF_JANUARY);

    expect(await listMonth('2027-02')).toMatchObject([{ target: 250 }]);
  });

  it.each([
    ['switched off', path => curator.patch(path, { repeatsMonthly: false })],
    ['deleted', path => curator.delete(path)],
  ])('stops once an earned copy is %s', async (_change, changeCopy) => {
    await createChallenge({ month: '2026-12', repeatsMonthly: true });
    await createActivity(curator, { distanceKm: 200 });
    const [januaryCopy] = await listMonth('2027-01');
    await changeCopy(`${PATH}/${januaryCopy.id}`);

    await runRepetitionAt(LAST_DAY_OF_JANUARY);

    expect(await listMonth('2027-02')).toEqual([]);
  });

  it('skips an unpublished route, and repeats the others', async () => {
    const { id, routeId } = await createRouteChallenge();
    await curator.patch(`${PATH}/${id}`, { repeatsMonthly: true });
    await curator.patch(`/v1/admin/curated-routes/${routeId}`, { isPublished: false });
    await createChallenge({ repeatsMonthly: true });

    await runRepetitionAt(LAST_DAY_OF_JANUARY);

    expect(await listMonth('2027-02')).toMatchObject([{ kind: 'rally' }]);
  });
});

describe('importing the starter challenges', () => {
  it('adds nine repeating challenges with Japanese titles', async () => {
    await importStarters();

    expect(await listMonth('2027-01')).toMatchObject(
      Array(9).fill({ repeatsMonthly: true, titleJa: expect.any(String) }),
    );
  });

  it('pays a first ride of 5 km', async () => {
    await importStarters();
    const rider = await createRider();

    await createActivity(rider, { distanceKm: 5, movingTimeS: 1200, elevationGainM: 0 });

    expect(await getPointsBalance(rider)).toBe(20);
  });

  it('adds nothing on a rerun, even after a deletion', async () => {
    await importStarters();
    const [challenge] = await listMonth('2027-01');
    await curator.delete(`${PATH}/${challenge.id}`);
    setTime('2027-02-10T00:00:00Z');

    expect(await importStarters()).toEqual({ addedCount: 0, skippedCount: 9 });
  });

  it("skips the goal of a curator's own challenge", async () => {
    await createChallenge({ kind: 'rally', metric: 'distance', target: 200 });

    expect(await importStarters()).toEqual({ addedCount: 8, skippedCount: 1 });
  });

  it.each(['2027-01', '2027-02'])('fills %s while time zones differ in month', async month => {
    setTime('2027-02-01T03:00:00Z');

    await importStarters();

    expect(await listMonth(month)).toHaveLength(9);
  });
});
