import sql, { join } from 'sql-template-tag';

export function listBattleActivities(database, { userId, since }) {
  return database.queryRows(sql`
    SELECT source, started_at, created_at, distance_km, moving_time_s, elevation_gain_m
    FROM activities
    WHERE owner_id = ${userId} AND started_at >= ${since}
    ORDER BY started_at, id
  `);
}

export async function upsertBattleProgress(transaction, { userId, progressByBattleId }) {
  const rows = Array.from(
    progressByBattleId,
    ([battleId, { value, manualValue, dailyTotals }]) =>
      sql`(${userId}, ${battleId}, ${value}, ${manualValue}, ${dailyTotals})`,
  );
  await transaction.executeStatement(sql`
    INSERT INTO battle_progress (user_id, battle_id, value, manual_value, daily_totals)
    VALUES ${join(rows)}
    ON CONFLICT (user_id, battle_id) DO UPDATE
    SET value = excluded.value,
        manual_value = excluded.manual_value,
        daily_totals = excluded.daily_totals
  `);
}
