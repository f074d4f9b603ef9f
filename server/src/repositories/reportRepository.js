import sql, { empty } from 'sql-template-tag';

/** False for a name, photo or introduction that its author has replaced. Needs `authors`. */
const CAN_REMOVE_CONTENT = sql`
  content IS NOT DISTINCT FROM CASE subject_type
    WHEN 'rider' THEN authors.display_name
    WHEN 'photo' THEN authors.photo_id::text
    WHEN 'introduction' THEN authors.introduction
    ELSE content
  END AS can_remove_content
`;

/** A second report by one reporter of the same content updates the open report. Resolves to `{id}`. */
export function upsertReport(transaction, report) {
  return transaction.queryRow(sql`
    INSERT INTO reports (
      reporter_id, subject_type, subject_id, author_id, content, photo_jpeg, reason, comment,
      created_at
    )
    VALUES (
      ${report.reporterId}, ${report.subjectType}, ${report.subjectId}, ${report.authorId},
      ${report.content}, ${report.photoJpeg}, ${report.reason}, ${report.comment},
      ${report.createdAt}
    )
    ON CONFLICT (subject_id, subject_type, reporter_id, md5(content)) WHERE resolved_at IS NULL
    DO UPDATE
    SET reason = excluded.reason, comment = COALESCE(NULLIF(excluded.comment, ''), reports.comment)
    RETURNING id
  `);
}

export function findReport(database, reportId) {
  return database.queryRow(sql`
    SELECT subject_type, subject_id, author_id, content, resolved_at, ${CAN_REMOVE_CONTENT}
    FROM reports
    JOIN profiles AS authors ON authors.id = author_id
    WHERE reports.id = ${reportId}
  `);
}

/** Open reports oldest first, or resolved ones latest first. None is about `curatorId`. */
export function listReportRows(database, { curatorId, status, cursor, rowCount }) {
  const [statusPredicate, sortColumn, direction, comparison] =
    status === 'open'
      ? [sql`reports.resolved_at IS NULL`, sql`reports.created_at`, sql`ASC`, sql`>`]
      : [sql`reports.resolved_at IS NOT NULL`, sql`reports.resolved_at`, sql`DESC`, sql`<`];
  const cursorPredicate = cursor
    ? sql`AND (${sortColumn}, reports.id) ${comparison} (${cursor.timestamp}, ${cursor.id})`
    : empty;
  return database.queryRows(sql`
    SELECT reports.id, subject_type, subject_id, content, reason, comment, reports.created_at,
           resolution, resolved_at, author_id, authors.display_name AS author_name,
           reporters.display_name AS reporter_name, resolvers.display_name AS resolver_name,
           authors.role = 'rider' AND authors.suspended_at IS NULL AS can_suspend,
           reports.photo_jpeg, ${CAN_REMOVE_CONTENT},
           (SELECT count(*) FROM reports WHERE author_id = authors.id) AS author_report_count
    FROM reports
    JOIN profiles AS authors ON authors.id = author_id
    LEFT JOIN profiles AS reporters ON reporters.id = reporter_id
    LEFT JOIN profiles AS resolvers ON resolvers.id = resolver_id AND resolvers.deleted_at IS NULL
    WHERE ${statusPredicate} AND author_id <> ${curatorId} ${cursorPredicate}
    ORDER BY ${sortColumn} ${direction}, reports.id ${direction}
    LIMIT ${rowCount}
  `);
}

/** Resolves every open report of the subject of `report`. A dismissal leaves those of other content. */
export function markSubjectResolved(transaction, { report, resolution, curatorId, now }) {
  return transaction.executeStatement(sql`
    UPDATE reports
    SET resolution = ${resolution}, resolver_id = ${curatorId}, resolved_at = ${now}
    WHERE subject_id = ${report.subjectId}
      AND subject_type = ${report.subjectType}
      AND resolved_at IS NULL
      ${resolution === 'dismissed' ? sql`AND content = ${report.content}` : empty}
  `);
}

/** Resolves to the `authorId` and `resolvedAt` of each report that was not marked before. */
export function markReportsMailed(transaction) {
  return transaction.queryRows(sql`
    UPDATE reports
    SET is_mailed = true
    WHERE NOT is_mailed
    RETURNING author_id, resolved_at
  `);
}

export function deleteReportsOfAuthor(transaction, authorId) {
  return transaction.executeStatement(sql`DELETE FROM reports WHERE author_id = ${authorId}`);
}

export function anonymizeReporter(transaction, reporterId) {
  return transaction.executeStatement(sql`
    UPDATE reports
    SET reporter_id = NULL, comment = ''
    WHERE reporter_id = ${reporterId}
  `);
}

export function deleteReportsResolvedBefore(database, cutoff) {
  return database.executeStatement(sql`DELETE FROM reports WHERE resolved_at < ${cutoff}`);
}
