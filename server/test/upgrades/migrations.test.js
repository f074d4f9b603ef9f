import { readFile } from 'node:fs/promises';
import sql, { raw } from 'sql-template-tag';
import { expect, inject, it, onTestFinished } from 'vitest';
import { createLocalDatabase, dropLocalDatabase, withDatabase } from '../../dev/localDatabases.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { jobs } from '../../src/jobs/jobs.js';
import { copyPreviousMonth } from '../../src/services/challenges/challengeCopies.js';

const RELEASES = [
  { version: '1.0.0', migrationCount: 14 },
  { version: '1.1.0', migrationCount: 18 },
  { version: '1.2.0', migrationCount: 39 },
];

async function readRowsByTable(database) {
  const tables = await database.queryRows(sql`
    SELECT tablename AS name
    FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'migrations'
  `);
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await database.queryRows(
      sql`SELECT * FROM ${raw(name)} AS record ORDER BY record::text`,
    );
  }
  return rowsByTable;
}

/** Calls `callback(database)` on a database that holds the schema and the rows of `release`. */
async function withReleaseDatabase(release, callback) {
  const databaseName = `${inject('templateDatabaseName')}_upgrade`;
  await createLocalDatabase(databaseName);
  onTestFinished(() => dropLocalDatabase(databaseName));
  const dump = await readFile(new URL(`release-${release.version}.sql`, import.meta.url), 'utf8');

  await withDatabase(databaseName, async database => {
    await migrateDatabase(database, release.migrationCount);
    await database.pool.query(dump);
    await callback(database);
  });
}

async function runQueuedJobs(database, jobName) {
  const job = jobs.find(({ name }) => name === jobName);
  const queuedJobs = await database.queryRows(sql`
    SELECT payload
    FROM graphile_worker._private_jobs
    JOIN graphile_worker.jobs USING (id)
    WHERE task_identifier = ${jobName}
  `);
  for (const { payload } of queuedJobs) {
    await job.run({ database, payload, now: new Date() });
  }
}

it.each(RELEASES)('migrating keeps every value that $version stored', async release => {
  await withReleaseDatabase(release, async database => {
    const storedRows = await readRowsByTable(database);

    await migrateDatabase(database);

    expect(await readRowsByTable(database)).toMatchObject(storedRows);
  });
});

it.each(RELEASES)(
  'the queued jobs give cells to every line that $version stored',
  async release => {
    await withReleaseDatabase(release, async database => {
      await migrateDatabase(database);

      await runQueuedJobs(database, 'fillRouteCellIds');
      await runQueuedJobs(database, 'fillActivityCellIds');

      const state = await database.queryRow(sql`
      SELECT
        (SELECT every(cell_ids[1] IS NOT NULL) FROM routes) AS routes,
        (SELECT every(cell_ids[1] IS NOT NULL) FROM activities WHERE source <> 'manual') AS recordings,
        (SELECT bool_or(activity_cell_ids @? '$[*][*] ? (@ > 0)') FROM forecast_inputs) AS forecasts
    `);
      expect(state).toEqual({ routes: true, recordings: true, forecasts: true });
    });
  },
);

it('migrating gives a cover to each curated route of 1.1.0 and to its copies', async () => {
  await withReleaseDatabase(RELEASES[1], async database => {
    await migrateDatabase(database);

    const covers = await database.queryRows(sql`
      SELECT DISTINCT slug, cover
      FROM curated_routes
      JOIN routes ON route_id IN (routes.id, routes.source_route_id)
      ORDER BY slug
    `);

    expect(covers).toEqual([
      { slug: 'yabitsu-pass', cover: 'yabitsu-pass' },
      { slug: null, cover: 'river' },
    ]);
  });
});

it.each([
  { change: 'renamed', title: 'Winter ten', target: 10 },
  { change: 'given another target', title: 'New Year 200', target: 15 },
])('a challenge that 1.1.0 copied, since $change, is not copied again', async copy => {
  await withReleaseDatabase(RELEASES[1], async database => {
    const { id } = await database.queryRow(sql`
      INSERT INTO challenges (title, kind, month, metric, target, base_points, difficulty)
      VALUES (${copy.title}, 'rally', '2027-02', 'distance', ${copy.target}, 50, 1)
      RETURNING id
    `);
    await migrateDatabase(database);
    await database.executeStatement(sql`UPDATE challenges SET title = 'Thaw' WHERE id = ${id}`);

    await database.runTransaction(transaction =>
      copyPreviousMonth(transaction, { month: '2027-02', now: new Date() }),
    );

    const rallies = await database.queryRows(
      sql`SELECT id FROM challenges WHERE month = '2027-02' AND kind = 'rally'`,
    );
    expect(rallies).toEqual([{ id }]);
  });
});

it('a queued job restricts the rides of each organiser whom 1.1.0 deleted', async () => {
  await withReleaseDatabase(RELEASES[1], async database => {
    await database.executeStatement(sql`UPDATE profiles SET deleted_at = now()`);
    await migrateDatabase(database);

    await runQueuedJobs(database, 'anonymizeRides');

    const visibilities = await database.queryRows(sql`SELECT DISTINCT visibility FROM rides`);
    expect(visibilities).toEqual([{ visibility: 'friends' }]);
  });
});

it('a queued job replaces the exact notifiedCount of 1.1.0 with the estimate', async () => {
  await withReleaseDatabase(RELEASES[1], async database => {
    await database.executeStatement(sql`UPDATE rides SET notified_count = 2`);
    await migrateDatabase(database);

    await runQueuedJobs(database, 'refreshNotifiedCount');

    const counts = await database.queryRows(
      sql`SELECT DISTINCT notified_count FROM rides WHERE visibility = 'public'`,
    );
    expect(counts).toEqual([{ notifiedCount: 0 }]);
  });
});
