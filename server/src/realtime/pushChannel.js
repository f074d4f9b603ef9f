import { findNotification, listPushTargets } from '../repositories/notificationRepository.js';
import { presentNotification } from '../services/notifications/presentNotification.js';
import { broadcastFrame } from './connections.js';

export function getPushTopic(userId) {
  return `push:${userId}`;
}

/** Sends a notification to the signed-in device whose token is the profile's `pushToken`. */
export async function deliverNotification(database, connections, { notificationId }) {
  const row = await findNotification(database, notificationId);
  if (!row) {
    return;
  }
  const sessionIds = connections.map(connection => connection.sessionId);
  for (const target of await listPushTargets(database, sessionIds)) {
    const recipients = connections.filter(
      ({ sessionId, pushToken }) =>
        sessionId === target.sessionId && pushToken === target.pushToken,
    );
    broadcastFrame(recipients, {
      type: 'notification',
      ...presentNotification(row, target.language),
    });
  }
}
