import { partition } from 'es-toolkit';
import { CONFIGURABLE_CATEGORIES } from '../../domain/notificationKinds.js';
import {
  activateSubscription,
  deactivateSubscription,
  filterSubscriberIds,
} from '../../repositories/matchMailRepository.js';
import {
  deleteDisabledCategories,
  insertDisabledCategories,
  listDisabledCategories,
} from '../../repositories/notificationSettingsRepository.js';

export async function isMatchMailEnabled(database, userId) {
  const subscriberIds = await filterSubscriberIds(database, [userId]);
  return subscriberIds.length > 0;
}

export async function getNotificationSettings(database, userId) {
  const disabledCategories = await listDisabledCategories(database, userId);
  const categories = Object.fromEntries(
    CONFIGURABLE_CATEGORIES.map(category => [category, !disabledCategories.includes(category)]),
  );
  return { ...categories, rideMatchMail: await isMatchMailEnabled(database, userId) };
}

/** The match mail lists `rideMatches` notifications, so it is never on without that category. */
export async function updateNotificationSettings(transaction, { userId, changes }) {
  const { rideMatchMail, ...requestedCategories } = changes;
  const categories = { ...(rideMatchMail && { rideMatches: true }), ...requestedCategories };
  if (rideMatchMail === false || categories.rideMatches === false) {
    await deactivateSubscription(transaction, userId);
  } else if (rideMatchMail) {
    await activateSubscription(transaction, userId);
  }

  const [enabled, disabled] = partition(Object.keys(categories), category => categories[category]);
  await deleteDisabledCategories(transaction, { userId, categories: enabled });
  await insertDisabledCategories(transaction, { userId, categories: disabled });
  return getNotificationSettings(transaction, userId);
}
