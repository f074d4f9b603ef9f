import { HttpError } from '../HttpError.js';
import { lockAccount } from '../repositories/accountRepository.js';
import { findProfile } from '../repositories/profileRepository.js';

/**
 * The first step of every write by a rider. Writes share the lock, and deletion and suspension take
 * it exclusively, so a write either commits before the account closes, or is refused afterwards.
 */
export async function lockOpenAccount(transaction, { userId, isExclusive = false }) {
  await lockAccount(transaction, { userId, isExclusive });
  const { deletedAt, suspendedAt } = await findProfile(transaction, userId);
  if (deletedAt || suspendedAt) {
    throw new HttpError(401, 'UNAUTHENTICATED');
  }
}
