import { enterRide } from './support/activityControls';
import { getButton, openScreen, setOffline } from './support/appControls';
import { createBattle, createRivals, endBattle, logDistance, startBattle } from './support/battles';
import { expect, test } from './support/fixtures';

function expectBalance(page, points) {
  return expect(getButton(page, `${points} pts, points history`)).toBeVisible();
}

test('a stake of 30 leaves 20 of 50, and a decline returns it', async ({
  backend,
  createRider,
  openApp,
}) => {
  const { creator, opponent } = await createRivals({ backend, createRider });
  const creatorPage = await openApp(creator, { screen: 'Compete', params: { section: 'battles' } });
  await expectBalance(creatorPage, 50);

  await getButton(creatorPage, 'New battle').click();
  await creatorPage.getByRole('textbox', { name: 'Stake' }).fill('30');
  await getButton(creatorPage, 'Send invitation').click();
  await expect(getButton(creatorPage, 'Cancel battle')).toBeVisible();
  await getButton(creatorPage, 'Back').click();
  await expectBalance(creatorPage, 20);

  const opponentPage = await openApp(opponent);
  await getButton(opponentPage, /Your turn to answer/).click();
  await getButton(opponentPage, 'Decline').click();
  await getButton(opponentPage, 'Yes, decline').click();

  await expectBalance(creatorPage, 50);
});

test('winning 80 km to 60 pays both stakes and reorders the leaderboard', async ({
  backend,
  createRider,
  openApp,
}) => {
  const rivals = await createRivals({ backend, createRider }, { opponentPoints: 70 });
  const battleId = await createBattle(rivals);
  const opponentPage = await openApp(rivals.opponent, {
    screen: 'BattleDetail',
    params: { battleId },
  });
  await getButton(opponentPage, 'Accept').click();
  await expect(getButton(opponentPage, 'Add a ride')).toBeVisible();
  await logDistance(rivals.creator, 80);
  await logDistance(rivals.opponent, 60);
  // Both rides complete the same demo challenges.
  const challengePoints = (await rivals.creator.get('/v1/me')).pointsEarnedTotal - 50;
  const page = await openApp(rivals.creator, {
    screen: 'Compete',
    params: { section: 'leaderboard' },
  });
  await expectBalance(page, challengePoints + 20);
  await expect(getButton(page, /^Rank 1, Mika/)).toBeVisible();

  await endBattle(backend, battleId);
  await openScreen(page, 'BattleDetail', { battleId });

  await expect(page.getByText('You won by 20.0 km')).toBeVisible();
  await getButton(page, 'Back').click();
  await expectBalance(page, challengePoints + 80);
  await expect(getButton(page, /^Rank 1, You/)).toBeVisible();
  await expect(getButton(page, /^Rank 2, Mika/)).toBeVisible();
});

test('a tie returns the stake, and the points history says why', async ({
  backend,
  createRider,
  openApp,
}) => {
  const rivals = await createRivals({ backend, createRider });
  const battleId = await createBattle(rivals);
  await rivals.opponent.post(`/v1/battles/${battleId}/accept`);
  await logDistance(rivals.creator, 4);
  await logDistance(rivals.opponent, 4);
  await endBattle(backend, battleId);

  const page = await openApp(rivals.opponent, { screen: 'PointsHistory' });

  await expect(getButton(page, /Tied, stake returned/)).toContainText('+30');
  await expect(page.getByText('50 pts', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('staking the whole balance leads to the new battle', async ({
  backend,
  createRider,
  openApp,
}) => {
  const { creator } = await createRivals({ backend, createRider });
  const page = await openApp(creator, { screen: 'NewBattle' });

  await page.getByRole('textbox', { name: 'Stake' }).fill('50');
  await getButton(page, 'Send invitation').click();

  await expect(page.getByText('Your stake of 50 pts is on hold')).toBeVisible();
});

test('a ride entered offline is flagged on its battle until it syncs', async ({
  backend,
  createRider,
  openApp,
}) => {
  const rivals = await createRivals({ backend, createRider });
  const battleId = await startBattle(rivals);
  const page = await openApp(rivals.creator, { screen: 'BattleDetail', params: { battleId } });
  await expect(page.getByText('No rides yet')).toBeVisible();
  await setOffline(page, true);

  await openScreen(page, 'ManualActivity');
  await enterRide(page, { distance: '40', hours: '2' });
  await expect(page.getByText("1 ride hasn't synced yet")).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText('You lead by 40.0 km')).toBeVisible();
  await expect(page.getByText("1 ride hasn't synced yet")).toBeHidden();
});
