import { describe, expect, it } from 'vitest';
import { remindBattleRiders } from '../../src/services/battles/battleReminder.js';
import { createActiveBattle, createPendingBattle, logDistances } from '../factories/battles.js';
import { advanceTime, setTime } from '../support/clock.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function listTitles(rider) {
  const { items } = (await rider.get('/v1/notifications')).body;
  return items.map(notification => notification.title);
}

async function listLatestTitles({ creator, opponent }) {
  return [(await listTitles(creator))[0], (await listTitles(opponent))[0]];
}

describe('battle notifications', () => {
  it('tells the invitee the metric and the prize', async () => {
    const { id, opponent } = await createPendingBattle({ metric: 'elevation', stake: 30 });

    expect((await opponent.get('/v1/notifications')).body.items).toMatchObject([
      {
        subjectId: id,
        title: 'Aki challenged you to a battle',
        body: 'The most climbing wins 60 pts.',
      },
    ]);
  });

  it.each([
    ['opponent', 'accept', 'creator', 'Mika accepted your battle'],
    ['opponent', 'decline', 'creator', 'Mika declined your battle'],
    ['creator', 'cancel', 'opponent', 'Aki cancelled a battle'],
  ])(
    'when the %s chooses to %s, tells the %s',
    async (role, action, recipientRole, expectedTitle) => {
      const battle = await createPendingBattle();

      await battle[role].post(`${battle.path}/${action}`);

      expect(await listTitles(battle[recipientRole])).toEqual([expectedTitle]);
    },
  );

  it('tells the creator about an expiry', async () => {
    const { creator, expiresAt } = await createPendingBattle();
    setTime(expiresAt);

    await runDueJobs();

    expect(await listTitles(creator)).toEqual(["Mika didn't answer your battle invitation"]);
  });

  it('reminds both riders 5 hours before the end', async () => {
    const battle = await createActiveBattle();
    advanceTime({ days: 7, hours: -5 });

    await runDueJobs();

    expect(await listLatestTitles(battle)).toEqual([
      'Your battle with Mika ends soon',
      'Your battle with Aki ends soon',
    ]);
  });

  it('reminds once when the job runs twice', async () => {
    const { id: battleId, creator } = await createActiveBattle();
    advanceTime({ days: 7, hours: -1 });

    await runDueJobs();
    await remindBattleRiders(testServer.database, { battleId, now: new Date() });

    expect(await listTitles(creator)).toEqual([
      'Your battle with Mika ends soon',
      'Mika accepted your battle',
    ]);
  });

  it.each([
    [80, ['You beat Mika', 'Aki won your battle']],
    [60, ['You and Mika tied', 'You and Aki tied']],
  ])('tells both riders the result of %d km against 60 km', async (creatorKm, expectedTitles) => {
    const battle = await createActiveBattle();
    await logDistances(battle, creatorKm, 60);
    setTime(battle.endAt);

    await runDueJobs();

    expect(await listLatestTitles(battle)).toEqual(expectedTitles);
  });
});
