import moment from 'moment-timezone';
import { unlockJobsLockedBefore } from '../database/jobQueue.js';
import { deleteExpiredConfirmedDeletions } from '../repositories/confirmedDeletionRepository.js';
import { deleteExpiredEmailCodes } from '../repositories/emailCodeRepository.js';
import { mergeLeaderboardCounts } from '../repositories/leaderboardTotalsRepository.js';
import { unlistStartedRides } from '../repositories/rideRepository.js';
import { deleteSeatAlertsOfStartedRides } from '../repositories/seatAlertRepository.js';
import { deleteExpiredSessions } from '../repositories/sessionRepository.js';
import { anonymizeRides } from '../services/account/anonymizeRides.js';
import { eraseAccountData } from '../services/account/deleteAccount.js';
import { refreshDueFitnessProfiles } from '../services/activities/refreshFitnessProfiles.js';
import { revokeAppleGrant } from '../services/auth/appleGrants.js';
import { remindBattleRiders } from '../services/battles/battleReminder.js';
import { closeBattleIfDue } from '../services/battles/closeBattle.js';
import { backfillChallenge } from '../services/challenges/challengeBackfill.js';
import { repeatChallenges } from '../services/challenges/challengeCopies.js';
import { deleteExpiredIdempotencyKeys } from '../services/idempotency.js';
import { fillActivityCellIds, fillRouteCellIds } from '../services/matching/fillCellIds.js';
import { mailRideMatches } from '../services/matching/mailRideMatches.js';
import { notifyMatchingRiders } from '../services/matching/notifyMatchingRiders.js';
import { enqueueReportMails, sendReportMail } from '../services/moderation/reportMail.js';
import { deleteExpiredReports } from '../services/moderation/reports.js';
import { deleteExpiredNotifications } from '../services/notifications/inbox.js';
import { mailNotification } from '../services/notifications/mailNotification.js';
import { continueSeries } from '../services/rides/continueSeries.js';
import { refreshNotifiedCount } from '../services/rides/estimateAudience.js';
import { storeExpectedPaces } from '../services/rides/expectedPaces.js';
import { remindOfWeatherCall } from '../services/rides/weatherCalls.js';
import { deleteExpiredDraftRoutes } from '../services/routes/savedRoutes.js';

// graphile-worker itself releases the jobs of a killed process only after 4 hours.
const JOB_LOCK_TIMEOUT_MINUTES = 5;

function unlockAbandonedJobs({ database, now }) {
  const cutoff = moment.utc(now).subtract(JOB_LOCK_TIMEOUT_MINUTES, 'minutes').toDate();
  return unlockJobsLockedBefore(database, cutoff);
}

async function deleteExpiredRecords({ database, now }) {
  await deleteExpiredEmailCodes(database, now);
  await deleteExpiredConfirmedDeletions(database, now);
  await deleteExpiredSessions(database, now);
  await deleteExpiredIdempotencyKeys(database, now);
}

/** Returns a job's `run`, which calls `write(transaction, {...payload, now})`. */
function wrapInTransaction(write) {
  return ({ database, payload, now }) =>
    database.runTransaction(transaction => write(transaction, { ...payload, now }));
}

/**
 * Every job, as `{name, schedule?, isExternal?, run}`. `schedule` is a cron pattern in UTC; a job
 * without one runs when `enqueueJob` queues it. `isExternal` marks a job that waits for another
 * server. `run` receives the server's dependencies, `payload` and `now`.
 * A job can run twice after a crash, so each must be idempotent.
 */
export const jobs = [
  { name: 'notifyMatchingRiders', run: wrapInTransaction(notifyMatchingRiders) },
  { name: 'continueSeries', run: wrapInTransaction(continueSeries) },
  { name: 'storeExpectedPaces', run: wrapInTransaction(storeExpectedPaces) },
  { name: 'remindOfWeatherCall', run: wrapInTransaction(remindOfWeatherCall) },
  { name: 'closeBattleIfDue', run: wrapInTransaction(closeBattleIfDue) },
  { name: 'remindBattleRiders', run: wrapInTransaction(remindBattleRiders) },
  { name: 'eraseAccountData', run: wrapInTransaction(eraseAccountData) },
  {
    name: 'backfillChallenge',
    run: ({ database, payload, now }) => backfillChallenge(database, { ...payload, now }),
  },

  { name: 'mailNotification', isExternal: true, run: mailNotification },
  { name: 'mailRideMatches', isExternal: true, run: mailRideMatches },
  { name: 'sendReportMail', isExternal: true, run: sendReportMail },
  { name: 'revokeAppleGrant', isExternal: true, run: revokeAppleGrant },

  // Queued by migrations, for the rows that were stored before them.
  { name: 'fillRouteCellIds', run: wrapInTransaction(fillRouteCellIds) },
  { name: 'fillActivityCellIds', run: wrapInTransaction(fillActivityCellIds) },
  { name: 'anonymizeRides', run: wrapInTransaction(anonymizeRides) },
  { name: 'refreshNotifiedCount', run: wrapInTransaction(refreshNotifiedCount) },

  { name: 'unlockAbandonedJobs', schedule: '* * * * *', run: unlockAbandonedJobs },
  {
    name: 'mergeLeaderboardCounts',
    schedule: '* * * * *',
    run: wrapInTransaction(mergeLeaderboardCounts),
  },
  { name: 'refreshFitnessProfiles', schedule: '*/5 * * * *', run: refreshDueFitnessProfiles },
  { name: 'repeatChallenges', schedule: '*/5 * * * *', run: wrapInTransaction(repeatChallenges) },
  // The schedule limits the rate of mail to a curator.
  { name: 'enqueueReportMails', schedule: '*/15 * * * *', run: enqueueReportMails },
  {
    name: 'unlistStartedRides',
    schedule: '20 * * * *',
    run: ({ database, now }) => unlistStartedRides(database, now),
  },
  {
    name: 'deleteExpiredSeatAlerts',
    schedule: '25 * * * *',
    run: ({ database, now }) => deleteSeatAlertsOfStartedRides(database, now),
  },
  { name: 'deleteExpiredRecords', schedule: '40 18 * * *', run: deleteExpiredRecords },
  { name: 'deleteExpiredReports', schedule: '50 18 * * *', run: deleteExpiredReports },
  { name: 'deleteExpiredNotifications', schedule: '50 18 * * *', run: deleteExpiredNotifications },
  { name: 'deleteExpiredDraftRoutes', schedule: '50 18 * * *', run: deleteExpiredDraftRoutes },
];
