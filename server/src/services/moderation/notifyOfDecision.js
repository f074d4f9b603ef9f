import { defineNotificationKind } from '../../domain/notificationKinds.js';
import { createNotification } from '../notifications/createNotification.js';

/** Tells a rider, in the inbox and by mail, what a curator decided. The curator is not named. */
export function notifyOfDecision(transaction, { userId, kindName, now }) {
  const kind = defineNotificationKind({
    name: kindName,
    category: 'moderation',
    subjectType: 'rider',
    isMailed: true,
  });
  return createNotification(transaction, { userId, kind, subjectId: userId, now });
}
