import { getBattleMonth, getPrize } from '../domain/battleRules.js';
import { HttpError } from '../HttpError.js';
import { refreshLeaderboardTotals } from '../repositories/leaderboardTotalsRepository.js';
import { insertLedgerEntry } from '../repositories/ledgerRepository.js';
import { lockProfile } from '../repositories/profileRepository.js';

// The only writer of the ledger. Each function locks the rider's profile and then touches that
// rider's rows alone. A caller that moves the points of two riders locks both first, in id order.

/**
 * Pays a challenge's `points`, which count for the leaderboard of `month` ("YYYY-MM").
 * Changes nothing when the rider has already been paid for it.
 */
export function awardChallengePoints(transaction, { userId, challengeId, points, month, now }) {
  return creditPoints(transaction, {
    userId,
    delta: points,
    reason: 'challenge',
    refId: challengeId,
    earnedPoints: points,
    earnedMonth: month,
    now,
  });
}

export async function holdStake(transaction, { userId, battle, now }) {
  const { pointsBalance } = await lockProfile(transaction, userId);
  if (pointsBalance < battle.stake) {
    throw new HttpError(409, 'INSUFFICIENT_POINTS', {
      values: { count: battle.stake - pointsBalance },
      field: 'stake',
    });
  }
  await insertLedgerEntry(transaction, {
    userId,
    delta: -battle.stake,
    reason: 'battle_hold',
    refId: battle.id,
    now,
  });
}

export async function releaseStake(transaction, { userId, battle, now }) {
  await creditPoints(transaction, {
    userId,
    delta: battle.stake,
    reason: 'battle_release',
    refId: battle.id,
    now,
  });
}

/** Pays both stakes to the winner. The loser's counts as earned when the win `isRanked`. */
export async function payBattleWin(transaction, { userId, battle, isRanked, now }) {
  await creditPoints(transaction, {
    userId,
    delta: getPrize(battle),
    reason: 'battle_win',
    refId: battle.id,
    ...(isRanked && { earnedPoints: battle.stake, earnedMonth: getBattleMonth(battle) }),
    now,
  });
}

async function creditPoints(transaction, entry) {
  const { userId, earnedMonth } = entry;
  await lockProfile(transaction, userId);
  const isNewEntry = await insertLedgerEntry(transaction, entry);
  if (isNewEntry && earnedMonth) {
    await refreshLeaderboardTotals(transaction, { userId, month: earnedMonth });
  }
}
