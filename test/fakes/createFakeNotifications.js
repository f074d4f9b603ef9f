import { createEmitter } from './createEmitter';

export function createFakeNotifications() {
  const presses = createEmitter();
  const remindersById = new Map();
  let permissionStatus = 'undetermined';

  return {
    getPermissionStatus: jest.fn(async () => permissionStatus),
    requestPermission: jest.fn(async () => {
      permissionStatus = 'granted';
      return permissionStatus;
    }),
    openSettings: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    clearDisplayedNotifications: jest.fn(async () => {}),
    scheduleReminder: jest.fn(async ({ id, fireAt }) => {
      remindersById.set(id, { id, fireAt });
    }),
    cancelReminder: jest.fn(async id => {
      remindersById.delete(id);
    }),
    listReminderIds: jest.fn(async () => [...remindersById.keys()]),
    subscribeToPresses: jest.fn(presses.subscribe),
    emitPress: presses.emit,
    listScheduledReminders: () => [...remindersById.values()],
  };
}
