import { accountJobs } from './accountJobs.js';
import { activityJobs } from './activityJobs.js';
import { challengeJobs } from './challengeJobs.js';
import { moderationJobs } from './moderationJobs.js';
import { notificationJobs } from './notificationJobs.js';
import { pointsJobs } from './pointsJobs.js';
import { queueJobs } from './queueJobs.js';
import { rideJobs } from './rideJobs.js';
import { routeJobs } from './routeJobs.js';

/**
 * Every job, as `{name, schedule?, isExternal?, run}`. `schedule` is a cron pattern in UTC; a job
 * without one runs when `enqueueJob` queues it. `isExternal` marks a job that waits for another
 * server. `run` receives the server's dependencies, `payload` and `now`.
 */
export const jobs = [
  // A job can run twice after a crash, so each must be safe to repeat.
  ...accountJobs,
  ...activityJobs,
  ...challengeJobs,
  ...moderationJobs,
  ...notificationJobs,
  ...pointsJobs,
  ...queueJobs,
  ...rideJobs,
  ...routeJobs,
];
