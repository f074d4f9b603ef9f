import { getPrize, getRivalId } from '../../domain/battleRules.js';
import { defineNotificationKind } from '../../domain/notificationKinds.js';
import { createNotification } from '../notifications/createNotification.js';

/** @param {string} event "invitation", "accepted", "ending", or one of BATTLE_OUTCOMES. */
export function getNotificationKind(event) {
  return defineNotificationKind({
    name: `battle_${event}`,
    category: 'battles',
    subjectType: 'battle',
  });
}

/** The text names the rival of `userId`. */
export function notifyBattleRider(transaction, { battle, userId, event, now }) {
  return createNotification(transaction, {
    userId,
    kind: getNotificationKind(event),
    subjectId: battle.id,
    actorId: getRivalId(battle, userId),
    values: { metric: [battle.metric], prize: getPrize(battle) },
    now,
  });
}
