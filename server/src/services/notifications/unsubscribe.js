import { requireRecord } from '../../HttpError.js';
import {
  deactivateSubscription,
  findSubscriptionByToken,
} from '../../repositories/matchMailRepository.js';
import { idSchema } from '../../schemas/commonSchemas.js';

/** `token` is the unvalidated query parameter of an unsubscribe link. */
export async function getSubscriptionByToken(database, token) {
  const subscription =
    idSchema.safeParse(token).success && (await findSubscriptionByToken(database, token));
  return requireRecord(subscription, 'UNSUBSCRIBE_LINK_INVALID');
}

export async function unsubscribeByToken(database, token) {
  const { userId } = await getSubscriptionByToken(database, token);
  await deactivateSubscription(database, userId);
}
