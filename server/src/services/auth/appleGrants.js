import { enqueueJob } from '../../database/jobQueue.js';
import { deleteAppleGrant, findAppleGrant } from '../../repositories/appleGrantRepository.js';

/**
 * Resolves to the `{clientId, refreshToken}` that account deletion must revoke, or to null.
 * The ID token has proved the identity already, so a failed exchange does not prevent signing in.
 */
export async function requestAppleGrant(
  { appleTokenClient, logger },
  { clientId, authorizationCode },
) {
  if (!appleTokenClient.isConfigured || !authorizationCode) {
    return null;
  }
  try {
    const refreshToken = await appleTokenClient.exchangeCode({ clientId, authorizationCode });
    return { clientId, refreshToken };
  } catch (error) {
    logger.warn({ err: error }, 'Apple authorization code exchange failed');
    return null;
  }
}

export async function enqueueAppleGrantRevocation(transaction, { userId, now }) {
  if (await findAppleGrant(transaction, userId)) {
    await enqueueJob(transaction, { name: 'revokeAppleGrant', payload: { userId }, runAt: now });
  }
}

/** A job. The grant's row stays until Apple confirms, so that a failure can be retried. */
export async function revokeAppleGrant({ database, appleTokenClient, payload: { userId } }) {
  const grant = await findAppleGrant(database, userId);
  if (grant) {
    await appleTokenClient.revokeRefreshToken(grant);
    await deleteAppleGrant(database, userId);
  }
}
