import sql from 'sql-template-tag';
import { seedActivities } from './activities.js';
import { seedChats } from './chats.js';
import { seedLocations } from './locations.js';
import { loadDemoRiders, seedRiders } from './riders.js';
import { seedRides } from './rides.js';
import { seedRoutes } from './routes.js';

/** Each step is called as `step(transaction, {riders, now})`; see `loadDemoRiders`. */
const STEPS = [
  // In order: a step may use the data of those above it.
  seedRiders,
  seedLocations,
  seedRoutes,
  seedActivities,
  seedRides,
  seedChats,
];

/** Runs each step that has not yet run on this database. */
export async function seedDemoData(database, now) {
  await database.executeStatement(
    sql`CREATE TABLE IF NOT EXISTS demo_data_steps (name text PRIMARY KEY)`,
  );
  for (const step of STEPS) {
    await database.runTransaction(async transaction => {
      const insertedCount = await transaction.executeStatement(
        sql`INSERT INTO demo_data_steps (name) VALUES (${step.name}) ON CONFLICT DO NOTHING`,
      );
      if (insertedCount === 1) {
        console.log(`Demo data: ${step.name}`);
        await step(transaction, { riders: await loadDemoRiders(transaction), now });
      }
    });
  }
}
