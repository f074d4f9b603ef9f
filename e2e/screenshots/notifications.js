export const scenarios = [
  { name: 'inbox', screen: 'Inbox' },
  { name: 'inbox-empty', screen: 'Inbox', login: ({ createRider }) => createRider() },
  { name: 'inbox-loading', screen: 'Inbox', loading: ['listNotifications'] },
  { name: 'inbox-error', screen: 'Inbox', failing: ['listNotifications'] },
  { name: 'inbox-offline', screen: 'Inbox', isOffline: true },
  { name: 'settings', screen: 'NotificationSettings', isFullHeight: true },
  { name: 'settings-offline', screen: 'NotificationSettings', isOffline: true },
];
