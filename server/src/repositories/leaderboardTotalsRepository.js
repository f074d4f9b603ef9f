import sql, { empty } from 'sql-template-tag';

export const ALL_TIME_PERIOD = 'all';

/**
 * Rewrites a rider's totals from the ledger; a deleted or suspended account gets none.
 * With `month`, only that month's total and the all-time one. The profile must be locked.
 */
export async function refreshLeaderboardTotals(transaction, { userId, month }) {
  const periodCondition = month ? sql`AND period IN (${month}, ${ALL_TIME_PERIOD})` : empty;
  await transaction.executeStatement(sql`
    WITH removed AS (
      DELETE FROM leaderboard_totals
      WHERE user_id = ${userId} ${periodCondition}
      RETURNING period, points
    )
    INSERT INTO leaderboard_count_changes (period, points, rider_count)
    SELECT period, points, -1 FROM removed
  `);
  await transaction.executeStatement(sql`
    WITH sums AS (
      SELECT COALESCE(earned_month, ${ALL_TIME_PERIOD}) AS period, sum(earned_points) AS points
      FROM points_ledger
      JOIN profiles ON profiles.id = user_id AND deleted_at IS NULL AND suspended_at IS NULL
      WHERE user_id = ${userId} AND earned_points > 0
      GROUP BY ROLLUP (earned_month)
    ), added AS (
      INSERT INTO leaderboard_totals (user_id, period, points)
      SELECT ${userId}, period, points FROM sums WHERE points > 0 ${periodCondition}
      RETURNING period, points
    )
    INSERT INTO leaderboard_count_changes (period, points, rider_count)
    SELECT period, points, 1 FROM added
  `);
}

export async function mergeLeaderboardCounts(transaction) {
  // Serialises merges. It blocks no read, and awards never write to this table.
  await transaction.executeStatement(sql`LOCK leaderboard_counts IN SHARE UPDATE EXCLUSIVE MODE`);
  await transaction.executeStatement(sql`
    WITH changes AS (
      DELETE FROM leaderboard_count_changes RETURNING period, points, rider_count
    )
    INSERT INTO leaderboard_counts (period, points, rider_count)
    SELECT period, points, sum(rider_count) FROM changes GROUP BY period, points
    ON CONFLICT (period, points)
      DO UPDATE SET rider_count = leaderboard_counts.rider_count + excluded.rider_count
  `);
  await transaction.executeStatement(sql`DELETE FROM leaderboard_counts WHERE rider_count = 0`);
}
