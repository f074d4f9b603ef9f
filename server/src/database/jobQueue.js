import sql from 'sql-template-tag';

/**
 * Queues the job `name` of src/jobs. It exists only if the transaction commits, and it is retried
 * with backoff when it throws. A payload holds ids, never personal data.
 * A later job with the same `jobKey` replaces a waiting one.
 */
export async function enqueueJob(transaction, { name, payload = {}, runAt, jobKey = null }) {
  await transaction.executeStatement(sql`
    SELECT FROM graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      run_at := ${runAt},
      job_key := ${jobKey}
    )
  `);
}

/** Returns to the queue the jobs of every worker pool that has held one since before `cutoff`. */
export async function unlockJobsLockedBefore(database, cutoff) {
  await database.executeStatement(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < ${cutoff}
  `);
}
