import { enqueueReportMails, sendReportMail } from '../services/moderation/reportMail.js';
import { deleteExpiredReports } from '../services/moderation/reports.js';

export const moderationJobs = [
  { name: 'deleteExpiredReports', schedule: '50 18 * * *', run: deleteExpiredReports },
  // The schedule limits the rate of mail to a curator.
  { name: 'enqueueReportMails', schedule: '*/15 * * * *', run: enqueueReportMails },
  { name: 'sendReportMail', isExternal: true, run: sendReportMail },
];
