import { sumBy } from 'es-toolkit';
import { TAB_BY_CATEGORY } from '../../domain/notificationKinds.js';
import { buildPage } from '../../domain/page.js';
import { subtractDays } from '../../domain/units.js';
import {
  countUnreadByCategory,
  deleteNotificationsBefore,
  listInboxNotifications,
  updateNotificationsRead,
} from '../../repositories/notificationRepository.js';
import { presentNotification } from './presentNotification.js';

const RETENTION_DAYS = 90;

export async function listNotifications(database, { userId, cursor, limit, language }) {
  const rows = await listInboxNotifications(database, { userId, cursor, rowCount: limit + 1 });
  return buildPage(rows, {
    limit,
    getCursor: ({ createdAt, sequenceNumber }) => ({ createdAt, sequenceNumber }),
    presentRow: row => presentNotification(row, language),
  });
}

export async function getUnreadCounts(database, userId) {
  const rows = await countUnreadByCategory(database, userId);
  const tabs = { home: 0, discover: 0, compete: 0, you: 0 };
  for (const { category, unreadCount } of rows) {
    tabs[TAB_BY_CATEGORY[category]] += unreadCount;
  }
  return { total: sumBy(rows, row => row.unreadCount), tabs };
}

export async function markNotificationsRead(transaction, { userId, filter, now }) {
  await updateNotificationsRead(transaction, { ...filter, userId, now });
  return getUnreadCounts(transaction, userId);
}

export function deleteExpiredNotifications({ database, now }) {
  return deleteNotificationsBefore(database, subtractDays(now, RETENTION_DAYS));
}
