import { listProfileIdsOfAddress, lockAccount } from '../../repositories/accountRepository.js';
import { findProfile } from '../../repositories/profileRepository.js';
import { consumeEmailCode } from '../auth/emailCodes.js';
import { deleteAccount } from './deleteAccount.js';

/**
 * Deletes the email, Apple and Google accounts whose verified address is `email`, also while they
 * are suspended. Resolves to their number.
 */
export async function deleteAccountsOfAddress(database, { email, code, now }) {
  await consumeEmailCode(database, { email, purpose: 'deletion', code, now });
  const userIds = await listProfileIdsOfAddress(database, email);
  // One transaction for each account keeps the lock order.
  for (const userId of userIds) {
    await database.runTransaction(async transaction => {
      await lockAccount(transaction, { userId, isExclusive: true });
      const user = await findProfile(transaction, userId);
      if (!user.deletedAt) {
        await deleteAccount(transaction, { user, now });
      }
    });
  }
  return userIds.length;
}
