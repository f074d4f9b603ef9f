import { screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { BATTLE_ID } from '../../../test/factories/battles';
import { renderScreen } from '../../../test/renderScreen';
import { PointsHistoryScreen } from './PointsHistoryScreen';

function renderEntry(entry) {
  apiServer.respond('getPointsHistory', { items: [entry] });
  return renderScreen(PointsHistoryScreen);
}

describe('PointsHistoryScreen', () => {
  it.each([
    ['battle_hold', null, 'Stake on hold'],
    ['battle_hold', 'won', 'Stake put up'],
    ['battle_hold', 'lost', 'Stake put up and lost'],
    ['battle_release', 'expired', 'Expired, stake returned'],
    ['battle_win', 'won', 'Your stake plus 30 pts'],
  ])('explains %s with the outcome %s as "%s"', async (reason, outcome, expectedText) => {
    await renderEntry({ reason, earnedPoints: 30, battle: { rivalName: 'Mika', outcome } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('explains a win that earned no leaderboard points', async () => {
    await renderEntry({ reason: 'battle_win', earnedPoints: 0, battle: { outcome: 'won' } });

    expect(await screen.findByText('Both stakes, not counted for rank')).toBeOnTheScreen();
  });

  it('names the challenge behind an award', async () => {
    await renderEntry({ reason: 'challenge', delta: 50, challengeTitle: 'Climb Fuji' });

    expect(await screen.findByText('Climb Fuji')).toBeOnTheScreen();
  });

  it('opens the battle behind an entry, also against a deleted account', async () => {
    const { onNavigate } = await renderEntry({
      reason: 'battle_win',
      refId: BATTLE_ID,
      battle: { rivalName: null },
    });

    await userEvent.press(await screen.findByText('You beat Former rider'));

    expect(onNavigate).toHaveBeenCalledWith('BattleDetail', { battleId: BATTLE_ID });
  });
});
