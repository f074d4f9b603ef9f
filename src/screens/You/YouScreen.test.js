import { screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { renderScreen } from '../../../test/renderScreen';
import { YouScreen } from './YouScreen';

it.each([
  ['curator', 1],
  ['rider', 0],
])('gives a %s %i Admin rows', async (role, rowCount) => {
  await renderScreen(YouScreen, { profile: { role } });

  expect(screen.queryAllByText('Admin')).toHaveLength(rowCount);
});

it('shows the points balance', async () => {
  await renderScreen(YouScreen, { profile: { pointsBalance: 1340 } });

  expect(screen.getByText('1,340')).toBeOnTheScreen();
});

it('counts the friend requests on the Friends row', async () => {
  apiServer.respond('listFriendRequests', { items: [{}, {}] });

  await renderScreen(YouScreen);

  expect(await screen.findByRole('button', { name: 'Friends, 2 new' })).toBeOnTheScreen();
});
