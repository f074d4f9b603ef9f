import { CONFIGURABLE_CATEGORIES } from '../../domain/notificationKinds.js';
import { deleteSubscription } from '../../repositories/matchMailRepository.js';
import { deleteNotificationsOfRider } from '../../repositories/notificationRepository.js';
import { deleteDisabledCategories } from '../../repositories/notificationSettingsRepository.js';

/** Deletes a closing account's inbox and notification settings. */
export async function eraseRiderNotifications(transaction, userId) {
  await deleteNotificationsOfRider(transaction, userId);
  await deleteDisabledCategories(transaction, { userId, categories: CONFIGURABLE_CATEGORIES });
  await deleteSubscription(transaction, userId);
}
