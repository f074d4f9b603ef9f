import { apiServer } from '../../test/apiServer';
import { createTestStore } from '../../test/createTestStore';
import { buildProfile } from '../../test/factories/profiles';
import { waitUntilStored } from '../../test/preparePhone';
import { api } from './api';
import { OFFLINE_RESPONSE_LIMITS } from './offlineOperations';
import { endSession, startSession } from './sessionSlice';

const RIDE = { id: 'ride-1' };

async function createPhoneWithSavedRide() {
  apiServer.respond('getRide', { title: 'Arakawa loop' });
  const phone = await createTestStore();
  await phone.callApi('getRide', RIDE);
  await waitUntilStored(phone.adapters, 'offlineCache', 'Arakawa loop');
  return phone;
}

function restartOffline({ adapters, profile }) {
  apiServer.setReachable(false);
  return createTestStore({ adapters, profile });
}

it('holds a saved response at launch, before any request', async () => {
  const { store } = await restartOffline(await createPhoneWithSavedRide());

  expect(api.endpoints.getRide.select(RIDE)(store.getState()).data.title).toBe('Arakawa loop');
});

it('answers from the saved response, without an error, when the server is unreachable', async () => {
  const { callApi } = await restartOffline(await createPhoneWithSavedRide());

  const result = await callApi('getRide', RIDE);

  expect(result).toMatchObject({ isError: false, data: { title: 'Arakawa loop' } });
});

it('does not save an undeclared operation', async () => {
  const phone = await createPhoneWithSavedRide();
  await phone.callApi('searchLocations', { query: 'Shibuya' });
  apiServer.setReachable(false);

  const { error } = await phone.callApi('searchLocations', { query: 'Shibuya' });

  expect(error.code).toBe('NETWORK_UNREACHABLE');
});

it('discards a saved response once the server answers 404', async () => {
  const { callApi } = await createPhoneWithSavedRide();
  apiServer.refuse('getRide', { status: 404 });
  await callApi('getRide', RIDE);
  apiServer.setReachable(false);

  const { error } = await callApi('getRide', RIDE);

  expect(error.code).toBe('NETWORK_UNREACHABLE');
});

it('discards responses that were saved under another version', async () => {
  const phone = await createPhoneWithSavedRide();
  const { storage } = phone.adapters;
  const storedCache = JSON.parse(await storage.getItem('persist:offlineCache'));
  await storage.setItem(
    'persist:offlineCache',
    JSON.stringify({ ...storedCache, _persist: '{"version":1}' }),
  );

  const { callApi } = await restartOffline(phone);

  expect((await callApi('getRide', RIDE)).data).toBeUndefined();
});

it("gives the next account none of the previous account's responses", async () => {
  const { callApi, store } = await createPhoneWithSavedRide();
  apiServer.setReachable(false);

  await store.dispatch(endSession());
  await store.dispatch(startSession({ token: 'next-token', profile: buildProfile() }));

  expect((await callApi('getRide', RIDE)).data).toBeUndefined();
});

it('ignores a stored cache whose account differs from the stored session', async () => {
  const { adapters } = await createPhoneWithSavedRide();

  const { callApi } = await restartOffline({ adapters, profile: buildProfile() });

  expect((await callApi('getRide', RIDE)).data).toBeUndefined();
});

it("evicts the oldest response beyond an operation's limit", async () => {
  const { callApi, store } = await createTestStore();
  const maxCount = OFFLINE_RESPONSE_LIMITS.listActivities;

  for (let limit = 1; limit <= maxCount + 1; limit += 1) {
    await callApi('listActivities', { limit });
  }

  const { responses } = store.getState().offlineCache;
  expect(responses).toHaveLength(maxCount);
  expect(responses.at(-1).args).toEqual({ limit: 2 });
});

it("keeps the stored entry under Android's 2 MB, counting bytes and not characters", async () => {
  // 8 responses of 300 kB each.
  apiServer.respond('getRide', ({ params }) => ({
    title: `Title ${params.id}`,
    description: '峠'.repeat(100_000),
  }));
  const { adapters, callApi } = await createTestStore();

  for (let id = 1; id <= 8; id += 1) {
    await callApi('getRide', { id });
  }

  await waitUntilStored(adapters, 'offlineCache', 'Title 8');
  expect(Buffer.byteLength(await adapters.storage.getItem('persist:offlineCache'))).toBeLessThan(
    2_000_000,
  );
});
