import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildBattleSummary, INVITATION_FIELDS, MIKA_ID } from '../../../test/factories/battles';
import { renderScreen } from '../../../test/renderScreen';
import { CompeteScreen } from './CompeteScreen';

describe('the Battles section', () => {
  function renderBattles(battlesBySection, profile) {
    apiServer.respond('listBattles', ({ query }) => ({
      items: battlesBySection[query.section] ?? [],
    }));
    return renderScreen(CompeteScreen, { params: { section: 'battles' }, profile });
  }

  it('opens on the pending list when it has a battle', async () => {
    await renderBattles({ pending: [buildBattleSummary(INVITATION_FIELDS)] });

    expect(await screen.findByText('Your turn to answer')).toBeOnTheScreen();
  });

  it('opens on the active list otherwise', async () => {
    await renderBattles({ active: [buildBattleSummary()] });

    expect(await screen.findByText('3 days left')).toBeOnTheScreen();
  });

  it('opens the points history from the balance', async () => {
    const { onNavigate } = await renderBattles({}, { pointsBalance: 340 });

    await userEvent.press(await screen.findByText('340 pts'));

    expect(onNavigate).toHaveBeenCalledWith('PointsHistory', undefined);
  });
});

describe('the Leaderboard section', () => {
  const ROWS = [
    { rank: 1, displayName: 'Kenji', points: 90 },
    { rank: 2, displayName: 'Sora', points: 70 },
    { rank: 2, displayName: 'Ryo', points: 70 },
    { rank: 4, displayName: 'Mika', points: 20, userId: MIKA_ID },
  ];

  function renderLeaderboard(items = ROWS) {
    apiServer.respond('getLeaderboard', { items, ownRow: { rank: 1234, displayName: 'Aki' } });
    return renderScreen(CompeteScreen, { params: { section: 'leaderboard' } });
  }

  it('shows each rider once, with the leader in the middle of the podium', async () => {
    await renderLeaderboard();

    const names = await screen.findAllByText(/^(Kenji|Sora|Ryo|Mika)$/);

    expect(names.map(name => name.props.children)).toEqual(['Sora', 'Kenji', 'Ryo', 'Mika']);
  });

  it('pins the own row with its true rank', async () => {
    await renderLeaderboard();

    expect(within(await screen.findByTestId('own-rank')).getByText('1,234')).toBeOnTheScreen();
  });

  it('opens a rider from their row', async () => {
    const { onNavigate } = await renderLeaderboard();

    await userEvent.press(await screen.findByRole('button', { name: 'Rank 4, Mika, 20 pts' }));

    expect(onNavigate).toHaveBeenCalledWith('Rider', { userId: MIKA_ID });
  });

  it('requests the chosen scope and period', async () => {
    await renderLeaderboard();

    await userEvent.press(screen.getByRole('tab', { name: 'All' }));
    await userEvent.press(screen.getByRole('button', { name: 'All time' }));

    await waitFor(() =>
      expect(apiServer.listRequests('getLeaderboard').at(-1).query).toMatchObject({
        scope: 'all',
        period: 'all',
      }),
    );
  });

  it('offers to find friends to a rider who is alone', async () => {
    await renderLeaderboard(ROWS.slice(0, 1));

    expect(await screen.findByRole('button', { name: 'Find friends' })).toBeOnTheScreen();
  });
});
