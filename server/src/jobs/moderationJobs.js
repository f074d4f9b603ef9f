import { MS_PER_DAY } from '../domain/units.js';
import { deleteReportsResolvedBefore } from '../repositories/reportRepository.js';

const RESOLVED_REPORT_RETENTION_DAYS = 365;

function deleteOldReports({ database, now }) {
  const cutoff = new Date(now - RESOLVED_REPORT_RETENTION_DAYS * MS_PER_DAY);
  return deleteReportsResolvedBefore(database, cutoff);
}

export const moderationJobs = [
  { name: 'deleteOldReports', schedule: '50 18 * * *', run: deleteOldReports },
];
