import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { displayName } from '../../app.json';
import { lightColors } from '../theme/colors';
import { createNotificationPresses } from './createNotificationPresses';

// One channel is enough, because riders choose categories in the app's own settings.
const ANDROID_CHANNEL = {
  id: 'default',
  name: displayName,
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

function convertToPermissionStatus({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** On Android, Notifee reads a title or body as HTML, and these hold riders' own text. */
function escapeText(text) {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Call this while index.js loads: Android delivers a background press without mounting App. */
export function createNotifications() {
  const presses = createNotificationPresses();

  async function prepareNotification({ id, title, body = '', data = {} }) {
    presses.resetPress(id);
    const android = {
      channelId: await notifee.createChannel(ANDROID_CHANNEL),
      smallIcon: 'ic_notification',
      color: lightColors.accentFill,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    };
    return {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data,
      android,
      ios: { sound: 'default' },
    };
  }

  return {
    getPermissionStatus: async () =>
      convertToPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () => convertToPermissionStatus(await notifee.requestPermission()),
    openSettings: () => Linking.openSettings(),
    async displayNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    clearDisplayedNotifications: () => notifee.cancelDisplayedNotifications(),
    async scheduleReminder({ fireAt, ...notification }) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt.getTime(),
        // An inexact alarm fires in Doze mode and needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    cancelReminder: id => notifee.cancelTriggerNotification(id),
    listReminderIds: () => notifee.getTriggerNotificationIds(),
    subscribeToPresses: presses.subscribe,
  };
}
