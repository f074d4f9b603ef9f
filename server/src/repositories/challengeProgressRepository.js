import sql, { empty, join } from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { CHALLENGE_COLUMNS, CHALLENGE_TABLES } from './challengeRepository.js';

/** Challenges with the rider's progress. `evaluatedRevision` is null before the first evaluation. */
function selectRiderChallenges(userId) {
  return sql`
    SELECT ${CHALLENGE_COLUMNS}, progress.revision AS evaluated_revision, progress.value,
           progress.route_coverages, progress.completed_at
    FROM ${CHALLENGE_TABLES}
    LEFT JOIN challenge_progress AS progress
      ON progress.challenge_id = challenges.id AND progress.user_id = ${userId}
  `;
}

/** Includes archived challenges. */
export function listRiderChallengesById(database, { userId, challengeIds }) {
  return database.queryRows(sql`
    ${selectRiderChallenges(userId)}
    WHERE challenges.id = ANY(${challengeIds})
    ORDER BY challenges.sort_index
  `);
}

export function listRiderChallenges(database, { userId, month }) {
  const query = sql`
    ${selectRiderChallenges(userId)}
    WHERE challenges.month = ${month} AND challenges.archived_at IS NULL
    ORDER BY challenges.sort_index
  `;
  return database.queryRows(prepareQuery(query));
}

/** Awarded challenges, archived ones included, latest month first. */
export function listBadgeRows(database, { userId, cursor, rowCount }) {
  const cursorCondition = cursor
    ? sql`AND (challenges.month, challenges.sort_index) < (${cursor.month}, ${cursor.sortIndex})`
    : empty;
  return database.queryRows(sql`
    ${selectRiderChallenges(userId)}
    WHERE progress.awarded ${cursorCondition}
    ORDER BY challenges.month DESC, challenges.sort_index DESC
    LIMIT ${rowCount}
  `);
}

export function sumBadges(database, userId) {
  return database.queryRow(sql`
    SELECT count(*) AS badge_count, COALESCE(sum(points), 0) AS points_total
    FROM challenge_progress
    JOIN challenges ON challenges.id = challenge_id
    WHERE user_id = ${userId} AND awarded
  `);
}

export function upsertChallengeProgress(transaction, { userId, challenges }) {
  const rows = challenges.map(
    ({ id, revision, value, routeCoverages, completedAt }) =>
      sql`(${userId}, ${id}, ${revision}, ${value}, ${JSON.stringify(routeCoverages)}, ${completedAt})`,
  );
  return transaction.executeStatement(sql`
    INSERT INTO challenge_progress (
      user_id, challenge_id, revision, value, route_coverages, completed_at
    )
    VALUES ${join(rows)}
    ON CONFLICT (user_id, challenge_id) DO UPDATE
    SET revision = excluded.revision,
        value = excluded.value,
        route_coverages = excluded.route_coverages,
        completed_at = excluded.completed_at
  `);
}

/** No challenge has revision 0, so the next read evaluates these again. */
export function markProgressStale(transaction, { userId, challengeIds }) {
  return transaction.executeStatement(sql`
    UPDATE challenge_progress
    SET revision = 0
    WHERE user_id = ${userId} AND challenge_id = ANY(${challengeIds})
  `);
}

/** Invalidates the stored coverage, so that the next evaluation measures the activity's track. */
export function deleteRouteCoverages(transaction, { userId, activityId }) {
  return transaction.executeStatement(sql`
    UPDATE challenge_progress
    SET route_coverages = route_coverages - ${activityId}::text
    WHERE user_id = ${userId} AND route_coverages ? ${activityId}::text
  `);
}
