import sql from 'sql-template-tag';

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
