import sql, { empty } from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { buildFriendsPredicate, buildReachableProfilePredicate } from './relationshipPredicates.js';

export const BATTLE_COLUMNS = sql`
  battles.id, battles.creator_id, battles.opponent_id, battles.metric, battles.is_recorded_only,
  battles.start_at, battles.end_at, battles.time_zone, battles.stake, battles.status,
  battles.winner_id, battles.created_at, battles.expires_at, battles.reminded_at, battles.closed_at
`;

export function buildOwnBattlePredicate(userId) {
  return sql`(battles.creator_id = ${userId} OR battles.opponent_id = ${userId})`;
}

export function buildRivalIdExpression(userId) {
  return sql`CASE battles.creator_id WHEN ${userId}::uuid THEN battles.opponent_id ELSE battles.creator_id END`;
}

export function insertBattle(transaction, battle) {
  return transaction.queryRow(sql`
    INSERT INTO battles (
      creator_id, opponent_id, metric, is_recorded_only, start_at, end_at, time_zone, stake,
      created_at, expires_at
    )
    VALUES (
      ${battle.creatorId}, ${battle.opponentId}, ${battle.metric}, ${battle.isRecordedOnly},
      ${battle.startAt}, ${battle.endAt}, ${battle.timeZone}, ${battle.stake},
      ${battle.createdAt}, ${battle.expiresAt}
    )
    RETURNING ${BATTLE_COLUMNS}
  `);
}

export function findBattle(database, battleId) {
  return database.queryRow(sql`SELECT ${BATTLE_COLUMNS} FROM battles WHERE id = ${battleId}`);
}

/** The rider's pending and active battles; with `rivalId`, only those against that rider. */
export function listOpenBattles(database, { userId, rivalId }) {
  const query = sql`
    SELECT ${BATTLE_COLUMNS}
    FROM battles
    WHERE closed_at IS NULL
      AND ${buildOwnBattlePredicate(userId)}
      ${rivalId ? sql`AND ${buildOwnBattlePredicate(rivalId)}` : empty}
  `;
  return database.queryRows(prepareQuery(query));
}

export async function updateBattleStatus(
  transaction,
  { battleId, status, winnerId = null, closedAt = null },
) {
  await transaction.executeStatement(sql`
    UPDATE battles
    SET status = ${status}, winner_id = ${winnerId}, closed_at = ${closedAt}
    WHERE id = ${battleId}
  `);
}

export async function markBattleReminded(transaction, { battleId, now }) {
  await transaction.executeStatement(sql`
    UPDATE battles SET reminded_at = ${now} WHERE id = ${battleId}
  `);
}

/** True when `rivalId` is a friend whose account is open and who is not in a block with `userId`. */
export async function isEligibleRival(database, { userId, rivalId }) {
  const row = await database.queryRow(sql`
    SELECT id
    FROM profiles
    WHERE id = ${rivalId}
      AND ${buildFriendsPredicate(userId, sql`profiles.id`)}
      AND ${buildReachableProfilePredicate(userId)}
  `);
  return row !== null;
}
