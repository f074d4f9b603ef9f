import { min } from 'd3-array';
import { computeBattleProgress, getRivalId } from '../../domain/battleRules.js';
import {
  listBattleActivities,
  upsertBattleProgress,
} from '../../repositories/battleProgressRepository.js';
import { listOpenBattleViews } from '../../repositories/battleViewRepository.js';

/** The activities that start within the battle's period and were saved by its end. */
function selectBattleActivities({ startAt, endAt }, activities) {
  return activities.filter(
    ({ startedAt, createdAt }) => startAt <= startedAt && startedAt < endAt && createdAt < endAt,
  );
}

/** Resolves to a Map from battle id to progress. The profile of `userId` must be locked. */
export async function refreshBattleProgress(transaction, { battles, userId }) {
  const since = min(battles, battle => battle.startAt);
  const activities = await listBattleActivities(transaction, { userId, since });
  const progressByBattleId = new Map(
    battles.map(battle => [
      battle.id,
      computeBattleProgress(battle, selectBattleActivities(battle, activities)),
    ]),
  );
  await upsertBattleProgress(transaction, { userId, progressByBattleId });
  return progressByBattleId;
}

/**
 * Updates the battles in which `activity` counts. Resolves to the active ones that moved, except
 * those with a hidden rival.
 */
export async function recomputeBattles(transaction, { userId, activity, now }) {
  const openBattles = await listOpenBattleViews(transaction, userId);
  const battles = openBattles.filter(
    battle => battle.startAt <= activity.startedAt && now < battle.endAt,
  );
  if (battles.length === 0) {
    return [];
  }
  const progressByBattleId = await refreshBattleProgress(transaction, { battles, userId });
  return battles
    .filter(battle => battle.status === 'active' && !battle.isRivalHidden)
    .map(battle => ({
      battleId: battle.id,
      metric: battle.metric,
      rivalId: getRivalId(battle, userId),
      rivalName: battle.rivalName,
      rivalValue: battle.rivalValue,
      previousValue: battle.ownValue,
      value: progressByBattleId.get(battle.id).value,
    }))
    .filter(change => change.value !== change.previousValue);
}
