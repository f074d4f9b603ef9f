import moment from 'moment-timezone';
import { enqueueJob } from '../../database/jobQueue.js';
import { listRiderIds } from '../../domain/battleRules.js';
import { markBattleReminded } from '../../repositories/battleRepository.js';
import { lockBattle } from './battleLocks.js';
import { notifyBattleRider } from './battleNotifications.js';

// Most battles end at midnight, so the reminder arrives at 19:00, after the day's ride.
const REMINDER_LEAD_HOURS = 5;

export function scheduleReminder(transaction, battle) {
  return enqueueJob(transaction, {
    name: 'remindBattleRiders',
    payload: { battleId: battle.id },
    runAt: moment.utc(battle.endAt).subtract(REMINDER_LEAD_HOURS, 'hours').toDate(),
  });
}

export async function remindBattleRiders(transaction, { battleId, now }) {
  const battle = await lockBattle(transaction, battleId);
  if (battle.remindedAt || battle.endAt <= now) {
    return;
  }
  await markBattleReminded(transaction, { battleId, now });
  for (const userId of listRiderIds(battle)) {
    await notifyBattleRider(transaction, { battle, userId, event: 'ending', now });
  }
}
