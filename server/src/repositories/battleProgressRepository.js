import sql from 'sql-template-tag';

/** The rider's activities that start within the battle's period and arrived by its end. */
export function listBattleActivities(database, { battle, userId }) {
  return database.queryRows(sql`
    SELECT source, started_at, distance_km, moving_time_s, elevation_gain_m
    FROM activities
    WHERE owner_id = ${userId}
      AND started_at >= ${battle.startAt}
      AND started_at < ${battle.endAt}
      AND created_at < ${battle.endAt}
  `);
}

export async function upsertBattleProgress(transaction, { battleId, userId, progress }) {
  await transaction.executeStatement(sql`
    INSERT INTO battle_progress (user_id, battle_id, value, manual_value, daily_totals)
    VALUES (
      ${userId}, ${battleId}, ${progress.value}, ${progress.manualValue}, ${progress.dailyTotals}
    )
    ON CONFLICT (user_id, battle_id) DO UPDATE
    SET value = excluded.value,
        manual_value = excluded.manual_value,
        daily_totals = excluded.daily_totals
  `);
}
