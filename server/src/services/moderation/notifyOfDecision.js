import { defineNotificationKind } from '../../domain/notificationKinds.js';
import { createNotification } from '../notifications/createNotification.js';

/** Notifies a rider of a moderation decision, in the inbox and by mail, without an actor. */
export function notifyOfDecision(transaction, { userId, kindName, now }) {
  const kind = defineNotificationKind({
    name: kindName,
    category: 'moderation',
    subjectType: 'rider',
    isMailed: true,
  });
  return createNotification(transaction, { userId, kind, subjectId: userId, now });
}
