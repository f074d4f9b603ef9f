import { randomUUID } from 'node:crypto';
import { grantCuratorRole } from '../../src/repositories/profileRepository.js';
import { createSession } from '../../src/services/auth/sessions.js';
import { createProfileIfMissing } from '../../src/services/profile/createProfileIfMissing.js';
import { updateProfile } from '../../src/services/profile/updateProfile.js';
import { createApiClient } from '../support/apiClient.js';
import { testServer } from '../support/testServer.js';

/**
 * Creates a signed-in rider in Tokyo. `settings` are fields of PATCH /v1/me.
 * Resolves to the profile row, with `token` and the methods of an API client.
 */
export function createRider(settings = {}) {
  const email = `${randomUUID()}@example.com`;
  const now = new Date();
  return testServer.database.runTransaction(async transaction => {
    const { id: userId } = await createProfileIfMissing(transaction, {
      authSubject: `email:${email}`,
      email,
      language: 'en',
      now,
    });
    const area = (settings.countryCode ?? 'JP') === 'JP' ? 'Tokyo' : null;
    const changes = { area, isOnboarded: true, ...settings };
    const user = await updateProfile(transaction, { userId, changes });
    const token = await createSession(transaction, { userId, now });
    return { ...user, token, ...createApiClient(token) };
  });
}

export async function createCurator(settings) {
  const rider = await createRider(settings);
  await grantCuratorRole(testServer.database, rider.email);
  return { ...rider, role: 'curator' };
}

export async function getPointsBalance(rider) {
  return (await rider.get('/v1/me')).body.pointsBalance;
}
