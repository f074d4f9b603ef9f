import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

/**
 * Merges Notifee's three reports of a press (foreground event, background event and initial
 * notification) into one, and holds a press that arrives before anything has subscribed.
 */
export function createNotificationPresses() {
  const listeners = new Set();
  const pressedIds = new Set();
  let pendingData = null;

  function handlePress({ id, data = {} }) {
    if (pressedIds.has(id)) {
      return;
    }
    pressedIds.add(id);
    pendingData = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  async function handleInitialNotification() {
    // iOS reports the press that launched the app as an event.
    const initial = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    if (initial) {
      handlePress(initial.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (pendingData) {
        listener(pendingData);
        pendingData = null;
      }
      handleInitialNotification();
      return () => listeners.delete(listener);
    },
    /** Lets a new notification with the `id` of a pressed one be pressed too. */
    resetPress: id => pressedIds.delete(id),
  };
}
