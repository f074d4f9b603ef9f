import { deleteExpiredReports } from '../services/moderation/reports.js';

export const moderationJobs = [
  { name: 'deleteExpiredReports', schedule: '50 18 * * *', run: deleteExpiredReports },
];
