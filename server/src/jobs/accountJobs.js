import { deleteExpiredConfirmedDeletions } from '../repositories/confirmedDeletionRepository.js';
import { deleteExpiredEmailCodes } from '../repositories/emailCodeRepository.js';
import { deleteExpiredSessions } from '../repositories/sessionRepository.js';
import { anonymizeRides } from '../services/account/anonymizeRides.js';
import { eraseAccountData } from '../services/account/deleteAccount.js';
import { revokeAppleGrant } from '../services/auth/appleGrants.js';
import { deleteExpiredIdempotencyKeys } from '../services/idempotency.js';

async function deleteExpiredRecords({ database, now }) {
  await deleteExpiredEmailCodes(database, now);
  await deleteExpiredConfirmedDeletions(database, now);
  await deleteExpiredSessions(database, now);
  await deleteExpiredIdempotencyKeys(database, now);
}

export const accountJobs = [
  { name: 'deleteExpiredRecords', schedule: '40 18 * * *', run: deleteExpiredRecords },
  {
    name: 'eraseAccountData',
    run: ({ database, payload }) =>
      database.runTransaction(transaction => eraseAccountData(transaction, payload.userId)),
  },
  { name: 'revokeAppleGrant', isExternal: true, run: revokeAppleGrant },
  {
    // Queued by a migration, for the accounts that were deleted before it.
    name: 'anonymizeRides',
    run: ({ database, payload, now }) =>
      database.runTransaction(transaction => anonymizeRides(transaction, { ...payload, now })),
  },
];
