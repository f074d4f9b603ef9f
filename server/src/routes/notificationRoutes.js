import {
  notificationFilterSchema,
  notificationPageQuerySchema,
  notificationPageSchema,
  notificationSettingsChangesSchema,
  notificationSettingsSchema,
  rideReminderPageSchema,
  unreadCountsSchema,
} from '../schemas/notificationSchemas.js';
import {
  getUnreadCounts,
  listNotifications,
  markNotificationsRead,
} from '../services/notifications/inbox.js';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from '../services/notifications/notificationSettings.js';
import { listRideReminders } from '../services/notifications/listRideReminders.js';
import { defineOperation } from './defineOperation.js';

export const notificationOperations = [
  defineOperation({
    operationId: 'listNotifications',
    method: 'get',
    path: '/v1/notifications',
    tag: 'Notifications',
    summary: 'List the inbox, newest first',
    query: notificationPageQuerySchema,
    response: notificationPageSchema,
    handle: ({ database, user, query, language }) =>
      listNotifications(database, { ...query, userId: user.id, language }),
  }),
  defineOperation({
    operationId: 'getUnreadCounts',
    method: 'get',
    path: '/v1/notifications/unread-counts',
    tag: 'Notifications',
    summary: 'Count unread notifications, in total and for each tab',
    response: unreadCountsSchema,
    handle: ({ database, user }) => getUnreadCounts(database, user.id),
  }),
  defineOperation({
    operationId: 'markNotificationsRead',
    method: 'post',
    path: '/v1/notifications/read',
    tag: 'Notifications',
    summary: 'Mark the notifications that match a filter as read; an empty filter matches all',
    body: notificationFilterSchema,
    response: unreadCountsSchema,
    handle: ({ transaction, user, body, now }) =>
      markNotificationsRead(transaction, { userId: user.id, filter: body, now }),
  }),
  defineOperation({
    operationId: 'getNotificationSettings',
    method: 'get',
    path: '/v1/me/notification-settings',
    tag: 'Notifications',
    summary: 'Read which categories of notification are on',
    response: notificationSettingsSchema,
    handle: ({ database, user }) => getNotificationSettings(database, user.id),
  }),
  defineOperation({
    operationId: 'updateNotificationSettings',
    method: 'patch',
    path: '/v1/me/notification-settings',
    tag: 'Notifications',
    summary: 'Switch categories of notification on or off',
    body: notificationSettingsChangesSchema,
    response: notificationSettingsSchema,
    handle: ({ transaction, user, body }) =>
      updateNotificationSettings(transaction, { userId: user.id, changes: body }),
  }),
  defineOperation({
    operationId: 'listRideReminders',
    method: 'get',
    path: '/v1/me/ride-reminders',
    tag: 'Rides',
    summary: 'List the reminders that the phone should schedule, in one page',
    response: rideReminderPageSchema,
    handle: ({ database, user, language, now }) =>
      listRideReminders(database, { userId: user.id, language, now }),
  }),
];
