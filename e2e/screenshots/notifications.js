import { createJoinedRide } from '../support/chats';
import { LONGEST_NAME, LONGEST_TITLE } from '../support/longestTexts';

export const scenarios = [
  { name: 'inbox', screen: 'Inbox' },
  {
    name: 'inbox-long-names',
    screen: 'Inbox',
    async login({ createRider }) {
      const rider = await createRider();
      const participant = await createRider({ displayName: LONGEST_NAME });
      await createJoinedRide(rider, [participant], LONGEST_TITLE);
      await participant.post('/v1/friendships', { addresseeId: rider.id });
      return rider;
    },
  },
  { name: 'inbox-empty', screen: 'Inbox', login: ({ createRider }) => createRider() },
  { name: 'inbox-loading', screen: 'Inbox', loading: ['listNotifications'] },
  { name: 'inbox-error', screen: 'Inbox', failing: ['listNotifications'] },
  { name: 'inbox-offline', screen: 'Inbox', isOffline: true },
  { name: 'settings', screen: 'NotificationSettings', isFullHeight: true },
  {
    name: 'settings-denied',
    screen: 'NotificationSettings',
    async steps({ page, t }) {
      // Headless Chromium dismisses the prompt, which leaves the permission undetermined.
      await page.evaluate(() => {
        Notification.requestPermission = async () => 'denied';
      });
      await page
        .getByText(t('notifications:permission.undetermined.action'), { exact: true })
        .click();
      await page.getByText(t('notifications:permission.denied.title')).waitFor();
    },
  },
  {
    name: 'settings-loading',
    screen: 'NotificationSettings',
    loading: ['getNotificationSettings'],
  },
  { name: 'settings-offline', screen: 'NotificationSettings', isOffline: true },
];
