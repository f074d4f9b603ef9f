import { computeBattleProgress, getRivalId } from '../../domain/battleRules.js';
import {
  listBattleActivities,
  upsertBattleProgress,
} from '../../repositories/battleProgressRepository.js';
import { listOpenBattles } from '../../repositories/battleRepository.js';
import { findBattleView } from '../../repositories/battleViewRepository.js';

/** The profile of `userId` must be locked. */
export async function refreshBattleProgress(transaction, { battle, userId }) {
  const activities = await listBattleActivities(transaction, { battle, userId });
  const progress = computeBattleProgress(battle, activities);
  await upsertBattleProgress(transaction, { battleId: battle.id, userId, progress });
  return progress;
}

/** Updates the battles in which `activity` counts, and resolves to the active ones that moved. */
export async function recomputeBattles(transaction, { userId, activity, now }) {
  const openBattles = await listOpenBattles(transaction, { userId });
  const affectedBattles = openBattles.filter(
    battle => battle.startAt <= activity.startedAt && now < battle.endAt,
  );
  const changes = [];
  for (const { id: battleId } of affectedBattles) {
    const battle = await findBattleView(transaction, { battleId, userId });
    const { value } = await refreshBattleProgress(transaction, { battle, userId });
    if (battle.status === 'active' && value !== battle.ownValue) {
      const { metric, rivalName, rivalValue } = battle;
      changes.push({
        battleId,
        metric,
        rivalId: getRivalId(battle, userId),
        rivalName,
        rivalValue,
        previousValue: battle.ownValue,
        value,
      });
    }
  }
  return changes;
}
