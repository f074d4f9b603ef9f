import { mailRideMatches } from '../services/matching/mailRideMatches.js';
import { deleteExpiredNotifications } from '../services/notifications/inbox.js';
import { mailNotification } from '../services/notifications/mailNotification.js';

export const notificationJobs = [
  { name: 'mailNotification', isExternal: true, run: mailNotification },
  { name: 'mailRideMatches', isExternal: true, run: mailRideMatches },
  { name: 'deleteExpiredNotifications', schedule: '50 18 * * *', run: deleteExpiredNotifications },
];
