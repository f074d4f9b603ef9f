import { screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { REFUSED_QUEUE_ENTRY } from '../../../test/factories/activities';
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

it("opens the rider's public page from their name", async () => {
  const { profile, onNavigate } = await renderScreen(YouScreen);

  await userEvent.press(screen.getByText(profile.displayName));

  expect(onNavigate).toHaveBeenCalledWith('Rider', { userId: profile.id });
});

it('counts the open reports on the Admin row', async () => {
  apiServer.respond('listReports', { items: [{}, {}, {}] });

  await renderScreen(YouScreen, { profile: { role: 'curator' } });

  expect(await screen.findByRole('button', { name: 'Admin, 3 new' })).toBeOnTheScreen();
});

it('counts the refused queue entries on the Activities row', async () => {
  await renderScreen(YouScreen, { accountValues: { queuedActivities: [REFUSED_QUEUE_ENTRY] } });

  expect(screen.getByLabelText('Activities, 1 new')).toBeOnTheScreen();
});

it('says why no ride counts for matching', async () => {
  apiServer.respond('getFitnessProfile', { ftpProxySpeedKmh: null, exclusionReasons: ['ebike'] });

  await renderScreen(YouScreen);

  expect(await screen.findByText(/^E-bike rides start left out/)).toBeOnTheScreen();
});
