import { randomUUID } from 'node:crypto';
import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildNotification } from '../../../test/factories/messaging';
import { renderScreen } from '../../../test/renderScreen';
import { InboxScreen } from './InboxScreen';

const SUBJECT_ID = randomUUID();

async function pressNotification(notification) {
  apiServer.respond('listNotifications', { items: [notification] });
  const phone = await renderScreen(InboxScreen);
  fireEvent.press(await screen.findByText(notification.title));
  return phone;
}

it('offers to find a ride when it is empty', async () => {
  await renderScreen(InboxScreen);

  expect(await screen.findByRole('button', { name: 'Find a ride' })).toBeOnTheScreen();
});

it.each([
  ['ride', 'RideDetail', { rideId: SUBJECT_ID }],
  ['chat', 'RideChat', { rideId: SUBJECT_ID }],
  ['friendship', 'Friends', undefined],
  ['rider', 'Rider', { userId: SUBJECT_ID }],
  ['challenge', 'ChallengeDetail', { challengeId: SUBJECT_ID }],
  ['battle', 'BattleDetail', { battleId: SUBJECT_ID }],
])('opens a %s subject in %s', async (subjectType, screenName, params) => {
  const { onNavigate } = await pressNotification(
    buildNotification({ subjectType, subjectId: SUBJECT_ID }),
  );

  expect(onNavigate).toHaveBeenCalledWith(screenName, params);
});

it('marks a pressed notification as read', async () => {
  const notification = buildNotification();

  await pressNotification(notification);

  await waitFor(() =>
    expect(apiServer.listRequests('markNotificationsRead')).toMatchObject([
      { body: { ids: [notification.id] } },
    ]),
  );
});

it('removes the unread marks after "Mark all read"', async () => {
  const notification = buildNotification();
  apiServer.respond('getUnreadCounts', { total: 1 });
  apiServer.respond('listNotifications', () => ({ items: [notification] }));
  apiServer.respond('markNotificationsRead', () => {
    notification.readAt = notification.createdAt;
    return { total: 0 };
  });
  await renderScreen(InboxScreen);

  fireEvent.press(await screen.findByText('Mark all read'));

  await waitForElementToBeRemoved(() => screen.getByLabelText('Unread'));
  expect(apiServer.listRequests('markNotificationsRead')[0].body).toEqual({});
});
