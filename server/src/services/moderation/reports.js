import { omit } from 'es-toolkit';
import { buildPage } from '../../domain/page.js';
import { subtractDays } from '../../domain/units.js';
import { HttpError } from '../../HttpError.js';
import { lockAccount } from '../../repositories/accountRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import {
  deleteReportsResolvedBefore,
  findReport,
  listReportRows,
  markSubjectResolved,
  upsertReport,
} from '../../repositories/reportRepository.js';
import { withdrawFromPendingBattles } from '../battles/withdrawFromBattles.js';
import { presentPhoto } from '../profile/photos.js';
import { notifyOfDecision } from './notifyOfDecision.js';
import { REPORT_SUBJECTS } from './reportSubjects.js';
import { suspendRider } from './suspensions.js';

const RESOLVED_REPORT_RETENTION_DAYS = 365;

/** Resolves to the report's `{id}`. */
export async function createReport(transaction, { userId, report, now }) {
  const { findContent } = REPORT_SUBJECTS[report.subjectType];
  const subject = await findContent(transaction, { subjectId: report.subjectId, userId });
  // The lock prevents storing a copy of the content after a concurrent account deletion.
  const author = subject && (await lockProfile(transaction, subject.authorId));
  if (!author || author.deletedAt) {
    throw new HttpError(404, 'NOT_FOUND');
  }
  if (author.id === userId) {
    throw new HttpError(422, 'CANNOT_REPORT_SELF');
  }
  return upsertReport(transaction, { ...report, ...subject, reporterId: userId, createdAt: now });
}

export async function listReports(database, { curatorId, status, cursor, limit }) {
  const rows = await listReportRows(database, { curatorId, status, cursor, rowCount: limit + 1 });
  return buildPage(rows, {
    limit,
    getCursor: row => ({ timestamp: row.resolvedAt ?? row.createdAt, id: row.id }),
    presentRow: row => ({ ...omit(row, ['photoJpeg']), photo: presentPhoto(row) }),
  });
}

/** Applies the decision to every open report of the subject. */
export async function resolveReport(transaction, { reportId, resolution, curatorId, now }) {
  const { authorId } = await loadOpenReport(transaction, { reportId, curatorId });
  if (resolution === 'suspended') {
    await lockAccount(transaction, { userId: authorId, isExclusive: true });
    await withdrawFromPendingBattles(transaction, { userId: authorId, now });
  }
  const author = await lockProfile(transaction, authorId);
  // Another curator may have resolved it while this transaction waited for the lock.
  const report = await loadOpenReport(transaction, { reportId, curatorId });
  if (resolution === 'content_removed' && !report.canRemoveContent) {
    throw new HttpError(409, 'REPORTED_CONTENT_CHANGED');
  }

  await markSubjectResolved(transaction, { report, resolution, curatorId, now });
  if (shouldRemoveContent(report, resolution)) {
    await removeReportedContent(transaction, { report, author, now });
  }
  if (resolution === 'suspended') {
    await suspendRider(transaction, { rider: author, now });
  }
}

export function deleteExpiredReports({ database, now }) {
  return deleteReportsResolvedBefore(database, subtractDays(now, RESOLVED_REPORT_RETENTION_DAYS));
}

async function loadOpenReport(transaction, { reportId, curatorId }) {
  const report = await findReport(transaction, reportId);
  if (!report || report.authorId === curatorId) {
    throw new HttpError(404, 'NOT_FOUND');
  }
  if (report.resolvedAt) {
    throw new HttpError(409, 'REPORT_RESOLVED');
  }
  return report;
}

/** A suspension removes what was posted. It keeps a name, as a rider's conduct may be the cause. */
function shouldRemoveContent({ subjectType, canRemoveContent }, resolution) {
  if (resolution === 'suspended') {
    return canRemoveContent && subjectType !== 'rider';
  }
  return resolution === 'content_removed';
}

async function removeReportedContent(transaction, { report, author, now }) {
  const { subjectType, subjectId } = report;
  await REPORT_SUBJECTS[subjectType].removeContent(transaction, { subjectId, author, now });
  const kindName = `${subjectType}_content_removed`;
  await notifyOfDecision(transaction, { userId: author.id, kindName, now });
}
