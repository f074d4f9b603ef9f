import sql from 'sql-template-tag';
import { CHALLENGE_COLUMNS, CHALLENGE_TABLES } from './challengeRepository.js';

/** Serialises changes to the set of challenges, so that a month's limit and duplicate check hold. */
export function lockChallengePlanning(transaction) {
  return transaction.executeStatement(
    sql`SELECT pg_advisory_xact_lock(hashtext('challenge planning'))`,
  );
}

/** Includes archived challenges. */
export function listMonthChallenges(database, month) {
  return database.queryRows(sql`
    SELECT ${CHALLENGE_COLUMNS},
           EXISTS (
             SELECT FROM challenge_progress WHERE challenge_id = challenges.id AND awarded
           ) AS has_awards
    FROM ${CHALLENGE_TABLES}
    WHERE challenges.month = ${month}
  `);
}

/** For each origin that repeats monthly, its latest challenge before `beforeMonth`. */
export function listRepeatingChallenges(database, { beforeMonth }) {
  return database.queryRows(sql`
    SELECT ${CHALLENGE_COLUMNS}
    FROM ${CHALLENGE_TABLES}
    WHERE (challenges.origin_id, challenges.month) IN (
      SELECT origin_id, max(month)
      FROM challenges
      WHERE repeats_monthly AND month < ${beforeMonth} AND archived_at IS NULL
      GROUP BY origin_id
    )
    ORDER BY challenges.sort_index
  `);
}

export async function listStoredOriginIds(database) {
  const rows = await database.queryRows(sql`SELECT DISTINCT origin_id FROM challenges`);
  return rows.map(row => row.originId);
}

export function updateRepetition(transaction, { originId, repeatsMonthly }) {
  return transaction.executeStatement(sql`
    UPDATE challenges
    SET repeats_monthly = ${repeatsMonthly}
    WHERE origin_id = ${originId} AND repeats_monthly <> ${repeatsMonthly}
  `);
}
