import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  buildBattleBody,
  createActiveBattle,
  createPendingBattle,
  createRivals,
  getBalances,
} from '../factories/battles.js';
import { createBlock } from '../factories/relationships.js';
import { createRider, getPointsBalance } from '../factories/riders.js';
import { repeatSequentially } from '../support/repeatSequentially.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

describe('POST /v1/battles', () => {
  it("holds the stake from the creator's balance alone", async () => {
    const battle = await createPendingBattle({ stake: 30 });

    expect(await getBalances(battle)).toEqual([20, 50]);
  });

  it('accepts the whole balance as a stake', async () => {
    const { creator } = await createPendingBattle({ stake: 50 });

    expect(await getPointsBalance(creator)).toBe(0);
  });

  it("accepts a start at today's midnight in the creator's zone", async () => {
    const battle = await createPendingBattle({ startAt: '2027-01-14T00:00:00+09:00' });

    expect(battle.startAt).toBe('2027-01-13T15:00:00.000Z');
  });

  it.each([
    [{ stake: 51 }, 'INSUFFICIENT_POINTS'],
    [{ stake: 0 }, 'VALIDATION_FAILED'],
    [{ stake: 1.5 }, 'VALIDATION_FAILED'],
    [{ startAt: '2027-01-13T23:59:59+09:00' }, 'BATTLE_START_TOO_EARLY'],
    [{ startAt: '2027-01-20T00:00:00Z', endAt: '2027-01-19T00:00:00Z' }, 'BATTLE_END_TOO_EARLY'],
    [{ startAt: '2027-01-14T01:00:00Z', endAt: '2027-01-14T02:00:00Z' }, 'BATTLE_END_TOO_EARLY'],
    [{ endAt: '2028-02-01T00:00:00Z' }, 'BATTLE_END_TOO_LATE'],
  ])('refuses %o with %s', async (terms, expectedCode) => {
    const { creator, opponent } = await createRivals();

    const response = await creator.post('/v1/battles', buildBattleBody(opponent, terms));

    expect(response.body.code).toBe(expectedCode);
    expect(await getPointsBalance(creator)).toBe(50);
  });

  it('refuses an opponent who is not a friend', async () => {
    const { creator } = await createRivals();

    const response = await creator.post('/v1/battles', buildBattleBody(await createRider()));

    expect(response.body.code).toBe('OPPONENT_NOT_FRIEND');
  });

  it('refuses an opponent who has blocked the creator', async () => {
    const { creator, opponent } = await createRivals();
    await createBlock(opponent, creator);

    const response = await creator.post('/v1/battles', buildBattleBody(opponent));

    expect(response.body.code).toBe('OPPONENT_NOT_FRIEND');
  });

  it('holds exactly one of 20 concurrent stakes of 30 from a balance of 50', async () => {
    const { creator, opponent } = await createRivals();

    const responses = await Promise.all(
      range(20).map(() => creator.post('/v1/battles', buildBattleBody(opponent))),
    );

    expect(countBy(responses, response => response.status)).toEqual({ 201: 1, 409: 19 });
  });

  it("refuses a rider's 101st open battle", async () => {
    const rivals = await createRivals({ creatorPoints: 200 });
    await repeatSequentially(100, () => createPendingBattle({ rivals, stake: 1 }));

    const response = await rivals.creator.post('/v1/battles', buildBattleBody(rivals.opponent));

    expect(response.body.code).toBe('TOO_MANY_BATTLES');
  });
});

describe('answering a battle', () => {
  it('holds an equal stake from the invitee on Accept', async () => {
    const battle = await createActiveBattle({ stake: 30 });

    expect(await getBalances(battle)).toEqual([20, 20]);
  });

  it.each([
    ['opponent', 'decline', 'declined'],
    ['creator', 'cancel', 'cancelled'],
  ])('returns the stake when the %s chooses to %s', async (role, action, expectedStatus) => {
    const battle = await createPendingBattle();

    const response = await battle[role].post(`${battle.path}/${action}`);

    expect(response.body).toMatchObject({ status: expectedStatus, outcome: expectedStatus });
    expect(await getBalances(battle)).toEqual([50, 50]);
  });

  it('tells an invitee with too few points the shortfall', async () => {
    const battle = await createPendingBattle({
      rivals: await createRivals({ opponentPoints: 18 }),
    });

    const response = await battle.opponent.get(battle.path);

    expect(response.body).toMatchObject({ canAccept: false, canDecline: true, shortfall: 12 });
  });

  it('refuses Accept when the balance is short', async () => {
    const battle = await createPendingBattle({
      rivals: await createRivals({ opponentPoints: 18 }),
    });

    const response = await battle.opponent.post(`${battle.path}/accept`);

    expect(response.body.message).toBe("You're 12 pts short of this stake.");
  });

  it('refuses Accept after a block', async () => {
    const battle = await createPendingBattle();
    await createBlock(battle.creator, battle.opponent);

    const response = await battle.opponent.post(`${battle.path}/accept`);

    expect(response.body.code).toBe('OPPONENT_NOT_FRIEND');
  });

  it.each([
    ['creator', 'accept'],
    ['creator', 'decline'],
    ['opponent', 'cancel'],
  ])('does not let the %s %s', async (role, action) => {
    const battle = await createPendingBattle();

    const response = await battle[role].post(`${battle.path}/${action}`);

    expect(response.status).toBe(403);
  });

  it('refuses to cancel an active battle', async () => {
    const battle = await createActiveBattle();

    const response = await battle.creator.post(`${battle.path}/cancel`);

    expect(response.body.code).toBe('BATTLE_NOT_PENDING');
  });

  it.each([
    ['get', ''],
    ['post', '/accept'],
    ['post', '/decline'],
    ['post', '/cancel'],
  ])('answers 404 to a third rider on %s /v1/battles/{id}%s', async (method, suffix) => {
    const battle = await createPendingBattle();
    const thirdRider = await createRider();

    const response = await thirdRider.sendRequest(method, `${battle.path}${suffix}`);

    expect(response.status).toBe(404);
  });
});
