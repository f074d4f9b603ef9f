import { hashText } from '../../domain/hashText.js';
import { HttpError } from '../../HttpError.js';
import { listProfileIdsOfAddress, lockAccount } from '../../repositories/accountRepository.js';
import {
  findConfirmedDeletion,
  upsertConfirmedDeletion,
} from '../../repositories/confirmedDeletionRepository.js';
import { deleteEmailCode } from '../../repositories/emailCodeRepository.js';
import { findProfile } from '../../repositories/profileRepository.js';
import { verifyEmailCode } from '../auth/emailCodes.js';
import { deleteAccount } from './deleteAccount.js';

/** Resolves to `{userIds}`, or to null for an invalid code. A consumed code keeps its `userIds`. */
async function confirmDeletion(database, { email, code, now }) {
  const formHash = hashText(`${email}:${code}`);
  const codeHash = await verifyEmailCode(database, { email, purpose: 'deletion', code, now });
  if (!codeHash) {
    return findConfirmedDeletion(database, formHash);
  }
  return database.runTransaction(async transaction => {
    await deleteEmailCode(transaction, { email, codeHash });
    const userIds = await listProfileIdsOfAddress(transaction, email);
    return upsertConfirmedDeletion(transaction, { formHash, userIds, now });
  });
}

/**
 * Deletes the email, Apple and Google accounts whose verified address is `email`, also while they
 * are suspended. Resolves to whether there were any. A repeated call gives the same result.
 */
export async function deleteAccountsOfAddress(database, { email, code, now }) {
  const deletion = await confirmDeletion(database, { email, code, now });
  if (!deletion) {
    throw new HttpError(401, 'INVALID_CODE');
  }
  // One transaction for each account keeps the lock order.
  for (const userId of deletion.userIds) {
    await database.runTransaction(async transaction => {
      await lockAccount(transaction, { userId, isExclusive: true });
      const user = await findProfile(transaction, userId);
      if (!user.deletedAt) {
        await deleteAccount(transaction, { user, now });
      }
    });
  }
  return deletion.userIds.length > 0;
}
