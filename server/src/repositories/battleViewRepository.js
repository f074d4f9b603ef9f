import sql, { empty } from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import {
  BATTLE_COLUMNS,
  buildOwnBattlePredicate,
  buildRivalIdExpression,
} from './battleRepository.js';
import { ACTIVE_DISPLAY_NAME } from './profileRepository.js';
import { buildNotBlockedPredicate } from './relationshipPredicates.js';

const ASCENDING = { direction: sql`ASC`, comparison: sql`>` };
const DESCENDING = { direction: sql`DESC`, comparison: sql`<` };

const SECTIONS = {
  all: { condition: sql`true`, sortColumn: sql`created_at`, ...DESCENDING },
  pending: {
    condition: sql`closed_at IS NULL AND status = 'pending'`,
    sortColumn: sql`expires_at`,
    ...ASCENDING,
  },
  active: {
    condition: sql`closed_at IS NULL AND status = 'active'`,
    sortColumn: sql`end_at`,
    ...ASCENDING,
  },
  finished: { condition: sql`closed_at IS NOT NULL`, sortColumn: sql`closed_at`, ...DESCENDING },
};

/** A view is a battle row with the progress of `userId` and of the other rider. */
function buildViewColumns(userId) {
  return sql`
    ${BATTLE_COLUMNS}, own.value AS own_value, rival.value AS rival_value,
    ${ACTIVE_DISPLAY_NAME} AS rival_name, profiles.photo_id AS rival_photo_id,
    NOT ${buildNotBlockedPredicate(userId, sql`profiles.id`)} AS is_rival_hidden
  `;
}

function buildViewJoins(userId) {
  return sql`
    JOIN profiles ON profiles.id = ${buildRivalIdExpression(userId)}
    JOIN battle_progress AS own ON own.battle_id = battles.id AND own.user_id = ${userId}
    JOIN battle_progress AS rival ON rival.battle_id = battles.id AND rival.user_id = profiles.id
  `;
}

/** Resolves to null unless `userId` is one of the battle's riders. */
export function findBattleView(database, { battleId, userId }) {
  return database.queryRow(sql`
    SELECT ${buildViewColumns(userId)},
           own.manual_value AS own_manual_value, own.daily_totals AS own_daily_totals,
           rival.manual_value AS rival_manual_value, rival.daily_totals AS rival_daily_totals
    FROM battles
    ${buildViewJoins(userId)}
    WHERE battles.id = ${battleId}
  `);
}

export function listOpenBattleViews(database, userId) {
  return database.queryRows(sql`
    SELECT ${buildViewColumns(userId)}
    FROM battles
    ${buildViewJoins(userId)}
    WHERE closed_at IS NULL AND ${buildOwnBattlePredicate(userId)}
    ORDER BY battles.end_at, battles.id
  `);
}

export function listBattleViews(database, { userId, section, cursor, rowCount }) {
  const { condition, sortColumn, direction, comparison } = SECTIONS[section];
  const query = sql`
    SELECT ${buildViewColumns(userId)}, sort_at
    FROM (
      SELECT ${BATTLE_COLUMNS}, ${sortColumn} AS sort_at
      FROM battles
      WHERE ${buildOwnBattlePredicate(userId)}
        AND ${condition}
        ${cursor ? sql`AND (${sortColumn}, id) ${comparison} (${cursor.sortAt}, ${cursor.id})` : empty}
      ORDER BY sort_at ${direction}, id ${direction}
      LIMIT ${rowCount}
    ) AS battles
    ${buildViewJoins(userId)}
    ORDER BY sort_at ${direction}, battles.id ${direction}
  `;
  return database.queryRows(prepareQuery(query));
}
