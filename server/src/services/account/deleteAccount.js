import moment from 'moment-timezone';
import { enqueueJob } from '../../database/jobQueue.js';
import { translateText } from '../../i18n/translate.js';
import {
  anonymizeProfile,
  deletePrivateRows,
  deleteUnsharedRides,
} from '../../repositories/accountRepository.js';
import { deleteAnnouncementsOfOrganiser } from '../../repositories/announcementRepository.js';
import { deleteEmailCodeOfAddress } from '../../repositories/emailCodeRepository.js';
import { refreshLeaderboardTotals } from '../../repositories/leaderboardTotalsRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import { enqueueAppleGrantRevocation } from '../auth/appleGrants.js';
import { revokeRiderSessions } from '../auth/sessions.js';
import { withdrawFromBattles } from '../battles/withdrawFromBattles.js';
import { eraseRiderMessages } from '../chat/removeMessages.js';
import { eraseRiderRelationships } from '../friends/eraseRiderRelationships.js';
import { eraseRiderResponses } from '../idempotency.js';
import { eraseRideAnswers } from '../rideResults/rideAnswers.js';
import { withdrawFromFutureRides } from '../rides/withdrawFromFutureRides.js';
import { anonymizeRides } from './anonymizeRides.js';

const REPEAT_ERASURE_DELAY_MINUTES = 1;

/**
 * The order avoids deadlocks: profile locks, then ride locks, and only then `anonymizeProfile`,
 * which waits for every transaction that has written a reference to the profile.
 */
export async function deleteAccount(transaction, { user, now }) {
  const userId = user.id;
  await withdrawFromBattles(transaction, { userId, now });
  await withdrawFromFutureRides(transaction, { userId, now });
  await deleteUnsharedRides(transaction, { organiserId: userId, now });
  await anonymizeRides(transaction, { organiserId: userId, now });
  const displayName = translateText(user.language, 'deletedDisplayName');
  await anonymizeProfile(transaction, { userId, displayName, now });

  await deleteEmailCodeOfAddress(transaction, user.email);
  await eraseAccountData(transaction, { userId });
  await enqueueAppleGrantRevocation(transaction, { userId, now });
  // Another rider's request may have read this profile already, and store its name after the commit.
  await enqueueJob(transaction, {
    name: 'eraseAccountData',
    payload: { userId },
    runAt: moment(now).add(REPEAT_ERASURE_DELAY_MINUTES, 'minutes').toDate(),
  });
}

/** Deletes the rows of an anonymised profile. Idempotent. */
export async function eraseAccountData(transaction, { userId }) {
  await lockProfile(transaction, userId);
  await revokeRiderSessions(transaction, userId);
  await refreshLeaderboardTotals(transaction, { userId });
  await deletePrivateRows(transaction, userId);
  await eraseRiderRelationships(transaction, userId);
  await eraseRiderMessages(transaction, userId);
  await deleteAnnouncementsOfOrganiser(transaction, userId);
  await eraseRideAnswers(transaction, userId);
  await eraseRiderResponses(transaction, userId);
}
