import sql from 'sql-template-tag';

/** Removes the waiting jobs called `name` without running them. */
export function discardQueuedJobs(database, name) {
  return database.executeStatement(sql`
    SELECT graphile_worker.complete_jobs(array_agg(id))
    FROM graphile_worker.jobs
    WHERE task_identifier = ${name}
  `);
}
