const REMINDER_POLL_INTERVAL_MS = 30_000;

function convertPermission(permission) {
  return permission === 'default' ? 'undetermined' : permission;
}

/** Reminders are held in memory, so they fire only while the page stays open. */
export function createBrowserNotifications() {
  const pressListeners = new Set();
  const displayedNotifications = [];
  const remindersById = new Map();

  async function displayNotification({ id, title, body, data }) {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => pressListeners.forEach(listener => listener(data));
    displayedNotifications.push(notification);
  }

  function displayDueReminders() {
    for (const reminder of remindersById.values()) {
      if (reminder.fireAt <= Date.now()) {
        remindersById.delete(reminder.id);
        displayNotification(reminder);
      }
    }
  }

  setInterval(displayDueReminders, REMINDER_POLL_INTERVAL_MS);

  return {
    getPermissionStatus: async () => convertPermission(Notification.permission),
    requestPermission: async () => convertPermission(await Notification.requestPermission()),
    // A page cannot open the browser's site settings.
    openSettings: async () => {},
    displayNotification,
    async clearDisplayedNotifications() {
      displayedNotifications.splice(0).forEach(notification => notification.close());
    },
    async scheduleReminder(reminder) {
      remindersById.set(reminder.id, reminder);
    },
    async cancelReminder(id) {
      remindersById.delete(id);
    },
    listReminderIds: async () => [...remindersById.keys()],
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
