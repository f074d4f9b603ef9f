import { getBattleOutcome, isBattleDue, listRiderIds } from '../../domain/battleRules.js';
import { HttpError } from '../../HttpError.js';
import { isEligibleRival, updateBattleStatus } from '../../repositories/battleRepository.js';
import { holdStake } from '../ledger.js';
import { lockBattle } from './battleLocks.js';
import { notifyBattleRider } from './battleNotifications.js';
import { scheduleReminder } from './battleReminder.js';
import { scheduleClosing, withdrawFromPendingBattle } from './closeBattle.js';

export async function acceptBattle(transaction, { battleId, userId, now }) {
  const battle = await lockPendingBattle(transaction, { battleId, userId, now });
  assertInvitee(battle, userId);
  if (!(await isEligibleRival(transaction, { userId, rivalId: battle.creatorId }))) {
    throw new HttpError(403, 'OPPONENT_NOT_FRIEND');
  }
  await holdStake(transaction, { userId, battle, now });
  await updateBattleStatus(transaction, { battleId, status: 'active' });
  await scheduleClosing(transaction, { ...battle, status: 'active' });
  await scheduleReminder(transaction, battle);
  await notifyBattleRider(transaction, {
    battle,
    userId: battle.creatorId,
    event: 'accepted',
    now,
  });
}

export async function declineBattle(transaction, { battleId, userId, now }) {
  const battle = await lockPendingBattle(transaction, { battleId, userId, now });
  assertInvitee(battle, userId);
  await withdrawFromPendingBattle(transaction, { battle, userId, now });
}

export async function cancelBattle(transaction, { battleId, userId, now }) {
  const battle = await lockPendingBattle(transaction, { battleId, userId, now });
  if (battle.creatorId !== userId) {
    throw new HttpError(403, 'BATTLE_CREATOR_ONLY');
  }
  await withdrawFromPendingBattle(transaction, { battle, userId, now });
}

async function lockPendingBattle(transaction, { battleId, userId, now }) {
  const battle = await lockBattle(transaction, battleId);
  if (!battle || !listRiderIds(battle).includes(userId)) {
    throw new HttpError(404, 'NOT_FOUND');
  }
  const isPending = battle.status === 'pending';
  if (isPending ? isBattleDue(battle, now) : getBattleOutcome(battle, userId) === 'expired') {
    throw new HttpError(409, 'BATTLE_EXPIRED');
  }
  if (!isPending) {
    throw new HttpError(409, 'BATTLE_NOT_PENDING');
  }
  return battle;
}

function assertInvitee(battle, userId) {
  if (battle.opponentId !== userId) {
    throw new HttpError(403, 'BATTLE_INVITEE_ONLY');
  }
}
