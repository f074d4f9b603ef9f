import sql, { empty } from 'sql-template-tag';
import { buildRivalIdExpression } from './battleRepository.js';
import { buildNotBlockedPredicate } from './relationshipPredicates.js';

/** Ledger entries, newest first, each with what it refers to. */
export function listPointsEntries(database, { userId, language, cursor, rowCount }) {
  return database.queryRows(sql`
    SELECT entries.id, sequence_number, delta, reason, ref_id, earned_points, at,
           battles.metric, battles.status, battles.winner_id, battles.expires_at, battles.closed_at,
           rivals.display_name AS rival_name,
           NOT ${buildNotBlockedPredicate(userId, buildRivalIdExpression(userId))} AS is_rival_hidden,
           ${language === 'ja' ? sql`COALESCE(title_ja, title)` : sql`title`} AS challenge_title
    FROM (
      SELECT id, sequence_number, delta, reason, ref_id, earned_points, at
      FROM points_ledger
      WHERE user_id = ${userId}
        ${cursor ? sql`AND (at, sequence_number) < (${cursor.at}, ${cursor.sequenceNumber})` : empty}
      ORDER BY at DESC, sequence_number DESC
      LIMIT ${rowCount}
    ) AS entries
    LEFT JOIN challenges ON challenges.id = ref_id
    LEFT JOIN battles ON battles.id = ref_id
    LEFT JOIN profiles AS rivals
      ON rivals.id = ${buildRivalIdExpression(userId)} AND rivals.deleted_at IS NULL
    ORDER BY at DESC, sequence_number DESC
  `);
}
