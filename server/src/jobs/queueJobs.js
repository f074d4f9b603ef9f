import moment from 'moment-timezone';
import { unlockJobsLockedBefore } from '../database/jobQueue.js';

// graphile-worker itself releases the jobs of a killed process only after 4 hours.
const JOB_LOCK_TIMEOUT_MINUTES = 5;

function unlockAbandonedJobs({ database, now }) {
  const cutoff = moment.utc(now).subtract(JOB_LOCK_TIMEOUT_MINUTES, 'minutes').toDate();
  return unlockJobsLockedBefore(database, cutoff);
}

export const queueJobs = [
  { name: 'unlockAbandonedJobs', schedule: '* * * * *', run: unlockAbandonedJobs },
];
