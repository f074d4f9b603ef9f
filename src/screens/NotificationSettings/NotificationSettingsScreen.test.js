import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { renderScreen } from '../../../test/renderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

async function switchChatOff() {
  apiServer.respond('getNotificationSettings', { chat: true });
  await renderScreen(NotificationSettingsScreen);
  fireEvent(await screen.findByLabelText('Ride chat'), 'valueChange', false);
}

it('saves only the changed category, and shows it while saving', async () => {
  apiServer.stall('updateNotificationSettings');

  await switchChatOff();

  await waitFor(() =>
    expect(apiServer.listRequests('updateNotificationSettings')[0]?.body).toEqual({ chat: false }),
  );
  expect(screen.getByLabelText('Ride chat')).not.toBeChecked();
});

it('moves the switch back when saving fails', async () => {
  apiServer.refuse('updateNotificationSettings', { status: 429, message: 'Too many attempts.' });

  await switchChatOff();

  await screen.findByText('Too many attempts.');
  await waitFor(() => expect(screen.getByLabelText('Ride chat')).toBeChecked());
});

it("offers the phone's settings after permission is refused", async () => {
  const { adapters } = await renderScreen(NotificationSettingsScreen);
  adapters.notifications.requestPermission.mockResolvedValue('denied');

  fireEvent.press(await screen.findByText('Allow notifications'));
  fireEvent.press(await screen.findByText('Open phone settings'));

  expect(adapters.notifications.openSettings).toHaveBeenCalled();
});

it.each([
  ['rider@example.com', 1],
  [null, 0],
])('for the email address %s, shows %i match mail switch', async (email, expectedCount) => {
  await renderScreen(NotificationSettingsScreen, { profile: { email } });
  await screen.findByLabelText('Ride chat');

  expect(screen.queryAllByLabelText('Email me when a ride fits')).toHaveLength(expectedCount);
});
