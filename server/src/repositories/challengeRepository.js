import sql from 'sql-template-tag';

export const CHALLENGE_COLUMNS = sql`
  challenges.id, challenges.sort_index, challenges.title, challenges.title_ja, challenges.kind,
  challenges.month, challenges.metric, challenges.target, challenges.route_copy_id,
  challenges.base_points, challenges.difficulty, challenges.points, challenges.revision,
  challenges.origin_id, challenges.repeats_monthly, challenges.archived_at, routes.cover,
  curated_routes.route_id,
  curated_routes.texts #>> '{en,name}' AS route_name,
  curated_routes.texts #>> '{ja,name}' AS route_name_ja
`;

export const CHALLENGE_TABLES = sql`
  challenges
  LEFT JOIN routes ON routes.id = challenges.route_copy_id
  LEFT JOIN curated_routes ON curated_routes.route_id = routes.source_route_id
`;

// Counting every award would take time in proportion to the number of riders.
const MAX_AWARD_COUNT = 500;

const SELECT_ADMIN_CHALLENGES = sql`
  SELECT ${CHALLENGE_COLUMNS}, award_count, award_count = ${MAX_AWARD_COUNT} AS is_award_count_capped
  FROM ${CHALLENGE_TABLES}
  CROSS JOIN LATERAL (
    SELECT count(*) AS award_count
    FROM (
      SELECT FROM challenge_progress
      WHERE challenge_id = challenges.id AND awarded
      LIMIT ${MAX_AWARD_COUNT}
    ) AS awards
  ) AS award_counts
  WHERE challenges.archived_at IS NULL
`;

const EDITABLE_COLUMNS = sql`
  title, title_ja, kind, month, metric, target, route_copy_id, base_points, difficulty
`;

function buildEditableValues(challenge) {
  return sql`
    ${challenge.title}, ${challenge.titleJa || null}, ${challenge.kind}, ${challenge.month},
    ${challenge.metric}, ${challenge.target}, ${challenge.routeCopyId}, ${challenge.basePoints},
    ${challenge.difficulty}
  `;
}

/** Waits for the evaluations in progress, and blocks new ones. */
export function lockChallenge(transaction, challengeId) {
  return transaction.executeStatement(
    sql`SELECT FROM challenges WHERE id = ${challengeId} FOR UPDATE`,
  );
}

/** Blocks edits of the month's challenges, and resolves to their ids. */
export async function shareLockChallenges(transaction, month) {
  const rows = await transaction.queryRows(sql`
    SELECT id
    FROM challenges
    WHERE month = ${month} AND archived_at IS NULL
    FOR SHARE
  `);
  return rows.map(row => row.id);
}

export function findAdminChallenge(database, challengeId) {
  return database.queryRow(sql`${SELECT_ADMIN_CHALLENGES} AND challenges.id = ${challengeId}`);
}

export function listAdminChallengeRows(database, month) {
  return database.queryRows(sql`
    ${SELECT_ADMIN_CHALLENGES} AND challenges.month = ${month}
    ORDER BY challenges.sort_index
  `);
}

export function insertChallenge(transaction, challenge) {
  return transaction.queryRow(sql`
    INSERT INTO challenges (origin_id, repeats_monthly, ${EDITABLE_COLUMNS})
    VALUES (${challenge.originId}, ${challenge.repeatsMonthly}, ${buildEditableValues(challenge)})
    RETURNING id, revision
  `);
}

export function updateChallengeRow(transaction, challenge) {
  return transaction.executeStatement(sql`
    UPDATE challenges
    SET (${EDITABLE_COLUMNS}) = (${buildEditableValues(challenge)}), revision = revision + 1
    WHERE id = ${challenge.id}
  `);
}

export function archiveChallenge(transaction, { challengeId, now }) {
  return transaction.executeStatement(
    sql`UPDATE challenges SET archived_at = ${now} WHERE id = ${challengeId}`,
  );
}
