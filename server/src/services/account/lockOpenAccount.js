import { HttpError } from '../../HttpError.js';
import { lockAccount } from '../../repositories/accountRepository.js';
import { findProfile } from '../../repositories/profileRepository.js';

/**
 * The first step of every write by a rider. Writes share the lock and deletion takes it exclusively,
 * so a write either commits before the deletion starts, or is refused after it.
 */
export async function lockOpenAccount(transaction, { userId, isExclusive = false }) {
  await lockAccount(transaction, { userId, isExclusive });
  const { deletedAt } = await findProfile(transaction, userId);
  if (deletedAt) {
    throw new HttpError(401, 'UNAUTHENTICATED');
  }
}
