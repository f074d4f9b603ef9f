import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from './createNotifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    createChannel: async ({ id }) => id,
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: async () => ['ride-1'],
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const NOTIFICATION = {
  id: 'ride-1',
  title: 'Miura loop',
  body: 'Starts at 7:00',
  data: { rideId: '1' },
};

function emitEvent(registerHandler, type = EventType.PRESS) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({ type, detail: { notification: NOTIFICATION } });
}

async function collectPresses(notifications) {
  const presses = [];
  notifications.subscribeToPresses(data => presses.push(data));
  await new Promise(setImmediate);
  return presses;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the authorization status %s as %s', async (statusName, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await createNotifications().getPermissionStatus()).toBe(expected);
});

it.each([
  ['android', '&lt;b&gt;Tea &amp; hills'],
  ['ios', '<b>Tea & hills'],
])('displays markup in a title as text on %s', async (platform, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNotifications().displayNotification({ ...NOTIFICATION, title: '<b>Tea & hills' });

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expectedTitle);
});

it('schedules a reminder under its id, for its time', async () => {
  await createNotifications().scheduleReminder({ ...NOTIFICATION, fireAt: new Date(1.9e12) });

  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'ride-1' },
    { timestamp: 1.9e12 },
  ]);
});

it('lists the ids of the scheduled reminders', async () => {
  expect(await createNotifications().listReminderIds()).toEqual(['ride-1']);
});

it('delivers the data of a pressed notification', async () => {
  const presses = await collectPresses(createNotifications());

  await emitEvent(notifee.onForegroundEvent);

  expect(presses).toEqual([{ rideId: '1' }]);
});

it('ignores a dismissal', async () => {
  const presses = await collectPresses(createNotifications());

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(presses).toEqual([]);
});

it('delivers an early press to the first subscriber only', async () => {
  const notifications = createNotifications();

  await emitEvent(notifee.onBackgroundEvent);

  expect(await collectPresses(notifications)).toEqual([{ rideId: '1' }]);
  expect(await collectPresses(notifications)).toEqual([]);
});

it('delivers the press that launched the app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });

  expect(await collectPresses(createNotifications())).toEqual([{ rideId: '1' }]);
});

it('delivers a press once when Android reports it as an event and as the launch', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });
  const notifications = createNotifications();

  await emitEvent(notifee.onBackgroundEvent);

  expect(await collectPresses(notifications)).toHaveLength(1);
});

it('delivers a press on a new notification that reuses an id', async () => {
  const notifications = createNotifications();
  const presses = await collectPresses(notifications);
  await emitEvent(notifee.onForegroundEvent);

  await notifications.displayNotification(NOTIFICATION);
  await emitEvent(notifee.onForegroundEvent);

  expect(presses).toHaveLength(2);
});
