import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import sql from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';
import { lockProfile } from '../../src/repositories/profileRepository.js';
import { buildRecordingBody } from '../factories/activities.js';
import {
  buildBattleBody,
  createActiveBattle,
  createRiderWithPoints,
  createRivals,
} from '../factories/battles.js';
import { createChallenge } from '../factories/challenges.js';
import { createFriendship } from '../factories/relationships.js';
import { postReport, resolveNewReport } from '../factories/reports.js';
import { createCurator, getPointsBalance } from '../factories/riders.js';
import { buildRideBody, createRide, createRiders } from '../factories/rides.js';
import { createRoute } from '../factories/routes.js';
import { advanceTime, getTimeFromNow } from '../support/clock.js';
import { listJobErrors } from '../support/listJobErrors.js';
import { holdLock, waitForBlockedStatements } from '../support/locks.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

const RIDER_COUNT = 8;

setUpTestServer();

it('commits both transactions of a deadlock', async () => {
  const riders = await createRiders(2);
  let lockCount = 0;
  const lockInOrder = ([firstRider, secondRider]) =>
    testServer.database.runTransaction(async transaction => {
      await lockProfile(transaction, firstRider.id);
      lockCount += 1;
      await vi.waitUntil(() => lockCount >= 2, { timeout: 30_000 });
      await lockProfile(transaction, secondRider.id);
    });

  const results = await Promise.allSettled([riders, riders.toReversed()].map(lockInOrder));

  expect(results.map(result => result.status)).toEqual(['fulfilled', 'fulfilled']);
});

it('cancels a ride that was being published when its organiser was suspended', async () => {
  const [organiser, reporter] = await createRiders(2);
  const route = await createRoute(organiser);
  const releaseLock = await holdLock(sql`LOCK TABLE routes IN SHARE MODE`);
  const publishing = organiser.post('/v1/rides', buildRideBody({ routeId: route.id }));
  await waitForBlockedStatements(1);
  const suspension = resolveNewReport(reporter, 'rider', organiser, 'suspended');
  await waitForBlockedStatements(2);

  await releaseLock();

  const [{ body: ride }] = await Promise.all([publishing, suspension]);
  expect((await reporter.get(`/v1/rides/${ride.id}`)).body.status).toBe('cancelled');
});

it("releases the stake of a battle that was being created when its opponent's account was deleted", async () => {
  const { creator, opponent } = await createRivals({ creatorPoints: 50 });
  const releaseLock = await holdLock(sql`LOCK TABLE points_ledger IN SHARE MODE`);
  const creation = creator.post('/v1/battles', buildBattleBody(opponent));
  await waitForBlockedStatements(1);
  const deletion = opponent.delete('/v1/me');
  await waitForBlockedStatements(2);

  await releaseLock();

  await Promise.all([creation, deletion]);
  expect(await getPointsBalance(creator)).toBe(50);
});

describe('joining, blocking, deleting, suspending, awarding and settling at once', () => {
  /** Riders in a ring: each is in a due battle with the next, and on the next one's ride. */
  async function createConnectedRiders() {
    const riders = await createRiders(RIDER_COUNT, index =>
      createRiderWithPoints(`Rider ${index}`, 100),
    );
    await createChallenge({ target: 10 });
    const members = await Promise.all(
      riders.map(async (rider, index) => {
        const friend = riders.at(index - 1);
        await createFriendship(rider, friend);
        const rivals = { creator: rider, opponent: friend };
        await createActiveBattle({ rivals, stake: 10, endAt: getTimeFromNow({ hours: 1 }) });
        const participants = [friend, riders.at(index - 2), riders.at(index - 4)];
        const ride = await createRide({ organiser: rider, participants });
        const { body: report } = await postReport(friend, 'rider', rider);
        return { rider, friend, ride, report };
      }),
    );
    advanceTime({ hours: 1 });
    return members;
  }

  function listCommands(members, curator) {
    return members.flatMap(({ rider, friend, ride, report }, index) => {
      const disruptiveCommands = [
        () => rider.delete('/v1/me'),
        () => rider.put(`/v1/blocked-riders/${members.at(index - 2).rider.id}`),
        () => curator.post(`/v1/admin/reports/${report.id}/resolve`, { resolution: 'suspended' }),
        () => rider.post(`/v1/rides/${ride.id}/cancel`),
      ];
      return [
        disruptiveCommands[index % disruptiveCommands.length],
        () => rider.post(`/v1/rides/${members.at(index - 1).ride.id}/join`),
        () => rider.patch(`/v1/rides/${ride.id}`, { paceMaxKmh: 30 }),
        () => rider.post('/v1/activities', buildRecordingBody()),
        () => rider.post('/v1/battles', buildBattleBody(friend)),
        () => rider.post('/v1/notifications/read', {}),
        () => rider.get('/v1/me/points'),
      ];
    });
  }

  function countInconsistencies() {
    return testServer.database.queryRow(sql`
      WITH closed AS (SELECT id FROM profiles WHERE COALESCE(deleted_at, suspended_at) IS NOT NULL)
      SELECT
        (
          SELECT count(*) FROM profiles
          WHERE points_balance <> (SELECT sum(delta) FROM points_ledger WHERE user_id = profiles.id)
        ) AS wrong_balance_count,
        (SELECT sum(delta) FROM points_ledger WHERE reason <> 'challenge')
          + (SELECT COALESCE(sum(stake), 0) FROM battles WHERE status = 'pending') AS unexplained_points,
        (
          SELECT count(*) FROM battles JOIN closed ON closed.id IN (creator_id, opponent_id)
          WHERE status = 'pending'
        ) AS closed_account_battle_count,
        (
          SELECT count(*) FROM ride_participants
          JOIN closed ON closed.id = user_id
          JOIN rides ON rides.id = ride_id
          WHERE state = 'joined' AND cancelled_at IS NULL
        ) AS closed_account_seat_count
    `);
  }

  it.each([1, 2, 3])('fails no request and keeps the data consistent, with seed %d', async seed => {
    const commands = listCommands(await createConnectedRiders(), await createCurator());
    const requests = shuffler(randomLcg(seed))(commands).map(runCommand => runCommand());

    const [responses] = await Promise.all([Promise.all(requests), runDueJobs()]);

    expect(responses.filter(response => response.status >= 500)).toHaveLength(0);
    expect(await listJobErrors()).toEqual([]);
    expect(await countInconsistencies()).toEqual({
      wrongBalanceCount: 0,
      unexplainedPoints: 0,
      closedAccountBattleCount: 0,
      closedAccountSeatCount: 0,
    });
  });
});
