import { enqueueJob } from '../../database/jobQueue.js';
import { translateText } from '../../i18n/translate.js';
import { listCuratorIds } from '../../repositories/moderationRepository.js';
import { findProfile } from '../../repositories/profileRepository.js';
import { markReportsMailed } from '../../repositories/reportRepository.js';
import { sendQueuedMail } from '../notifications/sendQueuedMail.js';

/** Queues one mail for each curator, counting the new open reports that are not about that curator. */
export function enqueueReportMails({ database, now }) {
  return database.runTransaction(async transaction => {
    const reports = (await markReportsMailed(transaction)).filter(report => !report.resolvedAt);
    for (const curatorId of await listCuratorIds(transaction)) {
      const reportCount = reports.filter(report => report.authorId !== curatorId).length;
      if (reportCount > 0) {
        const payload = { curatorId, reportCount };
        await enqueueJob(transaction, { name: 'sendReportMail', payload, runAt: now });
      }
    }
  });
}

/** The mail holds only a count, so it leaves no copy of a rider's name or text. */
export async function sendReportMail({ database, mailer, payload }) {
  const { role, email, language } = await findProfile(database, payload.curatorId);
  if (role !== 'curator' || !email) {
    return;
  }
  await sendQueuedMail(mailer, {
    to: email,
    subject: translateText(language, 'reportMail.subject', { count: payload.reportCount }),
    text: translateText(language, 'reportMail.text'),
  });
}
