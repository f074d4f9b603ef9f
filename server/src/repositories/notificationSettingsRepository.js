import sql from 'sql-template-tag';

/** True unless the rider has switched `category` off. `userId` is a value or a column. */
export function buildCategoryEnabledPredicate(userId, category) {
  return sql`NOT EXISTS (
    SELECT FROM disabled_notification_categories AS disabled
    WHERE disabled.user_id = ${userId} AND disabled.category = ${category}
  )`;
}

export async function listDisabledCategories(database, userId) {
  const rows = await database.queryRows(sql`
    SELECT category
    FROM disabled_notification_categories
    WHERE user_id = ${userId}
  `);
  return rows.map(row => row.category);
}

export function insertDisabledCategories(transaction, { userId, categories }) {
  return transaction.executeStatement(sql`
    INSERT INTO disabled_notification_categories (user_id, category)
    SELECT ${userId}, unnest(${categories}::text[])
    ON CONFLICT DO NOTHING
  `);
}

export function deleteDisabledCategories(transaction, { userId, categories }) {
  return transaction.executeStatement(sql`
    DELETE FROM disabled_notification_categories
    WHERE user_id = ${userId} AND category = ANY(${categories})
  `);
}
