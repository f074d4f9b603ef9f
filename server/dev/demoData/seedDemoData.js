import { discardQueuedJobs } from '../discardQueuedJobs.js';
import { runStepOnce } from '../runStepOnce.js';
import { seedActivities } from './activities.js';
import { seedBattles } from './battles.js';
import { seedChallenges } from './challenges.js';
import { seedChats } from './chats.js';
import { seedFriendships } from './friendships.js';
import { seedLocations } from './locations.js';
import { seedProfiles } from './profiles.js';
import { seedReports } from './reports.js';
import { seedRideDays } from './rideDays.js';
import { seedRideResults } from './rideResults.js';
import { loadDemoRiders, seedRiders } from './riders.js';
import { seedRides } from './rides.js';
import { seedRoutes } from './routes.js';
import { seedFullWeeklyRide } from './weeklyRides.js';

/** Each step is called as `step(transaction, {riders, now})`; see `loadDemoRiders`. */
const STEPS = [
  // In order: a step may use the data of those above it.
  seedRiders,
  seedLocations,
  seedRoutes,
  seedActivities,
  seedFriendships,
  seedRides,
  seedChats,
  seedRideDays,
  seedRideResults,
  seedFullWeeklyRide,
  seedChallenges,
  seedBattles,
  seedReports,
  seedProfiles,
];

/** The demo invitations queue mail, which would fill the terminal on the first start. */
function discardQueuedMail(transaction) {
  return discardQueuedJobs(transaction, 'mailNotification');
}

/** Runs each step that has not yet run on this database. */
export async function seedDemoData(database, now) {
  for (const step of [...STEPS, discardQueuedMail]) {
    await runStepOnce(database, step.name, async transaction => {
      console.log(`Demo data: ${step.name}`);
      await step(transaction, { riders: await loadDemoRiders(transaction), now });
    });
  }
}
