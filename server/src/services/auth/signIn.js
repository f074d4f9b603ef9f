import { HttpError } from '../../HttpError.js';
import { upsertAppleGrant } from '../../repositories/appleGrantRepository.js';
import { createProfileIfMissing } from '../profile/createProfileIfMissing.js';
import { presentProfile } from '../profile/presentProfile.js';
import { requestAppleGrant } from './appleGrants.js';
import { consumeEmailCode } from './emailCodes.js';
import { createSession } from './sessions.js';

async function verifyCredentials({ database, socialVerifier }, { credentials, now }) {
  if (credentials.provider !== 'email') {
    return socialVerifier.verifyIdToken(credentials);
  }
  const { email, code } = credentials;
  await consumeEmailCode(database, { email, purpose: 'signIn', code, now });
  return { subject: email, email };
}

/** An account is keyed by provider and subject: an equal email never merges two accounts. */
export async function signIn(dependencies, { credentials, language, now }) {
  const { subject, email, clientId } = await verifyCredentials(dependencies, { credentials, now });
  const { authorizationCode } = credentials;
  const appleGrant = await requestAppleGrant(dependencies, { clientId, authorizationCode });
  return dependencies.database.runTransaction(async transaction => {
    const user = await createProfileIfMissing(transaction, {
      authSubject: `${credentials.provider}:${subject}`,
      email,
      locale: credentials.locale,
      language,
      now,
    });
    if (user.suspendedAt) {
      throw new HttpError(403, 'ACCOUNT_SUSPENDED');
    }
    if (appleGrant) {
      await upsertAppleGrant(transaction, { userId: user.id, ...appleGrant });
    }
    const token = await createSession(transaction, { userId: user.id, now });
    return { token, profile: presentProfile(user) };
  });
}
