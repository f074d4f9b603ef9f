import sql from 'sql-template-tag';

/** Calls `callback(transaction)`, unless the step `name` has already committed on this database. */
export async function runStepOnce(database, name, callback) {
  await database.executeStatement(
    sql`CREATE TABLE IF NOT EXISTS completed_data_steps (name text PRIMARY KEY)`,
  );
  return database.runTransaction(async transaction => {
    const insertedCount = await transaction.executeStatement(
      sql`INSERT INTO completed_data_steps (name) VALUES (${name}) ON CONFLICT DO NOTHING`,
    );
    if (insertedCount === 1) {
      await callback(transaction);
    }
  });
}
