import moment from 'moment-timezone';
import sql from 'sql-template-tag';
import { grantCuratorRole, PROFILE_COLUMNS } from '../../src/repositories/profileRepository.js';
import { createProfileIfMissing } from '../../src/services/profile/createProfileIfMissing.js';
import { updateProfile } from '../../src/services/profile/updateProfile.js';
import { getTestLoginEmail } from '../testLogins.js';
import { DEMO_RIDERS } from './demoRiders.js';

function getAuthSubject({ key }) {
  return `google:${key}`;
}

export async function seedRiders(transaction, { now }) {
  for (const rider of DEMO_RIDERS) {
    const user = await createProfileIfMissing(transaction, {
      authSubject: getAuthSubject(rider),
      email: getTestLoginEmail(rider.key),
      language: 'en',
      now: moment(now).subtract(1, 'year').toDate(),
    });
    await updateProfile(transaction, {
      userId: user.id,
      changes: { ...rider.settings, isOnboarded: true },
    });
  }
  await grantCuratorRole(transaction, getTestLoginEmail('curator'));
}

/** Resolves to the demo riders' profile rows, each merged with its entry of DEMO_RIDERS. */
export async function loadDemoRiders(database) {
  const users = await database.queryRows(sql`
    SELECT ${PROFILE_COLUMNS}
    FROM profiles
    WHERE auth_subject = ANY(${DEMO_RIDERS.map(getAuthSubject)})
  `);
  return DEMO_RIDERS.flatMap(rider => {
    const user = users.find(({ authSubject }) => authSubject === getAuthSubject(rider));
    return user ? [{ ...rider, ...user }] : [];
  });
}
