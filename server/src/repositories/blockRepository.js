import sql, { empty } from 'sql-template-tag';
import { buildVisibleNameExpression } from './relationshipPredicates.js';

export function insertBlock(transaction, { blockerId, blockedId, now }) {
  return transaction.executeStatement(sql`
    INSERT INTO blocks (blocker_id, blocked_id, blocker_name, created_at)
    SELECT id, ${blockedId}, display_name, ${now}
    FROM profiles
    WHERE id = ${blockerId}
    ON CONFLICT DO NOTHING
  `);
}

export function deleteBlock(transaction, { blockerId, blockedId }) {
  return transaction.executeStatement(sql`
    DELETE FROM blocks
    WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}
  `);
}

export function deleteBlocksOfRider(transaction, userId) {
  return transaction.executeStatement(sql`
    DELETE FROM blocks
    WHERE blocker_id = ${userId} OR blocked_id = ${userId}
  `);
}

/** Latest first. */
export function listBlockedProfiles(database, { blockerId, cursor, rowCount }) {
  return database.queryRows(sql`
    SELECT profiles.id AS user_id, ${buildVisibleNameExpression(blockerId)} AS display_name,
           blocks.created_at AS blocked_at
    FROM blocks
    JOIN profiles ON profiles.id = blocks.blocked_id
    WHERE blocks.blocker_id = ${blockerId}
      ${cursor ? sql`AND (blocks.created_at, blocked_id) < (${cursor.timestamp}, ${cursor.id})` : empty}
    ORDER BY blocks.created_at DESC, blocked_id DESC
    LIMIT ${rowCount}
  `);
}
