import sql from 'sql-template-tag';

/** Resolves to `{userIds}`, which includes those of a concurrent submission of the same form. */
export function upsertConfirmedDeletion(database, { formHash, userIds, now }) {
  return database.queryRow(sql`
    INSERT INTO confirmed_deletions (form_hash, user_ids, confirmed_at)
    VALUES (${formHash}, ${userIds}, ${now})
    ON CONFLICT (form_hash) DO UPDATE
    SET user_ids = confirmed_deletions.user_ids || excluded.user_ids
    RETURNING user_ids
  `);
}

export function findConfirmedDeletion(database, formHash) {
  return database.queryRow(sql`
    SELECT user_ids
    FROM confirmed_deletions
    WHERE form_hash = ${formHash}
  `);
}

export function deleteExpiredConfirmedDeletions(database, now) {
  return database.executeStatement(sql`
    DELETE FROM confirmed_deletions
    WHERE confirmed_at + interval '10 minutes' <= ${now}
  `);
}
