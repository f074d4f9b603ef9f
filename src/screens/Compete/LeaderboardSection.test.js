import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { MIKA_ID } from '../../../test/factories/battles';
import { renderScreen } from '../../../test/renderScreen';
import { CompeteScreen } from './CompeteScreen';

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

  async function renderWithOwnRowAt(index) {
    const ownRow = { ...ROWS[index], userId: crypto.randomUUID() };
    apiServer.respond('getLeaderboard', { items: ROWS.with(index, ownRow), ownRow });
    await renderScreen(CompeteScreen, {
      params: { section: 'leaderboard' },
      profile: { id: ownRow.userId },
    });
    await screen.findByText('Sora');
    return ownRow;
  }

  it('does not pin the own row while the podium shows it', async () => {
    await renderWithOwnRowAt(0);

    expect(screen.queryByTestId('own-rank')).toBeNull();
  });

  it('pins the own row once the podium has scrolled away', async () => {
    await renderWithOwnRowAt(0);

    await userEvent.scrollTo(screen.getByTestId('leaderboard-list'), { y: 300 });

    expect(screen.getByTestId('own-rank')).toBeOnTheScreen();
  });

  it('does not pin the own row while the list shows it', async () => {
    const item = await renderWithOwnRowAt(3);

    fireEvent(screen.getByTestId('leaderboard-list'), 'viewableItemsChanged', {
      viewableItems: [{ item }],
    });

    expect(screen.queryByTestId('own-rank')).toBeNull();
  });

  it('opens a rider from their row', async () => {
    const { onNavigate } = await renderLeaderboard();

    await userEvent.press(await screen.findByRole('button', { name: 'Rank 4, Mika, 20 pts' }));

    expect(onNavigate).toHaveBeenCalledWith('Rider', { userId: MIKA_ID });
  });

  it('requests the chosen scope and period', async () => {
    await renderLeaderboard();

    await userEvent.press(screen.getByRole('tab', { name: 'All' }));
    await userEvent.press(screen.getByRole('button', { name: 'This month' }));
    await userEvent.press(screen.getByRole('radio', { name: 'All time' }));

    await waitFor(() =>
      expect(apiServer.listRequests('getLeaderboard').at(-1).query).toMatchObject({
        scope: 'all',
        period: 'all',
      }),
    );
  });

  it('ranks nobody until a rider has points', async () => {
    await renderLeaderboard(ROWS.map(row => ({ ...row, rank: 1, points: 0 })));
    await screen.findByText('The podium is wide open');

    expect(screen.queryAllByRole('button', { name: /^Rank/ })).toEqual([]);
  });

  it('offers to find friends to a rider who is alone', async () => {
    await renderLeaderboard(ROWS.slice(0, 1));

    expect(await screen.findByRole('button', { name: 'Find friends' })).toBeOnTheScreen();
  });
});
