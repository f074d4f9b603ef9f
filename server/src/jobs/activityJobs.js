import { refreshDueFitnessProfiles } from '../services/activities/refreshFitnessProfiles.js';

export const activityJobs = [
  { name: 'refreshFitnessProfiles', schedule: '*/5 * * * *', run: refreshDueFitnessProfiles },
];
