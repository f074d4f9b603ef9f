import { waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { navigationRef } from '../src/navigation/navigationRef';
import { apiServer } from './apiServer';
import { buildProfile } from './factories/profiles';
import { createFakeAdapters } from './fakes/createFakeAdapters';

export const TEST_TOKEN = 'test-token';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function TestInsetsProvider({ children }) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}

/** Leaves `adapters` as a phone on which `profile` signed in earlier. */
async function storeSession(adapters, profile) {
  await adapters.secureStorage.setToken(TEST_TOKEN);
  await adapters.storage.setItem(
    'persist:session',
    JSON.stringify({ profile: JSON.stringify(profile) }),
  );
}

function storeAccountValues({ storage }, accountId, accountValues) {
  return storage.setItem(
    'persist:accountData',
    JSON.stringify({ valuesByAccountId: JSON.stringify({ [accountId]: accountValues }) }),
  );
}

function seedProfileOperations(initialProfile) {
  let profile = initialProfile;
  apiServer.respondByDefault('getProfile', () => profile);
  apiServer.respondByDefault('updateProfile', ({ body }) => {
    profile = { ...profile, ...body };
    return profile;
  });
}

/**
 * @param {object} options
 * @param {object | null} [options.profile] Fields of the signed-in rider; null stores no session.
 * @param {object} [options.adapters] Pass an earlier render's adapters to restart the same phone.
 * @param {object} [options.accountValues] The rider's stored values, by `useAccountValue` key.
 */
export async function preparePhone({
  profile: profileFields,
  accountValues,
  adapters = createFakeAdapters(),
}) {
  adapters.configuration.apiUrl = apiServer.getUrl();
  const profile = profileFields === null ? null : buildProfile(profileFields);
  if (profile) {
    await storeSession(adapters, profile);
    seedProfileOperations(profile);
  }
  if (accountValues) {
    await storeAccountValues(adapters, profile.id, accountValues);
  }

  const appProps = { platformAdapters: adapters, InsetsProvider: TestInsetsProvider };
  return { adapters, profile, appProps };
}

export function waitForNavigator() {
  return waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Waits until redux-persist has written `text` into the entry of the slice `sliceName`. */
export function waitUntilStored({ storage }, sliceName, text) {
  return waitFor(async () => expect(await storage.getItem(`persist:${sliceName}`)).toContain(text));
}
