import { partition } from 'es-toolkit';
import { CONFIGURABLE_CATEGORIES } from '../../domain/notificationKinds.js';
import {
  deleteDisabledCategories,
  insertDisabledCategories,
  listDisabledCategories,
} from '../../repositories/notificationSettingsRepository.js';

export async function getNotificationSettings(database, userId) {
  const disabledCategories = await listDisabledCategories(database, userId);
  return Object.fromEntries(
    CONFIGURABLE_CATEGORIES.map(category => [category, !disabledCategories.includes(category)]),
  );
}

export async function updateNotificationSettings(transaction, { userId, changes }) {
  const [enabled, disabled] = partition(Object.keys(changes), category => changes[category]);
  await deleteDisabledCategories(transaction, { userId, categories: enabled });
  await insertDisabledCategories(transaction, { userId, categories: disabled });
  return getNotificationSettings(transaction, userId);
}
