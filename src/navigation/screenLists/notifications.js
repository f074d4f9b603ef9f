import { InboxScreen } from '../../screens/Inbox/InboxScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettings/NotificationSettingsScreen';

export const notificationScreens = [
  { name: 'Inbox', component: InboxScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
];
