import sql from 'sql-template-tag';
import { buildOwnBattlePredicate } from './battleRepository.js';

/** Appends an entry and applies it to the profile. Resolves to false when it already exists. */
export async function insertLedgerEntry(
  transaction,
  { userId, delta, reason, refId, earnedPoints = 0, earnedMonth = null, now },
) {
  const rowCount = await transaction.executeStatement(sql`
    WITH entry AS (
      INSERT INTO points_ledger (user_id, delta, reason, ref_id, earned_points, earned_month, at)
      VALUES (${userId}, ${delta}, ${reason}, ${refId}, ${earnedPoints}, ${earnedMonth}, ${now})
      ON CONFLICT (user_id, ref_id, (delta > 0)) DO NOTHING
      RETURNING user_id, delta, earned_points
    )
    UPDATE profiles
    SET points_balance = points_balance + entry.delta,
        points_earned_total = points_earned_total + entry.earned_points
    FROM entry
    WHERE profiles.id = entry.user_id
  `);
  return rowCount === 1;
}

/** The ids of the battles against `rivalId` that earned `userId` leaderboard points in `month`. */
export async function listRankedWinIds(database, { userId, rivalId, month }) {
  const rows = await database.queryRows(sql`
    SELECT battles.id
    FROM points_ledger
    JOIN battles ON battles.id = ref_id
    WHERE user_id = ${userId}
      AND reason = 'battle_win'
      AND earned_month = ${month}
      AND ${buildOwnBattlePredicate(rivalId)}
  `);
  return rows.map(row => row.id);
}
