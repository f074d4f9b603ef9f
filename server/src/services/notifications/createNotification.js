import { publishEvents } from '../../database/eventChannel.js';
import { enqueueJob } from '../../database/jobQueue.js';
import {
  deleteSupersededNotifications,
  insertNotifications,
} from '../../repositories/notificationRepository.js';

/**
 * Notifies riders, in the transaction of the cause. Skips the actor, closed accounts, riders in a
 * block with the actor (see BLOCK_EXEMPT_KINDS), and riders who switched the category off.
 *
 * @param {object} transaction
 * @param {object} notification
 * @param {string[]} notification.userIds
 * @param {object} notification.kind From `defineNotificationKind`.
 * @param {string} notification.subjectId
 * @param {string} [notification.actorId] The rider whom the text calls `{{actorName}}`.
 * @param {object} [notification.values] Stored for the text, so never a rider's name.
 * @param {Date} notification.now
 * @returns {Promise<string[]>} The ids of the riders who were notified.
 */
export async function createNotifications(
  transaction,
  { userIds, kind, subjectId, actorId = null, values = {}, now },
) {
  const recipientIds = userIds.filter(userId => userId !== actorId);
  const rows = await insertNotifications(transaction, {
    userIds: recipientIds,
    kind,
    subjectId,
    actorId,
    values,
    now,
  });

  if (kind.isCollapsible) {
    await deleteSupersededNotifications(
      transaction,
      rows.map(row => row.id),
    );
  }
  if (kind.isMailed) {
    for (const { id: notificationId } of rows) {
      await enqueueJob(transaction, {
        name: 'mailNotification',
        payload: { notificationId },
        runAt: now,
      });
    }
  }
  await publishEvents(
    transaction,
    rows.map(({ id, userId }) => ({ type: 'notificationCreated', userId, notificationId: id })),
  );
  return rows.map(row => row.userId);
}

/** `createNotifications` for one `userId`. */
export async function createNotification(transaction, { userId, ...notification }) {
  await createNotifications(transaction, { userIds: [userId], ...notification });
}
