import { screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { BlockedRidersScreen } from './BlockedRidersScreen';

it('drops a rider from the list after a confirmed unblock', async () => {
  const userId = crypto.randomUUID();
  apiServer.respond('listBlockedRiders', { items: [{ userId, displayName: 'Mika' }] });
  await renderScreen(BlockedRidersScreen);
  await userEvent.press(await screen.findByRole('button', { name: 'Unblock Mika' }));
  apiServer.respond('listBlockedRiders', { items: [] });

  await userEvent.press(screen.getByLabelText('Unblock'));

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  expect(apiServer.listRequests('unblockRider')[0].params).toEqual({ id: userId });
});

it('reports a blocked rider', async () => {
  const userId = crypto.randomUUID();
  apiServer.respond('listBlockedRiders', { items: [{ userId, displayName: 'Mika' }] });
  await renderScreen(BlockedRidersScreen);

  await pressButton('Report rider');
  await pressButton('Harassment');
  await pressButton('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(apiServer.listRequests('createReport')[0].body.subjectId).toBe(userId);
});
