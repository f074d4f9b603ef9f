import { act, screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildBattleSummary, INVITATION_FIELDS } from '../../../test/factories/battles';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { navigationRef } from '../../navigation/navigationRef';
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

  it('returns to the pending list when it is navigated to again', async () => {
    const openBattles = () => act(() => navigationRef.navigate('Compete', { section: 'battles' }));
    apiServer.respond('listBattles', { items: [buildBattleSummary(INVITATION_FIELDS)] });
    await renderApp();
    openBattles();
    await userEvent.press(await screen.findByRole('tab', { name: 'Finished' }));

    openBattles();

    expect(await screen.findByRole('tab', { name: 'Pending', selected: true })).toBeOnTheScreen();
  });

  it('opens the points history from the balance', async () => {
    const { onNavigate } = await renderBattles({}, { pointsBalance: 340 });

    await userEvent.press(await screen.findByText('340 pts'));

    expect(onNavigate).toHaveBeenCalledWith('PointsHistory', undefined);
  });
});
