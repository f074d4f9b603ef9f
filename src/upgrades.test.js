import { screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../test/apiServer';
import { createFakeAdapters } from '../test/fakes/createFakeAdapters';
import { TEST_TOKEN } from '../test/preparePhone';
import { pressButton } from '../test/pressButton';
import { renderAppHook } from '../test/renderAppHook';
import { renderWizard } from '../test/rideWizard';
import storage100 from '../test/upgrades/release-1.0.0.json';
import storage110 from '../test/upgrades/release-1.1.0.json';
import { useAccountValue } from './data/useAccountValue';
import { useActivitySync } from './data/useActivitySync';
import { useProfile } from './data/useSession';

/** The AsyncStorage entries that each release wrote for one ride draft and one offline entry. */
const RELEASES = [
  { version: '1.0.0', entries: storage100 },
  { version: '1.1.0', entries: storage110 },
];

function readStoredField(entries, sliceName, fieldName) {
  return JSON.parse(JSON.parse(entries[`persist:${sliceName}`])[fieldName]);
}

/** Returns the render options of a phone whose storage holds `entries`. */
async function restorePhone(entries) {
  const adapters = createFakeAdapters();
  await adapters.secureStorage.setToken(TEST_TOKEN);
  for (const [key, value] of Object.entries(entries)) {
    await adapters.storage.setItem(key, value);
  }
  apiServer.respondByDefault('getProfile', readStoredField(entries, 'session', 'profile'));
  return { adapters, profile: null };
}

describe.each(RELEASES)('the phone storage of $version', ({ entries }) => {
  const [storedValues] = Object.values(
    readStoredField(entries, 'accountData', 'valuesByAccountId'),
  );

  it('keeps the rider signed in', async () => {
    const { result } = await renderAppHook(useProfile, await restorePhone(entries));

    expect(result.current).toMatchObject(readStoredField(entries, 'session', 'profile'));
  });

  it('keeps every value of the ride draft', async () => {
    const { values, route } = storedValues.rideDraft;
    const useRideDraft = () => useAccountValue('rideDraft')[0];

    const { result } = await renderAppHook(useRideDraft, await restorePhone(entries));

    expect(result.current).toMatchObject({ values, route });
  });

  it('resumes the ride draft on its step', async () => {
    await renderWizard({ ...(await restorePhone(entries)), params: undefined });

    await pressButton('Resume draft');

    expect(await screen.findByRole('button', { name: 'Next: preview' })).toBeOnTheScreen();
  });

  it('sends the queued activity with its stored idempotency key', async () => {
    const [{ id, body }] = storedValues.queuedActivities;

    await renderAppHook(useActivitySync, await restorePhone(entries));

    await waitFor(() =>
      expect(apiServer.listRequests('createActivity')).toMatchObject([
        { body, headers: { 'idempotency-key': id } },
      ]),
    );
  });
});
